import { blend, brightness } from '../../canvas/color';
import { WEDGE } from '../../looks/cakes';
import type { Spot, Swatch } from '../../scene';
import { HUES } from '../hues';
import { ring, scatter, shrunk, within } from '../layouts';
import { swatch, type FormPlan, type Plating } from '../plating';
import { CHOCOLATE, DOUGH, WHIPPED } from '../queries';
import { dust, saffron } from '../spices';
import { addPieces, crown, decorate, garnish, mixIn, syrup, visible } from '../toppings';

const CREAM_WHITE = '#faf3e0';
const SWEET_GARNISHES = '@nut @seed coconut raisin pomegranate dried-rose sprinkles chocolate-chips nigella';

/** A cake's topping and filling, in the order that its look reads them. */
function icing(plating: Plating): Swatch[] {
  const { pantry } = plating;
  const cream = pantry.all(WHIPPED).find(({ grams }) => grams >= 100);
  const glaze = pantry.find(`${CHOCOLATE} caramel-sauce biscuit-spread jam`);
  const topping = glaze && glaze.id !== 'chocolate-chips' ? swatch(glaze) : cream && swatch(cream, CREAM_WHITE);
  if (!topping) return [];
  const isChocolate = plating.brief.color === 'dark' && glaze !== undefined;
  return cream ? [topping, swatch(cream, isChocolate ? '#6a3c24' : CREAM_WHITE)] : [topping];
}

const cake: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  plating.view = 'angled';
  const well = plating.serve('plate');
  const body = pantry.body(DOUGH);
  const extras = icing(plating);
  const isDark = brief.color === 'dark' || (brief.color === 'brown' && pantry.all('cocoa').some(({ last }) => !last));
  const color = isDark
    ? '#5c3420'
    : brief.color === 'red'
      ? '#a82428'
      : blend(plating.hue('crust', 'golden'), '#f0c870', 0.45);
  const shape = brief.shape === 'diamond' ? 'square' : (brief.shape ?? 'disc');
  const fruit = visible(plating, ['piece', 'small']).find(({ ingredient }) => ingredient.kind === 'fruit');
  if (shape === 'square') {
    const pieces = [
      [-0.36, -0.44],
      [0.44, -0.3],
      [-0.44, 0.36],
      [0.36, 0.48],
    ].map(([u, v]) => within({ ...well, turn: 0 }, u!, v!, 185, 0.35 + random.jitter(0.12)));
    plating.add('cake', body, pieces, { shape, color, extras });
    if (extras.length > 1)
      dust(
        plating,
        pieces.map((piece) => ({ ...shrunk(piece, 0.76), boxy: true })),
        'cocoa',
      );
    if (fruit)
      addPieces(
        plating,
        fruit,
        pieces.map((piece) => ({ ...piece, size: fruit.foodLook.size })),
      );
    else
      decorate(
        plating,
        pieces.map((piece) => shrunk(piece, 0.88)),
      );
  } else {
    const whole = {
      ...shrunk(well, shape === 'finger' ? 0.98 : 0.94),
      turn: shape === 'finger' ? 0.7 : Math.PI / 2 - 0.3,
    };
    plating.add('cake', body, [whole], { shape, color, extras, rise: extras.length > 1 ? 1.1 : 0.85 });
    const isOnCake = ({ x, y, size }: Spot): boolean => {
      const clearance = Math.asin(Math.min(1, Math.min(size, 60) / Math.hypot(x - whole.x, y - whole.y)));
      return Math.abs(Math.atan2(y - whole.y, x - whole.x) - whole.turn) > WEDGE + clearance;
    };
    const border = (count: number, radius: number, size: number): Spot[] =>
      shape === 'finger' ? [] : ring(random, whole, count, radius, size).filter(isOnCake);
    const piped = extras[1] && pantry.find(WHIPPED);
    if (piped)
      plating.add('morsel', piped, border(14, 0.82, 44), {
        shape: 'ball',
        finish: 'smooth',
        trim: 'pleats',
        color: extras[1]!.color,
      });
    if (fruit)
      addPieces(
        plating,
        fruit,
        [piped ? 0.56 : 0.72, 0.34].flatMap((radius) =>
          border(
            Math.round((radius * (fruit.foodLook.look === 'segment' ? 2600 : 1100)) / fruit.foodLook.size),
            radius,
            fruit.foodLook.size * 1.1,
          ),
        ),
      );
    if (extras.length === 0) dust(plating, [shrunk(whole, 0.9)], 'powdered-sugar');
    decorate(plating, shape === 'finger' ? [shrunk(whole, 0.6)] : border(11, 0.62, 100), SWEET_GARNISHES);
  }
  plating.cutlery = 'fork';
};

