import * as angle from '../canvas/angle';
import type { Canvas, Wall } from '../canvas/canvas';
import { deepen, rgb, shades, type Rgb } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Spot } from '../scene';
import { turnedWall, type Side } from './lathe';
import type { Look } from './look';

const { abs, cells, insideBox, length, max, noise, rounded, sin, smooth, sqrt, zigzag, OUTSIDE, PI } = maths;
const { sideLight } = angle;

const GLASS = rgb('#e9f1f0');
const GLINT: Rgb = { r: 1.6, g: 1.6, b: 1.55 };
const GOLD = rgb('#d8a848');
const CHINA = rgb('#f6f1e6');
const ENAMELS = ['#1f5f78', '#a8402c', '#2f6a55', '#27406e'].map(rgb);

interface Cup {
  /** Its height for a radius of 1, and its radius from foot (0) to lip (1). */
  height: number;
  profile: (up: number) => number;
  /** How far up it is filled. */
  level: number;
  china?: boolean;
  gilded?: boolean;
  handle?: boolean;
}

/** The window's reflection, which runs down any polished side. */
function streak(x: number): number {
  return smooth(0.11, 0.04, abs(x + 0.6)) * 0.34 + smooth(0.05, 0.01, abs(x - 0.8)) * 0.14;
}

function glassSide({ ink }: Canvas, cup: Cup, color: Rgb, clear: boolean): Side {
  const tones = shades(color);
  return (x, y, up) => {
    const edge = abs(x) ** 6;
    if (cup.gilded && (up > 0.975 || abs(up - 0.93) < 0.006)) {
      ink.set(GOLD).scale(0.7 + streak(x) * 3);
      return 1;
    }
    if (y < 0 || up > cup.level) {
      ink.set(GLASS);
      return 0.16 + edge * 0.45 + streak(x);
    }
    // A clear drink is a lens: dark at its edges and under its surface, and aglow low on the side away from the window.
    if (clear)
      ink.along(tones, 0.42 + up * 0.6 + edge * 0.5 - smooth(0.75, 0, length(x - 0.3, (up - 0.25) * 1.6)) * 0.5);
    else
      ink
        .along(tones, 0.36 + up * 0.14 + x * 0.2 + edge * 0.3 + noise(x * 16, up * 40) * 0.04)
        .scale(0.22 + sideLight(x, y) * 0.64);
    ink.mix(tones[0]!, smooth(cup.level - 0.035, cup.level, up) * 0.6);
    ink.mix(GLASS, smooth(0.075, 0.06, up) * (0.4 + 0.2 * sin(x * 9)) + smooth(0.955, 0.99, abs(x)) * 0.35);
    ink.mix(GLINT, streak(x) * smooth(0.05, 0.25, up) * 0.7);
    return 1;
  };
}

function chinaSide({ ink, random }: Canvas): Side {
  const enamel = random.pick(ENAMELS);
  const repeats = random.pick([2.2, 3.2, 4.5]);
  return (x, y, up) => {
    const band = abs(up - 0.66);
    const painted =
      y >= 0 && ((band < 0.13 && zigzag(Math.asin(x) * repeats) * 0.13 > band) || abs(band - 0.17) < 0.012);
    ink.set(up > 0.965 ? GOLD : painted ? enamel : CHINA);
    ink.scale(y < 0 ? sideLight(-x, -y) * 0.8 : sideLight(x, y) * (0.62 + 0.33 * smooth(0, 0.6, up)));
    ink.mix(GLINT, y < 0 ? 0 : streak(x) * 0.4);
    return 1;
  };
}

/** A loop on the right, stamped as a thin upright sheet whose wall has the loop cut out of it. */
function paintHandle(canvas: Canvas, spot: Spot, foot: number, cup: Cup): void {
  const { ink } = canvas;
  const middle = cup.height * 0.56;
  const radius = cup.height * 0.33;
  const wall: Wall = (x, _, z) => {
    const across = (length((x - spot.x) / spot.size - 0.98, (z - foot) / spot.size - middle) - radius + 0.08) / 0.08;
    ink.set(CHINA).scale(0.5 + 0.4 * sqrt(max(0, 1 - across * across)));
    return abs(across) < 1 ? 1 : 0;
  };
  canvas.stamp({ ...spot, z: foot }, { gloss: 0.6, wall, long: 1 + radius, wide: 0.035 }, (u) => {
    ink.set(CHINA);
    return u < 0.98 || u > 0.98 + radius ? OUTSIDE : middle + sqrt(radius * radius - (u - 0.98) ** 2);
  });
}

