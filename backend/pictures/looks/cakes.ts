import type { ShapeHint } from '@core/recipe/picture-forms';

import * as angle from '../canvas/angle';
import type { Wall } from '../canvas/canvas';
import { browning, rgb, shades } from '../canvas/color';
import * as maths from '../canvas/maths';
import { FINISHES } from './finishes';
import { turnedWall } from './lathe';
import type { Look } from './look';

const { abs, atan2, cos, floor, insideBox, length, max, min, noise, rounded, sin, smooth, speck, sqrt, zigzag } = maths;
const { OUTSIDE, TAU } = maths;
const { sideLight } = angle;

/** Distances inside a cake's baked edge and inside its cut faces, for a radius of 1. */
interface Footprint {
  crust: (u: number, v: number) => number;
  cut: (u: number, v: number) => number;
  height: number;
  bevel: number;
}

/** Half the angle of the wedge that is taken from a round cake, on the side that it is turned to. */
export const WEDGE = 0.55;
/** The height of a roll's middle, for a radius of 1. It sags a little under its own weight. */
const ROLL_AXIS = 0.8;
const round = (u: number, v: number): number => 1 - length(u, v);
const wedgeTaken = (u: number, v: number): number => abs(v) * cos(WEDGE) - u * sin(WEDGE);
const uncut = (): number => 9;
const ROUND: Footprint = { crust: round, cut: wedgeTaken, height: 0.62, bevel: 0.07 };

const FOOTPRINTS: Partial<Record<ShapeHint, Footprint>> = {
  ring: {
    crust: (u, v) => 0.35 - abs(length(u, v) - 0.63) + 0.02 * cos(atan2(v, u) * 16),
    cut: wedgeTaken,
    height: 0.62,
    bevel: 0.3,
  },
  dome: { crust: round, cut: uncut, height: 0.55, bevel: 0.12 },
  ball: { crust: (u, v) => round(u, v) + 0.015 * cos(atan2(v, u) * 22), cut: uncut, height: 1.35, bevel: 0.8 },
  square: { crust: uncut, cut: (u, v) => insideBox(u, v, 0.74, 0.74, 0.04), height: 0.9, bevel: 0.06 },
  finger: { crust: (u, v) => insideBox(u - 0.2, v, 1.2, 0.5, 0.1), cut: (u) => 0.9 - u, height: 0.72, bevel: 0.3 },
};

/**
 * A cake seen from the side, with its crumb showing where it is cut. The first extra tops it, and the second lies
 * between its layers and covers its sides.
 */
const cake: Look = (canvas, spot, color, { shape = 'disc', extras = [], finish = 'soaked', rise = 1 }) => {
  const { ink } = canvas;
  const { size } = spot;
  const footprint = FOOTPRINTS[shape] ?? ROUND;
  const foot = canvas.restingHeight(spot);
  const height = footprint.height * rise;
  const tones = browning(color);
  const [topping, filling] = extras.map((extra) => shades(rgb(extra.color)));
  const porous = finish === 'smooth' ? 0.15 : 1;
  const inside = (u: number, v: number): number => min(footprint.crust(u, v), footprint.cut(u, v));
  const cosine = cos(spot.turn);
  const sine = sin(spot.turn);

  const wall: Wall = (x, y, z) => {
    const u = ((x - spot.x) * cosine + (y - spot.y) * sine) / size;
    const v = ((y - spot.y) * cosine - (x - spot.x) * sine) / size;
    const outU = (inside(u - 0.01, v) - inside(u + 0.01, v)) * 50;
    const outV = (inside(u, v - 0.01) - inside(u, v + 0.01)) * 50;
    const isCut = footprint.cut(u, v) < footprint.crust(u, v);
    const up = (z - foot) / (height * size) + noise(x / 40, z / 60) * 0.018;
    const pores = (noise(x / 4, z / 5) + noise(x / 9, z / 10) * 0.7) * porous;
    const drip = isCut ? 0.9 : 0.86 - max(0, noise(x / 21, 3)) * 0.42;
    const creamed = !isCut || abs(up - 0.3) < 0.055 || abs(up - 0.61) < 0.055 || footprint.crust(u, v) < 0.045;
    if (topping && up > drip) ink.along(topping, 0.5 + noise(x / 9, z / 50) * 0.1);
    else if (filling && creamed) ink.along(filling, 0.45 + noise(x / 90, z / 9) * 0.16);
    else if (isCut)
      ink
        .along(tones, 0.14 + pores * 0.1 + smooth(0.07, 0, min(up, footprint.crust(u, v))) * 0.3 * porous)
        .scale(1 - smooth(0.5, 1, pores) * 0.3);
    else ink.along(tones, 0.22 + (0.2 + pores * 0.05 - up * 0.08) * porous);
    ink.scale(sideLight(outU * cosine - outV * sine, outU * sine + outV * cosine) * (0.72 + 0.28 * smooth(0, 0.3, up)));
    return 1;
  };

  const surface = FINISHES[finish];
  canvas.stamp({ ...spot, z: foot }, { gloss: topping ? 0.7 : surface.gloss * 0.6, soft: 0.8, wall }, (u, v) => {
    if (inside(u, v) < 0) return OUTSIDE;
    const swell = rounded(footprint.crust(u, v) / footprint.bevel);
    const spread = noise(length(u, v) * 9 + noise(u * 2, v * 2) * 1.5, u + v);
    if (topping) ink.along(topping, 0.48 + spread * 0.08);
    const bump = topping ? spread * 1.6 : surface.paint(ink, tones, u * size, v * size, 1);
    return height - footprint.bevel * 0.7 * (1 - swell) + bump / size;
  });
};

