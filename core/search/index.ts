import { FOODS, lineage } from '../foods/dictionary';
import { isClassic } from '../recipe/labels';
import type { Summary } from '../recipe/schema';
import type { Course } from '../recipe/vocabulary';
import { isHomeCooking, shelvesOf } from './shelves';
import { termsOf, WITHOUT } from './terms';
import { file, vocabularyOf, type Vocabulary } from './vocabulary';

/** An inverted index. A "name" is a title or an alias; recipes and names are known by their positions. */
export interface SearchIndex {
  summaries: readonly Summary[];
  /** Term → the names that hold it. */
  names: Map<string, number[]>;
  terms: Vocabulary;
  recipeOfName: number[];
  termsInName: number[];
  firstTermOfName: string[];
  /** Recipe → its title, the first of its names. */
  titleOf: number[];
  /** Recipe → what it adds to the score of any match. */
  likelihood: Uint8Array;
  /** Letter → the recipes whose title begins with it, or whose English name does. */
  initials: Map<string, number[]>;
  /** Food id or shelf → recipes. */
  foods: Map<string, number[]>;
  shelves: Map<string, number[]>;
  /** Term → the cook's own recipes with an ingredient of that name that the dictionary lacks. */
  otherFoods: Map<string, number[]>;
}

const COURSE_LIKELIHOOD: Partial<Record<Course, number>> = { main: 6, drink: 1, sauce: 0 };

/** Among like matches, دجاج more likely means مندي الدجاج than a curry, and كبسة the dish than its spice mix. */
function likelihoodOf(dish: Summary): number {
  return (isClassic(dish) ? 5 : 0) + (isHomeCooking(dish) ? 2 : 0) + (COURSE_LIKELIHOOD[dish.course] ?? 5);
}

export function buildIndex(summaries: readonly Summary[]): SearchIndex {
  const index: SearchIndex = {
    summaries,
    names: new Map(),
    terms: vocabularyOf([]),
    recipeOfName: [],
    termsInName: [],
    firstTermOfName: [],
    titleOf: [],
    likelihood: new Uint8Array(summaries.map(likelihoodOf)),
    initials: new Map(),
    foods: new Map(),
    shelves: new Map(),
    otherFoods: new Map(),
  };
  const addName = (text: string, recipe: number): void => {
    const name = index.recipeOfName.push(recipe) - 1;
    const terms = termsOf(text);
    index.termsInName.push(terms.length);
    index.firstTermOfName.push(terms[0] ?? '');
    let denied = false;
    for (const term of terms) {
      // بيتزا بدون جبن is no answer to جبن.
      if (!denied) file(index.names, term, name);
      denied = WITHOUT.has(term);
    }
    const initial = terms[0]?.charAt(0) ?? '';
    if (name === index.titleOf[recipe] || initial <= 'z') file(index.initials, initial, recipe);
  };
  summaries.forEach((summary, recipe) => {
    index.titleOf.push(index.recipeOfName.length);
    addName(summary.title, recipe);
    for (const alias of summary.aliases) addName(alias, recipe);
    for (const foodId of summary.foodIds) file(index.foods, foodId, recipe);
    for (const shelf of shelvesOf(summary)) file(index.shelves, shelf, recipe);
    for (const name of summary.otherFoods ?? []) for (const term of termsOf(name)) file(index.otherFoods, term, recipe);
  });
  index.terms = vocabularyOf(index.names.keys());
  return index;
}

let sorts: Map<string, string[]> | undefined;

/** A food and all that are a sort or cut of it. */
export function sortsOf(foodId: string): string[] {
  if (!sorts) {
    sorts = new Map();
    for (const { id } of FOODS) for (const general of lineage(id)) file(sorts, general, id);
  }
  return sorts.get(foodId) ?? [foodId];
}
