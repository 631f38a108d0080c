import type { ColorHint } from '@core/recipe/picture-forms';

import { blend } from '../../canvas/color';
import type { LookName } from '../../looks';
import type { Spot } from '../../scene';
import { HUES } from '../hues';
import { packed, scatter, shrunk } from '../layouts';
import { matches, type Ingredient, type Query } from '../pantry';
import type { FormPlan, Plating } from '../plating';
import { TOMATO } from '../queries';
import { grindPepper } from '../spices';
import { crown, garnish, mixIn } from '../toppings';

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

export const PASTA = '#f1cf7c';
const INKED = '#3a3230';

export function strandSize(noodle: Ingredient): number {
  return STRAND_SIZES.find(([query]) => matches(noodle, query))?.[1] ?? 5.8;
}

/** Dresses pasta: tossed in its sauce, with more on top if that is a tomato or meat sauce. */
function dress(plating: Plating, area: Spot): void {
  const { pantry, brief } = plating;
  const sauce = pantry.body(`${TOMATO} pesto`, '@sauce @dairy', '@fat');
  const color = plating.hue('sauce');
  const thick = pantry.find(`${TOMATO} @minced-meat`) && ['red', 'brown', 'orange', undefined].includes(brief.color);
  const film = (brief.color && FILMS[brief.color]) ?? blend(color, PASTA, 0.46);
  if (!pantry.find('squid-ink')) plating.add('tossed', sauce, [{ ...area, z: undefined }], { color: film });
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
  const egg = brief.form === 'noodles' ? plating.garnishes.findLast('egg') : undefined;
  if (egg)
    plating.add('curd', egg, scatter(plating.random, area, { count: 22, size: 26, to: 0.75 }), { color: '#f6d050' });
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
    color: plating.pantry.find('squid-ink')
      ? INKED
      : matches(noodle, 'rice-noodle glass-noodle udon')
        ? '#f3e6c6'
        : PASTA,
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

export const PASTAS = { 'long-pasta': longPasta, noodles: longPasta, 'short-pasta': shortPasta };
