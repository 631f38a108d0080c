import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import type { Cuisine } from '@core/recipe/vocabulary';

import { buildBrief, buildRecipe } from '../catalog/build-recipe';
import { parseRecipeFile, type RecipeFile } from '../catalog/recipe-file';
import type { Publishable } from '../publish/rows';

export type Fields = Record<string, unknown>;

export const SOUP_STEPS: Fields[] = [
  {
    do: 'نشوّح البصل في الزيت 5 دقائق.',
    add: ['onion 1 (مفرومة)', 'olive-oil 2 tbsp'],
    timer: 5,
    skill: ['saute'],
    cue: 'يذبل.',
  },
  {
    do: 'نضيف الجزر والماء والملح ونطبخها 20 دقيقة.',
    add: ['carrot 500 g', 'water 1 l', 'salt 1 tsp'],
    timer: 20,
    cue: 'يلين الجزر.',
  },
];

/** A file that passes every check, with `fields` put over it. */
export function recipeYaml(fields: Fields = {}): string {
  return stringify({
    title: 'حساء البيت',
    aliases: ['House Soup'],
    about: 'حساء خفيف.',
    course: 'soup',
    serves: 4,
    minutes: { prep: 10, cook: 25 },
    picture: 'soup orange',
    steps: SOUP_STEPS,
    ...fields,
  });
}

export function writtenRecipe(fields: Fields = {}): RecipeFile {
  const parsed = parseRecipeFile(recipeYaml(fields));
  if ('faults' in parsed) throw new Error(JSON.stringify(parsed.faults));
  return parsed.written;
}

export function dish(id: string, fields: Fields = {}, cuisine: Cuisine = 'yemeni'): Publishable {
  const written = writtenRecipe(fields);
  return { recipe: buildRecipe(id, cuisine, written), brief: buildBrief(id, cuisine, written) };
}

/** Call at the top of a test file. Gives a maker of empty folders, which are removed after the file's tests. */
export function temporaryFolders(): () => string {
  const root = mkdtempSync(path.join(tmpdir(), 'recipe-guide-'));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  return () => mkdtempSync(path.join(root, 'case-'));
}

/** Writes files by their paths under `folder`, and gives the folder. */
export function writeFiles(folder: string, files: Record<string, string | Buffer>): string {
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}
