import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { FOOD_KINDS, FOODS } from '@core/foods/dictionary';
import { COUNTERS } from '@core/quantity/counters';
import { ALLERGENS, CATEGORIES, LEVELS } from '@core/recipe/vocabulary';
import { normalizeName } from '@core/text/fold';

import { faultsOf, type Problem } from './problem';

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower case with hyphens');
const text = z.string().min(1);
const allergens = z.array(z.enum(ALLERGENS)).default([]);

const foodSchema = z.strictObject({
  id,
  name: text,
  names: z.array(text).default([]),
  category: z.enum(CATEGORIES),
  kind: z.enum(FOOD_KINDS),
  allergens,
  maybe: allergens,
  family: id.optional(),
  swaps: z.array(id).default([]),
  counter: z.enum(Object.keys(COUNTERS)).optional(),
  count: z.array(text).length(3).optional(),
  grams: z.number().positive().optional(),
  staple: z.boolean().optional(),
  color: z.string().regex(/^#[\da-f]{6}$/i, 'must be #rrggbb').optional(),
});

const techniqueSchema = z.strictObject({ id, name: text, level: z.enum(LEVELS), heat: z.boolean(), how: text, mistake: text });

type Located<Entry> = Entry & { file: string };
type FoodEntry = Located<z.output<typeof foodSchema>>;

function readEntries<Entry extends { id: string }>(
  files: readonly string[],
  schema: z.ZodType<Entry>,
): { entries: Map<string, Located<Entry>>; problems: Problem[] } {
  const entries = new Map<string, Located<Entry>>();
  const problems: Problem[] = [];
  for (const file of files) {
    let items: { id?: unknown }[] = [];
    try {
      items = z.array(z.looseObject({})).parse(JSON.parse(readFileSync(file, 'utf8')));
    } catch {
      problems.push({ file, field: 'file', message: 'is not a JSON array of entries' });
    }
    for (const item of items) {
      const { data: entry, error } = schema.safeParse(item);
      if (error) {
        problems.push(...faultsOf(error).map(({ field, message }) => ({ file, field: `${item.id}.${field}`, message })));
        continue;
      }
      const first = entries.get(entry.id);
      if (first) problems.push({ file, field: `${entry.id}.id`, message: `is also in ${path.basename(first.file)}` });
      else entries.set(entry.id, { ...entry, file });
    }
  }
  return { entries, problems };
}

function isOwnAncestor(food: FoodEntry, foods: ReadonlyMap<string, FoodEntry>): boolean {
  const seen = new Set<string>();
  for (let next = food.family; next && !seen.has(next); next = foods.get(next)?.family) seen.add(next);
  return seen.has(food.id);
}

function checkLinks(foods: ReadonlyMap<string, FoodEntry>): Problem[] {
  const problems: Problem[] = [];
  const owners = new Map<string, string>();
  for (const food of foods.values()) {
    const report = (field: string, message: string): number =>
      problems.push({ file: food.file, field: `${food.id}.${field}`, message });

    for (const name of [food.name, ...food.names]) {
      const key = normalizeName(name);
      const owner = owners.get(key) ?? food.id;
      if (owner !== food.id) report('names', `"${name}" also names ${owner}`);
      owners.set(key, owner);
    }
    if (food.family && !foods.has(food.family)) report('family', `unknown food "${food.family}"`);
    if (isOwnAncestor(food, foods)) report('family', 'leads back to itself');
    for (const swap of food.swaps) if (!foods.has(swap)) report('swaps', `unknown food "${swap}"`);
    for (const tag of food.maybe) if (food.allergens.includes(tag)) report('maybe', `${tag} is also in allergens`);
  }
  return problems;
}

/** Recipes are tagged from the compiled-in dictionary, so an entry that differs from it would be silently ignored. */
function checkInUse(foods: ReadonlyMap<string, FoodEntry>, inUse: readonly unknown[]): Problem[] {
  const known = new Set(inUse.map((food) => JSON.stringify(foodSchema.safeParse(food).data)));
  const strayFiles = new Map<string, string>();
  for (const { file, ...food } of foods.values()) {
    if (!known.has(JSON.stringify(food)) && !strayFiles.has(file)) strayFiles.set(file, food.id);
  }
  const message = 'is not as in the dictionary that core/foods/dictionary.ts imports';
  return [...strayFiles].map(([file, field]) => ({ file, field, message }));
}

/** Checks the ingredient dictionary and the technique glossary, which the code imports unchecked. */
export function checkReference(catalogDir: string, inUse: readonly unknown[] = FOODS): Problem[] {
  const dictionaryDir = path.resolve(catalogDir, 'ingredients');
  const names = existsSync(dictionaryDir) ? readdirSync(dictionaryDir) : [];
  const files = names.filter((name) => name.endsWith('.json')).map((name) => path.join(dictionaryDir, name));
  const { entries, problems } = readEntries(files, foodSchema);
  const glossary = readEntries([path.resolve(catalogDir, 'techniques.json')].filter(existsSync), techniqueSchema);
  return [...problems, ...checkLinks(entries), ...checkInUse(entries, inUse), ...glossary.problems];
}
