import { unknownInSteps } from '../own/unknown-words';
import type { Recipe, Summary } from './schema';
import { sortTags } from './vocabulary';

type Tagged = Record<'allergenTags' | 'dependsOnBrand', readonly string[]>;

export function totalMinutes(recipe: Pick<Recipe, 'prepMinutes' | 'cookMinutes' | 'waitMinutes'>): number {
  return recipe.prepMinutes + recipe.cookMinutes + recipe.waitMinutes;
}

/** A dish's allergens. One depends on the brand only if no part is certain to contain it. */
export function allergensOf(parts: readonly Tagged[]): Pick<Recipe, 'allergens' | 'dependsOnBrand'> {
  const allergens = sortTags(parts.flatMap((part) => part.allergenTags));
  const isCertain = (tag: string): boolean =>
    parts.some((part) => part.allergenTags.includes(tag) && !part.dependsOnBrand.includes(tag));
  return { allergens, dependsOnBrand: allergens.filter((tag) => !isCertain(tag)) };
}

export function summarise(recipe: Recipe): Summary {
  const { id, title, aliases, cuisine, course, difficulty, allergens, dependsOnBrand, ingredients } = recipe;
  const summary: Summary = {
    id,
    title,
    aliases,
    cuisine,
    course,
    difficulty,
    labels: recipe.labels,
    totalMinutes: totalMinutes(recipe),
    allergens,
    dependsOnBrand,
    foodIds: [...new Set(ingredients.flatMap(({ foodId }) => foodId ?? []))].sort(),
    thumbUrl: recipe.thumbUrl,
    imageColor: recipe.imageColor,
    updatedAt: recipe.updatedAt,
  };
  if (recipe.source === 'catalog') return summary;
  return {
    ...summary,
    unchecked: ingredients.some(({ unchecked }) => unchecked) || unknownInSteps(recipe).length > 0,
    otherFoods: [...new Set(ingredients.flatMap(({ foodId, name }) => (foodId ? [] : name)))],
    localImagePath: recipe.localImagePath,
  };
}
