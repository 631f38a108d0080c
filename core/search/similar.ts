import { foodById } from '../foods/dictionary';
import { isClassic } from '../recipe/labels';
import type { Summary } from '../recipe/schema';
import { isStaple } from './pantry';

const WEIGHT = { spice: 0.3, cuisine: 0.15, classic: 0.15, firstWord: 0.3, variant: 0.5 };

/** Its variants, and dishes of the same course that share the most with it. Pass only candidates that may be recommended. */
export function similarDishes(dish: Summary, candidates: readonly Summary[], most: number): Summary[] {
  const weights = new Map(
    dish.foodIds.filter((id) => !isStaple(id)).map((id) => [id, foodById(id)?.kind === 'spice' ? WEIGHT.spice : 1]),
  );
  const firstWord = `${dish.title.split(' ')[0]} `;
  const isVariant = (other: Summary): boolean => other.title.startsWith(`${dish.title} `);
  const likeness = (other: Summary): number =>
    other.foodIds.reduce((sum, id) => sum + (weights.get(id) ?? 0), 0) /
      Math.max(weights.size, other.foodIds.length, 1) +
    (other.cuisine === dish.cuisine ? WEIGHT.cuisine : 0) +
    (isClassic(other) ? WEIGHT.classic : 0) +
    (isVariant(other) ? WEIGHT.variant : 0) +
    (other.title.startsWith(firstWord) ? WEIGHT.firstWord : 0);
  return candidates
    .filter((other) => (other.course === dish.course || isVariant(other)) && other.id !== dish.id)
    .map((other) => ({ other, score: likeness(other) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, most)
    .map(({ other }) => other);
}
