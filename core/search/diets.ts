import { FOODS } from '../foods/dictionary';
import type { Allergen } from '../recipe/vocabulary';

const FLESH_KINDS = ['meat', 'minced-meat', 'poultry', 'fish', 'seafood'];
const MADE_OF_FLESH = `chicken-stock meat-stock fish-stock shrimp-stock ready-stock dashi stock-cube stock-powder
  worcestershire-sauce fish-sauce oyster-sauce shrimp-paste prawn-cracker red-curry-paste green-curry-paste
  yellow-curry-paste tom-yum-paste kimchi marshmallow jelly-powder gelatine tail-fat poultry-fat`.split(/\s+/);
const FLESH = [...FOODS.filter(({ kind }) => FLESH_KINDS.includes(kind)).map(({ id }) => id), ...MADE_OF_FLESH];

/** What each diet leaves out of a search. */
export const DIETS = {
  vegetarian: { foods: FLESH, allergens: [] },
  vegan: { foods: [...FLESH, 'honey'], allergens: ['dairy', 'eggs'] },
  coeliac: { foods: [], allergens: ['gluten'] },
} satisfies Record<string, { foods: string[]; allergens: Allergen[] }>;
export type Diet = keyof typeof DIETS;
