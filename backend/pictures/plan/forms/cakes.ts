import { blend } from '../../canvas/color';
import { WEDGE } from '../../looks/cakes';
import type { Spot, Swatch } from '../../scene';
import { ring, shrunk, within } from '../layouts';
import type { Ingredient } from '../pantry';
import { swatch, type FormPlan, type Plating, type Well } from '../plating';
import { CHOCOLATE, DOUGH, WHIPPED } from '../queries';
import { dust } from '../spices';
import { addPieces, decorate, visible } from '../toppings';

export const CREAM_WHITE = '#faf3e0';
export const SWEET_GARNISHES = '@nut @seed coconut raisin pomegranate dried-rose sprinkles chocolate-chips nigella';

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

/** A rolled sponge, with its cut end towards the viewer. */
function rolled(plating: Plating, well: Well, sponge: Ingredient, color: string): void {
  const { pantry } = plating;
  const cream = pantry.find(WHIPPED);
  const filling = cream ?? pantry.body(`jam ${CHOCOLATE}`);
  const bark = pantry.find(CHOCOLATE);
  const log = { ...within({ ...well, turn: 0 }, 0, 0.2, 178, 2.1), stretch: 1.85 };
  plating.add('roll', sponge, [log], {
    color,
    extras: [swatch(filling, cream && CREAM_WHITE), ...(bark ? [swatch(bark)] : [])],
  });
  dust(plating, [shrunk(log, 0.8)], 'powdered-sugar');
}

/** A cake of cream cheese is one pale mass, browned on top or covered in its fruit. */
function cheesecakeTop(plating: Plating, cheese: Ingredient): Swatch[] {
  const fruit = plating.pantry.findLast('strawberry mixed-berries jam');
  if (fruit) return [swatch(fruit)];
  return plating.brief.color === 'brown' ? [swatch(cheese, '#8a4a1c')] : [];
}

const cake: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  plating.view = 'angled';
  const well = plating.serve('plate');
  const body = pantry.body(DOUGH);
  const cheese = pantry.all('cream-cheese').find(({ grams }) => grams > body.grams * 2);
  const extras = cheese ? cheesecakeTop(plating, cheese) : icing(plating);
  const isDark = brief.color === 'dark' || (brief.color === 'brown' && pantry.all('cocoa').some(({ last }) => !last));
  const color = cheese
    ? '#f6e0a8'
    : isDark
      ? '#5c3420'
      : brief.color === 'red'
        ? '#a82428'
        : blend(plating.hue('crust', 'golden'), '#f0c870', 0.45);
  const shape = brief.shape === 'diamond' ? 'square' : (brief.shape ?? 'disc');
  const fruit = visible(plating, ['piece', 'small']).find(({ ingredient }) => ingredient.kind === 'fruit');
  if (shape === 'spiral') {
    rolled(plating, well, body, color);
  } else if (shape === 'dome' || shape === 'ball') {
    const cakes = ring(
      random,
      well,
      shape === 'ball' ? 5 : 3,
      shape === 'ball' ? 0.6 : 0.52,
      shape === 'ball' ? 125 : 160,
    );
    plating.add('cake', body, cakes, { shape: 'ball', color });
    dust(
      plating,
      cakes.map((spot) => shrunk(spot, 0.8)),
      'powdered-sugar',
    );
    decorate(plating, cakes, SWEET_GARNISHES);
  } else if (shape === 'square') {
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
    plating.add('cake', body, [whole], {
      shape,
      color,
      extras,
      rise: extras.length > 1 ? 1.1 : 0.85,
      finish: cheese && brief.color === 'cream' ? 'smooth' : undefined,
    });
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

export const CAKES = { cake };
