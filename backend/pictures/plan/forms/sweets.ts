import { blend } from '../../canvas/color';
import { arrange } from '../arrange';
import { HUES } from '../hues';
import { abreast, packed, scatter, shrunk } from '../layouts';
import { matches } from '../pantry';
import { swatch, type FormPlan } from '../plating';
import { CHOCOLATE, DOUGH } from '../queries';
import { dust } from '../spices';
import { decorate, garnish, mixIn, syrup } from '../toppings';
import { coilFilling } from './bites';

const biscuits: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'tray', 'oblong', 'plate');
  const shape = brief.shape ?? 'disc';
  const spots = arrange(plating, well, shape, 80);
  const sugar =
    brief.color === 'white' || pantry.findLast('powdered-sugar') ? pantry.find('powdered-sugar') : undefined;
  const isMoulded =
    (shape === 'dome' || shape === 'disc') &&
    pantry.find('red-bean-paste date-paste semolina mahlab kaak-spice') !== undefined;
  const trim = isMoulded ? 'moulded' : shape === 'finger' ? 'ridges' : undefined;
  const color = sugar
    ? HUES.crust.golden
    : blend(plating.hue('crust', 'golden'), HUES.crust.cream, brief.color === 'dark' ? 0 : 0.3);
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape,
    trim,
    color,
    finish: sugar ? 'powdered' : 'sandy',
    extras: shape === 'spiral' ? coilFilling(plating) : sugar && [swatch(sugar)],
    rise: 0.85,
  });
  const jam = pantry.all('jam').find(({ grams }) => grams >= 80);
  const sesame = pantry.all('sesame').find(({ grams }) => grams >= 120);
  if (jam && shape === 'disc')
    plating.add(
      'dollop',
      jam,
      spots.map((spot) => shrunk(spot, 0.4)),
      { finish: 'smooth', rise: 0.29 },
    );
  else if (sesame && shape === 'disc') decorate(plating, spots, 'sesame');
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
  const spots = arrange(plating, well, shape, 72);
  const body = pantry.body(`@nut @seed @dried-fruit ${DOUGH} @sweet`);
  const icing = shape === 'finger' && pantry.find('@flour') && pantry.findLast(CHOCOLATE);
  if (icing) {
    const fingers = abreast(random, well, 4, 158, 235, 1.2);
    plating.add('morsel', pantry.body('@flour'), fingers, { shape, color: HUES.crust.golden, finish: 'baked' });
    return plating.add(
      'morsel',
      icing,
      fingers.map((finger) => ({ ...shrunk(finger, 0.72), stretch: 1.25 })),
      { shape, finish: 'smooth', rise: 0.4 },
    );
  }
  const isBrittle = matches(body, 'sesame peanut roasted-chickpea') && shape !== 'ball';
  plating.add('morsel', body, spots, {
    shape,
    color: plating.hue('sweet', 'golden'),
    finish: isBrittle
      ? 'glazed'
      : shape === 'threads'
        ? 'threads'
        : pantry.find(CHOCOLATE)
          ? 'smooth'
          : matches(body, 'date') && shape === 'oval'
            ? 'wrinkled'
            : 'grainy',
  });
  const coconut = shape === 'ball' && plating.garnishes.findLast('coconut');
  if (coconut) {
    plating.add(
      'crumb',
      coconut,
      spots.flatMap((spot) => scatter(random, spot, { count: 130, size: 4.5, gap: 0 })),
      { color: '#fbf6ea' },
    );
  } else if (isBrittle) {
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
  const dough = pantry.body(DOUGH);
  const color = plating.hue('crust', 'golden');
  const spots = arrange(plating, well, shape, shape === 'ball' ? 58 : shape === 'ring' ? 90 : 80);
  if (shape === 'ball') spots.push(...packed(plating.random, shrunk(well, 0.55), 7, 58));
  const isFilled = pantry.find('ricotta qishta filo banana plantain') !== undefined;
  const trim = shape === 'finger' ? (isFilled ? 'wrapped' : 'ridges') : shape === 'crescent' ? 'crimp' : undefined;
  if (shape === 'threads')
    plating.add(
      'baton',
      dough,
      [0.9, 0.7, 0.45].flatMap((to) => scatter(plating.random, well, { count: 260 * to, size: 56, to, gap: 0 })),
      { color, finish: 'fried' },
    );
  else if (shape === 'spiral')
    plating.add('piped', dough, [...spots, ...packed(plating.random, shrunk(well, 0.7), 3, 125)], {
      color: blend(color, '#d8801c', 0.4),
    });
  else plating.add('morsel', dough, spots, { shape, trim, color, finish: 'glazed' });
  if (plating.garnishes.findLast('powdered-sugar')) dust(plating, spots, 'powdered-sugar');
  syrup(plating, well);
  garnish(plating, well, { amount: 1.6, only: '@nut @seed coconut' });
  mixIn(plating, well, { cover: 0.04, only: 'strawberry raspberry blueberry' });
};

export const SWEETS = { biscuits, 'sweet-bites': sweetBites, 'fried-sweet': friedSweet };
