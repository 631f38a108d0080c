import type { Canvas } from '../canvas/canvas';
import { deepen, shades, type Rgb } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Spot } from '../scene';
import type { Look } from './look';

const { abs, cos, floor, max, noise, sin, smooth, sqrt, zigzag, OUTSIDE, PI } = maths;

interface Blade {
  wide: number;
  /** How deeply the edge is toothed, and how much the leaf is ruffled. */
  teeth: number;
  ruffle: number;
}

function paintBlade(canvas: Canvas, spot: Spot, color: Rgb, { wide, teeth, ruffle }: Blade): void {
  const tones = shades(color);
  const veinColor = deepen(color, 0.45);
  const shift = canvas.offset();
  const tone = canvas.random.between(0.32, 0.62);
  canvas.stamp(spot, { gloss: 0.5, soft: 0.7, wobble: 0.18, lift: 1, drape: true, wide: wide + 0.2 }, (u, side) => {
    const along = (u + 1) / 2;
    const v = side + 0.1 * sin(along * 3 + shift);
    const crinkle = noise(u * 3.4 + shift, v * 3.4);
    const tooth = 1 - (along * 4 - floor(along * 4));
    const width = wide * sin(PI * along ** 0.78) ** 0.75 * (1 - teeth * (1 - tooth) + crinkle * ruffle);
    if (!(abs(v) < width)) return OUTSIDE;
    const between = zigzag(along * 4.5 - abs(v) * 2.1 + (v > 0 ? 0.3 : 0));
    const vein = max(smooth(0.045, 0, abs(v)), smooth(0.14, 0, between) * 0.5);
    canvas.ink.along(tones, tone + crinkle * 0.16).mix(veinColor, vein * 0.45);
    const arch = 0.14 * sin(PI * along) + 0.12 * (1 - (v / wide) ** 2) + 0.05 * smooth(0, 0.2, abs(v));
    return max(0, arch + 0.017 * sqrt(between) + crinkle * (0.012 + ruffle * 0.3));
  });
}

/** Leaves that spread from one point, each given as its angle and its share of the size. */
function cluster(blade: Blade, leaves: [number, number][]): Look {
  return (canvas, spot, color) => {
    const z = canvas.restingHeight(spot);
    for (const [angle, share] of leaves) {
      const turn = spot.turn + angle;
      const size = spot.size * share * 0.5;
      const leaf = { x: spot.x + cos(turn) * size * 0.92, y: spot.y + sin(turn) * size * 0.92, size, turn, z };
      paintBlade(canvas, leaf, deepen(color, 0.72 + share * 0.28), blade);
    }
  };
}

const PLAIN: Blade = { wide: 0.58, teeth: 0, ruffle: 0.03 };

export const LEAVES = {
  leaf: (canvas, spot, color) => paintBlade(canvas, spot, color, PLAIN),
  lettuce: (canvas, spot, color) => paintBlade(canvas, spot, color, { wide: 0.68, teeth: 0.06, ruffle: 0.22 }),
  sprig: cluster({ wide: 0.62, teeth: 0.45, ruffle: 0.05 }, [
    [-1.15, 0.85],
    [1.15, 0.85],
    [0, 1],
  ]),
  rosette: cluster(PLAIN, [
    [0, 1],
    [2.2, 0.92],
    [4.2, 0.84],
    [1.1, 0.54],
    [3.6, 0.44],
  ]),
} satisfies Record<string, Look>;
