import type { Canvas } from '../canvas/canvas';
import { ramp, rgb, type Ink, type Ramp } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Cloth, Surface } from '../scene';

const { abs, floor, max, min, noise, rounded, sin, smooth, speck, zigzag, PI } = maths;

/** Sets the ink at a point of the table and returns its height, which stays below everything that stands on it. */
type Texture = (ink: Ink, colors: Ramp, x: number, y: number) => number;

const TEXTURES: Record<Surface['material'], Texture> = {
  wood(ink, colors, x, y) {
    const across = y + x * 0.06;
    const plank = floor(across / 215);
    const gap = smooth(0.972, 1, zigzag(across / 215));
    const rings = noise(x / 400 + plank, noise(x / 520 + plank * 9, across / 70) * 6 + across / 10);
    const fibre = noise(x / 60 + plank * 5, across / 2);
    ink.along(colors, 0.5 + 0.2 * rings + 0.15 * fibre + 0.12 * sin(plank * 4)).scale(1 - gap * 0.75);
    return fibre * 0.15 - gap * 2;
  },
  plaster(ink, colors, x, y) {
    const trowel = noise(x / 230, y / 230) + 0.4 * noise(x / 61 + y / 90, y / 61 - x / 90);
    ink.along(colors, 0.5 + trowel * 0.3 + speck(x / 1.5, y / 1.5) * 0.035);
    return smooth(0.05, 0.14, trowel) * 0.4;
  },
  marble(ink, colors, x, y) {
    const drift = noise(x / 330 + y / 500, y / 260) + 0.22 * noise(x / 60, y / 60) + 0.06 * noise(x / 14, y / 14);
    ink.along(
      colors,
      0.25 + drift * 0.15 + smooth(0.07, 0, abs(drift - 0.1)) * 0.4 + smooth(0.4, 0, abs(drift)) * 0.15,
    );
    return 0;
  },
  tiles(ink, colors, x, y) {
    const along = (x + y) / 170;
    const across = (x - y) / 170;
    const nearU = zigzag(along);
    const nearV = zigzag(across);
    const grout = smooth(0.945, 0.975, max(nearU, nearV));
    const star = min(max(1 - nearU, 1 - nearV), (2 - nearU - nearV) * 0.707);
    const ripple = noise(x / 50, y / 50);
    ink.along(colors, star < 0.26 ? 0.05 : 0.6 + speck(along, across) * 0.25 + ripple * 0.14);
    ink.mix(colors[0]!, star < 0.26 ? 0 : grout * 0.8);
    return ripple * 0.5 - (star < 0.26 ? 0 : grout);
  },
  slats(ink, colors, x, y) {
    const swell = rounded((1 - zigzag(y / 24)) * 2.2);
    ink.along(colors, 0.5 + speck(3, y / 24) * 0.2 + noise(x / 110, y / 3) * 0.15).scale(0.6 + 0.4 * swell);
    return swell * 1.5 - 1.5;
  },
  weave(ink, colors, x, y) {
    const along = (x + y) / 44;
    const across = (x - y) / 44;
    const over = (floor(along) + floor(across)) & 2;
    const swell = rounded((1 - zigzag(over ? along : across)) * 3);
    ink.along(colors, (over ? 0.35 : 0.55) + speck(along, across) * 0.1 + (1 - swell) * 0.4);
    return swell - 1;
  },
};

/** Fills whatever is still bare. It comes last, so that no time goes into the table under the dish. */
export function paintSurface(canvas: Canvas, surface: Surface): void {
  const { ink, width, height, scale, z: heights } = canvas;
  const texture = TEXTURES[surface.material];
  const colors = ramp(...surface.colors);
  const shift = canvas.offset() * 40;
  ink.gloss = 0.15;
  ink.soft = 0;
  ink.metal = 0;
  for (let row = 0, pixel = 0; row < height; row++) {
    for (let column = 0; column < width; column++, pixel++) {
      if (heights[pixel] === 0) canvas.put(pixel, texture(ink, colors, column / scale + shift, row / scale + shift));
    }
  }
}

/** How much of the second colour a cloth has at a point, measured from its middle. */
const WEAVES: Record<Cloth['weave'], (x: number, y: number) => number> = {
  striped: (_, y) => (abs(abs(y) - 161) < 11 || abs(abs(abs(y) - 161) - 22) < 2.5 ? 0.92 : 0),
  checked: (x, y) => (zigzag(x / 64) > 0.5 ? 0.45 : 0) + (zigzag(y / 64) > 0.5 ? 0.45 : 0),
  banded: (x, y) => {
    const band = abs(abs(y) - 140);
    return (band < 26 && zigzag(x / 52) * 26 > band) || abs(band - 36) < 3 ? 0.9 : 0;
  },
};

/** A napkin in loose folds, slipped under whatever has been painted. */
export function paintCloth(canvas: Canvas, cloth: Cloth): void {
  const { ink, z: heights } = canvas;
  const { size } = cloth.spot;
  const color = rgb(cloth.color);
  const stripe = rgb(cloth.stripe);
  const weave = WEAVES[cloth.weave];
  const shift = canvas.offset();
  ink.gloss = 0;
  ink.soft = 0.3;
  ink.metal = 0;
  canvas.visit(cloth.spot, 2, 1.12, (u, v, pixel) => {
    if (heights[pixel]! > 0) return;
    // The folds fan out from one end, as they do where a cloth has been gathered in the hand.
    const fold = noise((u * size) / 380 + shift, (v * size) / (58 + u * 9) + u * 0.7 + noise(u + shift, v) * 0.8);
    const crest = 1 - min(1, Math.sqrt(fold * fold + 0.006) * 1.7);
    const x = u * size + sin(v * 3 + shift) * 7;
    const y = v * size + fold * 15;
    const inside = min(size * 1.9 - abs(x), size - abs(y));
    if (inside < 0) return;
    const thread = speck(x / 9, y / 1.5) + speck(x / 1.5, y / 9);
    ink
      .set(color)
      .mix(stripe, weave(x, y))
      .scale(0.84 + crest * 0.2 + thread * 0.05);
    const hem = inside < 11 ? 1.4 * sin((inside / 11) * PI) : 0;
    canvas.put(pixel, 3 + crest * crest * 20 * (0.15 + 0.85 * smooth(0, 70, inside)) + hem);
  });
}
