import { useEffect, useMemo } from 'react';

import { findings, type Finding } from '@core/allergens/findings';
import { choiceOf, choicesInForce, fitIngredients, type FittedIngredient } from '@core/allergens/fit';
import { foodById } from '@core/foods/dictionary';
import { foodFacts, judge, warnOfBoth, type AllergenFacts, type Verdict } from '@core/allergens/verdict';
import type { Ingredient, Portion, Recipe } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import type { Allergen } from '@core/recipe/vocabulary';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';
import { commit, useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';

import { useLibrary } from './useLibrary';
import { useDeclaredAllergens } from './useSettings';

export interface Fit {
  declared: readonly Allergen[];
  facts: AllergenFacts;
  verdict: Verdict;
  findings: Finding[];
  ingredients: FittedIngredient[];
}

/** How a recipe stands with the cook's allergies and the swaps that they took. */
export function useFit(recipe: Recipe): Fit {
  const declared = useDeclaredAllergens();
  const choices = useKitchen((saved) => saved.choices[recipe.id]);
  const listed = useLibrary().byId.get(recipe.id);
  const fit = useMemo(() => {
    const facts = warnOfBoth(summarise(recipe), listed);
    const ingredients = fitIngredients(recipe, choices ?? [], declared);
    return {
      declared,
      facts,
      verdict: judge(facts, declared),
      ingredients,
      findings: findings(recipe, facts, ingredients, declared),
    };
  }, [recipe, listed, choices, declared]);

  // An old copy must not drop a choice that was made on a newer one.
  const isCurrent = recipe.updatedAt === listed?.updatedAt;
  useEffect(() => {
    const inForce = choicesInForce(fit.ingredients);
    if (!isCurrent || !choices || inForce.length === choices.length) return;
    void commit({ choices: { [recipe.id]: inForce.length > 0 ? inForce : null } });
    // It may already be in the pot or the basket, so its going is never silent.
    const unfit = choices
      .flatMap(({ swapFoodId }) => foodById(swapFoodId) ?? [])
      .filter((food) => judge(foodFacts(food), fit.declared) === 'blocked');
    if (unfit.length > 0)
      say({
        text: t('swapDropped', { names: listText(unfit.map(({ name }) => name)), dish: recipe.title }),
        tone: 'problem',
        lasting: true,
      });
  }, [fit, choices, isCurrent, recipe]);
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
