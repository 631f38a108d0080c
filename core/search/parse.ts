import type { Food } from '../foods/dictionary';
import type { Allergen } from '../recipe/vocabulary';
import type { SearchIndex } from './index';
import { ALLERGEN_WORDS, DIET_WORDS, foodLexicon, SHELF_WORDS } from './lexicon';
import { fleshFoods, meatsToLeaveOut } from './plain-meat';
import { termOf, termsOf, WITHOUT, withoutParticle } from './terms';
import { oneTypoFrom, startingWith, vocabularyOf } from './vocabulary';

export const MAX_QUERY_LENGTH = 120;
const MAX_TERMS = 10;
const LONGEST_FOOD_NAME = 3;

/** On the way to ال or بال, which would only replace the results for one key and bring them back at the next. */
const UNFINISHED_ARTICLE = /\s[بو]?ا$/;
/** No filler, since بيت also begins بيتزا. */
const AT_HOME = /\s(?:ب|في? ?)البيت(?!\S)/;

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
  withoutOven: boolean;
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

const ALLERGEN_VOCABULARY = vocabularyOf(ALLERGEN_WORDS.keys());

/** A long word that is no food may be one slip from an allergen's name: جلوتن. */
function allergenNamed(phrase: string): Allergen | undefined {
  const canGuess = phrase.length >= 5 && !foodLexicon().byName.has(phrase);
  return (
    ALLERGEN_WORDS.get(phrase) ?? ALLERGEN_WORDS.get((canGuess && oneTypoFrom(ALLERGEN_VOCABULARY, phrase)[0]) || '')
  );
}

const isKeyword = (term: string): boolean =>
  [ALLERGEN_WORDS, DIET_WORDS, SHELF_WORDS, WITHOUT].some((words) => words.has(term));

/** Mends spacing against the catalogue's own words: باباغنوج becomes two, and كب سة one. */
function respace(terms: string[], index: SearchIndex): string[] {
  const isWord = (term: string): boolean => index.names.has(term) || foodLexicon().byName.has(term) || isKeyword(term);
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
      isKeyword(term) ||
      allergenNamed(term) ||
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
  // English names the dish last: gluten-free cake, no-bake cheesecake.
  const reordered = text
    .slice(0, MAX_QUERY_LENGTH)
    .replace(/\b(?:([a-z]+)[ -]free\b|^no[ -]([a-z]+))(.*)/i, '$3 without $1$2');
  const typed = respace(
    termsOf(reordered.replace(UNFINISHED_ARTICLE, '').replace(AT_HOME, '')).slice(0, MAX_TERMS),
    index,
  );
  // Alone, من is the start of مندي and no filler.
  const isStart = text.length === 2 && startingWith(index.terms, termOf(text)).length > 0 && !text.includes('ال');
  const terms = isStart ? [termOf(text)] : typed;
  const { byName } = foodLexicon();
  const query: ParsedQuery = { words: [], withoutFoods: [], withoutAllergens: [], withoutOven: false, notExcluded: [] };
  let excluding = false;
  for (let at = 0; at < terms.length;) {
    if (WITHOUT.has(terms[at] ?? '')) {
      excluding = true;
      at++;
      continue;
    }
    const food = longestPhrase(terms, at, (phrase) => byName.get(phrase));
    const allergen = excluding ? longestPhrase(terms, at, allergenNamed) : undefined;
    const length = Math.max(food?.length ?? 1, allergen?.length ?? 1);
    const term = terms[at] ?? '';
    const diet = length === 1 && DIET_WORDS.get(term);
    if (diet) {
      query.withoutFoods.push(...fleshFoods(), ...(diet === 'vegan' ? ['honey'] : []));
      if (diet === 'vegan') query.withoutAllergens.push('dairy', 'eggs');
    } else if (!excluding)
      query.words.push(
        ...terms.slice(at, at + length).map((term) => ({ term, food: food?.value, inPhrase: length > 1 })),
      );
    else if (allergen?.length === length) query.withoutAllergens.push(allergen.value);
    else if (food)
      query.withoutFoods.push(...(meatsToLeaveOut(terms.slice(at, at + length).join(' ')) ?? [food.value.id]));
    else if (SHELF_WORDS.get(term) === 'oven') query.withoutOven = true;
    else query.notExcluded.push(term);
    at += length;
  }
  return query;
}
