import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { hasProgress, stepToDo, type Cooking, type CookSession } from '@core/cooking/session';
import { t } from '@/i18n';
import { abandonCooking, beginCooking, sessionNow } from '@/store/cooking';
import { useKitchen } from '@/store/kitchen';
import { ownAsRecipe } from '@/store/library';
import { say } from '@/store/messages';

import { useRecords } from './useRecords';

export { beginCooking, changeSession, finishCooking, showStep } from '@/store/cooking';

const STOVE_FIELDS = ['recipeId', 'recipe', 'timers', 'openedAt'] as const;
const NONE: number[] = [];

export function useCooking(recipeId: string): Cooking | undefined {
  return useKitchen(
    useShallow(({ sessions }) => {
      if (!sessions[recipeId]) return undefined;
      const { doneSteps, gathered, ...cooking } = sessions[recipeId];
      return cooking;
    }),
  );
}

export function useDoneSteps(recipeId: string): readonly number[] {
  return useKitchen((saved) => saved.sessions[recipeId]?.doneSteps ?? NONE);
}

export function useIsDone(recipeId: string, stepIndex: number): boolean {
  return useKitchen((saved) => saved.sessions[recipeId]?.doneSteps.includes(stepIndex) ?? false);
}

export function useIsGathered(recipeId: string, key: string): boolean {
  return useKitchen((saved) => saved.sessions[recipeId]?.gathered.includes(key) ?? false);
}

/** Every dish on the stove, the one last opened first. */
export function useStove(): Pick<CookSession, (typeof STOVE_FIELDS)[number]>[] {
  const dishes = useRecords('sessions', STOVE_FIELDS);
  return useMemo(() => [...dishes].sort((a, b) => (a.openedAt < b.openedAt ? 1 : -1)), [dishes]);
}

export function useCookingFor(recipeId: string): number | undefined {
  return useKitchen((saved) => saved.sessions[recipeId]?.people);
}

export function isUnderWay(recipeId: string): boolean {
  const session = sessionNow(recipeId);
  return !!session && hasProgress(session);
}

/** A page that is covered does not follow the ticks: there any dish on the stove counts. */
export function useIsUnderWay(recipeId: string): boolean {
  const covered = !useIsFocused();
  return useKitchen(({ sessions }) => (covered ? recipeId in sessions : isUnderWay(recipeId)));
}

export function stepToDoNow(recipeId: string): number | undefined {
  const session = sessionNow(recipeId);
  return session && stepToDo(session);
}

/** Takes a dish off the stove, with an undo if that loses anything. */
export function stopCooking(recipeId: string): void {
  const loses = isUnderWay(recipeId);
  const run = abandonCooking(recipeId);
  if (loses) say({ text: t('abandoned'), action: { label: t('undo'), run } });
}

/** The way to begin again, if the cook has since given their own recipe another number of steps. */
export function useEditedSince({ recipeId, recipe, people, slot }: Cooking): (() => void) | undefined {
  const own = useKitchen((saved) => saved.recipes[recipeId]);
  if (!own || own.steps.length === recipe.steps.length) return undefined;
  return () => {
    const run = abandonCooking(recipeId);
    beginCooking(ownAsRecipe(own), people, slot);
    say({ text: t('begunAgain'), action: { label: t('undo'), run } });
  };
}
