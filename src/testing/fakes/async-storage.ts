import { Platform } from 'react-native';

import { disk } from './disk';

/** Android writes a larger row, and then cannot fit it in a cursor window to read it. */
const ROW_LIMIT = 2 * 1024 * 1024;

export const storage = {
  rows: new Map<string, string>(),
  failsToRead: (_key: string) => false,
  failsToWrite: (_key: string) => false,
  /** Reads wait for this. */
  gate: Promise.resolve(),

  reset() {
    storage.rows = new Map();
    storage.failsToRead = storage.failsToWrite = () => false;
    storage.gate = Promise.resolve();
  },

  /** The cook's records, without the recipe cache. */
  saved: () => Object.fromEntries([...storage.rows].filter(([key]) => key.startsWith('saved/'))),

  records: (collection: string) =>
    [...storage.rows].filter(([key]) => key.startsWith(`saved/${collection}/`)).map(([, row]) => JSON.parse(row).data),

  put(collection: string, id: string, data: unknown, version = 1) {
    storage.rows.set(`saved/${collection}/${id}`, JSON.stringify({ version, data }));
  },
};

const never = () => new Promise<never>(() => {});

function read(key: string) {
  const value = storage.rows.get(key) ?? null;
  if (storage.failsToRead(key)) throw new Error('disk I/O error');
  if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > ROW_LIMIT)
    throw new Error('Row too big to fit into CursorWindow');
  return value;
}

/** A batch is one transaction on Android, and is written row by row on iOS. */
async function multiSet(pairs: [string, string][]) {
  for (const batch of Platform.OS === 'android' ? [pairs] : pairs.map((pair) => [pair])) {
    if (!disk.survivesWrite()) await never();
    if (disk.full || batch.some(([key]) => storage.failsToWrite(key))) throw new Error('database or disk is full');
    for (const [key, value] of batch) storage.rows.set(key, value);
  }
}

export default {
  getAllKeys: () => storage.gate.then(() => [...storage.rows.keys()]),
  getItem: (key: string) => storage.gate.then(() => read(key)),
  multiGet: (keys: string[]) => storage.gate.then(() => keys.map((key) => [key, read(key)])),
  multiSet,
  setItem: (key: string, value: string) => multiSet([[key, value]]),
  async removeItem(key: string) {
    if (!disk.survivesWrite()) await never();
    storage.rows.delete(key);
  },
};
