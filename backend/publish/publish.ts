import type { Database } from '../db/database';
import type { Queries } from '../db/tables';
import { preparePhoto } from '../media/photo';
import { draftOf, rowOf, type Draft, type Publishable } from './rows';

export interface PublishReport {
  asOf: string;
  added: number;
  changed: number;
  deleted: number;
  unchanged: number;
}

/** Keeps a statement under both databases' limits on parameters. */
const BATCH = 200;

function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH) }, (_, n) => items.slice(n * BATCH, (n + 1) * BATCH));
}

/** Later than the last stamp even if the clock is behind it, or clients would miss this publish. */
function stampAfter(last: string): string {
  return new Date(Math.max(Date.now(), Date.parse(last) + 1)).toISOString();
}

async function forget(queries: Queries, ids: string[]): Promise<void> {
  await queries.deleteFrom('recipes').where('id', 'in', ids).execute();
  await queries.deleteFrom('photos').where('recipe_id', 'in', ids).execute();
  await queries.deleteFrom('deletions').where('id', 'in', ids).execute();
}

async function store(queries: Queries, drafts: readonly Draft[], asOf: string): Promise<void> {
  await forget(
    queries,
    drafts.map(({ recipe }) => recipe.id),
  );
  await queries
    .insertInto('recipes')
    .values(drafts.map((draft) => rowOf(draft, asOf)))
    .execute();
  for (const { recipe, photo } of drafts) {
    if (!photo) continue;
    await queries
      .insertInto('photos')
      .values({ recipe_id: recipe.id, ...(await preparePhoto(photo)) })
      .execute();
  }
}

async function remove(queries: Queries, ids: string[], asOf: string): Promise<void> {
  await forget(queries, ids);
  await queries
    .insertInto('deletions')
    .values(ids.map((id) => ({ id, deleted_at: asOf })))
    .execute();
}

/** Makes the database hold exactly these recipes, in one transaction. Only what differs gets a new `updatedAt`. */
export async function publish(database: Database, recipes: readonly Publishable[]): Promise<PublishReport> {
  const drafts = recipes.map(draftOf);
  return database.queries.transaction().execute(async (queries) => {
    // Writing first takes the lock, so publishes run one after another and their stamps commit in order.
    const { as_of: last } = await queries
      .updateTable('catalog')
      .set((row) => ({ as_of: row.ref('as_of') }))
      .returning('as_of')
      .executeTakeFirstOrThrow();

    const rows = await queries.selectFrom('recipes').select(['id', 'content_hash']).execute();
    const stored = new Map(rows.map((row) => [row.id, row.content_hash]));
    const kept = new Set(drafts.map(({ recipe }) => recipe.id));
    const fresh = drafts.filter(({ recipe, contentHash }) => stored.get(recipe.id) !== contentHash);
    const gone = [...stored.keys()].filter((id) => !kept.has(id));

    const asOf = fresh.length + gone.length > 0 ? stampAfter(last) : last;
    for (const batch of inBatches(fresh)) await store(queries, batch, asOf);
    for (const batch of inBatches(gone)) await remove(queries, batch, asOf);
    await queries.updateTable('catalog').set({ as_of: asOf }).execute();

    const changed = fresh.filter(({ recipe }) => stored.has(recipe.id)).length;
    return {
      asOf,
      added: fresh.length - changed,
      changed,
      deleted: gone.length,
      unchanged: drafts.length - fresh.length,
    };
  });
}
