import { blend } from '../canvas/color';
import type { LookName } from '../looks';
import type { Spot } from '../scene';
import { lookOf, type FoodLook, type Role } from './food-looks';
import { scatter, shrunk, within } from './layouts';
import { matches, type Ingredient, type Query } from './pantry';
import type { Plating } from './plating';
import { CITRUS, SYRUP } from './queries';

const MOST_PIECES = 900;
/** These cover far less than a circle of their size, so it takes more of them. */
const THIN_LOOKS: LookName[] = ['baton', 'shred', 'strip', 'sliver', 'pod'];

export interface Mix {
  /** How many times over the pieces cover the area. */
  cover: number;
  roles?: Role[];
  state?: 'raw' | 'cooked';
  coat?: string;
  /** Multiplies the size of the larger pieces. */
  scale?: number;
  avoid?: readonly Spot[];
  only?: Query;
  except?: Query;
}

interface Visible {
  ingredient: Ingredient;
  foodLook: FoodLook;
}

/** The recipe's foods that show as loose pieces in one of these roles, heaviest first. Garnishes may be optional. */
export function visible(plating: Plating, roles: Role[], state: 'raw' | 'cooked' = 'cooked'): Visible[] {
  const { ingredients } = roles.includes('garnish') ? plating.garnishes : plating.pantry;
  return ingredients.flatMap((ingredient) => {
    const foodLook = lookOf(ingredient, state);
    return foodLook && roles.includes(foodLook.role) ? [{ ingredient, foodLook }] : [];
  });
}

export function addPieces(plating: Plating, { ingredient, foodLook }: Visible, spots: Spot[], coat?: string): void {
  const { role: _role, size: _size, look, ...styling } = foodLook;
  plating.add(look, ingredient, spots, { ...styling, coat });
}

/** Strews the recipe's meat, vegetables and pulses over an area, each in proportion to its weight. */
export function mixIn(plating: Plating, area: Spot, mix: Mix): void {
  const { cover, roles = ['meat', 'piece', 'small'], state, coat, scale = 1, avoid, only, except } = mix;
  const foods = visible(plating, roles, state)
    .filter(({ ingredient }) => (!only || matches(ingredient, only)) && !(except && matches(ingredient, except)))
    .slice(0, 7);
  // Tomato cooks down, so little of its weight is left as pieces.
  const weight = ({ ingredient, foodLook }: Visible): number =>
    (ingredient.grams + 5) ** 0.75 *
    (state !== 'raw' && foodLook.role === 'small' && matches(ingredient, 'tomato') ? 0.12 : 1);
  const total = Math.max(
    foods.reduce((sum, food) => sum + weight(food), 0),
    coat ? 70 : 1,
  );
  const room = area.size ** 2 * (area.stretch ?? 1) * cover;
  const rounds = Math.ceil(cover * 1.4);
  const taken = [...(avoid ?? [])];
  const order: Role[] = coat ? ['meat', 'piece', 'small'] : ['piece', 'small', 'meat'];
  const layered = order.flatMap((role) => foods.filter(({ foodLook }) => foodLook.role === role));
  for (let round = 0; round < rounds; round++) {
    for (const food of layered) {
      const size = food.foodLook.size * (food.foodLook.size > 25 ? scale : 1);
      const isThin = THIN_LOOKS.includes(food.foodLook.look);
      const count =
        Math.min(MOST_PIECES, Math.ceil((room * weight(food) * (isThin ? 2.4 : 1)) / total / size ** 2)) / rounds;
      const spots = scatter(plating.random, area, {
        count,
        size,
        to: 1 - round * 0.05,
        gap: isThin ? 0.6 : 1.5,
        avoid: coat ? taken : avoid,
      });
      if (size > 25 && !isThin) taken.push(...spots);
      addPieces(plating, food, spots, coat);
    }
  }
}

export interface Garnishing {
  /** 1 is a usual sprinkling. */
  amount?: number;
  only?: Query;
  except?: Query;
  from?: number;
}

/** Sprinkles the recipe's herbs, nuts and seeds, those that go in last before the others. */
export function garnish(plating: Plating, area: Spot, { amount = 1, only, except, from }: Garnishing = {}): void {
  const foods = visible(plating, ['garnish'])
    .filter(({ ingredient }) => (!only || matches(ingredient, only)) && !(except && matches(ingredient, except)))
    .sort((first, second) => Number(second.ingredient.last) - Number(first.ingredient.last))
    .slice(0, 4);
  const room = (area.size / 350) ** 2 * (area.stretch ?? 1) * amount;
  for (const food of foods) {
    const { size, look } = food.foodLook;
    const isGrated = look === 'shred' || look === 'sliver';
    const usual = look === 'leaf' ? 7 : look === 'ring' ? 170 / size : isGrated ? 2200 / size : 5200 / size ** 1.8;
    const count = Math.ceil((usual * room) / Math.sqrt(Math.max(1, foods.length - 1)));
    addPieces(plating, food, scatter(plating.random, area, { count, size, from, to: 0.9, gap: isGrated ? 0 : 1.3 }));
  }
}

