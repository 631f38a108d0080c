const LETTER_FORMS: Record<string, string> = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const VARIANT_LETTERS = /[أإآٱةىیک]/g;
/** Vowel marks, tatweel, direction marks and other characters of no width. */
const UNSEEN = /[\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EASTERN_DIGITS = /[٠-٩۰-۹]/g;

export function stripMarks(text: string): string {
  return text.replace(UNSEEN, '');
}

/** Arabic and Persian digits, and the Arabic decimal sign, as `Number` reads them. */
export function westernDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf)).replace(/٫/g, '.');
}

/** One spelling for all the ways a name is typed: the data model's `normalizedName`. */
export function normalizeName(text: string): string {
  return stripMarks(text)
    .replace(VARIANT_LETTERS, (letter) => LETTER_FORMS[letter] ?? letter)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
