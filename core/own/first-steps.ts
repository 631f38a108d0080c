import { foodById, type Food } from '../foods/dictionary';
import { hasArticle, isFigurative } from '../foods/false-friends';
import { phrasesAt } from '../foods/phrases';
import type { Ingredient } from '../recipe/schema';
import { termsOf } from '../search/terms';
import { shortNamesOf } from './general-words';
import { areKin, foodsOf } from './named-foods';
import type { Passage } from './prose';

/** A step's words, less the names of other sorts of food: الماء is not ماء ورد, nor صلصة الطماطم any other sauce. */
function wordsOpenTo({ foodId }: Ingredient, { text, present }: Passage): string[] {
  const kind = foodById(foodId)?.kind;
  const open = present
    .filter(({ food, start, end }) => kind && (food.kind !== kind || text.slice(start, end).includes(' ')))
    .reduce((rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end), text);
  return termsOf(open);
}

/** Whether a step has, with the article, a name that running text passes over as an everyday word: الزهرة for قرنبيط. */
function hasOtherName({ tokens, mentions }: Passage, foods: readonly Food[]): boolean {
  return tokens.some(
    (token, at) =>
      hasArticle(token) &&
      !mentions.some(({ start, end }) => start <= token.start && token.end <= end) &&
      phrasesAt(tokens, at).some((phrase) => foods.includes(phrase.food) && !isFigurative(tokens, at, phrase)),
  );
}

/**
 * For each ingredient, the first step that names its food, or -1. Failing that, its first word will do (الزيت for
 * زيت زيتون) when no other ingredient begins with it, and then any other name of its food.
 */
export function firstSteps(steps: readonly Passage[], ingredients: readonly Ingredient[]): number[] {
  const words: string[][] = [];
  const heads = ingredients.map(({ name }) => termsOf(name)[0]);
  return ingredients.map((item, position) => {
    const foods = foodsOf(item);
    const byFood = steps.findIndex(({ present }) => present.some(({ food }) => foods.some((own) => areKin(own, food))));
    if (byFood >= 0) return byFood;
    const byShortName = shortNamesOf(item, steps).findIndex((mentions) => mentions.length > 0);
    if (byShortName >= 0) return byShortName;
    const head = heads[position];
    const isOwnHead = head && heads.indexOf(head) === heads.lastIndexOf(head);
    const byHead = steps.findIndex(
      (step, at) =>
        isOwnHead && (words[at] ??= termsOf(step.text)).includes(head) && wordsOpenTo(item, step).includes(head),
    );
    return byHead >= 0 ? byHead : steps.findIndex((step) => hasOtherName(step, foods));
  });
}
