import type { ShapeHint } from '@core/recipe/picture-forms';

import { blend } from '../../canvas/color';
import type { LookName } from '../../looks';
import { arrange } from '../arrange';
import { boiledEggs } from '../centrepieces';
import { lookOf } from '../food-looks';
import { HUES } from '../hues';
import { packed, scatter, shrunk } from '../layouts';
import { matches } from '../pantry';
import type { FormPlan } from '../plating';
import { CREAM, FLESH, LEAFY, MELTING_CHEESE, PULSES, SAUCY, TOMATO } from '../queries';
import { dust, grindPepper, season } from '../spices';
import { citrus, crown, garnish, mixIn, oilDrops, syrup, visible } from '../toppings';

const salad: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('bowl', 'coupe', 'coupe');
  const starch = pantry.all('@pasta rice couscous quinoa bulgur freekeh').find(({ grams }) => grams >= 150);
  const leaves = starch ? undefined : pantry.find(LEAFY);
  const herb = pantry.all('@herb').find(({ grams }) => grams >= (brief.color === 'green' ? 60 : 150));
  const chief = visible(plating, ['meat', 'piece', 'small'], 'raw')[0];
  const base = leaves ?? herb ?? starch ?? chief?.ingredient ?? pantry.body();
  const area = plating.fill('bed', base, well, {
    color: leaves || herb ? '#4f8028' : (lookOf(base, 'raw')?.color ?? base.color),
  });
  const isMinced = herb !== undefined && !leaves;
  if (leaves)
    plating.add('lettuce', leaves, packed(random, area, 26, 96), { color: blend(leaves.color, '#5f8f2c', 0.6) });
  if (isMinced)
    plating.add('fleck', herb, scatter(random, area, { count: 3200, size: 15, gap: 0 }), { color: '#5a8a2a' });
  if (starch?.kind === 'pasta')
    plating.add('fusilli', starch, scatter(random, area, { count: 130, size: 50, gap: 0.8 }));
  else if (starch && !isMinced)
    plating.add('grains', starch, [area], { gauge: 5, color: plating.hue('grain', 'golden') });
  const isSliced = brief.shape === 'disc' && base.id === 'tomato';
  if (isSliced) plating.add('tomatoSlice', base, packed(random, area, 22, 92));
  const isRings = brief.shape === 'ring' && matches(base, 'onion');
  if (isRings)
    plating.add('hoop', base, scatter(random, area, { count: 34, size: 88, gap: 0.8 }), { color: '#ecd2d8' });
  const cover = isSliced || isRings ? 0.3 : isMinced ? 0.4 : starch ? 0.6 : leaves ? 1.1 : 2.4;
  mixIn(plating, shrunk(area, 0.96), {
    cover,
    state: 'raw',
    scale: isMinced ? 0.55 : 1.1,
    except: isSliced || isRings ? base.id : starch && `@grain ${LEAFY}`,
  });
  const dressing = plating.garnishes.find('mayonnaise yogurt tahini caesar-dressing ranch-dressing');
  if (dressing)
    plating.add(
      brief.color === 'white' || brief.color === 'cream' ? 'tossed' : 'drizzle',
      dressing,
      [shrunk(area, 0.85)],
      { color: '#f4ead0' },
    );
  boiledEggs(plating, area);
  dust(plating, [shrunk(area, 0.25)], 'sumac');
  garnish(plating, area, { amount: 1.4 });
  if (isMinced) citrus(plating, area);
  crown(plating, area, 52);
  plating.cutlery = 'fork';
};

const fruit: FormPlan = (plating) => {
  const well = plating.serve('bowl', 'coupe');
  const area = plating.fill('liquid', plating.pantry.body('@fruit @dried-fruit'), well, {
    color: blend(plating.hue('sweet', 'orange'), '#e8c078', 0.4),
    rise: 0.3,
  });
  const chief = plating.pantry.body('@fruit @dried-fruit');
  if (lookOf(chief, 'cooked')) mixIn(plating, area, { cover: 3, scale: 1.3 });
  else plating.add('segment', chief, scatter(plating.random, area, { count: 60, size: 84, gap: 0.6 }));
  syrup(plating, area);
  garnish(plating, area);
  crown(plating, area);
  plating.cutlery = 'spoon';
};

