import type { ShapeHint } from '@core/recipe/picture-forms';

import { blend } from '../../canvas/color';
import type { TrimName } from '../../looks/outlines';
import type { Spot } from '../../scene';
import { HUES } from '../hues';
import { grid, loosened, packed, ring, scatter, shrunk, star, within } from '../layouts';
import { matches } from '../pantry';
import { swatch, type FormPlan, type Plating, type Well } from '../plating';
import { CHOCOLATE, DOUGH, FLESH, MELTING_CHEESE, PULSES, SAUCY, TOMATO } from '../queries';
import { citrus, crown, decorate, garnish, mixIn, oilDrops, syrup } from '../toppings';

/** How large a piece of each shape is beside a ball, for the same amount of food. */
const REACH: Record<ShapeHint, number> = {
  ball: 1,
  dome: 1.1,
  disc: 1.16,
  threads: 1.16,
  ring: 1.28,
  spiral: 1.4,
  square: 1.25,
  oval: 1.42,
  triangle: 1.6,
  crescent: 1.6,
  diamond: 1.55,
  finger: 1.7,
  boat: 2,
};

/** Fills a well with pieces of one shape, in one of the ways that suit it. `bulk` is the radius of a ball of one. */
export function arrange(plating: Plating, well: Well, shape: ShapeHint, bulk: number): Spot[] {
  const { random } = plating;
  const size = bulk * REACH[shape];
  const isLong = shape === 'finger' || shape === 'boat' || shape === 'oval';
  const width = size * (shape === 'finger' ? 0.62 : shape === 'oval' ? 1.22 : 0.98);
  if (shape === 'diamond')
    return well.stretch || random.chance(0.5) ? grid(well, size * 2.14, size * 0.62, size, true) : star(well);
  if (well.boxy || shape === 'square') {
    const step = size * (shape === 'square' ? 1.72 : shape === 'triangle' ? 1.7 : 2.06);
    return loosened(random, grid(well, step, isLong || shape === 'crescent' ? width * 1.08 : step, size), 0.12);
  }
  if (isLong || shape === 'triangle' || shape === 'crescent') {
    const radius = 1 - (size * 0.95) / well.size;
    const count = Math.round(
      (Math.PI * 2 * radius * well.size * Math.sqrt(well.stretch ?? 1)) / (isLong ? width * 1.12 : size * 1.25),
    );
    const outer = ring(random, well, count, radius, size, shape === 'crescent' ? 0.6 : isLong ? 0.12 : 0);
    const middle =
      shape === 'finger'
        ? [-1, 0, 1].map((row) => within(well, 0, (row * width) / well.size, size))
        : packed(random, shrunk(well, 0.5), radius > 0.66 ? 3 : 1, size);
    return [...outer, ...middle];
  }
  const count = Math.max(3, Math.round((well.size / size) ** 2 * (well.stretch ?? 1) * 0.74));
  return packed(random, well, count, size);
}

const fritters: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'coupe', 'oval', 'board');
  const shape = brief.shape ?? 'disc';
  const leaves = pantry.find('lettuce arugula');
  if (leaves) plating.add('lettuce', leaves, ring(plating.random, well, 12, 0.7, 105));
  const spots = arrange(plating, well, shape, 78);
  const isDough = pantry.body().kind === 'flour' && !pantry.find('breadcrumb @vegetable');
  plating.add('morsel', pantry.body(`${PULSES} ${FLESH} ${DOUGH} @vegetable @grain`), spots, {
    shape,
    color: plating.hue('crust', 'golden'),
    finish: isDough ? 'fried' : 'crumbed',
    rise: 1.15,
  });
  decorate(plating, spots, 'sesame nigella');
  garnish(plating, well, { only: '@herb', amount: 0.5 });
  citrus(plating, well);
  crown(plating, well);
};

const PASTRY_TRIMS: Partial<Record<ShapeHint, TrimName>> = {
  crescent: 'crimp',
  finger: 'wrapped',
  square: 'slashes',
  oval: 'slashes',
};

/** The filling that shows in an open pastry or on a flat bread. */
export function openFilling(plating: Plating, spots: Spot[]): void {
  const filling = plating.pantry.find(`@minced-meat zaatar @cheese spinach jam ${CHOCOLATE}`, `${FLESH} @vegetable`);
  if (!filling) return;
  const isCheese = filling.kind === 'cheese';
  const color = filling.kind === 'minced-meat' ? '#94482a' : isCheese ? '#f6e4ac' : filling.color;
  plating.add('dollop', filling, spots, { color, rise: 0.25, finish: isCheese ? 'smooth' : undefined });
  if (isCheese) plating.add('melt', filling, spots, { color, rise: 1.6 });
}

