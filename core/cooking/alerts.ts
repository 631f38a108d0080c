import type { CookSession } from './session';
import { endOf } from './timer';

export interface TimerAlert {
  id: string;
  at: number;
  recipeId: string;
  stepIndex: number;
  dish: string;
  stepText: string;
}

/** One alert for each running timer, ended or not. The id holds the end, so a changed timer is another alert. */
export function alertsOf(sessions: readonly Pick<CookSession, 'recipeId' | 'recipe' | 'timers'>[]): TimerAlert[] {
  return sessions.flatMap(({ recipeId, recipe, timers }) =>
    timers.flatMap((timer) => {
      const at = endOf(timer);
      if (at === null) return [];
      const { stepIndex } = timer;
      const stepText = recipe.steps[stepIndex]?.text ?? '';
      return { id: `timer:${recipeId}:${stepIndex}:${at}`, at, recipeId, stepIndex, dish: recipe.title, stepText };
    }),
  );
}
