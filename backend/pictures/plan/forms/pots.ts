import { blend, brightness } from '../../canvas/color';
import type { Spot } from '../../scene';
import { REACH } from '../arrange';
import { boiledEggs, joints } from '../centrepieces';
import { cookedSkin } from '../food-looks';
import { HUES } from '../hues';
import { packed, ring, scatter, shrunk } from '../layouts';
import { matches } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { CREAM, DOUGH, FLESH, PULSES, SAUCY, SYRUP } from '../queries';
import { dust, saffron, season, spiceArcs, wholeSpices } from '../spices';
import { citrus, crown, garnish, mixIn, oilDrops, syrup } from '../toppings';

/** Meatballs, kibbeh or dumplings, where the recipe gives its pieces a shape. Returns where they lie. */
export function shapedPieces(plating: Plating, area: Spot, coat: string, count: number): Spot[] {
  const { shape } = plating.brief;
  const food = plating.pantry.find(
    '@minced-meat',
    'bulgur',
    'almond-flour',
    FLESH,
    'eggplant zucchini',
    `${DOUGH} @cheese`,
  );
  // Squares are cubes of the recipe's own cheese or meat, which are painted as loose pieces.
  if (!shape || shape === 'threads' || shape === 'square' || !food || food.id === 'squid') return [];
  const isMeat = matches(food, `${FLESH} bulgur`);
  const spots = packed(plating.random, shrunk(area, 0.86), count, 54 * REACH[shape]);
  plating.add('morsel', food, spots, {
    shape,
    coat,
    finish: isMeat ? 'seared' : 'smooth',
    color: isMeat ? '#a5663a' : food.kind === 'vegetable' ? cookedSkin(food) : '#ecd29a',
  });
  return spots.map((spot) => ({ ...spot, size: spot.size * 1.3 }));
}

export function creamSwirl(plating: Plating, area: Spot, color: string): void {
  const cream = plating.garnishes.find(CREAM);
  if (cream && brightness(color) < 0.8) plating.add('swirl', cream, [shrunk(area, 0.72)], { color: '#faeed2' });
}

function braise(plating: Plating, well: Well, cover: number): void {
  // Brown meat is lost in a sauce of its own colour.
  const color =
    plating.brief.color === 'brown' ? blend(plating.hue('sauce'), HUES.sauce.yellow, 0.3) : plating.hue('sauce');
  const area = plating.fill(brightness(color) > 0.8 ? 'liquid' : 'sauce', plating.pantry.body(SAUCY, '@liquid'), well, {
    color,
  });
  if (plating.brief.form === 'curry') creamSwirl(plating, area, color);
  const onion = plating.pantry.all('onion').find(({ grams }) => grams >= 250);
  if (onion && plating.brief.form !== 'curry')
    plating.add('sliver', onion, scatter(plating.random, area, { count: 80, size: 36, gap: 0 }), {
      color: blend(color, '#d89c48', 0.45),
    });
  const shaped = shapedPieces(plating, area, color, 12);
  const placed = shaped.length > 0 ? shaped : joints(plating, area, blend('#d48c38', color, 0.15), color);
  const isTagine = plating.brief.form === 'tagine';
  mixIn(plating, shrunk(area, 0.95), {
    cover,
    coat: color,
    avoid: placed,
    scale: isTagine ? 1.35 : 1.15,
    except: placed.length > 0 ? FLESH : undefined,
  });
  if (shaped.length === 0 && !plating.pantry.find('@minced-meat')) boiledEggs(plating, area, placed);
  // Yemeni stews come to the table under a spoonful of whipped fenugreek.
  const froth = plating.brief.cuisine === 'yemeni' && plating.pantry.all('fenugreek').find(({ grams }) => grams >= 10);
  if (froth) plating.add('dollop', froth, [shrunk(area, 0.4)], { color: '#dfe0a4', rise: 0.6 });
  const chilli = plating.pantry.all('green-chili').find(({ grams }) => grams >= 120);
  if (chilli)
    plating.add('pod', chilli, scatter(plating.random, area, { count: 9, size: 110, gap: 1 }), { coat: color });
  if (brightness(color) > 0.6) oilDrops(plating, area, '#e0961c');
  wholeSpices(plating, area, placed);
  season(plating, area);
  garnish(plating, area, { except: '@cheese', amount: 1.3 });
  crown(plating, area, 54);
  plating.cutlery = 'spoon';
}

