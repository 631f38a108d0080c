import type { Summary } from '../recipe/schema';
import type { Course, Cuisine, Level } from '../recipe/vocabulary';

/** A part of the catalogue that one word can ask for. */
export type Shelf = Cuisine | Course | Level | 'supper' | 'quick' | 'light' | 'treat';

const HOME_CUISINES: readonly Cuisine[] = ['yemeni', 'saudi', 'egyptian', 'levantine', 'moroccan'];
const QUICK_MINUTES = 30;
const SUPPER_MINUTES = 90;
const LIGHT_COURSES: readonly Course[] = ['soup', 'salad', 'breakfast'];

/** Beside other words these only lift a dish: كبسة سريعة still asks for كبسة. */
export const WISHES: readonly (Shelf | undefined)[] = ['beginner', 'quick', 'light', 'treat'];

/** In a title these say little: الخليع السريع takes 13 hours. */
export const OCCASIONS: readonly (Shelf | undefined)[] = [...WISHES, 'breakfast', 'main', 'supper'];

export function shelvesOf({ cuisine, course, difficulty, totalMinutes }: Summary): Shelf[] {
  const shelves: Shelf[] = [cuisine, course, difficulty];
  if (course === 'sweet') shelves.push('treat');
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

/** The shelf's dishes, home cooking first, and then all the others. */
export function shelfFirst(dishes: readonly Summary[], shelf: Shelf): Summary[] {
  const shelved = dishes.filter((dish) => shelvesOf(dish).includes(shelf));
  return [...new Set([...shelved.filter(isHomeCooking), ...shelved, ...dishes])];
}
