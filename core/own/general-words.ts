import { findFoods, type Mention } from '../foods/mentions';
import { withoutClaims } from '../lines/claims';
import type { Ingredient } from '../recipe/schema';
import { isInDoubt } from './doubts';
import type { Passage } from './prose';

const ONE_DEFINITE_WORD = /^[وب]?(?:ال|لل)\S+$/;
/** Cooks call any sort of these by the one word. They would not call peanut butter الزبدة, or coconut الجوز. */
const OF_MANY_SORTS = ['flour', 'milk', 'vermicelli'];

/**
 * Step by step, the mentions that are short for an ingredient: a plain الحليب, when the list has حليب جوز الهند. Steps
 * that also call the ingredient by its name may mean a second food by the short word, unless it is a free-from make.
 */
export function shortNamesOf({ name, foodId }: Ingredient, steps: readonly Passage[]): Mention[][] {
  const general = findFoods(name.split(' ')[0] ?? '')[0]?.food;
  if (!general || !foodId) return [];
  const isNamed = steps.some(({ present }) => present.some(({ food }) => food.id === foodId));
  if (!withoutClaims(name) && (isNamed || !OF_MANY_SORTS.includes(general.id))) return [];
  return steps.map(({ text, present }) =>
    present.filter(
      ({ food, start, end }) =>
        food === general && ONE_DEFINITE_WORD.test(text.slice(start, end)) && !isInDoubt(text, start, end),
    ),
  );
}
