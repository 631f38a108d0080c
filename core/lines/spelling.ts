import type { Food } from '../foods/dictionary';
import { dictionaryWords, foodCalled, phrasesAt } from '../foods/phrases';
import { readingsOf } from '../text/stems';
import { tokenize, type Token } from '../text/tokens';
import { candidatesFor, isOneSlip } from './likeness';
import { roleOf } from './roles';
import { segment, type Span } from './spans';

export interface Analysis {
  tokens: Token[];
  spans: Span[];
  /** Whether a word was mended on a likeness that is enough to warn, and not to clear. */
  isLoose?: boolean;
}

/** Correcting is the costly stage, so a line of gibberish gets only so many. */
const MAX_CORRECTIONS = 4;
const MAX_WORD_LETTERS = 24;

const ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/(ايه|ايات|ايتين|ات|ه|تين|تان|ها)$/, ''],
  [/(ات|ا|تها|ته|يه|ت)$/, 'ه'],
  [/ه$/, 'ا'],
  [/(ين|ان)$/, ''],
  [/(...)$/, '$1ه'],
];

function isKnown(key: string): boolean {
  return roleOf(key) !== undefined || readingsOf(key).some(({ stem }) => foodCalled(stem));
}

/** The name of several words that the word would complete: فول سوادني. */
function completedName(tokens: readonly Token[], at: number, key: string): Food | undefined {
  const first = Math.max(0, at - 3);
  const near = tokens.slice(first, at + 4).map((token, index) => (first + index === at ? { ...token, key } : token));
  return near.slice(0, at - first + 1).flatMap((_, from) => {
    const [phrase] = phrasesAt(near, from);
    return phrase && phrase.length > 1 && from + phrase.length > at - first ? [phrase.food] : [];
  })[0];
}

/** Whether a food with an allergen that the guess lacks is only one slip from the word. */
function hasRival(key: string, guess: readonly Token[], named: Food | undefined): boolean {
  const foods = [named, ...segment(guess).map(({ food }) => food)];
  const tags = foods.flatMap((food) => [...(food?.allergens ?? []), ...(food?.maybe ?? [])]);
  return readingsOf(key).some(({ stem }) =>
    candidatesFor(stem).some(
      (near) => isOneSlip(stem, near.stem) && foodCalled(near.stem)?.allergens?.some((tag) => !tags.includes(tag)),
    ),
  );
}

function unglued(token: Token): Token[] | undefined {
  const { key, start, end } = token;
  const isWord = (part: string): boolean => (part.length >= 3 || ['او', 'من', 'نص'].includes(part)) && isKnown(part);
  for (let cut = key.length - 2; cut >= 2; cut--) {
    const halves = [
      { ...token, key: key.slice(0, cut), end: start + cut },
      { ...token, key: key.slice(cut), start: start + cut, end },
    ];
    if (phrasesAt(halves, 0)[0]?.length === 2 || halves.every((half) => isWord(half.key))) return halves;
  }
  return undefined;
}

function corrected(tokens: readonly Token[], at: number, token: Token): Omit<Analysis, 'spans'> | undefined {
  const readings = readingsOf(token.key).map(({ stem }) => ({
    stem,
    prefix: token.key.endsWith(stem) ? token.key.slice(0, -stem.length) : '',
  }));
  const inflections = readings.flatMap(({ stem, prefix }) =>
    ENDINGS.map(([ending, base]) => stem.replace(ending, base))
      .filter((base) => base.length >= 3 && base !== stem)
      .map((base) => ({ key: prefix + base, standsAlone: foodCalled(base) !== undefined, isLoose: false })),
  );
  const slips = readings.flatMap(({ stem, prefix }) =>
    candidatesFor(stem).map((near) => ({ ...near, key: prefix + near.stem })),
  );
  // A word from a longer name is spelled right, and must not be turned into another.
  const isRealWord = readings.some(({ stem }) => dictionaryWords().has(stem));
  const choice =
    [...inflections, ...slips].find(({ key }) => completedName(tokens, at, key)) ??
    inflections.find(({ standsAlone }) => standsAlone) ??
    (isRealWord ? undefined : slips.find(({ key, standsAlone }) => standsAlone && isKnown(key)));
  const guess = choice ? [{ ...token, key: choice.key }] : isRealWord ? undefined : unglued(token);
  const named = choice && completedName(tokens, at, choice.key);
  return guess && !hasRival(token.key, guess, named)
    ? { tokens: guess, isLoose: !named && choice?.isLoose }
    : undefined;
}

/** The foods that a word which was left uncorrected may well be a slip for. */
export function nearFoods(key: string): Food[] {
  return readingsOf(key)
    .flatMap(({ stem }) => (stem.length < 4 || stem.length > MAX_WORD_LETTERS ? [] : candidatesFor(stem)))
    .flatMap(({ stem, isLikely }) => (isLikely && foodCalled(stem)) || []);
}

/** Tokenises and segments a text with every word as it is spelt. */
export function analyseAsSpelt(text: string): Analysis {
  const tokens = tokenize(text);
  return { tokens, spans: segment(tokens) };
}

/** Tokenises and segments a text, mending the unknown words that are inflections, slips or two words run together. */
export function analyse(text: string): Analysis {
  const { tokens, spans } = analyseAsSpelt(text);
  const unknown = spans.filter((span) => span.role === 'unknown').slice(0, MAX_CORRECTIONS);
  let isChanged = false;
  let isLoose = false;
  for (const { from } of unknown.reverse()) {
    const token = tokens[from] as Token;
    const isSettled = token.key.length > MAX_WORD_LETTERS || completedName(tokens, from, token.key) !== undefined;
    const replacement = isSettled ? undefined : corrected(tokens, from, token);
    if (replacement) tokens.splice(from, 1, ...replacement.tokens);
    isChanged ||= replacement !== undefined;
    isLoose ||= !!replacement?.isLoose;
  }
  return { tokens, spans: isChanged ? segment(tokens) : spans, isLoose };
}
