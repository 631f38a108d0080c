import { foodById, lineage, type Food } from '../foods/dictionary';
import { findFoods } from '../foods/mentions';
import type { Step } from '../recipe/schema';
import type { FittedIngredient } from './fit';

/** A run of a step's text. `change` is set on the words that name a swapped or omitted ingredient. */
export interface TextRun {
  text: string;
  change?: FittedIngredient;
}

export interface MarkedStep {
  runs: TextRun[];
  /** Every change that concerns this step, whether or not its words could be found in the text. */
  changes: FittedIngredient[];
}

/** The ingredient that a word in a step stands for: the food itself, its kin, or the dish's source of its allergen (الجبن). */
function meant(food: Food, candidates: readonly FittedIngredient[]): FittedIngredient | undefined {
  return (
    candidates.find(({ original }) => original.foodId === food.id) ??
    candidates.find(
      ({ original: { foodId } }) => foodId && (lineage(foodId).includes(food.id) || lineage(food.id).includes(foodId)),
    ) ??
    candidates.find(
      ({ original }) =>
        foodById(original.foodId)?.kind === food.kind &&
        food.allergens?.some((tag) => original.allergenTags.includes(tag)),
    )
  );
}

export function markStep(step: Step, fitted: readonly FittedIngredient[]): MarkedStep {
  if (!fitted.some(({ changed }) => changed)) return { runs: [{ text: step.text }], changes: [] };
  const own = fitted.filter(({ original }) => step.ingredientIds.includes(original.id));
  // A food listed twice means this step's own part first, and otherwise a changed part.
  const candidates = [...own, ...fitted.filter(({ changed }) => changed), ...fitted];
  const changes = new Set(own.filter(({ changed }) => changed));
  const runs: TextRun[] = [];
  let position = 0;
  for (const { food, start, end } of findFoods(step.text)) {
    const change = meant(food, candidates);
    if (!change?.changed) continue;
    changes.add(change);
    runs.push({ text: step.text.slice(position, start) }, { text: step.text.slice(start, end), change });
    position = end;
  }
  return { runs: [...runs, { text: step.text.slice(position) }], changes: [...changes] };
}

/** "نسلق البيض" cooks the egg alone. "نبرّده ونزينه بالفستق" still has a dish to chill. */
const COOKS_ONE_FOOD = /^(?:نقلي|نسلق|نحمّ?ص|نحمّ?ر|نشوي|ننقع|نطهو|نقلّب) $/;

const isCookedIn = (food?: Food): boolean => !!food && (!!food.staple || food.kind === 'fat');

/** Whether all that a step cooks was left out, but for the fat, water or salt that it would have been cooked in. */
export function isEmptied(step: Step, fitted: readonly FittedIngredient[]): boolean {
  const own = fitted.filter(({ original }) => step.ingredientIds.includes(original.id));
  if (own.some(({ used }) => used && !isCookedIn(foodById(used.foodId)))) return false;
  const [opening, food] = markStep(step, fitted).runs;
  return food?.change?.used === null && COOKS_ONE_FOOD.test(opening!.text);
}
