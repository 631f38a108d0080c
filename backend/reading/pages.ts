import type { SelectQueryBuilder } from 'kysely';

import type { Summary } from '@core/recipe/schema';

import type { Stamp } from '../db/stamp';
import type { Queries, Tables } from '../db/tables';
import { encodeCursor } from './cursor';
import { pageSize, type ChangeParameters, type ListParameters, type Paging } from './parameters';

/** One publish, as a transaction sees it. */
export interface Edition {
  queries: Queries;
  stamp: Stamp;
  search: (words: string) => Promise<Summary[]>;
}

interface Row {
  id: string;
  json: string;
}

/** The items of one page, and the id of its last if more follow. */
interface Slice {
  rows: Row[];
  continuesAfter?: string;
}

type RowQuery = SelectQueryBuilder<Tables, 'recipes', Row>;

function selectRows(queries: Queries, { view }: Partial<Paging>): RowQuery {
  return queries
    .selectFrom('recipes')
    .select(['id', view === 'summary' ? 'summary_json as json' : 'recipe_json as json']);
}

async function sliceById(query: RowQuery, paging: Paging): Promise<Slice> {
  const size = pageSize(paging);
  const rows = await query
    .where('id', '>', paging.cursor?.afterId ?? '')
    .orderBy('id')
    .limit(size + 1)
    .execute();
  return { rows: rows.slice(0, size), continuesAfter: rows.length > size ? rows[size - 1]?.id : undefined };
}

async function sliceByRank({ queries, search }: Edition, words: string, parameters: ListParameters): Promise<Slice> {
  const { cuisine, difficulty, maxMinutes = Infinity, cursor } = parameters;
  const ranked = (await search(words))
    .filter((dish) => dish.cuisine === (cuisine ?? dish.cuisine) && dish.difficulty === (difficulty ?? dish.difficulty))
    .filter((dish) => dish.totalMinutes <= maxMinutes)
    .map(({ id }) => id);
  const start = cursor ? ranked.indexOf(cursor.afterId) + 1 || Math.max(0, cursor.seen - 1) : 0;
  const ids = ranked.slice(start, start + pageSize(parameters));
  if (ids.length === 0) return { rows: [] };

  const rows = await selectRows(queries, parameters).where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return {
    rows: ids.flatMap((id) => byId.get(id) ?? []),
    continuesAfter: start + ids.length < ranked.length ? ids.at(-1) : undefined,
  };
}

/** The stored JSON is joined as text: parsing and writing it again would halve the pages a second. */
function pageJson({ rows, continuesAfter }: Slice, stamp: Stamp, { cursor }: Paging, deletedIds?: string[]): string {
  const { asOf, catalogId } = cursor ?? stamp;
  const seen = (cursor?.seen ?? 0) + rows.length;
  const nextCursor = continuesAfter ? encodeCursor({ asOf, catalogId, afterId: continuesAfter, seen }) : null;
  const rest = JSON.stringify({ deletedIds, nextCursor, asOf, catalogId });
  return `{"items":[${rows.map(({ json }) => json).join(',')}],${rest.slice(1)}`;
}

export async function listPage(edition: Edition, parameters: ListParameters): Promise<string> {
  const { q, cuisine, difficulty, maxMinutes } = parameters;
  if (q) return pageJson(await sliceByRank(edition, q, parameters), edition.stamp, parameters);

  let query = selectRows(edition.queries, parameters);
  if (cuisine) query = query.where('cuisine', '=', cuisine);
  if (difficulty) query = query.where('difficulty', '=', difficulty);
  if (maxMinutes !== undefined) query = query.where('total_minutes', '<=', maxMinutes);
  return pageJson(await sliceById(query, parameters), edition.stamp, parameters);
}

export async function changePage({ queries, stamp }: Edition, parameters: ChangeParameters): Promise<string> {
  const { since, cursor } = parameters;
  const slice = await sliceById(selectRows(queries, parameters).where('updated_at', '>', since), parameters);

  // A page has the deletions in its own range of ids, so that no sync holds an id as both changed and deleted.
  let deletions = queries
    .selectFrom('deletions')
    .select('id')
    .where('deleted_at', '>', since)
    .where('id', '>', cursor?.afterId ?? '');
  if (slice.continuesAfter) deletions = deletions.where('id', '<=', slice.continuesAfter);
  const deletedIds = (await deletions.orderBy('id').execute()).map(({ id }) => id);
  return pageJson(slice, stamp, parameters, deletedIds);
}

export async function oneRecipe({ queries }: Edition, id: string): Promise<string | undefined> {
  return (await selectRows(queries, {}).where('id', '=', id).executeTakeFirst())?.json;
}
