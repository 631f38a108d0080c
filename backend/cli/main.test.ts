import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { PROBLEMS } from '@core/import/problems';
import { MAX_IMPORT_BYTES } from '@core/own/imported';
import { recipeSchema } from '@core/recipe/schema';

import { runCatalog } from '../testing/processes';
import { recipeYaml, temporaryFolders, writeFiles } from '../testing/recipes';

const newFolder = temporaryFolders();

function workplace(soup: string): { CATALOG_DIR: string; DATA_DIR: string } {
  const files = { 'recipes/yemeni/soup.yaml': soup };
  return { CATALOG_DIR: writeFiles(newFolder(), files), DATA_DIR: newFolder() };
}

test('check names the file and the field, and publish refuses the same', () => {
  const variables = workplace(recipeYaml({ serves: 0 }));
  const line = expect.stringContaining('soup.yaml: serves: ');
  expect(runCatalog(['check'], variables)).toMatchObject({ status: 1, stdout: line });
  expect(runCatalog(['publish'], variables)).toMatchObject({ status: 1, stderr: line });
  expect(readdirSync(variables.DATA_DIR)).toEqual([]);
});

test('publish paints only what is missing, and export gives what was published', () => {
  const variables = workplace(recipeYaml());
  const first = runCatalog(['publish'], variables);
  expect(first).toMatchObject({ status: 0, stderr: expect.stringContaining('2/2') });

  const cards = path.join(variables.DATA_DIR, 'media/card');
  rmSync(cards, { recursive: true });
  expect(runCatalog(['publish'], variables)).toMatchObject({
    stdout: expect.stringContaining('1 unchanged'),
    stderr: expect.stringContaining('1/1'),
  });

  const recipe = recipeSchema.parse(JSON.parse(runCatalog(['export'], variables).stdout));
  expect(first.stdout).toContain(recipe.updatedAt);
  expect(readdirSync(cards)).toEqual([path.basename(recipe.thumbUrl!)]);
});

test('lines answers each line with one line, scaled on request', () => {
  const { stdout } = runCatalog(['lines', '--from', '4', '--to', '8'], {}, '200 غرام طحينة\r\n\nملح\n');
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    [{ amount: 200, unit: 'g', allergenTags: ['sesame'], recognised: true, scaled: { amount: 400, unit: 'g' } }],
    [],
    [{ amount: null }],
  ]);
  expect(runCatalog(['lines', '--from', '4'])).toMatchObject({ status: 1, stderr: expect.stringContaining('--to') });
});

test('read answers for every file, also after one that is too large or missing', () => {
  const folder = writeFiles(newFolder(), {
    'large.txt': Buffer.alloc(MAX_IMPORT_BYTES + 1),
    'eggs.txt': 'بيض مقلي\nالمكونات\n3 بيضات\nطريقة التحضير\nنقلي البيض.',
  });
  const files = ['large.txt', 'missing.txt', 'eggs.txt'].map((name) => path.join(folder, name));
  expect(
    runCatalog(['read', ...files])
      .stdout.trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: files[0], errors: [PROBLEMS.tooLarge] },
    { file: files[1], errors: [{ field: 'file' }] },
    { file: files[2], recipe: { title: 'بيض مقلي', ingredients: [{ amount: 3, allergenTags: ['eggs'] }] } },
  ]);
});
