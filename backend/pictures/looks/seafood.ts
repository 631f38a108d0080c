import { browning, rgb, shades } from '../canvas/color';
import * as maths from '../canvas/maths';
import { FINISHES } from './finishes';
import type { Look } from './look';

const { abs, atan2, clamp, cloud, insideBox, length, max, noise, rounded, sin, smooth, sqrt, zigzag, OUTSIDE, PI } =
  maths;

const BELLY = rgb('#eadfc6');
const FLESH = rgb('#f8ecd2');
const PUPIL = rgb('#2a211c');
const SHELL = shades(rgb('#2b2a35'));
const NORI = rgb('#1c2418');

type Segment = readonly [fromU: number, fromV: number, toU: number, toV: number, girth: number, tip: number];

/** One side of a crab: the arm, the claw and its two fingers, then three legs of two joints each. */
const CRAB_LIMBS: Segment[] = [
  [0.35, -0.12, 0.64, -0.36, 0.07, 0.08],
  [0.62, -0.4, 0.42, -0.62, 0.09, 0.12],
  [0.4, -0.68, 0.12, -0.74, 0.06, 0.015],
  [0.38, -0.57, 0.15, -0.6, 0.05, 0.015],
  [0.4, 0.02, 0.76, -0.04, 0.06, 0.05],
  [0.76, -0.04, 0.97, 0.18, 0.05, 0.015],
  [0.36, 0.12, 0.7, 0.22, 0.06, 0.05],
  [0.7, 0.22, 0.84, 0.5, 0.05, 0.015],
  [0.26, 0.2, 0.54, 0.42, 0.06, 0.05],
  [0.54, 0.42, 0.56, 0.7, 0.05, 0.015],
];

/** A whole fish, scored and roasted, with its head at -1. */
const fish: Look = (canvas, spot, color) => {
  const { ink } = canvas;
  const tones = browning(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.78, soft: 0.4, lift: 4, drape: true, wide: 0.46 }, (u, side) => {
    const v = side - 0.05 * u * u;
    const along = (u + 1) / 1.78;
    const girth = along < 1 ? 0.31 * sin(PI * (along * 0.94) ** 0.72) ** 0.85 : 0;
    const patch = cloud(u * 7 + shift, v * 7);
    if (!(abs(v) < girth)) {
      const tail = u > 0.7 && abs(v) < 0.05 + (u - 0.72) * 0.75 && u < 0.89 + abs(v) * 0.55;
      const spines = zigzag(tail ? (v / (u - 0.6)) * 9 : (u + abs(v)) * 24);
      const fin = v < 0 ? 0.085 * rounded(1 - abs(u + 0.02) / 0.48) : 0.07 * rounded(1 - abs(u - 0.33) / 0.17);
      if (!tail && !(abs(v) < girth + fin * (0.75 + 0.25 * spines))) return OUTSIDE;
      ink.along(tones, 0.52 + spines * 0.2 + patch * 0.14);
      return 0.012 + spines * 0.006;
    }
    const across = v / girth;
    const gill = u + 0.5 + v * v * 2.2;
    const scales = gill > 0 ? zigzag(u * 24 + zigzag(v * 17) * 0.5) : 0.5;
    const score =
      smooth(0.8, 0.94, zigzag(u * 4.4 + v * 1.7 - v * v * 3)) *
      smooth(0.85, 0.55, abs(across)) *
      smooth(0.04, 0.1, gill) *
      smooth(0.52, 0.44, u);
    const lid = smooth(0.022, 0, abs(gill));
    ink.along(tones, 0.36 - across * 0.17 + patch * 0.27 + scales * 0.08 + lid * 0.35 + smooth(0, 0.3, score) * 0.25);
    ink.mix(BELLY, smooth(0.3, 1, across) * 0.3).mix(FLESH, smooth(0.4, 0.9, score) * 0.6);
    const eye = length(u + 0.79, v + 0.04);
    ink.mix(BELLY, smooth(0.038, 0.03, eye) * 0.35).mix(PUPIL, smooth(0.024, 0.016, eye) * 0.85);
    ink.mix(PUPIL, smooth(0.009, 0.002, abs(v - 0.02 - (u + 1) * 0.2)) * smooth(-0.86, -0.9, u) * 0.7);
    return max(
      0,
      0.02 + girth * 0.5 * sqrt(1 - across * across) - score * 0.022 - lid * 0.008 + scales * 0.002 + patch * 0.006,
    );
  });
};

