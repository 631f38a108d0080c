import { create } from 'zustand';

import { withTimer } from '@core/cooking/session';
import { idleTimer, isInUse, isRinging, secondsLeft, type Timer, type TimerAction } from '@core/cooking/timer';
import { t } from '@/i18n';
import { notifier } from '@/services/notifications';
import { syncAlerts } from '@/services/timer-alerts';
import { changeSession, changeTimer, currentAlerts, sessionNow } from '@/store/cooking';
import { say } from '@/store/messages';
import { claimHint } from '@/store/settings';

import { useClock } from './useClock';

type Hint = 'alerts-off' | 'exact-alarms';

const useHintStore = create<{ hint: Hint | null }>(() => ({ hint: null }));
let askedThisRun = false;

/** The timer is already running while the cook answers the system's prompt. */
async function prepareAlerts(): Promise<void> {
  if (askedThisRun) return;
  askedThisRun = true;
  const granted = await notifier.askPermission().catch(() => false);
  const hint = granted ? notifier.openExactAlarmSettings && 'exact-alarms' : 'alerts-off';
  if (hint && claimHint(hint)) useHintStore.setState({ hint });
  await syncAlerts(currentAlerts(), true);
}

export function operateTimer(recipeId: string, stepIndex: number, action: TimerAction): void {
  const before = sessionNow(recipeId)?.timers.find((timer) => timer.stepIndex === stepIndex);
  changeTimer(recipeId, stepIndex, action);
  if (action === 'reset' && before && isInUse(before))
    say({
      text: t('timerReset'),
      action: { label: t('undo'), run: () => changeSession(recipeId, (session) => withTimer(session, before)) },
    });
  if (action === 'start') void prepareAlerts();
}

/** Gives a timer to a step that has none, and starts it. */
export function startNewTimer(recipeId: string, stepIndex: number, minutes: number): void {
  changeSession(recipeId, (session) => withTimer(session, idleTimer(stepIndex, minutes * 60)));
  operateTimer(recipeId, stepIndex, 'start');
}

/** Ticks from the clock alone: it redraws its own component and writes nothing. */
export function useSecondsLeft(timer: Timer): number {
  return useClock((now) => secondsLeft(timer, now), timer.state === 'running' ? 250 : null);
}

export function useIsOver(timer: Timer): boolean {
  return useClock((now) => isRinging(timer, now), timer.state === 'running' ? 250 : null);
}

export function useAlertHint(): { hint: Hint | null; dismiss: () => void; openSettings: () => void } {
  const dismiss = (): void => useHintStore.setState({ hint: null });
  const openSettings = (): void => {
    dismiss();
    void notifier.openExactAlarmSettings?.().catch(() => undefined);
  };
  return { hint: useHintStore((state) => state.hint), dismiss, openSettings };
}
