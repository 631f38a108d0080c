import type { Canvas } from '../canvas/canvas';
import { shades } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Spot } from '../scene';
import type { Look } from './look';

const { abs, cos, insideBox, length, max, min, noise, rounded, sin, smooth, sqrt, zigzag, OUTSIDE } = maths;

interface Arc {
  x: number;
  y: number;
  radius: number;
  start: number;
  sweep: number;
  /** Its place in the noise, which strands of one forkful share, and its height within the nest. */
  shift: number;
  layer: number;
}

function paintStrand(canvas: Canvas, nest: Spot, arc: Arc, gauge: number, rise: number): void {
  const step = max(gauge * 0.36, 1.2) / arc.radius;
  for (let angle = 0; angle < arc.sweep; angle += step) {
    const radius = arc.radius + noise(angle * 1.2, arc.shift) * 18 + noise(angle * 1.7, arc.radius) * 5;
    const x = arc.x + cos(arc.start + angle) * radius;
    const y = arc.y + sin(arc.start + angle) * radius;
    const out = length(x - nest.x, y - nest.y) / nest.size;
    // Both ends dive into the nest, so that no strand is seen to stop.
    const dive = smooth(0.5, 0, angle) + smooth(arc.sweep - 0.5, arc.sweep, angle);
    const height = (46 * (1 - out * out) + arc.layer * 30 + noise(angle * 1.3 + 9, arc.shift) * 8) * rise - dive * 24;
    canvas.bead(x, y, (nest.z ?? 0) + max(0, height), gauge);
  }
}

/** Long pasta or noodles, twirled a forkful at a time. `gauge` is a strand's radius. */
const strands: Look = (canvas, spot, color, { gauge = 5.6, rise = 1 }) => {
  const { ink, random } = canvas;
  const tones = shades(color);
  canvas.stamp(spot, { gloss: 0.6, soft: 0.9 }, (u, v) => {
    const out = length(u, v);
    ink.along(tones, 0.9);
    return out < 0.8 ? (30 * rise * (1 - out * out)) / spot.size : OUTSIDE;
  });
  const forkfuls = Math.round(spot.size / 6);
  for (let forkful = 0; forkful < forkfuls; forkful++) {
    const layer = forkful / forkfuls;
    const radius = spot.size * (layer < 0.33 ? random.between(0.5, 0.86) : random.between(0.24, 0.6));
    const direction = random.angle();
    const distance = (spot.size * 0.94 - radius) * random.between(0.5, 1);
    const arc: Arc = {
      x: spot.x + cos(direction) * distance,
      y: spot.y + sin(direction) * distance,
      radius,
      start: direction - random.between(0, 3),
      sweep: random.between(3, 4.6),
      shift: canvas.offset(),
      layer,
    };
    const count = Math.round(random.between(10, 22) / gauge);
    for (let strand = 0; strand < count; strand++) {
      ink.along(tones, random.between(0.25, 0.55));
      paintStrand(canvas, spot, { ...arc, radius: max(20, radius - strand * gauge * 2.1) }, gauge, rise);
    }
  }
};

/** Batter piped round and round into hot oil, as jalebi is. */
const piped: Look = (canvas, spot, color) => {
  const { ink } = canvas;
  const tones = shades(color);
  const shift = canvas.offset();
  const girth = spot.size * 0.085;
  const level = canvas.restingHeight(spot) + girth;
  ink.gloss = 0.95;
  ink.soft = 1;
  ink.metal = 0;
  for (let angle = 0; angle < 27; angle += 0.02) {
    // Three turns outwards, then a loop back across the middle that holds them together.
    const across = smooth(21, 27, angle);
    const radius = spot.size * (min(0.9, 0.1 + angle * 0.042) - across * 1.7 + noise(angle * 0.7, shift) * 0.06);
    const turn = spot.turn + min(angle, 22 + angle * 0.03);
    ink.along(tones, 0.5 + noise(angle * 1.6, shift + 5) * 0.3);
    canvas.bead(spot.x + cos(turn) * radius, spot.y + sin(turn) * radius, level + across * girth, girth);
  }
};

/** Makes a look of a pasta shape, given its height at each point. */
function pastaShape(wide: number, relief: (u: number, v: number) => number): Look {
  return (canvas, spot, color) => {
    const tones = shades(color);
    const tone = canvas.random.between(0.3, 0.55);
    canvas.stamp(spot, { gloss: 0.6, soft: 0.9, wobble: 0.25, lift: 2, long: 1.15, wide }, (u, v) => {
      const height = relief(u, v);
      canvas.ink.along(tones, tone + 0.3 - height);
      return height;
    });
  };
}

export const PASTA = {
  piped,
  strands,
  penne: pastaShape(0.3, (u, v) => {
    const along = u + v * 0.8;
    if (abs(v) > 0.28 || abs(along) > 0.92) return OUTSIDE;
    const mouth = smooth(1, 0.7, length((along - 0.74) / 0.15, v / 0.2));
    return max(0, sqrt(0.08 - v * v) * 1.2 + zigzag(v * 11) * 0.022 - mouth * 0.24);
  }),
  fusilli: pastaShape(0.36, (u, v) => {
    const blade = 1 - zigzag(u * 2.4 + v * 1.6);
    const inside = insideBox(u, v, 0.95, 0.2 + blade * 0.14, 0.18);
    return inside < 0 ? OUTSIDE : rounded(inside / 0.2) * (0.14 + rounded(blade) * 0.22);
  }),
  elbow: pastaShape(0.7, (u, v) => {
    const across = (length(u, v - 0.45) - 0.68) / 0.3;
    return abs(across) > 1 || v > 0.4 ? OUTSIDE : 0.36 * sqrt(1 - across * across);
  }),
  bow: pastaShape(0.7, (u, v) => {
    const width = 0.17 + 0.48 * smooth(0, 0.8, abs(u));
    if (abs(v) > width || abs(u) > 0.84 + zigzag(v * 6) * 0.08) return OUTSIDE;
    return 0.16 + 0.1 * cos((v / width) * 7) * smooth(0.9, 0.1, abs(u)) + 0.1 * smooth(0.25, 0, abs(u));
  }),
  /** Ravioli: a cushion with a pinked edge. */
  pillow: pastaShape(0.9, (u, v) => {
    const inside = insideBox(u, v, 0.8, 0.8, 0.05) + zigzag((abs(u) > abs(v) ? v : u) * 6) * 0.06;
    return inside < 0 ? OUTSIDE : 0.1 + 0.32 * smooth(0.68, 0.2, length(u, v));
  }),
};
