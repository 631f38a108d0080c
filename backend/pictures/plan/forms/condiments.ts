import { blend, brightness } from '../../canvas/color';
import type { Spot } from '../../scene';
import { HUES } from '../hues';
import { ring, shrunk, within } from '../layouts';
import { matches, type Ingredient } from '../pantry';
import { swatch, type FormPlan, type Plating } from '../plating';
import { FLESH, PULSES, SYRUP } from '../queries';
import { season, spiceArcs, wholeSpices } from '../spices';
import { crown, friedOnions, garnish, mixIn, oilDrops } from '../toppings';

function isSpiceBlend({ pantry }: Plating): boolean {
  const moist = pantry.ingredients.filter(
    (food) => !matches(food, `@spice @salt @seed @nut @grain ${PULSES} citric-acid curry-leaf`),
  );
  return moist.every((food) => food.kind === 'fat' && food.grams <= 15) && pantry.find('@spice') !== undefined;
}

/** The blend in the middle of a plate, with a little heap of each of its spices around it. */
function spiceBlend(plating: Plating): void {
  const { pantry, random } = plating;
  const well = plating.serve('plate', 'tray', 'plate');
  const spices = pantry.ingredients.filter(({ kind }) => kind !== 'fat').slice(0, 8);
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
  const molasses = pantry.find(SYRUP);
  const tahini = pantry.find('tahini');
  if (molasses && tahini) {
    const pool = plating.fill('liquid', molasses, well, { color: HUES.sauce.dark, rise: 0.3 });
    return plating.add('swirl', tahini, [shrunk(pool, 0.92)], { color: '#dcb878' });
  }
  const isPale = ['white', 'cream', undefined].includes(plating.brief.color);
  const isWhipped =
    pantry.find('tahini @dairy') !== undefined && !['brown', 'dark'].includes(plating.brief.color ?? '');
  const hue = pantry.find('beet') ? '#b02858' : plating.hue('sauce', 'cream');
  const color = blend(hue, '#ecd9b0', isPale ? 0.36 : isWhipped ? 0.22 : 0.06);
  const isSmooth = isPale || isWhipped;
  const area = plating.fill(isSmooth ? 'dip' : 'mash', body, well, {
    color,
    extras: oil && isSmooth ? [swatch(oil)] : [],
    rise: body.kind !== 'vegetable' ? (isSmooth ? 1 : 0.5) : isSmooth ? 2.4 : 1,
  });
  if (!isSmooth) {
    mixIn(plating, shrunk(area, 0.9), { cover: 0.16, only: 'tomato bell-pepper', scale: 0.6 });
    if (oil) plating.add('pool', oil, [shrunk(area, 0.26)], { color: '#cfa81a' });
    friedOnions(plating, shrunk(area, 0.5), 70);
  }
  if (!oil && isSmooth) oilDrops(plating, shrunk(area, 0.6));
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

/** A whole chilli laid on a hot sauce, as a warning. */
function crownWithChilli(plating: Plating, area: Spot): void {
  const chilli = plating.pantry.all('red-chili green-chili dried-chili').find(({ grams }) => grams >= 30);
  if (chilli) plating.add('pod', chilli, [within(area, 0.1, 0.16, 120, 0.5), within(area, -0.05, -0.12, 104, 0.9)]);
}

const sauce: FormPlan = (plating) => {
  const body = plating.pantry.body();
  if (isSpiceBlend(plating)) return spiceBlend(plating);
  const isSweet = plating.pantry.all('@sweetener').some(({ grams }) => grams >= body.grams * 0.5);
  const isJam = isSweet && plating.pantry.all('@fruit @dried-fruit @vegetable').some(({ grams }) => grams >= 200);
  const isJuice = plating.pantry.ingredients.every((food) => matches(food, '@fruit @dried-fruit water'));
  if ((isSweet && !isJam) || isJuice || matches(body, 'butter ghee')) return jars(plating, body);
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
    const oil = plating.garnishes.findLast('olive-oil');
    if (oil) plating.add('swirl', oil, [shrunk(well, 0.7)], { color: blend(color, '#e0b020', 0.6) });
    crownWithChilli(plating, well);
    oilDrops(plating, well, blend(color, '#e09a1a', 0.6));
    season(plating, well);
  }
  garnish(plating, well, { amount: 1.5 });
  crown(plating, well);
  plating.cutlery = 'spoon';
};

export const CONDIMENTS = { dip, sauce };
