import { FOODS, idInRecipes, type Food } from '../foods/dictionary';
import type { Allergen } from '../recipe/vocabulary';
import { meatsToLeaveOut } from './plain-meat';
import { SEA_ALLERGENS, type Shelf } from './shelves';

const FLESH_KINDS = ['meat', 'minced-meat', 'poultry', 'fish', 'seafood'];
const MADE_OF_FLESH = `chicken-stock meat-stock fish-stock shrimp-stock ready-stock dashi stock-cube stock-powder
  worcestershire-sauce fish-sauce oyster-sauce shrimp-paste prawn-cracker red-curry-paste green-curry-paste
  yellow-curry-paste tom-yum-paste kimchi marshmallow jelly-powder gelatine tail-fat poultry-fat`.split(/\s+/);
const FLESH = [...FOODS.filter(({ kind }) => FLESH_KINDS.includes(kind)).map(({ id }) => id), ...MADE_OF_FLESH];

/** What a word takes out of a search. */
export interface LeftOut {
  foods?: readonly string[];
  allergens?: readonly Allergen[];
  shelves?: readonly Shelf[];
}

export const DIETS = {
  vegetarian: { foods: FLESH },
  vegan: { foods: [...FLESH, 'honey'], allergens: ['dairy', 'eggs'] },
  coeliac: { allergens: ['gluten'] },
} satisfies Record<string, LeftOut>;
export type Diet = keyof typeof DIETS;

/** The shelves that may follow بدون. The seafood shelf lacks what only depends on the brand, so its allergens go. */
export const WITHOUT_SHELF: Partial<Record<Shelf, LeftOut>> = {
  seafood: { allergens: SEA_ALLERGENS },
  oven: { shelves: ['oven'] },
};

/** Under any of their names, these are the allergen itself: دحي, زنجلان, حنطة. */
const ALLERGENS_THEMSELVES =
  'egg bones-or-eggs milk whey fish mixed-seafood mixed-nut peanut sesame wheat soybean'.split(' ');

/** What goes when a query is without this food. */
export function leftOutWith(food: Food, name: string, isAllergy: boolean): LeftOut {
  const { id, allergens = [], maybe = [] } = food;
  return {
    foods: meatsToLeaveOut(name) ?? [idInRecipes(food)],
    allergens: isAllergy || ALLERGENS_THEMSELVES.includes(id) ? [...allergens, ...maybe] : [],
  };
}
