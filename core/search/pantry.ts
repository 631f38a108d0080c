import { foodById, lineage, type Food } from '../foods/dictionary';
import { readName } from '../lines/read-name';
import type { Summary } from '../recipe/schema';
import { normalizeName } from '../text/fold';
import { sortsOf } from './index';
import { foodLexicon } from './lexicon';
import { termsOf } from './terms';

/** Something that the cook has, under the name that they gave it. */
export interface PantryItem {
  name: string;
  foodId: string | null;
}

export interface PantryScore {
  matched: number;
  total: number;
  missing: string[];
}

export function pantryItem(name: string): PantryItem {
  return { name: name.trim(), foodId: readName(name).foodId };
}

export function isStaple(foodId: string): boolean {
  const food = foodById(foodId);
  return food?.staple === true || food?.kind === 'non-food';
}

/** Scores recipes against what the cook has. Chicken covers chicken thighs, and basmati covers plain rice. */
export function pantryScorer(items: readonly PantryItem[]): (summary: Summary) => PantryScore {
  const foods = new Set(items.flatMap(({ foodId }) => (foodId ? [...sortsOf(foodId), ...lineage(foodId)] : [])));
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

/** Foods whose name begins as typed, the most used first. `uses` counts the recipes that have a food. */
export function suggestFoods(typed: string, uses: (foodId: string) => number, most: number): Food[] {
  const prefix = termsOf(typed).join(' ');
  if (prefix === '') return [];
  const { byName } = foodLexicon();
  const found = new Map<Food, number>();
  for (const [name, food] of byName) {
    if (name.startsWith(prefix) && !food.staple)
      found.set(
        food,
        sortsOf(food.id).reduce((sum, id) => sum + uses(id), 0),
      );
  }
  const exact = byName.get(prefix);
  return [...found]
    .filter(([, count]) => count > 0)
    .sort(([a, countA], [b, countB]) => Number(b === exact) - Number(a === exact) || countB - countA)
    .slice(0, most)
    .map(([food]) => food);
}
