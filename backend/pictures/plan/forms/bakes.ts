import { blend } from '../../canvas/color';
import { outward } from '../../canvas/maths';
import { PORTION } from '../../looks/dressings';
import type { FinishName } from '../../looks/finishes';
import type { Spot } from '../../scene';
import { arrange } from '../arrange';
import { joints } from '../centrepieces';
import { HUES } from '../hues';
import { packed, ring, shrunk, within } from '../layouts';
import { matches, type Ingredient } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { CHOCOLATE, DOUGH, FLESH, MELTING_CHEESE, SAUCY, TOMATO, WHIPPED } from '../queries';
import { dust } from '../spices';
import { addPieces, crown, decorate, garnish, mixIn, syrup, visible } from '../toppings';

/** One sheet that fills its tin. */
function sheet(
  plating: Plating,
  well: Well,
  body: Ingredient,
  color: string,
  finish: FinishName,
  sliced = false,
): void {
  plating.add('morsel', body, [{ ...well, z: well.level - 8 }], {
    color,
    finish,
    trim: sliced ? 'sliced' : undefined,
    rise: 0.24,
  });
}

/** A sheet cut into squares or diamonds. Returns the middles of the whole pieces. */
function portions(plating: Plating, well: Well, body: Ingredient, color: string, finish: FinishName): Spot[] {
  const isDiamond = plating.brief.shape === 'diamond';
  sheet(plating, well, body, color, finish);
  plating.add('scored', body, [well], { shape: plating.brief.shape, color });
  const steps = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
  const middles = steps.flatMap((row) =>
    steps.map((column) =>
      isDiamond
        ? { u: (column + (row % 2) / 2) * PORTION.long, v: (row * PORTION.wide) / 2 }
        : { u: column * PORTION.square, v: (row + 0.5) * PORTION.square },
    ),
  );
  return middles
    .filter(({ u, v }) => outward(well, u / well.size, v / well.size) < 0.92)
    .map(({ u, v }) => within(well, u / well.size, v / well.size, 90));
}

const trayBake: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const cheese = pantry.find(MELTING_CHEESE, 'parmesan grana-padano bechamel');
  const isCreamy =
    pantry.find('milk cooking-cream') !== undefined &&
    ['golden', 'cream', 'white', 'yellow', undefined].includes(brief.color);
  const isCut = brief.shape === 'diamond' || brief.shape === 'square';
  const well =
    isCut && cheese
      ? plating.serve('baker')
      : isCut
        ? plating.serve('baker', 'tin')
        : plating.serve('baker', 'baker', 'tin', 'claypot');
  if (cheese || isCreamy) {
    const tomato = pantry.find(TOMATO);
    if (tomato) plating.fill('sauce', tomato, well, { color: HUES.sauce.red });
    const top = cheese ?? pantry.body('@dairy');
    if (cheese && tomato && brief.color === 'red')
      plating.add('melt', top, [shrunk(well, 0.95)], { color: '#f5d88a', rise: 1.1 });
    else
      plating.add('morsel', top, [{ ...well, size: well.size * (tomato ? 0.96 : 1), z: well.level }], {
        color: brief.color === 'golden' ? '#e9b960' : '#efc97a',
        finish: 'gratin',
        rise: 0.2,
      });
    if (isCut) plating.add('scored', top, [well], { shape: 'square', color: '#e8b860' });
  } else if (isCut) {
    const color = brief.color === 'brown' ? '#a56a36' : plating.hue('crust');
    decorate(plating, portions(plating, well, pantry.body(`bulgur ${FLESH}`), color, 'crumbed'), '@nut');
    return;
  } else if (visible(plating, ['meat', 'piece', 'small']).length === 0) {
    sheet(plating, well, pantry.body(), plating.hue('crust', 'golden'), 'griddled', !well.boxy);
  } else {
    const color = plating.hue('sauce');
    const area = plating.fill('sauce', pantry.body(SAUCY, '@vegetable'), well, { color });
    const shaped = brief.shape && pantry.find('@minced-meat', '@vegetable');
    const spots = shaped
      ? arrange(plating, { ...well, size: well.size * 0.92 }, brief.shape!, 62)
      : joints(plating, area, undefined);
    mixIn(plating, area, {
      cover: 0.9,
      coat: color,
      scale: 1.3,
      avoid: shaped ? [] : spots,
      except: spots.length > 0 ? FLESH : undefined,
    });
    if (shaped)
      plating.add('morsel', shaped, spots, {
        shape: brief.shape,
        finish: 'seared',
        color: shaped.kind === 'vegetable' ? shaped.color : '#a5663a',
      });
  }
  garnish(plating, well, { except: '@cheese', amount: 0.8 });
  crown(plating, well);
};

