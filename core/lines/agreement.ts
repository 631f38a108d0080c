import type { Food } from '../foods/dictionary';
import { foldWord, wordSet } from '../text/tokens';
import { NOTE_WORDS } from './note-words';

const ADJECTIVES = wordSet(NOTE_WORDS);
/** Shorter stems are nouns, as in قطعة. */
const FEMININE = /^(و?)(\S{4,}?)(?:[ةه]|تان|تين)$/;

/** "بصلة كبيرة مفرومة" is listed as بصل, so the adjectives that open its note become كبير مفروم. */
export function agreeWith({ name, count }: Food, note: string): string {
  if (count?.[0] !== `${name}ة`) return note;
  const words = note.split(' ');
  for (const [at, word] of words.entries()) {
    const [, and = '', stem = ''] = FEMININE.exec(word) ?? [];
    if (!ADJECTIVES.has(foldWord(stem))) break;
    words[at] = and + stem;
  }
  return words.join(' ');
}
