import type { ChangePage, Page, Recipe, Summary } from '../recipe/schema';

/** All that the app ever asks of the backend. No allergy or typed word has a place in it. */
export interface RecipeApi {
  list(cursor: string | null): Promise<Page<Summary>>;
  updatedSince(since: string, cursor: string | null): Promise<ChangePage<Summary>>;
  /** Null when the catalogue has no such recipe. */
  get(id: string): Promise<Recipe | null>;
}
