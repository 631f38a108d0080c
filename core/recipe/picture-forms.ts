/** How a dish looks when served. A recipe file names one, and the painter does the rest from its ingredients. */
export const PICTURE_FORMS = [
  'rice-platter',
  'rice-bowl',
  'couscous',
  'porridge',
  'stew',
  'curry',
  'tagine',
  'soup',
  'noodle-soup',
  'dip',
  'beans',
  'salad',
  'fatteh',
  'grill',
  'skewers',
  'roast',
  'whole-fish',
  'fillet',
  'saute',
  'fritters',
  'cutlet',
  'meatballs',
  'stuffed',
  'rolls',
  'flatbread',
  'topped-bread',
  'loaf',
  'buns',
  'pancakes',
  'turnovers',
  'pie',
  'sandwich',
  'wrap',
  'pizza',
  'long-pasta',
  'short-pasta',
  'noodles',
  'dumplings',
  'sushi',
  'eggs',
  'omelette',
  'tray-bake',
  'vegetables',
  'fries',
  'cake',
  'tray-sweet',
  'layered-pastry',
  'tart',
  'biscuits',
  'sweet-bites',
  'fried-sweet',
  'pudding',
  'ice-cream',
  'fruit',
  'pickles',
  'sauce',
  'hot-drink',
  'cold-drink',
] as const;

/** The colour of the dish's main body, where its ingredients would mislead. */
export const COLOR_HINTS = [
  'white',
  'cream',
  'yellow',
  'golden',
  'orange',
  'red',
  'pink',
  'purple',
  'green',
  'brown',
  'dark',
] as const;

/** The shape of one piece. */
export const SHAPE_HINTS = [
  'ball',
  'disc',
  'ring',
  'finger',
  'oval',
  'triangle',
  'crescent',
  'square',
  'diamond',
  'spiral',
  'boat',
  'threads',
  'dome',
] as const;

export type PictureForm = (typeof PICTURE_FORMS)[number];
export type ColorHint = (typeof COLOR_HINTS)[number];
export type ShapeHint = (typeof SHAPE_HINTS)[number];

/** Everything that a painting depends on. Its address is hashed from this. */
export interface PictureBrief {
  recipeId: string;
  cuisine: string;
  form: PictureForm;
  color?: ColorHint;
  shape?: ShapeHint;
  /**
   * In order of use, each with its rough weight and whether it goes in at the last step. An optional food counts for the
   * recipe's allergens, so it may be painted, but only as a garnish or a side dish.
   */
  foods: { id: string; grams: number; last: boolean; optional?: boolean }[];
}
