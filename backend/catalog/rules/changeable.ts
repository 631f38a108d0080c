import { markStep } from '@core/allergens/step-changes';
import type { Ingredient, Recipe } from '@core/recipe/schema';

import { stepField, type Fault } from '../problem';

const canChange = ({ allergenTags, optional, swaps }: Ingredient): boolean =>
  allergenTags.length > 0 && (optional || swaps.length > 0);

/** Otherwise a cook who has swapped an allergen or left it out is still told, under another name, to put it in. */
export function checkChangeable({ ingredients, steps }: Recipe): Fault[] {
  return ingredients.filter(canChange).flatMap((ingredient) => {
    const step = steps.find(({ ingredientIds }) => ingredientIds.includes(ingredient.id));
    const fitted = ingredients.map((original) => ({ original, used: original, changed: original === ingredient }));
    if (!step || markStep(step, fitted).runs.some(({ change }) => change)) return [];
    const message = `must name ${ingredient.foodId} in the dictionary's words, so that the app can strike it out`;
    return { field: stepField(step.index, 'do'), message };
  });
}
