import * as z from 'zod';

import type { Summary } from '@core/recipe/schema';
import type { Snapshot } from '@core/sync/snapshot';

import { discardFiles } from './discard-files';
import { listFiles, readText, writeText } from './files';

/** Change it with the summary's shape: the app then syncs afresh. */
const PREFIX = 'summaries-1-';

const isText = (value: unknown): boolean => typeof value === 'string';
const isTexts = (value: unknown): boolean => Array.isArray(value) && value.every(isText);

/** Each summary was validated as it arrived. A start has time to check only what search and the allergen rule read. */
function looksWhole(summary: Partial<Summary> | null): boolean {
  const { id, title, aliases, foodIds, allergens, dependsOnBrand } = summary ?? {};
  return (
    isText(id) && isText(title) && isTexts(aliases) && isTexts(foodIds) && isTexts(allergens) && isTexts(dependsOnBrand)
  );
}

const fileSchema = z.object({
  catalogId: z.string(),
  // The server would refuse any other, and no correction would ever arrive.
  asOf: z.iso.datetime(),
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
