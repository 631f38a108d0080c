import type { FittedIngredient } from '@core/allergens/fit';
import type { Recipe } from '@core/recipe/schema';
import { correctedItem, isBehind } from '@core/shopping/corrections';
import { addPurchases, type Purchase, type ShoppingItem } from '@core/shopping/list';
import { followSwap } from '@core/shopping/swaps';
import { newId } from '@/services/ids';

import { commit, deletions, useKitchen } from './kitchen';

const byId = (items: readonly ShoppingItem[]): Record<string, ShoppingItem> =>
  Object.fromEntries(items.map((item) => [item.id, item]));

/** `replacing` is an item that the purchases take the place of, as when it is edited. Returns the way back. */
export function addToList(purchases: readonly Purchase[], replacing?: string): () => void {
  const before = useKitchen.getState().shopping;
  const others = Object.values(before).filter(({ id }) => id !== replacing);
  const touched = addPurchases(others, purchases, newId, new Date().toISOString());
  void commit({ shopping: { ...deletions(replacing ? [replacing] : []), ...byId(touched) } });
  return () => void commit({ shopping: Object.fromEntries(touched.map(({ id }) => [id, before[id] ?? null])) });
}

export function putItems(items: readonly ShoppingItem[]): void {
  void commit({ shopping: byId(items) });
}

export function removeItems(items: readonly ShoppingItem[]): void {
  void commit({ shopping: deletions(items.map(({ id }) => id)) });
}

export function itemsBehind(recipe: Pick<Recipe, 'id' | 'updatedAt'>): ShoppingItem[] {
  return Object.values(useKitchen.getState().shopping).filter((item) => isBehind(item, recipe));
}

export function correctItems(latest: Recipe): void {
  const items = itemsBehind(latest);
  if (items.length > 0) putItems(items.map((item) => correctedItem(item, latest)));
}

/** Brings a swap or an omission to a dish that is on the list. Returns whether that changed anything. */
export function swapOnList(recipe: Recipe, now: FittedIngredient): boolean {
  const before = useKitchen.getState().shopping;
  const { changes, purchases } = followSwap(Object.values(before), recipe, now);
  const left = Object.values({ ...before, ...changes }).flatMap((item) => item ?? []);
  const shopping = { ...changes, ...byId(addPurchases(left, purchases, newId, new Date().toISOString())) };
  if (Object.keys(shopping).length === 0) return false;
  void commit({ shopping });
  return true;
}
