import Big from 'big.js';

import type { FittedIngredient } from '../allergens/fit';
import { addLocalDays, localDate, placeInWeek, type PlanSlot } from '../plan/week';
import type { Recipe } from '../recipe/schema';
import {
  recipePurchases,
  smallUnitOf,
  type ItemChanges,
  type Listing,
  type Purchase,
  type Share,
  type ShoppingItem,
} from './list';

/** Food that was listed longer ago is not counted on for a moved meal. */
const FRESH_DAYS = 7;

/** What is left to buy of a recipe's line, once the checked items that were listed for that same line are counted. */
export function lessBought(list: readonly ShoppingItem[], purchase: Purchase): Purchase[] {
  const line = purchase.shares![0]!;
  const isOfLine = ({ listingId, ingredientId }: Share): boolean =>
    listingId === line.listingId && ingredientId === line.ingredientId;
  const bought = list
    .filter(({ checked, foodId }) => checked && foodId === purchase.foodId)
    .flatMap((item) => (item.shares ?? []).filter(isOfLine).map(({ amount }) => ({ item, amount })));
  if (bought.length === 0) return [purchase];
  // A row that the cook counted in jars cannot be compared, and is taken to be enough.
  if (bought.some(({ item, amount }) => amount === 0 && item.amount !== null)) return [];
  const amount = bought
    .filter(({ item }) => smallUnitOf(item) === smallUnitOf(purchase) && item.countedAs === purchase.countedAs)
    .reduce((rest, part) => rest.minus(part.amount), Big(line.amount))
    .round(6)
    .toNumber();
  const { writtenAmount } = line;
  return amount > 0
    ? [{ ...purchase, amount, writtenAmount, unit: smallUnitOf(purchase), shares: [{ ...line, amount }] }]
    : [];
}

/** A planned meal, as it is about to go on the list. */
export interface MealToList {
  recipe: Recipe;
  fitted: readonly FittedIngredient[];
  listing: Listing;
  lastCookedAt?: string;
}

/**
 * The checked items that a meal takes over from one of the same dish which has left the plan. What was listed before
 * the dish was last cooked is taken to be used up.
 */
function takenOver(
  list: readonly ShoppingItem[],
  plan: Record<string, PlanSlot>,
  { recipe, listing, lastCookedAt = '' }: MealToList,
  today: string,
): ShoppingItem[] {
  const isStray = ({ recipeId, slot }: Share): boolean =>
    recipeId === recipe.id && slot !== undefined && plan[slot]?.recipeId !== recipeId;
  const since = addLocalDays(today, -FRESH_DAYS);
  const unused = list.filter(
    ({ checked, createdAt }) => checked && createdAt > lastCookedAt && localDate(new Date(createdAt)) >= since,
  );
  const left = unused.flatMap(({ shares = [] }) => shares).find(isStray)?.slot;
  const isTaken = (share: Share): boolean => isStray(share) && share.slot === left;
  return unused
    .filter(({ shares }) => shares?.some(isTaken))
    .map((item) => ({
      ...item,
      shares: item.shares?.map((share) =>
        isTaken(share) ? { ...share, listingId: listing.listingId, slot: listing.slot } : share,
      ),
    }));
}

/** What is left to buy for these meals, and the checked items that they take over. No two take the same. */
export function shoppingFor(
  meals: readonly MealToList[],
  list: readonly ShoppingItem[],
  plan: Record<string, PlanSlot>,
  today: string,
): { taken: Record<string, ShoppingItem>; purchases: Purchase[] } {
  const taken: Record<string, ShoppingItem> = {};
  const purchases = meals.flatMap((meal) => {
    const listNow = list.map((item) => taken[item.id] ?? item);
    const bought = takenOver(listNow, plan, meal, today);
    for (const item of bought) taken[item.id] = item;
    return recipePurchases(meal.recipe, meal.fitted, meal.listing).flatMap((purchase) => lessBought(bought, purchase));
  });
  return { taken, purchases };
}

/** Clears the checked items. Those for a meal of last week or later only leave sight, so that a change of plan counts them. */
export function clearing(list: readonly ShoppingItem[], today: string): ItemChanges {
  const lastWeek = addLocalDays(placeInWeek(today).weekStart, -7);
  return Object.fromEntries(
    list.flatMap((item): [string, ShoppingItem | null][] => {
      if (!item.checked) return [];
      if (!item.shares?.some(({ slot }) => slot && slot >= lastWeek)) return [[item.id, null]];
      return item.cleared ? [] : [[item.id, { ...item, cleared: true }]];
    }),
  );
}
