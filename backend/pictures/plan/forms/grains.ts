import type { ColorHint } from '@core/recipe/picture-forms';

import { blend } from '../../canvas/color';
import type { LookName } from '../../looks';
import type { Spot } from '../../scene';
import { boiledEggs, joints } from '../centrepieces';
import { HUES } from '../hues';
import { loosened, packed, ring, scatter, shrunk, within } from '../layouts';
import { matches, type Ingredient, type Query } from '../pantry';
import type { FormPlan, Plating } from '../plating';
import { FLESH, TOMATO } from '../queries';
import { dust, grindPepper, wholeSpices } from '../spices';
import { citrus, crown, garnish, mixIn, visible } from '../toppings';

/** Half the length of one grain. */
const GRAIN_SIZES: [Query, number][] = [
  ['maftoul', 6],
  ['couscous semolina quinoa millet fine-bulgur @flour', 3.4],
  ['bulgur', 6],
  ['short-grain-rice arborio-rice sushi-rice glutinous-rice freekeh wheat barley oat', 7.5],
];

const STRAND_SIZES: [Query, number][] = [
  ['vermicelli rice-vermicelli glass-noodle rechta', 3.2],
  ['fettuccine udon', 9],
  ['linguine rice-noodle @flour', 7],
];

const PASTA_SHAPES: [Query, LookName, number][] = [
  ['fusilli', 'fusilli', 52],
  ['farfalle', 'bow', 48],
  ['elbow-macaroni shell-pasta', 'elbow', 36],
  ['ditalini', 'ring', 17],
  ['orzo', 'seed', 16],
  ['ravioli', 'pillow', 64],
  ['gnocchi @flour', 'olive', 34],
];

/** Sauces that would turn muddy if they were only thinned with the pasta's colour. */
const FILMS: Partial<Record<ColorHint, string>> = { green: '#86a038', brown: '#c0802f', dark: '#8a5020' };

const PASTA = '#f1cf7c';

export function grainSize(grain: Ingredient): number {
  return GRAIN_SIZES.find(([query]) => matches(grain, query))?.[1] ?? 16;
}

export function strandSize(noodle: Ingredient): number {
  return STRAND_SIZES.find(([query]) => matches(noodle, query))?.[1] ?? 5.8;
}

function friedOnions(plating: Plating, area: Spot, count: number): void {
  const onion = plating.pantry.all('onion').find(({ id, grams }) => id !== 'green-onion' && grams >= 280);
  if (onion)
    plating.add('sliver', onion, scatter(plating.random, area, { count, size: 27, gap: 0 }), { color: '#96501c' });
}

/** The meat on a mound of grain: joints if it has them, and otherwise a pile of pieces. Returns where it lies. */
function meatOnTop(plating: Plating, area: Spot): Spot[] {
  const placed = joints(plating, area, plating.random.pick(['#d18632', '#cc7426']));
  if (placed.length > 0 || visible(plating, ['meat']).length === 0) return placed;
  mixIn(plating, shrunk(area, 0.72), { cover: 0.7, roles: ['meat'], scale: 1.35 });
  return [shrunk(area, 0.8)];
}

