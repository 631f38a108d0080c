import { useMemo } from 'react';

import { useKitchen } from '@/store/kitchen';
import type { HistoryEntry } from '@/store/saved';

/** Newest first. */
export function useHistory(): HistoryEntry[] {
  const history = useKitchen((saved) => saved.history);
  return useMemo(() => Object.values(history).sort((a, b) => (a.cookedAt < b.cookedAt ? 1 : -1)), [history]);
}
