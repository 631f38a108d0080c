import { distance } from 'fastest-levenshtein';

import { dictionaryWords, foodCalled, phrasesAt } from '../foods/phrases';
import { readingsOf } from '../text/stems';
import { tokenize, type Token } from '../text/tokens';
import { roleOf, roleTable } from './roles';
import { segment, type Span } from './spans';

export interface Analysis {
  tokens: Token[];
  spans: Span[];
}

/** Correcting is the costly stage, so a line of gibberish gets only so many. */
const MAX_CORRECTIONS = 4;
const MAX_WORD_LETTERS = 24;
/** In a shorter word, one changed letter is as likely another word as a slip. */
const SHORTEST_TYPO = 5;

const ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/(ايه|ايات|ايتين|ات|ه|تين|تان|ها)$/, ''],
  [/(ات|ا|تها|ته|يه)$/, 'ه'],
  [/ه$/, 'ا'],
  [/(ين|ان)$/, ''],
  [/$/, 'ه'],
];

/** Letters that dialects and loan words swap. */
const SOUNDS: Record<string, string> = { ث: 'ت', ط: 'ت', ذ: 'ز', ظ: 'ض', ص: 'س', ق: 'ك', غ: 'ج', ء: '' };

function soundOf(stem: string): string {
  return stem
    .replace(/[ثطذظصقغء]/g, (letter) => SOUNDS[letter] ?? letter)
    .replace(/(.)\1+/g, '$1')
    .replace(/ه$/, 'ا');
}

/** A loan word keeps its consonants, however its vowels are spelled. */
function skeletonOf(sound: string): string {
  return sound.replace(/[اوي]/g, '').replace(/تش/g, 'ش').replace(/ج/g, 'ك');
}

interface Entry {
  stem: string;
  sound: string;
  skeleton: string;
}

let shelves: Map<string, Entry[]> | undefined;

/** One slip leaves the first letter or the last two in place, so a word has few shelves to be looked for on. */
function shelvesOf({ stem, skeleton }: Entry, length: number): string[] {
  return [`=${skeleton}`, `${length}<${stem.charAt(0)}`, `${length}>${stem.slice(-2)}`];
}

function entryOf(stem: string): Entry {
  const sound = soundOf(stem);
  return { stem, sound, skeleton: skeletonOf(sound) };
}

function shelvedVocabulary(): Map<string, Entry[]> {
  const shelved = new Map<string, Entry[]>();
  for (const stem of new Set([...dictionaryWords().keys(), ...roleTable().keys()])) {
    const entry = entryOf(stem);
    for (const shelf of shelvesOf(entry, stem.length))
      (shelved.get(shelf) ?? shelved.set(shelf, []).get(shelf))?.push(entry);
  }
  return shelved;
}

function neighboursOf(entry: Entry): Entry[] {
  const shelved = (shelves ??= shelvedVocabulary());
  const labels = [-1, 0, 1].flatMap((change) => shelvesOf(entry, entry.stem.length + change));
  return [...new Set([...new Set(labels)].flatMap((shelf) => shelved.get(shelf) ?? []))];
}

function isOneSlip(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  const edits = distance(a, b);
  if (edits !== 2 || a.length !== b.length) return edits === 1;
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

interface Candidate {
  stem: string;
  /** Whether the likeness is enough with no help from the words around it. */
  standsAlone: boolean;
}

/** Known stems near this one, the most alike first, and among equals those with an allergen. */
function candidatesFor(stem: string): Candidate[] {
  const own = entryOf(stem);
  const { sound, skeleton } = own;
  const ranked = neighboursOf(own).flatMap((entry) => {
    const likeness = [
      entry.sound === sound && stem.length >= 3,
      entry.skeleton === skeleton &&
        skeleton.length >= 3 &&
        distance(entry.sound, sound) <= (skeleton.length > 3 ? 3 : 1),
      stem.length >= 3 && isOneSlip(stem, entry.stem),
    ].indexOf(true);
    if (likeness < 0 || entry.stem === stem) return [];
    const allergens = foodCalled(entry.stem)?.allergens;
    // Taking an unknown word for a harmless one could hide an allergen, so it needs the closer likeness.
    const isClose =
      allergens !== undefined || (entry.stem[0] === stem[0] && (likeness === 1 || stem.length > SHORTEST_TYPO));
    const standsAlone = likeness === 0 || (stem.length >= SHORTEST_TYPO && isClose);
    return [{ stem: entry.stem, standsAlone, rank: likeness * 2 + (allergens ? 0 : 1) }];
  });
  return ranked.sort((a, b) => a.rank - b.rank);
}

function isKnown(key: string): boolean {
  return roleOf(key) !== undefined || readingsOf(key).some(({ stem }) => foodCalled(stem));
}

/** Whether the word would complete a name of several words: جوز الهتد. */
function completesName(tokens: readonly Token[], at: number, key: string): boolean {
  const first = Math.max(0, at - 3);
  const near = tokens.slice(first, at + 4).map((token, index) => (first + index === at ? { ...token, key } : token));
  return near.some((_, from) => {
    const length = from <= at - first ? (phrasesAt(near, from)[0]?.length ?? 0) : 0;
    return length > 1 && from + length > at - first;
  });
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

function corrected(tokens: readonly Token[], at: number, token: Token): Token[] | undefined {
  const readings = readingsOf(token.key).map(({ stem }) => ({
    stem,
    prefix: token.key.endsWith(stem) ? token.key.slice(0, -stem.length) : '',
  }));
  const inflections = readings.flatMap(({ stem, prefix }) =>
    ENDINGS.map(([ending, base]) => stem.replace(ending, base))
      .filter((base) => base.length >= 3 && base !== stem)
      .map((base) => ({ key: prefix + base, standsAlone: foodCalled(base) !== undefined })),
  );
  const slips = readings.flatMap(({ stem, prefix }) =>
    candidatesFor(stem).map(({ stem: near, standsAlone }) => ({ key: prefix + near, standsAlone })),
  );
  // A word from a longer name is spelled right, and must not be turned into another.
  const isRealWord = readings.some(({ stem }) => dictionaryWords().has(stem));
  const choice =
    [...inflections, ...slips].find(({ key }) => completesName(tokens, at, key)) ??
    inflections.find(({ standsAlone }) => standsAlone) ??
    (isRealWord ? undefined : slips.find(({ key, standsAlone }) => standsAlone && isKnown(key)));
  if (choice) return [{ ...token, key: choice.key }];
  return isRealWord ? undefined : unglued(token);
}

/** The foods one slip away from a word that was too short to correct. */
export function nearFoods(key: string): string[] {
  const stem = readingsOf(key)[0]?.stem ?? key;
  return stem.length < 4 || stem.length > MAX_WORD_LETTERS
    ? []
    : candidatesFor(stem).map((candidate) => candidate.stem);
}

/** Tokenises and segments a text, mending the unknown words that are inflections, slips or two words run together. */
export function analyse(text: string): Analysis {
  const tokens = tokenize(text);
  const spans = segment(tokens);
  const unknown = spans.filter((span) => span.role === 'unknown').slice(0, MAX_CORRECTIONS);
  let isChanged = false;
  for (const { from } of unknown.reverse()) {
    const token = tokens[from] as Token;
    const isSettled = token.key.length > MAX_WORD_LETTERS || completesName(tokens, from, token.key);
    const replacement = isSettled ? undefined : corrected(tokens, from, token);
    if (replacement) tokens.splice(from, 1, ...replacement);
    isChanged ||= replacement !== undefined;
  }
  return { tokens, spans: isChanged ? segment(tokens) : spans };
}
