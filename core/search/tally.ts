import type { SearchIndex } from './index';
import { WEIGHT, type WordMatches } from './match';
import type { QueryWord } from './parse';

/**
 * For the share of a name that the query covers, for a name that begins with a query word, for a title with the word
 * as typed, and for a name that is the query word for word.
 */
const BONUS = { coverage: 24, leading: 4, title: 8, whole: 16 };

export type MatchedWord = QueryWord & WordMatches;

/** What each recipe earns from a query's words. */
export interface Tally {
  score: Uint16Array;
  bonus: Uint8Array;
  /** How many of the needed words it has. */
  wordsMatched: Uint8Array;
  /** The recipes that have any. */
  found: number[];
  /** Those that the first needed word names. When there are some, only the recipes with that word are tallied. */
  named: number[];
}

interface Counts extends Omit<Tally, 'named'> {
  wordCount: number;
  hitsInName: Uint8Array;
  exactInName: Uint8Array;
}

/** One word's way through the index. */
interface Pass {
  isNeeded: boolean;
  /** Recipe → the word's best weight so far. */
  best: Uint8Array;
  /** Name → whether the word has been counted in it. */
  counted: Uint8Array;
  /** Recipe → whether it is still in the running. */
  among: Uint8Array | null;
}

function credit(
  { score, wordsMatched, found }: Counts,
  { best, isNeeded }: Pass,
  recipe: number,
  weight: number,
): void {
  const before = best[recipe]!;
  best[recipe] = weight;
  score[recipe]! += weight - before;
  if (before === 0 && isNeeded && wordsMatched[recipe]!++ === 0) found.push(recipe);
}

function creditRecipes(counts: Counts, pass: Pass, recipes: number[], weight: number): void {
  const { best, among } = pass;
  for (let at = 0; at < recipes.length; at++) {
    const recipe = recipes[at]!;
    if ((among === null || among[recipe]! > 0) && weight > best[recipe]!) credit(counts, pass, recipe, weight);
  }
}

function creditNames(
  counts: Counts,
  pass: Pass,
  index: SearchIndex,
  term: string,
  weight: number,
  coverage: number,
): void {
  const { bonus, wordCount, hitsInName, exactInName } = counts;
  const { best, counted, among } = pass;
  const { recipeOfName, termsInName, firstTermOfName, titleOf } = index;
  const names = index.names.get(term)!;
  const exact = weight === WEIGHT.exact ? 1 : 0;
  const titleBonus = weight === WEIGHT.synonym ? 0 : BONUS.title;
  for (let at = 0; at < names.length; at++) {
    const name = names[at]!;
    const recipe = recipeOfName[name]!;
    if (among !== null && among[recipe] === 0) continue;
    if (weight > best[recipe]!) credit(counts, pass, recipe, weight);
    if (counted[name]!++ === 0) hitsInName[name]!++;
    const size = termsInName[name]!;
    const isWhole = (exactInName[name]! += exact) === wordCount && size === wordCount;
    const earned =
      (isWhole ? BONUS.whole : 0) +
      Math.floor((coverage * Math.min(size, hitsInName[name]!)) / size) +
      (firstTermOfName[name] === term ? BONUS.leading : 0) +
      (titleOf[recipe] === name ? titleBonus : 0);
    if (earned > bonus[recipe]!) bonus[recipe] = earned;
  }
}

export function tally(words: MatchedWord[], needed: MatchedWord[], index: SearchIndex): Tally {
  const [recipes, names] = [index.summaries.length, index.recipeOfName.length];
  const counts: Counts = {
    score: new Uint16Array(recipes),
    bonus: new Uint8Array(recipes),
    wordsMatched: new Uint8Array(recipes),
    found: [],
    wordCount: words.length,
    hitsInName: new Uint8Array(names),
    exactInName: new Uint8Array(names),
  };
  const count = (word: MatchedWord, among: Pass['among']): Uint8Array => {
    const pass = {
      isNeeded: needed.includes(word),
      best: new Uint8Array(recipes),
      counted: new Uint8Array(names),
      among,
    };
    const isThere = word.terms.get(word.term) === WEIGHT.exact;
    word.terms.forEach((weight, term) =>
      // A short name that is only like the word (مرقوق) must not pass a longer one that has it (مرق يمني).
      creditNames(
        counts,
        pass,
        index,
        term,
        weight,
        isThere && weight < WEIGHT.exact ? BONUS.coverage / 2 : BONUS.coverage,
      ),
    );
    for (const list of word.lists) creditRecipes(counts, pass, list.recipes, list.weight);
    return pass.best;
  };

  const head = count(needed[0]!, null);
  const namesDish = words.length > 1 && !needed[0]!.isStrange;
  const named = namesDish ? counts.found.filter((recipe) => head[recipe]! > WEIGHT.ingredient) : [];
  for (const word of words) if (word !== needed[0]) count(word, named.length > 0 ? head : null);
  return { ...counts, named };
}
