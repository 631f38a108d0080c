import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import * as z from 'zod';

import { MAX_PEOPLE } from '../recipe/vocabulary';

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type Meal = (typeof MEALS)[number];

const SATURDAY = 6;

export const slotKeySchema = z.object({ weekStart: z.iso.date(), day: z.int().min(0).max(6), meal: z.enum(MEALS) });
const people = z.int().min(1).max(MAX_PEOPLE);
export const planSlotSchema = slotKeySchema.extend({
  recipeId: z.string(),
  people,
  /** How many people its ingredients have gone on the shopping list for. */
  shoppedFor: people.optional(),
  cooked: z.literal(true).optional(),
});
export type SlotKey = z.infer<typeof slotKeySchema>;
export type PlanSlot = z.infer<typeof planSlotSchema>;

export function slotId({ weekStart, day, meal }: SlotKey): string {
  return `${weekStart}_${day}_${meal}`;
}

export function peopleToShopFor({ people, shoppedFor = 0, cooked }: PlanSlot): number {
  return cooked ? 0 : Math.max(0, people - shoppedFor);
}

/** The date on the cook's own calendar, as YYYY-MM-DD. */
export function localDate(moment: Date): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function addLocalDays(date: string, days: number): string {
  return localDate(addDays(parseISO(date), days));
}

export function weekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, day) => addLocalDays(weekStart, day));
}

/** Whether a meal is still to be cooked, today or later. */
export function isAwaited({ weekStart, day, cooked }: PlanSlot, today: string): boolean {
  return !cooked && addLocalDays(weekStart, day) >= today;
}

/** The Saturday that starts a date's week, and the date's place in it. */
export function placeInWeek(date: string): Pick<SlotKey, 'weekStart' | 'day'> {
  const weekStart = localDate(startOfWeek(parseISO(date), { weekStartsOn: SATURDAY }));
  return { weekStart, day: weekDates(weekStart).indexOf(date) };
}

/** The planned meal that a finished dish was: the one that it was begun from, or else its first of that day. */
export function mealCooked(
  plan: Record<string, PlanSlot>,
  dish: { recipeId: string; slot?: string },
  date: string,
): PlanSlot | undefined {
  const ofDay = MEALS.map((meal) => slotId({ ...placeInWeek(date), meal }));
  return (dish.slot ? [dish.slot] : ofDay)
    .map((id) => plan[id])
    .find((slot) => slot?.recipeId === dish.recipeId && !slot.cooked);
}
