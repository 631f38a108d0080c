import { blend } from '../../canvas/color';
import { arrange } from '../arrange';
import { HUES } from '../hues';
import { packed, scatter, shrunk } from '../layouts';
import { matches } from '../pantry';
import { swatch, type FormPlan } from '../plating';
import { CHOCOLATE, DOUGH } from '../queries';
import { decorate, garnish, mixIn, syrup } from '../toppings';

const biscuits: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'tray', 'oblong', 'plate');
  const shape = brief.shape ?? 'disc';
  const spots = arrange(plating, well, shape, 80);
  const sugar =
    brief.color === 'white' || pantry.findLast('powdered-sugar') ? pantry.find('powdered-sugar') : undefined;
  const isMoulded =
    (shape === 'dome' || shape === 'disc') && pantry.find('date-paste semolina mahlab kaak-spice') !== undefined;
  const trim = isMoulded ? 'moulded' : shape === 'finger' ? 'ridges' : undefined;
  const color = sugar
    ? HUES.crust.golden
    : blend(plating.hue('crust', 'golden'), HUES.crust.cream, brief.color === 'dark' ? 0 : 0.3);
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape,
    trim,
    color,
    finish: sugar ? 'powdered' : 'sandy',
    extras: sugar && [swatch(sugar)],
    rise: 0.85,
  });
  const jam = pantry.find('jam');
  if (jam && shape === 'disc')
    plating.add(
      'dollop',
      jam,
      spots.map((spot) => shrunk(spot, 0.4)),
      { finish: 'smooth', rise: 0.29 },
    );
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
  const isBrittle = matches(body, 'sesame peanut roasted-chickpea') && shape !== 'ball';
  plating.add('morsel', body, spots, {
    shape,
    color: plating.hue('sweet', 'golden'),
    finish: isBrittle ? 'glazed' : matches(body, CHOCOLATE) ? 'smooth' : 'soaked',
  });
  if (isBrittle) {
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
  const spots = arrange(plating, well, shape, shape === 'ball' ? 58 : 76);
  if (shape === 'ball') spots.push(...packed(plating.random, shrunk(well, 0.55), 7, 58));
  const trim = shape === 'finger' ? 'ridges' : shape === 'crescent' ? 'crimp' : undefined;
  plating.add('morsel', pantry.body(DOUGH), spots, {
    shape,
    trim,
    color: plating.hue('crust', 'golden'),
    finish: 'glazed',
  });
  syrup(plating, well);
  garnish(plating, well, { amount: 1.6, only: '@nut @seed coconut' });
  mixIn(plating, well, { cover: 0.04, only: 'strawberry raspberry blueberry' });
};

export const SWEETS = { biscuits, 'sweet-bites': sweetBites, 'fried-sweet': friedSweet };
