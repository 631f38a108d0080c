import type { Food } from '../foods/dictionary';
import type { SearchIndex } from './index';
import { DIETS, leftOutWith, WITHOUT_SHELF, type LeftOut } from './left-out';
import { ALLERGEN_WORDS, allergenNamed, DIET_WORDS, foodLexicon, isBroad, SHELF_WORDS } from './lexicon';
import { queryTerms, type DeniedTerms } from './query-terms';
import { withoutParticle } from './terms';

const LONGEST_FOOD_NAME = 3;

export interface QueryWord {
  term: string;
  /** The food that this word names, alone or with its neighbours. */
  food?: Food;
  inPhrase: boolean;
}

export interface ParsedQuery {
  words: QueryWord[];
  leftOut: LeftOut[];
  /** Words after بدون that name no food, which the cook must be told are still there. */
  notExcluded: string[];
}

interface Phrase<Value> {
  value: Value;
  length: number;
  phrase: string;
}

function longestPhrase<Value>(
  terms: string[],
  at: number,
  lookUp: (phrase: string) => Value | undefined,
): Phrase<Value> | undefined {
  for (let length = Math.min(LONGEST_FOOD_NAME, terms.length - at); length > 0; length--) {
    const phrase = terms.slice(at, at + length).join(' ');
    const value = lookUp(phrase) ?? (at > 0 ? lookUp(withoutParticle(phrase) ?? '') : undefined);
    if (value) return { value, length, phrase };
  }
  return undefined;
}

const foodNamed = (phrase: string): Food | undefined => foodLexicon().byName.get(phrase);
const dietNamed = (phrase: string): LeftOut | undefined => {
  const diet = DIET_WORDS.get(phrase);
  return diet && DIETS[diet];
};

function readWanted(terms: string[], query: ParsedQuery): void {
  for (let at = 0; at < terms.length;) {
    const food = longestPhrase(terms, at, foodNamed);
    const diet = (food?.length ?? 1) > 1 ? undefined : longestPhrase(terms, at, dietNamed);
    const length = (diet ?? food)?.length ?? 1;
    const words = terms.slice(at, at + length);
    if (diet) query.leftOut.push(diet.value);
    else query.words.push(...words.map((term) => ({ term, food: food?.value, inPhrase: length > 1 })));
    at += length;
  }
}

/** What the words from here on leave out. "بيض حليب مكسرات" lists three allergens, and names no nut milk. */
function deniedAt({ terms, isAllergy }: DeniedTerms, at: number): Omit<Phrase<LeftOut>, 'phrase'> | undefined {
  const food = longestPhrase(terms, at, foodNamed);
  const allergen = longestPhrase(terms, at, allergenNamed);
  const shelf = SHELF_WORDS.get(terms[at]!);
  const wholeShelf = shelf && WITHOUT_SHELF[shelf];
  const isLonger =
    food && food.length > (allergen?.length ?? 0) && !food.phrase.split(' ').every((word) => ALLERGEN_WORDS.has(word));
  if (isLonger && (food.length > 1 || !wholeShelf))
    return { ...food, value: leftOutWith(food.value, food.phrase, isAllergy) };
  if (wholeShelf) return { value: wholeShelf, length: 1 };
  return allergen ? { ...allergen, value: { allergens: [allergen.value] } } : longestPhrase(terms, at, dietNamed);
}

/** The كيك of "بدون بيض كيك". */
function isDish(term: string, index: SearchIndex): boolean {
  const food = foodNamed(term);
  return (
    index.firstTermOfName.includes(term) &&
    !allergenNamed(term) &&
    (!food || food.category === 'bakery' || food.kind === 'pasta')
  );
}

function readDenied(denied: DeniedTerms, query: ParsedQuery, index: SearchIndex): void {
  const { terms } = denied;
  for (let at = 0; at < terms.length;) {
    const term = terms[at]!;
    if (at > 0 && query.words.length === 0 && isDish(term, index)) return readWanted(terms.slice(at), query);
    const leftOut = deniedAt(denied, at);
    // What is left out ends before a wish: حلى بدون فرن للأطفال.
    const wish = at > 0 ? [term, withoutParticle(term) ?? ''].find(isBroad) : undefined;
    if (leftOut) query.leftOut.push(leftOut.value);
    else if (wish) readWanted([wish], query);
    else query.notExcluded.push(term);
    at += leftOut?.length ?? 1;
  }
}

export function parseQuery(text: string, index: SearchIndex): ParsedQuery {
  const { wanted, denied } = queryTerms(text, index);
  const query: ParsedQuery = { words: [], leftOut: [], notExcluded: [] };
  readWanted(wanted, query);
  for (const each of denied) readDenied(each, query, index);
  return query;
}