const fillet: Look = (canvas, spot, color, { finish = 'seared' }) => {
  const { ink } = canvas;
  const tones = browning(color);
  const { gloss, paint } = FINISHES[finish];
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss, soft: 0.8, lift: 3, drape: !canvas.coat, long: 1.1, wide: 0.62 }, (u, v) => {
    // Thick at the shoulder, and tapering towards the tail.
    const across = v + 0.1 * u * u - 0.04;
    const inside =
      insideBox(u + v * 0.3, across, 0.93, 0.38 - u * 0.13, 0.24) + noise(u * 2.4 + shift, v * 2.4) * 0.045;
    if (inside < 0) return OUTSIDE;
    const swell = rounded(inside / 0.17);
    const bump = paint(ink, tones, (u + shift) * spot.size, v * spot.size, swell * 0.8);
    const flake = finish === 'crumbed' ? 0 : smooth(0.72, 1, zigzag(u * 5 + sqrt(v * v + 0.01) * 4 + bump * 0.06));
    ink.mix(FLESH, flake * 0.4 * smooth(3, -2, bump) + smooth(0.75, 0.3, swell) * (finish === 'crumbed' ? 0 : 0.3));
    return max(0, swell * 0.2 - flake * 0.02 + (bump * 0.6) / spot.size);
  });
};

const shrimp: Look = (canvas, spot, color) => {
  const tones = shades(color);
  canvas.stamp(spot, { gloss: 0.8, soft: 1, lift: 4, drape: !canvas.coat }, (u, v) => {
    const along = (atan2(v, u) + 2.5) / 5.1;
    if (along < 0 || along > 1) return OUTSIDE;
    const tail = smooth(0.8, 0.98, along);
    const girth = (0.36 - along * 0.28 + tail * 0.17) * rounded(along / 0.09);
    const across = (length(u, v) - 0.62) / girth;
    if (abs(across) > 1 || along > 0.95 + abs(across) * 0.06) return OUTSIDE;
    const joint = smooth(0.6, 1, zigzag(along * 8)) * (1 - tail);
    canvas.ink
      .along(tones, 0.6 + across * 0.3 + joint * 0.35 + tail * 0.5)
      .mix(FLESH, smooth(0.4, -0.8, across) * 0.6 * (1 - tail) * (1 - joint));
    return max(0, girth * (1 - tail * 0.6) * sqrt(1 - across * across) - joint * 0.03) + 0.05;
  });
};

/** An open mussel or clam. */
const shell: Look = (canvas, spot, color) => {
  const tones = shades(color);
  canvas.stamp(spot, { gloss: 0.9, soft: 0.4, lift: 6, wobble: 0.12, drape: true, wide: 0.72 }, (u, v) => {
    const out = length(u, v / (0.54 - 0.2 * u));
    if (out > 1) return OUTSIDE;
    const meat = length((u + 0.12) / 0.6, v / 0.33) + noise(u * 6, v * 6) * 0.1;
    canvas.ink.along(meat < 1 ? tones : SHELL, meat < 1 ? meat * 0.8 : out * out);
    return meat < 1 ? 0.1 + 0.2 * rounded(1 - meat) : 0.05 + 0.22 * out ** 3;
  });
};

/** The distance inside a tapering limb that runs from one point to another. */
function limb(u: number, v: number, [fromU, fromV, toU, toV, girth, tip]: Segment): number {
  const runU = toU - fromU;
  const runV = toV - fromV;
  const along = clamp(((u - fromU) * runU + (v - fromV) * runV) / (runU * runU + runV * runV));
  return girth + (tip - girth) * along - length(u - fromU - runU * along, v - fromV - runV * along);
}

/** A whole crab, facing -v. */
const crab: Look = (canvas, spot, color) => {
  const tones = shades(color);
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss: 0.8, soft: 0.5, lift: 4, drape: true }, (side, v) => {
    const u = abs(side);
    const shell = 1 - length(u / 0.52, v / (0.36 - u * 0.12));
    let leg = -1;
    for (const segment of CRAB_LIMBS) leg = max(leg, limb(u, v, segment));
    if (shell < 0 && leg < 0) return OUTSIDE;
    const mottle = cloud(side * 7 + shift, v * 7);
    canvas.ink.along(tones, 0.45 + mottle * 0.22 + max(0, shell) * 0.4).mix(FLESH, smooth(0.7, 1, length(u, v)) * 0.35);
    return shell > 0 ? 0.08 + 0.2 * rounded(shell) + mottle * 0.008 : 0.1 * rounded(leg / 0.1);
  });
};

/** The seaweed around a slice of sushi roll. */
const noriBand: Look = (canvas, spot) => {
  canvas.stamp(spot, { gloss: 0.55, soft: 0.1 }, (u, v) => {
    const out = length(u, v) + noise(u * 2 + spot.x, v * 2) * 0.02 + 0.02;
    canvas.ink.set(NORI);
    return out > 1 ? OUTSIDE : out > 0.88 ? 0.56 : 0.4;
  });
};

export const SEAFOOD = { fish, fillet, shrimp, shell, crab, noriBand };
