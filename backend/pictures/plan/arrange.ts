import type { ShapeHint } from '@core/recipe/picture-forms';

import type { Spot } from '../scene';
import { grid, loosened, packed, ring, rows, shrunk, star, within } from './layouts';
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

/** Fills a well with pieces of one shape, in one of the ways that suit it. `bulk` is the radius of a ball of one. */
export function arrange(plating: Plating, well: Well, shape: ShapeHint, bulk: number): Spot[] {
  const { random } = plating;
  const size = bulk * REACH[shape];
  const isLong = shape === 'finger' || shape === 'boat' || shape === 'oval';
  const width = size * (shape === 'finger' ? 0.62 : shape === 'oval' ? 1.22 : 0.98);
  if (shape === 'diamond') return well.stretch ? grid(well, size * 2.14, size * 0.62, size, true) : star(well);
  const step = shape === 'square' ? 1.72 : shape === 'triangle' ? 1.7 : 2.06;
  if (well.boxy)
    return loosened(random, rows(well, size, step, isLong || shape === 'crescent' ? (width / size) * 1.08 : step), 0.1);
  if (shape === 'square')
    return loosened(random, grid({ ...well, size: well.size * 1.04 }, size * step, size * step, size), 0.12);
  if (isLong || shape === 'triangle' || shape === 'crescent') {
    const radius = 1 - (size * 0.95) / well.size;
    const count = Math.round(
      (Math.PI * 2 * radius * well.size * Math.sqrt(well.stretch ?? 1)) / (isLong ? width * 1.12 : size * 1.25),
    );
    const outer = ring(random, well, count, radius, size, shape === 'crescent' ? 0.6 : isLong ? 0.12 : 0);
    const middle =
      shape === 'finger'
        ? [-1, 0, 1].map((row) => within(well, 0, (row * width) / well.size, size))
        : packed(random, shrunk(well, 0.5), radius > 0.66 ? 3 : 1, size);
    return [...outer, ...middle];
  }
  const count = Math.max(3, Math.round((well.size / size) ** 2 * (well.stretch ?? 1) * 0.8));
  return packed(random, well, count, size);
}
