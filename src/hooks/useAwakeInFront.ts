import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { onForeground } from '@/services/foreground';

/** Follows focus, since a covered screen stays mounted. A browser drops the lock with a hidden tab, so it is taken again. */
export function useAwakeInFront(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      let held: Promise<unknown>;
      const hold = (): void => {
        held = activateKeepAwakeAsync(tag).catch(() => undefined);
      };
      hold();
      const stop = onForeground(hold);
      return () => {
        stop();
        void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    }, [tag]),
  );
}
