import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import type { Recipe } from '@core/recipe/schema';

import { ROOT, runCatalog, serverProcesses } from './testing/processes';
import { recipeYaml, temporaryFolders, writeFiles } from './testing/recipes';

const newFolder = temporaryFolders();
const startServer = serverProcesses();

const soupFor = (serves: number) => ({ 'recipes/yemeni/soup.yaml': recipeYaml({ serves }) });

/** Builds the package around a catalogue of one recipe, and gives its command. */
function release(serves: number): string {
  const folder = newFolder();
  const filter = (file: string) => file !== path.join(ROOT, 'catalog/recipes');
  for (const name of ['package.json', 'tsconfig.json', 'scripts', 'backend', 'core', 'catalog']) {
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true, filter });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  writeFiles(path.join(folder, 'catalog'), soupFor(serves));
  execFileSync(process.execPath, ['scripts/build-server.mjs'], { cwd: folder, stdio: 'pipe' });
  return path.join(folder, 'dist/server/recipe-guide.js');
}

test("an upgrade serves its corrected recipe, and a restart keeps an editor's", async () => {
  const DATA_DIR = newFolder();
  const servedBy = async (command: string) => {
    const server = await startServer({ DATA_DIR }, [command, '--no-web']);
    const recipe = (await (await fetch(`${server.url}/recipes/soup`)).json()) as Recipe;
    await server.stop();
    return recipe.baseServings;
  };
  expect(await servedBy(release(4))).toBe(4);

  const upgrade = release(6);
  expect(await servedBy(upgrade)).toBe(6);

  runCatalog(['publish', '--no-paint'], { DATA_DIR, CATALOG_DIR: writeFiles(newFolder(), soupFor(5)) });
  expect(await servedBy(upgrade)).toBe(5);
});
