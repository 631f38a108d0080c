import type { Food } from '../foods/dictionary';
import type { Allergen } from '../recipe/vocabulary';
import type { SearchIndex } from './index';
import { ALLERGEN_WORDS, foodLexicon } from './lexicon';
import { termOf, termsOf, withoutParticle } from './terms';
import { oneTypoFrom, startingWith } from './vocabulary';

export const MAX_QUERY_LENGTH = 120;
const MAX_TERMS = 10;
const LONGEST_FOOD_NAME = 3;

/** "من غير" and "خالي من" arrive here without their من. */
const WITHOUT = new Set('بدون وبدون دون بلا وبلا ولا بلاش غير خالي خالية خال without no'.split(' ').map(termOf));

export interface QueryWord {
  term: string;
  /** The food that this word names, alone or with its neighbours. */
  food?: Food;
  inPhrase: boolean;
}

export interface ParsedQuery {
  words: QueryWord[];
  withoutFoods: string[];
  withoutAllergens: Allergen[];
}

function longestPhrase<Value>(
  terms: string[],
  at: number,
  lookUp: (phrase: string) => Value | undefined,
): { value: Value; length: number } | undefined {
  for (let length = Math.min(LONGEST_FOOD_NAME, terms.length - at); length > 0; length--) {
    const phrase = terms.slice(at, at + length).join(' ');
    const value = lookUp(phrase) ?? (at > 0 ? lookUp(withoutParticle(phrase) ?? '') : undefined);
    if (value) return { value, length };
  }
  return undefined;
}

/** Mends spacing against the catalogue's own words: باباغنوج becomes two, and كب سة one. */
function respace(terms: string[], index: SearchIndex): string[] {
  const isWord = (term: string): boolean => index.names.has(term) || foodLexicon().byName.has(term);
  const result: string[] = [];
  for (const term of terms) {
    const last = result[result.length - 1];
    if (last && index.names.has(last + term) && !(isWord(last) && isWord(term)))
      result[result.length - 1] = last + term;
    else result.push(term);
  }
  return result.flatMap((term) => {
    if (
      term.length < 5 ||
      index.names.has(term) ||
      startingWith(index.terms, term).length > 0 ||
      oneTypoFrom(index.terms, term).length > 0
    )
      return term;
    for (let cut = 2; cut <= term.length - 3; cut++) {
      const halves = [termOf(term.slice(0, cut)), termOf(term.slice(cut))];
      if (halves.every((half) => index.names.has(half) || (!isWord(term) && isWord(half)))) return halves;
    }
    return term;
  });
}

export function parseQuery(text: string, index: SearchIndex): ParsedQuery {
  const terms = respace(termsOf(text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_TERMS), index);
  const { byName } = foodLexicon();
  const query: ParsedQuery = { words: [], withoutFoods: [], withoutAllergens: [] };
  let excluding = false;
  for (let at = 0; at < terms.length;) {
    if (WITHOUT.has(terms[at] ?? '')) {
      excluding = true;
      at++;
      continue;
    }
    const food = longestPhrase(terms, at, (phrase) => byName.get(phrase));
    const allergen = excluding ? longestPhrase(terms, at, (phrase) => ALLERGEN_WORDS.get(phrase)) : undefined;
    const length = Math.max(food?.length ?? 1, allergen?.length ?? 1);
    if (!excluding)
      query.words.push(
        ...terms.slice(at, at + length).map((term) => ({ term, food: food?.value, inPhrase: length > 1 })),
      );
    else if (allergen?.length === length) query.withoutAllergens.push(allergen.value);
    else if (food) query.withoutFoods.push(food.value.id);
    at += length;
  }
  return query;
}
