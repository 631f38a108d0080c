import { foodFacts, warnOfBoth } from '../allergens/verdict';
import { ovenLabel } from '../recipe/labels';
import type { Ingredient, Recipe } from '../recipe/schema';
import { allergensOf } from '../recipe/summary';
import { normalizeName } from '../text/fold';
import { firstSteps } from './first-steps';
import { unlistedIn } from './named-foods';
import { noteAtAnyScale } from './note-amounts';
import { readProse } from './prose';
import type { OwnRecipe } from './schema';
import { readOwnIngredient } from './tags';

/** By food and not by place, so that a line keeps its tick and its share of the shopping through an edit. */
function idsOf(names: readonly string[]): string[] {
  const seen = new Map<string, number>();
  return names.map((name) => {
    const nth = (seen.get(name) ?? 0) + 1;
    seen.set(name, nth);
    return `${name} ${nth}`;
  });
}

/** The cook's own recipe in the shape that every screen and rule takes. */
export function asRecipe(own: OwnRecipe): Recipe {
  const { photo, ...fields } = own;
  const readings = own.ingredients.map((ingredient) => readOwnIngredient(ingredient));
  const ids = idsOf(own.ingredients.map(({ name }, position) => readings[position]!.foodId ?? name));
  const ingredients = own.ingredients.map((ingredient, position): Ingredient => {
    const { foodId, category, allergenTags, dependsOnBrand, unchecked } = readings[position]!;
    const { name, amount, unit, countedAs, group } = ingredient;
    const note = noteAtAnyScale(ingredient, own.baseServings);
    const written = { name, normalizedName: normalizeName(name), amount, unit, countedAs, note, group };
    return {
      id: ids[position]!,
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
  const prose = readProse(own);
  const goesInAt = firstSteps(prose.steps, ingredients);
  const steps = own.steps.map((step, index) => {
    const ingredientIds = ingredients.filter((_, position) => goesInAt[position] === index).map(({ id }) => id);
    return { ...step, index, ingredientIds, techniques: [] };
  });
  const unlisted = unlistedIn(prose, ingredients)
    .map(({ food }) => foodFacts(food))
    .map(({ allergens, dependsOnBrand }) => ({ allergenTags: allergens, dependsOnBrand }));
  return {
    ...fields,
    ...warnOfBoth(allergensOf(ingredients), allergensOf(unlisted)),
    aliases: [],
    course: 'main',
    labels: ovenLabel(steps),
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
