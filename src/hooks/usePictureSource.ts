import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { mediaAddress } from '@/config/api-address';
import { fileUri } from '@/services/files';

import { useOnline } from './useLibrary';

const RETRY_DELAYS_MS = [1000, 2500, 6000, 15_000];

const SETTLE_MS = 150;

/** Follows the value after a moment, so that rows flashing past in typing or scrolling fetch nothing. */
export function useSettled(value: string | null, atFirst: string | null): string | null {
  const [settled, setSettled] = useState(atFirst);
  useEffect(() => {
    const timeout = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return settled;
}

export function useFileUri(name: string): { uri: string | null; missing: boolean } {
  const { data } = useQuery({
    queryKey: ['file', name],
    queryFn: name ? () => fileUri(name) : skipToken,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  return { uri: data ?? null, missing: data === null };
}

/** A backend picture, asked for again after a failure, since the painter's queue may have been full. */
export function useRemotePicture(url: string | null): { uri: string | null; attempt: number; onError: () => void } {
  const online = useOnline();
  const [failure, setFailure] = useState({ url, attempt: 0, waiting: false });
  const { attempt, waiting } = failure.url === url ? failure : { attempt: 0, waiting: false };
  useEffect(() => {
    const delay = RETRY_DELAYS_MS[attempt];
    if (!waiting || !online || delay === undefined) return;
    const timeout = setTimeout(() => setFailure({ url, attempt: attempt + 1, waiting: false }), delay);
    return () => clearTimeout(timeout);
  }, [url, attempt, waiting, online]);
  return {
    uri: url && !waiting ? mediaAddress(url) : null,
    attempt,
    onError: () => setFailure({ url, attempt, waiting: true }),
  };
}
