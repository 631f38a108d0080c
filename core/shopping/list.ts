import Big from 'big.js';
import * as z from 'zod';

import type { FittedIngredient } from '../allergens/fit';
import { foodFacts, warnOfBoth, type AllergenFacts } from '../allergens/verdict';
import { foodById } from '../foods/dictionary';
import { readName } from '../lines/read-name';
import { inSmallUnit, isMeasured, scaleAmount } from '../quantity/scale';
import { handyText, showExact, type ShownAmount } from '../quantity/show';
import type { Recipe } from '../recipe/schema';
import { CATEGORIES, UNITS, type Category, type Unit } from '../recipe/vocabulary';
import { normalizeName } from '../text/fold';

/** What one line of a recipe put in an item, in grams or millilitres where the unit has them, so that it can be taken out. */
const shareSchema = z.object({
  /** The same for all that one adding of the dish put on the list. */
  listingId: z.string(),
  /** The plan slot that it was added for. */
  slot: z.string().optional(),
  people: z.number(),
  recipeId: z.string(),
  ingredientId: z.string(),
  amount: z.number(),
  writtenAmount: z.number(),
});
export type Share = z.infer<typeof shareSchema>;
export type Listing = Pick<Share, 'listingId' | 'slot' | 'people'>;

export const shoppingItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  normalizedName: z.string(),
  /** Unrounded. */
  amount: z.number().positive().nullable(),
  /** The same amounts before scaling, which rounding must not cross. */
  writtenAmount: z.number().positive().nullable(),
  unit: z.enum(UNITS).nullable(),
  countedAs: z.string().optional(),
  foodId: z.string().nullable().optional(),
  /** What its recipes, or its typed name, said of its allergens. */
  facts: z
    .object({ allergens: z.array(z.string()), dependsOnBrand: z.array(z.string()), unchecked: z.boolean().optional() })
    .optional(),
  category: z.enum(CATEGORIES),
  checked: z.boolean(),
  /** Checked and cleared from sight, but remembered as bought for a planned meal. */
  cleared: z.literal(true).optional(),
  sourceRecipeIds: z.array(z.string()),
  /** The `updatedAt` of each source when its allergens were last read. */
  sourceStamps: z.record(z.string(), z.string()).optional(),
  /** The cook typed it in, whatever recipes added to it. */
  typed: z.literal(true).optional(),
  shares: z.array(shareSchema).optional(),
  /** Every recipe that asks for it can do without. */
  optional: z.literal(true).optional(),
  createdAt: z.iso.datetime(),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
export type Purchase = Omit<ShoppingItem, 'id' | 'normalizedName' | 'checked' | 'cleared' | 'createdAt'>;

/** Items to write by id, with null for those to delete. */
export type ItemChanges = Record<string, ShoppingItem | null>;

/** The unit that an item's amounts are added and compared in. */
export function smallUnitOf({ unit }: Pick<ShoppingItem, 'unit'>): Unit {
  return inSmallUnit(1, unit ?? 'piece').unit;
}

/** A name that the dictionary lacks is not marked "not checked": it may well be soap. */
export function typedPurchase(name: string, amount: number | null, unit: Unit | null, category: Category): Purchase {
  const { foodId, allergenTags: allergens, dependsOnBrand } = readName(name);
  const measure = { amount, writtenAmount: amount, unit: amount === null ? null : unit };
  return { name, ...measure, foodId, facts: { allergens, dependsOnBrand }, category, sourceRecipeIds: [], typed: true };
}

/** What to buy for a recipe, after the cook's swaps. Tap water is not bought. */
export function recipePurchases(recipe: Recipe, fitted: readonly FittedIngredient[], listing: Listing): Purchase[] {
  return fitted.flatMap(({ original, used }) => {
    if (!used || used.foodId === 'water') return [];
    const { name, countedAs, foodId, category, allergenTags, dependsOnBrand, unchecked } = used;
    const measure =
      isMeasured(used.unit) && used.amount !== null
        ? {
            amount: scaleAmount(used, recipe.baseServings, listing.people),
            writtenAmount: used.amount,
            unit: used.unit,
          }
        : { amount: null, writtenAmount: null, unit: null };
    const facts = { allergens: allergenTags, dependsOnBrand, ...(unchecked && { unchecked }) };
    const small = (amount: number | null): number => inSmallUnit(amount ?? 0, used.unit).amount;
    const share = { amount: small(measure.amount), writtenAmount: small(measure.writtenAmount), ...listing };
    const source = {
      sourceRecipeIds: [recipe.id],
      sourceStamps: { [recipe.id]: recipe.updatedAt },
      shares: [{ ...share, recipeId: recipe.id, ingredientId: original.id }],
    };
    return {
      name,
      ...measure,
      countedAs,
      foodId,
      facts,
      category,
      ...source,
      optional: original.optional || undefined,
    };
  });
}

