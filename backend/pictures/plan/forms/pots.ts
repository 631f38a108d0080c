import { blend, brightness } from '../../canvas/color';
import type { Spot } from '../../scene';
import { REACH } from '../arrange';
import { boiledEggs, joints } from '../centrepieces';
import { HUES } from '../hues';
import { packed, ring, scatter, shrunk, within } from '../layouts';
import { matches } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { CREAM, DOUGH, FLESH, PULSES, SAUCY, SYRUP } from '../queries';
import { dust, saffron, season, spiceArcs, wholeSpices } from '../spices';
import { addPieces, citrus, crown, garnish, mixIn, oilDrops, syrup, visible } from '../toppings';
import { strandSize } from './grains';

/** Meatballs, kibbeh or dumplings, where the recipe gives its pieces a shape. Returns where they lie. */
function shapedPieces(plating: Plating, area: Spot, coat: string, count: number): Spot[] {
  const { shape } = plating.brief;
  const food = plating.pantry.find('@minced-meat', 'bulgur', FLESH, 'eggplant zucchini', `${DOUGH} @cheese`);
  // Squares are cubes of the recipe's own cheese or meat, which are painted as loose pieces.
  if (!shape || shape === 'threads' || shape === 'square' || !food) return [];
  const isMeat = matches(food, `${FLESH} bulgur`);
  const spots = packed(plating.random, shrunk(area, 0.86), count, 54 * REACH[shape]);
  plating.add('morsel', food, spots, {
    shape,
    coat,
    finish: isMeat ? 'seared' : 'smooth',
    color: isMeat ? '#a5663a' : food.kind === 'vegetable' ? food.color : '#ecd29a',
  });
  return spots.map((spot) => ({ ...spot, size: spot.size * 1.3 }));
}

function creamSwirl(plating: Plating, area: Spot, color: string): void {
  const cream = plating.garnishes.find(CREAM);
  if (cream && brightness(color) < 0.8) plating.add('swirl', cream, [shrunk(area, 0.72)], { color: '#faeed2' });
}

