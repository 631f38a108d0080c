import { warnOfBoth } from '@core/allergens/verdict';
import { onceEach } from '@core/once-each';
import { asRecipe } from '@core/own/as-recipe';
import type { Summary } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import type { Snapshot } from '@core/sync/snapshot';

import type { Saved } from './saved';

/** Every recipe that the app knows of, before the allergen rule. */
export interface Library {
  /** The cook's own, then the catalogue. */
  all: readonly Summary[];
  own: readonly Summary[];
  /** The cook's own and the downloaded: what there is with no connection. */
  onDevice: readonly Summary[];
  byId: ReadonlyMap<string, Summary>;
}

export const ownAsRecipe = onceEach(asRecipe);

type Sources = [snapshot: Snapshot | undefined, recipes: Saved['recipes'], downloads: Saved['downloads']];

function build(...[snapshot, recipes, downloads]: Sources): Library {
  const own = Object.values(recipes)
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))
    .map((recipe) => summarise(ownAsRecipe(recipe)));
  const byId = new Map<string, Summary>();
  for (const summary of own) byId.set(summary.id, summary);
  for (const summary of snapshot?.summaries ?? []) byId.set(summary.id, summary);
  const downloaded = Object.values(downloads).map(({ recipeId, summary, imageFile }) => ({
    ...warnOfBoth(byId.get(recipeId) ?? summary, summary),
    localImagePath: imageFile,
  }));
  for (const summary of downloaded) byId.set(summary.id, summary);
  return { all: [...byId.values()], own, onDevice: [...own, ...downloaded], byId };
}

let last: { sources: Sources; library: Library } | undefined;

/** Built once for all screens. */
export function libraryOf(...sources: Sources): Library {
  if (!last?.sources.every((source, position) => source === sources[position]))
    last = { sources, library: build(...sources) };
  return last.library;
}
