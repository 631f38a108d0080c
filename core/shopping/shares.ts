import Big from 'big.js';

import type { FittedIngredient } from '../allergens/fit';
import { slotId, type PlanSlot } from '../plan/week';
import { inSmallUnit } from '../quantity/scale';
import type { Ingredient, Recipe } from '../recipe/schema';
import { lessBought } from './bought';
import { recipePurchases, smallUnitOf, type ItemChanges, type Purchase, type Share, type ShoppingItem } from './list';

const total = (shares: readonly Share[], field: 'amount' | 'writtenAmount'): Big =>
  shares.reduce((sum, share) => sum.plus(share[field]), Big(0));

function openShares(list: readonly ShoppingItem[]): Share[] {
  return list.flatMap(({ checked, shares = [] }) => (checked ? [] : shares));
}

/** Whether anything that was listed for a planned meal is still unchecked. */
export function isStillToBuy(list: readonly ShoppingItem[], slot: PlanSlot): boolean {
  return openShares(list).some((share) => share.slot === slotId(slot) && share.recipeId === slot.recipeId);
}

/** The item with smaller or fewer shares. One that was there only for its recipes goes with the last of them. */
function withShares(item: ShoppingItem, shares: Share[]): ShoppingItem | null {
  const before = item.shares ?? [];
  const isIn = (list: readonly Share[], id: string): boolean => list.some(({ recipeId }) => recipeId === id);
  const sourceRecipeIds = item.sourceRecipeIds.filter((id) => isIn(shares, id) || !isIn(before, id));
  if (sourceRecipeIds.length === 0 && !item.typed) return null;
  const rest = { ...item, shares, sourceRecipeIds };
  if (item.amount === null) return rest;
  const small = (amount: number | null): ReturnType<typeof inSmallUnit> =>
    inSmallUnit(amount ?? 0, item.unit ?? 'piece');
  const less = (field: 'amount' | 'writtenAmount'): number =>
    total(shares, field).minus(total(before, field)).plus(small(item[field]).amount).round(9).toNumber();
  const [amount, writtenAmount] = [less('amount'), less('writtenAmount')];
  // The cook may have set an amount too small to take from.
  return amount > 0 && writtenAmount > 0 ? { ...rest, amount, writtenAmount, unit: small(1).unit } : rest;
}

/** Takes from each share of the unchecked items what it holds for `peopleToTake` people. */
function takeOut(list: readonly ShoppingItem[], peopleToTake: (share: Share) => number): ItemChanges {
  const changes: ItemChanges = {};
  for (const item of list) {
    if (item.checked || !item.shares) continue;
    const left = item.shares.map((share) => ({ share, people: share.people - peopleToTake(share) }));
    if (left.every(({ share, people }) => people === share.people)) continue;
    const shares = left.flatMap(({ share, people }) =>
      people > 0 ? { ...share, people, amount: Big(share.amount).times(people).div(share.people).toNumber() } : [],
    );
    changes[item.id] = withShares(item, shares);
  }
  return changes;
}

interface Following {
  changes: ItemChanges;
  purchases: Purchase[];
}

/**
 * What it does to the list when these lines of a dish are swapped, left out or edited. It concerns each adding of the
 * dish that has an unchecked item, or is for one of the `awaited` slots. What is checked is not bought again.
 */
export function followLines(
  list: readonly ShoppingItem[],
  recipe: Recipe,
  lines: readonly FittedIngredient[],
  awaited: readonly PlanSlot[] = [],
): Following {
  const isOfDish = ({ recipeId }: Pick<Share, 'recipeId'>): boolean => recipeId === recipe.id;
  const slots = awaited.filter(isOfDish).map(slotId);
  const planned = list.flatMap(({ shares = [] }) => shares).filter(({ slot }) => slot && slots.includes(slot));
  // The unchecked come last, since only they have followed a meal that was made smaller.
  const listings = new Map([...planned, ...openShares(list)].filter(isOfDish).map((share) => [share.listingId, share]));
  const isOfLines = (share: Share): boolean =>
    isOfDish(share) && lines.some(({ original }) => original.id === share.ingredientId);
  return {
    changes: takeOut(list, (share) => (isOfLines(share) ? share.people : 0)),
    purchases: [...listings.values()]
      .flatMap(({ listingId, slot, people }) => recipePurchases(recipe, lines, { listingId, slot, people }))
      .flatMap((purchase) => lessBought(list, purchase)),
  };
}

/** The lines that the cook took out of their own recipe, added to it or changed. The others stay as the list has them. */
export function editedLines(before: Recipe, now: Recipe): FittedIngredient[] {
  const asBought = ({ baseServings }: Recipe, line: Ingredient): string =>
    JSON.stringify([baseServings, { ...line, note: undefined, group: undefined }]);
  const unchanged = new Set(before.ingredients.map((line) => asBought(before, line)));
  const gone = before.ingredients.filter(({ id }) => !now.ingredients.some((line) => line.id === id));
  const changed = now.ingredients.filter((line) => !unchanged.has(asBought(now, line)));
  return [
    ...gone.map((original) => ({ original, used: null, changed: true })),
    ...changed.map((original) => ({ original, used: original, changed: false })),
  ];
}

/** What the list still holds for a week's meals that have since been removed, replaced or made smaller. */
export function surplusOf(
  list: readonly ShoppingItem[],
  weekStart: string,
  slots: readonly PlanSlot[],
): { changes: ItemChanges; recipeIds: string[] } {
  const planned = new Map(slots.map((slot) => [slotId(slot), slot]));
  const taken = new Map<string, number>();
  const recipeIds = new Set<string>();
  const changes = takeOut(list, ({ slot, recipeId, ingredientId, people }) => {
    if (!slot?.startsWith(weekStart)) return 0;
    const now = planned.get(slot);
    // A meal that was added in parts has several shares of each ingredient.
    const line = `${slot}/${recipeId}/${ingredientId}`;
    const excess = now?.recipeId === recipeId && now.shoppedFor ? now.shoppedFor - now.people : Infinity;
    const take = Math.max(0, Math.min(people, excess - (taken.get(line) ?? 0)));
    taken.set(line, (taken.get(line) ?? 0) + take);
    if (take > 0) recipeIds.add(recipeId);
    return take;
  });
  return { changes, recipeIds: [...recipeIds] };
}

/** An item's shares once the cook has set its amount. In another kind of unit, nothing can be taken from it. */
export function sharesUnder(item: ShoppingItem, now: Pick<ShoppingItem, 'unit'>): Share[] | undefined {
  return smallUnitOf(item) === smallUnitOf(now)
    ? item.shares
    : item.shares?.map((share) => ({ ...share, amount: 0, writtenAmount: 0 }));
}
