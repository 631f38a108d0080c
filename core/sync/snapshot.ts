import { isClassic } from '../recipe/labels';
import type { Page, Summary } from '../recipe/schema';
import { scatter } from '../scatter';
import type { RecipeApi } from './api';

/** Every summary as of one publish. */
export interface Snapshot {
  catalogId: string;
  asOf: string;
  summaries: Summary[];
}

/** Ends a sync whose cursors go round in circles. */
const MAX_PAGES = 500;

/** Null when the catalogue was replaced by another between two pages. */
async function allPages<Result extends Page<Summary>>(
  read: (cursor: string | null) => Promise<Result>,
): Promise<[Result, ...Result[]] | null> {
  const pages: [Result, ...Result[]] = [await read(null)];
  for (let cursor = pages[0].nextCursor; cursor !== null;) {
    if (pages.length >= MAX_PAGES) throw new Error('The catalogue has too many pages');
    const page = await read(cursor);
    if (page.catalogId !== pages[0].catalogId) return null;
    pages.push(page);
    cursor = page.nextCursor;
  }
  return pages;
}

/** The classics and then the rest, each in a fixed shuffle, so that a list mixes cuisines and is the same on every phone. */
function snapshotOf({ catalogId, asOf }: Page<Summary>, summaries: Summary[]): Snapshot {
  const latest = [...new Map(summaries.map((summary) => [summary.id, summary])).values()];
  const keyOf = (dish: Summary): number => scatter(dish.id) - (isClassic(dish) ? 2 ** 32 : 0);
  const ordered = latest.map((summary) => ({ summary, key: keyOf(summary) })).sort((a, b) => a.key - b.key);
  return { catalogId, asOf, summaries: ordered.map(({ summary }) => summary) };
}

async function applyChanges(api: RecipeApi, saved: Snapshot): Promise<Snapshot | null> {
  const pages = await allPages((cursor) => api.updatedSince(saved.asOf, cursor));
  // An earlier stamp means a database restored from a backup, which cannot say what changed.
  if (!pages || pages[0].catalogId !== saved.catalogId || pages[0].asOf < saved.asOf) return null;
  const changed = pages.flatMap(({ items }) => items);
  const deleted = new Set(pages.flatMap(({ deletedIds }) => deletedIds));
  if (changed.length + deleted.size === 0) return saved;
  return snapshotOf(pages[0], [...saved.summaries.filter(({ id }) => !deleted.has(id)), ...changed]);
}

/**
 * The catalogue brought up to date: `saved` itself when nothing changed. It is stamped with the first page's `asOf`,
 * so whatever is published between two pages comes again next time. Any failure throws, and `saved` stands.
 */
export async function syncSnapshot(api: RecipeApi, saved: Snapshot | null): Promise<Snapshot> {
  const updated = saved && (await applyChanges(api, saved));
  if (updated) return updated;
  const pages = await allPages((cursor) => api.list(cursor));
  if (!pages) throw new Error('The catalogue was replaced during the sync');
  const snapshot = snapshotOf(
    pages[0],
    pages.flatMap(({ items }) => items),
  );
  return pages.length > 1 ? ((await applyChanges(api, snapshot)) ?? snapshot) : snapshot;
}
