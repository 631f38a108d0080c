import { browning, shades } from '../canvas/color';
import * as maths from '../canvas/maths';
import { FINISHES } from './finishes';
import type { Look } from './look';

const { abs, cos, exp, insideBox, length, max, min, noise, rounded, sin, smooth, sqrt, OUTSIDE, TAU } = maths;

interface Pebble {
  /** Its width and height, for a length of 1. */
  wide: number;
  height: number;
  gloss: number;
  /** How much narrower one end is, how uneven its outline, and how deep its wrinkles. */
  taper?: number;
  ragged?: number;
  wrinkles?: number;
  /** Curves it like a cashew. */
  bend?: number;
  drape?: boolean;
}

/** Small rounded things differ only in their proportions. */
function pebble({ wide, height, gloss, taper = 0, ragged = 0, wrinkles = 0, bend = 0, drape }: Pebble): Look {
  return (canvas, spot, color) => {
    const tones = shades(color);
    const shift = canvas.offset();
    const tone = canvas.random.between(0.25, 0.68);
    const options = {
      gloss,
      soft: 0.75,
      wobble: 0.2,
      drape,
      long: 1 + ragged,
      wide: wide * (1 + ragged + taper) + bend,
    };
    canvas.stamp(spot, options, (u, v) => {
      const across = (v - bend * (u * u - 0.4)) / (wide * (1 - taper * u));
      let out = u * u + across * across;
      if (out > 1 + ragged * 2) return OUTSIDE;
      const mottle = noise(u * 1.5 + shift, across * 1.3);
      out *= 1 + ragged * 2 * mottle;
      if (out > 1) return OUTSIDE;
      const wrinkle = wrinkles === 0 ? 0 : noise(u * 2.2 + shift, across * 3.2) * wrinkles;
      canvas.ink.along(tones, tone + mottle * 0.2 - wrinkle * 2.5);
      return max(0, height * sqrt(1 - out) + wrinkle);
    });
  };
}

/** An irregular cut piece with flat sides and worn corners. */
function cut(gloss: number, height: number, roughness: number): Look {
  return (canvas, spot, color, { finish }) => {
    const { ink, random } = canvas;
    const tones = finish ? browning(color) : shades(color);
    const surface = finish && FINISHES[finish];
    const shift = canvas.offset();
    const tone = random.between(0.3, 0.62);
    const count = random.chance(0.5) ? 4 : 5;
    const sides = Array.from({ length: count }, (_, side) => {
      const angle = (side / count) * TAU + random.jitter(0.25);
      return { x: cos(angle), y: sin(angle), distance: random.between(0.66, 0.98) };
    });
    canvas.stamp(spot, { gloss: surface?.gloss ?? gloss, soft: 0.85, wobble: 0.28, long: 1.15, wide: 1.15 }, (u, v) => {
      let inside = 1.05 - length(u, v);
      for (const side of sides) {
        const toSide = side.distance - u * side.x - v * side.y;
        inside = min(inside, toSide) - max(0, 0.22 - abs(inside - toSide)) ** 2;
      }
      if (inside < -roughness) return OUTSIDE;
      const mottle = noise(u * 1.3 + shift, v * 1.3);
      inside += mottle * roughness;
      if (inside < 0) return OUTSIDE;
      const swell = rounded(inside / 0.42);
      if (!surface) ink.along(tones, tone + mottle * 0.2 + u * 0.16 + (1 - swell) * 0.12);
      const bump = surface ? surface.paint(ink, tones, (u + shift) * spot.size, v * spot.size, swell) : 0;
      return max(0, swell * height + mottle * roughness * 0.7 + bump / spot.size);
    });
  };
}

/** A long cut: a chip, a strip of pepper, a shred of cabbage. */
function strip(wide: number, bend: number, gloss: number): Look {
  return (canvas, spot, color, { finish }) => {
    const tones = finish ? browning(color) : shades(color);
    const shift = canvas.offset();
    const curve = canvas.random.jitter(bend);
    const tone = canvas.random.between(0.3, 0.6);
    canvas.stamp(
      spot,
      { gloss, soft: 0.9, wobble: 0.12, lift: spot.size * wide * 0.4, drape: !canvas.coat, wide: wide + bend },
      (u, v) => {
        const across = v - curve * (u * u - 0.4);
        const inside = insideBox(u, across, 1, wide * (1 - bend * u * u * 1.4), wide * 0.5);
        if (inside < 0) return OUTSIDE;
        const mottle = noise(u * 3 + shift, v * 7);
        const edge = smooth(wide * 0.6, 0, inside) * 0.16 + u ** 6 * 0.22;
        canvas.ink.along(tones, finish ? tone * 0.4 + mottle * 0.1 + edge : tone + mottle * 0.16);
        return wide * (1.2 * rounded(inside / (wide * 0.65)) + (mottle + 1) * 0.08);
      },
    );
  };
}

