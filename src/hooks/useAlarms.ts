import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import * as z from 'zod';

import { alertsOf, type TimerAlert } from '@core/cooking/alerts';
import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifications';
import { startRinging } from '@/services/ring';
import { syncAlerts } from '@/services/timer-alerts';
import { currentAlerts, sessionNow } from '@/store/cooking';

import { useClock } from './useClock';
import { useStove } from './useCooking';

export type Way = 'navigate' | 'replace';

const targetSchema = z.object({ recipeId: z.string(), stepIndex: z.int() });

/** With no step, opens the dish where it was left. From one dish to another it replaces the screen, so that leaving is one press. */
export function openStep(
  { recipeId, stepIndex }: { recipeId: string; stepIndex?: number },
  way: Way = 'navigate',
): void {
  router[way]({ pathname: '/cook/[id]', params: { id: recipeId, step: stepIndex } });
}

export function useRing(ringing: boolean): void {
  useEffect(() => (ringing ? startRinging() : undefined), [ringing]);
}

function useAlerts(): TimerAlert[] {
  const sessions = useStove();
  return useMemo(() => alertsOf(sessions), [sessions]);
}

/** The timers that are ringing, the earliest first. */
export function useRingingAlerts(): TimerAlert[] {
  const alerts = useAlerts();
  const endedCount = useClock((now) => alerts.filter(({ at }) => at <= now).length, alerts.length > 0 ? 250 : null);
  return [...alerts].sort((a, b) => a.at - b.at).slice(0, endedCount);
}

/** Keeps the system's notifications in step with the timers, rings in the app, and returns the timers that are ringing. */
export function useAlarms(): TimerAlert[] {
  const alerts = useAlerts();

  const ids = alerts
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => void syncAlerts(currentAlerts()), [ids]);
  useEffect(() => {
    const renew = (): void => void syncAlerts(currentAlerts(), true);
    renew();
    return onForeground(renew);
  }, []);

  useEffect(
    () =>
      notifier.onOpened((data) => {
        const target = targetSchema.safeParse(data).data;
        if (target && sessionNow(target.recipeId)) openStep(target);
      }),
    [],
  );

  const ringing = useRingingAlerts();
  useRing(ringing.length > 0);
  return ringing;
}
