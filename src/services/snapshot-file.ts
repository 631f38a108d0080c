import * as z from 'zod';

import type { Snapshot } from '@core/sync/snapshot';

import { discardFiles } from './discard-files';
import { listFiles, readText, writeText } from './files';

/** Change it with the summary's shape: the app then syncs afresh. */
const PREFIX = 'summaries-1-';

/** Each summary was validated as it arrived. At a start, only what the allergen rule reads is checked again. */
function looksWhole(summary: { id?: unknown; allergens?: unknown; dependsOnBrand?: unknown } | null): boolean {
  return typeof summary?.id === 'string' && Array.isArray(summary.allergens) && Array.isArray(summary.dependsOnBrand);
}

const fileSchema = z.object({
  catalogId: z.string(),
  asOf: z.string(),
  summaries: z.custom<Snapshot['summaries']>((list) => Array.isArray(list) && list.every(looksWhole)),
});

const serialOf = (name: string): number => parseInt(name.slice(PREFIX.length), 10);

async function newestFirst(): Promise<string[]> {
  return (await listFiles()).filter((name) => name.startsWith(PREFIX)).sort((a, b) => serialOf(b) - serialOf(a));
}

/** The newest file that reads whole. */
export async function readSnapshot(): Promise<Snapshot | null> {
  for (const name of await newestFirst().catch(() => [])) {
    try {
      return fileSchema.parse(JSON.parse(await readText(name)));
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
    await writeText(name, JSON.stringify(snapshot));
  } catch (error) {
    await discardFiles([name]);
    throw error;
  }
  await discardFiles(older);
}
