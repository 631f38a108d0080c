import { normalizeName } from './fold';

export interface Word {
  /** The folded spelling. */
  key: string;
  start: number;
  end: number;
  /** Whether only spaces, a hyphen or an apostrophe part it from the word before. */
  joined: boolean;
}

/** Latin and Arabic letters, with the vowel marks, tatweel and joiners that may sit among them. */
export const LETTERS = 'a-zA-Z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0621-\\u065f\\u0670-\\u06d3\\u0750-\\u077f\\u200c\\u200d';

const WORD = new RegExp(`[${LETTERS}]+`, 'g');
const JOINING_GAP = /^[ \t\u00a0\u200e\u200f'’_-]*$/;
const LOAN_LETTERS: Record<string, string> = {
  گ: 'ك', ڭ: 'ك', ݣ: 'ك', ڨ: 'ق', چ: 'ج', پ: 'ب', ڤ: 'ف', ھ: 'ه', ۃ: 'ه', ؤ: 'و', ئ: 'ي', œ: 'oe',
};
const LOAN_LETTER = new RegExp(`[${Object.keys(LOAN_LETTERS).join('')}]`, 'g');
const ACCENTED = /[\u00e0-\u024f]/g;

/** Folds further than `normalizeName`: loan letters, hamza seats and Latin accents vary from one keyboard to the next. */
export function foldWord(word: string): string {
  return normalizeName(word)
    .replace(LOAN_LETTER, (letter) => LOAN_LETTERS[letter] ?? letter)
    .replace(ACCENTED, (letter) => letter.normalize('NFD').charAt(0));
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const match of text.matchAll(WORD)) {
    const key = foldWord(match[0]);
    if (key === '') continue;
    const last = words[words.length - 1];
    const joined = last !== undefined && JOINING_GAP.test(text.slice(last.end, match.index));
    words.push({ key, start: match.index, end: match.index + match[0].length, joined });
  }
  return words;
}

/** A table written as words between spaces, folded for look-up. */
export function wordSet(table: string): ReadonlySet<string> {
  return new Set(splitWords(table).map((word) => word.key));
}
