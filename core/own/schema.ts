import * as z from 'zod';

import { ALLERGENS, CUISINES, LEVELS, MAX_PEOPLE, UNITS } from '../recipe/vocabulary';

export const OWN_ID_PREFIX = 'own_';

export function isOwnId(recipeId: string): boolean {
  return recipeId.startsWith(OWN_ID_PREFIX);
}

/** A file name and never a path: the document directory moves, and a backup file is not to be trusted. */
export const photoNameSchema = z.string().regex(/^photo-[\w-]+\.jpg$/);

/** Only the cook's changes are stored. The rest is read from the name each time, so a better dictionary reaches it. */
export const tagChangesSchema = z.object({
  added: z.array(z.enum(ALLERGENS)),
  removed: z.array(z.enum(ALLERGENS)),
  /** The cook has checked an ingredient that the dictionary does not know. */
  confirmed: z.boolean(),
  /** The file that it came from named an allergen outside the nine, so its name does not tell all. */
  doubted: z.boolean().optional(),
});
export type TagChanges = z.infer<typeof tagChangesSchema>;

export const NO_TAG_CHANGES: TagChanges = { added: [], removed: [], confirmed: false };

const ownIngredientSchema = z.object({
  name: z.string(),
  amount: z.number().positive().nullable(),
  unit: z.enum(UNITS),
  countedAs: z.string().optional(),
  note: z.string().optional(),
  group: z.string().optional(),
  tags: tagChangesSchema,
});

export const ownRecipeSchema = z.object({
  id: z.string().regex(/^own_[\w-]+$/),
  source: z.enum(['user', 'external']),
  title: z.string(),
  about: z.string(),
  cuisine: z.enum(CUISINES),
  difficulty: z.enum(LEVELS),
  baseServings: z.int().min(1).max(MAX_PEOPLE),
  prepMinutes: z.int().min(0),
  cookMinutes: z.int().min(0),
  photo: photoNameSchema.nullable(),
  ingredients: z.array(ownIngredientSchema).min(1),
  steps: z.array(z.object({ text: z.string(), timerSeconds: z.int().positive().nullable() })).min(1),
  updatedAt: z.iso.datetime(),
});
export type OwnRecipe = z.infer<typeof ownRecipeSchema>;
export type OwnIngredient = z.infer<typeof ownIngredientSchema>;