function braise(plating: Plating, well: Well, cover: number): void {
  // Brown meat is lost in a sauce of its own colour.
  const color =
    plating.brief.color === 'brown' ? blend(plating.hue('sauce'), HUES.sauce.orange, 0.4) : plating.hue('sauce');
  const area = plating.fill(brightness(color) > 0.8 ? 'liquid' : 'sauce', plating.pantry.body(SAUCY, '@liquid'), well, {
    color,
  });
  if (plating.brief.form === 'curry') creamSwirl(plating, area, color);
  const onion = plating.pantry.all('onion').find(({ grams }) => grams >= 250);
  if (onion && plating.brief.form !== 'curry')
    plating.add('curd', onion, scatter(plating.random, area, { count: 130, size: 15, gap: 0 }), {
      color: blend(color, '#d89c48', 0.5),
      coat: color,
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
  wholeSpices(plating, area, placed);
  season(plating, area);
  garnish(plating, area, { except: '@cheese', amount: 1.3 });
  crown(plating, area, 54);
  plating.cutlery = 'spoon';
}

const soup: FormPlan = (plating) => {
  const well = plating.serve('bowl');
  const color = plating.hue('sauce');
  const area = plating.fill('liquid', plating.pantry.body(PULSES, '@vegetable', '@liquid'), well, { color });
  const blended = plating.pantry.find('red-lentil pumpkin') && !plating.pantry.find(FLESH);
  const grain = blended ? plating.pantry.find('@pasta') : plating.pantry.find('@grain orzo', '@pasta');
  if (grain) {
    const isThread = matches(grain, 'vermicelli noodle');
    const spots = scatter(plating.random, area, { count: isThread ? 200 : 420, size: isThread ? 24 : 9, gap: 0 });
    plating.add(isThread ? 'shred' : 'bean', grain, spots, { color: blend(color, '#f3dfae', 0.5), coat: color });
  }
  const leaves = plating.pantry.find('molokhia');
  if (leaves)
    plating.add('fleck', leaves, scatter(plating.random, area, { count: 1500, size: 7, gap: 0 }), {
      color: '#3c5a1a',
      coat: color,
    });
  oilDrops(plating, area, plating.brief.color === 'green' ? '#a89a20' : blend(color, '#d8800e', 0.6));
  creamSwirl(plating, area, color);
  const shaped = shapedPieces(plating, shrunk(area, 0.9), color, 8);
  if (!blended) mixIn(plating, shrunk(area, 0.9), { cover: 0.5, coat: color, scale: 0.9, avoid: shaped });
  if (blended) {
    const oil = plating.garnishes.find('olive-oil ghee butter');
    if (oil && !plating.garnishes.find(CREAM))
      plating.add('swirl', oil, [shrunk(area, 0.7)], { color: blend(color, '#f6d24a', 0.7) });
    spiceArcs(plating, area, 0.52);
  }
  const toast = plating.garnishes.findLast('@bread');
  if (toast)
    plating.add(
      'shard',
      toast,
      scatter(plating.random, within(area, -0.3, 0.25, 130), { count: 13, size: 34, gap: 1 }),
      {
        color: '#e5b05c',
      },
    );
  wholeSpices(plating, area, shaped);
  season(plating, area);
  garnish(plating, shrunk(area, 0.75), { amount: 1.4 });
  citrus(plating, shrunk(area, 0.8), 1);
  crown(plating, area, 50);
  plating.cutlery = 'spoon';
};

const noodleSoup: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('bowl');
  const color = plating.hue('sauce', 'golden');
  const area = plating.fill('liquid', pantry.body('@liquid @prepared'), well, { color, rise: 0.3 });
  oilDrops(plating, area, blend(color, '#d8800e', 0.6));
  const noodle = pantry.body('@pasta', DOUGH);
  const { shape } = plating.brief;
  plating.cutlery = 'spoon';
  if (shape && shape !== 'threads') {
    plating.add('morsel', noodle, scatter(random, area, { count: 30, size: 40 * REACH[shape], gap: 1.6 }), {
      shape,
      color: '#f0d590',
      finish: 'smooth',
      coat: color,
    });
    garnish(plating, area);
    return;
  }
  plating.add('strands', noodle, [{ ...shrunk(area, 0.96), z: well.level - 7 }], {
    color: blend('#f3d68c', color, 0.26),
    gauge: strandSize(noodle),
    rise: 0.36,
  });
  // In East Asia, toppings are set around the bowl in separate heaps.
  const isAsian = plating.brief.cuisine === 'asian';
  const toppings = isAsian ? visible(plating, ['meat', 'piece', 'small']).slice(0, 4) : [];
  if (!isAsian) mixIn(plating, shrunk(area, 0.92), { cover: 0.3, coat: color, scale: 0.8 });
  const heaps = ring(random, area, 5, 0.56, 135);
  toppings.forEach((food, index) => {
    const size = food.foodLook.size * 0.95;
    addPieces(
      plating,
      food,
      scatter(random, heaps[index]!, { count: Math.min(40, (135 / size) ** 2), size, gap: 0.9 }),
    );
  });
  const egg = isAsian ? pantry.find('egg') : undefined;
  if (egg) plating.add('boiledEgg', egg, [within(heaps[4]!, 0, -0.36, 72), within(heaps[4]!, 0, 0.42, 72, 0.3)]);
  garnish(plating, shrunk(area, 0.6), { amount: 2.4 });
  crown(plating, area, 50);
  if (isAsian) plating.cutlery = 'fork';
};

const beans: FormPlan = (plating) => {
  const well = plating.serve('bowl', 'claypot', 'coupe', 'stonepot');
  const color = plating.hue('sauce', 'brown');
  const area = plating.fill('sauce', plating.pantry.body(PULSES), well, { color });
  mixIn(plating, area, { cover: 1.25, coat: color, only: `${PULSES} green-pea fresh-fava` });
  oilDrops(plating, area);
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
  const area = plating.fill(
    isSmooth ? 'dip' : 'liquid',
    broth ?? body,
    well,
    broth ? { color: HUES.sauce.golden } : { color, rise: 2.4 },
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
  if (fat) plating.add('pool', fat, [shrunk(area, 0.3)], { color: '#dc9c14' });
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
  const color = plating.hue('sauce');
  const area = plating.fill('sauce', pantry.body(SAUCY, '@liquid'), well, { color });
  const shape = brief.shape ?? 'ball';
  const spots = packed(
    plating.random,
    shrunk(area, 0.92),
    shape === 'finger' ? 14 : 12,
    (shape === 'ball' ? 78 : 68) * REACH[shape],
  );
  const meat = pantry.body('@minced-meat', FLESH);
  plating.add('morsel', meat, spots, {
    shape,
    finish: 'seared',
    color: matches(meat, '@poultry minced-chicken @fish @seafood') ? '#d09a50' : '#a86c38',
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
  soup,
  'noodle-soup': noodleSoup,
  beans,
  porridge,
  meatballs,
} satisfies Record<string, FormPlan>;
