import type { Canvas } from './canvas';
import * as lighting from './light';

const { tone } = lighting;
const { abs, ceil, max, min } = Math;

/** What an angled view does to depth and to height. */
export const FORESHORTENING = 0.72;
export const STANDING = Math.sqrt(1 - FORESHORTENING ** 2);
/** The depth of table that an angled view takes in, with some to spare for what stands at its near edge. */
export const ANGLED_DEPTH = 1300;
/** Grooves in the table lie below zero, and would leave a gap at the top of the frame. */
const TABLE_RELIEF = 4;
/** A drop of more table units than this is a side, not a slope. */
const CLIFF = 5;

/** The colour around a pixel, averaged along its row so that a speck does not become a streak. */
function groundAt({ z: heights, scale }: Canvas, lit: Uint8Array, pixel: number): number[] {
  const beside = Array.from({ length: 41 }, (_, step) => pixel + Math.round((step - 20) * 2.5 * scale));
  const level = beside.filter((other) => abs(heights[other]! - heights[pixel]!) < CLIFF);
  return [0, 1, 2].map(
    (channel) => level.reduce((total, other) => total + lit[other * 3 + channel]!, 0) / level.length,
  );
}

/** Redraws a lit canvas as seen from the front, far rows first, filling each drop with its wall. */
export function viewAtAngle(canvas: Canvas, lit: Uint8Array, frameHeight: number): Uint8Array {
  const { width, height, scale, z: heights, material, walls, ink } = canvas;
  const out = new Uint8Array(width * frameHeight * 3);
  const paintedTo = new Int32Array(width);
  for (let row = 0; row < height - 1; row++) {
    for (let column = 0, pixel = row * width; column < width; column++, pixel++) {
      const z = heights[pixel]!;
      const drop = z - heights[pixel + width]!;
      const top = row * FORESHORTENING - (z + TABLE_RELIEF) * scale * STANDING;
      const span = FORESHORTENING + drop * scale * STANDING;
      const wall = drop > CLIFF ? walls[material[pixel * 4 + 3]! - 1] : undefined;
      const ground = wall && groundAt(canvas, lit, min(height - 1, row + 4) * width + column);
      const end = min(frameHeight, ceil(top + span));
      for (let line = max(0, ceil(top)); line < end; line++) {
        const down = (line - top) / span;
        const target = (line * width + column) * 3;
        if (wall && ground) {
          // The table under a tapering glass was never painted, so the ground at its foot stands in for it.
          if (line >= paintedTo[column]!) out.set(ground, target);
          const opacity = wall(column / scale, row / scale, z - drop * down);
          out[target]! += (tone(ink.r) - out[target]!) * opacity;
          out[target + 1]! += (tone(ink.g) - out[target + 1]!) * opacity;
          out[target + 2]! += (tone(ink.b) - out[target + 2]!) * opacity;
          continue;
        }
        // A side without a wall keeps the colour of its top and darkens as it turns under.
        const nearer = drop > CLIFF ? 0 : down;
        const dimming = drop > CLIFF ? 1 - 0.32 * down * down : 1;
        for (let channel = 0; channel < 3; channel++) {
          const own = lit[pixel * 3 + channel]!;
          out[target + channel] = (own + (lit[(pixel + width) * 3 + channel]! - own) * nearer) * dimming;
        }
      }
      paintedTo[column] = max(paintedTo[column]!, end);
    }
  }
  return out;
}

/** The light on an upright side whose outward direction is (x, y), with y towards the viewer. */
export function sideLight(x: number, y: number): number {
  return 0.42 + 0.66 * max(0, 0.12 - 0.62 * x + 0.68 * y);
}
