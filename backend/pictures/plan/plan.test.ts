import fc from 'fast-check';

import { FOODS, foodById, FOOD_KINDS } from '@core/foods/dictionary';
import { COLOR_HINTS, PICTURE_FORMS, SHAPE_HINTS, type PictureBrief } from '@core/recipe/picture-forms';
import { CUISINES } from '@core/recipe/vocabulary';

import type { LookName } from '../looks';
import type { Scene } from '../scene';
import { planScene } from '.';
import { NAMED_FOODS } from './food-looks';
import { distance } from './layouts';
import { matches, Pantry } from './pantry';
import * as queries from './queries';

const RUNS = { seed: 20270106, numRuns: 200 };

/** Half of the foods are ones that plans ask for by name, or most briefs would only reach the fallbacks. */
const NAMED_IDS = [...NAMED_FOODS, ...Object.values(queries).flatMap((query) => query.split(' '))].filter(
  (term) => !term.startsWith('@'),
);

const briefs: fc.Arbitrary<PictureBrief> = fc.record(
  {
    recipeId: fc.string(),
    cuisine: fc.constantFrom(...CUISINES, 'unheard-of'),
    form: fc.constantFrom(...PICTURE_FORMS),
    color: fc.constantFrom(...COLOR_HINTS),
    shape: fc.constantFrom(...SHAPE_HINTS),
    foods: fc.array(
      fc.record({
        id: fc.oneof(
          fc.constantFrom(...FOODS.map((food) => food.id)),
          fc.constantFrom(...NAMED_IDS, 'egg', 'flour', 'unheard-of'),
        ),
        grams: fc.integer({ min: 0, max: 1500 }),
        last: fc.boolean(),
        optional: fc.constantFrom(false, false, true),
      }),
      { maxLength: 16, size: 'max' },
    ),
  },
  { requiredKeys: ['recipeId', 'cuisine', 'form', 'foods'] },
);

/** Looks that a viewer would take for one particular food, with the foods that they may stand for. */
const TELLTALES: Partial<Record<LookName, string>> = {
  friedEgg: '@egg',
  boiledEgg: '@egg',
  shrimp: '@seafood',
  shell: '@seafood',
  fish: '@fish',
  fillet: '@fish',
  almond: '@nut',
  walnut: '@nut',
  cashew: '@nut',
  chickpea: 'chickpea',
  melt: '@cheese bechamel',
  swirl: `${queries.CREAM} @fat tahini`,
  crab: 'crab',
  cob: 'corn-on-the-cob',
  noriBand: 'nori',
  citrus: '@fruit',
  strawberry: 'strawberry',
  mushroom: 'mushroom',
  tomatoSlice: 'tomato',
  iceCube: 'ice',
};

/** Looks that make up the bulk of a dish. */
const BODIES: LookName[] = [
  'grains',
  'liquid',
  'broth',
  'sauce',
  'dip',
  'mash',
  'bed',
  'strands',
  'morsel',
  'cake',
  'roll',
  'stack',
  'chunk',
  'leg',
  'drumstick',
  'bird',
  'shank',
  'slab',
  'fish',
  'fillet',
  'shrimp',
];

function paintedFoods(scene: Scene): string[] {
  return scene.parts.flatMap((part) => [part.food, ...(part.extras ?? []).map((extra) => extra.food)]);
}

function briefOf(form: PictureBrief['form'], ids: string[], recipeId = 'dish'): PictureBrief {
  return {
    recipeId,
    cuisine: 'levantine',
    form,
    foods: ids.map((id, index) => ({ id, grams: 600 / (index + 1), last: false })),
  };
}

describe('planScene', () => {
  it('paints only foods that the recipe has', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const own = new Set(brief.foods.map((food) => food.id));
        expect(paintedFoods(planScene(brief)).filter((food) => !own.has(food))).toEqual([]);
      }),
      RUNS,
    );
  });

  it('never draws one food in the likeness of another', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const pantry = new Pantry(brief.foods);
        const impostors = planScene(brief).parts.filter(({ look, food }) => {
          const allowed = TELLTALES[look];
          return (
            allowed &&
            !matches(
              pantry.ingredients.find(({ id }) => id === food)!,
              allowed,
            )
          );
        });
        expect(impostors.map(({ look, food }) => `${food} as ${look}`)).toEqual([]);
      }),
      RUNS,
    );
  });

  it('never makes the body of a dish of an optional food', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const needed = new Set(brief.foods.filter(({ optional }) => !optional).map(({ id }) => id));
        const { parts, vessels } = planScene(brief);
        const dish = vessels[0]!.spot;
        const bodies = parts.filter(
          ({ look, spots }) => BODIES.includes(look) && spots.some((spot) => distance(spot, dish) < dish.size),
        );
        expect(bodies.filter(({ food }) => !needed.has(food)).map(({ look, food }) => `${food} as ${look}`)).toEqual(
          [],
        );
      }),
      RUNS,
    );
  });

  it('garnishes with optional nuts, serves optional bread alongside, and leaves optional meat out', () => {
    const brief = briefOf('stew', ['potato', 'tomato']);
    const extras = ['almond', 'pita', 'lamb'].map((id) => ({ id, grams: 900, last: false, optional: true }));
    const painted = paintedFoods(planScene({ ...brief, foods: [...brief.foods, ...extras] }));
    expect(new Set(painted)).toEqual(new Set(['potato', 'tomato', 'almond', 'pita']));
  });

  it.each([
    ['threads', 'red', 'curd'],
    ['disc', 'yellow', 'friedEgg'],
    ['oval', 'brown', 'boiledEgg'],
  ] as const)('draws eggs of the shape %s, in a %s dish, as %s', (shape, color, look) => {
    const { parts } = planScene({ ...briefOf('eggs', ['egg', 'tomato']), shape, color });
    expect(new Set(parts.filter(({ food }) => food === 'egg').map((part) => part.look))).toEqual(new Set([look]));
  });

  it('puts every piece at a real place, in a real colour', () => {
    fc.assert(
      fc.property(briefs, (brief) => {
        const { parts } = planScene(brief);
        const isPlaced = parts.every(({ spots }) =>
          spots.every(({ x, y, size, turn }) => Number.isFinite(x + y + turn) && size > 0),
        );
        expect(isPlaced).toBe(true);
        expect(parts.filter(({ color }) => !/^#[0-9a-f]{6}$/i.test(color))).toEqual([]);
      }),
      RUNS,
    );
  });

  it('shows nuts on a rice platter only when the recipe has them', () => {
    const foods = ['chicken', 'basmati-rice'];
    expect(new Set(paintedFoods(planScene(briefOf('rice-platter', foods))))).toEqual(new Set(foods));
    expect(paintedFoods(planScene(briefOf('rice-platter', [...foods, 'almond'])))).toContain('almond');
  });

  it('sets a different table for neighbouring recipes', () => {
    const tables = Array.from({ length: 20 }, (_, index) => {
      const { surface, vessels, cloth } = planScene(briefOf('stew', ['lamb', 'tomato'], `stew-${index}`));
      return JSON.stringify([surface, vessels[0]?.name, vessels[0]?.glaze.body, cloth?.color]);
    });
    expect(new Set(tables).size).toBeGreaterThanOrEqual(17);
  });

  it('names only foods and kinds that the dictionary has', () => {
    const kinds = NAMED_FOODS.filter((term) => term.startsWith('@')).map((term) => term.slice(1));
    expect(NAMED_IDS.filter((id) => !foodById(id))).toEqual([]);
    expect(FOOD_KINDS).toEqual(expect.arrayContaining(kinds));
  });
});
