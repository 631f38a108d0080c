import { foodById } from '../foods/dictionary';
import type { ImportedIngredient } from '../own/imported';
import { COUNTERS } from '../quantity/counters';
import type { Category } from '../recipe/vocabulary';
import { stripMarker, tidyLine } from '../text/tidy';
import { readAmount, type Amount } from './amount';
import { layOut, textOf, type Layout } from './layout';
import { groupLabel, splitParts, type Part } from './parts';
import { readName, type NameReading } from './read-name';
import { sharingRuns } from './sharing';
import { SHORTHANDS } from './units';
import { splitWording, wholeWording, type Wording } from './wording';

export type LineReading = ImportedIngredient & { foodId: string | null; category: Category };

/** A longer line is no ingredient line. It is kept whole, and only searched for allergens. */
const MAX_LINE_LETTERS = 600;
const SHARED_AMOUNT = /كل من|\beach\b/;

/** A note that says no more than a missing amount does. */
const ONLY_TO_TASTE = /^(على |ب)?حسب (الرغب[ةه]|الذوق|الحاج[ةه])$/;

function labelOf({ name, note }: Wording): string {
  return note ? `${name} ${note}` : name;
}

function keepsAllergens({ allergenTags, dependsOnBrand }: NameReading, joined: NameReading): boolean {
  return allergenTags.every(
    (tag) =>
      joined.allergenTags.includes(tag) && (dependsOnBrand.includes(tag) || !joined.dependsOnBrand.includes(tag)),
  );
}

/** The app reads "name note" again later, so the words are rearranged only where that loses nothing. */
function chooseWording(layout: Layout, part: Part, amount: Amount): Wording & NameReading {
  const whole = wholeWording(layout, part, amount);
  const asWritten = readName(whole.name);
  const split = splitWording(layout, part, amount);
  const reading = readName(labelOf(split));
  const isSame = asWritten.allergenTags.every(
    (tag) =>
      reading.allergenTags.includes(tag) &&
      reading.dependsOnBrand.includes(tag) === asWritten.dependsOnBrand.includes(tag),
  );
  return isSame ? { ...split, ...reading } : { ...whole, ...asWritten };
}

function readPart(layout: Layout, part: Part, stated: Amount): LineReading {
  const { note, ...named } = chooseWording(layout, part, stated);
  const { measure, unit, counter } = stated;
  if (named.name === '' && measure) {
    // In "3 cloves" and "2 رغيف" the unit is all the name there is.
    const name = textOf(layout, unit === 'piece' && measure.hasUnit ? measure.to - 1 : part.from, part.to);
    return { name, amount: stated.amount, unit, ...readName(name) };
  }
  const isWhole = measure?.isInterpreted && (unit === 'g' || unit === 'ml') && (stated.amount ?? 0) >= 1;
  const amount = stated.amount === null ? null : Number(stated.amount.toFixed(isWhole ? 0 : 4)) || null;
  const countedAs = counter === undefined ? undefined : COUNTERS[counter]?.[0];
  return {
    ...named,
    amount,
    unit: amount === null ? 'to_taste' : unit,
    ...(countedAs && { countedAs }),
    ...(note && !(amount === null && ONLY_TO_TASTE.test(note)) && { note }),
  };
}

/** One row for the foods that share an amount, as any split would be invented. None if joining them loses a warning. */
function joinRows(rows: readonly LineReading[]): LineReading | undefined {
  const [first, last] = [rows[0], rows[rows.length - 1]];
  if (!first || !last || first === last) return undefined;
  // An amount goes in the note, where it is given its basis. "بقدونس مفروم ونعنع" keeps its adjective in place.
  const isInNote = (row: LineReading): boolean => row === last || layOut(row.note ?? '').measures.some(Boolean);
  const names = rows.map((row) => (isInNote(row) || !row.note ? row.name : `${row.name} ${row.note}`));
  const note = rows.flatMap((row) => (isInNote(row) && row.note) || []).join('، ');
  const wording = { name: names.join(last.name < '\u0250' ? ' and ' : ' و'), note };
  const reading = readName(labelOf(wording));
  if (!rows.every((row) => keepsAllergens(row, reading) && (row.recognised || !reading.recognised))) return undefined;
  // Without a word of its own, a piece would be counted in the first food's: 3 بصلات.
  const countedAs = first.countedAs ?? (first.unit === 'piece' && foodById(first.foodId)?.count ? 'حبة' : undefined);
  const { amount, unit } = first;
  return { name: wording.name, ...reading, amount, unit, ...(countedAs && { countedAs }), ...(note && { note }) };
}

/** Reads a free-text ingredient line into its ingredients, of which there may be several. A blank line has none. */
export function readLine(line: string): LineReading[] {
  const text = SHORTHANDS.reduce((plain, rule) => plain.replace(...rule), stripMarker(tidyLine(line)).text);
  if (text.length > MAX_LINE_LETTERS) return [{ name: text, amount: null, unit: 'to_taste', ...readName(text) }];

  const layout = layOut(text);
  if (layout.tokens.every(({ kind }) => kind === 'mark')) return [];
  const label = groupLabel(layout);
  const parts = splitParts(layout, label?.next ?? 0);
  const amounts = parts.map((part) => readAmount(layout, part));
  const shared = SHARED_AMOUNT.test(text) ? amounts[0] : undefined;

  const rows = parts.map((part, index) => {
    const own = amounts[index] as Amount;
    const amount = own.amount === null && shared ? { ...shared, measure: undefined, spent: [] } : own;
    return readPart(layout, part, amount);
  });
  const runs = sharingRuns(layout, parts, amounts).map((run) => run.map((index) => rows[index] as LineReading));
  return (shared ? rows : runs.flatMap((run) => joinRows(run) ?? run)).map((row) => ({
    ...row,
    ...(label && { group: label.group }),
  }));
}
