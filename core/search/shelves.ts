import { isClassic } from '../recipe/labels';
import type { Summary } from '../recipe/schema';
import type { Course, Cuisine, Label, Level } from '../recipe/vocabulary';

/** A part of the catalogue that one word can ask for. */
export type Shelf = Cuisine | Course | Level | Label | 'arab' | 'seafood' | 'starter' | 'supper' | 'quick' | 'light';

const HOME_CUISINES: readonly Cuisine[] = ['yemeni', 'saudi', 'egyptian', 'levantine', 'moroccan'];
const QUICK_MINUTES = 30;
const SUPPER_MINUTES = 90;
const LIGHT_COURSES: readonly Course[] = ['soup', 'salad', 'breakfast'];

export const SEA_ALLERGENS = ['fish', 'shellfish'] as const;

export function shelvesOf(dish: Summary): string[] {
  const { cuisine, course, difficulty, labels, totalMinutes } = dish;
  const shelves = [cuisine, course, difficulty, ...labels];
  if (isHomeCooking(dish)) shelves.push('arab');
  if (SEA_ALLERGENS.some((tag) => dish.allergens.includes(tag) && !dish.dependsOnBrand.includes(tag)))
    shelves.push('seafood');
  if (course === 'side' || course === 'salad') shelves.push('starter');
  // The cook's own recipe may have no time.
  if (totalMinutes > 0 && totalMinutes <= QUICK_MINUTES) shelves.push('quick');
  if (totalMinutes > SUPPER_MINUTES) return shelves;
  if (LIGHT_COURSES.includes(course)) shelves.push('light', 'supper');
  else if (course === 'main') shelves.push('supper');
  return shelves;
}

export function isHomeCooking({ cuisine }: Summary): boolean {
  return HOME_CUISINES.includes(cuisine);
}

/** The shelf's dishes, the classics and home cooking first, and then all the others. */
export function shelfFirst(dishes: readonly Summary[], shelf: Shelf): Summary[] {
  const shelved = dishes.filter((dish) => shelvesOf(dish).includes(shelf));
  return [...new Set([...shelved.filter(isClassic), ...shelved.filter(isHomeCooking), ...shelved, ...dishes])];
}
