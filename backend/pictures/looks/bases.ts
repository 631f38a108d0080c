import { ramp, rgb, shades, type Rgb } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Look } from './look';

const {
  abs,
  atan2,
  cells,
  cloud,
  cos,
  exp,
  max,
  min,
  noise,
  outward,
  rounded,
  sin,
  smooth,
  speck,
  sqrt,
  OUTSIDE,
  PI,
  TAU,
} = maths;

const OIL = ramp('#e6c846', '#cfa81a', '#a88c12');
const RICE_WHITE = rgb('#fbf3dd');

/** A mound of rice, bulgur or couscous, grain by grain. `gauge` is half a grain's length. */
const grains: Look = (canvas, spot, color, { gauge = 12, rise = 1 }) => {
  const { ink, random } = canvas;
  const { size, stretch = 1 } = spot;
  const floor = spot.z ?? canvas.restingHeight(spot);
  const mound = (out: number): number => size * 0.22 * rise * (1 - out * out);
  const tones = shades(color);
  const girth = gauge > 6 ? 3.3 : gauge * 0.8;
  // Long rice takes its colour in streaks, while short grains are cooked through in it.
  const streaks = gauge > 10 && color.r > 0.66 && color.b < 0.25 ? min(0.6, color.g * 1.15) : 0.08;
  canvas.stamp({ ...spot, z: floor }, { gloss: 0, soft: 1 }, (u, v) => {
    const out = outward(spot, u, v);
    ink.along(tones, 0.55);
    return out < 0.94 ? max(0, mound(out) - 4 + noise(u * 8, v * 8) * 3) / size : OUTSIDE;
  });
  ink.gloss = 0.42;
  const count = (size * size * stretch * 4.4) / (gauge * girth);
  const beads = Math.ceil(((gauge - girth) * 2) / 1.7);
  for (let grain = 0; grain < count; grain++) {
    const u = random.jitter(1.06 * stretch);
    const v = random.jitter(1.06);
    const out = outward(spot, u, v);
    if (out > 0.96 + 0.035 * noise(u * 5, v * 5) + (grain % 70 === 0 ? 0.07 : 0)) continue;
    const x = spot.x + (u * cos(spot.turn) - v * sin(spot.turn)) * size;
    const y = spot.y + (u * sin(spot.turn) + v * cos(spot.turn)) * size;
    const z = floor + max(1, mound(out) + random.between(-2, 6) + noise(x / 44, y / 44) * 8);
    const turn = noise(x / 30, y / 30) * 2 + random.jitter(1.3);
    const tilt = random.jitter(0.25);
    const patch = noise(x / 80 + 9, y / 80) + random.jitter(0.55);
    ink.along(tones, 0.38 + patch * 0.26).mix(RICE_WHITE, smooth(0.35, -0.6, patch) * streaks);
    if (streaks > 0.5 && patch > 0.62) ink.stain(color, 0.9);
    for (let bead = 0; bead <= beads; bead++) {
      const along = (bead / beads) * 2 - 1;
      const offset = along * (gauge - girth);
      canvas.bead(
        x + cos(turn) * offset,
        y + sin(turn) * offset,
        z + tilt * offset,
        girth * (1 - 0.28 * along * along),
      );
    }
  }
};

/** The colour of the fat that rises from a sauce: its own, warmer and clearer. */
function fatOf({ r, g, b }: Rgb): Rgb {
  const warmth = max(r, g);
  return { r: warmth * 0.75 + 0.2, g: g * 0.62 + warmth * 0.08 + 0.03, b: b * 0.15 };
}

/** A level liquid. `rise` is its roughness: near 0 for cream, 1 for a blended soup, more for porridge. */
const liquid: Look = (canvas, spot, color, { rise = 1 }) => {
  const tones = shades(color);
  const shift = canvas.offset();
  const body = min(1, rise);
  canvas.stamp(spot, { gloss: 0.74, soft: 0.9, long: (spot.stretch ?? 1) * 1.04, wide: 1.04 }, (u, v) => {
    const out = outward(spot, u, v);
    if (out > 1.04) return OUTSIDE;
    const x = u * spot.size;
    const y = v * spot.size;
    const ripple = noise(x / 22 + shift, y / 22) + 0.45 * noise(x / 8, y / 8 + shift);
    const swell = noise(x / 95 + shift, y / 95);
    // The ladle leaves rings that die away towards the rim.
    const wake = noise(out * 8 + swell * 0.7 + shift, u * 1.1 + v * 0.7) * body;
    const fleck = speck(x / 2.2, y / 2.2) * 0.04;
    canvas.ink.along(
      tones,
      0.38 +
        swell * 0.1 -
        wake * 0.13 +
        out ** 4 * 0.14 +
        (ripple * 0.07 + fleck + smooth(0.9, 1.02, out) * 0.3) * body,
    );
    const relief = ripple * rise * 0.8 + swell * (3 + rise * 1.5) + wake * 4.5;
    return max(0, 8 + relief * smooth(1.02, 0.85, out) + smooth(0.94, 1.04, out) * 3) / spot.size;
  });
};

