import type { TimerAlert } from '@core/cooking/alerts';
import { t } from '@/i18n';

import { notifier } from './notifications';
import { newQueue } from './queue';

const inTurn = newQueue();

/** The app rings by itself, and what the system refuses is asked again at the next sync. */
const ignoreRefusal = (): void => undefined;

async function reconcile(alerts: readonly TimerAlert[], renew: boolean): Promise<void> {
  const pending = await notifier.pendingIds();
  for (const id of pending)
    if (!alerts.some((alert) => alert.id === id)) await notifier.cancel(id).catch(ignoreRefusal);
  for (const { id, at, dish, recipeId, stepIndex, stepText } of alerts) {
    if (at <= Date.now() || (pending.includes(id) && !renew)) continue;
    const title = t('timerEnded', { step: stepIndex + 1, dish });
    await notifier.schedule({ id, at, title, body: stepText, target: { recipeId, stepIndex } }).catch(ignoreRefusal);
  }
}

/**
 * Makes the system's notifications match the running timers. Calls run in order, so a quick start and pause leaves no
 * alarm. `renew` schedules them all again, in case a permission has changed.
 */
export function syncAlerts(alerts: readonly TimerAlert[], renew = false): Promise<void> {
  return inTurn(() => reconcile(alerts, renew)).catch(ignoreRefusal);
}
