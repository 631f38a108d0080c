import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isOwnId } from '@core/own/schema';
import type { Recipe } from '@core/recipe/schema';
import { recipeQuery } from '@/store/catalogue';
import { readDownload } from '@/store/downloads';
import { useKitchen } from '@/store/kitchen';
import { ownAsRecipe } from '@/store/library';

import { useOnline } from './useLibrary';
import { useSlow } from './useSlow';

export type RecipeState =
  | { status: 'ready'; recipe: Recipe; stale: boolean; retry: () => void }
  | { status: 'loading' | 'deleted' | 'not-available' | 'failed'; retry: () => void };

function useDownloaded(id: string): UseQueryResult<Recipe> {
  const download = useKitchen((saved) => saved.downloads[id]);
  return useQuery({
    queryKey: ['download', download?.recipeFile],
    queryFn: download ? () => readDownload(download) : skipToken,
    gcTime: 0,
  });
}

/** This version of a catalogue recipe. It is fetched only if the device lacks it, as after a restore. */
export function useVersion({ id, updatedAt }: Pick<Recipe, 'id' | 'updatedAt'>): Recipe | undefined {
  const isIt = (copy?: Recipe | null): copy is Recipe => copy?.updatedAt === updatedAt;
  const stored = useDownloaded(id);
  const mayFetch = useOnline() && !stored.isLoading && !isIt(stored.data);
  const remote = useQuery({ ...recipeQuery(id), enabled: ({ state }) => mayFetch && !isIt(state.data) });
  return [remote.data, stored.data].find(isIt);
}

/** A recipe from wherever it can be had: the cook's own, the network or its cache, a download, or a dish on the stove. */
export function useRecipe(id: string): RecipeState {
  const online = useOnline();
  const own = useKitchen((saved) => saved.recipes[id]);
  const cooking = useKitchen((saved) => saved.sessions[id]?.recipe);
  const remote = useQuery({ ...recipeQuery(id), enabled: online && !isOwnId(id) });
  const stored = useDownloaded(id);
  const troubled = useSlow(remote.isFetching) || (remote.isError && !remote.isFetching);
  const retry = (): void => void remote.refetch();

  if (isOwnId(id))
    return own ? { status: 'ready', recipe: ownAsRecipe(own), stale: false, retry } : { status: 'deleted', retry };
  const fetched = online ? remote.data : undefined;
  const downloadIsCurrent = stored.data && (!fetched || fetched.updatedAt <= stored.data.updatedAt);
  const recipe = downloadIsCurrent ? stored.data : (fetched ?? cooking);
  if (recipe) return { status: 'ready', recipe, stale: online && troubled, retry };
  if (stored.isLoading) return { status: 'loading', retry };
  if (!online || fetched === null) return { status: 'not-available', retry };
  return { status: troubled ? 'failed' : 'loading', retry };
}