/** A clear stock: darkest where it is deepest, with beads of fat drifting in shoals. */
const broth: Look = (canvas, spot, color) => {
  const tones = shades(color);
  const fat = fatOf(tones[0]!);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.95, soft: 1, long: 1.04, wide: 1.04 }, (u, v) => {
    const out = outward(spot, u, v);
    if (out > 1.04) return OUTSIDE;
    const shoal = noise(u * 3 + shift, v * 3);
    const bead = smooth(0, 0.09, 0.12 + shoal * 0.3 + out * 0.1 - cells(u * 13 + shift, v * 13));
    canvas.ink.along(tones, 0.88 - out ** 3 * 0.6 + shoal * 0.1 - u * 0.08).mix(fat, bead * 0.55);
    return (8 + bead * 1.1 + shoal + smooth(0.95, 1.04, out) * 3) / spot.size;
  });
};

/** A thick sauce that fills its vessel: pulpy where it stands proud, with fat in its hollows and a dark edge. */
const sauce: Look = (canvas, spot, color) => {
  const { ink } = canvas;
  const tones = shades(color);
  const fat = fatOf(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.78, soft: 0.85, long: (spot.stretch ?? 1) * 1.04, wide: 1.04 }, (u, v) => {
    const out = outward(spot, u, v);
    if (out > 1.04) return OUTSIDE;
    const x = u * spot.size;
    const y = v * spot.size;
    const swell = cloud(x / 70 + shift, y / 70);
    const pooled = smooth(-0.28, -0.52, swell - smooth(0.8, 0.97, out) * 0.3);
    const lump = max(0, 0.62 - cells(x / 30 + swell * 0.6, y / 30 + shift)) * smooth(-0.4, 0.5, swell);
    const pulp = noise(x / 8, y / 8) * (1 - pooled);
    ink.along(tones, 0.62 - swell * 0.12 - lump * 0.7 + pulp * 0.1 + smooth(0.6, 0.8, pulp) * 0.4);
    ink.mix(fat, pooled * 0.5).scale(1 - smooth(0.92, 1.02, out + swell * 0.04) * 0.45);
    ink.gloss += pooled * 0.2;
    return (7 + (max(swell, -0.4) * 5.5 + lump * 11 + pulp * 0.5) * smooth(1.02, 0.88, out)) / spot.size;
  });
};

/** A spoonful or a spread of anything thick. It levels what lies under it, and stains a little way beyond its edge. */
const dollop: Look = (canvas, spot, color, { rise = 1, finish }) => {
  const { ink } = canvas;
  const tones = shades(color);
  const shift = canvas.offset();
  const roughness = finish === 'smooth' ? 0.3 : 1;
  const isSpread = rise < 0.3;
  const level = canvas.restingHeight(spot) + (isSpread ? 2 : 6);
  canvas.glaze(spot, 1.3, (u, v) => {
    if (outward(spot, u, v) > 1.3) return OUTSIDE;
    const x = u * spot.size;
    const y = v * spot.size;
    const swell = cloud(x / 48 + shift, y / 48);
    const out = outward(spot, u, v) + (noise(u * 2.2 + shift, v * 2.2) + swell * 0.5) * (isSpread ? 0.035 : 0.13);
    const cover = smooth(isSpread ? 1.02 : 1.15, isSpread ? 0.98 : 0.9, out);
    if (cover === 0) return OUTSIDE;
    const lump = max(0, 0.6 - cells(x / 26 + swell * 0.5, y / 26)) * roughness * smooth(-0.4, 0.4, swell);
    const pulp = noise(x / 7, y / 7) * roughness;
    const beneath = ink.copy();
    ink.along(tones, 0.52 + (swell * 0.2 - lump * 0.5) * roughness + pulp * 0.08).mix(beneath, (1 - cover) ** 2);
    ink.gloss = 0.78;
    ink.soft = 0.9;
    const top = level + rounded(1 - out) * spot.size * 0.22 * rise - canvas.under;
    return (
      (max(0, max(top, 2) + swell * 3 * (0.4 + 0.6 * roughness) + lump * 10 + pulp * 0.25) * smooth(1.02, 0.84, out)) /
      spot.size
    );
  });
};

