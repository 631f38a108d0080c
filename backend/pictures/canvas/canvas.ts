import { Random } from '../random';
import type { Spot } from '../scene';
import { Ink, type Rgb } from './color';
import * as maths from './maths';

const { abs, clamp, cos, floor, max, min, noise, sin, sqrt, TAU } = maths;

/** Sets the ink for a point and returns its height, or OUTSIDE. Both are in units of the spot's size. */
export type Relief = (u: number, v: number) => number;

/** Sets the ink, already lit, for a point on an upright side, and returns its opacity. */
export type Wall = (x: number, y: number, z: number) => number;

export interface StampOptions {
  gloss: number;
  soft?: number;
  metal?: number;
  /** Half the relief's length and width, where they are not 1. */
  long?: number;
  wide?: number;
  /** Raises it above its resting place, in table units. */
  lift?: number;
  /** The steepest random slope that it may lie at. */
  wobble?: number;
  /** Lies over whatever is there, as a leaf does, and is never pierced by it. */
  drape?: boolean;
  /** Is held up by the highest thing under it, as a firm piece on a pile is. */
  perch?: boolean;
  wall?: Wall;
}

const MATERIAL_STEPS = 255;
const REST_SAMPLES = 8;
const STEEPED: Rgb = { r: 1, g: 0.92, b: 0.5 };

/** The table as a height field with a colour and a material at each pixel. It is lit once, when all is painted. */
export class Canvas {
  readonly ink = new Ink();
  readonly random: Random;
  readonly width: number;
  readonly height: number;
  readonly z: Float32Array;
  readonly color: Float32Array;
  /** Four bytes a pixel: gloss, softness, metalness and the number of its wall. */
  readonly material: Uint8Array;
  readonly walls: Wall[] = [];
  /** While set, stamped pieces are wet with this sauce. */
  coat: Rgb | undefined;
  /** During a glaze, the height of the pixel being altered. */
  under = 0.5;

  /** `scale` is pixels to a table unit. */
  constructor(
    tableWidth: number,
    tableDepth: number,
    readonly scale: number,
    seed: number,
  ) {
    this.width = Math.round(tableWidth * scale);
    this.height = Math.round(tableDepth * scale);
    this.z = new Float32Array(this.width * this.height);
    this.color = new Float32Array(this.z.length * 3);
    this.material = new Uint8Array(this.z.length * 4);
    this.random = new Random(seed);
  }

  /** A fresh place in the noise, so that no two pieces share a texture. */
  offset(): number {
    return this.random.between(0, 120);
  }

  heightAt(x: number, y: number): number {
    const column = min(this.width - 1, max(0, floor(x * this.scale)));
    return this.z[min(this.height - 1, max(0, floor(y * this.scale))) * this.width + column]!;
  }

  /** Writes the ink to a pixel. */
  put(pixel: number, z: number, wall = 0): void {
    const { ink, color, material } = this;
    this.z[pixel] = z;
    color[pixel * 3] = ink.r;
    color[pixel * 3 + 1] = ink.g;
    color[pixel * 3 + 2] = ink.b;
    material[pixel * 4] = ink.gloss * MATERIAL_STEPS;
    material[pixel * 4 + 1] = ink.soft * MATERIAL_STEPS;
    material[pixel * 4 + 2] = ink.metal * MATERIAL_STEPS;
    material[pixel * 4 + 3] = wall;
  }

  /** Paints a rigid piece that rests on what is already there. */
  stamp(spot: Spot, options: StampOptions, relief: Relief): void {
    const { ink, coat, z: heights } = this;
    const { gloss, soft = 0.6, metal = 0, wobble = 0, drape = false } = options;
    const { size } = spot;
    const long = options.long ?? spot.stretch ?? 1;
    const wide = options.wide ?? 1;
    const rest = spot.z ?? (options.perch ? this.perchHeight(spot, long, wide) : this.restingHeight(spot));
    const base = rest + (options.lift ?? 0);
    const slopeU = this.random.jitter(wobble);
    const slopeV = this.random.jitter(wobble);
    const wall = options.wall ? this.wallNumber(options.wall) : 0;
    this.visit(spot, long, wide, (u, v, pixel) => {
      ink.gloss = gloss;
      ink.soft = soft;
      ink.metal = metal;
      const rise = relief(u, v);
      if (!(rise >= 0)) return;
      const under = heights[pixel]!;
      let z = base + (rise + slopeU * u + slopeV * v) * size;
      if (drape) z = max(z, under + 0.4 + rise * size * 0.3);
      if (z <= under) return;
      if (coat) this.wet(coat, z - under, spot.x + u * size, spot.y + v * size);
      this.put(pixel, z, wall);
    });
  }

