import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes identity and always calls the latest version, so that memoised children stay put. */
export function useStable<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
