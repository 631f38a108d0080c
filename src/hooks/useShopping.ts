import { useMemo } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import type { Recipe } from '@core/recipe/schema';
import type { ItemValues } from '@core/shopping/form';
import { recipePurchases, typedPurchase, type ShoppingItem } from '@core/shopping/list';
import { shareText } from '@core/shopping/share-text';
import { t } from '@/i18n';
import { sendToWhatsApp, shareMessage } from '@/services/share';
import { useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import { addToList, putItems, removeItems } from '@/store/shopping';

export function useShoppingItems(): ShoppingItem[] {
  const shopping = useKitchen((saved) => saved.shopping);
  return useMemo(() => Object.values(shopping), [shopping]);
}

export function shopForRecipe(recipe: Recipe, ingredients: readonly FittedIngredient[], people: number): void {
  addToList(recipePurchases(recipe, ingredients, people));
  say({ text: t('addedToShopping') });
}

/** Adds a typed item, or changes `edited`. An amount that was left alone stays unrounded. */
export function saveItem(
  { name, amount, unit, category }: ItemValues,
  edited?: { item: ShoppingItem; amountChanged: boolean },
): void {
  const typed = typedPurchase(name, amount, unit, category);
  if (!edited) return addToList([typed]);
  const { item, amountChanged } = edited;
  const changed = amountChanged
    ? { ...item, ...typed, sourceRecipeIds: item.sourceRecipeIds }
    : { ...item, name, category };
  if (item.checked) putItems([changed]);
  else addToList([changed], item.id);
}

export function toggleItem(item: ShoppingItem): void {
  putItems([{ ...item, checked: !item.checked }]);
}

export function deleteItems(items: readonly ShoppingItem[], text: string): void {
  removeItems(items);
  say({ text, action: { label: t('undo'), run: () => putItems(items) } });
}

export async function shareList(items: readonly ShoppingItem[], via: 'whatsapp' | 'sheet'): Promise<void> {
  const message = shareText(items, t('shoppingTitle'), (category) => t(`category.${category}`));
  try {
    if (via === 'whatsapp') await sendToWhatsApp(message);
    else if ((await shareMessage(message)) === 'copied') say({ text: t('copied') });
  } catch {
    say({ text: t(via === 'whatsapp' ? 'noWhatsApp' : 'shareFailed'), tone: 'problem' });
  }
}
