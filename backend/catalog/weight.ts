import type { FoodKind } from '@core/foods/dictionary';
import type { Unit } from '@core/recipe/vocabulary';

import type { Measure } from './ingredient-line';

const GRAMS: Partial<Record<Unit, number>> = { g: 1, kg: 1000 };
const MILLILITRES: Partial<Record<Unit, number>> = { ml: 1, l: 1000, tsp: 5, tbsp: 15, cup: 240 };

/** Grams in a millilitre, where it is far from water's. */
const DENSITY: Partial<Record<FoodKind, number>> = {
  herb: 0.2,
  pasta: 0.4,
  bread: 0.4,
  spice: 0.45,
  cheese: 0.5,
  flour: 0.55,
  nut: 0.55,
  seed: 0.6,
  vegetable: 0.6,
  sweet: 0.6,
  'dried-fruit': 0.65,
  leavening: 0.8,
  grain: 0.8,
  legume: 0.8,
  'dried-bean': 0.8,
  salt: 1.2,
};

/** For a piece that the dictionary gives no weight. */
const PIECE_GRAMS: Partial<Record<FoodKind, number>> = { spice: 0.5, salt: 1, additive: 2, leavening: 7, herb: 10 };
const USUAL_PIECE_GRAMS = 50;

/** Good enough to judge proportions and to fill a plate. A pinch or an amount to taste weighs nothing. */
export function roughGrams({ food, amount, unit }: Measure): number {
  if (amount === null || food.kind === 'non-food') return 0;
  if (unit === 'piece') return amount * (food.grams ?? PIECE_GRAMS[food.kind] ?? USUAL_PIECE_GRAMS);
  return amount * (GRAMS[unit] ?? (MILLILITRES[unit] ?? 0) * (DENSITY[food.kind] ?? 1));
}
