import { lineage, type Food } from '../foods/dictionary';
import { findFoods } from '../foods/mentions';
import type { Ingredient } from '../recipe/schema';
import { termsOf } from '../search/terms';
import { normalizeName } from '../text/fold';

const ENDS_IN_WITHOUT = /(?:^| )و?(?:بدون|دون|بلا|من غير|خاليه? من|without)$/;

interface Written {
  title: string;
  about: string;
  steps: readonly { text: string }[];
  ingredients: readonly Ingredient[];
}

/** The foods that a title, note or step names, but not the one in "كيك بدون بيض". */
function foodsNamed(text: string): Food[] {
  return findFoods(text)
    .filter(({ start }) => !ENDS_IN_WITHOUT.test(normalizeName(text.slice(Math.max(0, start - 20), start))))
    .map(({ food }) => food);
}

/** A food that is in the list has its tags there, where the cook may have corrected them. These are the others. */
export function unlistedFoods({ title, about, steps, ingredients }: Written): Food[] {
  const named = [title, about, ...steps.map(({ text }) => text)].flatMap(foodsNamed);
  return [...new Set(named)].filter((food) => !ingredients.some(({ foodId }) => foodId === food.id));
}

export function isSameFood({ foodId }: Ingredient, food: Food): boolean {
  return foodId !== null && (lineage(foodId).includes(food.id) || lineage(food.id).includes(foodId));
}

/**
 * For each ingredient, the first step that names its food, or -1. Failing that, its first word will do (الزيت for
 * زيت زيتون) when no other ingredient begins with it.
 */
export function firstSteps({ steps, ingredients }: Pick<Written, 'steps' | 'ingredients'>): number[] {
  const foods = steps.map(({ text }) => foodsNamed(text));
  const words = steps.map(({ text }) => termsOf(text));
  const heads = ingredients.map(({ name }) => termsOf(name)[0]);
  return ingredients.map((item, position) => {
    const byFood = foods.findIndex((named) => named.some((food) => isSameFood(item, food)));
    const head = heads[position];
    if (byFood >= 0 || !head || heads.indexOf(head) !== heads.lastIndexOf(head)) return byFood;
    return words.findIndex((said) => said.includes(head));
  });
}
