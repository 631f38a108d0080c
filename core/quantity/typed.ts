import Big from 'big.js';
import * as z from 'zod';

import { stripMarks, westernDigits } from '../text/fold';
import { quantityAt } from '../text/numbers';
import { tokenize } from '../text/tokens';

export const MAX_AMOUNT = 100_000;

const VULGAR: Record<string, string> = { '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4', '⅓': ' 1/3', '⅔': ' 2/3', '⅛': ' 1/8' };

function inWords(text: string): number {
  const tokens = tokenize(text);
  const quantity = quantityAt(tokens, 0);
  return quantity?.next === tokens.length ? quantity.value : NaN;
}

/** A number typed into a field, in either set of digits or in words: 2, ٠٫٥, 1,5, 1/2, 1½, نص. NaN for anything else. */
export function typedNumber(text: string): number {
  const plain = westernDigits(stripMarks(text))
    .replace(/[½¼¾⅓⅔⅛]/g, (sign) => VULGAR[sign] ?? sign)
    .trim();
  if (/^[ء-ي ]+$/.test(plain)) return inWords(plain);
  const fraction = /^(?:(\d+) +)?(\d+) ?\/ ?(\d+)$/.exec(plain);
  // Typed right to left, three quarters comes out as 4/3. No cook means four thirds, but nor may we guess.
  if (fraction)
    return Number(fraction[2]) < Number(fraction[3])
      ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
      : NaN;
  // 1,500 is a thousand and a half in one country and one and a half in the next.
  if (/^[1-9]\d{0,2}[,،]\d{3}$/.test(plain)) return NaN;
  return /^(\d+|\d*[.,،]\d+)$/.test(plain) ? Number(plain.replace(/[,،]/, '.')) : NaN;
}

/** A text field that holds a whole number in a range. */
export function wholeField(min: number, max: number, message: string): z.ZodType<number, string> {
  return z.string().transform(typedNumber).pipe(z.int(message).min(min, message).max(max, message));
}

/** A text field that may be left empty. */
export function orEmpty(field: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

const AMOUNT_MESSAGE = 'الكمية رقم أكبر من صفر، مثل 2 أو 1.5، أو تُترك فارغة';

export const amountField = orEmpty(
  z
    .string()
    .transform(typedNumber)
    .pipe(z.number(AMOUNT_MESSAGE).positive(AMOUNT_MESSAGE).max(MAX_AMOUNT, 'الكمية أكبر من المعقول')),
);

/** An amount as a field shows it for editing: never with an exponent, which the field would refuse. */
export function amountForField(amount: number | null): string {
  return amount === null ? '' : new Big(amount.toPrecision(6)).toFixed();
}