/** Round layers piled up, listed from the bottom by the extras: a burger, or pancakes when it has none. */
const stack: Look = (canvas, placed, color, { extras = [], finish = 'baked' }) => {
  const { ink } = canvas;
  const spot = { ...placed, turn: 0 };
  const foot = canvas.restingHeight(spot);
  const own = browning(color);
  const isBun = extras.length > 0;
  const fillings = extras.map((extra, index) => ({
    tones: browning(rgb(extra.color)),
    thickness: index === 0 ? 0.3 : 0.12,
    rough: index === 0 ? 1 : 0.25,
    frill: index === 0 ? 0.02 : 0.06,
  }));
  const plain = { tones: own, thickness: isBun ? 0.26 : 0.21, rough: 0.15, frill: 0.02 };
  const layers = isBun ? [plain, ...fillings, { ...plain, thickness: 0.12 }] : Array.from({ length: 4 }, () => plain);
  const height = layers.reduce((total, layer) => total + layer.thickness, 0);

  /** The number of the layer at a height, with the share of it that lies below as the fraction. */
  const layerAt = (up: number, x: number): number => {
    let rest = up * height;
    for (let index = 0; index < layers.length; index++) {
      const layer = layers[index]!;
      const thickness = layer.thickness + noise(x * (layer.frill * 90 + 1), index * 3.3) * layer.frill;
      if (rest < thickness) return index + max(0, rest) / thickness;
      rest -= thickness;
    }
    return layers.length - 0.001;
  };
  const profile = (up: number, x: number): number => {
    const position = layerAt(up, x);
    return position > layers.length - 0.5 ? 1 : 1 - 0.085 * ((position % 1) * 2 - 1) ** 2;
  };
  const wall = turnedWall(spot, foot, height * spot.size, profile, (x, y, up) => {
    const position = layerAt(up, x);
    const { tones, rough } = layers[floor(position)]!;
    const within = position % 1;
    const grain = (noise(x * 26, up * 34) + speck(x * 90, up * 110) * 0.4) * rough;
    const underside = position > layers.length - 0.5 ? 0 : smooth(0.45, 0, within) * 0.5 + smooth(0.8, 1, within) * 0.3;
    ink
      .along(tones, 0.1 + abs(within - 0.5) * 0.62 + grain * 0.2 + rough * 0.1)
      .scale(sideLight(x, y) * (1 - underside));
    return 1;
  });

  const surface = FINISHES[finish];
  canvas.stamp({ ...spot, z: foot }, { gloss: surface.gloss, soft: 0.7, wall }, (u, v) => {
    const inside = 1 - length(u, v);
    if (inside < 0) return OUTSIDE;
    const swell = rounded(inside / (isBun ? 1 : 0.12));
    const bump = surface.paint(ink, own, u * spot.size, v * spot.size, isBun ? 0.5 + swell * 0.6 : swell);
    return height + swell * (isBun ? 0.55 : 0.05) + bump / spot.size;
  });
};

/** A rolled sponge lying along u, with its coil showing at the cut ends. The extras are its filling and its coating. */
const roll: Look = (canvas, spot, color, { extras = [] }) => {
  const { ink } = canvas;
  const { size, stretch = 1 } = spot;
  const foot = canvas.restingHeight(spot);
  const tones = browning(color);
  const [filling = tones, coating] = extras.map((extra) => shades(rgb(extra.color)));
  const cosine = cos(spot.turn);
  const sine = sin(spot.turn);
  const wall: Wall = (x, y, z) => {
    const u = ((x - spot.x) * cosine + (y - spot.y) * sine) / size;
    const v = ((y - spot.y) * cosine - (x - spot.x) * sine) / size;
    const up = (z - foot) / size - ROLL_AXIS;
    const out = length(v, up);
    const isEnd = stretch - abs(u) < 1 - abs(v) && out < 0.94;
    const pores = noise(x / 4, z / 5);
    if (isEnd && zigzag(out * 2.3 + atan2(up, v) / TAU) > 0.64 && out < 0.84) ink.along(filling, 0.45 + pores * 0.05);
    else if (isEnd) ink.along(tones, 0.16 + pores * 0.09);
    else ink.along(coating ?? tones, 0.42 + pores * 0.05);
    ink.scale(isEnd ? sideLight(cosine, sine) : 0.6 + 0.3 * min(0, up));
    return 1;
  };
  canvas.stamp({ ...spot, z: foot }, { gloss: coating ? 0.6 : 0.25, soft: 0.8, wall }, (u, v) => {
    if (abs(v) >= 1) return OUTSIDE;
    const bark = noise(u * 1.2, v * 12);
    if (coating) ink.along(coating, 0.45 + bark * 0.2);
    const bump = coating ? bark * 3 : FINISHES.soaked.paint(ink, tones, u * size, v * size, 1);
    return ROLL_AXIS + sqrt(1 - v * v) + bump / size;
  });
};

export const CAKES = { cake, roll, stack };
