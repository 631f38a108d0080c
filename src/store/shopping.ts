import type { FittedIngredient } from '@core/allergens/fit';
import { isAwaited, localDate } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { correctedItem, isBehind } from '@core/shopping/corrections';
import { addPurchases, type ItemChanges, type Purchase, type ShoppingItem } from '@core/shopping/list';
import { followLines } from '@core/shopping/shares';
import { newId } from '@/services/ids';

import { commit, useKitchen } from './kitchen';

export const byId = (items: readonly ShoppingItem[]): Record<string, ShoppingItem> =>
  Object.fromEntries(items.map((item) => [item.id, item]));

/** Changes or deletes items, and then merges the purchases in. Returns the way back. */
export function changeList(changes: ItemChanges, purchases: readonly Purchase[]): () => void {
  const before = useKitchen.getState().shopping;
  const left = Object.values({ ...before, ...changes }).flatMap((item) => item ?? []);
  const shopping = { ...changes, ...byId(addPurchases(left, purchases, newId, new Date().toISOString())) };
  void commit({ shopping });
  return () =>
    void commit({ shopping: Object.fromEntries(Object.keys(shopping).map((id) => [id, before[id] ?? null])) });
}

export function addToList(purchases: readonly Purchase[]): () => void {
  return changeList({}, purchases);
}

export function putItems(items: readonly ShoppingItem[]): void {
  void commit({ shopping: byId(items) });
}

export function itemsBehind(recipe: Pick<Recipe, 'id' | 'updatedAt'>): ShoppingItem[] {
  return Object.values(useKitchen.getState().shopping).filter((item) => isBehind(item, recipe));
}

export function correctItems(latest: Recipe): void {
  const items = itemsBehind(latest);
  if (items.length > 0) putItems(items.map((item) => correctedItem(item, latest)));
}

/** Brings swaps, omissions or edits to a dish that is on the list. Returns whether that changed anything. */
export function followOnList(recipe: Recipe, lines: readonly FittedIngredient[]): boolean {
  const { shopping, plan } = useKitchen.getState();
  const awaited = Object.values(plan).filter((slot) => isAwaited(slot, localDate(new Date())));
  const { changes, purchases } = followLines(Object.values(shopping), recipe, lines, awaited);
  const follows = purchases.length + Object.keys(changes).length > 0;
  if (follows) changeList(changes, purchases);
  return follows;
}
