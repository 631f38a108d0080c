import { queryOptions } from '@tanstack/react-query';

import { withCorrection } from '@core/cooking/session';
import { isOwnId } from '@core/own/schema';
import type { Recipe } from '@core/recipe/schema';
import { syncSnapshot, type Snapshot } from '@core/sync/snapshot';
import { useConnection } from '@/services/connection';
import { queryClient, RECIPE_QUERY } from '@/services/query-client';
import { recipeApi } from '@/services/recipe-api';
import { readSnapshot, writeSnapshot } from '@/services/snapshot-file';

import { changeSession } from './cooking';
import { correctDownload, readDownload } from './downloads';
import { useKitchen } from './kitchen';
import { ownAsRecipe } from './library';
import { correctItems, itemsBehind } from './shopping';

const CATALOGUE_KEY = ['catalogue'];
const FRESH_MS = 60_000;

/** The snapshot that is in the file, so that one which failed to save is tried again at the next sync. */
let onFile: Snapshot | null = null;
let loading: Promise<void> | undefined;

function savedSnapshot(): Snapshot | undefined {
  return queryClient.getQueryData<Snapshot>(CATALOGUE_KEY);
}

function stampOf(recipeId: string): string | undefined {
  return savedSnapshot()?.summaries.find(({ id }) => id === recipeId)?.updatedAt;
}

/** Null data means that the catalogue has no such recipe. A cached copy is good while its summary has the same stamp. */
export function recipeQuery(recipeId: string): ReturnType<typeof queryOptions<Recipe | null>> {
  return queryOptions<Recipe | null>({
    queryKey: [RECIPE_QUERY, recipeId],
    queryFn: async () => {
      const recipe = await recipeApi.get(recipeId);
      if (recipe?.updatedAt !== stampOf(recipeId))
        void queryClient.invalidateQueries({ queryKey: CATALOGUE_KEY }, { cancelRefetch: false });
      return recipe;
    },
    staleTime: ({ state }) => (state.data && state.data.updatedAt === stampOf(recipeId) ? FRESH_MS : 0),
  });
}

/** A whole recipe from the device or the network, or null if it cannot be had. */
export async function obtainRecipe(recipeId: string): Promise<Recipe | null> {
  const { recipes, downloads } = useKitchen.getState();
  if (isOwnId(recipeId)) return recipes[recipeId] ? ownAsRecipe(recipes[recipeId]) : null;
  const stored = downloads[recipeId] && (await readDownload(downloads[recipeId]).catch(() => null));
  if (stored) return stored;
  const query = recipeQuery(recipeId);
  if (useConnection.getState().online) await queryClient.prefetchQuery(query);
  return queryClient.getQueryData(query.queryKey) ?? null;
}

/** Until this succeeds, screens warn of both the summary's allergens and the copy's. It runs again at each sync. */
async function correctStoredCopies({ summaries }: Snapshot): Promise<void> {
  const cached = new Map(
    queryClient.getQueriesData<Recipe | null>({ queryKey: [RECIPE_QUERY] }).map(([key, recipe]) => [key[1], recipe]),
  );
  const { downloads, sessions, shopping } = useKitchen.getState();
  const listed = Object.values(shopping).flatMap(({ sourceRecipeIds }) => sourceRecipeIds);
  const held = new Set([...cached.keys(), ...Object.keys(downloads), ...Object.keys(sessions), ...listed]);
  for (const summary of summaries.filter(({ id }) => held.has(id))) {
    const { id, updatedAt } = summary;
    const isOld = (copy?: { updatedAt: string } | null): boolean => !!copy && copy.updatedAt !== updatedAt;
    const stored = useKitchen.getState();
    if (isOld(cached.get(id))) await queryClient.invalidateQueries({ queryKey: [RECIPE_QUERY, id] });
    if (![stored.downloads[id]?.summary, stored.sessions[id]?.recipe].some(isOld) && itemsBehind(summary).length === 0)
      continue;
    const latest = await recipeApi.get(id).catch(() => null);
    if (!latest) continue;
    correctItems(latest);
    if (isOld(stored.sessions[id]?.recipe)) changeSession(id, (session) => withCorrection(session, latest));
    if (isOld(useKitchen.getState().downloads[id]?.summary)) await correctDownload(latest).catch(() => undefined);
  }
}

async function keepOnFile(snapshot: Snapshot): Promise<void> {
  if (snapshot === onFile) return;
  await writeSnapshot(snapshot);
  onFile = snapshot;
}

export const catalogueQuery = queryOptions<Snapshot>({
  queryKey: CATALOGUE_KEY,
  queryFn: async () => {
    const snapshot = await syncSnapshot(recipeApi, savedSnapshot() ?? null);
    await keepOnFile(snapshot).catch(() => undefined);
    void correctStoredCopies(snapshot);
    return snapshot;
  },
  structuralSharing: false,
});

/** Shows the saved summaries at once, marked stale so that the first screen brings them up to date. */
export function loadCatalogue(): Promise<void> {
  // Once: after a crash the screens start again, and memory may be ahead of the file.
  return (loading ??= readSnapshot().then((snapshot) => {
    onFile = snapshot;
    if (onFile) queryClient.setQueryData(CATALOGUE_KEY, onFile, { updatedAt: 1 });
  }));
}
