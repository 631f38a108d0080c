import type { Spot } from '../scene';
import { scatter, shrunk, within } from './layouts';
import { matches } from './pantry';
import type { Plating } from './plating';
import { CITRUS } from './queries';
import { addPieces, citrusColor, garnish, visible } from './toppings';

/** Sets one prop at a corner, if the recipe has the food for it, and says whether it did. */
type Prop = (plating: Plating, corner: Spot) => boolean;

const SWEET_FORMS = /cake|sweet|pastry|tart|biscuits|pudding|ice-cream|fruit|drink/;

const RELISHES =
  'yogurt labneh sour-cream qishta tahini tahini-sauce toum mayonnaise harissa hot-sauce ketchup sweet-chili-sauce ' +
  'green-chutney tamarind-chutney soy-sauce honey date-molasses';

const spiceBowl: Prop = (plating, corner) => {
  const spices = SWEET_FORMS.test(plating.brief.form)
    ? 'cinnamon cocoa coffee'
    : 'paprika turmeric sumac zaatar chili-powder kashmiri-chili cumin curry-powder';
  const spice = plating.garnishes.find(spices);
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
      ? { ...food, foodLook: { ...food.foodLook, look: 'seed' as const, size: 19 } }
      : food;
  const { size } = whole.foodLook;
  for (const to of [1, 0.8, 0.5])
    addPieces(plating, whole, scatter(plating.random, well, { count: (80 / size) ** 2 * to, size, to, gap: 1.1 }));
  return true;
};

const lemon: Prop = (plating, corner) => {
  const fruit = plating.garnishes.find('orange orange-juice', CITRUS);
  if (!fruit || (fruit.grams < 25 && SWEET_FORMS.test(plating.brief.form))) return false;
  const color = citrusColor(fruit);
  plating.add('citrus', fruit, [{ ...corner, x: corner.x - 22, size: 66 }], { color });
  plating.add('wedge', fruit, [{ ...corner, x: corner.x + 45, y: corner.y + 48, size: 66, turn: 2.4 }], { color });
  return true;
};

const tomatoes: Prop = (plating, corner) => {
  const tomato = plating.garnishes.find('tomato');
  if (!tomato || tomato.id === 'green-tomato') return false;
  plating.add('whole', tomato, scatter(plating.random, { ...corner, size: 110 }, { count: 3, size: 41, gap: 2.15 }), {
    color: '#d62a12',
  });
  return true;
};

const herbs: Prop = (plating, corner) => {
  const herb = plating.garnishes.find('basil mint', 'parsley cilantro');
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

const chillies: Prop = (plating, corner) => {
  const chilli = plating.garnishes.find('green-chili red-chili birds-eye-chili dried-chili');
  if (!chilli) return false;
  const spots = [-0.5, 0, 0.55].map((v) => within({ ...corner, turn: 0.9 }, v * 0.3, v, 74, v * 0.5));
  plating.add('pod', chilli, spots);
  return true;
};

const cinnamon: Prop = (plating, corner) => {
  const spice = plating.garnishes.find('cinnamon-stick');
  if (!spice) return false;
  const spots = [-0.2, 0.12, 0].map((v, index) => within({ ...corner, turn: 0.8 }, 0, v, 92, index === 2 ? 0.6 : 0));
  plating.add('quill', spice, spots, { color: '#8a4a22' });
  return true;
};

/** Rounds of the recipe's flat bread, half out of the picture. */
const bread: Prop = (plating, corner) => {
  const loaf = plating.garnishes.find('pita baladi-bread saj-bread tannour-bread');
  if (!loaf || plating.view !== 'above' || SWEET_FORMS.test(plating.brief.form)) return false;
  const outwards = { ...corner, turn: Math.atan2(corner.y - 450, corner.x - 600) };
  const rounds = [within(outwards, 1.25, 0.75, 150), within(outwards, 0.95, -0.35, 150, 2)];
  plating.add('morsel', loaf, rounds, { color: '#ecc888', finish: 'blistered', rise: 0.3 });
  return true;
};

/** A small bowl of something that is served with the dish, or spooned over it at the table. */
const relish: Prop = (plating, corner) => {
  const food = plating.garnishes.findLast(RELISHES);
  if (!food || plating.brief.form === 'sauce' || plating.view !== 'above') return false;
  const well = plating.place('bowl', { ...corner, size: 104 });
  const isRunny = matches(food, 'honey date-molasses soy-sauce olive-oil');
  const area = plating.fill(isRunny ? 'liquid' : 'dip', food, well, {
    rise: 0.3,
    color: food.id === 'honey' ? '#c8841a' : food.color,
  });
  if (!matches(food, '@sweetener')) garnish(plating, shrunk(area, 0.7), { only: '@herb', amount: 4 });
  return true;
};

const sideRice: Prop = (plating, corner) => {
  const rice = plating.garnishes.findLast('cooked-rice');
  if (!rice || /rice|sushi/.test(plating.brief.form)) return false;
  plating.fill('grains', rice, plating.place('bowl', { ...corner, size: 112 }), { color: '#f7f0de', rise: 1.3 });
  return true;
};

const pickles: Prop = (plating, corner) => {
  const food = plating.garnishes.findLast('pickled-cucumber pickled-turnip pickled-ginger');
  if (!food) return false;
  const well = plating.place('bowl', { ...corner, size: 100 });
  plating.add('baton', food, scatter(plating.random, well, { count: 22, size: 48, gap: 0.2 }));
  return true;
};

/** What is eaten with the dish. These get the corners first. */
export const SIDE_DISHES = [bread, relish, sideRice, pickles];
/** What went into it. */
export const RAW_FOODS = [nutBowl, lemon, tomatoes, chillies, spiceBowl, herbs, cinnamon, berries];
