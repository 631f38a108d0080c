import { foodById, lineage } from '../foods/dictionary';
import type { Summary } from '../recipe/schema';
import { normalizeName } from '../text/fold';
import { sortsOf } from './index';
import { foodsAtHand } from './loose-names';

/** Something that the cook has, under the name that they gave it. */
export interface PantryItem {
  name: string;
  foodId: string | null;
  /** Neither the dictionary nor the cook's own recipes have it. */
  unknown?: boolean;
}

export interface PantryScore {
  matched: number;
  total: number;
  missing: string[];
}

/** They are of the chicken's family, and neither stands in for the other. */
const OFFAL = ['chicken-liver', 'chicken-gizzard', 'chicken-bones'];

/** Chicken covers chicken thighs, and basmati covers plain rice. */
function coveredBy(foodId: string): string[] {
  if (OFFAL.includes(foodId)) return [foodId];
  return [...sortsOf(foodId), ...lineage(foodId)].filter((id) => !OFFAL.includes(id));
}

export function isStaple(foodId: string): boolean {
  const food = foodById(foodId);
  return food?.staple === true || food?.kind === 'non-food';
}

/** Scores recipes against what the cook has. */
export function pantryScorer(items: readonly PantryItem[]): (summary: Summary) => PantryScore {
  const foods = new Set(items.flatMap(({ name, foodId }) => foodsAtHand(name) ?? (foodId ? coveredBy(foodId) : [])));
  const names = new Set(items.map(({ name }) => normalizeName(name)));
  return ({ foodIds, otherFoods = [] }) => {
    const needed = foodIds.filter((id) => !isStaple(id));
    const missing = [
      ...needed.filter((id) => !foods.has(id)).map((id) => foodById(id)?.name ?? id),
      ...otherFoods.filter((name) => !names.has(normalizeName(name))),
    ];
    const total = needed.length + otherFoods.length;
    return { matched: total - missing.length, total, missing };
  };
}

/** Recipes with any match, by the share of their ingredients at hand and then by the fewest missing. */
export function searchPantry(summaries: readonly Summary[], items: readonly PantryItem[]): Summary[] {
  const score = pantryScorer(items);
  return summaries
    .map((summary) => ({ summary, ...score(summary) }))
    .filter(({ matched }) => matched > 0)
    .sort((a, b) => b.matched * a.total - a.matched * b.total || a.missing.length - b.missing.length)
    .map(({ summary }) => summary);
}
