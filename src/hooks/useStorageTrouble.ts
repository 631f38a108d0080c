import { useStorageStatus, type StorageStatus } from '@/store/status';
import { retrySaves } from '@/store/writer';

export function useStorageTrouble(): StorageStatus & { retry: () => void; acknowledge: () => void } {
  return {
    ...useStorageStatus(),
    retry: () => void retrySaves(),
    acknowledge: () => useStorageStatus.setState({ setAside: 0 }),
  };
}
