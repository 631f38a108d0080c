import type { ShapeHint } from '@core/recipe/picture-forms';

import type { FinishName } from './looks/finishes';
import type { LookName } from './looks';
import type { TrimName } from './looks/outlines';
import type { PatternName } from './table/patterns';
import type { VesselName } from './table/vessel-shapes';

/** Scenes are measured on a table that is 1200 units wide, whatever the picture's size. */
export const FRAME = { width: 1200, height: 900 } as const;

/** Flat dishes are seen from above; cakes, drinks and other tall ones at an angle. */
export type View = 'above' | 'angled';

/** Where one thing lies. `size` is its radius, or half its depth when it is stretched. */
export interface Spot {
  x: number;
  y: number;
  size: number;
  turn: number;
  stretch?: number;
  boxy?: boolean;
  /** Its level above the table. Without one it rests on whatever is under it. */
  z?: number;
}

/** A food of the recipe and the colour that it is painted in. */
export interface Swatch {
  food: string;
  color: string;
}

/** How a part is drawn, beyond its look and colour. Each look reads the fields that concern it. */
export interface Styling {
  shape?: ShapeHint;
  finish?: FinishName;
  trim?: TrimName;
  /** Multiplies the look's usual height. */
  rise?: number;
  /** The width of one grain or strand. */
  gauge?: number;
  /** The colour of the sauce that clings to it. */
  coat?: string;
  /** Other foods that the same look draws: the oil on a dip, the layers of a cake. */
  extras?: Swatch[];
}

/** One food, drawn one way, at any number of spots. Nothing edible is painted except through a part. */
export interface Part extends Swatch, Styling {
  look: LookName;
  spots: Spot[];
}

export interface Glaze {
  body: string;
  ink: string;
  accent: string;
  rim: string;
  pattern: PatternName;
}

export interface Vessel {
  name: VesselName;
  spot: Spot;
  glaze: Glaze;
}

export interface Surface {
  material: 'wood' | 'plaster' | 'marble' | 'tiles' | 'slats' | 'weave';
  colors: string[];
}

export interface Cloth {
  spot: Spot;
  color: string;
  stripe: string;
  weave: 'striped' | 'checked' | 'banded';
}

export interface Utensil {
  name: 'spoon' | 'fork' | 'knife' | 'chopsticks' | 'skewer';
  spot: Spot;
  color: string;
}

/** A planned picture: plain data, painted in the order utensils, vessels, parts. */
export interface Scene {
  seed: number;
  view: View;
  /** How much closer than the whole table the picture is taken. */
  zoom: number;
  surface: Surface;
  cloth?: Cloth;
  utensils: Utensil[];
  vessels: Vessel[];
  parts: Part[];
}