const beans: FormPlan = (plating) => {
  const well = plating.serve('bowl', 'claypot', 'coupe', 'stonepot');
  const color = blend(plating.hue('sauce', 'brown'), HUES.sauce.golden, 0.15);
  const area = plating.fill('sauce', plating.pantry.body(PULSES), well, { color });
  mixIn(plating, area, { cover: 1, coat: color, only: `${PULSES} green-pea fresh-fava` });
  oilDrops(plating, area);
  const tahini = plating.garnishes.findLast('tahini tahini-sauce');
  if (tahini) plating.add('drizzle', tahini, [shrunk(area, 0.7)], { color: '#eedcb4' });
  mixIn(plating, shrunk(area, 0.6), { cover: 0.25, except: `${PULSES} green-pea fresh-fava`, scale: 0.7 });
  spiceArcs(plating, area, 0.62);
  garnish(plating, shrunk(area, 0.7), { amount: 2 });
  citrus(plating, area, 1);
  crown(plating, area);
  plating.cutlery = 'spoon';
};

const porridge: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('bowl', 'coupe', 'claypot');
  const body = pantry.body('@grain @pasta', DOUGH);
  const color = plating.hue('grain', 'cream');
  const isDome = brief.shape === 'dome';
  const broth = isDome ? pantry.find(FLESH, SYRUP, SAUCY) : undefined;
  const isSmooth = !isDome && body.kind !== 'pasta' && !matches(body, 'rice oat quinoa');
  // A dark paste swept into a coil is no pretty sight.
  const paste = brightness(color) < 0.78 ? 'mash' : 'dip';
  const area = plating.fill(
    isSmooth ? paste : 'liquid',
    broth ?? body,
    well,
    broth
      ? { color: matches(broth, SYRUP) ? blend(broth.color, '#8a4410', 0.4) : HUES.sauce.golden }
      : { color, rise: isSmooth && paste === 'mash' ? 0.5 : 2.4 },
  );
  if (isDome)
    plating.add('morsel', body, [{ ...area, size: area.size * 0.72 }], {
      color,
      shape: 'dome',
      finish: 'smooth',
      rise: 0.7,
    });
  else if (body.kind === 'pasta') plating.add('strands', body, [area], { color, gauge: 3.2, rise: 0.3 });
  else if (body.kind === 'grain')
    plating.add('bean', body, scatter(plating.random, area, { count: isSmooth ? 400 : 1100, size: 9, gap: 0 }), {
      color,
      coat: color,
    });
  const fat = plating.garnishes.find('ghee butter olive-oil');
  if (fat) plating.add('pool', fat, [shrunk(area, 0.34)], { color: paste === 'mash' ? '#b86e0c' : '#dc9c14' });
  syrup(plating, area);
  saffron(plating, area);
  dust(
    plating,
    ring(plating.random, area, 6, 0.62, 24).map((spot) => ({ ...spot, stretch: 3.6 })),
    'cinnamon cumin',
  );
  mixIn(plating, shrunk(area, 0.5), { cover: 0.5, scale: 0.8, only: `${FLESH} @fruit @dried-fruit` });
  garnish(plating, shrunk(area, 0.7), { amount: 1.5 });
  plating.cutlery = 'spoon';
};

const meatballs: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('skillet', 'coupe', 'claypot', 'casserole');
  const color = blend(plating.hue('sauce'), HUES.sauce.yellow, brief.color === 'brown' ? 0.35 : 0);
  const area = plating.fill(brightness(color) > 0.8 ? 'liquid' : 'sauce', pantry.body(SAUCY, '@liquid'), well, {
    color,
  });
  const shape = brief.shape ?? 'ball';
  const spots = packed(
    plating.random,
    shrunk(area, 0.92),
    shape === 'finger' ? 14 : 12,
    (shape === 'ball' ? 78 : 68) * REACH[shape],
  );
  const meat = pantry.body('@minced-meat', FLESH, `${PULSES} @cheese`);
  plating.add('morsel', meat, spots, {
    shape,
    finish: 'seared',
    color:
      matches(meat, '@poultry minced-chicken') || !matches(meat, '@meat @minced-meat bulgur') ? '#dca450' : '#a86c38',
    coat: color,
  });
  mixIn(plating, area, { cover: 0.2, coat: color, avoid: spots, except: FLESH });
  garnish(plating, area);
  crown(plating, area, 50);
  plating.cutlery = 'fork';
};

export const POTS = {
  stew: (plating) => braise(plating, plating.serve('casserole', 'bowl', 'claypot', 'stonepot', 'coupe'), 0.8),
  curry: (plating) => braise(plating, plating.serve('karahi', 'karahi', 'bowl', 'skillet'), 0.62),
  tagine: (plating) =>
    braise(plating, plating.serve(plating.brief.cuisine === 'moroccan' ? 'tagine' : 'claypot'), 0.95),
  beans,
  porridge,
  meatballs,
} satisfies Record<string, FormPlan>;
