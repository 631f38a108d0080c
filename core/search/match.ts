import { idInRecipes, type Food } from '../foods/dictionary';
import { sortsOf, type SearchIndex } from './index';
import { foodLexicon, SHELF_WORDS, synonymsOf } from './lexicon';
import type { QueryWord } from './parse';
import { letterAfterArticle, withoutParticle } from './terms';
import { oneTypoFrom, startingWith } from './vocabulary';

/** What each kind of match is worth. Any match in a name beats any match in the ingredients. */
export const WEIGHT = { exact: 20, synonym: 16, variant: 14, typo: 12, prefix: 10, shelf: 8, ingredient: 3 };

/** Shorter words are one letter from too many others (لبن، جبن), so a slip is tried only where nothing else fits. */
const MIN_TYPO_LENGTH = 4;
const MIN_FOOD_PREFIX = 3;

export interface WordMatches {
  /** Terms of the index that the word may stand for, with their weights. */
  terms: Map<string, number>;
  /** Recipes that have it as an ingredient or a shelf. */
  lists: { recipes: number[]; weight: number }[];
  /** Nothing has the word or begins with it, so any match takes it for a typo. */
  isStrange?: boolean;
}

function foodsNamed(names: string[]): Food[] {
  return [...new Set(names.flatMap((name) => foodLexicon().byName.get(name) ?? []))];
}

export function foodsBeginning(term: string): Food[] {
  return term.length < MIN_FOOD_PREFIX ? [] : foodsNamed(startingWith(foodLexicon().words, term));
}

export function foodsOneTypoFrom(term: string): Food[] {
  return term.length < MIN_TYPO_LENGTH ? [] : foodsNamed(oneTypoFrom(foodLexicon().words, term));
}

interface Place {
  /** No word of the query names a dish. */
  browsing: boolean;
  isLast: boolean;
}

export function matchWord(
  { term, food, inPhrase }: QueryWord,
  index: SearchIndex,
  { browsing, isLast }: Place,
): WordMatches {
  const terms = new Map<string, number>();
  const add = (candidate: string | undefined, weight: number): void => {
    if (candidate && index.names.has(candidate) && weight > (terms.get(candidate) ?? 0)) terms.set(candidate, weight);
  };
  const shelf = SHELF_WORDS.get(term);
  const onShelf = { recipes: index.shelves.get(shelf ?? '') ?? [], weight: WEIGHT.shelf };
  if (browsing) {
    const recipes = (index.names.get(term) ?? []).map((name) => index.recipeOfName[name]!);
    return { terms, lists: [onShelf, { recipes, weight: WEIGHT.ingredient }] };
  }
  const isKnown = index.names.has(term) || food !== undefined || shelf !== undefined;
  add(term, WEIGHT.exact);
  for (const synonym of synonymsOf(term, inPhrase ? undefined : food)) add(synonym, WEIGHT.synonym);
  if (term.length > 2) for (const variant of [`و${term}`, `ب${term}`, `${term}ه`]) add(variant, WEIGHT.variant);
  if (term.length > 3 && term.endsWith('ه')) add(term.slice(0, -1), WEIGHT.variant);
  if (!isKnown) add(withoutParticle(term), WEIGHT.variant);
  // حلى asks for sweets, not for حليم, and a word that others follow is finished: بط محمر is no بطاطس.
  if (!shelf && (isLast || !isKnown)) for (const known of startingWith(index.terms, term)) add(known, WEIGHT.prefix);
  const letter = isKnown ? undefined : letterAfterArticle(term);
  if (letter) for (const known of startingWith(index.terms, letter)) add(known, WEIGHT.prefix);

  const begun = isKnown ? [] : foodsBeginning(term);
  const isStrange = !isKnown && terms.size + begun.length === 0;
  const allowTypo = !isKnown && term.length >= MIN_TYPO_LENGTH - (isStrange ? 1 : 0);
  // A word that begins others is more likely unfinished than mistyped.
  const typoWeight = terms.size > 0 ? WEIGHT.prefix - 2 : WEIGHT.typo;
  if (allowTypo) for (const known of oneTypoFrom(index.terms, term)) add(known, typoWeight);

  const foods = food ? [food] : isStrange && terms.size === 0 ? foodsOneTypoFrom(term) : begun;
  const ingredientLists = [
    ...foods
      .map(idInRecipes)
      .flatMap(sortsOf)
      .map((id) => index.foods.get(id)),
    index.otherFoods.get(term),
  ];
  const lists = ingredientLists.map((recipes = []) => ({ recipes, weight: WEIGHT.ingredient }));
  return { terms, lists: [...lists, onShelf], isStrange };
}
