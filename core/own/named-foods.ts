import { foodById, lineage, type Food } from '../foods/dictionary';
import { findFoods, type Mention } from '../foods/mentions';
import { ELLIPSES } from '../lines/implied';
import type { Ingredient } from '../recipe/schema';
import { termOf, termsOf } from '../search/terms';
import { normalizeName } from '../text/fold';
import { lookUp } from '../text/stems';
import { tokenize } from '../text/tokens';

const ENDS_IN_WITHOUT = /(?:^| )و?(?:بدون|دون|بلا|من غير|خاليه? من|without)$/;
const NOR = /^\s*ولا\s*$/;

interface Written {
  title: string;
  about: string;
  steps: readonly { text: string }[];
  ingredients: readonly Ingredient[];
}

export interface NamedFood {
  food: Food;
  /** The cook's own word for it. */
  written: string;
}

/** The foods that a title, note or step names, but not those in "كيك بدون بيض ولا حليب". */
export function foodsNamed(text: string): Mention[] {
  let absentUpTo: number | undefined;
  return findFoods(text).filter(({ start, end }) => {
    const isAbsent =
      ENDS_IN_WITHOUT.test(normalizeName(text.slice(Math.max(0, start - 20), start))) ||
      (absentUpTo !== undefined && NOR.test(text.slice(absentUpTo, start)));
    absentUpTo = isAbsent ? end : undefined;
    return !isAbsent;
  });
}

/** In "رشي رومي" an adjective stands for its food, unless it follows one or the list has the word: ديك رومي. */
function ellipses(text: string, listedTerms: ReadonlySet<string>): Mention[] {
  const tokens = tokenize(text);
  return tokens.flatMap((token, at) => {
    const { key, start, end } = token;
    const food = foodById(lookUp(ELLIPSES, token) ?? null);
    if (!food || listedTerms.has(termOf(key))) return [];
    const before = text.slice(tokens[Math.max(0, at - 2)]?.start, end);
    const last = findFoods(before).at(-1);
    const isAdjective = last && (last.end === before.length || !/^[وب]/.test(key));
    return isAdjective ? [] : { food, start, end };
  });
}

/** A food that is in the list has its tags there, where the cook may have corrected them. These are the others. */
export function unlistedFoods({ title, about, steps, ingredients }: Written): NamedFood[] {
  const listed = ingredients.flatMap(({ foodId }) => foodById(foodId) ?? []);
  const listedTerms = new Set(ingredients.flatMap(({ name }) => termsOf(name)));
  const isMince = (food?: Food): boolean => food?.kind === 'minced-meat';
  // A kofta that is made of the list's own mince is not the one that shops sell.
  const homeMade = listed.some(isMince) ? foodsNamed(title).find(({ food }) => isMince(food))?.food : undefined;
  const named = new Map<Food, NamedFood>();
  for (const text of [title, about, ...steps.map((step) => step.text)])
    for (const { food, start, end } of [...foodsNamed(text), ...ellipses(text, listedTerms)])
      if (food !== homeMade && !listed.includes(food) && !named.has(food))
        named.set(food, { food, written: text.slice(start, end) });
  return [...named.values()];
}

export function isSameFood({ foodId }: Ingredient, food: Food): boolean {
  return foodId !== null && (lineage(foodId).includes(food.id) || lineage(food.id).includes(foodId));
}
