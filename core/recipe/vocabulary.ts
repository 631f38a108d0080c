/** The closed lists of the data model. Their order is the order in which screens show them. */

export const ALLERGENS = ['gluten', 'nuts', 'peanuts', 'dairy', 'eggs', 'fish', 'shellfish', 'sesame', 'soy'] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const CUISINES = [
  'yemeni',
  'saudi',
  'egyptian',
  'levantine',
  'moroccan',
  'italian',
  'indian',
  'asian',
  'other',
] as const;
export type Cuisine = (typeof CUISINES)[number];

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const COURSES = ['main', 'soup', 'salad', 'side', 'breakfast', 'bread', 'sweet', 'drink', 'sauce'] as const;
export type Course = (typeof COURSES)[number];

/** What the editor may say of a dish. A recipe's `labels` also hold `oven`, which its equipment and steps decide. */
export const LABELS = ['classic', 'ramadan', 'eid', 'kids', 'guests'] as const;
export type Label = (typeof LABELS)[number] | 'oven';

export const UNITS = ['g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'cup', 'piece', 'pinch', 'to_taste'] as const;
export type Unit = (typeof UNITS)[number];

export const CATEGORIES = ['produce', 'meat', 'dairy', 'bakery', 'spices', 'pantry', 'frozen', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MAX_PEOPLE = 50;
export const MAX_TIMER_MINUTES = 600;

/** The tags once each, in the order of ALLERGENS, with any that this version does not know kept at the end. */
export function sortTags<Tag extends string>(tags: Iterable<Tag>): Tag[] {
  const rank = (tag: string): number => (isAllergen(tag) ? ALLERGENS.indexOf(tag) : ALLERGENS.length);
  return [...new Set(tags)].sort((a, b) => rank(a) - rank(b));
}

export function isAllergen(tag: string): tag is Allergen {
  return (ALLERGENS as readonly string[]).includes(tag);
}
