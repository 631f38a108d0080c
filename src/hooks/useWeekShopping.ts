import { useMutation } from '@tanstack/react-query';

import { fitIngredients } from '@core/allergens/fit';
import { isOwnId } from '@core/own/schema';
import { peopleToShopFor, slotId, type PlanSlot } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { recipePurchases } from '@core/shopping/list';
import { t } from '@/i18n';
import { useConnection } from '@/services/connection';
import { queryClient } from '@/services/query-client';
import { recipeQuery } from '@/store/catalogue';
import { readDownload } from '@/store/downloads';
import { commit, useKitchen } from '@/store/kitchen';
import { ownAsRecipe } from '@/store/library';
import { say } from '@/store/messages';
import { settingsOf } from '@/store/settings';
import { addToList } from '@/store/shopping';

async function obtain(recipeId: string): Promise<Recipe | null> {
  const { recipes, downloads } = useKitchen.getState();
  if (isOwnId(recipeId)) return recipes[recipeId] ? ownAsRecipe(recipes[recipeId]) : null;
  const stored = downloads[recipeId] && (await readDownload(downloads[recipeId]).catch(() => null));
  if (stored) return stored;
  const query = recipeQuery(recipeId);
  if (useConnection.getState().online) await queryClient.prefetchQuery(query);
  return queryClient.getQueryData(query.queryKey) ?? null;
}

/** Sets `shoppedFor` in those of the slots that still hold the same dish. */
function noteShopped(slots: readonly PlanSlot[]): void {
  const { plan } = useKitchen.getState();
  const noted = slots.flatMap(({ shoppedFor, ...slot }) => {
    const now = plan[slotId(slot)];
    return now?.recipeId === slot.recipeId ? [[slotId(slot), { ...now, shoppedFor }] as const] : [];
  });
  void commit({ plan: Object.fromEntries(noted) });
}

/** Resolves to the slots whose recipes could not be had. */
async function shopFor(slots: readonly PlanSlot[]): Promise<PlanSlot[]> {
  const recipes = await Promise.all(slots.map(({ recipeId }) => obtain(recipeId)));
  const saved = useKitchen.getState();
  const purchases = slots.flatMap((slot, position) => {
    const recipe = recipes[position];
    if (!recipe) return [];
    const fitted = fitIngredients(recipe, saved.choices[recipe.id] ?? [], settingsOf(saved).allergens);
    return recipePurchases(recipe, fitted, peopleToShopFor(slot));
  });
  const added = slots.filter((_, position) => recipes[position]);
  if (added.length > 0) {
    const unlist = addToList(purchases);
    noteShopped(added.map((slot) => ({ ...slot, shoppedFor: slot.people })));
    const undo = (): void => {
      unlist();
      noteShopped(added.flatMap((slot) => saved.plan[slotId(slot)] ?? []));
    };
    say({ text: t('addedToShopping'), action: { label: t('undo'), run: undo } });
  }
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
