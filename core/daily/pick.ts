import * as z from 'zod';

import type { Summary } from '../recipe/schema';
import { scatter } from '../scatter';

export const dailyPickSchema = z.object({ date: z.iso.date(), recipeId: z.string() });
export type DailyPick = z.infer<typeof dailyPickSchema>;

export const PICKS_REMEMBERED = 7;

/** The last picks of other dates, newest first. */
export function recentPicks(picks: readonly DailyPick[], date: string): DailyPick[] {
  return picks
    .filter((pick) => pick.date !== date)
    .sort((a, b) => (a.date < b.date ? 1 : -1))
    .slice(0, PICKS_REMEMBERED);
}

const LONGEST_MINUTES = 180;

/** The dishes that answer "what shall we cook today?", or all of them where those are too few to vary the week. */
export function dishesForToday<Dish extends Pick<Summary, 'course' | 'totalMinutes' | 'difficulty'>>(
  eligible: readonly Dish[],
  experienced: boolean,
): readonly Dish[] {
  const meals = eligible.filter(
    ({ course, totalMinutes, difficulty }) =>
      (experienced || difficulty !== 'advanced') &&
      (course === 'main' || course === 'soup') &&
      totalMinutes <= LONGEST_MINUTES,
  );
  return meals.length > PICKS_REMEMBERED ? meals : eligible;
}

/** The date's recipe, skipping as many of the last picks as still leaves one. */
export function pickForDay(
  date: string,
  eligibleIds: readonly string[],
  picks: readonly DailyPick[],
): string | undefined {
  const recent = recentPicks(picks, date).map(({ recipeId }) => recipeId);
  for (let skipped = recent.length; skipped >= 0; skipped--) {
    const skip = recent.slice(0, skipped);
    const candidates = eligibleIds.filter((id) => !skip.includes(id));
    if (candidates.length > 0) return candidates[scatter(date) % candidates.length];
  }
  return undefined;
}

/** A run of a list that starts somewhere else each day. */
export function selectionForDay<Item>(date: string, items: readonly Item[], most: number): Item[] {
  const start = scatter(date) % Math.max(1, items.length);
  return [...items.slice(start, start + most), ...items.slice(0, Math.min(start, most))].slice(0, most);
}
