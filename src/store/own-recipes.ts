import { withCorrection } from '@core/cooking/session';
import type { Draft, RecipeValues } from '@core/own/form';
import { OWN_ID_PREFIX } from '@core/own/schema';
import { editedLines } from '@core/shopping/shares';
import { discardFiles } from '@/services/discard-files';
import { newId } from '@/services/ids';

import { commit, deletions, useKitchen } from './kitchen';
import { ownAsRecipe } from './library';
import type { Changes, Saved } from './saved';
import { correctItems, followOnList } from './shopping';

export function photosInUse({ recipes, drafts }: Saved): string[] {
  return [...Object.values(recipes), ...Object.values(drafts)].flatMap(({ photo }) => photo ?? []);
}

function notInUse(photos: readonly string[]): string[] {
  const inUse = new Set(photosInUse(useKitchen.getState()));
  return photos.filter((photo) => !inUse.has(photo));
}

/** A photo's file goes only after storage has let go of its name. */
async function commitAndTidy(changes: Changes): Promise<boolean> {
  const before = photosInUse(useKitchen.getState());
  const stored = commit(changes);
  // Found now, since a later change may let go of other photos and not be stored.
  const released = notInUse(before);
  if (!(await stored)) return false;
  await discardFiles(notInUse(released));
  return true;
}

export function newOwnId(): string {
  return OWN_ID_PREFIX + newId();
}

/** Drafts are kept under the id that their recipe has or will have. Null discards one. */
export function saveDraft(id: string, draft: Draft | null): Promise<boolean> {
  return commitAndTidy({ drafts: { [id]: draft } });
}

/** A dish on the stove and the shopping list follow an edit. */
export function saveOwnRecipe(id: string, values: RecipeValues): Promise<boolean> {
  const own = { ...values, id, updatedAt: new Date().toISOString() };
  const recipe = ownAsRecipe(own);
  const { sessions, recipes } = useKitchen.getState();
  const stored = commitAndTidy({
    recipes: { [id]: own },
    drafts: { [id]: null },
    sessions: sessions[id] && { [id]: withCorrection(sessions[id], recipe) },
  });
  if (recipes[id]) followOnList(recipe, editedLines(ownAsRecipe(recipes[id]), recipe));
  correctItems(recipe);
  return stored;
}

/** History keeps its entries. Ending the session cancels its timers. */
export function deleteOwnRecipe(id: string): Promise<boolean> {
  const slots = Object.entries(useKitchen.getState().plan).filter(([, slot]) => slot.recipeId === id);
  const gone = deletions([id]);
  return commitAndTidy({
    plan: deletions(slots.map(([key]) => key)),
    favorites: gone,
    sessions: gone,
    choices: gone,
    drafts: gone,
    recipes: gone,
  });
}
