import { useEffect } from 'react';

import { useStable } from '@/hooks/useStable';

/** Has a browser's Back close something and leave the screen alone. Phones have no `navigation`: their Modal does it. */
export function useBrowserBack(close: () => void): void {
  const onBack = useStable(close);
  useEffect(() => {
    const intercept = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    };
    globalThis.navigation?.addEventListener('navigate', intercept);
    return () => globalThis.navigation?.removeEventListener('navigate', intercept);
  }, [onBack]);
}