  /** Alters what is there, as oil or dust does. The ink arrives loaded; `change` returns the added height. */
  glaze(spot: Spot, reach: number, change: Relief): void {
    const { ink, color, material, z: heights } = this;
    this.visit(spot, reach * (spot.stretch ?? 1), reach, (u, v, pixel) => {
      ink.r = color[pixel * 3]!;
      ink.g = color[pixel * 3 + 1]!;
      ink.b = color[pixel * 3 + 2]!;
      ink.gloss = material[pixel * 4]! / MATERIAL_STEPS;
      ink.soft = material[pixel * 4 + 1]! / MATERIAL_STEPS;
      ink.metal = 0;
      this.under = heights[pixel]!;
      const rise = change(u, v);
      if (rise >= 0) this.put(pixel, heights[pixel]! + rise * spot.size, material[pixel * 4 + 3]);
    });
  }

  /** Paints a sphere in the present ink. Strands are rows of them. */
  bead(x: number, y: number, z: number, radius: number): void {
    const { scale, width, z: heights } = this;
    const lastColumn = min(width - 1, floor((x + radius) * scale));
    const lastRow = min(this.height - 1, floor((y + radius) * scale));
    for (let row = max(0, floor((y - radius) * scale) + 1); row <= lastRow; row++) {
      const room = radius * radius - (row / scale - y) ** 2;
      for (let column = max(0, floor((x - radius) * scale) + 1); column <= lastColumn; column++) {
        const squared = room - (column / scale - x) ** 2;
        const pixel = row * width + column;
        if (squared > 0 && z + sqrt(squared) > heights[pixel]!) this.put(pixel, z + sqrt(squared));
      }
    }
  }

  /** Calls back for each pixel of a turned box around the spot, with the point in the spot's own units. */
  visit(spot: Spot, long: number, wide: number, each: (u: number, v: number, pixel: number) => void): void {
    const { scale, width } = this;
    const radius = spot.size * scale;
    const centreX = spot.x * scale;
    const centreY = spot.y * scale;
    const cosine = cos(spot.turn);
    const sine = sin(spot.turn);
    const reachX = (abs(cosine) * long + abs(sine) * wide) * radius;
    const reachY = (abs(sine) * long + abs(cosine) * wide) * radius;
    const firstColumn = max(0, floor(centreX - reachX));
    const lastColumn = min(width - 1, floor(centreX + reachX) + 1);
    const lastRow = min(this.height - 1, floor(centreY + reachY) + 1);
    const stepU = cosine / radius;
    const stepV = sine / radius;
    for (let row = max(0, floor(centreY - reachY)); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const u = (column - centreX) * stepU + (row - centreY) * stepV;
        const v = (row - centreY) * stepU - (column - centreX) * stepV;
        if (abs(u) <= long && abs(v) <= wide) each(u, v, row * width + column);
      }
    }
  }

  restingHeight(spot: Spot): number {
    let total = 0;
    for (let sample = 0; sample < REST_SAMPLES; sample++) {
      const angle = (sample / REST_SAMPLES) * TAU;
      total += this.heightAt(spot.x + cos(angle) * spot.size * 0.45, spot.y + sin(angle) * spot.size * 0.45);
    }
    return (total / REST_SAMPLES) * 0.6 + this.heightAt(spot.x, spot.y) * 0.4;
  }

  private perchHeight(spot: Spot, long: number, wide: number): number {
    let highest = 0;
    for (let sample = 0; sample < REST_SAMPLES; sample++) {
      const u = cos((sample / REST_SAMPLES) * TAU) * long * spot.size * 0.68;
      const v = sin((sample / REST_SAMPLES) * TAU) * wide * spot.size * 0.68;
      highest = max(
        highest,
        this.heightAt(
          spot.x + u * cos(spot.turn) - v * sin(spot.turn),
          spot.y + u * sin(spot.turn) + v * cos(spot.turn),
        ),
      );
    }
    return highest * 0.62 + this.restingHeight(spot) * 0.38;
  }

  private wallNumber(wall: Wall): number {
    return this.walls.indexOf(wall) + 1 || this.walls.push(wall);
  }

  /** Sauce gathers at a piece's foot and clings to its top in patches. */
  private wet(sauce: Rgb, clearance: number, x: number, y: number): void {
    // A veil of white over browned meat turns it a raw pink, so pale sauces keep to the foot.
    const isPale = sauce.b > 0.3;
    const veil = (0.1 + max(-0.1, noise(x / 24, y / 24) * 0.36)) * (isPale ? 0.1 : 1);
    const cling = clamp(veil + max(0, 1 - clearance / 6) * 0.7);
    // White food steeps to gold in a coloured sauce, where mixing alone would make it pink.
    if (!isPale) this.ink.stain(STEEPED, 1);
    this.ink.stain(sauce, 0.22).mix(sauce, cling);
    this.ink.gloss = max(this.ink.gloss, 0.78);
  }
}
