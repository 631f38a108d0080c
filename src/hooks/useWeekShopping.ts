import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fitIngredients } from '@core/allergens/fit';
import { onceEach } from '@core/once-each';
import { localDate, peopleToShopFor, slotId, type PlanSlot } from '@core/plan/week';
import { shoppingFor } from '@core/shopping/bought';
import { surplusOf } from '@core/shopping/shares';
import { t } from '@/i18n';
import { newId } from '@/services/ids';
import { obtainRecipe } from '@/store/catalogue';
import { commit, useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import type { Saved } from '@/store/saved';
import { settingsOf } from '@/store/settings';
import { changeList } from '@/store/shopping';

import { slotsOfWeek } from './usePlan';
import { listOf } from './useRecords';
import { addedText } from './useShopping';

/** Every meal of the week in full, or only what brings the list in line with it. */
type Errand = 'all' | 'changes';

/** The dishes that the list lacks for a week, those that it has too much for, and those that are both, as a moved meal is. */
export interface WeekChanges {
  more: string[];
  less: string[];
  moved: string[];
}

type Household = Pick<Saved, 'plan' | 'shopping'>;

const surplusIn = (saved: Household, weekStart: string): ReturnType<typeof surplusOf> =>
  surplusOf(listOf(saved.shopping), weekStart, slotsOfWeek(weekStart, saved));

/** Undefined for a week that was never added. */
export function weekChanges(weekStart: string, saved: Household = useKitchen.getState()): WeekChanges | undefined {
  const slots = slotsOfWeek(weekStart, saved);
  const surplus = surplusIn(saved, weekStart).recipeIds;
  if (surplus.length === 0 && !slots.some(({ shoppedFor }) => shoppedFor)) return undefined;
  const lacking = slots.filter((slot) => peopleToShopFor(slot) > 0).map(({ recipeId }) => recipeId);
  return {
    more: lacking.filter((id) => !surplus.includes(id)),
    less: surplus.filter((id) => !lacking.includes(id)),
    moved: surplus.filter((id) => lacking.includes(id)),
  };
}

/** `behind` when updating the list would change it. */
type Listing = 'unlisted' | 'listed' | 'behind';

function listingOf(changes: WeekChanges | undefined): Listing {
  if (!changes) return 'unlisted';
  return Object.values(changes).flat().length > 0 ? 'behind' : 'listed';
}

export function useWeekListing(weekStart: string): Listing {
  const plan = useKitchen((saved) => saved.plan);
  const listingWith = useMemo(
    () => onceEach((shopping: Saved['shopping']) => listingOf(weekChanges(weekStart, { plan, shopping }))),
    [weekStart, plan],
  );
  return useKitchen(({ shopping }) => listingWith(shopping));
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

function lastCooked({ history }: Saved, id: string): string | undefined {
  return listOf(history)
    .flatMap(({ recipeId, cookedAt }) => (recipeId === id ? cookedAt : []))
    .sort()
    .at(-1);
}

/** Resolves to the recipes that could not be had. */
async function shopFor(weekStart: string, errand: Errand): Promise<string[]> {
  const slots = slotsOfWeek(weekStart);
  const peopleFor = (slot: PlanSlot): number => (errand === 'all' ? slot.people : peopleToShopFor(slot));
  const wanted = slots.filter((slot) => peopleFor(slot) > 0);
  const recipes = await Promise.all(wanted.map(({ recipeId }) => obtainRecipe(recipeId)));
  const saved = useKitchen.getState();
  const meals = wanted.flatMap((slot, position) => {
    const recipe = recipes[position];
    if (!recipe) return [];
    const fitted = fitIngredients(recipe, saved.choices[recipe.id] ?? [], settingsOf(saved).allergens);
    const listing = { listingId: newId(), slot: slotId(slot), people: peopleFor(slot) };
    return { recipe, fitted, listing, lastCookedAt: lastCooked(saved, recipe.id) };
  });
  const { taken, purchases } = shoppingFor(meals, listOf(saved.shopping), saved.plan, localDate(new Date()));
  const leftOut = wanted.filter((_, position) => !recipes[position]);
  const surplus = errand === 'changes' ? surplusIn(saved, weekStart).changes : {};
  if (meals.length > 0 || Object.keys(surplus).length > 0) {
    const done = errand === 'all' ? addedText(meals.map(({ recipe }) => recipe.id)) : t('listUpdated');
    const text = Object.keys(taken).length > 0 ? t('boughtCounted') : done;
    const unlist = changeList({ ...taken, ...surplus }, purchases);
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
