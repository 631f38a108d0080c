import { blend } from '../../canvas/color';
import type { Styling } from '../../scene';
import { joints } from '../centrepieces';
import { HUES } from '../hues';
import { abreast, packed, ring, scatter, shrunk, within } from '../layouts';
import { matches, type Ingredient } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { CHOCOLATE, DOUGH, FLESH, MELTING_CHEESE, SYRUP, TOMATO } from '../queries';
import { crown, garnish, mixIn, oilDrops, syrup } from '../toppings';
import { openFilling } from './bites';
import { heapFilling } from './sandwiches';

function doughColor(plating: Plating): string {
  return blend(plating.hue('crust', 'golden'), '#efd39a', 0.5);
}

/** How a flat bread was cooked, as far as its ingredients tell. */
function flatbreadStyle({ pantry, brief }: Plating): Styling {
  const isLeavened = pantry.find('yeast') !== undefined;
  const isRich = pantry.all('ghee butter').some(({ grams }) => grams >= 50);
  if (brief.shape === 'dome') return { finish: 'fried', rise: 0.8 };
  if (isLeavened && pantry.all('olive-oil').some(({ grams }) => grams >= 80))
    return { finish: 'baked', trim: 'dimples', rise: 0.45 };
  if (isRich && matches(pantry.body(DOUGH, '@grain'), 'semolina') && !isLeavened && brief.shape === 'disc')
    return { finish: 'sandy', rise: 0.5 };
  return {
    finish: (isRich && brief.shape !== 'oval') || brief.shape === 'spiral' ? 'laminated' : 'blistered',
    rise: brief.shape === 'spiral' ? 0.2 : 0.26,
  };
}

const flatbread: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('basket', 'board', 'tray', 'plate', 'plate');
  const shape = brief.shape ?? 'disc';
  const styling = flatbreadStyle(plating);
  const isSmall = styling.finish === 'fried' || styling.finish === 'sandy';
  const size = shape === 'oval' ? 300 : shape === 'disc' ? 250 : 235;
  const spots = isSmall
    ? [...ring(random, well, 5, 0.58, 160), within(well, 0, 0, 160)]
    : ring(random, well, 3, 0.38, size, 1.3).map((spot, index) => ({ ...spot, z: well.level + 6 + index * 32 }));
  plating.add('morsel', pantry.body(DOUGH), spots, {
    ...styling,
    shape,
    color: styling.finish === 'blistered' ? doughColor(plating) : blend(doughColor(plating), HUES.crust.golden, 0.6),
  });
  const top = spots.at(-1)!;
  syrup(plating, top);
  garnish(plating, top, { only: '@seed nigella @herb', amount: 1.6 });
};

/** Slices of a loaf, toasted and heaped. */
function toasts(plating: Plating, well: Well, loaf: Ingredient): void {
  const slices = ring(plating.random, well, 5, 0.56, 195, 0.9);
  plating.add('morsel', loaf, slices, { shape: 'oval', color: '#eac078', finish: 'baked', rise: 0.4 });
  const tops = slices.map((slice) => ({ ...slice, size: 84, stretch: 1.7 }));
  const butter = plating.pantry.find(`${FLESH} tomato @cheese`) ? undefined : plating.pantry.find('butter');
  if (butter) plating.add('pool', butter, tops, { color: '#ecc450' });
  for (const top of tops) {
    if (butter) garnish(plating, top, { only: '@herb', amount: 4 });
    else heapFilling(plating, top);
  }
}

const toppedBread: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('board', 'plate', 'tray');
  const isBoat = brief.shape === 'boat' || brief.shape === 'oval';
  const loaf = pantry.find('baguette country-bread toast');
  if (loaf) return toasts(plating, well, loaf);
  const isSmall =
    !isBoat && pantry.find('@minced-meat') !== undefined && (brief.shape === 'ball' || random.chance(0.6));
  const spots = isBoat
    ? abreast(random, well, 2, 300, 350, -0.5)
    : isSmall
      ? packed(random, well, 7, 128)
      : [shrunk(well, 1)];
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape: isBoat ? 'boat' : 'disc',
    color: '#ecc27a',
    finish: isSmall || isBoat ? 'baked' : 'blistered',
    trim: isBoat ? undefined : 'rimmed',
    rise: isBoat ? 1 : isSmall ? 0.7 : 0.33,
  });
  const tops = spots.map((spot) => (isBoat ? { ...shrunk(spot, 0.3), stretch: 2.4 } : shrunk(spot, 0.8)));
  const onion = brief.color === 'purple' ? pantry.find('onion') : undefined;
  if (onion)
    plating.add(
      'sliver',
      onion,
      tops.flatMap((top) => scatter(random, top, { count: 900 / tops.length, size: 30, gap: 0 })),
      { color: '#a05a44' },
    );
  else openFilling(plating, tops);
  const zaatar = pantry.find('zaatar');
  for (const top of tops) {
    if (zaatar)
      plating.add('fleck', zaatar, scatter(random, top, { count: 1400 / tops.length, size: 5, gap: 0 }), {
        color: '#5a5a22',
      });
    if (zaatar)
      plating.add('seed', zaatar, scatter(random, top, { count: 420 / tops.length, size: 5, gap: 0 }), {
        color: '#ecd6a0',
      });
    const meat = onion ? joints(plating, top, undefined) : [];
    if (meat.length === 0) mixIn(plating, top, { cover: zaatar ? 0.05 : 0.3, scale: 0.7 });
    garnish(plating, top, { amount: 1.3 });
  }
};

