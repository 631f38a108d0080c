import { readingsOf, stemOf, type Reading } from '../text/stems';
import { keysOf, type Token } from '../text/tokens';
import { FOODS, type Food } from './dictionary';

/** A node in the tree of names, one stem a level. */
interface PhraseNode {
  food?: Food;
  next?: Map<string, PhraseNode>;
}

/** A name found in a text, with the reading of its first word. */
export interface Phrase extends Reading {
  food: Food;
  /** In tokens. */
  length: number;
}

let root: PhraseNode | undefined;

export function namesOf(food: Food): string[] {
  return [food.name, ...(food.names ?? []), ...(food.count ?? [])];
}

export function stemsOf(name: string): string[] {
  return keysOf(name).map(stemOf);
}

/** Built at first use, so that starting the app does not pay for it. */
function phraseTree(): PhraseNode {
  if (root) return root;
  root = {};
  for (const food of FOODS) {
    for (const name of namesOf(food)) {
      let node = root;
      for (const stem of stemsOf(name)) {
        node.next ??= new Map();
        const child = node.next.get(stem) ?? {};
        node.next.set(stem, child);
        node = child;
      }
      node.food ??= food;
    }
  }
  return root;
}

const DUAL = /ت[يا]ن$/;
const MASCULINE_DUAL = /...[يا]ن$/;
/** Not the pronoun of سمكها, "its thickness". */
const ACCUSATIVE = /[^ه]ا$/;

/** Eggs and breads are what cooks count by a masculine dual: صفارين، رغيفين. لوزين is a brand. */
function isCounted({ stem }: Reading): boolean {
  const kind = foodCalled(stem)?.kind;
  return kind === 'egg' || kind === 'bread';
}

/** Long loan words come with the French article (لابيشاميل) or the ة of one piece (فرماجة). Short ones would be other words. */
function loanReadings(key: string): Reading[] {
  const bare = key.replace(/^و?لا|ه$/, '');
  return bare === key ? [] : readingsOf(bare).filter(({ stem }) => stem.length >= 5 && foodCalled(stem)?.allergens);
}

/** ألفريدو is filed as if its first letters were the article, so الألفريدو sheds them too. */
function withOwnAl(reading: Reading): Reading[] {
  const stem = stemOf(reading.stem);
  return reading.stem.startsWith('ال') && foodCalled(stem)?.allergens ? [reading, { ...reading, stem }] : [reading];
}

/** Adds the singular of a dual (بيضتين) and the bare form of an accusative (حليبًا). */
function declensionsOf(key: string): Reading[] {
  const readings = [...readingsOf(key).flatMap(withOwnAl), ...loanReadings(key)];
  if (DUAL.test(key)) return [...readings, ...readingsOf(key.replace(DUAL, 'ه'))];
  if (MASCULINE_DUAL.test(key)) return [...readings, ...readingsOf(key.slice(0, -2)).filter(isCounted)];
  return key.length > 3 && ACCUSATIVE.test(key) ? [...readings, ...readingsOf(key.slice(0, -1))] : readings;
}

/** The names that start at a token, as the dictionary spells them: one of each length, the longest first. */
export function phrasesAt(tokens: readonly Token[], from: number): Phrase[] {
  const phrases: Phrase[] = [];
  for (const reading of declensionsOf(tokens[from]?.key ?? '')) {
    let node = phraseTree().next?.get(reading.stem);
    for (let length = 1; node; length++) {
      if (node.food && !phrases.some((phrase) => phrase.length === length)) {
        phrases.push({ ...reading, food: node.food, length });
      }
      const token = tokens[from + length];
      node = token && node.next?.get(stemOf(token.key));
    }
  }
  return phrases.sort((a, b) => b.length - a.length);
}

/** The food whose whole name is this one stem. */
export function foodCalled(stem: string): Food | undefined {
  return phraseTree().next?.get(stem)?.food;
}

let foodsByWord: Map<string, Food[]> | undefined;

/** Every stem in the dictionary, with the foods in whose names it stands. */
export function dictionaryWords(): ReadonlyMap<string, readonly Food[]> {
  if (foodsByWord) return foodsByWord;
  const words = new Map<string, Food[]>();
  const visit = (node: PhraseNode, path: string[]): void => {
    if (node.food) for (const stem of path) (words.get(stem) ?? words.set(stem, []).get(stem))?.push(node.food);
    node.next?.forEach((child, stem) => visit(child, [...path, stem]));
  };
  visit(phraseTree(), []);
  return (foodsByWord = words);
}
