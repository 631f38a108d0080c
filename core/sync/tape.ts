import * as z from 'zod';

import { scatter } from '../scatter';

/**
 * Values to be read back in the order that they were written. It parses in half the time of plain JSON rows, because
 * it is two long strings and one short array.
 */
export const tapeSchema = z.object({
  /** Every text, end to end. */
  texts: z.string(),
  /** Each value that recurs, once. */
  values: z.custom<unknown[]>(Array.isArray),
  /** Lengths and places in `values`, mostly of one character each. */
  numbers: z.string(),
  check: z.number(),
});
export type Tape = z.infer<typeof tapeSchema>;

/** Digits lie above the characters that JSON escapes, and under the surrogates. */
const ZERO = 0x60;
const BASE = 0x4000;

/** One wrong number would give a dish another's allergens. */
function checkOf({ texts, values, numbers }: Omit<Tape, 'check'>): number {
  return scatter(`${scatter(numbers)} ${texts.length} ${JSON.stringify(values)}`);
}

interface Writer {
  text: (text: string) => void;
  /** Readers get one object for all that are equal, and must not change it. */
  shared: (value: unknown) => void;
  list: <Item>(items: readonly Item[], write: (item: Item) => void) => void;
}

export function writeTape(write: (writer: Writer) => void): Tape {
  const texts: string[] = [];
  const values: unknown[] = [];
  const digits: string[] = [];
  const plainPlaces = new Map<unknown, number>();
  const objectPlaces = new Map<unknown, number>();
  const number = (whole: number): void => {
    digits.push(String.fromCharCode(ZERO + (whole < BASE ? whole : BASE + (whole % BASE))));
    if (whole >= BASE) number(Math.floor(whole / BASE));
  };
  write({
    text(text) {
      number(text.length);
      texts.push(text);
    },
    shared(value) {
      const isObject = typeof value === 'object';
      const places = isObject ? objectPlaces : plainPlaces;
      const key = isObject ? JSON.stringify(value) : value;
      if (!places.has(key)) places.set(key, values.push(value) - 1);
      number(places.get(key)!);
    },
    list(items, writeItem) {
      number(items.length);
      for (const item of items) writeItem(item);
    },
  });
  const tape = { texts: texts.join(''), values, numbers: digits.join('') };
  return { ...tape, check: checkOf(tape) };
}

interface Reader {
  text: () => string;
  shared: <Value>() => Value;
  list: <Item>(read: () => Item) => Item[];
}

/** Throws if the tape is damaged. */
export function readTape(tape: Tape): Reader {
  if (checkOf(tape) !== tape.check) throw new Error('The tape is damaged');
  const { texts, values, numbers } = tape;
  let nextDigit = 0;
  let nextText = 0;
  const number = (): number => {
    const digit = numbers.charCodeAt(nextDigit++) - ZERO;
    return digit < BASE ? digit : digit - BASE + BASE * number();
  };
  return {
    text: () => texts.slice(nextText, (nextText += number())),
    shared: <Value>() => values[number()] as Value,
    list<Item>(read: () => Item) {
      const items = new Array<Item>(number());
      for (let at = 0; at < items.length; at++) items[at] = read();
      return items;
    },
  };
}
