import { foodById } from '../foods/dictionary';
import type { Mention } from '../foods/mentions';
import type { Ingredient } from '../recipe/schema';
import { termsOf } from '../search/terms';
import { foodsNamed, isSameFood } from './named-foods';

interface ReadStep {
  text: string;
  mentions: Mention[];
  words: string[];
}

/** A step's words, less the names of other sorts of food: الماء is not ماء ورد, nor صلصة الطماطم any other sauce. */
function wordsOpenTo({ foodId }: Ingredient, { text, mentions }: ReadStep): string[] {
  const kind = foodById(foodId)?.kind;
  const open = mentions
    .filter(({ food, start, end }) => kind && (food.kind !== kind || text.slice(start, end).includes(' ')))
    .reduce((rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end), text);
  return termsOf(open);
}

/**
 * For each ingredient, the first step that names its food, or -1. Failing that, its first word will do (الزيت for
 * زيت زيتون) when no other ingredient begins with it.
 */
export function firstSteps(steps: readonly { text: string }[], ingredients: readonly Ingredient[]): number[] {
  const read = steps.map(({ text }): ReadStep => ({ text, mentions: foodsNamed(text), words: termsOf(text) }));
  const heads = ingredients.map(({ name }) => termsOf(name)[0]);
  return ingredients.map((item, position) => {
    const byFood = read.findIndex(({ mentions }) => mentions.some(({ food }) => isSameFood(item, food)));
    const head = heads[position];
    if (byFood >= 0 || !head || heads.indexOf(head) !== heads.lastIndexOf(head)) return byFood;
    return read.findIndex((step) => step.words.includes(head) && wordsOpenTo(item, step).includes(head));
  });
}
