import { blend } from '../../canvas/color';
import type { Spot } from '../../scene';
import { boiledEggs, joints } from '../centrepieces';
import { HUES } from '../hues';
import { loosened, ring, scatter, shrunk } from '../layouts';
import { matches, type Ingredient, type Query } from '../pantry';
import type { FormPlan, Plating } from '../plating';
import { FLESH, TOMATO } from '../queries';
import { dust, saffron, wholeSpices } from '../spices';
import { citrus, crown, friedOnions, garlicChips, garnish, mixIn, visible } from '../toppings';
import { PASTA } from './pasta';

/** Half the length of one grain. */
const GRAIN_SIZES: [Query, number][] = [
  ['maftoul', 6],
  ['couscous semolina quinoa millet fine-bulgur @flour', 3.4],
  ['bulgur', 6],
  ['short-grain-rice arborio-rice sushi-rice glutinous-rice freekeh wheat barley oat', 7.5],
];

export function grainSize(grain: Ingredient): number {
  return GRAIN_SIZES.find(([query]) => matches(grain, query))?.[1] ?? 16;
}

/** The meat on a mound of grain: joints if it has them, and otherwise a pile of pieces. Returns where it lies. */
function meatOnTop(plating: Plating, area: Spot): Spot[] {
  const placed = joints(plating, area, plating.random.pick(['#cc7e2c', '#c46c22']));
  if (placed.length > 0 || visible(plating, ['meat']).length === 0) return placed;
  mixIn(plating, shrunk(area, 0.72), { cover: 0.7, roles: ['meat'], scale: 1.35 });
  return [shrunk(area, 0.8)];
}

const ricePlatter: FormPlan = (plating) => {
  const well = plating.serve('tray', 'tray', 'oval', 'plate');
  const grain = plating.pantry.body('@grain', '@pasta');
  const rise = plating.brief.shape === 'dome' ? 1.9 : 1;
  plating.add('grains', grain, [well], { color: plating.hue('grain'), gauge: grainSize(grain), rise });
  const eggplant = rise > 1 ? plating.pantry.find('eggplant') : undefined;
  if (eggplant)
    plating.add('slice', eggplant, ring(plating.random, well, 11, 0.72, 76), { color: '#41203a', finish: 'seared' });
  const meat = meatOnTop(plating, eggplant ? shrunk(well, 0.74) : well);
  mixIn(plating, shrunk(well, 0.92), {
    cover: meat.length > 0 ? 0.1 : 0.22,
    roles: ['piece', 'small'],
    avoid: meat,
    except: eggplant ? 'tomato eggplant' : 'tomato',
  });
  boiledEggs(plating, well, meat);
  wholeSpices(plating, well, meat);
  friedOnions(plating, shrunk(well, 0.85), 50);
  garnish(plating, well, { from: meat.length > 0 ? 0.5 : 0, except: '@herb' });
  garnish(plating, well, { only: '@herb' });
  citrus(plating, well);
  crown(plating, well);
  plating.cutlery = 'spoon';
};

const riceBowl: FormPlan = (plating) => {
  const { pantry } = plating;
  const well = plating.serve('bowl', 'coupe');
  const grain = pantry.body('@grain', '@pasta');
  const color = plating.hue('grain');
  if (grain.id === 'arborio-rice') plating.fill('liquid', grain, well, { color, rise: 2 });
  const area = plating.fill('grains', grain, well, {
    color,
    gauge: grainSize(grain),
    rise: grain.id === 'arborio-rice' ? 0.5 : 0.9,
  });
  const vermicelli = pantry.find('vermicelli');
  if (vermicelli)
    plating.add('shred', vermicelli, scatter(plating.random, area, { count: 260, size: 26, gap: 0 }), {
      color: '#b8742c',
    });
  const pasta = vermicelli ? undefined : pantry.find('elbow-macaroni ditalini pasta');
  if (pasta) plating.add('elbow', pasta, scatter(plating.random, area, { count: 70, size: 24 }), { color: PASTA });
  mixIn(plating, shrunk(area, 0.94), { cover: 0.36, roles: ['piece', 'small'], scale: 0.9 });
  const tomato = pasta && pantry.find(TOMATO);
  if (tomato) plating.add('dollop', tomato, [shrunk(area, 0.5)], { color: HUES.sauce.red, rise: 0.5 });
  mixIn(plating, shrunk(area, 0.68), { cover: 0.6, roles: ['meat'] });
  wholeSpices(plating, area, []);
  const egg = plating.brief.cuisine === 'asian' ? plating.garnishes.find('egg') : undefined;
  // An egg that can be left out is fried and laid on top, and one that cannot is stirred through.
  if (egg && !pantry.find('egg')) plating.add('friedEgg', egg, [shrunk(area, 0.42)]);
  else if (egg)
    plating.add('curd', egg, scatter(plating.random, area, { count: 26, size: 22, to: 0.85 }), { color: '#f6d050' });
  garlicChips(plating, area);
  saffron(plating, area);
  friedOnions(plating, shrunk(area, 0.5), 150);
  garnish(plating, area);
  crown(plating, area);
  plating.cutlery = plating.brief.cuisine === 'asian' ? 'fork' : 'spoon';
};

const couscous: FormPlan = (plating) => {
  const well = plating.serve('tagine', 'coupe');
  const grain = plating.pantry.body('couscous maftoul', '@grain @pasta @flour');
  const color = blend(plating.hue('grain', 'golden'), '#f3d88c', 0.55);
  const area = plating.fill('grains', grain, well, {
    color,
    gauge: plating.brief.shape === 'ball' ? 6 : Math.min(6, grainSize(grain)),
  });
  const vegetables = plating.pantry.all('carrot zucchini pumpkin turnip sweet-potato').slice(0, 4);
  const spokes = loosened(plating.random, ring(plating.random, area, 12, 0.62, 68), 0.16).map((spot) => ({
    ...spot,
    stretch: 1.55,
  }));
  vegetables.forEach((vegetable, turn) => {
    const spots = spokes.filter((_, index) => index % vegetables.length === turn);
    plating.add('morsel', vegetable, spots, {
      shape: 'oval',
      finish: 'glazed',
      color: blend(vegetable.color, '#d09a3c', 0.3),
    });
  });
  if (vegetables.length > 0) mixIn(plating, shrunk(area, 0.44), { cover: 0.7, roles: ['meat'], scale: 1.1 });
  const meat = vegetables.length > 0 ? [shrunk(area, 0.5)] : meatOnTop(plating, area);
  mixIn(plating, shrunk(area, 0.85), { cover: 0.1, roles: ['small'], avoid: meat, except: 'tomato' });
  friedOnions(plating, shrunk(area, 0.3), 50);
  if (!plating.pantry.find(FLESH) && vegetables.length === 0) {
    dust(plating, [shrunk(area, 0.7)], 'powdered-sugar');
    const cinnamon = plating.pantry.find('cinnamon');
    if (cinnamon)
      plating.add(
        'dust',
        cinnamon,
        ring(plating.random, area, 8, 0.5, 24).map((spot) => ({ ...spot, stretch: 6.5 })),
      );
  }
  garnish(plating, area, { amount: 0.7 });
  plating.cutlery = 'spoon';
};

export const GRAINS = {
  'rice-platter': ricePlatter,
  'rice-bowl': riceBowl,
  couscous,
};
