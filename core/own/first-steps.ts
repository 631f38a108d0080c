import { foodById } from '../foods/dictionary';
import type { Ingredient } from '../recipe/schema';
import { termsOf } from '../search/terms';
import { isSameFood } from './named-foods';
import type { Passage } from './prose';

/** A step's words, less the names of other sorts of food: الماء is not ماء ورد, nor صلصة الطماطم any other sauce. */
function wordsOpenTo({ foodId }: Ingredient, { text, present }: Passage): string[] {
  const kind = foodById(foodId)?.kind;
  const open = present
    .filter(({ food, start, end }) => kind && (food.kind !== kind || text.slice(start, end).includes(' ')))
    .reduce((rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end), text);
  return termsOf(open);
}

/**
 * For each ingredient, the first step that names its food, or -1. Failing that, its first word will do (الزيت for
 * زيت زيتون) when no other ingredient begins with it.
 */
export function firstSteps(steps: readonly Passage[], ingredients: readonly Ingredient[]): number[] {
  const words: string[][] = [];
  const heads = ingredients.map(({ name }) => termsOf(name)[0]);
  return ingredients.map((item, position) => {
    const byFood = steps.findIndex(({ present }) => present.some(({ food }) => isSameFood(item, food)));
    const head = heads[position];
    if (byFood >= 0 || !head || heads.indexOf(head) !== heads.lastIndexOf(head)) return byFood;
    return steps.findIndex(
      (step, at) => (words[at] ??= termsOf(step.text)).includes(head) && wordsOpenTo(item, step).includes(head),
    );
  });
}
