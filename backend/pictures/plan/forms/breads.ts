import { blend } from '../../canvas/color';
import { joints } from '../centrepieces';
import { HUES } from '../hues';
import { abreast, packed, ring, scatter, shrunk, within } from '../layouts';
import { matches, type Ingredient } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { DOUGH, MELTING_CHEESE, SYRUP, TOMATO } from '../queries';
import { crown, garnish, mixIn, oilDrops, syrup } from '../toppings';
import { openFilling } from './bites';
import { heapFilling } from './sandwiches';

function doughColor(plating: Plating): string {
  return blend(plating.hue('crust', 'golden'), '#efd39a', 0.5);
}

const flatbread: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('basket', 'board', 'tray');
  const shape = brief.shape ?? 'disc';
  const size = shape === 'disc' ? 262 : shape === 'spiral' ? 220 : 290;
  const spots = ring(random, well, 3, shape === 'oval' ? 0.36 : 0.32, size, 1.3).map((spot, index) => ({
    ...spot,
    z: well.level + 6 + index * 24,
  }));
  const isRich = pantry.all('ghee butter').some(({ grams }) => grams >= 50);
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape,
    color: doughColor(plating),
    finish: isRich ? 'laminated' : 'blistered',
    rise: 0.26,
  });
  syrup(plating, spots[2]!);
  garnish(plating, spots[2]!, { only: '@seed nigella @herb', amount: 1.6 });
};

/** Slices of a loaf, toasted and heaped. */
function toasts(plating: Plating, well: Well, loaf: Ingredient): void {
  const slices = ring(plating.random, well, 5, 0.56, 195, 0.9);
  plating.add('morsel', loaf, slices, { shape: 'oval', color: '#eac078', finish: 'baked', rise: 0.4 });
  for (const slice of slices) heapFilling(plating, { ...slice, size: 84, stretch: 1.7 });
}

const toppedBread: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('board', 'plate', 'tray');
  const isBoat = brief.shape === 'boat' || brief.shape === 'oval';
  const loaf = pantry.find('baguette country-bread toast');
  if (loaf) return toasts(plating, well, loaf);
  const isSmall = !isBoat && pantry.find('@minced-meat') !== undefined && random.chance(0.6);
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
    trim: shape === 'ring' ? undefined : 'slashes',
    rise: shape === 'finger' ? 1 : 0.75,
  });
  for (const spot of spots) {
    const top = shape === 'finger' ? { ...shrunk(spot, 0.2), stretch: 5 } : shrunk(spot, 0.6);
    garnish(plating, top, { only: '@seed nigella fresh-rosemary', amount: 4 });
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
    const sweetener = pantry.find(SYRUP);
    if (sweetener) plating.add('pool', sweetener, [shrunk(well, 0.5)], { color: '#c47a1c' });
    const butter = pantry.find('butter');
    if (butter) plating.add('dice', butter, [shrunk(well, 0.16)], { color: '#f8e28c' });
  } else {
    const shape = brief.shape ?? 'disc';
    const spots = ring(random, well, 5, 0.46, shape === 'disc' ? 190 : 210).map((spot, index) => ({
      ...spot,
      z: well.z + 6 + index * 11,
    }));
    plating.add('morsel', batter, spots, {
      shape,
      color,
      finish: isLeavened ? 'holey' : 'griddled',
      rise: shape === 'disc' ? 0.22 : 0.5,
    });
    syrup(plating, well);
  }
  mixIn(plating, shrunk(middle, 0.7), { cover: 0.22, only: '@fruit' });
  garnish(plating, middle);
  plating.cutlery = 'fork';
};

export const BREADS = { flatbread, 'topped-bread': toppedBread, pizza, loaf, pancakes };