/** Items merge when this is equal. A bare number counts pieces, and cloves are not heads. */
function mergeKey({ name, amount, unit, countedAs }: Purchase): string {
  if (amount === null) return normalizeName(name);
  const small = smallUnitOf({ unit });
  return [normalizeName(name), small, small === 'piece' ? countedAs : ''].join('\n');
}

function merge(item: ShoppingItem, more: Purchase): ShoppingItem {
  const joined = {
    ...item,
    foodId: item.foodId ?? more.foodId,
    facts: item.facts ? warnOfBoth(item.facts, more.facts) : more.facts,
    sourceRecipeIds: [...new Set([...item.sourceRecipeIds, ...more.sourceRecipeIds])],
    sourceStamps: { ...more.sourceStamps, ...item.sourceStamps },
    typed: item.typed ?? more.typed,
    shares: [...(item.shares ?? []), ...(more.shares ?? [])],
    optional: item.optional && more.optional,
  };
  if (item.amount === null) return joined;
  const sum = (field: 'amount' | 'writtenAmount'): number =>
    [item, more]
      .reduce((total, part) => total.plus(inSmallUnit(part[field] ?? 0, part.unit ?? 'piece').amount), Big(0))
      .toNumber();
  return { ...joined, amount: sum('amount'), writtenAmount: sum('writtenAmount'), unit: smallUnitOf(item) };
}

/** The items that adding these purchases changes or creates. Checked items never merge. */
export function addPurchases(
  list: readonly ShoppingItem[],
  purchases: readonly Purchase[],
  newId: () => string,
  createdAt: string,
): ShoppingItem[] {
  const open = new Map(list.filter(({ checked }) => !checked).map((item) => [mergeKey(item), item]));
  const touched = new Map<string, ShoppingItem>();
  for (const purchase of purchases) {
    const key = mergeKey(purchase);
    const existing = touched.get(key) ?? open.get(key);
    const item = existing
      ? merge(existing, purchase)
      : { ...purchase, id: newId(), normalizedName: normalizeName(purchase.name), checked: false, createdAt };
    touched.set(key, item);
  }
  return [...touched.values()];
}

/** Both what was known when it was added, and what the dictionary now says of its food. */
export function itemFacts({ facts, foodId }: Pick<ShoppingItem, 'facts' | 'foodId'>): AllergenFacts {
  const food = foodId ? foodById(foodId) : undefined;
  return warnOfBoth(facts ?? { allergens: [], dependsOnBrand: [] }, food && foodFacts(food));
}

export function shownAmount(item: ShoppingItem): ShownAmount {
  return showExact(item.amount, { ...item, amount: item.writtenAmount, unit: item.unit ?? 'piece' });
}

/** Empty for a typed item with no amount. A recipe's says so, since it may sit beside the same food measured. */
export function itemAmountText(item: ShoppingItem): string {
  if (item.amount === null && item.sourceRecipeIds.length === 0) return '';
  const words = item.amount === null ? 'حسب الحاجة' : handyText(shownAmount(item));
  // One بيضة is said by its own name, which the row has already.
  const amount = normalizeName(words) === item.normalizedName ? '1' : words;
  return item.optional ? `${amount}، اختياري` : amount;
}

/** By aisle, then by name, so that a food in two units sits together and checking an item never moves it. */
export function groupByCategory<Item extends Pick<ShoppingItem, 'id' | 'normalizedName' | 'category'>>(
  list: readonly Item[],
): { category: Category; items: Item[] }[] {
  const before = (a: string, b: string): number => Number(a > b) - Number(a < b);
  const sorted = [...list].sort((a, b) => before(a.normalizedName, b.normalizedName) || before(a.id, b.id));
  return CATEGORIES.map((category) => ({
    category,
    items: sorted.filter((item) => item.category === category),
  })).filter(({ items }) => items.length > 0);
}
