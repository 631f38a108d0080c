import { fitIngredients } from '../allergens/fit';
import type { Portion } from '../recipe/schema';
import type { Unit } from '../recipe/vocabulary';
import {
  addPurchases,
  recipePurchases,
  typedPurchase,
  type ItemChanges,
  type Purchase,
  type ShoppingItem,
} from '../shopping/list';
import { recipe } from './recipes';

let ids = 0;
export const add = (list: ShoppingItem[], purchases: Purchase[]) => {
  const touched = addPurchases(list, purchases, () => String(++ids), '2027-01-06T00:00:00.000Z');
  return [...list.filter(({ id }) => !touched.some((item) => item.id === id)), ...touched];
};
export const typed = (name: string, amount: number | null, unit: Unit | null = null) =>
  typedPurchase(name, amount, unit, 'other');
export const listing = (people: number, slot?: string) => ({ listingId: String(++ids), people, slot });
export const changed = (list: ShoppingItem[], changes: ItemChanges) =>
  list.flatMap((item) => (item.id in changes ? (changes[item.id] ?? []) : item));
export const rows = (list: ShoppingItem[]) => list.map(({ foodId, amount }) => `${foodId} ${amount}`).sort();
export const bought = (title: string, parts: Portion[], people: number) => {
  const dish = recipe(title, parts);
  return recipePurchases(dish, fitIngredients(dish, [], []), listing(people));
};
