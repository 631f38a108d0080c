import { useMemo } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import { onceEach } from '@core/once-each';
import { localDate } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { clearing } from '@core/shopping/bought';
import type { ItemValues } from '@core/shopping/form';
import { groupByCategory, itemFacts, recipePurchases, typedPurchase, type ShoppingItem } from '@core/shopping/list';
import { sharesUnder } from '@core/shopping/shares';
import { t } from '@/i18n';
import { warningText } from '@/i18n/warning';
import { newId } from '@/services/ids';
import { useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import type { Saved } from '@/store/saved';
import { settingsOf } from '@/store/settings';
import { addToList, changeList, putItems } from '@/store/shopping';

import { listOf, useRecords } from './useRecords';

const inSight = <Item extends Pick<ShoppingItem, 'cleared'>>(items: readonly Item[]): Item[] =>
  items.filter(({ cleared }) => !cleared);
const shownIn = onceEach(inSight<ShoppingItem>);
const itemsOf = (saved: Saved): readonly ShoppingItem[] => shownIn(listOf(saved.shopping));
const currentItems = (): readonly ShoppingItem[] => itemsOf(useKitchen.getState());

/** The list's rows: each category's name, then its items' ids. Checking an item leaves it as it is. */
export function useShoppingRows(): string[] {
  const listed = useRecords('shopping', ['id', 'normalizedName', 'category', 'cleared']);
  return useMemo(
    () => groupByCategory(inSight(listed)).flatMap(({ category, items }) => [category, ...items.map(({ id }) => id)]),
    [listed],
  );
}

export function useShoppingItem(id: string): ShoppingItem | undefined {
  return useKitchen((saved) => saved.shopping[id]);
}

const uncheckedIn = onceEach((items: readonly ShoppingItem[]) => items.filter(({ checked }) => !checked).length);
const countLeft = (saved: Saved): number => uncheckedIn(itemsOf(saved));

export function useItemsLeft(): number {
  return useKitchen(countLeft);
}

export function useListIsEmpty(): boolean {
  return useKitchen((saved) => itemsOf(saved).length === 0);
}

export function useHasItems(checked: boolean): boolean {
  return useKitchen((saved) => (checked ? itemsOf(saved).length - countLeft(saved) : countLeft(saved)) > 0);
}

/** Asked before dishes are added. It says so when one is on the list already, since its amounts are then there twice. */
export function addedText(recipeIds: readonly string[]): string {
  const again = currentItems().some(
    ({ checked, sourceRecipeIds }) => !checked && sourceRecipeIds.some((id) => recipeIds.includes(id)),
  );
  return t(again ? 'addedAgain' : 'addedToShopping');
}

export function shopForRecipe(recipe: Recipe, ingredients: readonly FittedIngredient[], people: number): void {
  const text = addedText([recipe.id]);
  const run = addToList(recipePurchases(recipe, ingredients, { listingId: newId(), people }));
  say({ text, action: { label: t('undo'), run } });
}

/** Adds a typed item, or changes `edited`. An amount that was left alone stays unrounded. */
export function saveItem(
  { name, amount, unit, category }: ItemValues,
  edited?: { item: ShoppingItem; amountChanged: boolean },
): void {
  const typed = typedPurchase(name, amount, unit, category);
  if (!edited) {
    addToList([typed]);
    // Its row may be out of sight.
    const warning = warningText(itemFacts(typed), settingsOf(useKitchen.getState()).allergens);
    return say(
      warning ? { text: t('itemAddedWith', { name, warning }), tone: 'problem' } : { text: t('itemAdded', { name }) },
    );
  }
  const { item, amountChanged } = edited;
  const measured = amountChanged ? typed : item;
  // Its recipes may know more of its allergens than its name does.
  const named = name === item.name ? item : typed;
  const changed = {
    ...item,
    name,
    category,
    foodId: named.foodId,
    facts: named.facts,
    amount: measured.amount,
    writtenAmount: measured.writtenAmount,
    unit: measured.unit,
    shares: sharesUnder(item, measured),
  };
  if (item.checked) putItems([changed]);
  else changeList({ [item.id]: null }, [changed]);
}

export function toggleItem(item: ShoppingItem): void {
  putItems([{ ...item, checked: !item.checked }]);
}

export function deleteItem(id: string): void {
  const item = useKitchen.getState().shopping[id];
  if (!item) return;
  const run = changeList({ [id]: null }, []);
  say({ text: t('itemDeleted', { name: item.name }), action: { label: t('undo'), run } });
}

export function clearChecked(): void {
  const run = changeList(clearing(listOf(useKitchen.getState().shopping), localDate(new Date())), []);
  say({ text: t('checkedCleared'), action: { label: t('undo'), run } });
}
