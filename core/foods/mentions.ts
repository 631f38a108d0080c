import { splitWords } from '../text/words';
import type { Food } from './dictionary';
import { isEveryday, isFigurative } from './false-friends';
import { phraseAt } from './phrases';

export interface Mention {
  food: Food;
  /** Offsets into the text, which take in an attached article or particle. */
  start: number;
  end: number;
}

/** The foods that a step or a title names, in order. The longest name wins, and no spelling is guessed at. */
export function findFoods(text: string): Mention[] {
  const words = splitWords(text);
  const mentions: Mention[] = [];
  let next = 0;
  words.forEach((word, at) => {
    const match = at < next ? undefined : phraseAt(words, at);
    if (!match) return;
    if (match.length === 1 && (isEveryday(word, match.stem) || isFigurative(text, words, at))) return;
    next = at + match.length;
    mentions.push({ food: match.food, start: word.start, end: words[next - 1]?.end ?? word.end });
  });
  return mentions;
}