const pizza: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve(plating.brief.shape === 'square' ? 'plank' : 'board');
  const base = shrunk(well, 1.02);
  plating.add('morsel', pantry.body(DOUGH), [base], {
    color: '#ebbf72',
    finish: 'blistered',
    trim: 'rimmed',
    rise: 0.36,
  });
  const top = { ...shrunk(well, 0.84), stretch: well.stretch && well.stretch * 1.06 };
  const tomato = pantry.find(TOMATO, 'pesto barbecue-sauce');
  if (tomato)
    plating.add('dollop', tomato, [top], {
      color: matches(tomato, TOMATO) ? HUES.sauce.red : tomato.color,
      rise: 0.04,
    });
  const cheese = pantry.find(MELTING_CHEESE, '@cheese');
  if (cheese?.id === 'fresh-mozzarella')
    plating.add('melt', cheese, scatter(random, top, { count: 10, size: 66, gap: 2.1 }), {
      color: '#f9efd0',
      rise: 1.8,
    });
  else if (cheese) plating.add('melt', cheese, [top], { color: '#f6dc96', rise: tomato ? 0.95 : 1.6 });
  const onion = pantry.find('onion', 'garlic');
  if (onion)
    plating.add('sliver', onion, scatter(random, top, { count: 46, size: onion.id === 'garlic' ? 22 : 42 }), {
      color: onion.id === 'red-onion' ? '#a8507e' : '#eccf94',
    });
  mixIn(plating, shrunk(top, 0.94), { cover: 0.28, scale: 0.95, except: '@cheese canned-tomato' });
  oilDrops(plating, top);
  garnish(plating, top, { amount: 1.4 });
  crown(plating, top);
};

const loaf: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const shape = brief.shape ?? 'oval';
  const well = shape === 'oval' || shape === 'finger' ? plating.serve('plank') : plating.serve('board', 'basket');
  const spots =
    shape === 'finger'
      ? abreast(random, well, 3, 215, 340, -0.15).map((spot) => ({ ...spot, stretch: 1.3 }))
      : [within(well, 0, 0, well.size * (shape === 'oval' ? 1.22 : 0.94), -0.2)];
  const color = blend(plating.hue('crust', 'golden'), HUES.crust.golden, 0.4);
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape,
    color,
    finish: 'baked',
    trim: shape === 'ring' ? undefined : shape === 'disc' ? random.pick(['dimples', 'lattice'] as const) : 'slashes',
    rise: shape === 'finger' ? 1 : 0.75,
  });
  for (const spot of spots) {
    const top = shape === 'finger' ? { ...shrunk(spot, 0.2), stretch: 5 } : shrunk(spot, 0.6);
    if (!pantry.find('egg')) plating.add('dust', pantry.body(DOUGH), [top], { color: '#f0e2c4' });
    garnish(plating, top, { only: '@seed nigella fresh-rosemary raisin', amount: 4 });
  }
};

const pancakes: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const batter = pantry.body(DOUGH, '@grain @legume');
  const color = blend(plating.hue('crust', 'golden'), '#f0cc84', 0.4);
  const isLeavened = pantry.find('yeast') !== undefined;
  const isFluffy =
    !isLeavened &&
    pantry.find('baking-powder pancake-mix') !== undefined &&
    pantry.find('@sweetener') !== undefined &&
    (brief.shape ?? 'disc') === 'disc';
  if (isFluffy) plating.view = 'angled';
  const well = plating.serve('plate');
  const middle = shrunk(well, isFluffy ? 0.8 : 0.9);
  if (isFluffy) {
    plating.add('stack', batter, [middle], { color, finish: 'griddled' });
    const sweetener = plating.garnishes.find(SYRUP);
    if (sweetener) plating.add('pool', sweetener, [shrunk(well, 0.5)], { color: '#c47a1c' });
    const butter = pantry.find('butter');
    if (butter) plating.add('dice', butter, [shrunk(well, 0.16)], { color: '#f8e28c' });
  } else {
    const shape = brief.shape ?? 'disc';
    // Folded ones lie in a row like fallen dominoes: in a ring their points would make a star.
    const isFolded = shape === 'triangle' || shape === 'crescent';
    const places = isFolded
      ? abreast(random, well, shape === 'triangle' ? 3 : 4, shape === 'triangle' ? 175 : 128, 235, 1.2)
      : shape === 'square'
        ? ring(random, well, 3, 0.42, 215, 0.5)
        : ring(random, well, 5, 0.46, 190);
    const spots = places.map((spot, index) => ({
      ...spot,
      z: well.z + 6 + index * (shape === 'disc' ? 14 : 26),
    }));
    plating.add('morsel', batter, spots, {
      shape,
      color,
      finish: isLeavened ? 'holey' : 'griddled',
      trim: shape === 'square' ? 'pockets' : undefined,
      rise: shape === 'disc' ? 0.22 : 0.5,
    });
    syrup(plating, well);
    const sauce = plating.garnishes.findLast(`tonkatsu-sauce ${CHOCOLATE}`);
    if (sauce) plating.add('drizzle', sauce, [shrunk(well, 0.75)]);
  }
  mixIn(plating, shrunk(middle, 0.7), { cover: 0.22, only: '@fruit', roles: ['piece', 'small', 'garnish'] });
  garnish(plating, middle);
  plating.cutlery = 'fork';
};

export const BREADS = { flatbread, 'topped-bread': toppedBread, pizza, loaf, pancakes };
