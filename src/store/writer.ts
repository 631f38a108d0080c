import AsyncStorage from '@react-native-async-storage/async-storage';

import { encodeRow, rowKey, type RowAddress } from './rows';
import { useStorageStatus } from './status';

interface Save {
  rows: RowAddress[];
  /** A row's record at the time of writing, so that a late retry never puts back an old one. */
  current: (row: RowAddress) => unknown;
}

/** The cached recipes share the space, and are the one thing that may go to make room. */
export const QUERY_CACHE_KEY = 'cache/recipes';

const failed = new Map<string, Save>();
let queue: Promise<unknown> = Promise.resolve();

/** New rows go in before old ones go out: cut short, a finished dish is in History and still open, never in neither. */
async function write({ rows, current }: Save): Promise<void> {
  const kept = rows
    .filter((row) => current(row) !== undefined)
    .map((row): [string, string] => [rowKey(row), encodeRow(current(row))]);
  const gone = rows.filter((row) => current(row) === undefined).map(rowKey);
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
  const result = queue.then(async () => {
    const saved = !save || (await attempt(save));
    if (saved) for (const earlier of [...failed.values()]) await attempt(earlier);
    useStorageStatus.setState({ saveFailed: failed.size > 0 });
    return saved;
  });
  queue = result;
  return result;
}

/** Each save stands alone, so one that cannot fit holds back neither the allergies nor a deletion that would make room. */
export function saveRows(rows: RowAddress[], current: Save['current']): Promise<boolean> {
  return inTurn({ rows, current });
}

export async function retrySaves(): Promise<void> {
  await inTurn();
}
