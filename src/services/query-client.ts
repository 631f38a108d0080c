import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { recipeSchema } from '@core/recipe/schema';
import { QUERY_CACHE_KEY } from '@/store/writer';

export const RECIPE_QUERY = 'recipe';

/** About 300 KB: the cache is one row, and Android cannot read back a row over 2 MB. */
const RECIPES_KEPT = 40;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The HTTP layer does the retrying. In any other network mode, offline queries hang, even those that read files.
    queries: { retry: false, networkMode: 'always', gcTime: Infinity, staleTime: 60_000 },
  },
});

type Queries = PersistedClient['clientState']['queries'];

function withQueries(client: PersistedClient, choose: (queries: Queries) => Queries): PersistedClient {
  return { ...client, clientState: { mutations: [], queries: choose(client.clientState.queries) } };
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  maxAge: Infinity,
  // By default a query whose refetch failed would be dropped, just when its cached copy is needed.
  dehydrateOptions: { shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === RECIPE_QUERY && !!state.data },
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: (client) =>
      JSON.stringify(
        withQueries(client, (queries) =>
          [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt).slice(0, RECIPES_KEPT),
        ),
      ),
    deserialize: (text) =>
      withQueries(JSON.parse(text) as PersistedClient, (queries) =>
        queries.filter(({ state }) => recipeSchema.safeParse(state.data).success),
      ),
  }),
};
