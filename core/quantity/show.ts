import { roundForDisplay, scaleAmount, type Quantity } from './scale';
import { amountInWords, type Counting } from './words';

export interface ShownAmount extends Quantity {
  text: string;
}

/** An unrounded amount beside the amount as written. Detail, Cooking Mode and Shopping all end here. */
export function showExact(exact: number | null, written: Quantity & Counting): ShownAmount {
  const { amount, unit } = written;
  const shown = exact === null || amount === null ? { amount, unit } : roundForDisplay(exact, amount, unit);
  return { ...shown, text: amountInWords(shown, written) };
}

/** An ingredient of a recipe for `from` people, as shown for `to` people. */
export function showAmount(ingredient: Quantity & Counting, from: number, to: number): ShownAmount {
  return showExact(scaleAmount(ingredient, from, to), ingredient);
}
