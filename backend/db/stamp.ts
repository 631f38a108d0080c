import { setImmediate as nextTurn } from 'node:timers/promises';

import type { SelectQueryBuilder } from 'kysely';

import type { Queries, Tables } from './tables';

/** Names one publish of one catalogue. */
export interface Stamp {
  catalogId: string;
  asOf: string;
}

export function stampQuery(queries: Queries): SelectQueryBuilder<Tables, 'catalog', Stamp> {
  return queries.selectFrom('catalog').select(['catalog_id as catalogId', 'as_of as asOf']);
}

export function readStamp(queries: Queries): Promise<Stamp> {
  return stampQuery(queries).executeTakeFirstOrThrow();
}

export function isSameStamp(a: Stamp, b: Stamp): boolean {
  return a.asOf === b.asOf && a.catalogId === b.catalogId;
}

/**
 * Lets callers share one `read`, but only one that starts after they asked. A busy server then queries once for many
 * requests, and none of them can be given what was true before it arrived.
 */
export function shareFreshReads<Value>(read: () => Promise<Value>): () => Promise<Value> {
  let waiting: Promise<Value> | undefined;
  return () =>
    (waiting ??= nextTurn().then(() => {
      waiting = undefined;
      return read();
    }));
}
