import type { ColorHint, PictureBrief } from '@core/recipe/picture-forms';

import { blend, brightness, contrast } from '../canvas/color';
import type { LookName } from '../looks';
import { hashText, Random } from '../random';
import type { Glaze, Part, Spot, Styling, Swatch, Utensil, Vessel, View } from '../scene';
import { FILL, FLOOR, VESSEL_SHAPES, type VesselName } from '../table/vessel-shapes';
import { tableStyle, type TableStyle } from './cuisines';
import { HUES, likelyHue, type Palette } from './hues';
import { Pantry, type Ingredient } from './pantry';
import { overallHue } from './usual-hues';

/** Lays out one form of dish. */
export type FormPlan = (plating: Plating) => void;

/** The part of a vessel that holds food. `z` is its floor, and `level` is where a liquid stands in it. */
export interface Well extends Spot {
  z: number;
  level: number;
}

const REGIONAL_VESSELS: Partial<Record<VesselName, string[]>> = {
  tray: ['yemeni', 'saudi', 'egyptian', 'levantine', 'moroccan', 'indian'],
  stonepot: ['yemeni', 'asian'],
  claypot: ['yemeni', 'saudi', 'egyptian', 'levantine', 'moroccan', 'indian'],
  karahi: ['indian'],
};

/** Patterns are drawn around a circle, and would be smeared under a glass. */
const UNPATTERNED: VesselName[] = ['baker', 'oblong', 'saucer'];
const PALE_HUES: ColorHint[] = ['white', 'cream', 'golden'];
const QUIET_PATTERNS: Glaze['pattern'][] = ['plain', 'line'];
const LEAST_CONTRAST = 0.17;

export function swatch(ingredient: Ingredient, color = ingredient.color): Swatch {
  return { food: ingredient.id, color };
}

/** A scene being planned: what the forms add to. */
export class Plating {
  /** The foods that the dish cannot do without. Its body comes from these. */
  readonly pantry: Pantry;
  /** Those and the optional foods, for garnishes and side dishes. */
  readonly garnishes: Pantry;
  readonly random: Random;
  readonly style: TableStyle;
  /** The side of the table, -1 or 1, that has the cloth, the cutlery and any long handle. */
  readonly side: number;
  readonly vessels: Vessel[] = [];
  readonly utensils: Utensil[] = [];
  readonly parts: Part[] = [];
  view: View = 'above';
  /** What it is eaten with. */
  cutlery: Utensil['name'] | undefined;

  constructor(readonly brief: PictureBrief) {
    this.pantry = new Pantry(brief.foods.filter(({ optional }) => !optional));
    // Cooks list a food as optional when it goes on top or alongside, whichever step names it.
    this.garnishes = new Pantry(brief.foods.map((food) => (food.optional ? { ...food, last: true } : food)));
    this.random = new Random(hashText(brief.recipeId));
    this.style = tableStyle(brief.cuisine);
    this.side = this.random.pick([-1, 1]);
  }

  /** The dish's colour: as the recipe names it, or as given, or as its ingredients suggest. No two dishes match. */
  hue(palette: Palette, usual?: ColorHint): string {
    const hint = this.brief.color ?? usual ?? likelyHue(this.pantry) ?? 'golden';
    const drift = (hashText(this.brief.recipeId) % 100) / 700;
    return blend(HUES[palette][hint], HUES[palette].golden, hint === 'white' ? drift / 4 : drift);
  }

  /** Sets the main vessel: one of these that the cuisine uses. */
  serve(...choices: VesselName[]): Well {
    const suitable = choices.filter((name) => REGIONAL_VESSELS[name]?.includes(this.brief.cuisine) ?? true);
    const name = this.random.pick(suitable.length > 0 ? suitable : choices);
    const { size, stretch, handle } = VESSEL_SHAPES[name];
    const slant = handle === 'long' ? 0.55 : handle === 'ears' && !stretch ? 0.5 : this.random.between(0.03, 0.12);
    const turn = this.side > 0 ? slant : Math.PI - slant;
    const x = 600 - this.side * (stretch ? 0 : this.random.between(0, 22));
    return this.place(name, this.view === 'above' ? { x, y: 450, size, turn } : { x, y: 745, size: size * 1.12, turn });
  }

  place(name: VesselName, at: Spot): Well {
    const { stretch, boxy, well, depth, size } = VESSEL_SHAPES[name];
    const spot = { ...at, stretch, boxy };
    // Vessels of one kind come from one set.
    const glaze = this.vessels.find((vessel) => vessel.name === name)?.glaze ?? this.glazeFor(name);
    this.vessels.push({ name, spot, glaze });
    const longer = boxy && stretch ? (stretch - 1 + well) / well : stretch;
    return {
      ...spot,
      stretch: longer,
      size: at.size * well,
      z: FLOOR,
      level: FLOOR + (depth * FILL * at.size) / size - 4,
    };
  }

  add(look: LookName, ingredient: Ingredient, spots: Spot[], styling: Styling & { color?: string } = {}): void {
    if (spots.length > 0)
      this.parts.push({ ...styling, look, food: ingredient.id, color: styling.color ?? ingredient.color, spots });
  }

  /** Fills a well to its level, and returns the surface. */
  fill(look: LookName, ingredient: Ingredient, well: Well, styling: Styling & { color?: string }): Spot {
    const { level, ...area } = well;
    this.add(look, ingredient, [{ ...area, z: level }], styling);
    return { ...area, z: level };
  }

  /** One of the choices that the food will stand out against, where there is any. */
  pickContrasting<Choice>(choices: readonly Choice[], colorOf: (choice: Choice) => string): Choice {
    const food = HUES.sauce[overallHue(this.brief)];
    const unlike = choices.filter((choice) => contrast(colorOf(choice), food) > LEAST_CONTRAST);
    return this.random.pick(unlike.length > 0 ? unlike : choices);
  }

  private glazeFor(name: VesselName): Glaze {
    const { colors, material } = VESSEL_SHAPES[name];
    // Pale food is lost on a pale plate without a pattern.
    const isPale = PALE_HUES.includes(overallHue(this.brief));
    const glazes = this.style.glazes.filter(
      ({ body, pattern }) => !isPale || brightness(body) < 0.8 || !QUIET_PATTERNS.includes(pattern),
    );
    const glaze = this.pickContrasting(glazes, ({ body }) => body);
    if (!colors) return UNPATTERNED.includes(name) ? { ...glaze, pattern: 'line' } : glaze;
    const body = this.pickContrasting(colors, (color) => color);
    if (material === 'wicker') return { ...glaze, body, ink: this.random.pick(['#9a3324', '#2c5f56']) };
    const ornate = name === 'tray' || name === 'tagine';
    const pattern = ornate ? this.random.pick(['fez', 'chevrons', 'petals', 'waves'] as const) : 'plain';
    return {
      body,
      pattern,
      ink: '#3a2012',
      accent: this.random.pick(['#ecd9ac', '#2c6a58']),
      rim: blend(body, '#2a1a10', 0.35),
    };
  }
}
