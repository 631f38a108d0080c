import { useMutation } from '@tanstack/react-query';

import { fitIngredients } from '@core/allergens/fit';
import { isOwnId } from '@core/own/schema';
import { peopleToShopFor, slotId, type PlanSlot } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { recipePurchases } from '@core/shopping/list';
import { surplusOf } from '@core/shopping/shares';
import { t } from '@/i18n';
import { useConnection } from '@/services/connection';
import { newId } from '@/services/ids';
import { queryClient } from '@/services/query-client';
import { recipeQuery } from '@/store/catalogue';
import { readDownload } from '@/store/downloads';
import { commit, useKitchen } from '@/store/kitchen';
import { ownAsRecipe } from '@/store/library';
import { say } from '@/store/messages';
import { settingsOf } from '@/store/settings';
import { changeList } from '@/store/shopping';

import { slotsOfWeek } from './usePlan';
import { addedText } from './useShopping';

/** Every meal of the week in full, or only what brings the list in line with it. */
type Errand = 'all' | 'changes';

/** The dishes that the list lacks for a week, and those that it has too much for. */
export interface WeekChanges {
  more: string[];
  less: string[];
}

async function obtain(recipeId: string): Promise<Recipe | null> {
  const { recipes, downloads } = useKitchen.getState();
  if (isOwnId(recipeId)) return recipes[recipeId] ? ownAsRecipe(recipes[recipeId]) : null;
  const stored = downloads[recipeId] && (await readDownload(downloads[recipeId]).catch(() => null));
  if (stored) return stored;
  const query = recipeQuery(recipeId);
  if (useConnection.getState().online) await queryClient.prefetchQuery(query);
  return queryClient.getQueryData(query.queryKey) ?? null;
}

const surplusNow = (weekStart: string): ReturnType<typeof surplusOf> =>
  surplusOf(Object.values(useKitchen.getState().shopping), weekStart, slotsOfWeek(weekStart));

/** Undefined for a week that was never added. */
export function weekChanges(weekStart: string): WeekChanges | undefined {
  const slots = slotsOfWeek(weekStart);
  const less = surplusNow(weekStart).recipeIds;
  if (less.length === 0 && !slots.some(({ shoppedFor }) => shoppedFor)) return undefined;
  return { more: slots.filter((slot) => peopleToShopFor(slot) > 0).map(({ recipeId }) => recipeId), less };
}

/** `behind` when a meal has been added or has changed its count since the week went on the list. */
export function useWeekListing(weekStart: string): 'unlisted' | 'listed' | 'behind' {
  return useKitchen((saved) => {
    const slots = slotsOfWeek(weekStart, saved);
    if (!slots.some(({ shoppedFor }) => shoppedFor)) return 'unlisted';
    return slots.every(({ shoppedFor, people }) => shoppedFor === people) ? 'listed' : 'behind';
  });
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

/** Resolves to the recipes that could not be had. */
async function shopFor(weekStart: string, errand: Errand): Promise<string[]> {
  const slots = slotsOfWeek(weekStart);
  const peopleFor = (slot: PlanSlot): number => (errand === 'all' ? slot.people : peopleToShopFor(slot));
  const wanted = slots.filter((slot) => peopleFor(slot) > 0);
  const recipes = await Promise.all(wanted.map(({ recipeId }) => obtain(recipeId)));
  const saved = useKitchen.getState();
  const purchases = wanted.flatMap((slot, position) => {
    const recipe = recipes[position];
    if (!recipe) return [];
    const fitted = fitIngredients(recipe, saved.choices[recipe.id] ?? [], settingsOf(saved).allergens);
    return recipePurchases(recipe, fitted, { listingId: newId(), slot: slotId(slot), people: peopleFor(slot) });
  });
  const leftOut = wanted.filter((_, position) => !recipes[position]);
  const surplus = errand === 'changes' ? surplusNow(weekStart).changes : {};
  if (wanted.length > leftOut.length || Object.keys(surplus).length > 0) {
    const text = errand === 'all' ? addedText(recipes.flatMap((recipe) => recipe?.id ?? [])) : t('listUpdated');
    const unlist = changeList(surplus, purchases);
    const listed = slots.filter((slot) => !leftOut.includes(slot));
    noteShopped(listed.map((slot) => ({ ...slot, shoppedFor: slot.people })));
    const run = (): void => {
      unlist();
      noteShopped(listed);
    };
    say({ text, action: { label: t('undo'), run } });
  }
  return leftOut.map(({ recipeId }) => recipeId);
}

export function useWeekShopping(weekStart: string): {
  shop: (errand: Errand) => void;
  busy: boolean;
  leftOut: string[];
  dismiss: () => void;
} {
  const { mutate, isPending, data, reset } = useMutation({
    mutationFn: (errand: Errand) => shopFor(weekStart, errand),
    networkMode: 'always',
  });
  return { shop: mutate, busy: isPending, leftOut: data ?? [], dismiss: reset };
}
