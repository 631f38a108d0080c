import { blend } from '../../canvas/color';
import { REACH } from '../arrange';
import { HUES } from '../hues';
import { ring, scatter, shrunk, within } from '../layouts';
import { matches } from '../pantry';
import type { FormPlan } from '../plating';
import { CREAM, DOUGH, FLESH, MELTING_CHEESE, PULSES } from '../queries';
import { season, spiceArcs, wholeSpices } from '../spices';
import { addPieces, citrus, crown, garnish, mixIn, oilDrops, visible } from '../toppings';
import { strandSize } from './pasta';
import { creamSwirl, shapedPieces } from './pots';

/** What clouds a soup. Without any of these it is a clear broth. */
const THICKENERS = `${PULSES} @dairy @flour @grain coconut-milk tahini molokhia pumpkin spinach mallow @bread`;

const soup: FormPlan = (plating) => {
  const well = plating.serve('bowl');
  const isClear =
    !plating.pantry.all(THICKENERS).some(({ grams, last }) => grams >= 45 && !last) &&
    !plating.garnishes.find(CREAM) &&
    !plating.pantry.findLast('@dairy');
  const stock = isClear && ['green', 'brown', 'dark', 'cream'].includes(plating.brief.color ?? '') ? 0.45 : 0.12;
  const color = blend(plating.hue('sauce'), HUES.sauce.golden, plating.brief.color === 'white' ? 0 : stock);
  const area = plating.fill(
    isClear && plating.brief.color !== 'white' ? 'broth' : 'liquid',
    plating.pantry.body(PULSES, '@vegetable', '@liquid'),
    well,
    { color },
  );
  const egg = plating.pantry.all('egg').find(({ grams }) => grams >= 100);
  if (egg && !plating.brief.shape)
    plating.add('sliver', egg, scatter(plating.random, area, { count: 110, size: 48, gap: 0.4 }), { color: '#f8dc88' });
  const onion = plating.pantry.all('onion').find(({ grams }) => grams >= 600);
  if (onion)
    plating.add('sliver', onion, scatter(plating.random, area, { count: 170, size: 52, gap: 0 }), { color: '#c8883a' });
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
  if (!blended)
    mixIn(plating, shrunk(area, 0.9), {
      cover: 0.56,
      coat: color,
      scale: 0.95,
      avoid: shaped,
      except: shaped.length > 0 ? '@minced-meat' : undefined,
    });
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
  const cheese = plating.garnishes.findLast(MELTING_CHEESE);
  if (toast && cheese) plating.add('melt', cheese, [within(area, -0.25, 0.2, 170)], { color: '#f3d27c', rise: 1.1 });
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
  const area = plating.fill(pantry.find(CREAM) ? 'liquid' : 'broth', pantry.body('@liquid @prepared'), well, {
    color,
    rise: 0.3,
  });
  oilDrops(plating, area, blend(color, '#d8800e', 0.6));
  const noodle = pantry.body('@pasta', DOUGH);
  const { shape } = plating.brief;
  plating.cutlery = 'spoon';
  const mince = shape === 'ball' && pantry.find('@minced-meat');
  if (shape && shape !== 'threads' && !mince) {
    plating.add('morsel', noodle, scatter(random, area, { count: 24, size: 46 * REACH[shape], gap: 1.6 }), {
      shape,
      trim: shape === 'dome' ? 'pleats' : shape === 'crescent' ? 'crimp' : undefined,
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
  const toppings = isAsian
    ? visible(plating, ['meat', 'piece', 'small'])
        .filter(({ ingredient }) => ingredient !== mince)
        .slice(0, 4)
    : [];
  if (mince) shapedPieces(plating, shrunk(area, 0.8), color, 7);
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
  const egg = isAsian ? plating.garnishes.all('egg').find(({ grams }) => grams >= 100) : undefined;
  if (egg) plating.add('boiledEgg', egg, [within(heaps[4]!, 0, -0.36, 72), within(heaps[4]!, 0, 0.42, 72, 0.3)]);
  garnish(plating, shrunk(area, 0.6), { amount: 2.4 });
  crown(plating, area, 50);
  if (isAsian) plating.cutlery = 'fork';
};

export const SOUPS = { soup, 'noodle-soup': noodleSoup };
