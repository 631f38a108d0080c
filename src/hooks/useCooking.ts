import { useMemo } from 'react';

import type { CookSession } from '@core/cooking/session';
import { useKitchen } from '@/store/kitchen';

export { abandonCooking, beginCooking, changeSession, finishCooking, showStep } from '@/store/cooking';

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
