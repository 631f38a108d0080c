import * as z from 'zod';

import { photoNameSchema } from '@core/own/schema';
import { slotId } from '@core/plan/week';
import { sortTags } from '@core/recipe/vocabulary';
import { discardFiles } from '@/services/discard-files';
import { listFiles, readBase64, writeBase64 } from '@/services/files';

import { commit, useKitchen } from './kitchen';
import { photosInUse } from './own-recipes';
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

/** Photos that would make the file too large to restore are left out, and counted. */
export async function writeBackup(maxBytes = MAX_BACKUP_BYTES): Promise<{ text: string; photosLeftOut: number }> {
  const saved = useKitchen.getState();
  const data = Object.fromEntries(BACKED_UP.map((name) => [name, saved[name]]));
  const file = { format: FORMAT, version: FORMAT_VERSION, data, photos: {} as Record<string, string> };
  const present = await listFiles();
  let room = maxBytes - new TextEncoder().encode(JSON.stringify(file)).length;
  let photosLeftOut = 0;
  for (const name of new Set(photosInUse(saved).filter((photo) => present.includes(photo)))) {
    const base64 = await readBase64(name);
    room -= `"${name}":"",`.length + base64.length;
    if (room >= 0) file.photos[name] = base64;
    else photosLeftOut++;
  }
  return { text: JSON.stringify(file), photosLeftOut };
}

/** A record under another id than its own would be listed, and could never be changed or deleted. */
function isFiledRight({ recipes, history, shopping, favorites, plan }: Saved): boolean {
  return (
    [recipes, history, shopping].every((records) => Object.entries(records).every(([key, { id }]) => key === id)) &&
    Object.entries(favorites).every(([key, { recipeId }]) => key === recipeId) &&
    Object.entries(plan).every(([key, slot]) => key === slotId(slot))
  );
}

function readBackup(text: string): { saved: Saved; photos: Record<string, string> } {
  const file: unknown = JSON.parse(text.trim());
  const { version } = versionSchema.parse(file);
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  const { data, photos } = contentSchema.parse(file);
  const saved = nothingSaved();
  for (const name of BACKED_UP)
    for (const [id, record] of Object.entries(data[name])) saved[name][id] = readRecord(name, version, record) as never;
  if (!isFiledRight(saved)) throw new Error('A record is under the id of another');
  return { saved, photos };
}

/**
 * A restore only adds. What is on the phone stays, unless the file has a later edit of a recipe. Settings come from the
 * file, but allergies are joined and hide mode is kept.
 */
function additions(backup: Saved, here: Saved): Saved {
  const added = nothingSaved();
  for (const name of BACKED_UP)
    for (const [id, record] of Object.entries(backup[name])) if (!here[name][id]) added[name][id] = record as never;
  for (const [id, recipe] of Object.entries(backup.recipes))
    if (recipe.updatedAt > (here.recipes[id]?.updatedAt ?? '')) added.recipes[id] = recipe;
  // The Editor opens a draft in preference to its recipe, so an old one would hide the recipe that is here.
  for (const id of Object.keys(backup.drafts)) if (here.recipes[id] && !added.recipes[id]) delete added.drafts[id];
  const settings = backup.settings[SETTINGS_ID];
  const { allergens, allergyMode, onboarded } = settingsOf(here);
  if (settings)
    added.settings[SETTINGS_ID] = {
      ...settings,
      allergens: sortTags([...settings.allergens, ...allergens]),
      allergyMode: allergyMode === 'hide' ? 'hide' : settings.allergyMode,
      onboarded: onboarded || settings.onboarded,
    };
  return added;
}

/** Writes those that are needed and missing, or none. A file that no record names may be left from a write cut short. */
async function restorePhotos(photos: Record<string, string>, added: Saved): Promise<void> {
  const inUse = photosInUse(useKitchen.getState());
  const whole = (await listFiles()).filter((name) => inUse.includes(name));
  const needed = [...inUse, ...photosInUse(added)];
  const missing = Object.entries(photos).filter(([name]) => needed.includes(name) && !whole.includes(name));
  try {
    for (const [name, base64] of missing) await writeBase64(name, base64);
  } catch (error) {
    await discardFiles(missing.map(([name]) => name));
    throw error;
  }
}

/** The whole file is checked before anything is written. */
export async function restoreBackup(text: string): Promise<RestoreResult> {
  let backup: ReturnType<typeof readBackup>;
  try {
    backup = readBackup(text);
  } catch (error) {
    return error instanceof NewerFormatError ? 'too-new' : 'not-a-backup';
  }
  // Worked out again after the photos, since the cook may have changed something meanwhile.
  const added = (): Saved => additions(backup.saved, useKitchen.getState());
  try {
    await restorePhotos(backup.photos, added());
  } catch {
    return 'not-saved';
  }
  return (await commit(added())) ? 'restored' : 'not-saved';
}
