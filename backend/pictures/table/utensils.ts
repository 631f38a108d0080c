import type { Canvas, Relief } from '../canvas/canvas';
import { rgb } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Utensil } from '../scene';

const { abs, max, rounded, sin, smooth, sqrt, zigzag, OUTSIDE } = maths;

function handle(u: number, v: number, neck: number): number {
  const width = (0.026 + 0.042 * smooth(-0.1, 0.9, u) + neck) * rounded((1 - u) / 0.1);
  return abs(v) < width ? 0.04 + 0.022 * sqrt(1 - (v / width) ** 2) + sin(u * 4) * 0.012 : OUTSIDE;
}

function rod(v: number, radius: number): number {
  return abs(v) < radius ? sqrt(radius * radius - v * v) : OUTSIDE;
}

/** Each lies along u, with its working end at -1. */
const UTENSILS: Record<Utensil['name'], { metal: number; relief: Relief }> = {
  spoon: {
    metal: 1,
    relief(u, v) {
      const bowl = ((u + 0.7) / 0.29) ** 2 + (v / (0.19 - (u + 0.7) * 0.1)) ** 2;
      if (bowl < 1) return 0.06 * bowl - smooth(0.88, 1, bowl) * 0.01;
      return u > -0.48 ? handle(u, v, 0.04 * smooth(-0.33, -0.5, u)) : OUTSIDE;
    },
  },
  fork: {
    metal: 1,
    relief(u, v) {
      if (u > -0.66) return handle(u, v, 0.088 * smooth(-0.28, -0.58, u));
      const tine = abs(v) < 0.12 ? rod(zigzag(v / 0.06) * 0.03, 0.005 + 0.015 * smooth(-1, -0.75, u)) : OUTSIDE;
      return tine < 0 ? OUTSIDE : 0.04 + tine * 0.6 + (u + 0.66) ** 2 * 0.25;
    },
  },
  knife: {
    metal: 1,
    relief(u, v) {
      if (u > 0) return handle(u, v, 0.012);
      const belly = 0.15 * rounded((u + 1) / 0.45) * (0.55 + 0.45 * smooth(0, -0.1, u));
      return v > -0.04 && v < belly - 0.04 ? 0.04 - v * 0.12 + sin(u * 3) * 0.02 + 0.02 : OUTSIDE;
    },
  },
  chopsticks: {
    metal: 0,
    relief: (u, v) => max(rod(v - 0.035 - u * 0.02, 0.017 + u * 0.006), rod(v + 0.035 + u * 0.02, 0.017 + u * 0.006)),
  },
  skewer: { metal: 0, relief: (u, v) => rod(v, 0.014 * smooth(-1.02, -0.9, u)) },
};

export function paintUtensil(canvas: Canvas, { name, spot, color }: Utensil): void {
  const { metal, relief } = UTENSILS[name];
  const body = rgb(color);
  canvas.stamp(spot, { gloss: 0.55, soft: 0, metal, wide: 0.22, drape: true }, (u, v) => {
    canvas.ink.set(body);
    return relief(u, v);
  });
}