/** A dip swept into a spiral with the back of a spoon. An extra is the oil that stands in its furrow. */
const dip: Look = (canvas, spot, color, { extras = [], rise = 1 }) => {
  const { ink } = canvas;
  const tones = shades(color);
  const shift = canvas.offset();
  const turns = canvas.random.between(1.9, 2.9);
  const unit = spot.size / 340;
  canvas.stamp(spot, { gloss: 0.45, soft: 0.9, long: 1.07, wide: 1.07 }, (u, v) => {
    const out = outward(spot, u, v) + noise(u * 2.6 + shift, v * 2.6) * 0.025;
    if (out > 1.03) return OUTSIDE;
    const ridge = abs(sin((out * turns + atan2(v, u) / TAU) * PI));
    const outer = smooth(0.2, 0.42, out);
    const texture = cloud(u * 15 + shift, v * 15);
    const drag = noise(out * 46, u * 2 + v * 2);
    let z =
      14 +
      outer * (ridge * 29 + out * out * 8 + drag * 0.35) +
      texture * 0.9 * rise -
      smooth(0.92, 1.03, out) ** 2 * 36;
    ink.along(tones, 0.66 - ridge * outer * 0.24 + texture * 0.07 * rise + speck(u * 170, v * 170) * 0.03);
    const level = 27 + out * 4 + noise(u * 2.2 + 4, v * 2.2) * 4;
    const depth = level - z;
    if (extras.length > 0 && depth > -1 && out < 0.86) {
      ink
        .mix(OIL[0]!, smooth(-1, 2, depth) * 0.6)
        .mix(OIL[1]!, smooth(0, 7, depth) * 0.8)
        .mix(OIL[2]!, smooth(6, 16, depth) * 0.5);
      ink.gloss = 1;
      z = max(z, level - 2.6 + 2.6 * exp(-max(0, depth) / 3) + texture * 0.7 * smooth(0, 4, depth));
    }
    return (max(0, z) * unit) / spot.size;
  });
};

/** A coarse mash heaped with a spoon, with a hollow at its middle. `rise` is how coarse it is. */
const mash: Look = (canvas, spot, color, { rise = 1 }) => {
  const tones = shades(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.62, soft: 0.9, long: 1.08, wide: 1.08 }, (u, v) => {
    const swell = cloud(u * 4 + shift, v * 4);
    const out = outward(spot, u, v) + swell * 0.035;
    if (out > 1.01) return OUTSIDE;
    const lump = (0.5 - cells(u * 13 + swell, v * 13 + shift)) * rise;
    const pulp = noise(u * 42, v * 42) * rise;
    canvas.ink.along(tones, 0.5 - lump * 0.45 + noise(u * 17 + shift, v * 17) * 0.2 * rise + pulp * 0.1 - swell * 0.1);
    const heap = rounded((1.01 - out) / 0.45) * 44 - smooth(0.4, 0.1, out) * 20;
    return max(0, heap + swell * 8 + lump * 9 + pulp * 0.8) / 350;
  });
};

/** The shaded body of a heap, so that the plate does not show between the pieces on it. */
const bed: Look = (canvas, spot, color, { rise = 1 }) => {
  const tones = shades(color);
  canvas.stamp(spot, { gloss: 0.5, soft: 0.8 }, (u, v) => {
    const lumps = noise(u * 9, v * 9);
    const out = outward(spot, u, v) + lumps * 0.05;
    if (out > 0.92) return OUTSIDE;
    canvas.ink.along(tones, 0.72 + lumps * 0.25);
    return sqrt(1 - out / 0.92) * 0.13 * rise + lumps * 0.008 + 0.008;
  });
};

export const BASES = { grains, liquid, broth, sauce, dollop, dip, mash, bed };
