import { blend, brightness } from '../../canvas/color';
import type { Spot } from '../../scene';
import { arrange } from '../arrange';
import { cookedSkin, lookOf } from '../food-looks';
import { HUES } from '../hues';
import { abreast, loosened, packed, ring, scatter, shrunk, within } from '../layouts';
import { matches, type Ingredient, type Query } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { CREAM, FLESH, LEAFY, TOMATO } from '../queries';
import { season } from '../spices';
import { citrus, crown, garnish, mixIn } from '../toppings';
import { fritters } from './fritters';

const SLANT = -0.45;

function meatColor(plating: Plating, meat: Ingredient): string {
  const hue = plating.hue('meat', matches(meat, '@meat @minced-meat') ? 'brown' : 'golden');
  // Pale meat looks raw, however truly it was steamed.
  const color = brightness(hue) > 0.72 ? blend(hue, HUES.meat.golden, 0.6) : hue;
  return meat.id === 'salmon' ? blend(color, '#f08c54', 0.7) : color;
}

/** What lies under and around the meat: the recipe's leaves, rice and vegetables. */
function trimmings(plating: Plating, well: Well, except: Query = ''): void {
  const { pantry, random } = plating;
  const leaves = pantry.find(LEAFY);
  const herb = pantry.find('parsley cilantro');
  const grain = pantry.all('rice freekeh couscous').find(({ grams }) => grams >= 200);
  if (grain)
    plating.add('grains', grain, [well], {
      color: HUES.grain.golden,
      rise: 0.3,
      gauge: grain.id === 'couscous' ? 4 : 12,
    });
  else if (leaves) plating.add('lettuce', leaves, ring(random, well, 14, 0.68, 100));
  else if (herb)
    plating.add('sprig', herb, scatter(random, well, { count: 22, size: 56, from: 0.6, gap: 0.8 }), {
      color: '#478424',
    });
  const onion = pantry.find('red-onion');
  if (onion && !grain) {
    const heaps = [-1, 1].map((end) => within(well, end * 0.62 * (well.stretch ?? 1), end * 0.52, 105));
    const slices = heaps.flatMap((heap) => scatter(random, heap, { count: 7, size: 48, gap: 0.45 }));
    plating.add('hoop', onion, slices, { color: '#b05a88' });
  }
  const tomato = pantry.all('tomato').find(({ id }) => id === 'tomato');
  if (tomato) plating.add('tomatoSlice', tomato, scatter(random, well, { count: 5, size: 56, from: 0.72 }));
  mixIn(plating, well, {
    cover: pantry.find('potato carrot zucchini') ? 0.42 : 0.1,
    scale: 1.3,
    roles: ['piece'],
    avoid: [shrunk(well, 0.95)],
    except: `${LEAFY} ${except}`,
  });
}

function finish(plating: Plating, well: Well): void {
  season(plating, shrunk(well, 0.85));
  garnish(plating, well, { amount: 0.9 });
  citrus(plating, well);
  plating.cutlery = 'fork';
}

/** A pool of sauce under the meat, where the recipe has enough to make one. Returns its colour. */
function sauceUnder(plating: Plating, well: Well): string | undefined {
  const sauce = plating.pantry
    .all(`${TOMATO} tahini cooking-cream coconut-milk`)
    .find(({ id, grams }) => grams >= (id === 'tomato-paste' && plating.brief.color === 'red' ? 15 : 150));
  if (!sauce) return undefined;
  const color = matches(sauce, TOMATO) ? HUES.sauce.red : HUES.sauce.cream;
  plating.fill(matches(sauce, CREAM) ? 'liquid' : 'sauce', sauce, well, { color });
  return color;
}

/** Drumsticks or chops in a row, each turned against its neighbours so that they nest. */
function topToTail({ random }: Plating, well: Well): Spot[] {
  return abreast(random, well, well.stretch ? 6 : 5, 132, 205, 1.35).map((spot, index) =>
    index % 2 === 0 ? within(spot, 0.12, 0, spot.size) : within(spot, -0.12, 0, spot.size, Math.PI),
  );
}

function crabs(plating: Plating, well: Well, crab: Ingredient): void {
  const spots = [-1, 1].map((end) => within(well, end * 0.42 * (well.stretch ?? 1), end * 0.14, 255, end * 0.5));
  plating.add('crab', crab, spots, { color: '#e0662a' });
}

