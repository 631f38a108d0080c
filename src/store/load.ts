import AsyncStorage from '@react-native-async-storage/async-storage';

import { apply, useKitchen } from './kitchen';
import { decodeRow, rowAddress, rowKey } from './rows';
import { NewerFormatError, nothingSaved, SETTINGS_ID } from './saved';
import { useStorageStatus } from './status';

const SETTINGS_KEY = rowKey({ name: 'settings', id: SETTINGS_ID });
const ASIDE = 'aside/';

type Row = readonly [key: string, text: string | null];

/** One row too large or damaged fails a whole batch, so then each is read alone. A failed one comes back as null. */
async function readRows(keys: string[]): Promise<readonly Row[]> {
  if (keys.length === 0) return [];
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    return Promise.all(keys.map(async (key): Promise<Row> => [key, await AsyncStorage.getItem(key).catch(() => null)]));
  }
}

/** Keeps damaged text under another key, where a later save cannot overwrite it. */
async function setAside(key: string, text: string): Promise<void> {
  await AsyncStorage.setItem(`${ASIDE}${Date.now()}/${key}`, text);
  await AsyncStorage.removeItem(key);
}

async function load(): Promise<void> {
  const saved = nothingSaved();
  const unread: Row[] = [];
  const keys = await AsyncStorage.getAllKeys();
  for (const [key, text] of await readRows(keys.filter(rowAddress))) {
    const { name, id } = rowAddress(key)!;
    // A read that failed may work next time, so it is no reason to ask for the allergies again.
    if (text === null && key === SETTINGS_KEY) throw new Error('The settings could not be read');
    try {
      saved[name][id] = decodeRow(name, text ?? '') as never;
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      unread.push([key, text]);
    }
  }
  for (const [key, text] of unread) if (text !== null) await setAside(key, text).catch(() => undefined);
  useKitchen.setState(saved, true);
  // Settings that an earlier start set aside count too, until the cook has given them again.
  const settingsLost = !saved.settings[SETTINGS_ID] && keys.some((key) => key.endsWith(SETTINGS_KEY));
  useStorageStatus.setState({
    phase: 'ready',
    setAside: unread.filter(([key]) => key !== SETTINGS_KEY).length + Number(settingsLost),
    settingsLost,
  });
}

async function reload(): Promise<void> {
  useStorageStatus.setState({ phase: 'loading' });
  await load().catch((error: unknown) =>
    useStorageStatus.setState({ phase: error instanceof NewerFormatError ? 'too-new' : 'unreadable' }),
  );
}

/** Reads storage once. From then on memory leads, and may hold changes that storage has yet to take. */
export async function loadKitchen(): Promise<void> {
  if (useStorageStatus.getState().phase !== 'ready') await reload();
}

/** Takes in a row that another browser tab wrote. One that this release cannot read is met as at a start. */
export function takeForeignRow(key: string, text: string | null): void {
  const row = rowAddress(key);
  if (!row) return;
  try {
    apply({ [row.name]: { [row.id]: text === null ? null : decodeRow(row.name, text) } });
  } catch {
    void reload();
  }
}
