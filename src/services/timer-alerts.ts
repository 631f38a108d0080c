import type { TimerAlert } from '@core/cooking/alerts';
import { t } from '@/i18n';

import { notifier } from './notifications';

let queue: Promise<void> = Promise.resolve();

async function reconcile(alerts: readonly TimerAlert[], renew: boolean): Promise<void> {
  const pending = await notifier.pendingIds();
  for (const id of pending) if (!alerts.some((alert) => alert.id === id)) await notifier.cancel(id);
  for (const { id, at, dish, recipeId, stepIndex, stepText } of alerts) {
    if (at <= Date.now() || (pending.includes(id) && !renew)) continue;
    await notifier.schedule({
      id,
      at,
      title: t('timerEnded', { step: stepIndex + 1, dish }),
      body: stepText,
      target: { recipeId, stepIndex },
    });
  }
}

/**
 * Makes the system's notifications match the running timers. Calls run in order, so a quick start and pause leaves no
 * alarm. `renew` schedules them all again, in case a permission has changed. If the system refuses, the app still rings.
 */
export function syncAlerts(alerts: readonly TimerAlert[], renew = false): Promise<void> {
  queue = queue.then(() => reconcile(alerts, renew)).catch(() => undefined);
  return queue;
}
