import { findFoods, type Mention } from '../foods/mentions';
import { normalizeName } from '../text/fold';
import { tokenize, type Token } from '../text/tokens';

const ENDS_IN_WITHOUT = /(?:^| )و?(?:بدون|دون|بلا|من غير|خاليه? من|without)$/;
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

export function withoutAbsent(text: string, mentions: readonly Mention[]): Mention[] {
  let absentUpTo: number | undefined;
  return mentions.filter(({ start, end }) => {
    const isAbsent =
      ENDS_IN_WITHOUT.test(normalizeName(text.slice(Math.max(0, start - 20), start))) ||
      (absentUpTo !== undefined && NOR.test(text.slice(absentUpTo, start)));
    absentUpTo = isAbsent ? end : undefined;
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
