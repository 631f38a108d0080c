import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { PictureBrief } from '@core/recipe/picture-forms';
import type { Recipe } from '@core/recipe/schema';
import { CUISINES } from '@core/recipe/vocabulary';

import { buildBrief, buildRecipe } from './build-recipe';
import type { Fault, Problem } from './problem';
import { parseRecipeFile, type RecipeFile } from './recipe-file';

export interface CatalogEntry {
  file: string;
  written: RecipeFile;
  recipe: Recipe;
  brief: PictureBrief;
  /** The path of the photo that lies beside the file. */
  photo?: string;
}

export interface Catalog {
  entries: CatalogEntry[];
  /** Why the other files could not be read. */
  problems: Problem[];
}

export const DEFAULT_CATALOG_DIR = 'catalog';

const RECIPE_EXTENSION = /\.ya?ml$/;
const PHOTO_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp'];
const ID = /^(?=.{1,80}$)[a-z0-9]+(-[a-z0-9]+)*$/;
/** `/recipes/updated` is a route of its own. */
const RESERVED_ID = 'updated';

export function idOf(file: string): string {
  return path.parse(file).name;
}

/** The recipe files at or under a path, as sorted absolute paths. */
export function recipeFilesIn(place: string): string[] {
  if (!statSync(place).isDirectory()) return RECIPE_EXTENSION.test(place) ? [path.resolve(place)] : [];
  return readdirSync(place, { recursive: true, encoding: 'utf8' })
    .filter((name) => RECIPE_EXTENSION.test(name))
    .map((name) => path.resolve(place, name))
    .sort();
}

export function catalogFiles(catalogDir: string): string[] {
  const recipesDir = path.join(catalogDir, 'recipes');
  return existsSync(recipesDir) ? recipeFilesIn(recipesDir) : [];
}

function loadFile(file: string): CatalogEntry | Fault[] {
  const id = idOf(file);
  const cuisine = CUISINES.find((known) => known === path.basename(path.dirname(file)));
  if (!cuisine) return [{ field: 'cuisine', message: `the folder must be one of ${CUISINES.join(', ')}` }];
  if (!ID.test(id) || id === RESERVED_ID) {
    return [{ field: 'id', message: `name the file in lower-case Latin words with hyphens, and not "${RESERVED_ID}"` }];
  }

  const parsed = parseRecipeFile(readFileSync(file, 'utf8'));
  if ('faults' in parsed) return parsed.faults;
  const { written } = parsed;
  return {
    file,
    written,
    recipe: buildRecipe(id, cuisine, written),
    brief: buildBrief(id, cuisine, written),
    photo: PHOTO_EXTENSIONS.map((extension) => file.replace(RECIPE_EXTENSION, extension)).find(existsSync),
  };
}

export function loadFiles(files: readonly string[]): Catalog {
  const catalog: Catalog = { entries: [], problems: [] };
  for (const file of files) {
    const loaded = loadFile(file);
    if (Array.isArray(loaded)) catalog.problems.push(...loaded.map((fault) => ({ file, ...fault })));
    else catalog.entries.push(loaded);
  }
  return catalog;
}

/** Reads every recipe file. It judges only their form: `checkCatalog` judges the cooking. */
export function loadCatalog(catalogDir: string = DEFAULT_CATALOG_DIR): Catalog {
  return loadFiles(catalogFiles(catalogDir));
}
