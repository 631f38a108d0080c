import { withFreshModules } from './fresh-modules';
import { disk, endProcess, files, finished, storage } from './phone';

function storeModules() {
  return {
    ...(require('@/services/query-client') as typeof import('@/services/query-client')),
    ...(require('@/services/snapshot-file') as typeof import('@/services/snapshot-file')),
    ...(require('@/services/timer-alerts') as typeof import('@/services/timer-alerts')),
    ...(require('@/store/backup') as typeof import('@/store/backup')),
    ...(require('@/store/catalogue') as typeof import('@/store/catalogue')),
    ...(require('@/store/cooking') as typeof import('@/store/cooking')),
    ...(require('@/store/downloads') as typeof import('@/store/downloads')),
    ...(require('@/store/kitchen') as typeof import('@/store/kitchen')),
    ...(require('@/store/library') as typeof import('@/store/library')),
    ...(require('@/store/load') as typeof import('@/store/load')),
    ...(require('@/store/own-recipes') as typeof import('@/store/own-recipes')),
    ...(require('@/store/settings') as typeof import('@/store/settings')),
    ...(require('@/store/shopping') as typeof import('@/store/shopping')),
    ...(require('@/store/status') as typeof import('@/store/status')),
    ...(require('@/store/writer') as typeof import('@/store/writer')),
  };
}

export const settle = () => jest.advanceTimersByTimeAsync(10);

/** Kills any earlier process, and starts the store and the services with no screens. */
export async function startStore() {
  await endProcess();
  const modules = withFreshModules(['store', 'services', 'config', 'i18n'], storeModules);
  await Promise.all([modules.loadKitchen(), modules.loadCatalogue()]);
  const { queryClient, catalogueQuery, useKitchen, useStorageStatus } = modules;
  return {
    ...modules,
    saved: useKitchen.getState,
    status: useStorageStatus.getState,
    snapshot: () => queryClient.getQueryData(catalogueQuery.queryKey),
    async sync() {
      try {
        return await finished(queryClient.fetchQuery({ ...catalogueQuery, staleTime: 0 }));
      } finally {
        // Stored copies are corrected after the sync has answered.
        await jest.advanceTimersByTimeAsync(5000);
      }
    },
  };
}

export type Store = Awaited<ReturnType<typeof startStore>>;

/** Kills the app at each write of a change in turn, and then after its last. Returns what each restart found. */
export async function killAtEveryWrite<Found>(change: (store: Store) => unknown, look: (store: Store) => Found) {
  await settle();
  const before = { rows: storage.rows, files: files.byUri };
  const found: Awaited<Found>[] = [];
  for (let writes = 0, killed = true; killed; writes++) {
    storage.rows = new Map(before.rows);
    files.byUri = new Map(before.files);
    const store = await startStore();
    disk.killAfter(writes);
    void Promise.resolve(change(store)).catch(() => undefined);
    await settle();
    killed = disk.dead;
    found.push(await look(await startStore()));
  }
  return found;
}
