import type { ImportedIngredient } from '../own/imported';
import { COUNTERS } from '../quantity/counters';
import type { Category } from '../recipe/vocabulary';
import { stripMarker, tidyLine } from '../text/tidy';
import { readAmount, type Amount } from './amount';
import { layOut, textOf, type Layout } from './layout';
import { groupLabel, splitParts, type Part } from './parts';
import { readName, type NameReading } from './read-name';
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

  return parts.map((part, index) => {
    const own = amounts[index] as Amount;
    const amount = own.amount === null && shared ? { ...shared, measure: undefined, spent: [] } : own;
    return { ...readPart(layout, part, amount), ...(label && { group: label.group }) };
  });
}
