import type { Food } from '../foods/dictionary';
import { DIETS, WITHOUT_SHELF, type LeftOut } from './left-out';
import type { SearchIndex } from './index';
import { ALLERGEN_WORDS, allergenNamed, DIET_WORDS, foodLexicon, isBroad, SHELF_WORDS } from './lexicon';
import { meatsToLeaveOut } from './plain-meat';
import { queryTerms } from './query-terms';
import { WITHOUT, withoutParticle } from './terms';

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

/** خبز بدون غلوتين is a food in the shops, but in a search it asks for the breads that have none. */
function foodNamed(phrase: string): Food | undefined {
  const food = foodLexicon().byName.get(phrase);
  const deniesAllergen = (word: string, at: number, words: string[]): boolean =>
    WITHOUT.has(word) && ALLERGEN_WORDS.has(words[at + 1] ?? '');
  return food && !phrase.split(' ').some(deniesAllergen) ? food : undefined;
}

export function parseQuery(text: string, index: SearchIndex): ParsedQuery {
  const terms = queryTerms(text, index);
  const query: ParsedQuery = { words: [], leftOut: [], notExcluded: [] };
  let excluding = false;
  for (let at = 0; at < terms.length;) {
    if (WITHOUT.has(terms[at] ?? '')) {
      excluding = true;
      at++;
      continue;
    }
    const food = longestPhrase(terms, at, foodNamed);
    const allergen = excluding ? longestPhrase(terms, at, allergenNamed) : undefined;
    const length = Math.max(food?.length ?? 1, allergen?.length ?? 1);
    const term = terms[at] ?? '';
    const words = terms.slice(at, at + length);
    const phrase = words.join(' ');
    const diet = DIET_WORDS.get(phrase);
    const shelf = SHELF_WORDS.get(phrase);
    const wholeShelf = shelf && WITHOUT_SHELF[shelf];
    // What is left out ends before a wish: حلى بدون فرن للأطفال.
    const isAside = !food && !allergen && isBroad(term) && !WITHOUT.has(terms[at - 1] ?? '');
    if (diet) query.leftOut.push(DIETS[diet]);
    else if (!excluding || isAside)
      query.words.push(...words.map((word) => ({ term: word, food: food?.value, inPhrase: length > 1 })));
    else if (wholeShelf) query.leftOut.push(wholeShelf);
    else if (allergen?.length === length) query.leftOut.push({ allergens: [allergen.value] });
    else if (food) query.leftOut.push({ foods: meatsToLeaveOut(phrase) ?? [food.value.id] });
    else query.notExcluded.push(term);
    at += length;
  }
  return query;
}
