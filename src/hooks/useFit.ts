import { useEffect, useMemo } from 'react';

import { choiceOf, choicesInForce, fitIngredients, type FittedIngredient } from '@core/allergens/fit';
import { judge, warnOfBoth, type AllergenFacts, type Verdict } from '@core/allergens/verdict';
import type { Ingredient, Portion, Recipe } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import type { Allergen } from '@core/recipe/vocabulary';
import { commit, useKitchen } from '@/store/kitchen';

import { useLibrary } from './useLibrary';
import { useDeclaredAllergens } from './useSettings';

export interface Fit {
  declared: readonly Allergen[];
  facts: AllergenFacts;
  verdict: Verdict;
  ingredients: FittedIngredient[];
}

/** How a recipe stands with the cook's allergies and the swaps that they took. */
export function useFit(recipe: Recipe): Fit {
  const declared = useDeclaredAllergens();
  const choices = useKitchen((saved) => saved.choices[recipe.id]);
  const listed = useLibrary().byId.get(recipe.id);
  const fit = useMemo(() => {
    const facts = warnOfBoth(summarise(recipe), listed);
    return {
      declared,
      facts,
      verdict: judge(facts, declared),
      ingredients: fitIngredients(recipe, choices ?? [], declared),
    };
  }, [recipe, listed, choices, declared]);

  // An old copy must not drop a choice that was made on a newer one.
  const isCurrent = recipe.updatedAt === listed?.updatedAt;
  useEffect(() => {
    const inForce = choicesInForce(fit.ingredients);
    if (isCurrent && choices && inForce.length < choices.length)
      void commit({ choices: { [recipe.id]: inForce.length > 0 ? inForce : null } });
  }, [fit, choices, isCurrent, recipe.id]);
  return fit;
}

/** Takes a swap, or with null an omission. The ingredient itself puts it back. */
export function chooseWay(recipeId: string, ingredient: Ingredient, way: Portion | null): void {
  const others = (useKitchen.getState().choices[recipeId] ?? []).filter(
    ({ ingredientId }) => ingredientId !== ingredient.id,
  );
  const choices = way === ingredient ? others : [...others, choiceOf(ingredient, way)];
  void commit({ choices: { [recipeId]: choices.length > 0 ? choices : null } });
}
