import { normalizeName, westernDigits } from './fold';

export interface Token {
  kind: 'word' | 'number' | 'mark';
  /** A word folded, a number in Western digits, a mark as it is. */
  key: string;
  start: number;
  end: number;
}

const LATIN = 'a-zA-Z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0300-\\u036f';
const VOWEL_MARKS = '\\u064b-\\u065f\\u0670';
/** Without ة, which ends a word whether or not a space follows it. */
const ARABIC = `\\u0621-\\u0628\\u062a-\\u064a${VOWEL_MARKS}\\u0671-\\u06d3\\u0750-\\u077f\\ufb50-\\ufdff\\ufe70-\\ufefc\\u200c\\u200d`;
const DIGIT = '[0-9٠-٩۰-۹]';
/** Cyrillic, Hebrew, Indic and East Asian letters: words that no table holds, which must not pass as punctuation. */
const OTHER_LETTERS = '\\u0370-\\u05ea\\u0900-\\u0e7f\\u3040-\\ud7a3';

const TOKEN = new RegExp(
  `([${LATIN}]+|[${ARABIC}]+(?:ة[${VOWEL_MARKS}]*)?|[${OTHER_LETTERS}]+)` +
    `|(${DIGIT}+(?:[.,٫٬،]${DIGIT}+)?|[¼-¾⅐-⅞])` +
    // A hyphen or an apostrophe inside an English word joins it, so it is swallowed here.
    `|(['’-](?=[${LATIN}]))|\\n|[^\\s\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069\\u061c\\ufe0f\\ufeff]`,
  'g',
);

const LOAN_LETTERS: Record<string, string> = {
  گ: 'ك',
  ڭ: 'ك',
  ݣ: 'ك',
  ڨ: 'ق',
  چ: 'ج',
  پ: 'ب',
  ڤ: 'ف',
  ھ: 'ه',
  ۃ: 'ه',
  ؤ: 'و',
  ئ: 'ي',
  œ: 'oe',
};
const LOAN_LETTER = new RegExp(`[${Object.keys(LOAN_LETTERS).join('')}]`, 'g');
/** Most words need no folding, and testing for that is the cheaper. */
const PLAIN_WORD = /^[a-zاب\u062a-\u063a\u0641-\u0648ي]+$/;
const ACCENTED = /[\u00e0-\u024f]/g;
const PRESENTATION_FORMS = /[\ufb50-\ufdff\ufe70-\ufefc]+/g;
/** No letter carries more, and composing a longer run takes quadratic time. */
const HEAPED_MARKS = new RegExp(`([\\u0300-\\u036f${VOWEL_MARKS}]{8})[\\u0300-\\u036f${VOWEL_MARKS}]+`, 'g');

/** Text copied from a PDF holds the shapes of Arabic letters. NFKC is kept to them, as it would turn 1½ into 11⁄2. */
export function plainLetters(text: string): string {
  return text
    .replace(HEAPED_MARKS, '$1')
    .normalize('NFC')
    .replace(PRESENTATION_FORMS, (shapes) => shapes.normalize('NFKC'));
}

/** Folds further than `normalizeName`: loan letters, hamza seats and Latin accents vary from one keyboard to the next. */
export function foldWord(word: string): string {
  if (PLAIN_WORD.test(word)) return word;
  return normalizeName(plainLetters(word))
    .replace(LOAN_LETTER, (letter) => LOAN_LETTERS[letter] ?? letter)
    .replace(ACCENTED, (letter) => letter.normalize('NFD').charAt(0));
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: written, 1: word, 2: number, 3: joiner, index: start } of text.matchAll(TOKEN)) {
    const end = start + written.length;
    const last = tokens[tokens.length - 1];
    if (joiner && last?.end === start && last.kind !== 'mark') continue;
    const key = word ? foldWord(word) : westernDigits(written);
    if (key !== '') tokens.push({ kind: word ? 'word' : number ? 'number' : 'mark', key, start, end });
  }
  return tokens;
}

export function keysOf(text: string): string[] {
  return tokenize(text).map((token) => token.key);
}

/** A table written as words between spaces, folded for look-up. */
export function wordSet(table: string): ReadonlySet<string> {
  return new Set(keysOf(table));
}

/** A table whose rows each give one value to several words. */
export function wordMap<Value>(rows: readonly (readonly [words: string, value: Value])[]): ReadonlyMap<string, Value> {
  return new Map(rows.flatMap(([words, value]) => keysOf(words).map((key) => [key, value] as const)));
}
