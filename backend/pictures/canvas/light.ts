import type { View } from '../scene';
import type { Canvas } from './canvas';
import * as maths from './maths';
import { BlurredHeights, ShadowSweep } from './shadows';

const { abs, max, min, sin, smooth, sqrt } = maths;

/** Film's response: highlights roll off, and the middle tones gain a little contrast. */
const TONE_CURVE = Uint8Array.from({ length: 4096 }, (_, index) => {
  const linear = index / 1024;
  const value = (linear < 0.62 ? linear : 0.62 + 0.38 * Math.tanh((linear - 0.62) / 0.38)) ** (1 / 2.2);
  return 255 * (value + 0.34 * (value * value * (3 - 2 * value) - value)) + 0.5;
});

/** The byte that shows an amount of light. */
export function tone(light: number): number {
  return TONE_CURVE[light <= 0 ? 0 : light >= 3.99 ? 4095 : (light * 1024) | 0]!;
}

/** The slope between two steps. At a cliff it takes the gentler one, or every piece would have an outline. */
function slope(before: number, after: number, cliff: number): number {
  if (abs(before - after) <= cliff) return (before + after) / 2;
  return abs(before) < abs(after) ? before : after;
}

function hollowness(depth: number): number {
  return depth > 0 ? depth / (1 + depth) : 0;
}

interface Lighting {
  canvas: Canvas;
  shadows: ShadowSweep;
  near: BlurredHeights;
  wide: BlurredHeights;
  /** 1 when the window is beyond the dish, and -1 when it is on the viewer's side. */
  facing: number;
  shadowDepth: number;
  pixels: Uint8Array;
}

/** Lights the canvas from a window on the left and returns RGB bytes. */
export function light(canvas: Canvas, view: View): Uint8Array {
  const lighting: Lighting = {
    canvas,
    shadows: new ShadowSweep(canvas),
    near: new BlurredHeights(canvas, 7),
    wide: new BlurredHeights(canvas, 24),
    facing: view === 'above' ? 1 : -1,
    shadowDepth: view === 'above' ? 0.96 : 0.74,
    pixels: new Uint8Array(canvas.z.length * 3),
  };
  for (let step = 0; step < canvas.height; step++) {
    const row = lighting.facing > 0 ? step : canvas.height - 1 - step;
    lighting.shadows.advance(row);
    lighting.near.advance(row);
    lighting.wide.advance(row);
    lightRow(lighting, row);
  }
  return lighting.pixels;
}

function lightRow({ canvas, shadows, near, wide, facing, shadowDepth, pixels }: Lighting, row: number): void {
  const { width, height, scale, z: heights, color, material } = canvas;
  const reach = max(1, Math.round(2.4 * scale));
  const cliff = 2.4 / scale;
  const up = row > 0 ? width : 0;
  const down = row < height - 1 ? width : 0;
  const farUp = min(row, reach) * width;
  const farDown = min(height - 1 - row, reach) * width;
  const frameY = (row / height - 0.5) * facing;
  const shades = shadows.shade;
  const nearHeights = near.row;
  const wideHeights = wide.row;
  for (let column = 0, pixel = row * width; column < width; column++, pixel++) {
    const z = heights[pixel]!;
    const left = heights[column > 0 ? pixel - 1 : pixel]!;
    const right = heights[column < width - 1 ? pixel + 1 : pixel]!;
    const slopeX = slope(z - left, right - z, cliff) * scale;
    const slopeY = slope(z - heights[pixel - up]!, heights[pixel + down]! - z, cliff) * scale * facing;
    const normalZ = 1 / sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    const normalX = -slopeX * normalZ;
    const normalY = -slopeY * normalZ;

    const around =
      heights[pixel - min(column, reach)]! +
      heights[pixel + min(width - 1 - column, reach)]! +
      heights[pixel - farUp]! +
      heights[pixel + farDown]!;
    const hollow =
      0.6 * hollowness((around * 0.25 - z) * 0.4) +
      1.1 * hollowness((nearHeights[column]! - z) / 7) +
      1.25 * hollowness((wideHeights[column]! - z) / 24);
    const open = 1 / (1 + hollow * (2 + hollow * 2.2));

    const gloss = material[pixel * 4]! / 255;
    const soft = material[pixel * 4 + 1]! / 255;
    const metal = material[pixel * 4 + 2]! / 255;
    const red = color[pixel * 3]!;
    const green = color[pixel * 3 + 1]!;
    const blue = color[pixel * 3 + 2]!;

    const sun = 1 - shades[column]! * shadowDepth;
    const direct =
      max(0, (0.72 - 0.55 * normalX - 0.58 * normalY + 0.6 * (normalZ - 1)) / 1.12) * sun * (0.72 + 0.28 * open);
    // Light that enters food comes out on its shaded side, reddened.
    const glow = max(0, 0.6 - direct) * soft * 0.24 * (0.25 + 0.75 * open);
    const frameX = column / width - 0.5;
    const falloff = 1.06 - 0.26 * frameX - 0.2 * frameY - 0.5 * (frameX * frameX + frameY * frameY);
    const ambient = (0.13 + 0.13 * normalZ) * falloff;
    const key = 1.17 * falloff;
    const bounce = (1 - open) * soft;

    const mirrorX = 2 * normalZ * normalX - frameX * 0.22;
    const mirrorY = 2 * normalZ * normalY - frameY * 0.17;
    const mirrorZ = 2 * normalZ * normalZ - 1;
    const toWindow = -0.45 * mirrorX - 0.48 * mirrorY + 0.753 * mirrorZ;
    const toFill = 0.7 * mirrorX + 0.3 * mirrorY + 0.64 * mirrorZ;
    const glint = gloss * gloss * 0.62 * smooth(0.9 + 0.04 * gloss, 0.985, toWindow);
    const shine =
      (glint + gloss * 0.035 * smooth(0.6, 1, toWindow)) * sun * sun +
      0.003 +
      gloss * gloss * 0.03 * smooth(0.75, 1, toFill) * open;

    let outRed = red * (key * 1.03 * (direct + glow) + ambient * (1 + 0.4 * soft * red) * (open + bounce * red * 1.1));
    let outGreen =
      green * (key * (direct + glow * 0.72) + ambient * (1 + 0.3 * soft * green) * (open + bounce * green * 0.85));
    let outBlue = blue * (key * 0.96 * (direct + glow * 0.45) + ambient * (open + bounce * blue * 0.5));
    if (metal > 0) {
      const room =
        (0.16 + 0.24 * smooth(0.2, 1, mirrorZ) + 0.12 * sin(mirrorX * 7 + mirrorY * 4)) * open +
        (1.6 * smooth(0.68, 1, toWindow) ** 2 + 0.22 * smooth(0, 0.8, toWindow)) * sun +
        0.5 * smooth(0.7, 1, toFill) * open;
      outRed += (red * room - outRed) * metal;
      outGreen += (green * room - outGreen) * metal;
      outBlue += (blue * room - outBlue) * metal;
    }
    const highlight = shine * (1 - 0.7 * metal);
    pixels[pixel * 3] = tone(outRed + highlight);
    pixels[pixel * 3 + 1] = tone(outGreen + highlight * 0.97);
    pixels[pixel * 3 + 2] = tone(outBlue + highlight * 0.92);
  }
}
