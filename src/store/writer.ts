import AsyncStorage from '@react-native-async-storage/async-storage';

import { newQueue } from '@/services/queue';

import { encodeRow, rowKey, type RowAddress } from './rows';
import { useStorageStatus } from './status';

interface Save {
  rows: RowAddress[];
  /** Those of `rows` that this save deletes. */
  deleted: RowAddress[];
  /** A row's record at the time of writing, so that a late retry never puts back an old one. */
  current: (row: RowAddress) => unknown;
}

/** The cached recipes share the space, and are the one thing that may go to make room. */
export const QUERY_CACHE_KEY = 'cache/recipes';

const failed = new Map<string, Save>();
const queue = newQueue();

/**
 * New rows go in before old ones go out: cut short, a finished dish is in History and still open, never in neither.
 * For the same reason, a row that a later save deletes is left to that save, which may have its successor to write.
 */
async function write({ rows, deleted, current }: Save): Promise<void> {
  const kept = rows
    .filter((row) => current(row) !== undefined)
    .map((row): [string, string] => [rowKey(row), encodeRow(current(row))]);
  const gone = deleted.filter((row) => current(row) === undefined).map(rowKey);
  if (kept.length > 0) await AsyncStorage.multiSet(kept);
  for (const key of gone) await AsyncStorage.removeItem(key);
}

async function attempt(save: Save): Promise<boolean> {
  const name = save.rows.map(rowKey).join();
  try {
    await write(save).catch(() => AsyncStorage.removeItem(QUERY_CACHE_KEY).then(() => write(save)));
    failed.delete(name);
    return true;
  } catch {
    failed.set(name, save);
    return false;
  }
}

function inTurn(save?: Save): Promise<boolean> {
  return queue(async () => {
    const saved = !save || (await attempt(save));
    if (saved) for (const earlier of [...failed.values()]) await attempt(earlier);
    useStorageStatus.setState({ saveFailed: failed.size > 0 });
    return saved;
  });
}

/** Each save stands alone, so one that cannot fit holds back neither the allergies nor a deletion that would make room. */
export function saveRows(rows: RowAddress[], current: Save['current']): Promise<boolean> {
  return inTurn({ rows, deleted: rows.filter((row) => current(row) === undefined), current });
}

export async function retrySaves(): Promise<void> {
  await inTurn();
}
