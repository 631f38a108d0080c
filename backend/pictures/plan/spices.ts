import type { LookName } from '../looks';
import type { Spot } from '../scene';
import { ring, scatter, shrunk } from './layouts';
import type { Query } from './pantry';
import type { Plating } from './plating';

/** The ground spices that cooks sprinkle on savoury food, the brightest first. */
const SPRINKLED: Query[] = [
  'paprika sumac chili-powder kashmiri-chili aleppo-pepper zaatar',
  'cumin garam-masala',
  'black-pepper',
];

const WHOLE_SPICES: [id: string, look: LookName, size: number, count: number, color: string][] = [
  ['dried-lime', 'berry', 33, 2, '#6e4c28'],
  ['cinnamon-stick', 'quill', 76, 2, '#8a4a22'],
  ['bay-leaf', 'leaf', 44, 2, '#7a7c38'],
  ['dried-chili', 'pod', 48, 3, '#8e1c10'],
  ['cardamom', 'pod', 20, 7, '#7c8040'],
  ['fresh-rosemary', 'shred', 18, 26, '#4a642c'],
];

/** The whole spices that were cooked with the dish, left on it as cooks do. */
export function wholeSpices(plating: Plating, area: Spot, avoid: readonly Spot[]): void {
  const taken = [...avoid];
  for (const [id, look, size, count, color] of WHOLE_SPICES) {
    const spice = plating.garnishes.ingredients.find((ingredient) => ingredient.id === id);
    if (!spice) continue;
    const spots = scatter(plating.random, area, { count, size, to: 0.85, gap: 3, avoid: taken });
    plating.add(look, spice, spots, { color });
    taken.push(...spots);
  }
}

/** A pinch of a ground spice on each spot. */
export function dust(plating: Plating, spots: Spot[], spices?: Query): void {
  const { garnishes } = plating;
  const spice = spices
    ? (garnishes.findLast(spices) ?? garnishes.find(spices))
    : garnishes.find(...SPRINKLED.slice(0, 2));
  if (spice) plating.add('dust', spice, spots);
}

export function grindPepper(plating: Plating, area: Spot): void {
  const pepper = plating.garnishes.find('black-pepper');
  if (pepper) plating.add('fleck', pepper, scatter(plating.random, area, { count: 150, size: 2.8, to: 0.78, gap: 0 }));
}

/** Specks of the recipe's ground spices all over an area. */
export function season(plating: Plating, area: Spot): void {
  const count = 110 * (area.size / 350) ** 2 * (area.stretch ?? 1);
  for (const spice of SPRINKLED.flatMap((spices) => plating.garnishes.find(spices) ?? []).slice(0, 2))
    plating.add('fleck', spice, scatter(plating.random, area, { count, size: 3.2, to: 0.88, gap: 0 }));
}

/** Two sweeps of a spice, facing each other across a round dish. */
export function spiceArcs(plating: Plating, area: Spot, radius: number): void {
  const pinches = ring(plating.random, area, 14, radius, 27, Math.PI / 2);
  dust(
    plating,
    pinches.filter((_, index) => index % 7 < 3).map((pinch) => ({ ...pinch, stretch: 3.4 })),
  );
}

/** A few threads of saffron, on a pale dish that has it. */
export function saffron(plating: Plating, area: Spot): void {
  const threads = plating.garnishes.find('saffron');
  if (!threads) return;
  const spots = scatter(plating.random, shrunk(area, 0.55), { count: 16, size: 17, gap: 0 });
  plating.add('shred', threads, spots, { color: '#c8380e' });
}
