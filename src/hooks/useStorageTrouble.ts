import { useShallow } from 'zustand/react/shallow';

import { useStorageStatus, type StorageStatus } from '@/store/status';
import { retrySaves } from '@/store/writer';

export function useStorageTrouble(): StorageStatus & { retry: () => void; acknowledge: () => void } {
  return {
    ...useStorageStatus(useShallow((status) => status)),
    retry: () => void retrySaves(),
    acknowledge: () => useStorageStatus.setState({ setAside: 0 }),
  };
}
