import * as z from 'zod';

import { photoNameSchema } from '@core/own/schema';
import { sortTags } from '@core/recipe/vocabulary';
import { listFiles, readBase64, writeBase64 } from '@/services/files';

import { commit, useKitchen } from './kitchen';
import { FORMAT_VERSION, NewerFormatError, nothingSaved, readRecord, SETTINGS_ID, type Saved } from './saved';
import { settingsOf } from './settings';

export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

const FORMAT = 'recipe-guide-backup';
/** Downloads can be fetched again, and a dish on the stove does not move to another phone. */
const BACKED_UP = ['settings', 'favorites', 'history', 'shopping', 'plan', 'choices', 'drafts', 'recipes'] as const;

const versionSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
const contentSchema = z.object({
  data: z.record(z.enum(BACKED_UP), z.record(z.string().regex(/^[a-zA-Z0-9][\w-]*$/), z.unknown())),
  photos: z.record(photoNameSchema, z.string().regex(/^[A-Za-z0-9+/]*={0,2}$/)),
});

export type RestoreResult = 'restored' | 'not-a-backup' | 'too-new' | 'not-saved';

export async function backupText(): Promise<string> {
  const saved = useKitchen.getState();
  const present = await listFiles();
  const photos: Record<string, string> = {};
  for (const { photo } of [...Object.values(saved.recipes), ...Object.values(saved.drafts)]) {
    if (photo && present.includes(photo)) photos[photo] = await readBase64(photo);
  }
  return JSON.stringify({
    format: FORMAT,
    version: FORMAT_VERSION,
    data: Object.fromEntries(BACKED_UP.map((name) => [name, saved[name]])),
    photos,
  });
}

function readBackup(text: string): { saved: Saved; photos: Record<string, string> } {
  const file: unknown = JSON.parse(text.trim());
  const { version } = versionSchema.parse(file);
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  const { data, photos } = contentSchema.parse(file);
  const saved = nothingSaved();
  for (const name of BACKED_UP)
    for (const [id, record] of Object.entries(data[name])) saved[name][id] = readRecord(name, version, record) as never;
  return { saved, photos };
}

/** A restore only adds. What is on the phone stays, unless the file has a later edit of a recipe; allergies are joined. */
function additions(backup: Saved, here: Saved): Saved {
  const added = nothingSaved();
  for (const name of BACKED_UP)
    for (const [id, record] of Object.entries(backup[name])) if (!here[name][id]) added[name][id] = record as never;
  for (const [id, recipe] of Object.entries(backup.recipes))
    if (recipe.updatedAt > (here.recipes[id]?.updatedAt ?? '')) added.recipes[id] = recipe;
  const settings = backup.settings[SETTINGS_ID];
  if (settings)
    added.settings[SETTINGS_ID] = {
      ...settings,
      allergens: sortTags([...settings.allergens, ...settingsOf(here).allergens]),
    };
  return added;
}

/** The whole file is checked before anything is written. */
export async function restoreBackup(text: string): Promise<RestoreResult> {
  let backup: ReturnType<typeof readBackup>;
  try {
    backup = readBackup(text);
  } catch (error) {
    return error instanceof NewerFormatError ? 'too-new' : 'not-a-backup';
  }
  const added = additions(backup.saved, useKitchen.getState());
  try {
    for (const { photo } of [...Object.values(added.recipes), ...Object.values(added.drafts)]) {
      if (photo && backup.photos[photo]) await writeBase64(photo, backup.photos[photo]);
    }
  } catch {
    return 'not-saved';
  }
  return (await commit(added)) ? 'restored' : 'not-saved';
}
