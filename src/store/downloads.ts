import { recipeSchema, type Recipe } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import { listFiles, readText, removeFile, writeBytes, writeText } from '@/services/files';
import { fetchPicture } from '@/services/http';
import { newId } from '@/services/ids';

import { commit, deletions, useKitchen } from './kitchen';
import type { Download } from './saved';

const PREFIX = 'download-';

async function removeFiles(names: readonly (string | null | undefined)[]): Promise<void> {
  for (const name of names) if (name) await removeFile(name).catch(() => undefined);
}

/** Whole or not at all: the files get new names, and the record that points to them is written last. */
export async function downloadRecipe(recipe: Recipe): Promise<void> {
  const picture = recipe.imageUrl ? await fetchPicture(recipe.imageUrl) : null;
  const name = PREFIX + newId();
  const recipeFile = `${name}.json`;
  const imageFile = picture && `${name}.webp`;
  const earlier = useKitchen.getState().downloads[recipe.id] ?? null;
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
    await removeFiles([recipeFile, imageFile]);
    throw error;
  }
  await removeFiles([earlier?.recipeFile, earlier?.imageFile]);
}

export async function readDownload({ recipeFile, imageFile }: Download): Promise<Recipe> {
  return { ...recipeSchema.parse(JSON.parse(await readText(recipeFile))), localImagePath: imageFile };
}

export async function deleteDownload({ recipeId, recipeFile, imageFile }: Download): Promise<void> {
  if (await commit({ downloads: { [recipeId]: null } })) await removeFiles([recipeFile, imageFile]);
}

/** Also sweeps up what an interrupted download left. The cook's photos have another prefix. */
export async function deleteAllDownloads(): Promise<void> {
  if (!(await commit({ downloads: deletions(Object.keys(useKitchen.getState().downloads)) }))) return;
  await removeFiles((await listFiles()).filter((name) => name.startsWith(PREFIX)));
}
