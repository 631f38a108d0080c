import { packSnapshot, unpackSnapshot } from '@core/sync/packed';
import type { Snapshot } from '@core/sync/snapshot';

import { discardFiles } from './discard-files';
import { listFiles, readText, writeText } from './files';

const PREFIX = 'summaries-';

const serialOf = (name: string): number => parseInt(name.slice(PREFIX.length), 10);

async function newestFirst(): Promise<string[]> {
  return (await listFiles()).filter((name) => name.startsWith(PREFIX)).sort((a, b) => serialOf(b) - serialOf(a));
}

/** The newest file that reads whole. */
export async function readSnapshot(): Promise<Snapshot | null> {
  for (const name of await newestFirst().catch(() => [])) {
    try {
      return unpackSnapshot(await readText(name));
    } catch {
      continue;
    }
  }
  return null;
}

/** Overwriting is not atomic, so the old file goes only once the new one is complete. */
export async function writeSnapshot(snapshot: Snapshot): Promise<void> {
  const older = await newestFirst();
  const name = `${PREFIX}${older[0] ? serialOf(older[0]) + 1 : 1}.json`;
  try {
    await writeText(name, packSnapshot(snapshot));
  } catch (error) {
    await discardFiles([name]);
    throw error;
  }
  await discardFiles(older);
}