const turnovers: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'board', 'basket', 'oval', 'tray');
  const shape = brief.shape ?? 'triangle';
  const spots = arrange(plating, well, shape, 88);
  const isLeavened = pantry.find('yeast') !== undefined;
  const finish = pantry.find('puff-pastry filo') ? 'flaky' : isLeavened ? 'baked' : 'fried';
  const trim = shape === 'triangle' && isLeavened ? 'seams' : PASTRY_TRIMS[shape];
  plating.add('morsel', pantry.body('@dough', DOUGH), spots, {
    shape,
    finish,
    trim,
    color: plating.hue('crust', 'golden'),
  });
  if (shape === 'boat')
    openFilling(
      plating,
      spots.map((spot) => ({ ...spot, size: spot.size * 0.29, stretch: 2.3 })),
    );
  decorate(
    plating,
    spots.map((spot) => shrunk(spot, 0.6)),
    'sesame nigella pistachio',
  );
  crown(plating, well, 50);
};

const dumplings: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const isAsian = brief.cuisine === 'asian';
  const well = isAsian ? plating.serve('basket', 'plate') : plating.serve('coupe', 'plate');
  const shape = brief.shape ?? (isAsian ? 'dome' : 'crescent');
  const sauce = isAsian
    ? undefined
    : pantry.all(`${TOMATO} yogurt jameed cooking-cream`).find(({ grams }) => grams >= 150);
  const coat = sauce && (matches(sauce, TOMATO) ? HUES.sauce.red : HUES.sauce.white);
  if (sauce) plating.fill(matches(sauce, TOMATO) ? 'sauce' : 'liquid', sauce, well, { color: coat });
  const dough = pantry.body('@dough @pasta', DOUGH);
  const color = blend(plating.hue('crust', 'cream'), '#f1dca8', 0.55);
  const inner = { ...well, size: well.size * 0.94 };
  if (shape === 'square' && !isAsian) plating.add('pillow', dough, packed(plating.random, inner, 13, 100), { color });
  else {
    const trim = shape === 'crescent' ? 'crimp' : shape === 'oval' ? 'dents' : isAsian ? 'pleats' : undefined;
    const spots = isAsian ? arrange(plating, inner, shape, 90) : packed(plating.random, inner, 26, 46 * REACH[shape]);
    plating.add('morsel', dough, spots, { shape, color, trim, coat, finish: 'smooth' });
  }
  if (!isAsian) oilDrops(plating, well);
  garnish(plating, well);
  plating.cutlery = 'fork';
};

const rolls: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'oval', 'tray', 'oblong');
  const wrapper = pantry.body('vine-leaf', '@dough casing', 'cabbage chard lettuce', DOUGH, 'eggplant zucchini', FLESH);
  const isLeaf = wrapper.kind === 'vegetable';
  const color =
    isLeaf && (brief.color ?? 'green') === 'green'
      ? '#5c6a26'
      : wrapper.id === 'rice-paper'
        ? HUES.crust.white
        : plating.hue('crust', 'golden');
  const spots = arrange(plating, well, 'finger', isLeaf ? 62 : 76);
  const finish = isLeaf
    ? 'wrinkled'
    : wrapper.id === 'rice-paper'
      ? 'smooth'
      : matches(wrapper, FLESH)
        ? 'glazed'
        : 'fried';
  const upper = well.boxy
    ? []
    : loosened(
        plating.random,
        grid(shrunk(well, 0.62), spots[0]!.size * 2, spots[0]!.size * 0.6, spots[0]!.size),
        0.08,
      );
  plating.add('morsel', wrapper, [...spots, ...upper], { shape: 'finger', color, finish, trim: 'wrapped', rise: 1.1 });
  garnish(plating, well, { amount: 0.4, only: '@herb pomegranate sesame' });
  citrus(plating, well);
  crown(plating, well, 50);
  plating.cutlery = 'fork';
};

const stuffed: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('coupe', 'baker', 'casserole', 'oval');
  const shell = pantry.body(
    'zucchini eggplant bell-pepper artichoke squid turnip potato carrot cabbage mushroom',
    'tomato onion',
    FLESH,
  );
  const filling = pantry.body('rice bulgur freekeh', '@minced-meat', '@cheese @bread');
  const sauce = pantry.find(SAUCY);
  const coat = plating.hue('sauce');
  if (sauce) plating.fill('sauce', sauce, well, { color: coat });
  const isLong = brief.shape
    ? ['finger', 'oval', 'boat'].includes(brief.shape)
    : matches(shell, 'zucchini eggplant carrot squid');
  const inner = { ...well, size: well.size * 0.95 };
  const spots = (isLong ? arrange(plating, inner, 'oval', 88) : packed(random, inner, well.stretch ? 8 : 7, 112)).map(
    (spot) => (isLong ? { ...spot, size: spot.size * 0.8, stretch: 1.35 } : spot),
  );
  const color = shell.id === 'zucchini' ? '#93a548' : shell.color;
  plating.add('morsel', shell, spots, {
    shape: isLong ? 'oval' : 'disc',
    color,
    finish: 'wrinkled',
    rise: isLong ? 1 : 1.7,
  });
  const openings = spots.map((spot) => ({
    ...spot,
    size: spot.size * (isLong ? 0.3 : 0.66),
    stretch: isLong ? 3.2 : 1,
  }));
  const isGrain = filling.kind === 'grain';
  plating.add(
    isGrain ? 'grains' : 'dollop',
    filling,
    openings,
    isGrain ? { color: '#e3ae66', gauge: 8 } : { color: filling.kind === 'minced-meat' ? '#8a4e2a' : filling.color },
  );
  const mince = pantry.find('@minced-meat');
  if (mince)
    plating.add(
      'mince',
      mince,
      openings.flatMap((opening) => scatter(random, opening, { count: isGrain ? 9 : 30, size: 11 })),
      { color: '#86502c' },
    );
  const cheese = pantry.find(MELTING_CHEESE);
  if (cheese) plating.add('melt', cheese, openings, { color: '#f6e0a0', rise: 1.3 });
  garnish(plating, well, { amount: 0.8 });
  plating.cutlery = 'fork';
};

