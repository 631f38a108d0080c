import { router } from 'expo-router';
import { useState } from 'react';

import { CHECKLIST_PAGE, hasForgottenTimer, timerOf, turnedTo, type Cooking } from '@core/cooking/session';
import { isInUse, isRinging, secondsLeft } from '@core/cooking/timer';
import { toggled } from '@core/toggled';
import { t } from '@/i18n';
import { useConnection } from '@/services/connection';
import { changeSession, changeTimer, finishCooking, sessionNow } from '@/store/cooking';
import { say } from '@/store/messages';

import { recipePage } from './useGoBack';
import { useLibrary } from './useLibrary';
import { keepCount } from './usePeople';

export interface CookingFlow {
  goTo: (page: number) => void;
  toggleDone: (stepIndex: number) => void;
  /** The step just left, if its timer was never started. */
  forgottenStep: number | null;
  ignoreForgotten: () => void;
  /** Finishes, or first sets `confirmingFinish` if a timer has time left. */
  askToFinish: () => void;
  confirmingFinish: boolean;
  finish: () => void;
  keepCooking: () => void;
}

export function useCookingFlow(session: Cooking): CookingFlow {
  const { recipeId, recipe, page, view } = session;
  const library = useLibrary();
  const lastStep = recipe.steps.length - 1;
  const [leftStep, setLeftStep] = useState<number | null>(null);
  const [confirmingFinish, setConfirmingFinish] = useState(false);

  const finish = (): void => {
    setConfirmingFinish(false);
    keepCount(recipeId, session.people);
    // Offline, a dish that is not on the device has no page once its session is gone.
    if (!useConnection.getState().online && !library.onDevice.some(({ id }) => id === recipeId)) router.dismissTo('/');
    else router.dismissTo(recipePage(recipeId));
    say({ text: t('finished'), action: { label: t('undo'), run: finishCooking(recipeId) } });
  };

  const askToFinish = (): void => {
    if (session.timers.some((timer) => isInUse(timer) && secondsLeft(timer, Date.now()) > 0)) setConfirmingFinish(true);
    else finish();
  };

  return {
    goTo: (wanted) => {
      const next = Math.max(CHECKLIST_PAGE, Math.min(lastStep, wanted));
      if (next === page) return;
      const leaving = sessionNow(recipeId);
      setLeftStep(next > page && leaving && hasForgottenTimer(leaving, page) ? page : null);
      changeSession(recipeId, (now) => turnedTo(now, next));
    },
    toggleDone: (stepIndex) => {
      const marks = toggled(sessionNow(recipeId)?.doneSteps ?? [], stepIndex);
      changeSession(recipeId, () => ({ doneSteps: marks }));
      const timer = timerOf(session, stepIndex);
      if (marks.includes(stepIndex) && timer && isRinging(timer, Date.now()))
        changeTimer(recipeId, stepIndex, 'dismiss');
      // The list is ticked in any order, so there only the last mark finishes.
      if (marks.includes(stepIndex) && (view === 'pages' ? stepIndex === lastStep : marks.length > lastStep))
        askToFinish();
    },
    forgottenStep: leftStep !== null && timerOf(session, leftStep)?.state === 'idle' ? leftStep : null,
    ignoreForgotten: () => setLeftStep(null),
    askToFinish,
    confirmingFinish,
    finish,
    keepCooking: () => setConfirmingFinish(false),
  };
}
