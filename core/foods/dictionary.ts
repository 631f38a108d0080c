import breads from '@catalog/ingredients/breads.json';
import dairy from '@catalog/ingredients/dairy.json';
import fruit from '@catalog/ingredients/fruit.json';
import grains from '@catalog/ingredients/grains.json';
import meat from '@catalog/ingredients/meat.json';
import nuts from '@catalog/ingredients/nuts.json';
import pulses from '@catalog/ingredients/pulses.json';
import sauces from '@catalog/ingredients/sauces.json';
import seafood from '@catalog/ingredients/seafood.json';
import spices from '@catalog/ingredients/spices.json';
import sweets from '@catalog/ingredients/sweets.json';
import vegetables from '@catalog/ingredients/vegetables.json';

import type { Allergen, Category } from '../recipe/vocabulary';

export const FOOD_KINDS = [
  'vegetable',
  'herb',
  'fruit',
  'dried-fruit',
  'poultry',
  'minced-meat',
  'meat',
  'fish',
  'seafood',
  'egg',
  'dairy',
  'cheese',
  'fat',
  'nut',
  'seed',
  'grain',
  'flour',
  'pasta',
  'bread',
  'dough',
  'dried-bean',
  'legume',
  'salt',
  'spice',
  'leavening',
  'sauce',
  'pickle',
  'liquid',
  'sweetener',
  'sweet',
  'additive',
  'prepared',
  'non-food',
  'excluded',
] as const;
export type FoodKind = (typeof FOOD_KINDS)[number];

/** A dictionary entry; docs/dictionary.md explains each field. `catalog check` holds the files to this shape. */
export interface Food {
  id: string;
  name: string;
  names?: string[];
  category: Category;
  kind: FoodKind;
  allergens?: Allergen[];
  maybe?: Allergen[];
  family?: string;
  swaps?: string[];
  counter?: string;
  count?: string[];
  grams?: number;
  staple?: boolean;
  color?: string;
}

export const FOODS = [
  vegetables,
  fruit,
  meat,
  seafood,
  dairy,
  grains,
  breads,
  pulses,
  nuts,
  spices,
  sauces,
  sweets,
].flat() as Food[];

const BY_ID = new Map(FOODS.map((food) => [food.id, food]));

export function foodById(id: string | null): Food | undefined {
  return id === null ? undefined : BY_ID.get(id);
}

/** The id and the ever more general foods that it is a sort of: chicken-thigh, chicken. */
export function lineage(id: string): string[] {
  const family = BY_ID.get(id)?.family;
  return family ? [id, ...lineage(family)] : [id];
}

/** The id under which recipes have a food. None has one of two meanings, such as plain فستق, so that is its family. */
export function idInRecipes({ id, family = id }: Food): string {
  return id.includes('-or-') ? family : id;
}
