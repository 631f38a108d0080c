import { useEffect, useMemo } from 'react';

import { findings, isLessened, isMended, type Finding } from '@core/allergens/findings';
import { choiceOf, choicesInForce, fitIngredients, type FittedIngredient } from '@core/allergens/fit';
import { foodById } from '@core/foods/dictionary';
import {
  foodFacts,
  judge,
  warnOfBoth,
  withoutAllergens,
  type AllergenFacts,
  type Verdict,
} from '@core/allergens/verdict';
import type { Portion, Recipe } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import type { Allergen } from '@core/recipe/vocabulary';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';
import { commit, useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import { swapOnList } from '@/store/shopping';

import { useLibrary } from './useLibrary';
import { useDeclaredAllergens } from './useSettings';

export interface Fit {
  declared: readonly Allergen[];
  facts: AllergenFacts;
  verdict: Verdict;
  findings: Finding[];
  ingredients: FittedIngredient[];
  /** The allergens whose every source the cook has taken out. None for an old copy, which may not know of them all. */
  mended: Allergen[];
  /** Those that the original is sure to have, and that now depend only on a brand. */
  lessened: Allergen[];
  /** What still holds after the cook's changes. */
  left: AllergenFacts;
}

/** How a recipe stands with the cook's allergies and the swaps that they took. */
export function useStanding(recipe: Recipe): Fit {
  const declared = useDeclaredAllergens();
  const choices = useKitchen((saved) => saved.choices[recipe.id]);
  const listed = useLibrary().byId.get(recipe.id);
  return useMemo(() => {
    const facts = warnOfBoth(summarise(recipe), listed);
    const ingredients = fitIngredients(recipe, choices ?? [], declared);
    const found = findings(recipe, facts, ingredients, declared);
    const isOld = !!listed && listed.updatedAt > recipe.updatedAt;
    const mended = isOld ? [] : found.filter(isMended).map(({ allergen }) => allergen);
    const lessened = (isOld ? [] : found.filter(isLessened))
      .map(({ allergen }) => allergen)
      .filter((allergen) => !facts.dependsOnBrand.includes(allergen));
    const left = { ...withoutAllergens(facts, mended), dependsOnBrand: [...facts.dependsOnBrand, ...lessened] };
    return { declared, facts, verdict: judge(facts, declared), ingredients, findings: found, mended, lessened, left };
  }, [recipe, listed, choices, declared]);
}

/** The same for a recipe that is open, which also drops the swaps that no longer fit. */
export function useFit(recipe: Recipe): Fit {
  const fit = useStanding(recipe);
  const choices = useKitchen((saved) => saved.choices[recipe.id]);
  // An old copy must not drop a choice that was made on a newer one.
  const isCurrent = recipe.updatedAt === useLibrary().byId.get(recipe.id)?.updatedAt;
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
  if (swapOnList(recipe, { original, used: way, changed })) say({ text: t('listFollowed') });
}