const buns: FormPlan = (plating) => {
  const well = plating.serve('basket', 'board', 'tin', 'plank');
  const shape = plating.brief.shape ?? 'dome';
  const spots = arrange(plating, well, shape, shape === 'ring' || shape === 'spiral' ? 88 : 104);
  const isSteamed = plating.brief.color === 'white';
  const trim = isSteamed
    ? 'pleats'
    : shape === 'oval' || shape === 'finger'
      ? 'slashes'
      : shape === 'crescent'
        ? 'dents'
        : undefined;
  plating.add('morsel', plating.pantry.body(DOUGH), spots, {
    shape,
    trim,
    color: plating.hue('crust', 'golden'),
    finish: isSteamed ? 'smooth' : 'baked',
    rise: 1.1,
  });
  decorate(plating, spots, '@seed nigella');
  syrup(plating, well);
};

const biscuits: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'tray', 'oblong', 'plate');
  const shape = brief.shape ?? 'disc';
  const spots = arrange(plating, well, shape, 72);
  const sugar =
    brief.color === 'white' || pantry.findLast('powdered-sugar') ? pantry.find('powdered-sugar') : undefined;
  const isMoulded =
    (shape === 'dome' || shape === 'disc') && pantry.find('date-paste semolina mahlab kaak-spice') !== undefined;
  const trim = isMoulded ? 'moulded' : shape === 'finger' ? 'ridges' : undefined;
  const color = sugar
    ? HUES.crust.golden
    : blend(plating.hue('crust', 'golden'), HUES.crust.cream, brief.color === 'dark' ? 0 : 0.3);
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape,
    trim,
    color,
    finish: sugar ? 'powdered' : 'sandy',
    extras: sugar && [swatch(sugar)],
    rise: 0.85,
  });
  const jam = pantry.find('jam');
  if (jam && shape === 'disc')
    plating.add(
      'dollop',
      jam,
      spots.map((spot) => shrunk(spot, 0.4)),
      { finish: 'smooth', rise: 0.29 },
    );
  else if (!isMoulded && shape !== 'ring')
    decorate(
      plating,
      spots.map((spot) => (shape === 'finger' ? shrunk(spot, 0.45) : spot)),
    );
};

const sweetBites: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('plate', 'tray', 'oblong');
  const shape = plating.brief.shape ?? 'ball';
  const spots = arrange(plating, well, shape, 66);
  const body = pantry.body(`@nut @seed @dried-fruit ${DOUGH} @sweet`);
  const isBrittle = matches(body, 'sesame peanut roasted-chickpea') && shape !== 'ball';
  plating.add('morsel', body, spots, {
    shape,
    color: plating.hue('sweet', 'golden'),
    finish: isBrittle ? 'glazed' : matches(body, CHOCOLATE) ? 'smooth' : 'soaked',
  });
  if (isBrittle) {
    const size = body.kind === 'seed' ? 6 : 15;
    const tops = spots.map((spot) =>
      shape === 'finger' ? { ...shrunk(spot, 0.28), stretch: 3.4, boxy: true } : shrunk(spot, 0.85),
    );
    plating.add(
      'seed',
      body,
      tops.flatMap((top) => scatter(random, top, { count: 4200 / size ** 1.8, size, gap: 0 })),
    );
  } else
    decorate(
      plating,
      spots.map((spot) => (shape === 'finger' ? shrunk(spot, 0.6) : spot)),
    );
};

const friedSweet: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'coupe', 'tray');
  const shape = brief.shape ?? 'ball';
  const sweetener = pantry.find('@sweetener');
  if (sweetener) plating.add('pool', sweetener, [shrunk(well, 0.82)], { color: '#dca030' });
  const spots = arrange(plating, well, shape, shape === 'ball' ? 58 : 76);
  if (shape === 'ball') spots.push(...packed(plating.random, shrunk(well, 0.55), 7, 58));
  const trim = shape === 'finger' ? 'ridges' : shape === 'crescent' ? 'crimp' : undefined;
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape,
    trim,
    color: plating.hue('crust', 'golden'),
    finish: 'glazed',
  });
  syrup(plating, well);
  garnish(plating, well, { amount: 1.6, only: '@nut @seed coconut' });
  mixIn(plating, well, { cover: 0.04, only: 'strawberry raspberry blueberry' });
};

export const BITES = {
  fritters,
  turnovers,
  dumplings,
  rolls,
  stuffed,
  buns,
  biscuits,
  'sweet-bites': sweetBites,
  'fried-sweet': friedSweet,
};
