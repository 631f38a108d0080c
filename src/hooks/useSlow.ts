import { useEffect, useState } from 'react';

const PATIENCE_MS = 4000;

/** Whether a request has run long enough to show the retry banner, well before its retries give up. */
export function useSlow(fetching: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!fetching) return;
    const timeout = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => {
      clearTimeout(timeout);
      setSlow(false);
    };
  }, [fetching]);
  return slow;
}