/** A slice with a hole: olive, chilli, spring onion, onion, squid. */
function hoop(thickness: number): Look {
  return (canvas, spot, color) => {
    const tones = shades(color);
    const squash = canvas.random.between(1, 1.25);
    canvas.stamp(spot, { gloss: 0.7, soft: 0.9, wobble: 0.15, lift: 2, drape: true }, (u, v) => {
      const across = (length(u, v * squash) - 1 + thickness) / thickness;
      if (abs(across) > 1) return OUTSIDE;
      canvas.ink.along(tones, 0.42 + across * 0.42);
      return thickness * 1.1 * rounded((1 - abs(across)) * 1.6);
    });
  };
}

/** A torn piece of toasted bread or pastry. */
const shard: Look = (canvas, spot, color) => {
  const tones = browning(color);
  const shift = canvas.offset();
  const skew = canvas.random.jitter(0.3);
  const tone = canvas.random.between(0.12, 0.32);
  canvas.stamp(spot, { gloss: 0.35, wobble: 0.22, lift: 4, drape: true, long: 1.25 }, (u, v) => {
    const mottle = noise(u * 2 + shift, v * 2) + 0.4 * noise(u * 6, v * 6 + shift);
    const inside = min(0.95 - abs(u + v * skew), 0.72 + u * skew * 0.6 - abs(v)) + mottle * 0.06;
    if (inside < 0) return OUTSIDE;
    canvas.ink.along(tones, tone + mottle * 0.17 + smooth(0.25, 0, inside) * 0.2);
    return 0.16 * rounded(inside / 0.14) + mottle * 0.045 + 0.06;
  });
};

const chickpea: Look = (canvas, spot, color) => {
  const tones = shades(color);
  const tone = canvas.random.between(0.3, 0.6);
  canvas.stamp(spot, { gloss: 0.55, soft: 0.8, long: 1.2, lift: -1 }, (u, v) => {
    const beak = u > 0 ? exp(-v * v * 14) * 0.17 : 0;
    const out = length(u, v * 1.06) / (1 + beak);
    if (out > 1) return OUTSIDE;
    const crease = exp(-v * v * 110) * smooth(-1, 0.6, u);
    canvas.ink.along(tones, tone + crease * 0.25 + v * 0.1);
    return max(0, 0.9 * sqrt(1 - out * out) - crease * 0.06);
  });
};

export const BITS = {
  bean: pebble({ wide: 0.66, height: 0.55, gloss: 0.75, bend: 0.14 }),
  pea: pebble({ wide: 0.94, height: 0.85, gloss: 0.68 }),
  lentil: pebble({ wide: 0.9, height: 0.45, gloss: 0.55 }),
  olive: pebble({ wide: 0.74, height: 0.72, gloss: 0.92 }),
  aril: pebble({ wide: 0.72, height: 0.7, gloss: 1, taper: 0.3, drape: true }),
  berry: pebble({ wide: 0.95, height: 0.85, gloss: 0.6, wrinkles: 0.03 }),
  seed: pebble({ wide: 0.52, height: 0.4, gloss: 0.4, taper: 0.3, drape: true }),
  almond: pebble({ wide: 0.54, height: 0.38, gloss: 0.5, taper: 0.35, wrinkles: 0.035, drape: true }),
  cashew: pebble({ wide: 0.36, height: 0.34, gloss: 0.4, bend: 0.6, drape: true }),
  walnut: pebble({ wide: 0.76, height: 0.45, gloss: 0.35, ragged: 0.2, wrinkles: 0.17, drape: true }),
  raisin: pebble({ wide: 0.66, height: 0.52, gloss: 0.75, ragged: 0.12, wrinkles: 0.09 }),
  fleck: pebble({ wide: 0.58, height: 0.2, gloss: 0.35, ragged: 0.5, wrinkles: 0.08, drape: true }),
  mince: pebble({ wide: 0.8, height: 0.62, gloss: 0.6, ragged: 0.32, wrinkles: 0.13 }),
  curd: pebble({ wide: 0.72, height: 0.42, gloss: 0.62, ragged: 0.3, wrinkles: 0.06 }),
  sliver: pebble({ wide: 0.2, height: 0.12, gloss: 0.6, ragged: 0.3, wrinkles: 0.04, bend: 0.35, drape: true }),
  pod: pebble({ wide: 0.25, height: 0.25, gloss: 0.7, taper: 0.55, wrinkles: 0.025, bend: 0.1 }),
  dice: cut(0.8, 0.62, 0.04),
  crumb: cut(0.18, 0.6, 0.14),
  chunk: cut(0.7, 0.66, 0.08),
  baton: strip(0.14, 0.06, 0.45),
  strip: strip(0.17, 0.3, 0.8),
  shred: strip(0.095, 0.35, 0.5),
  ring: hoop(0.27),
  hoop: hoop(0.125),
  quill: strip(0.11, 0.02, 0.15),
  shard,
  chickpea,
};
