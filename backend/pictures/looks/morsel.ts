import { browning, rgb } from '../canvas/color';
import * as maths from '../canvas/maths';
import { FINISHES } from './finishes';
import type { Look } from './look';
import { OUTLINES, TRIMS } from './outlines';

const { insideBox, max, min, noise, rounded, smooth, OUTSIDE } = maths;

/** Anything shaped by hand, from a falafel to a loaf: an outline, a finish and perhaps a trim. A coil's extra is its filling. */
export const morsel: Look = (
  canvas,
  spot,
  color,
  { shape = 'disc', finish: finishName = 'baked', trim: trimName, rise = 1, extras },
) => {
  const { ink } = canvas;
  const { size, stretch = 1 } = spot;
  const outline = OUTLINES[shape];
  const finish = FINISHES[finishName];
  const trim = trimName && TRIMS[trimName];
  const tones = browning(color);
  const filling = shape === 'spiral' && extras?.[0] ? rgb(extras[0].color) : undefined;
  const shift = canvas.offset();
  const textureShift = shift * 30;
  const height = outline.height * rise;
  // A piece rolled thinner has a tighter edge, not a shallower one.
  const bevel = outline.bevel * min(1, max(rise, 0.12));
  const doneness = canvas.random.between(0.92, 1.05);
  const margin = 1 + finish.ragged * 1.5;
  const isLoose = spot.z === undefined && !canvas.coat;
  const options = {
    gloss: finish.gloss,
    soft: finish.soft,
    long: stretch * margin + 0.06,
    wide: outline.wide + margin - 1,
    drape: isLoose,
    perch: isLoose,
  };
  canvas.stamp(spot, options, (along, v) => {
    const u = along / stretch;
    let inside = spot.boxy ? insideBox(along, v, stretch, 1, 0.18) : outline.inside(u, v);
    if (inside < -finish.ragged) return OUTSIDE;
    inside += noise(u * 1.9 + shift, v * 1.9) * finish.ragged * outline.wide;
    if (inside < 0) return OUTSIDE;
    const cut = (outline.groove ? outline.groove(u, v) : 0) + (trim ? trim(u, v, inside) : 0);
    const swell = rounded(inside / bevel);
    const crown = max(0, swell - min(0.6, (cut * 1.6) / height));
    const bump = finish.paint(ink, tones, along * size + textureShift, v * size + textureShift, crown);
    if (filling) ink.mix(filling, smooth(0.005, 0.04, cut));
    ink.scale(doneness);
    return max(0.004, swell * height - cut + (bump + 2) / size);
  });
};
