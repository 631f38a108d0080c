import { unknownInSteps } from '../own/unknown-words';
import type { Recipe, Summary } from '../recipe/schema';
import { summarise } from '../recipe/summary';
import type { Allergen } from '../recipe/vocabulary';
import { findings, type Finding } from './findings';
import { fitIngredients, type Choice, type FittedIngredient } from './fit';
import { judge, warnOfBoth, type AllergenFacts, type Verdict } from './verdict';

/** How a recipe stands with the cook's allergies and the swaps that they took. */
export interface Standing {
  declared: readonly Allergen[];
  /** Of the recipe as written. */
  verdict: Verdict;
  findings: Finding[];
  ingredients: FittedIngredient[];
  /** What the steps of an own recipe put in under a name that is not known. */
  unknownWords: readonly string[];
  /** The allergens whose every source the cook has taken out. */
  mended: Allergen[];
  /** Those that the original is sure to have, and that now depend only on a brand. */
  lessened: Allergen[];
  /** What still holds after the cook's changes. */
  left: AllergenFacts;
  nothingLeft: boolean;
}

/** `listed` is what the catalogue now says of the dish. */
export function standingOf(
  recipe: Recipe,
  listed: Summary | undefined,
  choices: readonly Choice[],
  declared: readonly Allergen[],
): Standing {
  const facts = warnOfBoth(summarise(recipe), listed);
  const ingredients = fitIngredients(recipe, choices, declared);
  const found = findings(recipe, facts, ingredients, declared);
  // An old copy may not know of every source, so no change counts.
  const isOld = !!listed && listed.updatedAt > recipe.updatedAt;
  const eased = isOld ? [] : found.filter(({ changed, contains }) => changed.length > 0 && contains.length === 0);
  const mended = eased.filter(({ dependsOnBrand }) => dependsOnBrand.length === 0).map(({ allergen }) => allergen);
  const lessened = eased
    .map(({ allergen }) => allergen)
    .filter((allergen) => !mended.includes(allergen) && !facts.dependsOnBrand.includes(allergen));
  const left = {
    allergens: facts.allergens.filter((tag) => !mended.some((allergen) => allergen === tag)),
    dependsOnBrand: [...facts.dependsOnBrand, ...lessened],
    unchecked: facts.unchecked,
  };
  const [verdict, nothingLeft] = [judge(facts, declared), judge(left, declared) === 'clear'];
  const unknownWords = facts.unchecked ? unknownInSteps(recipe) : [];
  return { declared, verdict, ingredients, unknownWords, findings: found, mended, lessened, left, nothingLeft };
}