const ricePlatter: FormPlan = (plating) => {
  const well = plating.serve('tray', 'tray', 'oval', 'plate');
  const grain = plating.pantry.body('@grain', '@pasta');
  const rise = plating.brief.shape === 'dome' ? 1.9 : 1;
  plating.add('grains', grain, [well], { color: plating.hue('grain'), gauge: grainSize(grain), rise });
  const meat = meatOnTop(plating, well);
  mixIn(plating, shrunk(well, 0.92), {
    cover: meat.length > 0 ? 0.1 : 0.22,
    roles: ['piece', 'small'],
    avoid: meat,
    except: 'tomato',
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
  const pasta = pantry.find('elbow-macaroni ditalini pasta');
  if (pasta) plating.add('elbow', pasta, scatter(plating.random, area, { count: 70, size: 24 }), { color: PASTA });
  mixIn(plating, shrunk(area, 0.94), { cover: 0.32, roles: ['piece', 'small'], scale: 0.8 });
  const tomato = pasta && pantry.find(TOMATO);
  if (tomato) plating.add('dollop', tomato, [shrunk(area, 0.5)], { color: HUES.sauce.red, rise: 0.5 });
  mixIn(plating, shrunk(area, 0.68), { cover: 0.6, roles: ['meat'] });
  wholeSpices(plating, area, []);
  const egg = plating.brief.cuisine === 'asian' ? pantry.find('egg') : undefined;
  if (egg)
    plating.add('curd', egg, scatter(plating.random, area, { count: 26, size: 22, to: 0.85 }), { color: '#f6d050' });
  friedOnions(plating, shrunk(area, 0.42), 130);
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

/** Dresses pasta: tossed in its sauce, with more on top if that is a tomato or meat sauce. */
function dress(plating: Plating, area: Spot): void {
  const { pantry, brief } = plating;
  const sauce = pantry.body(`${TOMATO} pesto`, '@sauce @dairy', '@fat');
  const color = plating.hue('sauce');
  const thick = pantry.find(`${TOMATO} @minced-meat`) && ['red', 'brown', 'orange', undefined].includes(brief.color);
  const film = (brief.color && FILMS[brief.color]) ?? blend(color, PASTA, 0.46);
  plating.add('tossed', sauce, [{ ...area, z: undefined }], { color: film });
  const ladled = thick && brief.cuisine !== 'asian' && !pantry.find('@seafood');
  const ragu = blend(color, HUES.sauce.red, 0.45);
  if (ladled) plating.add('dollop', sauce, [shrunk(area, 0.5)], { color: ragu, rise: 0.55 });
  const mince = pantry.find('@minced-meat');
  if (mince && brief.shape === 'ball') {
    plating.add('morsel', mince, packed(plating.random, shrunk(area, 0.55), 7, 52), {
      shape: 'ball',
      finish: 'seared',
      color: '#9a5a30',
      coat: ragu,
    });
  } else if (mince) {
    mixIn(plating, shrunk(area, ladled ? 0.5 : 0.8), {
      cover: ladled ? 0.8 : 0.15,
      only: '@minced-meat',
      coat: ladled ? ragu : undefined,
    });
  }
  mixIn(plating, shrunk(area, 0.86), {
    cover: brief.cuisine === 'asian' ? 0.42 : 0.26,
    scale: 0.9,
    except: ladled ? '@minced-meat tomato carrot celery' : '@minced-meat',
  });
  garnish(plating, shrunk(area, 0.4), { only: '@cheese', amount: 6 });
  garnish(plating, area, { except: '@cheese', amount: 0.7 });
  grindPepper(plating, area);
  crown(plating, area);
  plating.cutlery = 'fork';
}

const longPasta: FormPlan = (plating) => {
  const well = plating.brief.form === 'noodles' ? plating.serve('bowl', 'coupe') : plating.serve('plate', 'coupe');
  const noodle = plating.pantry.body('@pasta', '@flour');
  const gauge = plating.brief.shape === 'threads' ? 3.2 : strandSize(noodle);
  const area = plating.fill('strands', noodle, well, {
    color: matches(noodle, 'rice-noodle glass-noodle udon') ? '#f3e6c6' : PASTA,
    gauge,
  });
  dress(plating, area);
};

const shortPasta: FormPlan = (plating) => {
  const well = plating.serve('coupe', 'plate', 'bowl');
  const pasta = plating.pantry.body('@pasta', '@flour');
  const hinted = plating.brief.shape === 'spiral' ? 'fusilli' : undefined;
  const [, look, size] = PASTA_SHAPES.find(([query]) => (hinted ? query === hinted : matches(pasta, query))) ?? [
    '',
    'penne',
    58,
  ];
  const area = plating.fill('bed', pasta, well, { color: PASTA });
  for (const to of [0.96, 0.9, 0.7]) {
    plating.add(
      look,
      pasta,
      scatter(plating.random, area, { count: Math.min(500, (area.size / size) ** 2 * 2.2), size, to, gap: 0.95 }),
      { color: PASTA },
    );
  }
  dress(plating, area);
};

const sushi: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('plank', 'oblong');
  const rice = pantry.body('@grain');
  const nori = pantry.find('nori');
  if (plating.brief.shape === 'triangle') {
    const cakes = [-0.78, 0, 0.78].map((u, index) =>
      within(well, u, index === 1 ? 0.3 : -0.3, 190, index === 1 ? Math.PI / 2 : -Math.PI / 2),
    );
    plating.add('morsel', rice, cakes, { shape: 'triangle', finish: 'pressed', color: HUES.grain.white });
    if (nori)
      plating.add(
        'morsel',
        nori,
        cakes.map((cake) => within(cake, -0.32, 0, 76)),
        { shape: 'square', finish: 'wrinkled', color: '#1f2a1a', rise: 0.1 },
      );
    return;
  }
  const fillings = visible(plating, ['meat', 'piece', 'small'], 'raw').slice(0, 3);
  const pieces = [-0.66, 0, 0.66].flatMap((v) =>
    [-1, -0.335, 0.335, 1].map((u) => within(well, u + random.jitter(0.02), v, 110, random.angle())),
  );
  if (nori) plating.add('noriBand', nori, pieces);
  plating.add(
    'grains',
    rice,
    pieces.map((piece) => ({ ...piece, size: nori ? 91 : 104, z: well.z + (nori ? 50 : 22) })),
    { color: HUES.grain.white, gauge: 7.5, rise: 0.3 },
  );
  fillings.forEach(({ ingredient }, index) => {
    const angle = (index / fillings.length) * Math.PI * 2;
    const offset = fillings.length > 1 ? 0.2 : 0;
    plating.add(
      'dice',
      ingredient,
      pieces.map((piece) => within(piece, Math.cos(angle) * offset, Math.sin(angle) * offset, index === 0 ? 44 : 32)),
    );
  });
  garnish(plating, well, { only: '@seed' });
};

export const GRAINS = {
  'rice-platter': ricePlatter,
  'rice-bowl': riceBowl,
  couscous,
  'long-pasta': longPasta,
  noodles: longPasta,
  'short-pasta': shortPasta,
  sushi,
};