const grill: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('plank', 'oval', 'slate', 'plate', 'tray');
  const meat = pantry.body(FLESH, '@cheese tofu @vegetable');
  const color = meatColor(plating, meat);
  const wide = well.stretch ? 1 : 0;
  trimmings(plating, well);
  if (matches(meat, '@cheese tofu')) {
    const slices = [-0.42, 0.42].flatMap((v) =>
      [-0.52, 0, 0.52].map((u) => ({
        ...within(well, u * (well.stretch ?? 0.9), v * 1.08, 80, 1.4),
        stretch: 1.7,
        boxy: true,
      })),
    );
    plating.add('morsel', meat, loosened(random, slices, 0.2), { color: '#f6e6bc', finish: 'grilled' });
  } else if (meat.id === 'crab') {
    crabs(plating, well, meat);
  } else if (matches(meat, '@minced-meat sausage merguez sujuk hot-dog') || brief.shape) {
    const shape = brief.shape ?? 'finger';
    const spots =
      shape === 'finger' ? abreast(random, well, 5 + wide, 112, 205, 1.25) : arrange(plating, well, shape, 108);
    plating.add('morsel', meat, spots, { color, shape, finish: 'grilled' });
  } else if (meat.kind === 'seafood') {
    plating.add('shrimp', meat, packed(random, shrunk(well, 0.95), 14, 104), { color: blend(color, '#f08650', 0.6) });
  } else if (matches(meat, 'chicken-wing chicken-drumstick lamb-chop lamb-ribs')) {
    plating.add('drumstick', meat, topToTail(plating, well), { color, finish: 'grilled' });
  } else if (meat.kind === 'poultry' && !/breast|tender/.test(meat.id)) {
    plating.add('leg', meat, abreast(random, well, 3, 245, 275 + wide * 30, 1.2), { color, finish: 'grilled' });
  } else {
    plating.add(
      meat.kind === 'fish' ? 'fillet' : 'slab',
      meat,
      abreast(random, well, 3, 225 + wide * 50, 240 + wide * 35, 1.2),
      {
        color,
        finish: 'grilled',
      },
    );
  }
  finish(plating, well);
};

const skewers: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const well = plating.serve('oval', 'plank', 'slate', 'oblong');
  const meat = pantry.body(FLESH, '@cheese tofu @vegetable');
  const color = meatColor(plating, meat);
  const isFruit = meat.kind === 'fruit';
  if (!isFruit) trimmings(plating, well);
  const rods = abreast(random, well, 4, 150, 450, -0.2);
  const isMinced = (meat.kind === 'minced-meat' && !pantry.find('eggplant')) || brief.shape === 'finger';
  const between = pantry
    .all('bell-pepper onion cherry-tomato zucchini eggplant')
    .filter(({ id }) => id !== 'green-onion');
  const z = well.z + 22;
  plating.utensils.push(
    ...rods.map((rod) => ({
      name: 'skewer' as const,
      spot: { ...within(rod, 0.08, 0, 480), z: z + 14 },
      color: '#d9b878',
    })),
  );
  if (isMinced) {
    plating.add(
      'morsel',
      meat,
      rods.map((rod) => ({ ...rod, size: 185, stretch: 1.9, z })),
      { color, shape: 'finger', finish: 'grilled', trim: 'dents' },
    );
  } else {
    const places = (offsets: number[], size: number): Spot[] =>
      rods.flatMap((rod) =>
        offsets.map((u) => ({ ...within(rod, u, random.jitter(0.012), size, random.jitter(0.3)), z })),
      );
    between.slice(0, 2).forEach((vegetable, index) => {
      const spots = places(index === 0 ? [-0.56, 0.08] : [-0.24, 0.4], 56).map((spot) => ({
        ...spot,
        turn: spot.turn + Math.PI / 2,
      }));
      plating.add('morsel', vegetable, spots, {
        shape: 'oval',
        finish: 'glazed',
        rise: 1.4,
        color: cookedSkin(vegetable),
      });
    });
    const cubes =
      between.length > 0
        ? places([-0.72, -0.4, -0.08, 0.24, 0.56], 72)
        : places([-0.72, -0.5, -0.28, -0.06, 0.16, 0.38, 0.6], 64);
    if (isFruit) plating.add(lookOf(meat, 'raw')?.look ?? 'dice', meat, cubes);
    else plating.add(meat.kind === 'seafood' ? 'shrimp' : 'chunk', meat, cubes, { color, finish: 'grilled' });
  }
  finish(plating, well);
};

