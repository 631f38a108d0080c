import { useMemo } from 'react';

import { hasProgress, type CookSession } from '@core/cooking/session';
import { t } from '@/i18n';
import { abandonCooking } from '@/store/cooking';
import { useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';

export { beginCooking, changeSession, finishCooking, showStep } from '@/store/cooking';

export function useSession(recipeId: string): CookSession | undefined {
  return useKitchen((saved) => saved.sessions[recipeId]);
}

/** Every dish on the stove, the one last opened first. */
export function useSessions(): CookSession[] {
  const sessions = useKitchen((saved) => saved.sessions);
  return useMemo(() => Object.values(sessions).sort((a, b) => (a.openedAt < b.openedAt ? 1 : -1)), [sessions]);
}

export function useCookingFor(recipeId: string): number | undefined {
  return useKitchen((saved) => saved.sessions[recipeId]?.people);
}

/** Takes a dish off the stove, with an undo if that loses anything. */
export function stopCooking(session: CookSession): void {
  const run = abandonCooking(session.recipeId);
  if (hasProgress(session)) say({ text: t('abandoned'), action: { label: t('undo'), run } });
}