const pickles: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('bowl', 'claypot');
  const color = plating.hue('sauce', 'yellow');
  const area = plating.fill('liquid', pantry.body('@liquid'), well, { color, rise: 0.2 });
  const chief = pantry.body('@vegetable @fruit @pickle');
  if (plating.brief.shape === 'ball')
    plating.add('morsel', pantry.body(), packed(random, shrunk(area, 0.96), 14, 80), {
      shape: 'ball',
      finish: 'sandy',
      color: blend(pantry.body().color, color, 0.3),
    });
  else if (matches(chief, 'lemon lime'))
    plating.add('wedge', chief, scatter(random, area, { count: 36, size: 96, gap: 0.7 }), {
      color: blend(chief.color, color, 0.3),
      coat: color,
    });
  else if (/onion|garlic|chili/.test(chief.id))
    plating.add(
      chief.id.includes('chili') ? 'pod' : 'olive',
      chief,
      scatter(random, area, { count: 50, size: 66, gap: 1 }),
      { coat: color },
    );
  else if (chief.id === 'turnip')
    plating.add('baton', chief, scatter(random, area, { count: 90, size: 110, gap: 0.3 }), {
      color: plating.hue('sweet', 'pink'),
    });
  else if (lookOf(chief, 'raw') === undefined)
    plating.add('chunk', chief, scatter(random, area, { count: 70, size: 52, gap: 1.1 }), { coat: color });
  else mixIn(plating, area, { cover: 2, scale: 1.25, state: chief.id === 'carrot' ? 'cooked' : 'raw' });
  garnish(plating, area);
  plating.cutlery = 'fork';
};

/** Pieces cooked together with little sauce. */
const saute: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well =
    brief.form === 'saute'
      ? plating.serve('skillet', 'coupe', 'karahi', 'plate')
      : plating.serve('coupe', 'oval', 'skillet', 'claypot');
  const color = plating.hue('sauce');
  const sauce = pantry.find(SAUCY);
  const area = sauce
    ? plating.fill('sauce', sauce, well, { color })
    : plating.fill('bed', pantry.body(), well, { color, rise: 0.4 });
  const onion = pantry.find('onion');
  if (onion)
    plating.add('sliver', onion, scatter(random, area, { count: 130, size: 44, gap: 0 }), {
      color: blend('#e8c078', color, 0.35),
    });
  const greens = pantry.all(LEAFY).find(({ grams }) => grams >= 300);
  if (greens)
    plating.add('lettuce', greens, scatter(random, area, { count: 110, size: 66, gap: 0.6 }), { color: '#527c28' });
  const { shape } = brief;
  const shaped = (shape === 'finger' || shape === 'oval') && pantry.find(FLESH, '@vegetable korean-rice-cake');
  if (shaped) {
    const own = matches(shaped, FLESH) ? '#a85a30' : blend(shaped.color, '#c88a3a', 0.25);
    plating.add('morsel', shaped, scatter(random, area, { count: 28, size: 96, gap: 0.85 }), {
      shape,
      finish: 'seared',
      color: own,
    });
  }
  const except = shaped ? `${FLESH} ${shaped.id}` : greens && LEAFY;
  mixIn(plating, shrunk(area, 0.97), { cover: shaped || greens ? 0.2 : 0.7, coat: color, scale: 1.1, except });
  if (!shaped && !greens)
    mixIn(plating, shrunk(area, 0.9), { cover: 0.7, coat: blend(color, '#d89a48', 0.25), scale: 1.1 });
  season(plating, area);
  garnish(plating, area, { amount: 1.2 });
  citrus(plating, area, 1);
  crown(plating, area, 52);
  plating.cutlery = 'fork';
};

const FRIED_CUTS: Partial<Record<ShapeHint, LookName>> = {
  boat: 'segment',
  crescent: 'segment',
  square: 'chunk',
  ball: 'chunk',
  disc: 'shard',
  ring: 'ring',
  threads: 'sliver',
};

const fries: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('plate', 'basket', 'oval', 'skillet');
  const body = pantry.body('potato sweet-potato frozen-fries', '@fish', '@vegetable');
  const color = plating.hue('crust', 'yellow');
  const look = body.kind === 'fish' ? 'fish' : (FRIED_CUTS[brief.shape ?? 'finger'] ?? 'baton');
  const size = ['baton', 'segment', 'fish'].includes(look) ? 122 : 62;
  for (const to of [0.9, 0.75, 0.55]) {
    plating.add(
      look,
      body,
      scatter(random, well, {
        count: look === 'sliver' ? 260 : 36,
        size,
        to: size > 100 ? to : to + 0.1,
        gap: look === 'sliver' ? 0 : size > 100 ? 0.45 : 1.2,
      }),
      { color, finish: 'fried' },
    );
  }
  const cheese = pantry.find(MELTING_CHEESE);
  if (cheese) plating.add('melt', cheese, [shrunk(well, 0.55)], { rise: 0.7 });
  garnish(plating, well);
};

