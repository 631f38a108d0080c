import { recipeSchema } from '@core/recipe/schema';

import { recipeYaml, temporaryFolders, writeFiles, type Fields } from '../testing/recipes';
import { loadCatalog, type Catalog } from './load';
import { formatStats } from './stats';

const newFolder = temporaryFolders();

function load(source: string, name: string = 'yemeni/soup'): Catalog {
  return loadCatalog(writeFiles(newFolder(), { [`recipes/${name}.yaml`]: source }));
}

function adding(...add: unknown[]): string {
  return recipeYaml({ steps: [{ do: 'نخلط.', add }] });
}

test('a file becomes a recipe and a picture brief', () => {
  const steps: Fields[] = [
    { do: 'نخلط.', group: 'للتتبيلة', add: ['garlic 3 (مهروس)', 'soy-sauce 2 tbsp'], wait: 720 },
    { do: 'نقلي.', add: ['butter 100 g or olive-oil 80 ml or ghee', 'almond 40 g optional'], timer: 1.5, skill: ['deep-fry'] },
  ];
  const { recipe, brief } = load(recipeYaml({ steps })).entries[0]!;

  expect(recipeSchema.parse(recipe)).toMatchObject({
    id: 'soup',
    cuisine: 'yemeni',
    difficulty: 'intermediate',
    allergens: ['gluten', 'nuts', 'dairy', 'soy'],
    dependsOnBrand: ['gluten'],
    ingredients: [
      { id: 'i1', amount: 3, unit: 'piece', countedAs: 'فص', note: 'مهروس', group: 'للتتبيلة' },
      { id: 'i2', allergenTags: ['gluten', 'soy'], dependsOnBrand: ['gluten'] },
      {
        id: 'i3',
        group: 'للتتبيلة',
        swaps: [
          { foodId: 'olive-oil', amount: 80, unit: 'ml', allergenTags: [] },
          { foodId: 'ghee', amount: 100, unit: 'g', allergenTags: ['dairy'] },
        ],
      },
      { id: 'i4', optional: true },
    ],
    steps: [
      { index: 0, timerSeconds: null, ingredientIds: ['i1', 'i2'] },
      { index: 1, timerSeconds: 90, ingredientIds: ['i3', 'i4'] },
    ],
  });
  expect(brief).toMatchObject({
    form: 'soup',
    color: 'orange',
    foods: [
      { id: 'garlic', last: false },
      { id: 'soy-sauce' },
      { id: 'butter', grams: 100, last: true },
      { id: 'almond', grams: 40, optional: true },
    ],
  });
  expect(brief.foods.filter(({ optional }) => optional)).toHaveLength(1);
});

test.each([
  ['salt', { amount: null, unit: 'to_taste' }],
  ['saffron pinch', { amount: null, unit: 'pinch' }],
  ['flour 2.5 cup', { amount: 2.5, unit: 'cup' }],
  ['milk 200 ml (دافئ) or water', { note: 'دافئ', swaps: [{ foodId: 'water', amount: 200 }] }],
])('reads the ingredient "%s"', (line, expected) => {
  expect(load(adding(line)).entries[0]?.recipe.ingredients).toMatchObject([expected]);
});

test.each([
  ['a misspelt food', adding('salt', 'tomatoe 2'), 'step 1.add 2', /near: tomato/],
  ['an unknown swap', adding('salt or zzz'), 'step 1.add 1', /unknown food "zzz"/],
  ['an unknown unit', adding('flour 2 lb'), 'step 1.add 1', /cannot read/],
  ['a zero amount', adding('flour 0 g'), 'step 1.add 1', /cannot read/],
  ['half a note', adding('onion 1 (مفرومة'), 'step 1.add 1', /Latin comma/],
  ['no ingredients', adding(), 'steps', /no step adds/],
  ['an unknown skill', recipeYaml({ steps: [{ do: 'نخلط.', add: ['salt'], skill: ['sautee'] }] }), 'step 1.skill 1', /near: saute/],
  ['an unknown form', recipeYaml({ picture: 'soups' }), 'picture', /near: soup/],
  ['two colours', recipeYaml({ picture: 'soup red green' }), 'picture', /"green"/],
  ['no English name', recipeYaml({ aliases: ['حساء'] }), 'aliases', /English/],
  ['a missing field', recipeYaml({ serves: undefined }), 'serves', /is missing/],
  ['a chosen level', recipeYaml({ difficulty: 'beginner' }), 'file', /difficulty/],
  ['broken YAML', 'title: a: b\n', 'yaml', /line 1/],
])('locates %s', (_name, source, field, message) => {
  expect(load(source).problems).toEqual([
    { file: expect.stringMatching(/soup\.yaml$/), field, message: expect.stringMatching(message) },
  ]);
});

test.each([
  ['french/soup', 'cuisine'],
  ['yemeni/My Soup', 'id'],
  ['yemeni/updated', 'id'],
])('refuses the path %s', (name, field) => {
  expect(load(recipeYaml(), name).problems).toMatchObject([{ field }]);
});

test('the stats count what a cook keeps', () => {
  const recipes = [adding('egg 2'), adding('salt')].map((source) => load(source).entries[0]!.recipe);
  const kept = formatStats(recipes).split('kept without')[1];
  expect(kept?.replace(/ +/g, ' ')).toContain('yemeni 2 2 2 2 1 2 2 2 2 1');
});
