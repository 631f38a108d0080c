import { findFoods, type Mention } from '../foods/mentions';
import { normalizeName } from '../text/fold';
import { tokenize, type Token } from '../text/tokens';
import { isInDoubt } from './doubts';

const ENDS_IN_WITHOUT = /(?:^| )و?(?:بدون|دون|من دون|بلا|من غير|(خاليه? من)|without)$/;
const FREE = /^[- ]free\b(?![- ](?:range|run))/i;
const NOR = /^\s*ولا\s*$/;

export interface Written {
  title: string;
  about: string;
  steps: readonly { text: string }[];
}

export interface Passage {
  text: string;
  tokens: Token[];
  mentions: Mention[];
  /** The mentions, less those in "كيك بدون بيض ولا حليب". */
  present: Mention[];
}

/** What an own recipe says outside its list, read once for every rule that needs it. */
export interface Prose {
  title: Passage;
  about: Passage;
  steps: Passage[];
}

/** "بدون البيض" speaks of eggs that the recipe has, "بدون والجبنة" of something else, and "بدون بياض" of yolks. */
function isSaidAbsent(text: string, { food, start, end }: Mention): boolean {
  if (food.family === 'egg') return false;
  if (FREE.test(text.slice(end))) return !isInDoubt(text, start, end);
  const without = ENDS_IN_WITHOUT.exec(normalizeName(text.slice(Math.max(0, start - 20), start)));
  if (!without) return false;
  const [words, freeOf] = without;
  const isAtHand = !freeOf && /^(?:[وب]?ال|و)/.test(text.slice(start, end));
  return !isAtHand && !isInDoubt(text, start - words.trim().length - 1, end);
}

export function withoutAbsent(text: string, mentions: readonly Mention[]): Mention[] {
  let absentUpTo: number | undefined;
  return mentions.filter((mention) => {
    const isAbsent =
      isSaidAbsent(text, mention) || (absentUpTo !== undefined && NOR.test(text.slice(absentUpTo, mention.start)));
    absentUpTo = isAbsent ? mention.end : undefined;
    return !isAbsent;
  });
}

function readPassage(text: string): Passage {
  const tokens = tokenize(text);
  const mentions = findFoods(text, tokens);
  return { text, tokens, mentions, present: withoutAbsent(text, mentions) };
}

export function readProse({ title, about, steps }: Written): Prose {
  return { title: readPassage(title), about: readPassage(about), steps: steps.map(({ text }) => readPassage(text)) };
}
