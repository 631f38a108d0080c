import { useMemo } from 'react';

import { selectionForDay } from '@core/daily/pick';
import type { Summary } from '@core/recipe/schema';

import { useToday } from './useClock';
import { useAdmitted, useLibrary, useOnline } from './useLibrary';
import { useSettings } from './useSettings';

const ROW_LENGTH = 8;
/** A week's meals. Search lists the rest. */
const OFFLINE_ROW_LENGTH = 21;
/** An overnight soak is simple, but no first dish for tonight. */
const EASY_MINUTES = 90;

export interface LevelRow {
  level: 'beginner' | 'advanced';
  dishes: Summary[];
}

/** The dishes that Home may put forward. */
export function useRecommendable(): readonly Summary[] {
  return useAdmitted(useLibrary().reachable, 'recommend');
}

/** A row for beginners and one for experienced cooks, the cook's own level first. */
export function useLevelRows(eligible: readonly Summary[]): LevelRow[] {
  const date = useToday();
  const experienced = useSettings().level === 'experienced';
  return useMemo(() => {
    const rows = (['beginner', 'advanced'] as const).map((level) => {
      const dishes = eligible.filter(
        ({ difficulty, course, totalMinutes }) =>
          difficulty === level &&
          course !== 'sauce' &&
          course !== 'drink' &&
          (level === 'advanced' || totalMinutes <= EASY_MINUTES),
      );
      return { level, dishes: selectionForDay(date + level, dishes, ROW_LENGTH) };
    });
    return (experienced ? rows.reverse() : rows).filter(({ dishes }) => dishes.length > 0);
  }, [eligible, date, experienced]);
}

export function useRecentlyCooked(history: readonly { recipeId: string }[]): readonly Summary[] {
  const { byId } = useLibrary();
  const cooked = useMemo(
    () => [...new Set(history.flatMap(({ recipeId }) => byId.get(recipeId) ?? []))],
    [history, byId],
  );
  return useAdmitted(cooked, 'browse').slice(0, ROW_LENGTH);
}

/** With no connection, the dishes that are on the device. */
export function useOfflineRow(): readonly Summary[] {
  const dishes = useAdmitted(useLibrary().onDevice, 'browse');
  return useOnline() ? [] : dishes.slice(0, OFFLINE_ROW_LENGTH);
}