const pudding: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const body = pantry.body('@dairy', '@fruit');
  const color = plating.hue('sweet', 'white');
  plating.cutlery = 'spoon';
  if (brief.shape === 'dome' || brief.shape === 'disc' || brief.shape === 'square') {
    plating.view = 'angled';
    const well = plating.serve('plate');
    const caramel = pantry.find('@egg creme-caramel-powder') && pantry.find('caramel-sauce sugar');
    const sauce = caramel ?? pantry.find(`jam strawberry mixed-berries mango cocoa ${CHOCOLATE}`);
    const sauceColor = caramel ? '#b8641a' : sauce?.color;
    const top = shrunk(well, 0.72);
    if (sauce) plating.add('pool', sauce, [shrunk(well, 0.86)], { color: sauceColor });
    plating.add('cake', body, [{ ...top, turn: 0.4 }], {
      shape: brief.shape === 'square' ? 'square' : 'dome',
      color: blend(color, '#f6e2a8', 0.4),
      finish: 'smooth',
      extras: sauce ? [swatch(sauce, sauceColor)] : [],
      rise: 1.2,
    });
    mixIn(plating, shrunk(top, 0.5), { cover: 0.5, only: '@fruit' });
    decorate(plating, [top], SWEET_GARNISHES);
    crown(plating, top, 44);
    return;
  }
  const grain = pantry.find('rice wheat tapioca-pearl');
  const pastry = pantry.find('@dough @bread');
  const isWhipped = !grain && !pastry && pantry.find(`${WHIPPED} ${CHOCOLATE}`) !== undefined;
  const { side } = plating;
  const servings = [
    { x: 600 + side * 95, y: 500, size: 320, turn: 0 },
    { x: 600 - side * 335, y: 185, size: 195, turn: 0 },
    { x: 600 - side * 375, y: 715, size: 175, turn: 0 },
  ];
  for (const serving of servings) {
    const well = plating.place(pastry ? 'claypot' : 'bowl', serving);
    const area = plating.fill(isWhipped ? 'dip' : 'liquid', body, well, { color, rise: grain ? 1 : 0.3 });
    if (pastry)
      plating.add('morsel', pastry, [{ ...area, z: well.level + 6 }], {
        color: '#edc678',
        finish: brief.shape === 'threads' ? 'threads' : 'gratin',
        rise: 0.24,
      });
    else if (!isWhipped && !grain)
      plating.add('morsel', body, [shrunk(area, 0.97)], {
        color,
        finish: brightness(color) > 0.75 ? 'smooth' : 'glazed',
        rise: 0.32,
      });
    if (grain)
      plating.add('bean', grain, scatter(random, area, { count: area.size ** 2 / 170, size: 9, gap: 0 }), {
        color: blend(color, CREAM_WHITE, 0.5),
        coat: color,
      });
    dust(plating, [shrunk(area, 0.55)], 'cinnamon cocoa');
    syrup(plating, area);
    saffron(plating, area);
    decorate(plating, [area]);
    mixIn(plating, shrunk(area, 0.5), { cover: 0.7, only: '@fruit @dried-fruit' });
    garnish(plating, shrunk(area, 0.7), { only: SWEET_GARNISHES, amount: 2 });
    crown(plating, area, 44);
  }
};

const iceCream: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('bowl', 'coupe');
  const color = blend(plating.hue('sweet', 'cream'), HUES.sweet.white, 0.16);
  const body = pantry.body('ice-cream @dairy', '@fruit');
  plating.add('liquid', body, [{ ...shrunk(well, 0.7), z: well.z }], { color, rise: 0.2 });
  const scoops = [...ring(random, well, 3, 0.54, 166), within(well, 0, 0, 150)];
  plating.add(
    'morsel',
    body,
    scoops.map((scoop, index) => ({ ...scoop, z: well.z + (index === 3 ? 120 : 14) })),
    { shape: 'ball', finish: 'scooped', color, rise: 1 },
  );
  const sauce = pantry.find(`${CHOCOLATE} caramel-sauce`);
  if (sauce) plating.add('drizzle', sauce, [{ ...shrunk(well, 0.7), turn: 0.6 }]);
  mixIn(plating, well, { cover: 0.1, only: '@fruit', avoid: [shrunk(well, 0.9)] });
  garnish(plating, shrunk(well, 0.75), { only: SWEET_GARNISHES, amount: 3 });
  crown(plating, well, 48);
  plating.cutlery = 'spoon';
};

export const DESSERTS = { cake, pudding, 'ice-cream': iceCream };
