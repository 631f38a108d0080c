import { browning, deepen, rgb, shades } from '../canvas/color';
import * as maths from '../canvas/maths';
import { FINISHES } from './finishes';
import type { Look } from './look';

const { abs, atan2, cells, exp, insideBox, length, max, min, noise, rounded, smooth, sqrt, zigzag, OUTSIDE, TAU } =
  maths;

const PITH = rgb('#f8f0cc');
const PALE_FLESH = rgb('#e9e6b4');
const SEEDS = rgb('#eab84a');
const STALK = rgb('#4f7a26');

function citrus(isWedge: boolean): Look {
  return (canvas, spot, color) => {
    const pulp = shades(deepen(color, 0.9));
    const shift = canvas.offset();
    canvas.stamp(spot, { gloss: 0.75, soft: 1, lift: 4, drape: true }, (u, side) => {
      const v = isWedge ? (side + 0.3) * 1.3 : side;
      const out = length(u, v);
      if (out > 1 || (isWedge && v < 0)) return OUTSIDE;
      const angle = atan2(v, u);
      const fromSkin = (1 - zigzag((angle / TAU) * 9 + noise(angle * 1.4, shift) * 0.12)) * out * 0.35;
      const sacs = noise(angle * (out * 6 + 9) + shift, out * 5);
      const flesh = min(
        smooth(0.008, 0.032, fromSkin),
        smooth(0.83, 0.79, out + 0.09 * exp(-fromSkin * 20)),
        smooth(0.07, 0.12, out),
      );
      canvas.ink
        .along(pulp, 0.5 + sacs * 0.4)
        .mix(PITH, 1 - flesh)
        .mix(color, smooth(0.89, 0.94, out));
      const ridge = isWedge ? 0.3 * (1 - v) * sqrt(1 - u * u) : 0;
      return 0.1 + ridge + flesh * sacs * 0.01 - smooth(0.93, 1, out) * 0.06;
    });
  };
}

const tomatoSlice: Look = (canvas, spot, color) => {
  const tones = shades(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.85, soft: 1, wobble: 0.15, lift: 3, drape: true }, (u, v) => {
    const out = length(u, v);
    if (out > 1) return OUTSIDE;
    const chamber = smooth(0.27, 0.2, length((out - 0.54) * 1.05, zigzag((atan2(v, u) / TAU) * 5) * out * 0.56));
    const seed = smooth(0.36, 0.22, cells(u * 8 + shift, v * 8)) * chamber;
    canvas.ink.along(tones, 0.2 + out * out * 0.35 + chamber * 0.55).mix(SEEDS, seed * 0.7);
    return 0.2 * rounded((1 - out) / 0.12) - chamber * 0.03 + seed * 0.015;
  });
};

/** A round cut with the skin's colour at its edge and pale flesh within. A finish browns the flesh. */
const slice: Look = (canvas, spot, color, { finish }) => {
  const { ink } = canvas;
  const shift = canvas.offset();
  const toasted = browning(rgb('#dcae5c'));
  const squash = canvas.random.between(1, 1.15);
  canvas.stamp(spot, { gloss: 0.7, soft: 0.9, wobble: 0.2, lift: 3, drape: !canvas.coat }, (u, v) => {
    const out = length(u, v * squash) + noise(u * 2 + shift, v * 2) * 0.025 + 0.025;
    if (out > 1) return OUTSIDE;
    const core = smooth(0.3, 0.12, length(out - 0.36, zigzag((atan2(v, u) / TAU) * 6) * 0.3));
    const bump = finish ? FINISHES[finish].paint(ink, toasted, (u + shift) * spot.size, v * spot.size, 1) : 0;
    if (!finish) ink.set(PALE_FLESH).mix(color, smooth(0.55, 0.95, out) * 0.4 + core * 0.3);
    if (!finish && canvas.coat) ink.mix(toasted[1]!, 0.4 + noise(u * 2 + shift, v * 2) * 0.35);
    ink.mix(color, smooth(0.85, 0.92, out));
    return max(0, 0.22 * rounded((1 - out) / 0.14) - core * 0.015 + (bump * 0.4) / spot.size);
  });
};

/** A round cut of one colour: carrot, banana, sausage, potato. */
const coin: Look = (canvas, spot, color) => {
  const tones = shades(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.65, soft: 0.9, wobble: 0.3, lift: 1, drape: !canvas.coat }, (u, v) => {
    const out = length(u, v * 1.18) + noise(u * 1.5 + shift, v * 1.5) * 0.05 + 0.04;
    if (out > 1) return OUTSIDE;
    const mottle = noise(u * 5 + shift, v * 5);
    canvas.ink.along(
      tones,
      0.46 + (shift % 1) * 0.16 + mottle * 0.16 - smooth(0.12, 0, abs(out - 0.42)) * 0.15 + smooth(0.8, 1, out) * 0.35,
    );
    return 0.26 * rounded((1 - out) / 0.2) + (mottle + 1) * 0.008;
  });
};

