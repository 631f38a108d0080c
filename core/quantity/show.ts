import { roundForDisplay, scaleAmount, type Quantity } from './scale';
import { amountInWords, type Counting } from './words';

export interface ShownAmount extends Quantity {
  text: string;
}

/** An unrounded amount beside the amount as written. Detail, Cooking Mode and Shopping all end here. */
export function showExact(exact: number | null, written: Quantity & Counting): ShownAmount {
  const { amount, unit, countedAs } = written;
  const shown = exact === null || amount === null ? { amount, unit } : roundForDisplay(exact, amount, unit, countedAs);
  return { ...shown, text: amountInWords(shown, written) };
}

/** An ingredient of a recipe for `from` people, as shown for `to` people. */
export function showAmount(ingredient: Quantity & Counting, from: number, to: number): ShownAmount {
  return showExact(scaleAmount(ingredient, from, to), ingredient);
}

/** From `least` spoons on, the next measure up is easier than counting them. */
const HANDIER = [
  { unit: 'tsp', least: 48, larger: 'cup', per: 48, step: 0.25 },
  { unit: 'tsp', least: 12, larger: 'tbsp', per: 3, step: 0.5 },
  { unit: 'tbsp', least: 12, larger: 'cup', per: 16, step: 0.25 },
] as const;

/** An amount's words, and beside many spoons about the same in a larger measure. */
export function handyText({ amount, unit, text }: ShownAmount): string {
  const rule = HANDIER.find((each) => each.unit === unit && (amount ?? 0) >= each.least);
  if (!rule || amount === null) return text;
  const about = Math.round(amount / rule.per / rule.step) * rule.step;
  return `${text} (${amountInWords({ amount: about, unit: rule.larger })} تقريبًا)`;
}
