import { FOODS, lineage } from '../foods/dictionary';
import type { Summary } from '../recipe/schema';
import { termsOf } from './terms';

/** An inverted index. A "name" is a title or an alias; recipes and names are known by their positions. */
export interface SearchIndex {
  summaries: readonly Summary[];
  /** Term → the names that hold it. */
  names: Map<string, number[]>;
  terms: string[];
  recipeOfName: number[];
  termsInName: number[];
  firstTermOfName: string[];
  /** Recipe → its title, the first of its names. */
  titleOf: number[];
  /** Food id, cuisine or course → recipes. */
  foods: Map<string, number[]>;
  shelves: Map<string, number[]>;
  /** Term → the cook's own recipes with an ingredient of that name that the dictionary lacks. */
  otherFoods: Map<string, number[]>;
}

function post(postings: Map<string, number[]>, key: string, position: number): void {
  const list = postings.get(key);
  if (!list) postings.set(key, [position]);
  else if (list[list.length - 1] !== position) list.push(position);
}

export function buildIndex(summaries: readonly Summary[]): SearchIndex {
  const index: SearchIndex = {
    summaries,
    names: new Map(),
    terms: [],
    recipeOfName: [],
    termsInName: [],
    firstTermOfName: [],
    titleOf: [],
    foods: new Map(),
    shelves: new Map(),
    otherFoods: new Map(),
  };
  const addName = (text: string, recipe: number): void => {
    const name = index.recipeOfName.push(recipe) - 1;
    const terms = termsOf(text);
    index.termsInName.push(terms.length);
    index.firstTermOfName.push(terms[0] ?? '');
    for (const term of terms) post(index.names, term, name);
  };
  summaries.forEach((summary, recipe) => {
    index.titleOf.push(index.recipeOfName.length);
    addName(summary.title, recipe);
    for (const alias of summary.aliases) addName(alias, recipe);
    for (const foodId of summary.foodIds) post(index.foods, foodId, recipe);
    post(index.shelves, summary.cuisine, recipe);
    post(index.shelves, summary.course, recipe);
    for (const name of summary.otherFoods ?? []) for (const term of termsOf(name)) post(index.otherFoods, term, recipe);
  });
  index.terms = [...index.names.keys()];
  return index;
}

let sorts: Map<string, string[]> | undefined;

/** A food and all that are a sort or cut of it. */
export function sortsOf(foodId: string): string[] {
  if (!sorts) {
    sorts = new Map();
    for (const { id } of FOODS)
      for (const general of lineage(id)) sorts.set(general, [...(sorts.get(general) ?? []), id]);
  }
  return sorts.get(foodId) ?? [foodId];
}
