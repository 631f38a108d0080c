import { useMutation } from '@tanstack/react-query';

import { fitIngredients } from '@core/allergens/fit';
import { isOwnId } from '@core/own/schema';
import type { PlanSlot } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { recipePurchases } from '@core/shopping/list';
import { useConnection } from '@/services/connection';
import { queryClient } from '@/services/query-client';
import { recipeQuery } from '@/store/catalogue';
import { readDownload } from '@/store/downloads';
import { useKitchen } from '@/store/kitchen';
import { ownAsRecipe } from '@/store/library';
import { say } from '@/store/messages';
import { settingsOf } from '@/store/settings';

import { addDishes } from './useShopping';

async function obtain(recipeId: string): Promise<Recipe | null> {
  const { recipes, downloads } = useKitchen.getState();
  if (isOwnId(recipeId)) return recipes[recipeId] ? ownAsRecipe(recipes[recipeId]) : null;
  const stored = downloads[recipeId] && (await readDownload(downloads[recipeId]).catch(() => null));
  if (stored) return stored;
  const query = recipeQuery(recipeId);
  if (useConnection.getState().online) await queryClient.prefetchQuery(query);
  return queryClient.getQueryData(query.queryKey) ?? null;
}

/** Resolves to the slots whose recipes could not be had. */
async function shopFor(slots: readonly PlanSlot[]): Promise<PlanSlot[]> {
  const recipes = await Promise.all(slots.map(({ recipeId }) => obtain(recipeId)));
  const saved = useKitchen.getState();
  const purchases = slots.flatMap(({ recipeId, people }, position) => {
    const recipe = recipes[position];
    return recipe
      ? recipePurchases(
          recipe,
          fitIngredients(recipe, saved.choices[recipeId] ?? [], settingsOf(saved).allergens),
          people,
        )
      : [];
  });
  if (recipes.some(Boolean)) say(addDishes(purchases));
  return slots.filter((_, position) => !recipes[position]);
}

export function useWeekShopping(): {
  shop: (slots: readonly PlanSlot[]) => void;
  busy: boolean;
  leftOut: PlanSlot[];
  dismiss: () => void;
} {
  const { mutate, isPending, data, reset } = useMutation({ mutationFn: shopFor, networkMode: 'always' });
  return { shop: mutate, busy: isPending, leftOut: data ?? [], dismiss: reset };
}
