import type { ColorHint, PictureBrief, PictureForm } from '@core/recipe/picture-forms';

/** The forms that are not usually golden. */
const USUAL_HUES: Partial<Record<PictureForm, ColorHint>> = {
  'rice-platter': 'yellow',
  porridge: 'cream',
  stew: 'red',
  curry: 'orange',
  soup: 'yellow',
  dip: 'cream',
  beans: 'brown',
  salad: 'green',
  grill: 'brown',
  skewers: 'brown',
  roast: 'brown',
  saute: 'brown',
  meatballs: 'red',
  stuffed: 'red',
  rolls: 'green',
  pizza: 'red',
  dumplings: 'cream',
  sushi: 'white',
  eggs: 'yellow',
  omelette: 'yellow',
  vegetables: 'green',
  pudding: 'white',
  'ice-cream': 'cream',
  fruit: 'orange',
  sauce: 'red',
  'hot-drink': 'brown',
  'cold-drink': 'orange',
};

/** The colour that a dish has at a glance, found without the dictionary. */
export function overallHue(brief: PictureBrief): ColorHint {
  return brief.color ?? USUAL_HUES[brief.form] ?? 'golden';
}
