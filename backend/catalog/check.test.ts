import path from 'node:path';

import { recipeYaml, SOUP_STEPS, temporaryFolders, writeFiles, type Fields } from '../testing/recipes';
import { checkCatalog } from './check';
import { checkReference } from './reference-check';

const newFolder = temporaryFolders();
const SALAD = { title: 'سلطة', steps: [{ do: 'نقطّع الخيار.', add: ['cucumber 4'] }] };

/** The problems of yemeni/soup.yaml when it is checked alone beside these files. */
function problemsBeside(others: Record<string, string>): string[] {
  const folder = newFolder();
  writeFiles(path.join(folder, 'recipes'), { 'yemeni/soup.yaml': recipeYaml(), ...others });
  const { problems } = checkCatalog(folder, [path.join(folder, 'recipes/yemeni/soup.yaml')]);
  return problems.map(({ field, message }) => `${field}: ${message}`);
}

const retold = SOUP_STEPS.map((step, index) => ({ ...step, do: ['نذبّل كل شيء معًا.', 'نغمره ثم نغليه.'][index] }));
const padded = [...SOUP_STEPS, { do: 'نضيف الكمون.', add: ['cumin 1 tsp'] }];

test.each<[string, Record<string, string>, string[]]>([
  ['another dish', { 'saudi/salad.yaml': recipeYaml(SALAD) }, []],
  ["another's broken file", { 'saudi/broken.yaml': 'title: [' }, []],
  ['the same foods cooked otherwise', { 'saudi/other.yaml': recipeYaml({ title: 'آخر', steps: retold }) }, []],
  ['its id', { 'saudi/soup.yaml': recipeYaml(SALAD) }, ['id: is also the id of saudi/soup.yaml']],
  [
    'its title, spelt otherwise',
    { 'saudi/salad.yaml': recipeYaml({ ...SALAD, title: 'حِساء بيت' }) },
    ['title: is also the title of saudi/salad.yaml'],
  ],
  ['a near copy', { 'saudi/copy.yaml': recipeYaml({ title: 'آخر', steps: padded }) }, ['steps: a near copy of saudi/copy.yaml']],
  ['a photo with no credit', { 'yemeni/soup.jpg': '' }, ['credit: a photo needs its credit']],
])('a recipe beside %s', (_name, others, expected) => {
  expect(problemsBeside(others)).toEqual(expected);
});

describe('the dictionary and the glossary', () => {
  const food = (id: string, fields: Fields = {}): Fields => ({ id, name: id, category: 'pantry', kind: 'grain', ...fields });

  function faultyFields(foods: Fields[] | string, techniques: Fields[] = []): string[] {
    const folder = writeFiles(newFolder(), {
      'ingredients/foods.json': typeof foods === 'string' ? foods : JSON.stringify(foods),
      'techniques.json': JSON.stringify(techniques),
    });
    return checkReference(folder, [...foods]).map(({ field }) => field);
  }

  test.each<[string, Fields[] | string, string[]]>([
    ['sound entries', [food('a'), food('b', { family: 'a', swaps: ['a'] })], []],
    ['broken JSON', '[{', ['file']],
    ['an unknown allergen', [food('a', { allergens: ['milk'] })], ['a.allergens 1']],
    ['a repeated id', [food('a'), food('a')], ['a.id']],
    ['a name in two entries', [food('a', { name: 'أرز' }), food('b', { names: ['ارز'] })], ['b.names']],
    ['a dangling family', [food('a', { family: 'z' })], ['a.family']],
    ['a circular family', [food('a', { family: 'b' }), food('b', { family: 'a' })], ['a.family', 'b.family']],
    ['a dangling swap', [food('a', { swaps: ['z'] })], ['a.swaps']],
  ])('%s', (_name, foods, expected) => {
    expect(faultyFields(foods)).toEqual(expected);
  });

  test('an entry that the code does not import', () => {
    const folder = writeFiles(newFolder(), { 'ingredients/a.json': JSON.stringify([food('a', { maybe: ['soy'] })]) });
    expect(checkReference(folder, [food('a')])).toMatchObject([{ field: 'a' }]);
  });

  test('a technique with an unknown level', () => {
    const technique = { id: 'chop', name: 'أ', level: 'easy', heat: false, how: 'ب', mistake: 'ج' };
    expect(faultyFields([], [technique])).toEqual(['chop.level']);
  });
});
