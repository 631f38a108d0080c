import * as z from 'zod';

import type { Ingredient, Portion, Recipe } from '../recipe/schema';
import type { Allergen } from '../recipe/vocabulary';
import { judge, type Verdict } from './verdict';

/** A swap that the cook took, or an omission when `swapFoodId` is null. `foodId` tells if the line has since changed. */
export const choiceSchema = z.object({
  ingredientId: z.string(),
  foodId: z.string().nullable(),
  swapFoodId: z.string().nullable(),
});
export type Choice = z.infer<typeof choiceSchema>;

export interface FittedIngredient {
  original: Ingredient;
  /** What goes in the pot: the original, its swap, or null when it is left out. */
  used: (Portion & Pick<Ingredient, 'unchecked'>) | null;
  changed: boolean;
}

export function judgePortion(portion: Portion & { unchecked?: boolean }, declared: readonly Allergen[]): Verdict {
  return judge({ ...portion, allergens: portion.allergenTags }, declared);
}

/** The ways round an ingredient that the cook cannot eat: swaps free of all their allergens, then null to leave it out. */
export function waysRound(ingredient: Ingredient, declared: readonly Allergen[]): (Portion | null)[] {
  if (judgePortion(ingredient, declared) !== 'blocked') return [];
  const swaps = ingredient.swaps.filter((swap) => judgePortion(swap, declared) === 'clear');
  return ingredient.optional ? [...swaps, null] : swaps;
}

export function choiceOf(ingredient: Ingredient, way: Portion | null): Choice {
  return { ingredientId: ingredient.id, foodId: ingredient.foodId, swapFoodId: way?.foodId ?? null };
}

/** The ingredients under those choices that still fit this recipe and these allergies. */
export function fitIngredients(
  recipe: Recipe,
  choices: readonly Choice[],
  declared: readonly Allergen[],
): FittedIngredient[] {
  return recipe.ingredients.map((original) => {
    const choice = choices.find(
      ({ ingredientId, foodId }) => ingredientId === original.id && foodId === original.foodId,
    );
    const way = choice && waysRound(original, declared).find((offer) => (offer?.foodId ?? null) === choice.swapFoodId);
    return way === undefined ? { original, used: original, changed: false } : { original, used: way, changed: true };
  });
}

export function choicesInForce(fitted: readonly FittedIngredient[]): Choice[] {
  return fitted.filter(({ changed }) => changed).map(({ original, used }) => choiceOf(original, used));
}