const pie: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'plate', 'tray');
  const crust = pantry.body('@dough', DOUGH);
  const isLeaves = pantry.find('filo puff-pastry brik-pastry yufka') !== undefined;
  const isLayered = pantry.all('ghee').some(({ grams }) => grams >= 100);
  const finish = isLeaves ? 'flaky' : isLayered ? 'laminated' : 'baked';
  const color = blend(plating.hue('crust', 'golden'), HUES.crust.golden, 0.45);
  const shape = brief.shape ?? 'disc';
  const whole = shrunk(well, 0.96);
  if (shape === 'disc')
    plating.add('morsel', crust, [whole], {
      color,
      finish,
      trim: finish === 'baked' ? plating.random.pick(['lattice', 'sliced'] as const) : 'sliced',
      rise: 0.5,
    });
  else if (shape === 'spiral' || shape === 'ring')
    plating.add('morsel', crust, [whole], { shape, color, finish, rise: 0.7 });
  else plating.add('morsel', crust, arrange(plating, well, shape, 112), { shape, color, finish });
  if (pantry.find('powdered-sugar')) {
    dust(plating, [shrunk(well, 0.8)], 'powdered-sugar');
    dust(
      plating,
      ring(plating.random, well, 8, 0.46, 17).map((spot) => ({ ...spot, stretch: 8.5 })),
      'cinnamon',
    );
  }
  garnish(plating, shrunk(well, 0.8), { only: '@seed nigella almond' });
  crown(plating, well, 52);
  plating.cutlery = 'knife';
};

/** Chopped nuts in a ring and at the middle, as on a round of kunafa. */
function nutWreath(plating: Plating, area: Spot): void {
  decorate(plating, [{ ...shrunk(area, 0.62), stretch: undefined }, ...ring(plating.random, area, 8, 0.68, 112)]);
}

const traySweet: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const isCut = brief.shape === 'diamond' || brief.shape === 'square';
  const well = isCut ? plating.serve('baker', 'tin') : plating.serve('tin', 'tray');
  const body = pantry.body('kunafa', DOUGH);
  const color = plating.hue('crust', 'golden');
  const finish =
    brief.shape === 'threads' || body.id === 'kunafa'
      ? 'threads'
      : pantry.find('puff-pastry') && !isCut
        ? 'gratin'
        : 'soaked';
  if (isCut) decorate(plating, portions(plating, well, body, color, finish));
  else if (brief.shape === 'dome') {
    plating.add('grains', body, [well], { color, gauge: 3, rise: 2.2 });
    decorate(
      plating,
      [0.3, 0.55, 0.8].flatMap((radius) => ring(plating.random, well, Math.round(radius * 22), radius, 50)),
    );
  } else {
    sheet(plating, well, body, color, finish, finish !== 'gratin');
    nutWreath(plating, well);
  }
  plating.cutlery = 'fork';
};

