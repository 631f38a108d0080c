import { checkCatalog } from '../catalog/check';
import { formatProblem } from '../catalog/problem';
import { openDatabase, type DatabaseOptions } from '../db/database';
import { NEVER_PUBLISHED } from '../db/tables';
import { publish } from './publish';

export interface SeedOptions extends DatabaseOptions {
  catalogDir: string;
}

/**
 * Publishes the catalogue to a database that never had one, or to any if `replace` is set. A refused file is left out
 * with a warning, so that one draft cannot keep the server from starting.
 */
export async function seedDatabase(options: SeedOptions, replace: boolean = false): Promise<void> {
  const database = await openDatabase(options);
  try {
    if (!replace && (await database.stamp()).asOf !== NEVER_PUBLISHED) return;
    console.log('Publishing the catalogue…');
    const { entries, problems } = checkCatalog(options.catalogDir);
    for (const problem of problems) console.warn(`Left out: ${formatProblem(problem)}`);
    const refused = new Set(problems.map(({ file }) => file));
    const sound = entries.filter(({ file }) => !refused.has(file));
    if (sound.length === 0) throw new Error(`There are no recipes to publish in ${options.catalogDir}.`);
    await publish(database, sound);
  } finally {
    await database.close();
  }
}
