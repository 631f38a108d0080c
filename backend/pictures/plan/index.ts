import type { PictureBrief, PictureForm } from '@core/recipe/picture-forms';

import { hashText } from '../random';
import type { Scene } from '../scene';
import { BAKES } from './forms/bakes';
import { BITES } from './forms/bites';
import { BREADS } from './forms/breads';
import { CAKES } from './forms/cakes';
import { CONDIMENTS } from './forms/condiments';
import { DESSERTS } from './forms/desserts';
import { DRINKS } from './forms/drinks';
import { EGG_DISHES } from './forms/eggs';
import { FATTEH } from './forms/fatteh';
import { FRITTERS } from './forms/fritters';
import { GRAINS } from './forms/grains';
import { GRILLS } from './forms/grills';
import { HEAPS } from './forms/heaps';
import { PASTAS } from './forms/pasta';
import { POTS } from './forms/pots';
import { SANDWICHES } from './forms/sandwiches';
import { SOUPS } from './forms/soups';
import { SUSHI } from './forms/sushi';
import { SWEETS } from './forms/sweets';
import { Plating, type FormPlan } from './plating';
import { setTable, surfacesFor } from './setting';

const FORMS: Record<PictureForm, FormPlan> = {
  ...BAKES,
  ...BITES,
  ...BREADS,
  ...CAKES,
  ...CONDIMENTS,
  ...DESSERTS,
  ...DRINKS,
  ...EGG_DISHES,
  ...FATTEH,
  ...FRITTERS,
  ...GRAINS,
  ...GRILLS,
  ...HEAPS,
  ...PASTAS,
  ...POTS,
  ...SANDWICHES,
  ...SOUPS,
  ...SUSHI,
  ...SWEETS,
};

/** Decides what a picture holds and where. It paints nothing, so it is quick and its result can be inspected. */
export function planScene(brief: PictureBrief): Scene {
  const plating = new Plating(brief);
  if (plating.pantry.ingredients.length > 0) FORMS[brief.form](plating);
  else plating.serve('plate');
  const cloth = setTable(plating);
  const { view, utensils, vessels, parts } = plating;
  const surface = plating.pickContrasting(surfacesFor(plating), ({ colors }) => colors[1]!);
  const closest = vessels[0]?.spot.stretch ? 1.06 : 1.1;
  const zoom = view === 'above' ? plating.random.between(1, closest) : 1;
  return { seed: hashText(brief.recipeId), view, zoom, surface, cloth, utensils, vessels, parts };
}
