import { addPurchases, type Purchase, type ShoppingItem } from '@core/shopping/list';
import { newId } from '@/services/ids';

import { commit, deletions, useKitchen } from './kitchen';

const byId = (items: readonly ShoppingItem[]): Record<string, ShoppingItem> =>
  Object.fromEntries(items.map((item) => [item.id, item]));

/** `replacing` is an item that the purchases take the place of, as when it is edited. */
export function addToList(purchases: readonly Purchase[], replacing?: string): void {
  const others = Object.values(useKitchen.getState().shopping).filter(({ id }) => id !== replacing);
  const touched = addPurchases(others, purchases, newId, new Date().toISOString());
  void commit({ shopping: { ...deletions(replacing ? [replacing] : []), ...byId(touched) } });
}

export function putItems(items: readonly ShoppingItem[]): void {
  void commit({ shopping: byId(items) });
}

export function removeItems(items: readonly ShoppingItem[]): void {
  void commit({ shopping: deletions(items.map(({ id }) => id)) });
}
