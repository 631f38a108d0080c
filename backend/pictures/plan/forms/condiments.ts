import { blend, brightness } from '../../canvas/color';
import { ring, shrunk, within } from '../layouts';
import { matches, type Ingredient } from '../pantry';
import { swatch, type FormPlan, type Plating } from '../plating';
import { FLESH, PULSES } from '../queries';
import { season, spiceArcs, wholeSpices } from '../spices';
import { crown, garnish, mixIn, oilDrops } from '../toppings';

function isSpiceBlend({ pantry }: Plating): boolean {
  return pantry.ingredients.every((ingredient) => matches(ingredient, '@spice @salt @seed @nut'));
}

/** The blend in the middle of a plate, with a little heap of each of its spices around it. */
function spiceBlend(plating: Plating): void {
  const { pantry, random } = plating;
  const well = plating.serve('plate', 'tray', 'board');
  const spices = pantry.ingredients.slice(0, 8);
  const heaps = ring(random, well, spices.length, 0.74, 84);
  spices.forEach((spice, index) =>
    plating.add('grains', spice, [heaps[index]!], { gauge: matches(spice, '@seed') ? 5 : 2.2, rise: 2.2 }),
  );
  plating.add('grains', pantry.body(), [shrunk(well, 0.5)], {
    color: blend(plating.hue('sauce'), '#b47a34', 0.45),
    gauge: 2.2,
    rise: 2.2,
  });
  wholeSpices(plating, shrunk(well, 0.6), []);
  plating.cutlery = 'spoon';
}

const dip: FormPlan = (plating) => {
  const { pantry } = plating;
  if (isSpiceBlend(plating)) return spiceBlend(plating);
  const well = plating.serve('coupe', 'bowl', 'claypot');
  const body = pantry.body(`${PULSES} @vegetable @dairy @cheese`);
  const oil = plating.garnishes.find('olive-oil', 'ghee');
  const color = blend(plating.hue('sauce', 'cream'), '#ecd9b0', plating.brief.color === 'red' ? 0.08 : 0.36);
  const area = plating.fill('dip', body, well, {
    color,
    extras: oil ? [swatch(oil)] : [],
    rise: body.kind === 'vegetable' ? 2.4 : 1,
  });
  spiceArcs(plating, area, 0.72);
  mixIn(plating, shrunk(area, 0.3), { cover: 1, only: `chickpea olive cucumber ${FLESH}`, scale: 0.55 });
  mixIn(plating, shrunk(area, 0.8), { cover: 0.022, only: 'chickpea olive' });
  garnish(plating, shrunk(area, 0.75), { amount: 1.2 });
  crown(plating, within(area, 0.14, -0.16, 60), 46);
};

/** Syrups and clarified fats are seen through the side of a jar. */
function jars(plating: Plating, body: Ingredient): void {
  plating.view = 'angled';
  const jar = { x: 600, y: 870, size: 275, turn: 0 };
  plating.place('saucer', { ...jar, size: 350 });
  plating.add('jar', body, [jar], { color: plating.hue('sweet'), finish: 'glazed' });
  plating.cutlery = 'spoon';
}

const sauce: FormPlan = (plating) => {
  const body = plating.pantry.body();
  if (isSpiceBlend(plating)) return spiceBlend(plating);
  const isSweet = plating.pantry.all('@sweetener').some(({ grams }) => grams >= body.grams * 0.5);
  const isJam = isSweet && plating.pantry.all('@fruit @dried-fruit @vegetable').some(({ grams }) => grams >= 200);
  if ((isSweet && !isJam) || matches(body, 'butter ghee')) return jars(plating, body);
  const well = plating.serve('bowl', 'bowl', 'stonepot');
  const color = plating.hue(isJam ? 'sweet' : 'sauce');
  const isThin = !isJam && matches(body, '@liquid soy-sauce');
  const isPulpy = isJam || (!isThin && brightness(color) < 0.7);
  plating.fill(isThin ? 'liquid' : isPulpy ? 'sauce' : 'dip', body, well, { color, rise: 0.4 });
  mixIn(plating, well, {
    cover: isJam ? 0.6 : 0.14,
    only: 'tomato @minced-meat @fruit @dried-fruit',
    coat: color,
    scale: isJam ? 1 : 0.6,
  });
  if (!isJam) {
    oilDrops(plating, well, blend(color, '#e09a1a', 0.6));
    season(plating, well);
  }
  garnish(plating, well, { amount: 1.5 });
  crown(plating, well);
  plating.cutlery = 'spoon';
};

export const CONDIMENTS = { dip, sauce };
