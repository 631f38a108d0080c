import * as angle from '../canvas/angle';
import type { Wall } from '../canvas/canvas';
import * as maths from '../canvas/maths';
import type { Spot } from '../scene';

const { length, max } = maths;
const LEAN = angle.STANDING / angle.FORESHORTENING;
const MOST_STEPS = 28;

/** Shades a point on a turned side: its outward direction, and its height from 0 at the foot to 1 at the top. */
export type Side = (x: number, y: number, up: number) => number;

/**
 * A height field has no overhang, so a cup is stamped as a cylinder. Its wall then follows the line of sight inwards
 * until it meets the true profile, which gives the radius, at most 1, at each height.
 */
export function turnedWall(
  spot: Spot,
  foot: number,
  height: number,
  profile: (up: number, x: number) => number,
  side: Side,
): Wall {
  const { size } = spot;
  return (tableX, tableY, z) => {
    const x = (tableX - spot.x) / size;
    let y = (tableY - spot.y) / size;
    let up = (z - foot) / height;
    if (y < 0) return side(x, y, up);
    for (let step = 0; step < MOST_STEPS && up >= 0 && y > -0.25; step++) {
      const out = length(x, y);
      const gap = out - profile(up, x);
      if (gap < 0.004) return side(x / out, max(0, y / out), up);
      const stride = gap * 0.8 + 0.003;
      y -= stride * LEAN;
      up -= (stride * size) / height;
    }
    return 0;
  };
}
