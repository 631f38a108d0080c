import type { Allergen } from '../recipe/vocabulary';
import { foodById, type Food } from './dictionary';

/** Liquid, cube or powder. The dictionary has the word in the id of each. */
export function isStock({ id }: Food): boolean {
  return id.split('-').includes('stock');
}

/** The catalogue makes its own stock, but in a cook's recipe مرق دجاج is as often a cube. */
export function maybeIfBought(food: Food): Allergen[] {
  return (isStock(food) && foodById('ready-stock')?.maybe) || [];
}
