import Big from 'big.js';

import type { FittedIngredient } from '../allergens/fit';
import { inSmallUnit } from '../quantity/scale';
import type { Recipe } from '../recipe/schema';
import { recipePurchases, type Purchase, type Share, type ShoppingItem } from './list';

/** Null when the shares were all that it had. */
function without(item: ShoppingItem, isGoing: (share: Share) => boolean): ShoppingItem | null {
  const shares = item.shares?.filter((share) => !isGoing(share)) ?? [];
  const going = item.shares?.filter(isGoing) ?? [];
  const isStillSource = (id: string): boolean =>
    shares.some(({ recipeId }) => recipeId === id) || !going.some(({ recipeId }) => recipeId === id);
  const rest = { ...item, shares, sourceRecipeIds: item.sourceRecipeIds.filter(isStillSource) };
  if (item.amount === null) return item.typed || rest.sourceRecipeIds.length > 0 ? rest : null;
  const unit = item.unit ?? 'piece';
  const less = (field: 'amount' | 'writtenAmount'): number =>
    going
      .reduce((left, share) => left.minus(share[field]), Big(inSmallUnit(item[field] ?? 0, unit).amount))
      .round(9)
      .toNumber();
  const [amount, writtenAmount] = [less('amount'), less('writtenAmount')];
  return amount > 0 && writtenAmount > 0 ? { ...rest, amount, writtenAmount, unit: inSmallUnit(1, unit).unit } : null;
}

/**
 * What a swap, an omission or its undoing does to a list that has the dish: the unchecked items to change or delete, and
 * what to buy in their place, for as many people as the dish is listed for.
 */
export function followSwap(
  list: readonly ShoppingItem[],
  recipe: Recipe,
  now: FittedIngredient,
): { changes: Record<string, ShoppingItem | null>; purchases: Purchase[] } {
  const open = list.filter(({ checked }) => !checked);
  const people = new Map<string, number>();
  for (const share of open.flatMap(({ shares = [] }) => shares))
    if (share.recipeId === recipe.id)
      people.set(share.ingredientId, (people.get(share.ingredientId) ?? 0) + share.people);
  if (people.size === 0) return { changes: {}, purchases: [] };
  const isGoing = ({ recipeId, ingredientId }: Share): boolean =>
    recipeId === recipe.id && ingredientId === now.original.id;
  return {
    changes: Object.fromEntries(
      open.filter(({ shares }) => shares?.some(isGoing)).map((item) => [item.id, without(item, isGoing)]),
    ),
    purchases: recipePurchases(recipe, [now], Math.max(...people.values())),
  };
}
