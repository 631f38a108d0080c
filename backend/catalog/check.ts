import { catalogFiles, loadFiles, type Catalog, type CatalogEntry } from './load';
import type { Fault } from './problem';
import type { RecipeFile } from './recipe-file';
import { findRepeats } from './repeats';
import { checkAmountsInText, checkSpoons } from './rules/amounts';
import { checkChangeable } from './rules/changeable';
import { checkGreasing } from './rules/greasing';
import { checkLongSimmers } from './rules/long-simmer';
import { checkOven } from './rules/oven';
import { checkProportions } from './rules/proportions';
import { checkCues, checkExcluded, checkSafeSigns } from './rules/safety';
import { checkTimers, checkTotals } from './rules/timing';
import { checkUnlistedFoods } from './rules/unlisted-foods';

const RULES: ((written: RecipeFile) => Fault[])[] = [
  checkUnlistedFoods,
  checkExcluded,
  checkAmountsInText,
  checkSpoons,
  checkTimers,
  checkTotals,
  checkCues,
  checkSafeSigns,
  checkProportions,
  checkGreasing,
  checkOven,
  checkLongSimmers,
];

export function checkRecipe(written: RecipeFile): Fault[] {
  return RULES.flatMap((rule) => rule(written));
}

function checkCredit({ photo, written: { credit } }: CatalogEntry): Fault[] {
  if (Boolean(photo) === Boolean(credit)) return [];
  return [{ field: 'credit', message: photo ? 'a photo needs its credit' : 'no photo lies beside the file' }];
}

/** Loads and judges the given recipe files, or all of them. Repeats are looked for across the whole catalogue. */
export function checkCatalog(catalogDir: string, only?: readonly string[]): Catalog {
  const all = catalogFiles(catalogDir);
  const files = only ?? all;
  const { entries, problems: unreadable } = loadFiles(files);
  const refusals = entries.flatMap((entry) =>
    [...checkRecipe(entry.written), ...checkChangeable(entry.recipe), ...checkCredit(entry)].map((fault) => ({ file: entry.file, ...fault })),
  );
  const problems = [...unreadable, ...refusals, ...findRepeats(files, all)];
  return { entries, problems: problems.sort((a, b) => a.file.localeCompare(b.file)) };
}