const roast: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('oval', 'tray', 'baker', 'oval');
  const meat = pantry.body(FLESH, '@vegetable');
  const color = blend(meatColor(plating, meat), '#c8782a', 0.3);
  plating.add('pool', meat, [shrunk(well, 0.8)], { color: '#a85c0c' });
  trimmings(plating, well);
  const middle = within(well, 0, 0, well.size, SLANT * random.next());
  if (meat.id === 'crab') {
    crabs(plating, well, meat);
  } else if (matches(meat, 'pigeon quail')) {
    plating.add('bird', meat, abreast(random, well, 2, 350, 225, 1.4), { color });
  } else if (meat.kind === 'poultry' && !meat.id.includes('-')) {
    plating.add('bird', meat, [middle], { color });
  } else if (meat.kind === 'poultry' || meat.id === 'rabbit') {
    plating.add(
      /wing|drumstick/.test(meat.id) ? 'drumstick' : 'leg',
      meat,
      packed(random, shrunk(well, 1.08), 4, 235),
      { color },
    );
  } else if (matches(meat, 'lamb-shank')) {
    plating.add('shank', meat, abreast(random, well, 3, 235, 270, 1.1), { color });
  } else if (matches(meat, 'lamb goat') && meat.kind === 'meat') {
    plating.add('shank', meat, [{ ...middle, size: well.size * (well.stretch ? 1.2 : 1) }], { color });
  } else if (meat.kind === 'vegetable') {
    plating.add('floret', meat, packed(random, shrunk(well, 0.8), 7, 130), { color });
  } else {
    plating.add('morsel', meat, [within(well, -0.28, 0, 290)], {
      color,
      shape: 'oval',
      finish: 'seared',
      trim: 'dents',
      rise: 1.1,
    });
    const slices = [0.7, 0.5, 0.3].map((u) => within(well, u, 0, 185, 1.5));
    plating.add('slab', meat, slices, { color: blend(color, '#b07a48', 0.5), finish: 'seared' });
  }
  finish(plating, well);
  crown(plating, within(well, 0.55, 0.55, 60));
};

const wholeFish: FormPlan = (plating) => {
  const well = plating.serve('oval', 'oval', 'baker', 'oblong');
  const fish = plating.pantry.find('@fish');
  if (!fish) return grillOn(plating, well);
  trimmings(plating, well);
  const count = matches(fish, 'sardine red-mullet whitebait anchovy') ? 5 : plating.random.pick([1, 2]);
  const spots =
    count === 5
      ? abreast(plating.random, well, 5, 150, 285, 1.15)
      : abreast(plating.random, well, count, 262, count === 1 ? 470 : 410, -0.2);
  plating.add('fish', fish, spots, { color: blend(meatColor(plating, fish), '#d9ae6c', 0.5) });
  finish(plating, well);
};

function grillOn(plating: Plating, well: Well): void {
  mixIn(plating, well, { cover: 1, scale: 1.4 });
  finish(plating, well);
}

/** Fillets and cutlets: two or three flat pieces. */
const flatPieces: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  if (brief.form === 'cutlet' && (brief.shape === 'disc' || pantry.find('@minced-meat'))) return fritters(plating);
  const well = plating.serve('plate', 'oval', 'coupe');
  const meat = pantry.body(brief.form === 'fillet' ? '@fish' : FLESH, FLESH, '@vegetable');
  const sauce = sauceUnder(plating, well);
  const isBattered = pantry.all('@flour').some(({ grams }) => grams >= 90);
  const isCrumbed = pantry.find('breadcrumb cornflake bran') !== undefined || (isBattered && !sauce);
  const chips = isBattered && pantry.find('potato');
  if (!sauce && !isCrumbed) plating.add('pool', meat, [shrunk(well, 0.85)], { color: '#d09a30' });
  if (!sauce) trimmings(plating, well, chips ? 'potato' : '');
  if (chips)
    plating.add('baton', chips, scatter(plating.random, well, { count: 70, size: 95, from: 0.5, gap: 0.3 }), {
      color: HUES.crust.yellow,
      finish: 'fried',
    });
  const color = isCrumbed ? '#dc9e44' : blend(meatColor(plating, meat), HUES.meat.golden, 0.4);
  const onTheBone = ['chicken', 'chicken-pieces', 'chicken-drumstick', 'chicken-wing'].includes(meat.id);
  const spots = onTheBone
    ? topToTail(plating, well)
    : abreast(plating.random, well, 3, well.stretch ? 275 : 228, well.stretch ? 245 : 215, 1.25);
  plating.add(onTheBone ? 'drumstick' : meat.kind === 'fish' ? 'fillet' : 'slab', meat, spots, {
    color,
    finish: isCrumbed ? 'crumbed' : 'seared',
  });
  finish(plating, well);
  crown(plating, well, 50);
};

export const GRILLS = { grill, skewers, roast, 'whole-fish': wholeFish, fillet: flatPieces, cutlet: flatPieces };