/** A cup or glass with its drink. The finish `holey` gives the drink a froth, and `glazed` makes it clear. */
function filled(cup: Cup): Look {
  return (canvas, placed, color, { finish }) => {
    const { ink } = canvas;
    const spot = { ...placed, turn: 0 };
    const foot = canvas.restingHeight(spot);
    const tones = shades(color);
    const froth = deepen(color, 0.45);
    const side = cup.china ? chinaSide(canvas) : glassSide(canvas, cup, color, finish === 'glazed');
    const wall = turnedWall(spot, foot, cup.height * spot.size, cup.profile, side);
    if (cup.handle) paintHandle(canvas, spot, foot, cup);
    canvas.stamp({ ...spot, z: foot }, { gloss: 0.9, soft: 1, wall }, (u, v) => {
      const out = length(u, v);
      if (out > 1) return OUTSIDE;
      if (out > 0.96) {
        ink.set(cup.gilded || cup.china ? GOLD : GLASS);
        return cup.height;
      }
      const bubbles = smooth(0.4, 0.2, cells(u * 14, v * 14));
      const foam =
        finish === 'holey' ? smooth(0.2, 0.95, out + noise(u * 3, v * 3) * 0.35) : smooth(0.86, 0.96, out) * 0.5;
      ink
        .along(tones, (finish === 'glazed' ? 0.85 - (u + v) * 0.2 : 0.5) + noise(u * 2, v * 2) * 0.1)
        .mix(froth, foam * (0.7 - bubbles * 0.3));
      ink.mix(GLASS, smooth(0.3, 0.16, length((u + 0.42) * 1.5, v + 0.25 + u * 0.4)) * 0.07);
      return cup.height * cup.level + foam * bubbles * 0.008;
    });
  };
}

const iceCube: Look = (canvas, spot) => {
  const { ink } = canvas;
  canvas.glaze(spot, 1, (u, v) => {
    const inside = insideBox(u, v, 0.85, 0.8, 0.25);
    if (inside < 0) return OUTSIDE;
    ink.mix(GLASS, 0.2 + smooth(0.22, 0, inside) * 0.35 + noise(u * 2 + spot.x, v * 2) * 0.12).gloss = 1;
    return rounded(inside / 0.3) * (0.42 + u * 0.14);
  });
};

const CUP_SHAPES = {
  tumbler: { height: 2.9, level: 0.92, profile: (up) => 0.8 + 0.2 * up },
  tulip: { height: 2.7, level: 0.92, profile: (up) => 0.56 + 0.44 * sin(Math.min(1, up * 1.15) * PI * 0.5) },
  teaGlass: {
    height: 2.6,
    level: 0.86,
    gilded: true,
    profile: (up) => 0.66 + 0.34 * smooth(0.42, 1.05, up) + 0.15 * sin(Math.min(1, up * 2) * PI),
  },
  jar: {
    height: 2.1,
    level: 0.94,
    profile: (up) => 0.88 + 0.12 * rounded(up * 8) - 0.07 * smooth(0.07, 0.02, abs(up - 0.88)),
  },
  mug: { height: 1.7, level: 0.9, china: true, handle: true, profile: (up) => 0.82 + 0.18 * rounded(up * 2.5) },
  finjan: { height: 1.35, level: 0.86, china: true, profile: (up) => 0.5 + 0.5 * up ** 0.65 },
} satisfies Record<string, Cup>;

export const CUPS = {
  tumbler: filled(CUP_SHAPES.tumbler),
  tulip: filled(CUP_SHAPES.tulip),
  teaGlass: filled(CUP_SHAPES.teaGlass),
  jar: filled(CUP_SHAPES.jar),
  mug: filled(CUP_SHAPES.mug),
  finjan: filled(CUP_SHAPES.finjan),
  iceCube,
};
