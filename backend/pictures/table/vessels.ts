import type { Canvas } from '../canvas/canvas';
import { rgb, shades } from '../canvas/color';
import * as maths from '../canvas/maths';
import type { Glaze, Vessel } from '../scene';
import { PATTERNS } from './patterns';
import { FILL, FLOOR, VESSEL_SHAPES, type VesselShape } from './vessel-shapes';

const {
  abs,
  atan2,
  cells,
  insideBox,
  length,
  max,
  min,
  noise,
  outward,
  rounded,
  sin,
  smooth,
  speck,
  zigzag,
  TAU,
  OUTSIDE,
} = maths;

/** Sets the ink at a point in table units, and returns a bump. `across` is 0 at the well's edge and 1 at the lip. */
type Skin = (x: number, y: number, across: number) => number;

function patternOf(glaze: Glaze): (x: number, y: number, across: number) => number {
  const pattern = PATTERNS[glaze.pattern];
  return (x, y, across) => (across > 0 ? pattern(across, atan2(y, x) / TAU + 0.5) : 0);
}

function pottery({ ink }: Canvas, glaze: Glaze, mottling: number): Skin {
  const body = rgb(glaze.body);
  const rim = rgb(glaze.rim);
  const paints = [body, rgb(glaze.ink), rgb(glaze.accent)];
  const pattern = patternOf(glaze);
  const unevenness = body.g < 0.3 ? mottling + 0.12 : mottling;
  return (x, y, across) => {
    const pooling = noise(x / 70, y / 70);
    ink.set(paints[pattern(x, y, across + pooling * 0.012)]!).scale(1 + unevenness * pooling);
    if (speck(x / 1.6, y / 1.6) > 0.9998) ink.mix(rim, 0.5);
    if (across > 0.9) ink.mix(rim, smooth(0.92, 0.97, across));
    return pooling * 0.3;
  };
}

function rough({ ink }: Canvas, glaze: Glaze, grit: number): Skin {
  const body = rgb(glaze.body);
  return (x, y) => {
    const grain = speck(x / 1.4, y / 1.4);
    const patch = noise(x / 34, y / 22);
    ink.set(body).scale(1 + 0.18 * patch + grit * grain);
    return grain * 0.08 + patch * grit * 2;
  };
}

const SKINS: Record<
  VesselShape['material'],
  { gloss: number; metal?: number; skin: (canvas: Canvas, glaze: Glaze) => Skin }
> = {
  ceramic: { gloss: 0.66, skin: (canvas, glaze) => pottery(canvas, glaze, 0.03) },
  clay: { gloss: 0.55, skin: (canvas, glaze) => pottery(canvas, glaze, 0.1) },
  iron: { gloss: 0.42, skin: (canvas, glaze) => rough(canvas, glaze, 0.08) },
  stone: { gloss: 0.25, skin: (canvas, glaze) => rough(canvas, glaze, 0.2) },
  metal: {
    gloss: 0.5,
    metal: 0.88,
    skin: ({ ink }, glaze) => {
      const body = rgb(glaze.body);
      const pattern = patternOf(glaze);
      return (x, y, across) => {
        const engraved = pattern(x, y, across) === 1 ? 1 : 0;
        const dent = noise(x / 90, y / 90);
        ink.set(body).scale((1 - engraved * 0.55) * (1 + 0.1 * dent));
        return cells(x / 15, y / 15) ** 2 * 1.1 + dent * 1.6 - engraved * 0.4;
      };
    },
  },
  wood: {
    gloss: 0.25,
    skin: ({ ink }, glaze) => {
      const tones = shades(rgb(glaze.body));
      return (x, y) => {
        const fibre = noise(x / 60, y / 2.2);
        ink.along(tones, 0.55 + 0.2 * noise(x / 380, y / 15 + noise(x / 260, y / 90) * 3) + 0.1 * fibre);
        return fibre * 0.15;
      };
    },
  },
  wicker: {
    gloss: 0.3,
    skin: ({ ink }, glaze) => {
      const tones = shades(rgb(glaze.body));
      const dye = rgb(glaze.ink);
      return (x, y, across) => {
        const coil = length(x, y) / 19;
        const around = atan2(y, x) / TAU;
        const stitch = zigzag(around * 130 + Math.floor(coil) * 0.5);
        const swell = rounded(1 - zigzag(coil));
        ink.along(tones, 0.95 - swell * 0.45 - stitch * 0.25);
        if (across > -0.6 && zigzag(around * 14 + Math.floor(coil) * 0.14) > 0.62) ink.mix(dye, 0.75);
        return swell * 5 + stitch * 1.2;
      };
    },
  },
};

function paintHandle(canvas: Canvas, { spot }: Vessel, shape: VesselShape, skin: Skin): void {
  const { gloss, metal } = SKINS[shape.material];
  const edge = spot.stretch ?? 1;
  const options = { gloss, metal, soft: 0, long: edge + 0.75, wide: 0.34 };
  canvas.stamp({ ...spot, z: FLOOR + shape.depth * 0.8 - 14 }, options, (u, v) => {
    const out = (shape.handle === 'ears' ? abs(u) : u) - edge;
    if (out < -0.12) return OUTSIDE;
    const inside =
      shape.handle === 'ears'
        ? 0.036 - abs(insideBox(out + 0.1, v, 0.24, 0.26, 0.16))
        : min(
            insideBox(out - 0.2, v, 0.5, 0.09 + 0.12 * smooth(0.16, -0.12, out), 0.09),
            length(out - 0.58, v) - 0.035,
          );
    if (inside < 0) return OUTSIDE;
    skin(u * spot.size, v * spot.size, -1);
    return 0.028 * rounded(inside / 0.034);
  });
}

export function paintVessel(canvas: Canvas, vessel: Vessel): void {
  const { spot } = vessel;
  const shape = VESSEL_SHAPES[vessel.name];
  const { gloss, metal, skin: skinOf } = SKINS[shape.material];
  const skin = skinOf(canvas, vessel.glaze);
  const depth = (shape.depth * spot.size) / shape.size;
  const lip = max(5, spot.size * 0.024);
  const scalloped = vessel.name === 'tray';
  const foot = shape.depth > 30 ? 0.3 : 0.08;
  if (shape.handle) paintHandle(canvas, vessel, shape, skin);
  canvas.stamp({ ...spot, z: 0 }, { gloss, metal, soft: 0.1 }, (u, v) => {
    let out = outward(spot, u, v);
    if (scalloped && out > 0.96) out += 0.012 * abs(sin(atan2(v, u) * 32));
    if (out > 1) return OUTSIDE;
    const across = (out - shape.well) / (1 - shape.well);
    const climb = across < 0 ? FILL * smooth(-foot, foot, out - shape.well) * 2 : FILL + (1 - FILL) * across;
    const bump = skin(u * spot.size, v * spot.size, across);
    return (FLOOR + depth * climb + lip * (rounded(((1 - out) * spot.size) / lip) - 1) + bump) / spot.size;
  });
}
