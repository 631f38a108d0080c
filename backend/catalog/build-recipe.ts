import { foodFacts } from '@core/allergens/verdict';
import { grade } from '@core/grading/rubric';
import { COUNTERS } from '@core/quantity/counters';
import { ovenLabel } from '@core/recipe/labels';
import type { PictureBrief } from '@core/recipe/picture-forms';
import type { Ingredient, Portion, Recipe, Step } from '@core/recipe/schema';
import { allergensOf } from '@core/recipe/summary';
import { MAX_TIMER_MINUTES, sortTags, type Cuisine } from '@core/recipe/vocabulary';
import { normalizeName } from '@core/text/fold';

import type { Measure } from './ingredient-line';
import type { FileStep, RecipeFile } from './recipe-file';
import { roughGrams } from './weight';

function portionOf({ food, amount, unit }: Measure): Portion {
  const { allergens, dependsOnBrand } = foodFacts(food);
  const countedAs = unit === 'piece' && food.counter ? COUNTERS[food.counter]?.[0] : undefined;
  return {
    foodId: food.id,
    name: food.name,
    normalizedName: normalizeName(food.name),
    amount,
    unit,
    ...(countedAs && { countedAs }),
    category: food.category,
    allergenTags: sortTags(allergens),
    dependsOnBrand: sortTags(dependsOnBrand),
  };
}

function timerSecondsOf({ timer, wait }: FileStep): number | null {
  const minutes = timer ?? wait;
  return minutes === undefined || minutes > MAX_TIMER_MINUTES ? null : Math.round(minutes * 60);
}

function methodOf(written: readonly FileStep[]): Pick<Recipe, 'ingredients' | 'steps'> {
  const ingredients: Ingredient[] = [];
  let group: string | undefined;
  const steps = written.map((step, index): Step => {
    group = step.group ?? group;
    const added = step.add.map((line, position) => ({
      id: `i${ingredients.length + position + 1}`,
      ...portionOf(line),
      ...(line.note && { note: line.note }),
      ...(group && { group }),
      optional: line.optional,
      swaps: line.swaps.map(portionOf),
    }));
    ingredients.push(...added);
    return {
      index,
      text: step.do,
      timerSeconds: timerSecondsOf(step),
      ingredientIds: added.map(({ id }) => id),
      techniques: step.skill,
      ...(step.cue && { cue: step.cue }),
    };
  });
  return { ingredients, steps };
}

/** The recipe as the API serves it, less what a publish adds: its picture and `updatedAt`. */
export function buildRecipe(id: string, cuisine: Cuisine, written: RecipeFile): Recipe {
  const { ingredients, steps } = methodOf(written.steps);
  return {
    id,
    source: 'catalog',
    title: written.title,
    aliases: written.aliases,
    about: written.about,
    cuisine,
    course: written.course,
    difficulty: grade({ prepMinutes: written.minutes.prep, steps }).level,
    labels: [...written.labels, ...ovenLabel(steps, written.equipment)],
    baseServings: written.serves,
    prepMinutes: written.minutes.prep,
    cookMinutes: written.minutes.cook,
    waitMinutes: written.minutes.wait,
    equipment: written.equipment,
    ...allergensOf(ingredients),
    imageUrl: null,
    thumbUrl: null,
    imageColor: null,
    imageKind: 'illustration',
    ...(written.credit && { imageCredit: written.credit }),
    localImagePath: null,
    ingredients,
    steps,
    updatedAt: new Date(0).toISOString(),
  };
}

export function buildBrief(recipeId: string, cuisine: Cuisine, { picture, steps }: RecipeFile): PictureBrief {
  const foods = steps.flatMap(({ add }, index) =>
    add.map((line) => ({
      id: line.food.id,
      grams: Math.max(1, Math.round(roughGrams(line))),
      last: index === steps.length - 1,
      ...(line.optional && { optional: true }),
    })),
  );
  return { recipeId, cuisine, ...picture, foods };
}
