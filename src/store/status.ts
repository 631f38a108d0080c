import { create } from 'zustand';

export interface StorageStatus {
  phase: 'loading' | 'ready' | 'unreadable' | 'too-new';
  /** Records that could not be read at this start. They stay in storage. */
  setAside: number;
  /** The allergies were among them, so the cook must give them again. */
  settingsLost: boolean;
  saveFailed: boolean;
}

export const useStorageStatus = create<StorageStatus>(() => ({
  phase: 'loading',
  setAside: 0,
  settingsLost: false,
  saveFailed: false,
}));
