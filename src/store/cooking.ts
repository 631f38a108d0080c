import { alertsOf, type TimerAlert } from '@core/cooking/alerts';
import { newSession, timerOf, turnedTo, withTimer, type CookSession } from '@core/cooking/session';
import { actOnTimer, type TimerAction } from '@core/cooking/timer';
import { localDate, mealCooked, slotId } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { newId } from '@/services/ids';

import { commit, useKitchen } from './kitchen';
import { settingsOf } from './settings';

export function sessionNow(recipeId: string): CookSession | undefined {
  return useKitchen.getState().sessions[recipeId];
}

export function currentAlerts(): TimerAlert[] {
  return alertsOf(Object.values(useKitchen.getState().sessions));
}

export function beginCooking(recipe: Recipe, people: number, slot?: string): void {
  const view = settingsOf(useKitchen.getState()).level === 'experienced' ? 'list' : 'pages';
  void commit({
    sessions: {
      [recipe.id]: newSession({ id: newId(), recipe, people, slot, view, openedAt: new Date().toISOString() }),
    },
  });
}

export function changeSession(recipeId: string, change: (session: CookSession) => Partial<CookSession>): void {
  const session = sessionNow(recipeId);
  if (session) void commit({ sessions: { [recipeId]: { ...session, ...change(session) } } });
}

/** Turns to a timer's step, if the dish has such a step. */
export function showStep(recipeId: string, stepIndex: number): void {
  changeSession(recipeId, (session) => (session.recipe.steps[stepIndex] ? turnedTo(session, stepIndex, true) : {}));
}

export function changeTimer(recipeId: string, stepIndex: number, action: TimerAction): void {
  changeSession(recipeId, (session) => {
    const timer = timerOf(session, stepIndex);
    return timer ? withTimer(session, actOnTimer(timer, action, Date.now())) : session;
  });
}

/** Returns the way to take it back. */
export function abandonCooking(recipeId: string): () => void {
  const session = sessionNow(recipeId) ?? null;
  void commit({ sessions: { [recipeId]: null } });
  return () => void commit({ sessions: { [recipeId]: session } });
}

/** Moves the dish to History and marks its meal in the plan. Returns the way to take that back. */
export function finishCooking(recipeId: string): () => void {
  const session = sessionNow(recipeId);
  if (!session) return () => undefined;
  const { id, people } = session;
  const meal = mealCooked(useKitchen.getState().plan, session, localDate(new Date()));
  void commit({
    history: { [id]: { id, recipeId, people, cookedAt: new Date().toISOString() } },
    plan: meal ? { [slotId(meal)]: { ...meal, cooked: true } } : {},
    sessions: { [recipeId]: null },
  });
  return () => {
    const now = meal && useKitchen.getState().plan[slotId(meal)];
    const plan = now?.recipeId === recipeId ? { [slotId(now)]: { ...now, cooked: undefined } } : {};
    void commit({ history: { [id]: null }, plan, sessions: { [recipeId]: session } });
  };
}
