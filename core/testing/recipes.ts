import { foodById } from '../foods/dictionary';
import type { Ingredient, Portion, Recipe, Step, Summary } from '../recipe/schema';
import { allergensOf, summarise } from '../recipe/summary';
import type { Unit } from '../recipe/vocabulary';
import { normalizeName } from '../text/fold';

export function portion(foodId: string, amount: number | null = 1, unit: Unit = 'piece'): Portion {
  const { name, category, allergens = [], maybe = [] } = foodById(foodId)!;
  return {
    foodId,
    name,
    normalizedName: normalizeName(name),
    amount,
    unit,
    category,
    allergenTags: [...allergens, ...maybe],
    dependsOnBrand: maybe,
  };
}

export function step(text: string, fields: Partial<Step> = {}): Step {
  return { index: 0, text, timerSeconds: null, ingredientIds: [], techniques: [], ...fields };
}

export function recipe(title: string, parts: (Portion & Partial<Ingredient>)[], fields: Partial<Recipe> = {}): Recipe {
  return {
    id: title,
    source: 'catalog',
    title,
    aliases: [],
    about: '',
    cuisine: 'yemeni',
    course: 'main',
    difficulty: 'beginner',
    labels: [],
    baseServings: 4,
    prepMinutes: 10,
    cookMinutes: 20,
    waitMinutes: 0,
    equipment: [],
    imageUrl: null,
    thumbUrl: null,
    imageColor: null,
    imageKind: 'illustration',
    localImagePath: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ingredients: parts.map((part, position) => ({ id: `i${position + 1}`, optional: false, swaps: [], ...part })),
    ...allergensOf(parts),
    ...fields,
    steps: (fields.steps ?? [step('نطبخ')]).map((each, index) => ({ ...each, index })),
  };
}

export function summary(title: string, foodIds: string, fields: Partial<Recipe> = {}): Summary {
  return summarise(
    recipe(
      title,
      foodIds.split(' ').map((id) => portion(id)),
      fields,
    ),
  );
}
