import { rgb, type Ink, type Ramp } from '../canvas/color';
import * as maths from '../canvas/maths';

const { abs, cells, clamp, cloud, noise, smooth, speck, zigzag } = maths;

export interface Finish {
  gloss: number;
  soft: number;
  /** How uneven it makes an outline. */
  ragged: number;
  /**
   * Sets the ink from a browning ramp and returns a bump. `x`, `y` and the bump are in table units, so that a texture
   * is as fine on a loaf as on a bite. `crown` is 0 at the foot of the piece and 1 at its top.
   */
  paint: (ink: Ink, tones: Ramp, x: number, y: number, crown: number) => number;
}

const SUGAR = rgb('#fdfaf3');

function seared(ink: Ink, tones: Ramp, x: number, y: number, crown: number): number {
  const patch = cloud(x / 30, y / 24);
  const grain = noise(x / 5, y / 8);
  ink.along(tones, 0.13 + crown * 0.18 + patch * 0.2 + grain * 0.09 + smooth(0.05, 0.75, patch) * 0.34 * crown);
  return patch * 2.6 + grain * 0.8;
}

/** What cooking does to a surface. */
export const FINISHES = {
  seared: { gloss: 0.72, soft: 0.4, ragged: 0.07, paint: seared },
  grilled: {
    gloss: 0.7,
    soft: 0.4,
    ragged: 0.05,
    paint(ink, tones, x, y, crown) {
      const bump = seared(ink, tones, x, y, crown);
      const bar = smooth(0.55, 0.85, zigzag((x + y * 0.55) / 52) + bump * 0.035) * smooth(0.6, 0.9, crown);
      ink.mix(tones[3]!, bar * 0.75).mix(tones[4]!, bar * bar * 0.5);
      return bump - bar * 1.4;
    },
  },
  /** Red meat cooked until its fibres part. */
  braised: {
    gloss: 0.7,
    soft: 0.4,
    ragged: 0.07,
    paint(ink, tones, x, y, crown) {
      const patch = cloud(x / 44, y / 36);
      const fibre = abs(noise(x / 60, y / 9 + patch * 0.7));
      ink.along(tones, 0.34 + crown * 0.16 + patch * 0.26 - fibre * 0.44);
      return patch * 4.5 + fibre * 2.6;
    },
  },
  crumbed: {
    gloss: 0.35,
    soft: 0.5,
    ragged: 0.05,
    paint(ink, tones, x, y, crown) {
      const crumb = 0.5 - cells(x / 7, y / 7);
      const patch = noise(x / 28, y / 28);
      ink.along(tones, 0.23 + crown * 0.17 + patch * 0.2 - crumb * 0.28 + speck(x / 2, y / 2) * 0.05);
      return crumb * 3 + patch * 2 + noise(x / 12, y / 12) * 1.5;
    },
  },
  fried: {
    gloss: 0.58,
    soft: 0.6,
    ragged: 0.025,
    paint(ink, tones, x, y, crown) {
      const patch = cloud(x / 52, y / 52);
      const blister = smooth(0.42, 0.05, cells(x / 12, y / 12)) * smooth(-0.3, 0.4, patch);
      ink.along(tones, 0.17 + crown * 0.15 + patch * 0.17 + blister * 0.14 + smooth(0.5, 0.1, crown) * 0.24);
      return blister * 1.4 + patch * 1.8;
    },
  },
  glazed: {
    gloss: 0.95,
    soft: 0.8,
    ragged: 0.04,
    paint(ink, tones, x, y, crown) {
      const patch = cloud(x / 40, y / 40);
      ink.along(tones, 0.17 + crown * 0.19 + patch * 0.15);
      return patch * 1.5 + noise(x / 6, y / 6) * 0.22;
    },
  },
  baked: {
    gloss: 0.55,
    soft: 0.6,
    ragged: 0.02,
    paint(ink, tones, x, y, crown) {
      const patch = cloud(x / 70, y / 55);
      ink.along(tones, smooth(0.35, 1, crown) * (0.48 + patch * 0.16) + speck(x / 1.6, y / 1.6) * 0.03);
      ink.gloss *= 0.4 + 0.6 * clamp(crown);
      return patch * 1.3 + noise(x / 5, y / 9) * 0.16;
    },
  },
  /** From a fierce oven or an iron dome. */
  blistered: {
    gloss: 0.2,
    soft: 0.5,
    ragged: 0.035,
    paint(ink, tones, x, y) {
      const swell = cloud(x / 74, y / 74);
      const heat = smooth(-0.55, 0.45, noise(x / 90, y / 90));
      const blister = smooth(0.62, 0.05, cells(x / 58 + swell * 0.35, y / 58 + swell * 0.25)) * heat;
      const freckle = smooth(0.4, 0.05, cells(x / 19 + swell * 0.5, y / 19)) * smooth(-0.1, 0.7, swell);
      const grain = noise(x / 5, y / 5);
      ink.along(tones, 0.13 + swell * 0.13 + heat * 0.1 + (blister * 0.66 + freckle * 0.3) * (1 + grain * 0.3));
      return swell * 4.6 + blister * 10 + freckle * 2 + grain * 0.25;
    },
  },
  /** Dough folded with fat and fried on an iron, so that it parts in thin, shining leaves. */
  laminated: {
    gloss: 0.68,
    soft: 0.7,
    ragged: 0.04,
    paint(ink, tones, x, y) {
      const swell = cloud(x / 95, y / 70);
      const leaf = swell * 2.2 - Math.floor(swell * 2.2);
      const toast = smooth(-0.1, 0.75, cloud(x / 58 + 5, y / 50) + swell * 0.5);
      ink.along(tones, 0.17 + toast * 0.42 + (1 - leaf) * 0.1);
      return swell * 3 + leaf * 3.2 + toast * 2.5;
    },
  },
  /** Set in a pan: pancakes and omelettes. */
  griddled: {
    gloss: 0.42,
    soft: 0.7,
    ragged: 0.025,
    paint(ink, tones, x, y, crown) {
      const patch = cloud(x / 80, y / 80);
      const lace = smooth(0.5, 0, abs(noise(x / 17 + patch, y / 17)));
      ink.along(tones, 0.08 + smooth(0.6, 1, crown) * (0.2 + patch * 0.14 + lace * (0.09 + patch * 0.12)));
      return patch * 2.2 + lace * 0.5;
    },
  },
  holey: {
    gloss: 0.4,
    soft: 0.9,
    ragged: 0.015,
    paint(ink, tones, x, y, crown) {
      const patch = noise(x / 45, y / 45);
      const hole = smooth(0.36 + patch * 0.12, 0.14, cells(x / 15, y / 15)) * smooth(0.7, 1, crown);
      ink.along(tones, 0.22 + patch * 0.09 + hole * 0.25 + smooth(0.8, 0.3, crown) * 0.2);
      return patch - hole * 3.5;
    },
  },
  /** Cheese or white sauce, browned in the oven. */
  gratin: {
    gloss: 0.72,
    soft: 0.8,
    ragged: 0.03,
    paint(ink, tones, x, y, crown) {
      const patch = cloud(x / 85, y / 85);
      const bubble = smooth(0.65, 0.05, cells(x / 44 + patch * 0.7, y / 44 - patch * 0.5)) * smooth(-0.6, 0.7, patch);
      ink.along(
        tones,
        0.23 + patch * 0.2 + smooth(0.98, 0.6, crown) * 0.3 + bubble * 0.38 + noise(x / 6, y / 6) * 0.07 * bubble,
      );
      return patch * 3 + bubble * 4;
    },
  },
  sandy: {
    gloss: 0.14,
    soft: 0.6,
    ragged: 0.018,
    paint(ink, tones, x, y, crown) {
      const patch = noise(x / 34, y / 34);
      const crack = smooth(0.1, 0, abs(patch)) * smooth(-0.2, 0.4, noise(x / 50, y / 50));
      const grain = noise(x / 3, y / 3);
      ink.along(tones, 0.56 - clamp(crown) * 0.31 + patch * 0.1 + grain * 0.05 + crack * 0.12);
      return patch * 1.5 + grain * 0.4 - crack * 1.6;
    },
  },
  /** Semolina or batter that has drunk syrup. */
  soaked: {
    gloss: 0.75,
    soft: 0.8,
    ragged: 0.01,
    paint(ink, tones, x, y, crown) {
      const grain = noise(x / 3.4, y / 3.4);
      const patch = noise(x / 45, y / 45);
      ink.along(tones, 0.05 + smooth(0.6, 1, crown) * (0.33 + patch * 0.16) + grain * 0.07);
      return grain * 0.5 + patch;
    },
  },
  powdered: {
    gloss: 0.04,
    soft: 0.9,
    ragged: 0.02,
    paint(ink, tones, x, y, crown) {
      const drift = noise(x / 22, y / 22);
      const grain = speck(x / 1.5, y / 1.5);
      ink.along(tones, 0.26).mix(SUGAR, smooth(0.5, 1.1, crown + drift * 0.22 + grain * 0.14) * 0.92);
      return drift * 0.8 + grain * 0.12;
    },
  },
  /** Steamed dough, peeled vegetables, set cream. */
  smooth: {
    gloss: 0.62,
    soft: 1,
    ragged: 0.02,
    paint(ink, tones, x, y) {
      const patch = noise(x / 48, y / 30);
      ink.along(tones, 0.2 + patch * 0.09);
      return patch * 1.3 + noise(x / 11, y / 11) * 0.22;
    },
  },
  /** A cooked leaf or a vegetable's skin. */
  wrinkled: {
    gloss: 0.85,
    soft: 0.5,
    ragged: 0.03,
    paint(ink, tones, x, y) {
      const patch = noise(x / 44, y / 30);
      const vein = smooth(0.12, 0, abs(noise(x / 22 + y / 30, y / 60) + patch * 0.3));
      ink.along(tones, 0.24 + patch * 0.14).mix(tones[0]!, vein * 0.5);
      return patch * 1.8 + vein * 0.6 + noise(x / 7, y / 13) * 0.4;
    },
  },
  /** Sheets of filo or puff pastry, which show as steps at the edge. */
  flaky: {
    gloss: 0.72,
    soft: 0.65,
    ragged: 0.012,
    paint(ink, tones, x, y, crown) {
      const patch = cloud(x / 52, y / 30);
      const torn = smooth(0.28, 0.33, patch) + smooth(0.62, 0.66, patch);
      const leaves = zigzag(crown * crown * 5 + patch * 0.4) * smooth(1, 0.9, crown);
      ink.along(
        tones,
        0.1 + smooth(0.8, 1, crown) * 0.31 + patch * 0.16 + noise(x / 90, y / 90) * 0.1 - torn * 0.15 + leaves * 0.2,
      );
      return abs(noise(x / 26, y / 11)) * 1.5 - torn * 1.5 + patch - leaves * 1.2;
    },
  },
  threads: {
    gloss: 0.66,
    soft: 0.8,
    ragged: 0.015,
    paint(ink, tones, x, y) {
      const patch = noise(x / 60, y / 60);
      const first = 1 - zigzag((y + patch * 34 + noise(x / 46, y / 12) * 6) / 8.5);
      const second = 1 - zigzag((x * 0.8 + y * 0.6 + noise(x / 64 + 9, y / 64) * 20) / 8.5);
      const thread = noise(x / 30, y / 30 + 40) > 0 ? first : second;
      ink.along(tones, 0.52 - thread * 0.4 + patch * 0.17);
      return thread * 2.4 + patch * 1.5;
    },
  },
  /** A sweet that is set and not baked, so nothing browns it. */
  grainy: {
    gloss: 0.4,
    soft: 0.9,
    ragged: 0.03,
    paint(ink, tones, x, y) {
      const grain = noise(x / 5, y / 5);
      const patch = noise(x / 20, y / 20);
      ink.along(tones, 0.2 + grain * 0.08 + patch * 0.05);
      return grain * 0.9 + patch * 1.4;
    },
  },
  /** Rice pressed into a shape. */
  pressed: {
    gloss: 0.45,
    soft: 1,
    ragged: 0.03,
    paint(ink, tones, x, y) {
      const grain = cells(x / 15 + noise(x / 30, y / 30), y / 9);
      ink.along(tones, 0.22);
      return 3 - grain * grain * 9;
    },
  },
  scooped: {
    gloss: 0.35,
    soft: 1,
    ragged: 0.06,
    paint(ink, tones, x, y, crown) {
      const drag = cloud(x / 56, y / 20);
      ink.along(tones, 0.22 + drag * 0.05);
      return drag * 3.6 + smooth(0.7, 0.35, crown) * noise(x / 15, y / 15) * 13;
    },
  },
} satisfies Record<string, Finish>;

export type FinishName = keyof typeof FINISHES;
