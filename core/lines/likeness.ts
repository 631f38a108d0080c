import { distance } from 'fastest-levenshtein';

import { dictionaryWords, foodCalled } from '../foods/phrases';
import { isNumberWord } from '../text/numbers';
import { roleTable } from './roles';

/** In a shorter word, one changed letter is as likely another word as a slip. */
const SHORTEST_TYPO = 5;
/** Letters that differ only by their dots, or that share a key or lie side by side on the keyboard. */
const TWINS = 'بتثني جحخ دذ رز سش صض طظ عغ فق كم لا'.split(' ');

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
  // Only in a word of three letters can a swap move both.
  const letters = length === 3 ? [`~${[...stem].sort().join('')}`] : [];
  return [...letters, `=${skeleton}`, `${length}<${stem.charAt(0)}`, `${length}>${stem.slice(-2)}`];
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

export function isOneSlip(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  const edits = distance(a, b);
  if (edits !== 2 || a.length !== b.length) return edits === 1;
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/** A twin letter, two letters swapped or one doubled: what fingers do, as against what makes another word. */
function isCommonSlip(a: string, b: string): boolean {
  if (a.length !== b.length) return soundOf(a) === soundOf(b);
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  return a[at + 1] !== b[at + 1] || TWINS.some((set) => set.includes(a.charAt(at)) && set.includes(b.charAt(at)));
}

export interface Candidate {
  stem: string;
  /** Whether the likeness is enough with no help from the words around it. */
  standsAlone: boolean;
  /** Whether it stands alone only because its food has an allergen: the word may be another food, with others. */
  isLoose: boolean;
  /** Whether the likeness is enough for a warning. */
  isLikely: boolean;
}

/** Known stems near this one, the most alike first, and among equals those with an allergen. */
export function candidatesFor(stem: string): Candidate[] {
  if (stem.length < 3) return [];
  const own = entryOf(stem);
  const { sound, skeleton } = own;
  const ranked = neighboursOf(own).flatMap((entry) => {
    const isSlip = isOneSlip(stem, entry.stem);
    const likeness = [
      entry.sound === sound && (stem.length > 3 || isSlip),
      entry.skeleton === skeleton &&
        skeleton.length >= 3 &&
        distance(entry.sound, sound) <= Math.min(3, skeleton.length - 2),
      isSlip,
    ].indexOf(true);
    if (likeness < 0 || entry.stem === stem || (likeness > 0 && isNumberWord(entry.stem))) return [];
    const allergens = foodCalled(entry.stem)?.allergens;
    const isLikely = likeness < 2 || stem.length > SHORTEST_TYPO || isCommonSlip(stem, entry.stem);
    // Taking an unknown word for a harmless one could hide an allergen, so it needs the closer likeness.
    const isClose = likeness === 0 || (entry.stem[0] === stem[0] && (likeness === 1 || stem.length > SHORTEST_TYPO));
    const standsAlone = likeness === 0 || (stem.length >= SHORTEST_TYPO && isLikely && (isClose || !!allergens));
    return [{ stem: entry.stem, standsAlone, isLoose: !isClose, isLikely, rank: likeness * 2 + (allergens ? 0 : 1) }];
  });
  return ranked.sort((a, b) => a.rank - b.rank);
}
