import { judge } from '../allergens/verdict';
import type { Summary } from '../recipe/schema';
import { sortsOf, type SearchIndex } from './index';
import { isBroad, WISH_WORDS } from './lexicon';
import { matchWord, WEIGHT, type WordMatches } from './match';
import { parseQuery, type ParsedQuery, type QueryWord } from './parse';
import { asTyped, letterAfterArticle, termsOf } from './terms';

/**
 * For the share of a name that the query covers, for a name that begins with a query word, for a title with the word
 * as typed, and for a name that is the query word for word.
 */
const BONUS = { coverage: 24, leading: 4, title: 8, whole: 16 };
const TOP_SCORE = 1023;
/** With `TOP_SCORE`, within the 30 bits that engines keep as plain integers. */
const MAX_RECIPES = 2 ** 20;

interface Tally {
  score: Uint16Array;
  wordsMatched: Uint8Array;
  bonus: Uint8Array;
  found: number[];
  /** Recipe → the weight of its match with the first word that is needed. */
  head: Uint8Array;
}

/** The first key of a search. Too many dishes have some word that begins with it, so only the start of a name counts. */
function matchLoneLetter([word, ...others]: QueryWord[], index: SearchIndex): WordMatches | undefined {
  if (!word || others.length > 0) return undefined;
  const recipes = index.initials.get(letterAfterArticle(word.term) ?? word.term);
  return recipes && { terms: new Map(), lists: [{ recipes, weight: WEIGHT.prefix }] };
}

type MatchedWord = QueryWord & WordMatches;

function tally(words: MatchedWord[], needed: MatchedWord[], index: SearchIndex): Tally {
  const size = index.summaries.length;
  const result: Tally = {
    score: new Uint16Array(size),
    wordsMatched: new Uint8Array(size),
    bonus: new Uint8Array(size),
    found: [],
    head: new Uint8Array(size),
  };
  const { score, wordsMatched, bonus, found } = result;
  const { recipeOfName, termsInName, firstTermOfName, titleOf } = index;
  const hitsInName = new Uint8Array(recipeOfName.length);
  const exactInName = new Uint8Array(recipeOfName.length);

  for (const word of words) {
    const isNeeded = needed.includes(word);
    const best = word === needed[0] ? result.head : new Uint8Array(size);
    const counted = new Uint8Array(recipeOfName.length);
    const credit = (recipe: number, weight: number): void => {
      const before = best[recipe]!;
      if (weight <= before) return;
      best[recipe] = weight;
      score[recipe]! += weight - before;
      if (before === 0 && isNeeded && wordsMatched[recipe]!++ === 0) found.push(recipe);
    };
    const { terms, lists } = word;
    for (const [term, weight] of terms) {
      // A short name that is only like the word (مرقوق) must not pass a longer one that has it (مرق يمني).
      const coverage =
        weight < WEIGHT.exact && terms.get(word.term) === WEIGHT.exact ? BONUS.coverage / 2 : BONUS.coverage;
      for (const name of index.names.get(term) ?? []) {
        const recipe = recipeOfName[name]!;
        credit(recipe, weight);
        if (counted[name]!++ === 0) hitsInName[name]!++;
        const isWhole =
          weight === WEIGHT.exact && ++exactInName[name]! === words.length && termsInName[name] === words.length;
        const earned =
          (isWhole ? BONUS.whole : 0) +
          coverage * Math.min(1, hitsInName[name]! / termsInName[name]!) +
          (firstTermOfName[name] === term ? BONUS.leading : 0) +
          (titleOf[recipe] === name && weight !== WEIGHT.synonym ? BONUS.title : 0);
        if (earned > bonus[recipe]!) bonus[recipe] = earned;
      }
    }
    for (const { recipes, weight } of lists) for (const recipe of recipes) credit(recipe, weight);
  }
  return result;
}

/** For words that no dish has together. The first names the dish, as in كبسة بقدر الضغط, unless nothing is called so. */
function nearest({ found, head, wordsMatched, bonus }: Tally, needed: MatchedWord[]): number[] {
  const named = found.filter((recipe) => head[recipe]! > WEIGHT.ingredient);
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

function without(
  hits: Summary[],
  { withoutFoods, withoutAllergens, withoutOven }: ParsedQuery,
  index: SearchIndex,
): Summary[] {
  if (withoutFoods.length + withoutAllergens.length === 0 && !withoutOven) return hits;
  const unwanted = new Set(
    [...withoutFoods.flatMap(sortsOf).map((id) => index.foods.get(id)), withoutOven ? index.shelves.get('oven') : []]
      .flatMap((recipes) => recipes ?? [])
      .map((recipe) => index.summaries[recipe]),
  );
  return hits.filter((summary) => !unwanted.has(summary) && judge(summary, withoutAllergens) === 'clear');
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
  const { ranked, isNearest } = words.length > 0 ? rank(words, index) : { ranked: [...index.summaries] };
  const strange = words.filter(({ isStrange }) => isStrange).map(({ term }) => asTyped(term, text));
  const dishes = without(ranked, query, index);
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
