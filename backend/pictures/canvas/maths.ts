/**
 * Per-pixel arithmetic. Modules copy what they need out of this one (`const { noise } = maths`), because tsx compiles
 * every use of an import into a getter call, which is far slower than the arithmetic itself.
 */
import { Random } from '../random';

export const { abs, atan2, cos, exp, floor, max, min, sin, sqrt, PI } = Math;
export const TAU = Math.PI * 2;
/** The height of a point that is not part of a shape. */
export const OUTSIDE = -1;

const MASK = 127;
const GRADIENTS = new Float32Array(128 * 128 * 2);
const gradientSource = new Random(7919);
for (let index = 0; index < GRADIENTS.length; index += 2) {
  const angle = gradientSource.angle();
  GRADIENTS[index] = cos(angle);
  GRADIENTS[index + 1] = sin(angle);
}

export function clamp(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/** Eases from 0 at `from` to 1 at `to`. Either may be the larger. */
export function smooth(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

export function length(x: number, y: number): number {
  return sqrt(x * x + y * y);
}

/** A triangle wave: 1 at whole numbers and 0 halfway between them. */
export function zigzag(value: number): number {
  return abs(value - floor(value) - 0.5) * 2;
}

/** A quarter circle: rises steeply from 0 and levels out at 1. */
export function rounded(share: number): number {
  return share >= 1 ? 1 : share <= 0 ? 0 : sqrt(share * (2 - share));
}

/** The distance inside a box with round corners; negative outside it. */
export function insideBox(x: number, y: number, halfWidth: number, halfDepth: number, corner: number): number {
  const overX = abs(x) - halfWidth + corner;
  const overY = abs(y) - halfDepth + corner;
  return corner - (overX > 0 && overY > 0 ? length(overX, overY) : max(overX, overY));
}

/** How far out a point lies in a round, oval or oblong area: 0 in the middle and 1 at the edge. */
export function outward(area: { stretch?: number; boxy?: boolean }, u: number, v: number): number {
  const stretch = area.stretch ?? 1;
  return area.boxy ? 1 - insideBox(u, v, stretch, 1, 0.2) : length(u / stretch, v);
}

/** Gradient noise, within about 1 either side of zero. */
export function noise(x: number, y: number): number {
  const column = floor(x);
  const row = floor(y);
  const u = x - column;
  const v = y - row;
  const left = (column & MASK) << 1;
  const right = ((column + 1) & MASK) << 1;
  const top = (row & MASK) << 8;
  const bottom = ((row + 1) & MASK) << 8;
  const easeU = u * u * (3 - 2 * u);
  const topLeft = GRADIENTS[top | left]! * u + GRADIENTS[top | left | 1]! * v;
  const topRight = GRADIENTS[top | right]! * (u - 1) + GRADIENTS[top | right | 1]! * v;
  const bottomLeft = GRADIENTS[bottom | left]! * u + GRADIENTS[bottom | left | 1]! * (v - 1);
  const bottomRight = GRADIENTS[bottom | right]! * (u - 1) + GRADIENTS[bottom | right | 1]! * (v - 1);
  const upper = topLeft + (topRight - topLeft) * easeU;
  return 1.7 * (upper + (bottomLeft + (bottomRight - bottomLeft) * easeU - upper) * v * v * (3 - 2 * v));
}

/** Three octaves of noise, each turned so that no grid shows. */
export function cloud(x: number, y: number): number {
  return (
    noise(x, y) +
    0.52 * noise(1.6 * x + 1.2 * y + 7.3, 1.6 * y - 1.2 * x + 3.1) +
    0.27 * noise(1.1 * x + 3.8 * y + 2.9, 1.1 * y - 3.8 * x + 9.7)
  );
}

/** One random value for each unit square: the cheapest texture, for grain that is about a pixel wide. */
export function speck(x: number, y: number): number {
  const column = floor(x);
  const row = floor(y);
  return GRADIENTS[(((row + (column >> 7) * 37) & MASK) << 8) | (((column + (row >> 7) * 53) & MASK) << 1)]!;
}

/** The distance to the nearest of scattered points, one to a unit square: blisters, pores and lumps. */
export function cells(x: number, y: number): number {
  const firstColumn = floor(x - 0.5);
  const firstRow = floor(y - 0.5);
  let nearest = 0.64;
  for (let row = firstRow; row <= firstRow + 1; row++) {
    for (let column = firstColumn; column <= firstColumn + 1; column++) {
      const index = ((row & MASK) << 8) | ((column & MASK) << 1);
      const offsetX = column + 0.5 + 0.33 * GRADIENTS[index]! - x;
      const offsetY = row + 0.5 + 0.33 * GRADIENTS[index ^ 155]! - y;
      nearest = min(nearest, offsetX * offsetX + offsetY * offsetY);
    }
  }
  return sqrt(nearest);
}
