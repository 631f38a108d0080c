import type { PictureBrief, PictureForm } from '@core/recipe/picture-forms';

import { hashText } from '../random';
import type { Scene } from '../scene';
import { BAKES } from './forms/bakes';
import { BITES } from './forms/bites';
import { BREADS } from './forms/breads';
import { DESSERTS } from './forms/desserts';
import { DRINKS } from './forms/drinks';
import { GRAINS } from './forms/grains';
import { GRILLS } from './forms/grills';
import { HEAPS } from './forms/heaps';
import { POTS } from './forms/pots';
import { SWEETS } from './forms/sweets';
import { Plating, type FormPlan } from './plating';
import { setTable } from './setting';

const FORMS: Record<PictureForm, FormPlan> = {
  ...BAKES,
  ...BITES,
  ...BREADS,
  ...DESSERTS,
  ...DRINKS,
  ...GRAINS,
  ...GRILLS,
  ...HEAPS,
  ...POTS,
  ...SWEETS,
};

/** Decides what a picture holds and where. It paints nothing, so it is quick and its result can be inspected. */
export function planScene(brief: PictureBrief): Scene {
  const plating = new Plating(brief);
  if (plating.pantry.ingredients.length > 0) FORMS[brief.form](plating);
  else plating.serve('plate');
  const cloth = setTable(plating);
  const { view, utensils, vessels, parts } = plating;
  const surface = plating.random.pick(plating.style.surfaces);
  const closest = vessels[0]?.spot.stretch ? 1.1 : 1.18;
  const zoom = view === 'above' ? plating.random.between(1.02, closest) : 1;
  return { seed: hashText(brief.recipeId), view, zoom, surface, cloth, utensils, vessels, parts };
}
