import { normalizeName, westernDigits } from '@core/text/fold';

/** Text in the one spelling that the rules' patterns are written in: ا for أ, ه for ة, ي for ى, and no vowel marks. */
export function plain(text: string): string {
  return westernDigits(normalizeName(text));
}

/** `\b` knows only Latin letters. */
export const WORD_START = '(?<![ء-ي])';
export const WORD_END = '(?![ء-ي])';

export const NUMBER_WORDS: Record<string, number> = {
  ثلاث: 3,
  اربع: 4,
  خمس: 5,
  ست: 6,
  سبع: 7,
  ثماني: 8,
  تسع: 9,
  عشر: 10,
  عشرين: 20,
  ثلاثين: 30,
  اربعين: 40,
};

/** A figure, or a number word of either gender. */
export const NUMBER = `(?:\\d+(?:\\.\\d+)?|(?:${Object.keys(NUMBER_WORDS).join('|')})ه?)`;

export function numberOf(word: string): number {
  return NUMBER_WORDS[word.replace(/ه$/, '')] ?? Number(word);
}
