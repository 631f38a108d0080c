import { outward } from '../canvas/maths';
import type { Random } from '../random';
import type { Spot } from '../scene';

const TAU = Math.PI * 2;

/** The spot at (u, v) of an area, in units of the area's size. `turn` is relative to the area's own. */
export function within(area: Spot, u: number, v: number, size: number, turn = 0): Spot {
  const cosine = Math.cos(area.turn) * area.size;
  const sine = Math.sin(area.turn) * area.size;
  return { x: area.x + u * cosine - v * sine, y: area.y + u * sine + v * cosine, size, turn: area.turn + turn };
}

/** The same area, smaller, and resting on whatever is there. */
export function shrunk(area: Spot, share: number): Spot {
  return { ...area, size: area.size * share, z: undefined };
}

export function distance(first: Spot, second: Spot): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export interface Scatter {
  count: number;
  size: number;
  /** The band of the area to use, from its middle (0) to its edge (1). */
  from?: number;
  to?: number;
  /** The least distance between two spots, as a multiple of their size. */
  gap?: number;
  avoid?: readonly Spot[];
}

/** Random spots that keep apart. It returns fewer than asked when there is no room. */
export function scatter(
  random: Random,
  area: Spot,
  { count, size, from = 0, to = 1, gap = 1.5, avoid = [] }: Scatter,
): Spot[] {
  const spots: Spot[] = [];
  const edge = Math.max(0.05, Math.min(to, 1 - (size * 0.75) / area.size));
  const reach = area.boxy ? 1 : edge;
  for (let attempt = 0; attempt < count * 30 && spots.length < count; attempt++) {
    const u = random.jitter((area.stretch ?? 1) * reach);
    const v = random.jitter(reach);
    const out = outward(area, u, v);
    if (out < from || out > edge) continue;
    const spot = within(area, u, v, size * random.between(0.82, 1.15), random.angle());
    if (gap > 0 && spots.some((other) => distance(spot, other) < size * gap)) continue;
    if (!avoid.some((other) => distance(spot, other) < other.size * 0.62 + size * 0.6)) spots.push(spot);
  }
  return spots;
}

/** Evenly around a circle, pointing outwards unless turned further. */
export function ring(random: Random, area: Spot, count: number, radius: number, size: number, turn = 0): Spot[] {
  const start = random.angle();
  return Array.from({ length: count }, (_, index) => {
    const angle = start + (index / count) * TAU;
    const u = Math.cos(angle) * radius * (area.stretch ?? 1);
    return within(
      area,
      u,
      Math.sin(angle) * radius,
      size * random.between(0.96, 1.04),
      angle + turn + random.jitter(0.07),
    );
  });
}

/** Close together in rings, from the edge inwards, so that the middle ones lie on top. */
export function packed(random: Random, area: Spot, count: number, size: number): Spot[] {
  const reach = Math.max(0.1, 1 - (size / area.size) * 0.92);
  if (count === 1 || (count <= 3 && reach * area.size < size * 0.62))
    return [within(area, 0, 0, size, random.jitter(0.5))];
  if (count <= 5) return ring(random, area, count, reach, size, 1.1);
  // Each ring holds about six fewer than the one around it.
  const outer = count <= 9 ? count - 1 : Math.round(Math.sqrt(12 * count) - 2.6);
  const share = size / area.size;
  const rest = shrunk(area, Math.max(reach - share * 1.85, reach * 0.42) + share * 0.92);
  const spots = [...ring(random, area, outer, reach, size, 1.1), ...packed(random, rest, count - outer, size)];
  return loosened(random, spots, 0.14);
}

/** Rows and columns that fill the area. Steps are in table units, and `stagger` shifts every other row by half. */
export function grid(area: Spot, stepU: number, stepV: number, size: number, stagger = false): Spot[] {
  const stretch = area.stretch ?? 1;
  const columns = Math.max(1, Math.floor((2 * area.size * stretch) / stepU));
  const rows = Math.max(1, Math.floor((2 * area.size - (stagger ? stepV : 0)) / stepV));
  const spots: Spot[] = [];
  for (let row = 0; row < rows; row++) {
    const inRow = columns - (stagger ? row % 2 : 0);
    for (let column = 0; column < inRow; column++) {
      const u = ((column - (inRow - 1) / 2) * stepU) / area.size;
      const v = ((row - (rows - 1) / 2) * stepV) / area.size;
      if (area.boxy || outward(area, u, v) < 1 - (size * 0.62) / area.size) spots.push(within(area, u, v, size));
    }
  }
  return spots;
}

/** Rows that fill an oblong exactly, with pieces of about `size`. One piece takes up `long` by `wide` of its radius. */
export function rows(area: Spot, size: number, long: number, wide: number): Spot[] {
  const length = 2 * area.size * (area.stretch ?? 1);
  const columns = Math.max(2, Math.round(length / (size * long)));
  const count = Math.max(2, Math.round((2 * area.size) / (size * wide)));
  const stepU = (length / columns) * 0.97;
  const stepV = ((2 * area.size) / count) * 0.97;
  return grid(area, stepU, stepV, Math.min(stepU / long, stepV / wide) * 1.03);
}

/** Side by side across the area, each lying at `turn`. */
export function abreast(random: Random, area: Spot, count: number, step: number, size: number, turn: number): Spot[] {
  return Array.from({ length: count }, (_, index) => {
    const offset = ((index - (count - 1) / 2) * step) / area.size;
    return within(
      area,
      -Math.sin(turn) * offset + random.jitter(0.03),
      Math.cos(turn) * offset,
      size,
      turn + random.jitter(0.05),
    );
  });
}

/** Diamonds in an eight-pointed star. */
export function star(area: Spot): Spot[] {
  const long = 0.255;
  const wide = long * 0.42;
  const places = [
    [1, 0],
    [2, 1],
    [2, -1],
    [3, 0],
  ] as const;
  return Array.from({ length: 8 }).flatMap((_, point) => {
    const arm = { ...area, turn: area.turn + (point * TAU) / 8 };
    return places.map(([along, across]) => ({
      ...within(arm, along * long * 1.07, across * wide * 1.07, long * area.size * 0.7),
      stretch: 1.4,
    }));
  });
}

/** Loosens a strict layout, as a hand would. */
export function loosened(random: Random, spots: Spot[], slack: number): Spot[] {
  return spots.map((spot) => ({
    ...spot,
    x: spot.x + random.jitter(spot.size * slack * 0.4),
    y: spot.y + random.jitter(spot.size * slack * 0.4),
    turn: spot.turn + random.jitter(slack),
  }));
}
