import { judge } from '../allergens/verdict';
import type { Summary } from '../recipe/schema';
import { sortsOf, type SearchIndex } from './index';
import type { LeftOut } from './left-out';
import { isBroad, WISH_WORDS } from './lexicon';
import { matchWord, WEIGHT, type WordMatches } from './match';
import { parseQuery, type ParsedQuery, type QueryWord } from './parse';
import { tally, type MatchedWord, type Tally } from './tally';
import { asTyped, letterAfterArticle, termsOf } from './terms';

const TOP_SCORE = 1023;
/** With `TOP_SCORE`, within the 30 bits that engines keep as plain integers. */
const MAX_RECIPES = 2 ** 20;

/** The first key of a search. Too many dishes have some word that begins with it, so only the start of a name counts. */
function matchLoneLetter([word, ...others]: QueryWord[], index: SearchIndex): WordMatches | undefined {
  if (!word || others.length > 0) return undefined;
  const recipes = index.initials.get(letterAfterArticle(word.term) ?? word.term);
  return recipes && { terms: new Map(), lists: [{ recipes, weight: WEIGHT.prefix }] };
}

/** For words that no dish has together. The first names the dish, as in كبسة بقدر الضغط, unless nothing is called so. */
function nearest({ found, named, wordsMatched, bonus }: Tally, needed: MatchedWord[]): number[] {
  if (named.length > 0) return named;
  const hasStranger = needed.some(({ isStrange }) => isStrange);
  return found.filter((recipe) => wordsMatched[recipe] === needed.length - 1 && (hasStranger || bonus[recipe]! > 0));
}

function rank(words: MatchedWord[], index: SearchIndex): { ranked: Summary[]; isNearest: boolean } {
  const named = words.filter(({ term, inPhrase }) => inPhrase || !WISH_WORDS.has(term));
  const needed = named.length > 0 ? named : words;
  const tallied = tally(words, needed, index);
  const { score, wordsMatched, bonus, found } = tallied;
  const whole = needed.length === 1 ? found : found.filter((recipe) => wordsMatched[recipe] === needed.length);
  const hits = whole.length > 0 ? whole : nearest(tallied, needed);
  const { summaries, likelihood } = index;
  // Score and position packed in one integer sort natively, many times faster than a comparator without a JIT.
  const keys = new Uint32Array(hits);
  for (let at = 0; at < keys.length; at++) {
    const recipe = keys[at]!;
    keys[at] = (TOP_SCORE - score[recipe]! - bonus[recipe]! - likelihood[recipe]!) * MAX_RECIPES + recipe;
  }
  keys.sort();
  const ranked = new Array<Summary>(keys.length);
  for (let at = 0; at < keys.length; at++) ranked[at] = summaries[keys[at]! % MAX_RECIPES]!;
  return { ranked, isNearest: hits !== whole };
}

function without(hits: Summary[], leftOut: LeftOut[], index: SearchIndex): Summary[] {
  if (leftOut.length === 0) return hits;
  const lists = leftOut.flatMap(({ foods = [], shelves = [] }) => [
    ...foods.flatMap(sortsOf).map((id) => index.foods.get(id)),
    ...shelves.map((shelf) => index.shelves.get(shelf)),
  ]);
  const unwanted = new Set(lists.flatMap((recipes) => recipes ?? []).map((recipe) => index.summaries[recipe]));
  const declared = leftOut.flatMap(({ allergens = [] }) => allergens);
  return hits.filter((summary) => !unwanted.has(summary) && judge(summary, declared) === 'clear');
}

function matchesNothing({ isStrange, terms, lists }: WordMatches): boolean {
  return !!isStrange && terms.size === 0 && lists.every(({ recipes }) => recipes.length === 0);
}

export interface Found extends Pick<ParsedQuery, 'notExcluded'> {
  /** Best first. A query with no words keeps the index's own order. */
  dishes: Summary[];
  /** The words, as typed, that were taken for typos, or all of them when no dish has them together. */
  notFound: string[];
  /** How many dishes fit the words but have what the query leaves out. */
  excludedCount: number;
}

export function searchText(index: SearchIndex, text: string): Found {
  const query = parseQuery(text, index);
  const browsing = query.words.every(({ term, inPhrase }) => isBroad(term) && !inPhrase);
  const words = query.words.map((word, at) => ({
    ...word,
    ...(matchLoneLetter(query.words, index) ??
      matchWord(word, index, { browsing, isLast: at === query.words.length - 1 })),
  }));
  // Words that are like nothing must not hide the answer to "…لحساسية القمح". They are still reported.
  const isOpen = words.every((word) => query.leftOut.length > 0 && matchesNothing(word));
  const { ranked, isNearest } = isOpen ? { ranked: [...index.summaries] } : rank(words, index);
  const strange = words.filter(({ isStrange }) => isStrange).map(({ term }) => asTyped(term, text));
  const dishes = without(ranked, query.leftOut, index);
  return {
    dishes,
    notFound: isNearest && strange.length === 0 ? [text] : strange,
    excludedCount: ranked.length - dishes.length,
    notExcluded: query.notExcluded.map((term) => asTyped(term, text)),
  };
}

/** Whether the text is one of the dish's names, in any order. */
export function namesDish(text: string, { title, aliases }: Summary): boolean {
  const keyOf = (name: string): string => termsOf(name).sort().join(' ');
  return [title, ...aliases].map(keyOf).includes(keyOf(text));
}
