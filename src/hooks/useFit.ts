import { useEffect, useMemo } from 'react';

import { choiceOf, choicesInForce, judgePortion, type FittedIngredient } from '@core/allergens/fit';
import { standingOf, type Standing } from '@core/allergens/standing';
import { foodFacts, judge } from '@core/allergens/verdict';
import { foodById } from '@core/foods/dictionary';
import type { Portion, Recipe } from '@core/recipe/schema';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';
import { commit, useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import { followOnList } from '@/store/shopping';

import { useLibrary } from './useLibrary';
import { useDeclaredAllergens } from './useSettings';

export function useStanding(recipe: Recipe): Standing {
  const declared = useDeclaredAllergens();
  const choices = useKitchen((saved) => saved.choices[recipe.id]);
  const listed = useLibrary().byId.get(recipe.id);
  return useMemo(() => standingOf(recipe, listed, choices ?? [], declared), [recipe, listed, choices, declared]);
}

/** The same for a recipe that is open, which also drops the swaps that no longer fit. */
export function useFit(recipe: Recipe): Standing {
  const fit = useStanding(recipe);
  const choices = useKitchen((saved) => saved.choices[recipe.id]);
  // An old copy must not drop a choice that was made on a newer one.
  const isCurrent = recipe.updatedAt === useLibrary().byId.get(recipe.id)?.updatedAt;
  useEffect(() => {
    const inForce = choicesInForce(fit.ingredients);
    if (!isCurrent || !choices || inForce.length === choices.length) return;
    void commit({ choices: { [recipe.id]: inForce.length > 0 ? inForce : null } });
    const backIn = fit.ingredients.filter(
      ({ original }) =>
        choices.some(({ ingredientId }) => ingredientId === original.id) &&
        judgePortion(original, fit.declared) === 'clear',
    );
    if (followOnList(recipe, backIn)) say({ text: t('listFollowed') });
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

export function useIsAdapted(recipeId: string): boolean {
  return useKitchen((saved) => recipeId in saved.choices);
}

/** Takes a swap, or with null an omission. The ingredient itself puts it back. The shopping list follows. */
export function chooseWay(recipe: Recipe, { original, used }: FittedIngredient, way: Portion | null): void {
  if (way === used) return;
  const others = (useKitchen.getState().choices[recipe.id] ?? []).filter(
    ({ ingredientId }) => ingredientId !== original.id,
  );
  const changed = way !== original;
  const choices = changed ? [...others, choiceOf(original, way)] : others;
  void commit({ choices: { [recipe.id]: choices.length > 0 ? choices : null } });
  if (followOnList(recipe, [{ original, used: way, changed }])) say({ text: t('listFollowed') });
}
