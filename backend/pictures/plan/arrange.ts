import type { ShapeHint } from '@core/recipe/picture-forms';

import type { Spot } from '../scene';
import { grid, loosened, packed, ring, rows, scatter, shrunk, star, within } from './layouts';
import type { Plating, Well } from './plating';

/** How large a piece of each shape is beside a ball, for the same amount of food. */
export const REACH: Record<ShapeHint, number> = {
  ball: 1,
  dome: 1.1,
  disc: 1.16,
  threads: 1.16,
  ring: 1.28,
  spiral: 1.4,
  square: 1.25,
  oval: 1.42,
  triangle: 1.6,
  crescent: 1.6,
  diamond: 1.55,
  finger: 1.7,
  boat: 2,
};

/** The room that a piece needs across a row, as a multiple of its radius. Shapes that are left out are as wide as long. */
const WIDTHS: Partial<Record<ShapeHint, number>> = { finger: 0.66, oval: 1.3, boat: 1.05, crescent: 1.1 };

/** The numbers of circles that fill a circle neatly, each with the share of its radius that one takes. */
const NEAT_PACKINGS = [
  [7, 0.33],
  [12, 0.25],
  [14, 0.232],
  [19, 0.205],
  [27, 0.168],
] as const;

/** Long or pointed pieces around the rim, with one or three in the middle. */
function sunburst({ random }: Plating, well: Well, shape: ShapeHint, size: number): Spot[] {
  const radius = 1 - (size * 0.95) / well.size;
  const step = size * (shape === 'triangle' ? 1.6 : shape === 'crescent' ? 1.25 : WIDTHS[shape]! * 1.15);
  const count = Math.round((Math.PI * 2 * radius * well.size * Math.sqrt(well.stretch ?? 1)) / step);
  const outer = ring(random, well, count, radius, size, shape === 'crescent' || shape === 'triangle' ? 0.6 : 0.12);
  if (shape === 'boat') return outer;
  if (shape !== 'finger') return [...outer, ...packed(random, shrunk(well, 0.5), radius > 0.7 ? 3 : 1, size)];
  return [...outer, ...[-1, 0, 1].map((row) => within(well, 0, (row * size * 0.62) / well.size, size))];
}

/** Fingers stacked like logs, on a slant. */
function logPile({ random }: Plating, well: Well, size: number): Spot[] {
  const slanted = { ...well, turn: well.turn + (well.stretch ? 0 : random.pick([-0.6, 0.6, 1.1])) };
  const length = well.stretch ? size : well.size * 0.44;
  const lower = grid({ ...slanted, size: well.size * 1.02 }, length * 2.02, length * 0.6, length);
  const upper = [-1.5, -0.5, 0.5, 1.5].map((row) => within(slanted, 0, (row * length * 0.62) / well.size, length));
  return [...loosened(random, lower, 0.06), ...loosened(random, upper, 0.16)];
}

/** Squares on a round plate: three by three if they are large, and otherwise five by five without the corners. */
function squares(well: Well, size: number): Spot[] {
  const places = size > 96 ? [-1, 0, 1] : [-2, -1, 0, 1, 2];
  const step = size > 96 ? 0.52 : 0.37;
  return places.flatMap((row) =>
    places
      .filter((column) => Math.abs(row * column) < 4)
      .map((column) => within(well, column * step, row * step, (step * well.size) / 1.68)),
  );
}

/** Tipped onto the plate as they came from the pan. */
function heap({ random }: Plating, well: Well, shape: ShapeHint, size: number): Spot[] {
  const count = Math.round(((well.size / size) ** 2 * (well.stretch ?? 1) * 1.25) / (WIDTHS[shape] ?? 1.5));
  const rim = ring(random, well, count, 1 - (size * 0.8) / well.size, size, 1);
  return [
    ...loosened(random, rim, 0.25),
    ...scatter(random, shrunk(well, 0.72), { count: count * 0.55, size, gap: 0.8 }),
  ];
}

/** Fills a well with pieces of one shape, in one of the ways that suit it. `bulk` is the radius of a ball of one. */
export function arrange(plating: Plating, well: Well, shape: ShapeHint, bulk: number): Spot[] {
  const { random } = plating;
  const size = bulk * REACH[shape];
  if (shape === 'diamond')
    return well.stretch ? grid({ ...well, size: well.size * 1.1 }, size * 2.14, size * 0.62, size, true) : star(well);
  const step = shape === 'square' || shape === 'triangle' ? 1.72 : 2.06;
  if (well.boxy) return loosened(random, rows(well, size, step, WIDTHS[shape] ?? step), 0.1);
  if (shape === 'square') return loosened(random, squares(well, size), 0.12);
  if (shape === 'finger' && !well.stretch && random.chance(0.7)) return logPile(plating, well, size);
  if (shape in WIDTHS || shape === 'triangle') {
    // Dark fingers in a heap are not a pretty sight, and heaped crescents read as a knot.
    const mayHeap =
      shape !== 'boat' &&
      shape !== 'crescent' &&
      !(shape === 'finger' && ['brown', 'dark'].includes(plating.brief.color ?? ''));
    return mayHeap && random.chance(0.45) ? heap(plating, well, shape, size) : sunburst(plating, well, shape, size);
  }
  const misfit = (share: number): number => Math.abs(share * well.size - size);
  const [count, share] = NEAT_PACKINGS.reduce((best, packing) =>
    misfit(packing[1]) < misfit(best[1]) ? packing : best,
  );
  return packed(random, well, count, well.size * share * Math.sqrt(well.stretch ?? 1));
}