const fatteh: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('coupe', 'bowl', 'claypot');
  const bread = pantry.body('@bread', '@flour @dough');
  const area = plating.fill('bed', bread, well, { color: '#d9a862', rise: 0.6 });
  const topping = pantry.find('yogurt labneh tahini', 'rice');
  const color = topping ? '#e8bc72' : blend(plating.hue('crust'), '#e8bc72', 0.45);
  plating.add('shard', bread, scatter(random, area, { count: 150, size: 48, gap: 0.75, from: topping ? 0.6 : 0 }), {
    color,
  });
  if (topping?.kind === 'grain')
    plating.add('grains', topping, [{ ...shrunk(area, 0.8), z: well.level + 36 }], {
      color: HUES.grain.white,
      gauge: 8,
      rise: 0.7,
    });
  else if (topping)
    plating.add('dollop', topping, [shrunk(area, 0.78)], { color: '#f7f0de', finish: 'smooth', rise: 0.29 });
  const tomato = topping?.kind === 'grain' && pantry.find(TOMATO);
  if (tomato) plating.add('dollop', tomato, [shrunk(area, 0.46)], { color: HUES.sauce.red, rise: 0.4 });
  if (topping && !tomato) oilDrops(plating, shrunk(area, 0.8));
  mixIn(plating, shrunk(area, 0.55), {
    cover: 0.62,
    only: `${FLESH} ${PULSES} eggplant @fruit @dried-fruit`,
    scale: 1.1,
  });
  syrup(plating, area);
  garnish(plating, shrunk(area, 0.8), { amount: 1.6 });
  crown(plating, area, 48);
  plating.cutlery = 'spoon';
};

const eggs: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const egg = pantry.find('@egg');
  if (!egg) return saute(plating);
  const well = plating.serve('skillet', 'skillet', 'claypot', 'coupe');
  const isScrambled = ['yellow', 'orange', 'golden'].includes(brief.color ?? '') && !brief.shape;
  const sauce = pantry.find(SAUCY, PULSES, LEAFY, 'date-paste');
  if (isScrambled) {
    const color = blend(plating.hue('grain'), '#f8d25c', 0.5);
    const area = plating.fill('bed', egg, well, { color, rise: 0.6 });
    for (const size of [44, 28])
      plating.add('curd', egg, scatter(random, area, { count: 150, size, gap: 0.9 }), { color });
    mixIn(plating, shrunk(area, 0.9), { cover: 0.22, scale: 0.75 });
  } else {
    const color = plating.hue('sauce');
    const area = sauce ? plating.fill('sauce', sauce, well, { color }) : well;
    const isBoiled = brief.shape === 'oval' || brief.shape === 'ball' || egg.id === 'boiled-egg';
    const spots = packed(
      random,
      shrunk(area, 0.84),
      isBoiled ? 7 : random.pick([4, 5]),
      isBoiled ? 92 : sauce ? 118 : 150,
    );
    mixIn(plating, area, { cover: 0.4, coat: color, scale: 0.8, avoid: spots, except: '@egg' });
    plating.add(isBoiled ? 'boiledEgg' : 'friedEgg', egg, spots);
  }
  const cream = plating.garnishes.findLast(CREAM);
  if (cream) plating.add('drizzle', cream, [shrunk(well, 0.7)]);
  garnish(plating, well, { amount: 1.2 });
  grindPepper(plating, well);
  plating.cutlery = 'fork';
};

const omelette: FormPlan = (plating) => {
  const well = plating.serve('skillet', 'plate', 'board');
  const isFolded = plating.brief.shape === 'crescent' || plating.brief.shape === 'finger';
  const color = blend(plating.hue('crust', 'yellow'), '#f3c850', 0.5);
  const body = plating.pantry.body('@egg');
  if (plating.brief.shape === 'spiral') {
    plating.add('morsel', body, arrange(plating, well, 'spiral', 84), { shape: 'spiral', color, finish: 'smooth' });
    garnish(plating, well);
    return;
  }
  const area = { ...shrunk(well, 0.98), z: well.z + 6 };
  plating.add(
    'morsel',
    body,
    [area],
    isFolded
      ? { color, shape: 'crescent', finish: 'griddled', rise: 0.6 }
      : { color, finish: 'griddled', trim: 'sliced', rise: 0.3 },
  );
  const top = shrunk(well, isFolded ? 0.4 : 0.88);
  mixIn(plating, top, { cover: 0.26, scale: 0.8, coat: color, except: '@egg' });
  garnish(plating, top, { amount: 2 });
  crown(plating, well);
  plating.cutlery = 'fork';
};

export const HEAPS = { salad, fruit, pickles, saute, vegetables: saute, fries, fatteh, eggs, omelette };
