import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { say, useMessageStore, type Message } from '@/store/messages';

export { say } from '@/store/messages';

const SHOWN_MS = { plain: 3000, needsThought: 7000 };
/** An action often speaks and then leaves its screen. */
const SAME_ACTION_MS = 700;

const isPlain = ({ action, tone, lasting }: Message): boolean => !action && !lasting && tone !== 'problem';

export function useMessage(): Message | null {
  return useMessageStore((state) => state.message);
}

/** Clears the passing message in its time, whichever screen is showing it by then. */
export function useMessageExpiry(message: Message | null): void {
  useEffect(() => {
    if (!message || message.lasting) return;
    const timeout = setTimeout(() => say(null), isPlain(message) ? SHOWN_MS.plain : SHOWN_MS.needsThought);
    return () => clearTimeout(timeout);
  }, [message]);

  const pathname = usePathname();
  const saidAt = useRef(0);
  useEffect(() => void (saidAt.current = Date.now()), [message]);
  // On the next screen it would read as news of that screen.
  useEffect(() => {
    const shown = useMessageStore.getState().message;
    if (shown && !shown.lasting && shown.tone !== 'problem' && Date.now() - saidAt.current > SAME_ACTION_MS) say(null);
  }, [pathname]);
}
