import { useQuery } from '@tanstack/react-query';

import { catalogueQuery } from '@/store/catalogue';

import { useOnline } from './useLibrary';
import { useSlow } from './useSlow';

const SYNC_EVERY_MS = 15 * 60_000;

export type CatalogueState = 'fresh' | 'offline' | 'first-sync' | 'first-sync-failed' | 'stale';

/** Keeps the summaries up to date: at the start, on return to the app, on reconnecting, and now and then. */
export function useCatalogueSync(): void {
  useQuery({ ...catalogueQuery, enabled: useOnline(), refetchInterval: SYNC_EVERY_MS, notifyOnChangeProps: [] });
}

export function useCatalogueState(): { state: CatalogueState; retry: () => void } {
  const online = useOnline();
  const { data, isError, isFetching, refetch } = useQuery({ ...catalogueQuery, enabled: false });
  const troubled = useSlow(isFetching) || (isError && !isFetching);
  const retry = (): void => void refetch();
  if (!online) return { state: 'offline', retry };
  if (data) return { state: troubled ? 'stale' : 'fresh', retry };
  return { state: isError && !isFetching ? 'first-sync-failed' : 'first-sync', retry };
}
