import { useEffect } from 'react';

import { say, useMessageStore, type Message } from '@/store/messages';

export { say } from '@/store/messages';

const SHOWN_MS = { plain: 3000, needsThought: 7000 };

/** The passing message, which clears itself. */
export function useMessage(): Message | null {
  const message = useMessageStore((state) => state.message);
  useEffect(() => {
    if (!message || message.lasting) return;
    const timeout = setTimeout(
      () => say(null),
      message.action || message.tone === 'problem' ? SHOWN_MS.needsThought : SHOWN_MS.plain,
    );
    return () => clearTimeout(timeout);
  }, [message]);
  return message;
}
