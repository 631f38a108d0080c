import { foodFacts, warnOfBoth } from '../allergens/verdict';
import { lineage, type Food } from '../foods/dictionary';
import { findFoods } from '../foods/mentions';
import type { Ingredient, Recipe } from '../recipe/schema';
import { allergensOf } from '../recipe/summary';
import { normalizeName } from '../text/fold';
import type { OwnRecipe } from './schema';
import { readOwnIngredient } from './tags';

const ENDS_IN_WITHOUT = /(?:^| )و?(?:بدون|دون|بلا|من غير|خاليه? من|without)$/;

/** The foods that a title, note or step names, but not the one in "كيك بدون بيض". */
function foodsNamed(text: string): Food[] {
  return findFoods(text)
    .filter(({ start }) => !ENDS_IN_WITHOUT.test(normalizeName(text.slice(Math.max(0, start - 20), start))))
    .map(({ food }) => food);
}

function isSameFood({ foodId }: Ingredient, food: Food): boolean {
  return foodId !== null && (lineage(foodId).includes(food.id) || lineage(food.id).includes(foodId));
}

/** The cook's own recipe in the shape that every screen and rule takes. */
export function asRecipe(own: OwnRecipe): Recipe {
  const { photo, ...fields } = own;
  const ingredients = own.ingredients.map((ingredient, position): Ingredient => {
    const { foodId, category, allergenTags, dependsOnBrand, unchecked } = readOwnIngredient(ingredient);
    const { name, amount, unit, countedAs, note, group } = ingredient;
    const written = { name, normalizedName: normalizeName(name), amount, unit, countedAs, note, group };
    return {
      id: `i${position + 1}`,
      ...written,
      foodId,
      category,
      allergenTags,
      dependsOnBrand,
      unchecked,
      optional: false,
      swaps: [],
    };
  });
  const namedInSteps = own.steps.map(({ text }) => foodsNamed(text));
  const placed = new Set<Ingredient>();
  const steps = own.steps.map((step, index) => {
    const here = ingredients.filter(
      (item) => !placed.has(item) && namedInSteps[index]?.some((food) => isSameFood(item, food)),
    );
    for (const item of here) placed.add(item);
    return { ...step, index, ingredientIds: here.map(({ id }) => id), techniques: [] };
  });
  // A food that is in the list has its tags there, where the cook may have corrected them.
  const unlisted = [...foodsNamed(own.title), ...foodsNamed(own.about), ...namedInSteps.flat()]
    .filter((food) => !ingredients.some(({ foodId }) => foodId === food.id))
    .map(foodFacts)
    .map(({ allergens, dependsOnBrand }) => ({ allergenTags: allergens, dependsOnBrand }));
  return {
    ...fields,
    ...warnOfBoth(allergensOf(ingredients), allergensOf(unlisted)),
    aliases: [],
    course: 'main',
    waitMinutes: 0,
    equipment: [],
    imageUrl: null,
    thumbUrl: null,
    imageColor: null,
    imageKind: 'photo',
    localImagePath: photo,
    ingredients,
    steps,
  };
}
