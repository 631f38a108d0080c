import { recipeSchema, type Recipe } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import { discardFiles } from '@/services/discard-files';
import { listFiles, readBytes, readText, writeBytes, writeText } from '@/services/files';
import { fetchPicture } from '@/services/http';
import { newId } from '@/services/ids';
import { newQueue } from '@/services/queue';

import { commit, deletions, useKitchen } from './kitchen';
import type { Download } from './saved';

const PREFIX = 'download-';

/** Keeps a deletion from sweeping up the files of a download whose record is not yet written. */
const inTurn = newQueue();

const downloadOf = (recipeId: string): Download | undefined => useKitchen.getState().downloads[recipeId];

/** Whole or not at all: the files get new names, and the record that points to them is written last. */
async function keep(recipe: Recipe, picture: Uint8Array<ArrayBuffer> | null): Promise<void> {
  const name = PREFIX + newId();
  const recipeFile = `${name}.json`;
  const imageFile = picture && `${name}.webp`;
  const earlier = downloadOf(recipe.id) ?? null;
  try {
    const bytes =
      (await writeText(recipeFile, JSON.stringify(recipe))) +
      (picture && imageFile ? await writeBytes(imageFile, picture) : 0);
    const record = {
      recipeId: recipe.id,
      downloadedAt: new Date().toISOString(),
      bytes,
      recipeFile,
      imageFile,
      summary: summarise(recipe),
    };
    if (!(await commit({ downloads: { [recipe.id]: record } }))) {
      void commit({ downloads: { [recipe.id]: earlier } });
      throw new Error('The download could not be recorded');
    }
  } catch (error) {
    await discardFiles([recipeFile, imageFile]);
    throw error;
  }
  await discardFiles([earlier?.recipeFile, earlier?.imageFile]);
}

export async function downloadRecipe(recipe: Recipe): Promise<void> {
  const picture = recipe.imageUrl ? await fetchPicture(recipe.imageUrl) : null;
  await inTurn(() => keep(recipe, picture));
}

/** Replaces a download, if the cook still has it. An allergen does not wait for a picture: the old one then stays. */
export async function correctDownload(latest: Recipe): Promise<void> {
  const fetched = latest.imageUrl ? await fetchPicture(latest.imageUrl).catch(() => null) : null;
  await inTurn(async () => {
    const earlier = downloadOf(latest.id);
    if (!earlier) return;
    await keep(latest, fetched ?? (earlier.imageFile ? await readBytes(earlier.imageFile).catch(() => null) : null));
  });
}

export async function readDownload({ recipeFile, imageFile }: Download): Promise<Recipe> {
  return { ...recipeSchema.parse(JSON.parse(await readText(recipeFile))), localImagePath: imageFile };
}

export function deleteDownload({ recipeId }: Download): Promise<void> {
  return inTurn(async () => {
    const { recipeFile, imageFile } = downloadOf(recipeId) ?? {};
    if (await commit({ downloads: { [recipeId]: null } })) await discardFiles([recipeFile, imageFile]);
  });
}

/** Also sweeps up what an interrupted download left. The cook's photos have another prefix. */
export function deleteAllDownloads(): Promise<void> {
  return inTurn(async () => {
    if (!(await commit({ downloads: deletions(Object.keys(useKitchen.getState().downloads)) }))) return;
    await discardFiles((await listFiles()).filter((name) => name.startsWith(PREFIX)));
  });
}
