import fc from 'fast-check';

import { FOODS, foodById, FOOD_KINDS } from '@core/foods/dictionary';
import { COLOR_HINTS, PICTURE_FORMS, SHAPE_HINTS, type PictureBrief } from '@core/recipe/picture-forms';
import { CUISINES } from '@core/recipe/vocabulary';

import type { LookName } from '../looks';
import type { Scene } from '../scene';
import { planScene } from '.';
import { NAMED_FOODS } from './food-looks';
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
  swirl: queries.CREAM,
  noriBand: 'nori',
  citrus: '@fruit',
  strawberry: 'strawberry',
  mushroom: 'mushroom',
  tomatoSlice: 'tomato',
  iceCube: 'ice',
};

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
