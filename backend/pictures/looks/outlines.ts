import type { ShapeHint } from '@core/recipe/picture-forms';

import * as maths from '../canvas/maths';

const { abs, atan2, cells, exp, insideBox, length, max, min, rounded, sin, smooth, sqrt, zigzag, TAU } = maths;

export interface Outline {
  /** The distance inside the edge, for a piece of radius 1; negative outside it. */
  inside: (u: number, v: number) => number;
  /** Half its width, how far in it takes to reach its full height, and that height. */
  wide: number;
  bevel: number;
  height: number;
  /** Cut into its top, as the turns of a coil are. */
  groove?: (u: number, v: number) => number;
}

const circle = (u: number, v: number): number => 1 - length(u, v);

/** The lesser of two distances, with the corner between them rounded. */
function meet(first: number, second: number, radius: number): number {
  return min(first, second) - max(0, radius - abs(first - second)) ** 2 / (4 * radius);
}

function lens(u: number, v: number, halfWidth: number): number {
  const radius = (1.1 + halfWidth * halfWidth) / (2 * halfWidth);
  return radius - length(u, sqrt(v * v + 0.004) + radius - halfWidth);
}

export const OUTLINES: Record<ShapeHint, Outline> = {
  ball: { inside: circle, wide: 1, bevel: 1, height: 0.85 },
  dome: { inside: circle, wide: 1, bevel: 1, height: 0.62 },
  disc: { inside: circle, wide: 1, bevel: 0.42, height: 0.32 },
  threads: { inside: circle, wide: 1, bevel: 0.42, height: 0.36 },
  ring: { inside: (u, v) => 0.35 - abs(length(u, v) - 0.65), wide: 1, bevel: 0.35, height: 0.33 },
  finger: { inside: (u, v) => insideBox(u, v, 1, 0.29, 0.22), wide: 0.3, bevel: 0.29, height: 0.27 },
  oval: { inside: (u, v) => (1 - length(u, v / (0.62 - 0.1 * u * u))) * 0.6, wide: 0.63, bevel: 0.6, height: 0.46 },
  boat: {
    inside: (u, v) => lens(u, v, 0.47),
    wide: 0.48,
    bevel: 0.16,
    height: 0.16,
    groove: (u, v) => 0.09 * smooth(0.12, 0.2, lens(u, v, 0.47)),
  },
  square: { inside: (u, v) => insideBox(u, v, 0.78, 0.78, 0.09), wide: 0.8, bevel: 0.2, height: 0.3 },
  diamond: {
    inside: (u, v) => (1.03 - sqrt(u * u + 0.001) - sqrt(v * v + 0.0004) / 0.58) * 0.5,
    wide: 0.6,
    bevel: 0.2,
    height: 0.32,
  },
  triangle: {
    inside: (u, v) => meet(u + 0.58, 0.56 - u * 0.5 - sqrt(v * v + 0.006) * 0.866, 0.16),
    wide: 1,
    bevel: 0.46,
    height: 0.3,
  },
  crescent: {
    inside: (u, v) => meet(1 - length(u, v - 0.42), length(u, v - 2.6) - 2.3, 0.14),
    wide: 0.62,
    bevel: 0.42,
    height: 0.34,
  },
  spiral: {
    inside: circle,
    wide: 1,
    bevel: 0.22,
    height: 0.34,
    groove: (u, v) => 0.15 * (1 - rounded(1.3 - 1.3 * zigzag(length(u, v) * 3.3 + atan2(v, u) / TAU))),
  },
};

/** Marks left by the cook's hands. Each returns how deep it cuts at a point that is `inside` the edge by so much. */
export const TRIMS = {
  /** A flat edge, pinched shut. */
  crimp(u, v, inside) {
    const edge = smooth(0.19, 0.1, inside) * smooth(0.3, 0.15, v);
    return edge * (0.05 + 0.04 * sin(atan2(v - 0.42, u) * 26 + inside * 22)) * rounded(inside / 0.06);
  },
  /** Three seams that meet in the middle. */
  seams: (u, v) => 0.06 * exp(-((zigzag((atan2(v, u) / TAU) * 3 + 0.5) * length(u, v)) ** 2) * 260),
  /** Gathered and twisted at the top. */
  pleats(u, v) {
    const out = length(u, v);
    return (
      0.11 * zigzag((atan2(v, u) / TAU) * 13 + out * 1.5) ** 2 * smooth(0.95, 0.35, out) +
      0.14 * smooth(0.16, 0.04, out)
    );
  },
  slashes: (u, v, inside) => 0.07 * smooth(0.62, 0.95, zigzag(u * 2.4 + v * 1.3)) * smooth(0.1, 0.26, inside),
  /** Pressed in a carved mould. */
  moulded(u, v) {
    const out = length(u, v);
    const flutes = zigzag((atan2(v, u) / TAU) * 16) ** 2 * smooth(0.3, 0.42, out);
    return 0.08 * max(flutes, smooth(0.07, 0, abs(out - 0.28))) * smooth(1, 0.85, out);
  },
  /** Piped through a star. */
  ridges: (_, v, inside) => 0.045 * zigzag(v * 8) * smooth(0, 0.08, inside),
  /** Pinched between the fingers along a skewer. */
  dents: (u, v, inside) => 0.035 * (1 + sin(u * 15 + v * 3)) * smooth(0, 0.12, inside),
  /** The last turn of a rolled leaf or sheet. */
  wrapped: (u, v) => 0.03 * ((((u * 0.9 + v * 1.1 + 9) % 1) + 1) % 1),
  lattice: (u, v, inside) =>
    0.014 * smooth(0.86, 1, max(zigzag((u + v) * 2.4), zigzag((u - v) * 2.4))) * smooth(0.06, 0.14, inside),
  /** A raised edge around a flat middle, as on a pizza. */
  rimmed: (_, __, inside) => 0.06 * smooth(0.08, 0.19, inside),
  fluted: (u, v, inside) =>
    0.08 * smooth(0.07, 0.13, inside) +
    0.022 * (1 + sin(atan2(v, u) * 34)) * smooth(0.13, 0.05, inside) * rounded(inside / 0.03),
  /** Pressed in a waffle iron. */
  pockets: (u, v, inside) =>
    0.1 * smooth(0.72, 0.52, max(zigzag(u * 3.6), zigzag(v * 3.6))) * smooth(0.06, 0.12, inside),
  /** Poked with the fingertips, as focaccia is. */
  dimples: (u, v, inside) => 0.07 * smooth(0.36, 0.05, cells(u * 3.4 + 9, v * 3.4 + 9)) * smooth(0.06, 0.16, inside),
  /** Cut into wedges. */
  sliced(u, v) {
    const fromCut = (1 - zigzag((atan2(v, u) / TAU) * 8)) * length(u, v) * 0.39;
    return 0.05 * smooth(0.016, 0.002, fromCut);
  },
} satisfies Record<string, (u: number, v: number, inside: number) => number>;

export type TrimName = keyof typeof TRIMS;
