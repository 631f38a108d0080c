import { readLine } from '../lines/read-line';
import type { ImportedIngredient, ImportedRecipe } from '../own/imported';
import { stepTimer } from '../text/durations';
import type { Line } from './outline';
import { sentencesOf, stepsOf } from './run-on';
import { isCutShort } from './text-lines';

export type ImportedStep = ImportedRecipe['steps'][number];

/** In a method with no list marks, a paragraph this long holds several steps. */
const LONG_PARAGRAPH_LETTERS = 110;
const MAX_PARAGRAPHS = 3;

const ASIDE = /^(\([^()]*\)$|(أو|او|يمكن|ممكن|يمكنك|or) )/;

export function ingredientsOf(line: string, group: string = ''): ImportedIngredient[] {
  return readLine(line).map(({ foodId: _foodId, category: _category, ...ingredient }) =>
    group ? { group, ...ingredient } : ingredient,
  );
}

export function stepOf(text: string): ImportedStep {
  return { text, timerSeconds: stepTimer(text) };
}

function labelOf({ text, heading }: Line): string {
  return heading ? heading.subject : text.replace(/[ :-]{1,4}$/, '');
}

/** Joins an amount on a line of its own to its food, which comes after it or before it all through a list. */
function withAmountsJoined(lines: readonly Line[]): Line[] {
  const first = lines.findIndex(({ kind }) => kind === 'amount');
  const isName = (line: Line | undefined): boolean =>
    line !== undefined && ['food', 'other', 'subheading'].includes(line.kind);
  const isNameFirst =
    isName(lines[first - 1]) && (lines[first - 1]?.kind !== 'subheading' || !isName(lines[first + 1]));
  const joined: Line[] = [];
  for (const line of lines) {
    const last = joined[joined.length - 1];
    const isPair = isNameFirst
      ? isName(last) && line.kind === 'amount'
      : last?.kind === 'amount' &&
        (isName(line) || line.kind === 'amount' || (line.kind === 'measured' && /^[\d./]+$/.test(last.text)));
    if (last && isPair) {
      const kind = last.kind === 'amount' && line.kind === 'amount' ? 'amount' : 'measured';
      joined[joined.length - 1] = { ...last, text: `${last.text} ${line.text}`, kind };
    } else {
      joined.push(line);
    }
  }
  return joined;
}

/** A line in brackets, or one that offers a substitute, belongs to the ingredient above it. */
function withAsidesJoined(lines: readonly Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const last = joined[joined.length - 1];
    const isAside =
      ASIDE.test(line.text) && (last?.kind === 'measured' || last?.kind === 'food') && line.kind !== 'subheading';
    if (last && isAside)
      joined[joined.length - 1] = { ...last, text: `${last.text} (${line.text.replace(/^\(|\)$/g, '')})` };
    else joined.push(line);
  }
  return joined;
}

/** Reads an ingredient list. `remarks` are its lines that are no ingredient, and can hide none. */
export function readIngredients(
  list: readonly Line[],
  title: string,
): { ingredients: ImportedIngredient[]; remarks: string[] } {
  const lines = withAmountsJoined(withAsidesJoined(list));
  const ingredients: ImportedIngredient[] = [];
  const remarks: string[] = [];
  const labels = lines.filter(({ kind }) => kind === 'heading' || kind === 'subheading').length;
  let group = '';
  lines.forEach((line, at) => {
    const next = lines[at + 1];
    const headsSomething = next !== undefined && next.kind !== 'heading' && next.kind !== 'subheading';
    if (line.kind === 'heading' || (line.kind === 'subheading' && headsSomething)) {
      const label = labelOf(line);
      const isWholeDish = line.heading && (title.includes(label.replace(/^ال/, '')) || labels === 1);
      group = isWholeDish ? '' : label;
      if (label && !headsSomething) remarks.push(line.text);
      return;
    }
    const read = ingredientsOf(line.text, group);
    const isRemark = line.kind === 'subheading' || line.kind === 'instruction';
    if (isRemark && read.every(({ allergenTags }) => allergenTags.length === 0)) remarks.push(line.text);
    else ingredients.push(...read);
  });
  return { ingredients, remarks };
}

/** Reads the method. A subheading leads the step after it, and an unnumbered line continues a numbered one. */
export function readSteps(lines: readonly Line[], title: string): ImportedStep[] {
  const texts: string[] = [];
  let label = '';
  let number: number | null = null;
  let isItem = false;
  lines.forEach((line, at) => {
    const previous = lines[at - 1];
    // A last line heads nothing: "الطريقة في الفيديو" is all the method there is.
    const isLabel = line.kind === 'heading' || line.kind === 'subheading';
    if (isLabel && (at < lines.length - 1 || labelOf(line) === '')) {
      const own = line.heading && title.includes(labelOf(line).replace(/^ال/, '')) ? '' : labelOf(line);
      label = [label, own].filter(Boolean).join(': ');
      number = null;
    } else if (/^\d{1,2}$/.test(line.text)) {
      isItem = false;
    } else {
      const isWrapped = previous !== undefined && isCutShort(previous) && (isItem || line.kind !== 'instruction');
      const isBetweenNumbers =
        number !== null && lines.slice(at + 1, at + 4).some((later) => later.number === (number ?? 0) + 1);
      const continues =
        !label && !line.isItem && texts.length > 0 && (isBetweenNumbers || (isWrapped && !line.isAfterGap && isItem));
      if (continues) texts[texts.length - 1] += ` ${line.text}`;
      else texts.push(label ? `${label}: ${line.text}` : line.text);
      if (!continues) ({ number, isItem } = line);
      label = '';
    }
  });
  if (texts.length === 1) return texts.flatMap(stepsOf).map(stepOf);
  const isProse = texts.length <= MAX_PARAGRAPHS && !lines.some((line) => line.isItem && !line.heading);
  return texts
    .flatMap((text) => (isProse && text.length >= LONG_PARAGRAPH_LETTERS ? sentencesOf(text) : text))
    .map(stepOf);
}
