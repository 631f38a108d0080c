import { checkCatalog } from '../catalog/check';
import { catalogFiles, loadFiles, recipeFilesIn } from '../catalog/load';
import { formatProblem } from '../catalog/problem';
import { checkReference } from '../catalog/reference-check';
import { formatStats } from '../catalog/stats';

function filesAt(catalogDir: string, paths: readonly string[]): string[] {
  return paths.length > 0 ? [...new Set(paths.flatMap(recipeFilesIn))] : catalogFiles(catalogDir);
}

export function check(catalogDir: string, paths: readonly string[]): void {
  const files = filesAt(catalogDir, paths);
  const problems = [
    ...(paths.length > 0 ? [] : checkReference(catalogDir)),
    ...checkCatalog(catalogDir, files).problems,
  ];
  for (const problem of problems) console.log(formatProblem(problem));
  console.log(`Recipes: ${files.length}. Problems: ${problems.length}.`);
  if (problems.length > 0) process.exitCode = 1;
}

export function stats(catalogDir: string, paths: readonly string[]): void {
  const files = filesAt(catalogDir, paths);
  const { entries } = loadFiles(files);
  console.log(formatStats(entries.map(({ recipe }) => recipe)));
  if (entries.length < files.length) console.log(`\nUnreadable files left out: ${files.length - entries.length}.`);
}
