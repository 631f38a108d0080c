import { deletionsSchema, recipeIdSchema, recipeSchema, summaryPageSchema } from '@core/recipe/schema';
import type { RecipeApi } from '@core/sync/api';

import { getWithRetry, statusOf } from './http';

const SUMMARIES = { view: 'summary', limit: 2000 };
const changePageSchema = summaryPageSchema.extend(deletionsSchema.shape);

export const recipeApi: RecipeApi = {
  list: (cursor) => getWithRetry('/recipes', { params: { ...SUMMARIES, cursor } }, summaryPageSchema.parse),

  updatedSince: (since, cursor) =>
    getWithRetry('/recipes/updated', { params: { ...SUMMARIES, since, cursor } }, changePageSchema.parse),

  async get(id) {
    // An id can come from a link, and must not steer the request elsewhere.
    if (!recipeIdSchema.safeParse(id).success) return null;
    try {
      return await getWithRetry(`/recipes/${id}`, {}, recipeSchema.parse);
    } catch (error) {
      if (statusOf(error) === 404) return null;
      throw error;
    }
  },
};
