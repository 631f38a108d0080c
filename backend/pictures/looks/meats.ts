import { browning, rgb } from '../canvas/color';
import * as maths from '../canvas/maths';
import { FINISHES } from './finishes';
import type { Look } from './look';

const { abs, cells, cloud, max, noise, rounded, smooth, speck, sqrt, OUTSIDE } = maths;

/** A joint is blended spheres, each as u, v and radius. */
type Limb = readonly (readonly [number, number, number])[];

interface Joint {
  limbs: Limb[];
  wide: number;
  /** Where along u the meat ends and bare bone begins. */
  bone: number;
  /** Red meat shows its fibres, where poultry has skin. */
  fibrous?: boolean;
}

const BONE = rgb('#e2c48e');

/** The square of a limb's height at a point; negative outside it. */
function bulk(limb: Limb, u: number, v: number): number {
  let total = -9;
  for (let index = 0; index < limb.length; index++) {
    const sphere = limb[index]!;
    const squared = sphere[2] * sphere[2];
    const own = squared - (u - sphere[0]) ** 2 - (v - sphere[1]) ** 2;
    const softness = squared * 0.55 + 0.003;
    total = max(own, total) + max(0, softness - abs(own - total)) ** 2 / (4 * softness);
  }
  return total;
}

function mirrored(limb: Limb): Limb {
  return limb.map(([u, v, radius]) => [u, -v, radius]);
}

function joint({ limbs, wide, bone, fibrous }: Joint): Look {
  return (canvas, spot, color, { finish }) => {
    const { ink } = canvas;
    const { size } = spot;
    const tones = browning(color);
    const shift = canvas.offset();
    const crust = finish && FINISHES[finish];
    canvas.stamp(spot, { gloss: crust?.gloss ?? 0.8, soft: 0.4, lift: 8, long: 1.1, wide }, (u, v) => {
      const warp = noise(u * 4 + shift, v * 4) * 0.025;
      let squared = -1;
      for (const limb of limbs) squared = max(squared, bulk(limb, u + warp, v - warp));
      if (squared < 0) return OUTSIDE;
      const height = sqrt(squared);
      const x = (u + shift) * size;
      const y = v * size;
      const crown = smooth(0.05, 0.35, height);
      let bump: number;
      if (crust) {
        bump = crust.paint(ink, tones, x, y, crown);
      } else {
        const patch = cloud(x / 52, y / 42);
        const pores = fibrous ? abs(noise(x / 44, y / 7 + patch)) : cells(x / 7, y / 7);
        const crease = smooth(0.2, 0, abs(noise(x / 34 + patch * 0.6, y / 75)));
        // The oven darkens what stands highest, and leaves the creases and flanks golden.
        const char = smooth(0, 0.85, cloud(x / 27 + 9, y / 18) + patch * 0.5) * crown;
        ink.along(tones, 0.18 + crown * 0.27 + patch * 0.17 + char * 0.36 - crease * 0.1 + (0.45 - pores) * 0.16);
        if (speck(x / 2.8, y / 2.8) > 0.994) ink.scale(0.35);
        bump = patch * 3.4 + char * 1.5 - crease * 1.3 + (fibrous ? pores * 3 : -pores * pores * 1.7);
      }
      ink.mix(BONE, smooth(bone, bone + 0.07, u + warp * 2) * 0.75);
      return max(0, height * 0.68 + bump / size);
    });
  };
}

const BIRD_LEG: Limb = [
  [0.1, 0.52, 0.27],
  [0.32, 0.47, 0.24],
  [0.52, 0.37, 0.16],
  [0.68, 0.27, 0.09],
  [0.8, 0.19, 0.055],
  [0.9, 0.13, 0.05],
  [0.97, 0.1, 0.062],
];
const BIRD_WING: Limb = [
  [-0.62, 0.46, 0.14],
  [-0.52, 0.58, 0.13],
  [-0.38, 0.66, 0.11],
  [-0.24, 0.7, 0.07],
];
const BIRD_BREAST: Limb = [
  [-0.38, 0.1, 0.45],
  [-0.08, 0.09, 0.46],
  [0.22, 0.04, 0.36],
  [0.45, 0, 0.2],
];

/** A boneless slab: a steak, a chicken breast or a schnitzel. */
const slab: Look = (canvas, spot, color, { finish = 'grilled' }) => {
  const tones = browning(color);
  const { gloss, paint } = FINISHES[finish];
  const shift = canvas.offset();
  canvas.stamp(spot, { gloss, soft: 0.4, lift: 3, drape: !canvas.coat, long: 1.12, wide: 0.78 }, (u, v) => {
    const across = (v + 0.14 * u * u - 0.05) / (0.58 - 0.14 * u);
    const inside =
      1 -
      sqrt(sqrt(u ** 4 + across ** 4) * 0.4 + (u * u + across * across) * 0.6) +
      noise(u * 2.2 + shift, v * 2.2) * 0.09;
    if (inside < 0) return OUTSIDE;
    const swell = rounded(inside / 0.36);
    return max(0, swell * 0.19 + paint(canvas.ink, tones, (u + shift) * spot.size, v * spot.size, swell) / spot.size);
  });
};

export const MEATS = {
  leg: joint({
    wide: 0.62,
    bone: 0.74,
    limbs: [
      [
        [-0.42, 0.07, 0.4],
        [-0.2, 0, 0.4],
        [-0.5, 0.22, 0.29],
      ],
      [
        [0.06, -0.2, 0.3],
        [0.28, -0.18, 0.29],
        [0.46, -0.1, 0.21],
        [0.62, -0.02, 0.13],
        [0.76, 0.05, 0.08],
        [0.87, 0.1, 0.065],
        [0.96, 0.1, 0.066],
        [0.93, 0.18, 0.066],
      ],
    ],
  }),
  drumstick: joint({
    wide: 0.5,
    bone: 0.56,
    limbs: [
      [
        [-0.55, 0, 0.4],
        [-0.28, 0, 0.37],
        [0.02, 0, 0.26],
        [0.28, 0, 0.16],
        [0.5, 0, 0.1],
        [0.68, 0, 0.085],
        [0.85, 0.06, 0.1],
        [0.85, -0.06, 0.1],
      ],
    ],
  }),
  bird: joint({
    wide: 0.88,
    bone: 0.76,
    limbs: [BIRD_BREAST, BIRD_LEG, BIRD_WING].flatMap((limb) => [limb, mirrored(limb)]),
  }),
  shank: joint({
    wide: 0.62,
    bone: 0.48,
    fibrous: true,
    limbs: [
      [
        [-0.55, -0.08, 0.4],
        [-0.25, -0.07, 0.41],
        [0.05, -0.02, 0.3],
        [0.3, 0, 0.18],
      ],
      [
        [-0.45, 0.22, 0.3],
        [-0.15, 0.18, 0.29],
        [0.12, 0.1, 0.2],
      ],
      [
        [0.45, 0, 0.085],
        [0.57, 0, 0.08],
        [0.69, 0, 0.08],
        [0.81, 0, 0.08],
        [0.92, 0.04, 0.095],
        [0.92, -0.04, 0.095],
      ],
    ],
  }),
  slab,
};
