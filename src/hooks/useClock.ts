import { useCallback, useSyncExternalStore } from 'react';

import { localDate } from '@core/plan/week';
import { onForeground } from '@/services/foreground';

/** A value read from the clock. It is looked at every `everyMs`, and its component redraws only when it changes. */
export function useClock<Value extends string | number | boolean>(
  read: (now: number) => Value,
  everyMs: number | null,
): Value {
  const subscribe = useCallback(
    (look: () => void) => {
      if (everyMs === null) return () => undefined;
      const interval = setInterval(look, everyMs);
      const stop = onForeground(look);
      return () => {
        clearInterval(interval);
        stop();
      };
    },
    [everyMs],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

export function useToday(): string {
  return useClock((now) => localDate(new Date(now)), 30_000);
}
