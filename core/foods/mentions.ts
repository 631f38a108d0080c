import { tokenize, type Token } from '../text/tokens';
import type { Food } from './dictionary';
import { hidesAllergen, isEveryday, isFigurative, isSpeltOtherwise } from './false-friends';
import { dictionaryWords, phrasesAt } from './phrases';

export interface Mention {
  food: Food;
  /** Offsets into the text, which take in an attached article or particle. */
  start: number;
  end: number;
}

/** أو is often typed with no space after it: الماء أوالحليب. */
function withoutOr(token: Token): Token {
  const isGlued = token.key.startsWith('او') && token.key.length > 4 && !dictionaryWords().has(token.key);
  return isGlued ? { ...token, key: token.key.slice(2) } : token;
}

/** The foods that a step or a title names, in order. The longest name wins, and no spelling is guessed at. */
export function findFoods(text: string, typed: readonly Token[] = tokenize(text)): Mention[] {
  const tokens = typed.map(withoutOr);
  const mentions: Mention[] = [];
  let next = 0;
  tokens.forEach((token, at) => {
    const phrase = at < next ? undefined : phrasesAt(tokens, at).find((name) => !hidesAllergen(tokens, at, name));
    if (!phrase || isSpeltOtherwise(text.slice(token.start, token.end))) return;
    if (phrase.length === 1 && (isEveryday(tokens, at, phrase) || isFigurative(tokens, at, phrase))) return;
    next = at + phrase.length;
    mentions.push({ food: phrase.food, start: token.start, end: tokens[next - 1]?.end ?? token.end });
  });
  return mentions;
}
