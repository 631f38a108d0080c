import { create } from 'zustand';

import type { RowAddress } from './rows';
import { COLLECTIONS, newCollection, nothingSaved, type Changes, type Saved } from './saved';
import { useStorageStatus } from './status';
import { saveRows } from './writer';

/** The cook's data in memory. Change it only through `commit`. */
export const useKitchen = create<Saved>(nothingSaved);

/** Changes memory alone, and returns the rows concerned. */
export function apply(changes: Changes): RowAddress[] {
  const rows: RowAddress[] = [];
  const next: Record<string, unknown> = {};
  for (const name of COLLECTIONS) {
    const entries = Object.entries(changes[name] ?? {});
    if (entries.length === 0) continue;
    const records = newCollection(useKitchen.getState()[name]);
    for (const [id, record] of entries) {
      if (record === null) delete records[id];
      else records[id] = record;
      rows.push({ name, id });
    }
    next[name] = records;
  }
  useKitchen.setState(next);
  return rows;
}

/** Changes memory at once and storage behind it. Resolves to whether storage took it. */
export function commit(changes: Changes): Promise<boolean> {
  if (useStorageStatus.getState().phase !== 'ready') throw new Error('Nothing may be written before a good read');
  return saveRows(apply(changes), ({ name, id }) => useKitchen.getState()[name][id]);
}

/** The changes that delete these ids from a collection. */
export function deletions(ids: readonly string[]): Record<string, null> {
  return Object.fromEntries(ids.map((id) => [id, null]));
}
