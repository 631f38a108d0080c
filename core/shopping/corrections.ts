import { warnOfBoth } from '../allergens/verdict';
import type { Recipe } from '../recipe/schema';
import { itemFacts, type ShoppingItem } from './list';

/** Whether an item came from this recipe, and has not been read against this version of it. */
export function isBehind(item: ShoppingItem, { id, updatedAt }: Pick<Recipe, 'id' | 'updatedAt'>): boolean {
  return item.sourceRecipeIds.includes(id) && item.sourceStamps?.[id] !== updatedAt;
}

/** The item with whatever allergens its recipe now gives its food. It loses none: another recipe may have given them. */
export function correctedItem(item: ShoppingItem, latest: Recipe): ShoppingItem {
  const facts = latest.ingredients
    .flatMap((ingredient) => [ingredient, ...ingredient.swaps])
    .filter(
      ({ foodId, normalizedName }) => (foodId && foodId === item.foodId) || normalizedName === item.normalizedName,
    )
    .reduce(
      (known, { allergenTags: allergens, dependsOnBrand }) => warnOfBoth(known, { allergens, dependsOnBrand }),
      itemFacts(item),
    );
  return {
    ...item,
    facts: { ...facts, allergens: [...facts.allergens], dependsOnBrand: [...facts.dependsOnBrand] },
    sourceStamps: { ...item.sourceStamps, [latest.id]: latest.updatedAt },
  };
}