const layeredPastry: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const shape = brief.shape ?? 'diamond';
  const well = shape === 'disc' ? plating.serve('tin', 'tray') : plating.serve('plate', 'tray', 'plate');
  const body = pantry.body('@dough', DOUGH);
  const color = brief.color === 'white' ? HUES.crust.cream : blend(plating.hue('crust', 'golden'), '#eebf62', 0.5);
  const finish = body.id === 'kunafa' || shape === 'threads' ? 'threads' : 'flaky';
  if (shape === 'disc') {
    sheet(plating, well, body, color, finish, true);
    syrup(plating, well);
    garnish(plating, well, { only: '@nut @seed nigella', amount: 2 });
    return;
  }
  // A coil of brik pastry is made whole, and broken up at the table.
  const isWhole = shape === 'spiral' && body.id === 'brik-pastry';
  const spots = isWhole ? [shrunk(well, 0.96)] : arrange(plating, well, shape, shape === 'square' ? 80 : 74);
  plating.add('morsel', body, spots, {
    shape,
    color,
    finish,
    rise: isWhole ? 0.7 : 1.2,
    trim: shape === 'finger' ? 'wrapped' : undefined,
  });
  if (brief.color === 'white' || plating.garnishes.findLast('powdered-sugar')) dust(plating, spots, 'powdered-sugar');
  decorate(
    plating,
    spots.map((spot) => shrunk(spot, 0.8)),
  );
};

/** Strips of pastry that cross a round filling both ways. */
function lattice(top: Spot): Spot[] {
  const halfWidth = 21;
  return [0.6, 0.6 + Math.PI / 2].flatMap((turn) =>
    [-0.72, -0.36, 0, 0.36, 0.72].map((offset) => ({
      ...within({ ...top, turn }, 0, offset, halfWidth),
      stretch: (top.size * Math.sqrt(1 - offset ** 2)) / halfWidth,
      boxy: true,
    })),
  );
}

const tart: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('plate');
  const crust = pantry.body(`${DOUGH} tea-biscuit digestive-biscuit`);
  if (plating.brief.shape === 'ball') {
    const cases = packed(random, well, 7, 120);
    plating.add('morsel', crust, cases, { color: '#e6b466', finish: 'sandy', trim: 'fluted' });
    plating.add(
      'morsel',
      pantry.body('@nut', '@egg'),
      cases.map((spot) => shrunk(spot, 0.78)),
      { color: plating.hue('sweet', 'golden'), finish: 'glazed', rise: 0.3 },
    );
    return decorate(plating, cases);
  }
  plating.add('morsel', crust, [shrunk(well, 1)], { color: '#e6b466', finish: 'sandy', trim: 'fluted', rise: 0.45 });
  const top = shrunk(well, 0.86);
  const isSavoury = pantry.find('@sweetener @sweet') === undefined;
  const filling = pantry.body(`${CHOCOLATE} jam`, `${WHIPPED} @dairy @egg`, '@fruit');
  const isBaked = filling.kind !== 'sweet' && ['golden', 'brown', undefined].includes(plating.brief.color);
  if (isSavoury) plating.add('morsel', filling, [top], { color: '#eec66c', finish: 'gratin', rise: 0.14 });
  else if (isBaked)
    plating.add('morsel', filling, [top], { color: '#e6b058', finish: 'griddled', trim: 'sliced', rise: 0.16 });
  else
    plating.add('dollop', filling, [top], {
      color: filling.kind === 'sweet' ? filling.color : plating.hue('sweet', 'cream'),
      finish: 'smooth',
      rise: 0.06,
    });
  if (matches(filling, 'jam'))
    plating.add('morsel', crust, lattice(top), { shape: 'ball', color: '#e6b466', finish: 'baked', rise: 0.5 });
  const fruits = isSavoury ? [] : visible(plating, ['piece', 'small']).slice(0, 3);
  if (fruits.length === 0) mixIn(plating, top, { cover: 0.25, scale: 0.7 });
  [0.82, 0.56, 0.3, 0.08].forEach((radius, index) => {
    const food = fruits[index % fruits.length];
    if (!food) return;
    const size = Math.min(58, food.foodLook.size * 1.1);
    const count = Math.ceil(
      (radius * top.size * Math.PI * 2) / (size * (food.foodLook.look === 'segment' ? 0.62 : 1.55)),
    );
    addPieces(plating, food, ring(random, top, count, radius, size, food.foodLook.look === 'segment' ? 0.5 : 0));
  });
  if (isBaked) dust(plating, [shrunk(top, 0.7)], 'powdered-sugar');
  garnish(plating, top, { amount: 2 });
  plating.cutlery = 'fork';
};

export const BAKES = { 'tray-bake': trayBake, pie, 'tray-sweet': traySweet, 'layered-pastry': layeredPastry, tart };
