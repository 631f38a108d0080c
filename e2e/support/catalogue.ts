import type { APIRequestContext } from '@playwright/test';

import type { Recipe } from '@core/recipe/schema';

let recipes: Recipe[] | undefined;

/** The real catalogue, so that tests pick recipes by what they need and survive an editor's changes. */
export async function wholeCatalogue(request: APIRequestContext): Promise<Recipe[]> {
  if (recipes) return recipes;
  const all: Recipe[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: { items: Recipe[]; nextCursor: string | null } = await (
      await request.get('/recipes', { params: { limit: 100, cursor } })
    ).json();
    all.push(...page.items);
    cursor = page.nextCursor;
  }
  return (recipes = all);
}

/** Those in which a food appears once, in this amount. */
export function needing(all: Recipe[], foodId: string, amount: number | null, unit: string): Recipe[] {
  return all.filter(({ ingredients }) => {
    const lines = ingredients.filter((line) => line.foodId === foodId);
    return lines.length === 1 && lines[0].amount === amount && lines[0].unit === unit;
  });
}