/** A sprig of the recipe's fresh herb. */
export function crown(plating: Plating, at: Spot, size = 62): void {
  const herb = plating.garnishes.find('basil mint', 'parsley cilantro');
  if (!herb) return;
  const broad = matches(herb, 'basil mint');
  const spot = within(at, plating.random.jitter(0.08), plating.random.jitter(0.08), size, plating.random.angle());
  const spots = broad ? [{ ...spot, size: size * 1.4 }] : [spot, { ...spot, turn: spot.turn + 2.9, size: size * 0.8 }];
  plating.add(broad ? 'rosette' : 'sprig', herb, spots, { color: '#478424' });
}

export function citrusColor(ingredient: Ingredient): string {
  return matches(ingredient, 'lime lime-juice')
    ? '#8cb83a'
    : matches(ingredient, 'orange orange-juice')
      ? '#f5921e'
      : '#e6bc24';
}

/** Wedges or slices of the recipe's lemon, at the edge of the dish. */
export function citrus(plating: Plating, area: Spot, count = 2): void {
  const lemon = plating.garnishes.find(CITRUS);
  if (!lemon) return;
  const start = plating.random.pick([0.75, 2.3, 3.9, 5.4]);
  const spots = Array.from({ length: count }, (_, index) => {
    const angle = start + index * 0.36;
    return within(area, Math.cos(angle) * 0.8 * (area.stretch ?? 1), Math.sin(angle) * 0.8, 70, angle + 0.7);
  });
  plating.add(plating.random.pick(['wedge', 'citrus']), lemon, spots, { color: citrusColor(lemon) });
}

/** Drops of the recipe's oil or ghee. */
export function oilDrops(plating: Plating, area: Spot, color?: string): void {
  const fat = plating.garnishes.find('olive-oil ghee butter chili-oil sesame-oil');
  if (!fat) return;
  const spots = [16, 7].flatMap((size) =>
    scatter(plating.random, area, { count: 170 / size, size, from: 0.2, to: 0.85, gap: 3 }),
  );
  plating.add('pool', fat, spots, { color: color ?? '#dcae22' });
}

/** Onions fried brown, where the recipe has enough of them to spare some for the top. */
export function friedOnions(plating: Plating, area: Spot, count: number): void {
  const onion = plating.pantry.all('onion').find(({ id, grams }) => id !== 'green-onion' && grams >= 280);
  if (onion)
    plating.add('sliver', onion, scatter(plating.random, area, { count, size: 30, gap: 0 }), { color: '#8a4616' });
}

/** Slices of garlic fried golden, where the recipe has a good deal of it. */
export function garlicChips(plating: Plating, area: Spot): void {
  const garlic = plating.pantry.all('garlic').find(({ id, grams }) => id === 'garlic' && grams >= 20);
  if (garlic)
    plating.add('lentil', garlic, scatter(plating.random, area, { count: 46, size: 10, to: 0.7 }), {
      color: '#dca650',
    });
}

export function syrup(plating: Plating, area: Spot): void {
  const sweetener = plating.garnishes.findLast(SYRUP);
  if (sweetener && sweetener.id !== 'sugar-syrup')
    plating.add('drizzle', sweetener, [{ ...shrunk(area, 0.8), turn: 0.6 }], {
      color: blend(sweetener.color, '#8a4410', 0.3),
    });
}

/** A nut on each piece, or a pinch of chopped ones or seeds. */
export function decorate(
  plating: Plating,
  pieces: Spot[],
  only: Query = '@nut @seed coconut nigella sprinkles chocolate-chips',
): void {
  const foods = visible(plating, ['garnish']).filter(({ ingredient }) => matches(ingredient, only));
  const food = foods.find(({ ingredient }) => ingredient.last || ingredient.id === 'pistachio') ?? foods[0];
  if (!food) return;
  const { size, look } = food.foodLook;
  const isCrusted = size <= 12 && food.ingredient.grams >= 80;
  const spots = pieces.flatMap((piece) => {
    if (size > 12 && piece.size < 150) return [{ ...piece, z: undefined, size: size * 1.15 }];
    const spread = look === 'crumb' ? 0.42 : isCrusted ? 0.9 : 0.62;
    const count = Math.min(
      260,
      (piece.size * spread) ** 2 / size ** 2 / (look === 'crumb' ? 1.3 : size > 12 ? 6 : isCrusted ? 1.2 : 3),
    );
    const coarse = scatter(plating.random, shrunk(piece, spread), { count, size: size * 0.85, gap: size > 12 ? 2 : 0 });
    if (look !== 'crumb') return coarse;
    return [
      ...scatter(plating.random, shrunk(piece, spread * 1.15), { count: count * 3, size: 3.4, gap: 0 }),
      ...coarse,
    ];
  });
  addPieces(plating, food, spots);
}
