import type { Category } from '../recipe/vocabulary';
import { groupByCategory, itemAmountText, type ShoppingItem } from './list';

/** Makes a messaging app lay the line out from the right even when it starts with a digit or a Latin word. */
const RIGHT_TO_LEFT_MARK = '\u200f';

interface Wording {
  title: string;
  heading: (category: Category) => string;
  /** What whoever shops must know of an item, or nothing. */
  warning: (item: ShoppingItem) => string;
}

export function shareText(list: readonly ShoppingItem[], { title, heading, warning }: Wording): string {
  const bullet = (item: ShoppingItem): string => {
    const caution = warning(item);
    return `• ${[item.name, itemAmountText(item)].filter(Boolean).join(': ')}${caution && ` (${caution})`}`;
  };
  const groups = groupByCategory(list.filter(({ checked }) => !checked)).flatMap(({ category, items }) => [
    '',
    `${heading(category)}:`,
    ...items.map(bullet),
  ]);
  return [title, ...groups].map((line) => line && RIGHT_TO_LEFT_MARK + line).join('\n');
}
