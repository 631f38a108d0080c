import type { ShapeHint } from '@core/recipe/picture-forms';

import { blend, brightness } from '../../canvas/color';
import type { TrimName } from '../../looks/outlines';
import type { Spot } from '../../scene';
import { arrange, REACH } from '../arrange';
import { HUES } from '../hues';
import { packed, ring, scatter, shrunk } from '../layouts';
import { matches } from '../pantry';
import type { FormPlan, Plating } from '../plating';
import { CHOCOLATE, DOUGH, FLESH, MELTING_CHEESE, PULSES, SAUCY, TOMATO } from '../queries';
import { citrus, crown, decorate, garnish, oilDrops, syrup } from '../toppings';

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
  const filling = plating.pantry.find(
    `@minced-meat zaatar @cheese spinach jam ${CHOCOLATE}`,
    `pepper-paste ${TOMATO}`,
    `${FLESH} @vegetable @dairy`,
  );
  if (!filling) return;
  const isRed = plating.brief.color === 'red' && filling.kind !== 'minced-meat';
  const isCheese = filling.kind === 'cheese' && !isRed;
  const color = isRed
    ? HUES.sauce.red
    : filling.kind === 'minced-meat'
      ? '#a85826'
      : isCheese
        ? '#f6e4ac'
        : filling.color;
  plating.add('dollop', filling, spots, { color, rise: 0.25, finish: isCheese ? 'smooth' : undefined });
  if (filling.kind === 'minced-meat') {
    const crumbs = spots.flatMap((spot) =>
      scatter(plating.random, spot, { count: (spot.size ** 2 * (spot.stretch ?? 1)) / 170, size: 10, gap: 0 }),
    );
    plating.add('mince', filling, crumbs, { color: '#8e5224' });
  }
  if (isCheese) plating.add('melt', filling, spots, { color, rise: 1.6 });
}

function fillBoats(plating: Plating, boats: Spot[]): void {
  openFilling(
    plating,
    boats.map((boat) => ({ ...boat, size: boat.size * 0.29, stretch: 2.3 })),
  );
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
  if (shape === 'boat') fillBoats(plating, spots);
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
    const isSmall = !isAsian && shape !== 'boat' && (coat !== undefined || shape !== 'crescent');
    const trim = shape === 'crescent' ? 'crimp' : shape === 'oval' ? 'dents' : isAsian ? 'pleats' : undefined;
    const spots = isSmall
      ? [1, 0.7].flatMap((to) =>
          scatter(plating.random, inner, { count: 40 * to * to, size: 44 * REACH[shape], to, gap: 1.3 }),
        )
      : arrange(plating, inner, shape, 88);
    plating.add('morsel', dough, spots, { shape, color, trim, coat, finish: 'smooth' });
    if (shape === 'boat') fillBoats(plating, spots);
  }
  if (!isAsian) oilDrops(plating, well);
  garnish(plating, well);
  plating.cutlery = 'fork';
};

const rolls: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const wrapper = pantry.body('vine-leaf', '@dough casing', 'cabbage chard lettuce', DOUGH, 'eggplant zucchini', FLESH);
  const sauce = brief.color === 'red' ? pantry.find(TOMATO) : undefined;
  const well = sauce ? plating.serve('coupe', 'baker') : plating.serve('plate', 'oval', 'tray', 'oblong');
  if (sauce) plating.fill('sauce', sauce, well, { color: HUES.sauce.red });
  const isLeaf = wrapper.kind === 'vegetable';
  const isMeat = matches(wrapper, FLESH);
  const isSteamed = wrapper.id === 'rice-paper' || brief.color === 'white';
  const isGreen = wrapper.id === 'vine-leaf' || (isLeaf && (brief.color ?? 'green') === 'green');
  const cooked = isMeat ? plating.hue('meat', 'brown') : plating.hue('crust', isSteamed ? 'white' : 'golden');
  const color = isGreen ? '#5c6a26' : sauce ? blend(isMeat ? HUES.meat.brown : HUES.crust.golden, cooked, 0.2) : cooked;
  const finish = isLeaf ? 'wrinkled' : isSteamed ? 'smooth' : isMeat ? 'seared' : 'fried';
  const shape = brief.shape === 'spiral' || brief.shape === 'triangle' ? brief.shape : 'finger';
  const spots = arrange(plating, well, shape, isLeaf ? 74 : 88);
  plating.add('morsel', wrapper, spots, {
    shape,
    color,
    finish,
    trim: shape === 'finger' ? 'wrapped' : undefined,
    rise: 1.1,
  });
  garnish(plating, well, { amount: 0.5, only: '@herb pomegranate sesame green-onion' });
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
  const color =
    shell.id === 'zucchini'
      ? '#8a9c44'
      : brightness(shell.color) > 0.78
        ? blend(shell.color, '#d99c48', 0.55)
        : shell.color;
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

export const BITES = { fritters, turnovers, dumplings, rolls, stuffed, buns };
