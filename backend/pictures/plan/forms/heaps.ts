import type { ShapeHint } from '@core/recipe/picture-forms';

import { blend } from '../../canvas/color';
import type { LookName } from '../../looks';
import type { Spot } from '../../scene';
import { boiledEggs } from '../centrepieces';
import { cookedSkin, lookOf } from '../food-looks';
import { HUES } from '../hues';
import { abreast, packed, scatter, shrunk, within } from '../layouts';
import { matches, type Ingredient } from '../pantry';
import type { FormPlan, Plating } from '../plating';
import { FLESH, LEAFY, MELTING_CHEESE, SAUCY } from '../queries';
import { dust, season } from '../spices';
import { citrus, crown, friedOnions, garlicChips, garnish, mixIn, syrup, visible } from '../toppings';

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
  if (dressing && (brief.color === 'white' || brief.color === 'cream'))
    mixIn(plating, shrunk(area, 0.85), { cover: 0.3, state: 'raw', except: base.id });
  boiledEggs(plating, area);
  dust(plating, [shrunk(area, 0.25)], 'sumac');
  garnish(plating, area, { amount: 1.4 });
  if (isMinced) citrus(plating, area);
  crown(plating, area, 52);
  plating.cutlery = 'fork';
};

/** Small aubergines, figs or onions, kept whole in their syrup or oil. */
function wholePieces(plating: Plating, area: Spot, food: Ingredient, shape: ShapeHint = 'oval'): void {
  const spots = packed(plating.random, shrunk(area, 0.96), shape === 'oval' ? 12 : 27, shape === 'oval' ? 112 : 58);
  plating.add('morsel', food, spots, {
    shape,
    finish: shape === 'oval' ? 'wrinkled' : 'glazed',
    color: cookedSkin(food),
  });
}

const fruit: FormPlan = (plating) => {
  const well = plating.serve('bowl', 'coupe');
  const area = plating.fill('liquid', plating.pantry.body('@fruit @dried-fruit'), well, {
    color: blend(plating.hue('sweet', 'orange'), '#e8c078', 0.4),
    rise: 0.3,
  });
  const chief = plating.pantry.body('@fruit @dried-fruit');
  const rice = plating.pantry.find('rice');
  if (rice)
    plating.add('grains', rice, [within(area, -0.42, 0, 190)], { color: HUES.grain.white, gauge: 7.5, rise: 2.4 });
  if (rice) plating.add('segment', chief, abreast(plating.random, within(area, 0.42, 0, 200), 6, 62, 150, 0.1));
  else if (plating.brief.shape === 'oval')
    wholePieces(plating, area, plating.pantry.body('@vegetable', '@fruit @dried-fruit'));
  else if (chief.id === 'pomegranate')
    plating.add('aril', chief, scatter(plating.random, area, { count: 1300, size: 15, gap: 0 }), { color: '#b8142e' });
  else if (lookOf(chief, 'cooked')) mixIn(plating, area, { cover: 3, scale: 1.3 });
  else plating.add('segment', chief, scatter(plating.random, area, { count: 60, size: 84, gap: 0.6 }));
  syrup(plating, area);
  garnish(plating, area);
  crown(plating, area);
  plating.cutlery = 'spoon';
};

