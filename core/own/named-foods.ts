import { foodById, lineage, type Food } from '../foods/dictionary';
import { findFoods, type Mention } from '../foods/mentions';
import { foodByForm } from '../foods/word-forms';
import { ELLIPSES } from '../lines/implied';
import type { Ingredient } from '../recipe/schema';
import { termOf, termsOf } from '../search/terms';
import { lookUp } from '../text/stems';
import { accountedFor } from './accounted';
import { otherMakes } from './other-makes';
import { readProse, withoutAbsent, type Passage, type Prose, type Written } from './prose';
import { standInsAt } from './stand-ins';

export interface NamedFood {
  food: Food;
  /** The cook's own word for it. */
  written: string;
}

/** An ingredient's food, and the others of a row that has several: لوز وصنوبر. */
export function foodsOf({ foodId, name }: Ingredient): Food[] {
  const food = foodById(foodId);
  if (!food) return [];
  const isAdded = ({ start }: Mention): boolean =>
    start > 0 && (name[start] === 'و' || / (و|and) $/.test(name.slice(0, start)));
  return [
    food,
    ...(/ و| and /.test(name)
      ? findFoods(name)
          .filter(isAdded)
          .map((mention) => mention.food)
      : []),
  ];
}

/** In "رشي رومي" an adjective stands for its food, unless it follows one or the list has the word: ديك رومي. */
function ellipses({ tokens, mentions }: Passage, listedTerms: ReadonlySet<string>): Mention[] {
  return tokens.flatMap((token, at) => {
    const { key, start, end } = token;
    const food = foodById(lookUp(ELLIPSES, token) ?? null);
    if (!food || listedTerms.has(termOf(key))) return [];
    const from = tokens[Math.max(0, at - 2)]?.start ?? 0;
    const last = mentions.filter((mention) => mention.end > from && mention.start < end).at(-1);
    const isAdjective = last && (last.end >= end || !/^[وب]/.test(key));
    return isAdjective ? [] : { food, start, end };
  });
}

/** The foods behind the words that are no name in the dictionary. */
function hinted(passage: Passage, title: Passage, listed: readonly Food[]): Mention[] {
  const { text, tokens, mentions } = passage;
  const hints = tokens.flatMap(({ kind, start, end }, at) => {
    if (kind !== 'word' || mentions.some((mention) => mention.start <= start && end <= mention.end)) return [];
    const foods = [foodByForm(tokens, at) ?? [], standInsAt(passage, at, title, listed)].flat();
    return foods.map((food) => ({ food, start, end }));
  });
  if (hints.length === 0) return hints;
  const inOrder = [...mentions, ...hints].sort((a, b) => a.start - b.start);
  return withoutAbsent(text, inOrder).filter((mention) => hints.includes(mention));
}

/** A food that is in the list has its tags there, where the cook may have corrected them. These are the others. */
export function unlistedIn(prose: Prose, ingredients: readonly Ingredient[]): NamedFood[] {
  const { title, about, steps } = prose;
  const listed = ingredients.flatMap(foodsOf);
  const listedTerms = new Set(ingredients.flatMap(({ name }) => termsOf(name)));
  const isAccountedFor = accountedFor(prose, ingredients, listed);
  const named = new Map<Food, NamedFood>();
  for (const passage of [title, about, ...steps])
    for (const mention of [
      ...passage.present,
      ...otherMakes(passage),
      ...ellipses(passage, listedTerms),
      ...hinted(passage, title, listed),
    ]) {
      const { food, start, end } = mention;
      if (!named.has(food) && !isAccountedFor(mention))
        named.set(food, { food, written: passage.text.slice(start, end) });
    }
  return [...named.values()];
}

export function unlistedFoods(recipe: Written & { ingredients: readonly Ingredient[] }): NamedFood[] {
  return unlistedIn(readProse(recipe), recipe.ingredients);
}

export function areKin(one: Food, other: Food): boolean {
  return lineage(one.id).includes(other.id) || lineage(other.id).includes(one.id);
}

export function isSameFood(ingredient: Ingredient, food: Food): boolean {
  return foodsOf(ingredient).some((own) => areKin(own, food));
}
