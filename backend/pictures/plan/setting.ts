import { FORESHORTENING } from '../canvas/angle';
import { contrast } from '../canvas/color';
import { outward } from '../canvas/maths';
import type { Cloth, Spot, Surface } from '../scene';
import { VESSEL_SHAPES } from '../table/vessel-shapes';
import { scatter } from './layouts';
import { matches } from './pantry';
import type { Plating } from './plating';
import { RAW_FOODS, SIDE_DISHES } from './props';
import { addPieces, visible } from './toppings';

const TABLE: Spot = { x: 600, y: 450, size: 450, turn: 0, stretch: 1.3, boxy: true };

function isClear(plating: Plating, place: Spot): boolean {
  return plating.vessels.every(
    ({ spot }) =>
      outward(spot, (place.x - spot.x) / spot.size, (place.y - spot.y) / spot.size) > 1 + place.size / spot.size,
  );
}

/** A few nuts or bits of herb that missed the plate, on the side that has no cloth to hide them. */
function strays(plating: Plating): void {
  const foods = visible(plating, ['garnish']).filter(({ ingredient }) =>
    matches(ingredient, '@nut @herb pomegranate dried-rose'),
  );
  for (const food of foods.slice(0, 2)) {
    const { size } = food.foodLook;
    const spots = scatter(plating.random, TABLE, { count: size > 15 ? 16 : 40, size, from: 0.6, gap: 3 });
    addPieces(
      plating,
      food,
      spots.filter(
        (spot) => isClear(plating, { ...spot, size: size * 2 }) && spot.x * plating.side < 600 * plating.side,
      ),
    );
  }
}

/** The cuisine's tables that the main vessel stands out against: a board is lost on wood, and a slate on charcoal. */
export function surfacesFor({ style, vessels }: Plating): Surface[] {
  const body = vessels[0]?.glaze.body;
  const unlike = style.surfaces.filter(({ colors }) => !body || contrast(colors[1]!, body) > 0.16);
  return unlike.length > 0 ? unlike : style.surfaces;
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
  const first = Math.floor(random.next() * RAW_FOODS.length);
  const waiting = [...SIDE_DISHES, ...RAW_FOODS.slice(first), ...RAW_FOODS.slice(0, first)];
  for (const corner of corners.filter((place) => isClear(plating, place))) {
    while (waiting.length > 0 && !waiting.shift()!(plating, corner));
  }
  if (view === 'above') strays(plating);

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