const pickles: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('bowl', 'claypot');
  const isOiled = pantry.all('olive-oil').some(({ grams }) => grams >= 200);
  const color = isOiled
    ? '#d4a824'
    : blend(plating.hue('sauce', 'yellow'), HUES.sauce.cream, plating.brief.color === 'green' ? 0.55 : 0);
  const area = plating.fill('liquid', pantry.body('@liquid'), well, { color, rise: 0.2 });
  const chief = pantry.body('@vegetable @fruit @pickle');
  if (plating.brief.shape === 'ball')
    plating.add('morsel', pantry.body(), packed(random, shrunk(area, 0.96), 14, 80), {
      shape: 'ball',
      finish: 'grainy',
      color: blend(pantry.body().color, color, 0.3),
    });
  else if (matches(chief, 'eggplant')) wholePieces(plating, area, chief);
  else if (plating.brief.shape === 'square')
    plating.add('dice', pantry.body(), scatter(random, area, { count: 34, size: 70, gap: 1.2 }));
  else if (matches(chief, 'napa-cabbage ginger'))
    plating.add('lettuce', chief, scatter(random, area, { count: 70, size: 84, gap: 0.6 }), {
      color: blend('#f0c060', color, 0.72),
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
  else if (chief.id === 'turnip' && pantry.find('beet'))
    plating.add('baton', chief, scatter(random, area, { count: 90, size: 110, gap: 0.3 }), {
      color: '#dc4a82',
    });
  else if (lookOf(chief, 'raw') === undefined)
    plating.add('chunk', chief, scatter(random, area, { count: 70, size: 52, gap: 1.1 }), { coat: color });
  else mixIn(plating, area, { cover: 2, scale: 1.25, state: chief.id === 'carrot' ? 'cooked' : 'raw' });
  garnish(plating, area);
  plating.cutlery = 'fork';
};

/** Pieces cooked together with little sauce. */
export const saute: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well =
    brief.form === 'saute'
      ? plating.serve('skillet', 'coupe', 'karahi', 'plate')
      : plating.serve('coupe', 'oval', 'skillet', 'claypot');
  const cob = pantry.find('corn-on-the-cob');
  if (cob) return plating.add('cob', cob, abreast(random, well, 4, 148, 285, -0.4), { color: '#f0c23c' });
  // Food is lost in a sauce of its own colour.
  const color = blend(
    plating.hue('sauce'),
    HUES.sauce.yellow,
    brief.color === 'green' ? 0.75 : brief.color === 'brown' ? 0.15 : 0,
  );
  const sauce = pantry.find(SAUCY);
  const area = { ...shrunk(well, 1), z: well.level };
  if (sauce) plating.fill('sauce', sauce, well, { color });
  else if (brief.form === 'vegetables')
    plating.add('pool', pantry.body('@fat'), [shrunk(well, 0.8)], { color: '#cfa81a' });
  else plating.fill('bed', pantry.body(), well, { color, rise: 0.4 });
  const onion = pantry.find('onion');
  if (onion)
    plating.add('sliver', onion, scatter(random, area, { count: 130, size: 44, gap: 0 }), {
      color: blend('#e8c078', color, 0.35),
    });
  const greens = pantry.all(LEAFY).find(({ grams }) => grams >= 300);
  if (greens)
    plating.add('lettuce', greens, scatter(random, area, { count: 110, size: 66, gap: 0.6 }), { color: '#4c7022' });
  if (greens) {
    friedOnions(plating, shrunk(area, 0.55), 110);
    garlicChips(plating, area);
  }
  const { shape } = brief;
  const chief = pantry.body();
  if (shape === 'ball') wholePieces(plating, area, chief, 'ball');
  if (shape === 'threads')
    plating.add('shred', chief, scatter(random, area, { count: 520, size: 76, gap: 0 }), {
      color: blend(chief.color, '#ecc460', 0.5),
    });
  const shaped =
    (shape === 'finger' || shape === 'oval') && pantry.find(FLESH, 'tempeh korean-rice-cake', '@vegetable');
  if (shaped) {
    const isChewy = shaped.id === 'korean-rice-cake';
    const own = matches(shaped, FLESH) ? '#a85a30' : blend(cookedSkin(shaped), '#c88a3a', 0.25);
    plating.add('morsel', shaped, scatter(random, area, { count: 28, size: 96, gap: 0.85 }), {
      shape,
      finish: isChewy ? 'glazed' : 'seared',
      color: isChewy ? blend(own, color, 0.6) : own,
    });
  }
  const except = shaped ? `${FLESH} ${shaped.id}` : shape === 'threads' ? chief.id : greens && LEAFY;
  mixIn(plating, shrunk(area, 0.97), { cover: shaped || greens ? 0.2 : 0.7, coat: color, scale: 1.1, except });
  if (!shaped && !greens && shape !== 'threads')
    mixIn(plating, shrunk(area, 0.9), { cover: sauce ? 0.7 : 1.4, coat: blend(color, '#d89a48', 0.25), scale: 1.1 });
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

export const HEAPS = { salad, fruit, pickles, saute, vegetables: saute, fries };
