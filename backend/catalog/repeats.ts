import { readFileSync } from 'node:fs';
import path from 'node:path';

import { foodById } from '@core/foods/dictionary';
import { normalizeName } from '@core/text/fold';

import { idOf } from './load';
import type { Problem } from './problem';

/** Taken from a file's text, which is many times quicker than parsing it and works on a broken file too. */
interface Sketch {
  file: string;
  title: string;
  foods: Set<string>;
  method: string;
  phrases?: Set<string>;
}

const SAME_FOODS = 0.7;
const SAME_PHRASES = 0.6;

function sketch(file: string): Sketch {
  const source = readFileSync(file, 'utf8');
  const title = /^title:\s*["']?(.*?)["']?\s*$/m.exec(source)?.[1] ?? '';
  const method = source.slice(source.search(/^steps:/m));
  return {
    file,
    title: normalizeName(title).replace(/(^| )ال/g, '$1'),
    foods: new Set(method.match(/[a-z][a-z-]+/g)?.filter((word) => foodById(word))),
    method,
  };
}

/** Each pair of neighbouring Arabic words. */
function phrasesOf(recipe: Sketch): Set<string> {
  if (!recipe.phrases) {
    const words = normalizeName(recipe.method).match(/[ء-ي]+/g) ?? [];
    recipe.phrases = new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
  }
  return recipe.phrases;
}

function likeness(a: ReadonlySet<string>, b: ReadonlySet<string>): number {
  let shared = 0;
  for (const item of a) if (b.has(item)) shared += 1;
  return shared / (a.size + b.size - shared);
}

function indexBy(sketches: readonly Sketch[], keysOf: (recipe: Sketch) => Iterable<string>): Map<string, Sketch[]> {
  const index = new Map<string, Sketch[]>();
  for (const recipe of sketches) {
    for (const key of keysOf(recipe)) {
      if (!index.get(key)?.push(recipe)) index.set(key, [recipe]);
    }
  }
  return index;
}

function nearCopies(recipe: Sketch, byFood: ReadonlyMap<string, Sketch[]>): Sketch[] {
  // A recipe with nearly the same foods must have one of this one's rarest few.
  const rarest = [...recipe.foods]
    .map((id) => byFood.get(id) ?? [])
    .sort((a, b) => a.length - b.length)
    .slice(0, Math.floor(recipe.foods.size * (1 - SAME_FOODS)) + 1);
  return [...new Set(rarest.flat())].filter(
    (other) =>
      other !== recipe &&
      likeness(recipe.foods, other.foods) >= SAME_FOODS &&
      likeness(phrasesOf(recipe), phrasesOf(other)) >= SAME_PHRASES,
  );
}

/** Repeated ids and titles and near copies in `files`, looked for among those and `others`. */
export function findRepeats(files: readonly string[], others: readonly string[]): Problem[] {
  const own = new Set(files);
  const sketches = [...new Set([...files, ...others])].map(sketch);
  const byId = indexBy(sketches, ({ file }) => [idOf(file)]);
  const byTitle = indexBy(sketches, ({ title }) => (title ? [title] : []));
  const byFood = indexBy(sketches, ({ foods }) => foods);

  return sketches
    .filter(({ file }) => own.has(file))
    .flatMap((recipe) => {
      const report = (field: string, fault: string, matches: readonly Sketch[] = []): Problem[] =>
        matches
          .filter((other) => other !== recipe)
          .map(({ file }) => ({
            file: recipe.file,
            field,
            message: `${fault} ${path.basename(path.dirname(file))}/${path.basename(file)}`,
          }));
      return [
        ...report('id', 'is also the id of', byId.get(idOf(recipe.file))),
        ...report('title', 'is also the title of', byTitle.get(recipe.title)),
        ...report('steps', 'a near copy of', nearCopies(recipe, byFood)),
      ];
    });
}
