import type { ShapeHint } from '@core/recipe/picture-forms';

import { blend } from '../../canvas/color';
import type { TrimName } from '../../looks/outlines';
import type { Spot, Swatch } from '../../scene';
import { arrange, REACH } from '../arrange';
import { cookedSkin } from '../food-looks';
import { HUES } from '../hues';
import { packed, ring, scatter, shrunk } from '../layouts';
import { matches } from '../pantry';
import { swatch, type FormPlan, type Plating } from '../plating';
import { CHOCOLATE, DOUGH, FLESH, MELTING_CHEESE, SAUCY, TOMATO } from '../queries';
import { citrus, crown, decorate, garnish, oilDrops, syrup } from '../toppings';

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
  const well = plating.serve('plate', 'plate', 'basket', 'oval', 'tray');
  const shape = brief.shape ?? 'triangle';
  const spots = arrange(plating, well, shape, 88);
  const isLeavened = pantry.find('yeast') !== undefined;
  const isPuff = pantry.find('puff-pastry filo') !== undefined;
  // A square that is not puff pastry is a thin sheet, folded over its filling and cooked on an iron.
  const isFolded = shape === 'square' && !isPuff && !isLeavened;
  const finish = isPuff ? 'flaky' : isFolded ? 'laminated' : isLeavened ? 'baked' : 'fried';
  const trim = shape === 'triangle' && isLeavened ? 'seams' : isFolded ? undefined : PASTRY_TRIMS[shape];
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
  garnish(plating, well, { amount: 0.7, only: '@herb pomegranate sesame green-onion pistachio dried-rose' });
  citrus(plating, well);
  crown(plating, well, 50);
  plating.cutlery = 'fork';
};

const stuffed: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('coupe', 'baker', 'casserole', 'oval');
  const shells =
    'zucchini armenian-cucumber eggplant bell-pepper artichoke squid turnip potato carrot cabbage mushroom';
  const shell = matches(pantry.body(), 'tomato tripe') ? pantry.body() : pantry.body(shells, 'tomato onion', FLESH);
  const filling = pantry.body('rice bulgur freekeh', '@minced-meat', '@cheese @bread');
  const sauce = pantry.find(SAUCY);
  // The dish is named for the colour of its shells, which is seldom that of its sauce.
  const coat =
    sauce && matches(sauce, TOMATO)
      ? blend(HUES.sauce.red, HUES.sauce.golden, shell === sauce ? 0.7 : 0)
      : plating.hue('sauce');
  if (sauce) plating.fill('sauce', sauce, well, { color: coat });
  const isLong = brief.shape
    ? ['finger', 'oval', 'boat'].includes(brief.shape)
    : matches(shell, 'zucchini armenian-cucumber eggplant carrot squid');
  const inner = { ...well, size: well.size * 0.95 };
  const spots = (
    isLong
      ? inner.boxy
        ? arrange(plating, inner, 'oval', 88)
        : ring(random, inner, 9, 0.58, 150)
      : packed(random, inner, well.stretch ? 8 : 7, 112)
  ).map((spot) => (isLong ? { ...spot, size: spot.size * 0.8, stretch: 1.35 } : spot));
  const color = shell.id === 'tripe' ? HUES.meat.golden : cookedSkin(shell);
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

/** What shows between the turns of a coil. */
export function coilFilling({ pantry }: Plating): Swatch[] {
  const filling = pantry.find('date-paste cinnamon cocoa');
  return filling ? [swatch(filling, '#5e3014')] : [];
}

const buns: FormPlan = (plating) => {
  const well = plating.serve('basket', 'board', 'tin', 'plank');
  const shape = plating.brief.shape ?? 'dome';
  const spots = arrange(plating, well, shape, shape === 'spiral' ? 88 : 104);
  const isSteamed = plating.brief.color === 'white';
  const trim =
    isSteamed && shape !== 'disc'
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
    extras: coilFilling(plating),
  });
  const icing = plating.garnishes.findLast('powdered-sugar');
  if (icing)
    plating.add(
      shape === 'spiral' ? 'drizzle' : 'dust',
      icing,
      spots.map((spot) => shrunk(spot, 0.8)),
    );
  decorate(plating, spots, '@seed nigella');
  syrup(plating, well);
};

export const BITES = { turnovers, dumplings, rolls, stuffed, buns };
