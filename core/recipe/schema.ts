import * as z from 'zod';

import { CATEGORIES, COURSES, CUISINES, LEVELS, MAX_PEOPLE, UNITS } from './vocabulary';

/** Tags are open strings: a value from a newer catalogue must reach the allergen rule, not be dropped on the way. */
const tags = z.array(z.string());
const minutes = z.int().min(0);

export const recipeIdSchema = z.string().regex(/^[\w-]{1,80}$/);

/** An amount of one food: what an ingredient and its swap have in common. */
export const portionSchema = z.object({
  foodId: z.string().nullable(),
  name: z.string(),
  normalizedName: z.string(),
  amount: z.number().positive().nullable(),
  unit: z.enum(UNITS),
  countedAs: z.string().optional(),
  category: z.enum(CATEGORIES).catch('other'),
  allergenTags: tags,
  dependsOnBrand: tags,
});

export const ingredientSchema = portionSchema.extend({
  id: z.string(),
  note: z.string().optional(),
  group: z.string().optional(),
  optional: z.boolean(),
  swaps: z.array(portionSchema),
});

export const stepSchema = z.object({
  index: z.int().min(0),
  text: z.string(),
  timerSeconds: z.int().positive().nullable(),
  ingredientIds: z.array(z.string()),
  techniques: z.array(z.string()),
  cue: z.string().optional(),
});

const listed = {
  id: recipeIdSchema,
  title: z.string(),
  aliases: z.array(z.string()),
  // A shelf that only a newer catalogue has must not stop the sync, which also carries allergen corrections.
  cuisine: z.enum(CUISINES).catch('other'),
  course: z.enum(COURSES).catch('main'),
  difficulty: z.enum(LEVELS),
  labels: tags.default([]),
  allergens: tags,
  /** Those of `allergens` that no ingredient is certain to contain. */
  dependsOnBrand: tags,
  thumbUrl: z.string().nullable(),
  imageColor: z.string().nullable(),
  updatedAt: z.string(),
};

export const recipeSchema = z.object({
  ...listed,
  source: z.enum(['catalog', 'external', 'user']),
  about: z.string(),
  baseServings: z.int().min(1).max(MAX_PEOPLE),
  prepMinutes: minutes,
  cookMinutes: minutes,
  waitMinutes: minutes,
  equipment: z.array(z.string()),
  imageUrl: z.string().nullable(),
  imageKind: z.enum(['illustration', 'photo']),
  imageCredit: z.string().optional(),
  localImagePath: z.string().nullable(),
  ingredients: z.array(ingredientSchema).min(1),
  steps: z.array(stepSchema).min(1),
});

export const summarySchema = z.object({ ...listed, totalMinutes: minutes, foodIds: z.array(z.string()) });

export type Portion = z.infer<typeof portionSchema>;
/** `unchecked` marks a name in the cook's own recipe that is neither recognised nor confirmed. */
export type Ingredient = z.infer<typeof ingredientSchema> & { unchecked?: boolean };
export type Step = z.infer<typeof stepSchema>;
export type Recipe = Omit<z.infer<typeof recipeSchema>, 'ingredients'> & { ingredients: Ingredient[] };
export type Summary = z.infer<typeof summarySchema> & {
  /** The cook's own recipes only: whether any name is unchecked, and the names that the dictionary lacks. */
  unchecked?: boolean;
  otherFoods?: string[];
  localImagePath?: string | null;
};

const pageFields = { nextCursor: z.string().nullable(), asOf: z.string(), catalogId: z.string() };

export const recipePageSchema = z.object({ items: z.array(recipeSchema), ...pageFields });
export const summaryPageSchema = z.object({ items: z.array(summarySchema), ...pageFields });
export const deletionsSchema = z.object({ deletedIds: z.array(z.string()) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  asOf: string;
  catalogId: string;
}

export interface ChangePage<Item> extends Page<Item> {
  deletedIds: string[];
}
