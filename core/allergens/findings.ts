import { foodById, type Food } from '../foods/dictionary';
import { findFoods } from '../foods/mentions';
import { isSameFood, unlistedFoods } from '../own/named-foods';
import type { Ingredient, Recipe, Summary } from '../recipe/schema';
import type { Allergen } from '../recipe/vocabulary';
import type { FittedIngredient } from './fit';
import { foodFacts, judge, matchedAllergens, type AllergenFacts } from './verdict';

/** Where one of the cook's allergens comes from. With every list empty, only another copy of the recipe has it. */
export interface Finding {
  allergen: Allergen;
  contains: string[];
  dependsOnBrand: string[];
  changed: FittedIngredient[];
  /** The words that bring it in an own recipe's title, notes or steps, for foods that it does not list. */
  mentioned: string[];
}

const brings = (food: Food, allergen: Allergen): boolean => foodFacts(food).allergens.includes(allergen);

/** In "خس (مع رشة سمسم)" the note is the culprit, so it is named too. */
function nameOf({ name, note }: Ingredient, allergen: Allergen): string {
  return note && findFoods(note).some(({ food }) => brings(food, allergen)) ? `${name} (${note})` : name;
}

export function findings(
  recipe: Recipe,
  facts: AllergenFacts,
  fitted: readonly FittedIngredient[],
  declared: readonly Allergen[],
): Finding[] {
  const unlisted = recipe.source === 'catalog' ? [] : unlistedFoods(recipe);
  const tags = [...facts.allergens, ...fitted.flatMap(({ original }) => original.allergenTags)];
  return matchedAllergens(tags, declared).map((allergen) => {
    const bringers = fitted.filter(({ original }) => original.allergenTags.includes(allergen));
    const names = (byBrand: boolean): string[] => [
      ...new Set(
        bringers
          .filter(({ original, changed }) => !changed && original.dependsOnBrand.includes(allergen) === byBrand)
          .map(({ original }) => (recipe.source === 'catalog' ? original.name : nameOf(original, allergen))),
      ),
    ];
    return {
      allergen,
      contains: names(false),
      dependsOnBrand: names(true),
      changed: bringers.filter(({ changed }) => changed),
      mentioned: unlisted
        .filter(({ food }) => brings(food, allergen) && !bringers.some(({ original }) => isSameFood(original, food)))
        .map(({ written }) => written),
    };
  });
}

/** The names of the foods for which a listed dish is blocked. */
export function blockingFoods({ foodIds }: Summary, declared: readonly Allergen[]): string[] {
  return foodIds
    .flatMap((id) => foodById(id) ?? [])
    .filter((food) => judge(foodFacts(food), declared) === 'blocked')
    .map(({ name }) => name);
}
