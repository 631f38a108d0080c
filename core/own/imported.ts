import type { Allergen, Cuisine, Level, Unit } from '../recipe/vocabulary';

export interface ImportedIngredient {
  name: string;
  amount: number | null;
  unit: Unit;
  countedAs?: string;
  note?: string;
  group?: string;
  /** What the recogniser reads in the name and note, and any tag that the file itself gave. */
  allergenTags: Allergen[];
  dependsOnBrand: Allergen[];
  recognised: boolean;
}

/** What Import hands to the Editor. */
export interface ImportedRecipe {
  /** Empty when the text has none; the Editor then asks for it, as it does for null servings. */
  title: string;
  baseServings: number | null;
  cuisine: Cuisine;
  difficulty: Level;
  prepMinutes: number;
  cookMinutes: number;
  /** The description, and every line that is neither an ingredient nor a step. */
  about: string;
  ingredients: ImportedIngredient[];
  steps: { text: string; timerSeconds: number | null }[];
}

export interface ImportError {
  field: 'file' | 'title' | 'baseServings' | 'ingredients' | 'steps';
  /** In Arabic, naming the cause. */
  message: string;
}

export type ImportResult = { recipe: ImportedRecipe } | { errors: ImportError[] };

export const MAX_IMPORT_BYTES = 1024 * 1024;
