import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { checkConnection, useConnection, watchConnection } from '@/services/connection';
import { onForeground } from '@/services/foreground';
import { onForeignWrite } from '@/services/other-tabs';
import { queryClient } from '@/services/query-client';
import { loadCatalogue } from '@/store/catalogue';
import { loadKitchen, takeForeignRow } from '@/store/load';
import { useStorageStatus, type StorageStatus } from '@/store/status';

export { persistOptions, queryClient } from '@/services/query-client';

/** Reads what is on the device, never waiting on the network, and then follows the outside world. */
export function useStartup(): { phase: StorageStatus['phase']; retry: () => void } {
  const phase = useStorageStatus((status) => status.phase);
  const [filesRead, setFilesRead] = useState(false);

  useEffect(() => {
    void loadKitchen();
    void Promise.all([loadCatalogue(), checkConnection()]).then(() => setFilesRead(true));
    const stops = [
      watchConnection(),
      onForeignWrite(takeForeignRow),
      onForeground(() => void checkConnection().then(() => focusManager.onFocus())),
      useConnection.subscribe(({ online }, before) => {
        if (online && !before.online)
          void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'file' });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  return { phase: filesRead ? phase : 'loading', retry: () => void loadKitchen() };
}
