import type { RecipeValues } from '@core/own/form';
import { NO_TAG_CHANGES, type OwnRecipe } from '@core/own/schema';
import type { PlanSlot } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { allergensOf } from '@core/recipe/summary';
import type { Settings } from '@/store/saved';

import fixture from './fixtures/recipes.json';

export const RECIPES = fixture as Recipe[];

const recipe = (id: string) => RECIPES.find((known) => known.id === id)!;

/** Gluten, nuts, dairy and soy. */
export const BAKLAVA = recipe('baklava');
/** Nuts and dairy. It serves 4, and has a timer on every step but the last. */
export const MANDI = recipe('chicken-mandi');
/** Gluten. Only its first step has a timer. */
export const FATTOUSH = recipe('fattoush');
/** Sesame. */
export const HUMMUS = recipe('hummus');
/** Gluten. Each of its three steps has a timer. */
export const SOUP = recipe('kuwaiti-lentil-soup');

export const SETTINGS: Settings = {
  allergens: [],
  allergyMode: 'warn',
  defaultPeople: 2,
  theme: 'system',
  level: null,
  onboarded: true,
};

export const OWN_VALUES: RecipeValues = {
  source: 'user',
  title: 'عجة جدتي',
  about: '',
  cuisine: 'other',
  difficulty: 'beginner',
  baseServings: 2,
  prepMinutes: 5,
  cookMinutes: 10,
  photo: null,
  ingredients: [{ name: 'بيض', amount: 3, unit: 'piece', note: undefined, tags: NO_TAG_CHANGES }],
  steps: [{ text: 'يُخفق البيض ويُقلى.', timerSeconds: 300 }],
};

export function ownRecipe(id: string, changes: Partial<OwnRecipe> = {}): OwnRecipe {
  return { ...OWN_VALUES, id, updatedAt: '2027-01-01T00:00:00.000Z', ...changes };
}

export function lunch(recipeId: string, day = 0): Record<string, PlanSlot> {
  return { [`2027-01-09_${day}_lunch`]: { weekStart: '2027-01-09', day, meal: 'lunch', recipeId, people: 4 } };
}

export function favorite(recipeId: string) {
  return { [recipeId]: { recipeId, addedAt: '2027-01-02T00:00:00.000Z' } };
}

/** The recipe as the catalogue would correct it, on finding that its first ingredient holds an allergen. */
export function withAllergen(original: Recipe, tag: string): Recipe {
  const ingredients = original.ingredients.map((item, position) =>
    position === 0 ? { ...item, allergenTags: [...item.allergenTags, tag] } : item,
  );
  return { ...original, ingredients, ...allergensOf(ingredients) };
}

export function withFirstStep(original: Recipe, changes: Partial<Recipe['steps'][number]>): Recipe {
  return { ...original, steps: original.steps.map((step) => (step.index === 0 ? { ...step, ...changes } : step)) };
}
