import { browning, deepen } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Look } from './look';

const { abs, atan2, cells, clamp, cloud, length, noise, outward, rounded, smooth, speck, zigzag, OUTSIDE, TAU } = maths;

/** Cream stirred once into a soup. */
const swirl: Look = (canvas, spot, color) => {
  const shift = canvas.offset();
  canvas.glaze(spot, 1, (u, v) => {
    const out = length(u, v);
    if (out > 1) return OUTSIDE;
    const drift = noise(u * 2.4 + shift, v * 2.4);
    const arm = zigzag(out * 2.7 + atan2(v, u) / TAU + drift * 0.12);
    const cream = smooth(0.62 + 0.22 * noise(u * 3, v * 3 + shift), 0.97, arm) * smooth(1, 0.7, out);
    canvas.ink.mix(color, cream * 0.88);
    return cream * 0.005;
  });
};

/** A thin stream poured to and fro. */
const drizzle: Look = (canvas, spot, color) => {
  const shift = canvas.offset();
  canvas.glaze(spot, 1, (u, v) => {
    const out = outward(spot, u, v);
    if (out > 1) return OUTSIDE;
    const lane = (u * spot.size) / 84 + noise(u * 1.7 + shift, v * 1.3) * 0.7;
    const width = (0.2 + 0.1 * noise(u * 5, v * 4 + shift)) * smooth(1, 0.8, out);
    const inside = 1 - (1 - zigzag(lane)) / (width + 1e-4);
    if (inside < 0) return OUTSIDE;
    canvas.ink.mix(color, smooth(0, 0.2, inside)).gloss = 0.92;
    return (rounded(inside) * 4) / spot.size;
  });
};

/** A drop or a pool of oil or syrup, through which the food still shows. */
const pool: Look = (canvas, spot, color) => {
  const shift = canvas.offset();
  const tint = deepen(color, 0.45);
  canvas.glaze(spot, 1.3, (u, v) => {
    const inside = 1 - outward(spot, u, v) + noise(u * 1.3 + shift, v * 1.3) * 0.25;
    if (inside < 0) return OUTSIDE;
    const depth = smooth(0, 0.3, inside);
    canvas.ink.stain(tint, depth * 0.7).mix(color, depth * 0.45).gloss = 1;
    return (rounded((inside * spot.size) / 9) * 2) / spot.size;
  });
};

/** A ground spice, cocoa or icing sugar, even over an oblong and thickest in the middle of a circle. */
const dust: Look = (canvas, spot, color) => {
  const tint = deepen(color, 0.4);
  const shift = canvas.offset();
  canvas.glaze(spot, 1, (u, v) => {
    const x = u * spot.size;
    const y = v * spot.size;
    const density =
      smooth(1, spot.boxy ? 0.8 : 0.1, outward(spot, u, v)) * (0.85 + 0.35 * noise(x / 26 + shift, y / 26));
    const cover = clamp((density * 1.05 - 0.5 - noise(x / 2.3 + shift, y / 2.3) * 0.75) * 3) * smooth(0, 0.08, density);
    canvas.ink.stain(tint, Math.min(1, cover + density * 0.7)).mix(color, cover * 0.8 + density * 0.12).gloss *=
      1 - cover;
    return (cover * 0.4) / spot.size;
  });
};

/** The distance between the cuts of a tray: across a square, and along and across a diamond. */
export const PORTION = { square: 168, long: 250, wide: 150 };

/** Cuts a baked sheet into squares or diamonds, each of which swells between the cuts. */
const scored: Look = (canvas, spot, color, { shape }) => {
  const crumb = deepen(color, 0.6);
  const gap = browning(color)[3]!;
  canvas.glaze(spot, 1, (u, v) => {
    if (outward(spot, u, v) > 1 || canvas.ink.soft < 0.3) return OUTSIDE;
    const x = u * spot.size + noise(u * 3, v * 3) * 3;
    const y = v * spot.size;
    const fromCut =
      shape === 'diamond'
        ? Math.min(zigzag(x / PORTION.long + y / PORTION.wide), zigzag(x / PORTION.long - y / PORTION.wide)) * 64
        : (Math.min(zigzag(x / PORTION.square), zigzag(y / PORTION.square + 0.5)) * PORTION.square) / 2;
    canvas.ink.mix(crumb, smooth(14, 3, fromCut) * 0.55).mix(gap, smooth(3.2, 1.5, fromCut) * 0.8);
    return (rounded((fromCut - 2) / 16) * 12 * smooth(1, 0.95, outward(spot, u, v))) / spot.size;
  });
};

/** Sauce tossed through whatever lies there. It spares the vessel, which is the only thing that is not soft. */
const tossed: Look = (canvas, spot, color) => {
  const { ink } = canvas;
  const shift = canvas.offset();
  const thick = deepen(color, 1.25);
  const tint = deepen(color, 0.3);
  canvas.glaze(spot, 1.1, (u, v) => {
    if (ink.soft < 0.5 || outward(spot, u, v) > 1.1) return OUTSIDE;
    const patch = cloud(u * 6 + shift, v * 6);
    const speckle = smooth(0.4, 0.7, noise(u * 48, v * 48) + patch * 0.3);
    ink
      .stain(tint, 0.8)
      .mix(color, clamp(0.55 + patch * 0.36))
      .mix(thick, speckle * 0.7).gloss = 0.75;
    return (speckle * 0.7) / spot.size;
  });
};

/** Cheese melted over whatever lies there. `rise` is how much of it is covered. */
const melt: Look = (canvas, spot, color, { rise = 1 }) => {
  const { ink } = canvas;
  const tones = browning(color);
  const shift = canvas.offset();
  canvas.glaze(spot, 1.1, (u, v) => {
    const out = outward(spot, u, v);
    if (out > 1.1) return OUTSIDE;
    const x = u * spot.size;
    const y = v * spot.size;
    const patch = cloud(x / 78 + shift, y / 78);
    const thickness = patch * 0.6 + rise * 0.75 - 0.35 - smooth(0.82, 1.08, out) * 1.3;
    if (thickness < 0) return OUTSIDE;
    const bubble =
      smooth(0.5, 0.05, cells(x / 33 + patch * 0.5, y / 33 + shift)) * smooth(-0.1, 0.6, noise(x / 60, y / 60 + shift));
    const under = ink.copy();
    ink
      .along(tones, 0.17 + abs(patch) * 0.12 + bubble * 0.55 + speck(x / 2, y / 2) * 0.01)
      .mix(under, smooth(0.22, 0, thickness));
    ink.gloss = 0.75;
    return (smooth(0, 0.4, thickness) * 4 + bubble * 2.5) / spot.size;
  });
};

export const DRESSINGS = { swirl, drizzle, pool, dust, scored, tossed, melt };
