import type { Category } from '../recipe/vocabulary';
import { groupByCategory, itemAmountText, type ShoppingItem } from './list';

/** Makes a messaging app lay the line out from the right even when it starts with a digit or a Latin word. */
const RIGHT_TO_LEFT_MARK = '\u200f';

export function shareText(
  list: readonly ShoppingItem[],
  title: string,
  heading: (category: Category) => string,
): string {
  const groups = groupByCategory(list.filter(({ checked }) => !checked)).flatMap(({ category, items }) => [
    '',
    `${heading(category)}:`,
    ...items.map((item) => `• ${[item.name, itemAmountText(item)].filter(Boolean).join(': ')}`),
  ]);
  return [title, ...groups].map((line) => line && RIGHT_TO_LEFT_MARK + line).join('\n');
}
