import { FORESHORTENING } from '../canvas/angle';
import { outward } from '../canvas/maths';
import type { Cloth, Spot } from '../scene';
import { VESSEL_SHAPES } from '../table/vessel-shapes';
import { scatter } from './layouts';
import { matches } from './pantry';
import type { Plating } from './plating';
import { CITRUS } from './queries';
import { addPieces, citrusColor, visible } from './toppings';

/** Sets one prop at a corner, if the recipe has the food for it, and says whether it did. */
type Prop = (plating: Plating, corner: Spot) => boolean;

const SWEET_FORMS = /cake|sweet|pastry|tart|biscuits|pudding|ice-cream|fruit|drink/;

const spiceBowl: Prop = (plating, corner) => {
  const spices = SWEET_FORMS.test(plating.brief.form)
    ? 'cinnamon cocoa coffee'
    : 'paprika turmeric sumac zaatar chili-powder kashmiri-chili cumin curry-powder';
  const spice = plating.pantry.find(spices);
  if (!spice) return false;
  plating.fill('grains', spice, plating.place('bowl', { ...corner, size: 84 }), { gauge: 1.8, rise: 1.4 });
  return true;
};

const nutBowl: Prop = (plating, corner) => {
  const food = visible(plating, ['garnish', 'small', 'piece']).find(({ ingredient }) =>
    matches(ingredient, '@nut olive raisin pomegranate date'),
  );
  if (!food) return false;
  const well = plating.place('bowl', { ...corner, size: 100 });
  const whole =
    food.ingredient.id === 'pistachio'
      ? { ...food, foodLook: { ...food.foodLook, look: 'olive' as const, size: 15 } }
      : food;
  const { size } = whole.foodLook;
  for (const to of [1, 0.8, 0.5])
    addPieces(plating, whole, scatter(plating.random, well, { count: (80 / size) ** 2 * to, size, to, gap: 1.1 }));
  return true;
};

const lemon: Prop = (plating, corner) => {
  const fruit = plating.pantry.find('orange orange-juice', CITRUS);
  if (!fruit || (fruit.grams < 25 && SWEET_FORMS.test(plating.brief.form))) return false;
  const color = citrusColor(fruit);
  plating.add('citrus', fruit, [{ ...corner, x: corner.x - 22, size: 66 }], { color });
  plating.add('wedge', fruit, [{ ...corner, x: corner.x + 45, y: corner.y + 48, size: 66, turn: 2.4 }], { color });
  return true;
};

const tomatoes: Prop = (plating, corner) => {
  const tomato = plating.pantry.find('tomato');
  if (!tomato || tomato.id === 'green-tomato') return false;
  plating.add('whole', tomato, scatter(plating.random, { ...corner, size: 110 }, { count: 3, size: 41, gap: 2.15 }), {
    color: '#d62a12',
  });
  return true;
};

const herbs: Prop = (plating, corner) => {
  const herb = plating.pantry.find('basil mint', 'parsley cilantro');
  if (!herb) return false;
  const broad = matches(herb, 'basil mint');
  const spots = scatter(
    plating.random,
    { ...corner, size: 110 },
    { count: broad ? 3 : 4, size: broad ? 40 : 54, gap: 1.1 },
  );
  plating.add(broad ? 'leaf' : 'sprig', herb, spots, { color: '#478424' });
  return true;
};

const berries: Prop = (plating, corner) => {
  const food = visible(plating, ['piece', 'small']).find(({ foodLook }) =>
    ['strawberry', 'berry'].includes(foodLook.look),
  );
  if (food)
    addPieces(
      plating,
      food,
      scatter(plating.random, { ...corner, size: 115 }, { count: 4, size: food.foodLook.size, gap: 2 }),
    );
  return food !== undefined;
};

const PROPS = [nutBowl, lemon, tomatoes, spiceBowl, herbs, berries];

function isClear(plating: Plating, place: Spot): boolean {
  return plating.vessels.every(
    ({ spot }) =>
      outward(spot, (place.x - spot.x) / spot.size, (place.y - spot.y) / spot.size) > 1 + place.size / spot.size,
  );
}

/** Fills the corners that the dish leaves, with the recipe's own foods and with things that are not food. */
export function setTable(plating: Plating): Cloth {
  const { random, side, style, view } = plating;
  const depth = view === 'above' ? 1 : 1 / FORESHORTENING;
  const main = plating.vessels[0];
  const shape = main && VESSEL_SHAPES[main.name];
  const corners = [
    { x: 600 - side * 465, y: 140 * depth, size: 78, turn: 0 },
    { x: 600 - side * 470, y: 760 * depth, size: 78, turn: 0 },
    { x: 600 + side * 475, y: 120 * depth, size: 78, turn: 0 },
  ];
  const first = Math.floor(random.next() * PROPS.length);
  const waiting = [...PROPS.slice(first), ...PROPS.slice(0, first)];
  for (const corner of corners.filter((place) => isClear(plating, place)).slice(0, random.pick([2, 2, 3]))) {
    while (waiting.length > 0 && !waiting.shift()!(plating, corner));
  }

  if (plating.cutlery && !shape?.stretch && !shape?.handle) {
    const chopsticks = plating.brief.cuisine === 'asian' && plating.cutlery === 'fork';
    const spot = {
      x: 600 + side * (view === 'above' ? 496 : 540),
      y: 545 * depth,
      size: chopsticks ? 300 : 250,
      turn: Math.PI / 2 + side * 0.1,
      z: 16,
    };
    plating.utensils.push({
      name: chopsticks ? 'chopsticks' : plating.cutlery,
      spot,
      color: chopsticks ? '#6e3a20' : style.cutlery,
    });
  }

  const [color, stripe] = random.pick(style.cloths);
  const spot = {
    x: 600 + side * random.between(340, 420),
    y: random.between(560, 700) * depth,
    size: 220,
    turn: -side * random.between(0.6, 1.35),
  };
  return { spot, color, stripe, weave: random.pick(style.weaves) };
}
