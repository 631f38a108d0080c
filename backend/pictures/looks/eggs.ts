import { ramp, rgb } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Look } from './look';

const { cloud, length, noise, rounded, smooth, OUTSIDE } = maths;

const WHITE = rgb('#faf4e4');
const RUNNY_YOLK = ramp('#ffbe1c', '#f79f0a', '#e87c06');
const SET_YOLK = ramp('#f3ae22', '#f7c845', '#f8dc82');

/** An egg cracked into the pan, its white thinning out into whatever it lies on. */
const friedEgg: Look = (canvas, spot) => {
  const { ink, random } = canvas;
  const shift = canvas.offset();
  const yolkU = random.jitter(0.14);
  const yolkV = random.jitter(0.14);
  const level = canvas.restingHeight(spot) + 7;
  canvas.glaze(spot, 1.3, (u, v) => {
    const ripple = cloud(u * 1.3 + shift, v * 1.3);
    const inside = 1 - length(u, v) + ripple * 0.16;
    if (inside < 0) return OUTSIDE;
    ink.mix(WHITE, smooth(0, 0.16, inside) * (0.96 - smooth(0.3, 0.8, noise(u * 4 + shift, v * 4)) * 0.2));
    ink.gloss = 0.75;
    ink.soft = 1;
    const yolk = length(u - yolkU, v - yolkV) / 0.38;
    ink.mix(RUNNY_YOLK[0]!, smooth(1.25, 0.95, yolk) * 0.35);
    if (yolk < 1) ink.along(RUNNY_YOLK, yolk * yolk * 0.75).gloss = 1;
    const set = ((level - canvas.under) / spot.size + inside * 0.1 + ripple * 0.03 + 0.06) * smooth(0, 0.28, inside);
    return Math.max(0, set) + (yolk < 1 ? 0.19 * (1 - yolk * yolk) ** 0.7 : 0);
  });
};

const boiledEgg: Look = (canvas, spot) => {
  canvas.stamp(spot, { gloss: 0.6, soft: 1, lift: 8, drape: true, wide: 0.85 }, (u, v) => {
    const out = length(u, v / (0.74 - 0.1 * u));
    if (out > 1) return OUTSIDE;
    const yolk = length(u + 0.12, v) / 0.46;
    const crumb = yolk < 1 ? noise(u * 12, v * 12) : 0;
    if (yolk < 1) canvas.ink.along(SET_YOLK, yolk * yolk * 0.8 + crumb * 0.15);
    else canvas.ink.set(WHITE);
    return 0.3 * rounded((1 - out) / 0.18) + crumb * 0.008;
  });
};

export const EGGS = { friedEgg, boiledEgg };
