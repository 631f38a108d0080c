import { findFoods } from '../foods/mentions';
import type { Ingredient, Recipe } from '../recipe/schema';
import type { Allergen } from '../recipe/vocabulary';
import type { FittedIngredient } from './fit';
import { foodFacts, matchedAllergens, type AllergenFacts } from './verdict';

/** Where one of the cook's allergens comes from. With every list empty, only another copy of the recipe has it. */
export interface Finding {
  allergen: Allergen;
  contains: string[];
  dependsOnBrand: string[];
  changed: FittedIngredient[];
  /** The words of the title, notes or steps that bring it when no ingredient does. */
  mentioned: string[];
}

/** The foods with the allergen that these texts name. */
function mentionsOf(allergen: Allergen, texts: readonly string[]): string[] {
  const foods = texts.flatMap(findFoods).map(({ food }) => food);
  return [...new Set(foods.filter((food) => foodFacts(food).allergens.includes(allergen)).map(({ name }) => name))];
}

/** In "خس (مع رشة سمسم)" the note is the culprit, so it is named too. */
function nameOf({ name, note }: Ingredient, allergen: Allergen): string {
  return note && mentionsOf(allergen, [note]).length > 0 ? `${name} (${note})` : name;
}

export function findings(
  recipe: Recipe,
  facts: AllergenFacts,
  fitted: readonly FittedIngredient[],
  declared: readonly Allergen[],
): Finding[] {
  const prose = [recipe.title, recipe.about, ...recipe.steps.map(({ text }) => text)];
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
      mentioned: bringers.length === 0 ? mentionsOf(allergen, prose) : [],
    };
  });
}

/** Whether the cook's swaps and omissions have taken out every source of the allergen. */
export function isMended({ contains, dependsOnBrand, changed }: Finding): boolean {
  return changed.length > 0 && contains.length + dependsOnBrand.length === 0;
}
