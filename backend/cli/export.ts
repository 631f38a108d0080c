import { loadCatalog } from '../catalog/load';
import { formatProblem } from '../catalog/problem';
import { draftOf, rowOf } from '../publish/rows';
import { openDatabase } from '../db/database';
import { withOrigin } from '../reading/origin';
import type { Settings } from '../settings';

/** Prints the catalogue's files as a publish would serve them, without publishing. */
export async function exportCommand(settings: Settings): Promise<void> {
  const { entries, problems } = loadCatalog(settings.catalogDir);
  if (problems.length > 0) throw new Error(problems.map(formatProblem).join('\n'));

  const database = await openDatabase(settings);
  const rows = await database.queries
    .selectFrom('recipes')
    .select(['content_hash', 'updated_at'])
    .execute()
    .finally(database.close);
  const publishedAt = new Map(rows.map((row) => [row.content_hash, row.updated_at]));
  const now = new Date().toISOString();
  const origin = settings.publicUrl ?? `http://localhost:${settings.port}`;

  for (const draft of entries.map(draftOf).sort((a, b) => (a.recipe.id < b.recipe.id ? -1 : 1))) {
    console.log(withOrigin(rowOf(draft, publishedAt.get(draft.contentHash) ?? now).recipe_json, origin));
  }
}