/** A segment of apple, mango, potato or tomato. */
const segment: Look = (canvas, spot, color, { finish }) => {
  const { ink } = canvas;
  const tones = finish ? browning(color) : shades(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.72, soft: 1, wobble: 0.12, lift: 3, drape: !canvas.coat, wide: 0.5 }, (u, v) => {
    const fromSkin = 1.15 - length(u, v - 0.72);
    const inside = min(fromSkin, length(u, v - 3.2) - 3);
    if (inside < 0) return OUTSIDE;
    const swell = rounded(inside / 0.16);
    if (finish) FINISHES[finish].paint(ink, tones, (u + shift) * spot.size, v * spot.size, swell);
    else ink.along(tones, 0.3 + noise(u * 7 + shift, v * 2) * 0.1 + smooth(0.14, 0.02, fromSkin) * 0.5);
    return swell * (0.16 + fromSkin * 0.25);
  });
};

const floret: Look = (canvas, spot, color) => {
  const tones = shades(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.4, soft: 0.7, lift: 2, long: 1.2, wide: 1.1 }, (u, v) => {
    const lobe = cells(u * 2.3 + shift, v * 2.3);
    const inside = 1.12 - length((u + 0.25) * 1.25, v) - lobe * 0.4;
    if (inside < 0) {
      const stem = insideBox(u - 0.6, v, 0.55, 0.2, 0.1);
      canvas.ink.along(tones, 0.05);
      return stem < 0 ? OUTSIDE : 0.3 * rounded(stem / 0.2);
    }
    const buds = cells(u * 10, v * 10 + shift);
    canvas.ink.along(tones, 0.2 + lobe * 0.3 + buds * 0.5);
    return max(0, 0.3 + 0.5 * rounded(inside / 0.7) - lobe * lobe * 0.2 - buds * 0.09);
  });
};

const mushroom: Look = (canvas, spot, color) => {
  const tones = browning(color);
  canvas.stamp(spot, { gloss: 0.6, soft: 0.8, wobble: 0.2, lift: 3, drape: true }, (u, v) => {
    const cap = min(1 - length(u, (v - 0.1) * 1.1), 0.28 - v + 0.12 * abs(u));
    const inside = max(cap, insideBox(u, v - 0.3, 0.28, 0.55, 0.12));
    if (inside < 0) return OUTSIDE;
    const gills = smooth(0.24, 0.08, length(abs(u) - 0.45, (v - 0.17) * 1.4));
    canvas.ink.along(tones, 0.12 + smooth(0.16, 0, inside) * 0.35 + gills * 0.55);
    return 0.2 * rounded(inside / 0.16) * (1 - gills * 0.3);
  });
};

const strawberry: Look = (canvas, spot, color) => {
  const tones = shades(color);
  canvas.stamp(spot, { gloss: 0.9, soft: 0.8, lift: 3, drape: true }, (u, v) => {
    const out = length(u, v / (0.78 - 0.24 * u));
    if (out > 1) return OUTSIDE;
    const pit = smooth(0.36, 0.1, length(zigzag((u + v) * 3.4), zigzag((u - v) * 3.4)) * 0.7);
    const hull = u + 0.62 + zigzag(v * 3.6) * 0.25 < 0;
    canvas.ink
      .along(tones, 0.55 + u * 0.25)
      .mix(SEEDS, pit * pit * 0.7)
      .mix(STALK, hull ? 1 : 0);
    return max(0, 0.66 * sqrt(1 - out * out) - pit * 0.025 + (hull ? 0.05 : 0));
  });
};

/** A round fruit or vegetable, seen from its stalk. */
const whole: Look = (canvas, spot, color) => {
  const tones = shades(color);
  canvas.stamp(spot, { gloss: 0.92, soft: 0.7, lift: spot.size * 0.2 }, (u, v) => {
    const out = length(u, v * 1.04);
    if (out > 1) return OUTSIDE;
    const calyx = out < 0.1 + 0.3 * zigzag((atan2(v, u) / TAU) * 5) ** 3;
    canvas.ink.along(tones, 0.35 + out * 0.25).mix(STALK, calyx ? 1 : 0);
    return 0.9 * sqrt(1 - out * out) - 0.1 * smooth(0.3, 0, out) + (calyx ? 0.04 : 0);
  });
};

/** An ear of maize, charred in patches. */
const cob: Look = (canvas, spot, color) => {
  const tones = browning(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.7, soft: 0.8, lift: 3, wide: 0.28 }, (u, v) => {
    const across = v / ((0.25 - u * 0.03) * rounded((1 - abs(u)) / 0.25) + 1e-6);
    if (abs(across) > 1) return OUTSIDE;
    const row = Math.asin(across) * 2.8 + 9;
    const along = u * 15 + Math.floor(row) * 0.4;
    const kernel = rounded((1 - max(zigzag(row), zigzag(along))) * 1.6);
    const char = smooth(0, 0.8, noise(Math.floor(along) / 4.3 + shift, Math.floor(row) / 2.3));
    canvas.ink.along(tones, 0.36 - kernel * 0.16 + char * kernel * 0.62);
    return 0.22 * sqrt(1 - across * across) + kernel * 0.018;
  });
};

export const PRODUCE = {
  cob,
  citrus: citrus(false),
  wedge: citrus(true),
  tomatoSlice,
  slice,
  coin,
  segment,
  floret,
  mushroom,
  strawberry,
  whole,
};
