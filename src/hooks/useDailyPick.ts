import { useEffect, useMemo } from 'react';

import { judge } from '@core/allergens/verdict';
import { dishesForToday, pickForDay, recentPicks } from '@core/daily/pick';
import type { Summary } from '@core/recipe/schema';
import { commit, deletions, useKitchen } from '@/store/kitchen';

import { useCatalogueState } from './useCatalogueSync';
import { useToday } from './useClock';
import { useLibrary } from './useLibrary';
import { useSettings } from './useSettings';

/** The recipe of the day. Once picked it stays, unless it is deleted or no longer clear of the cook's allergens. */
export function useDailyPick(eligible: readonly Summary[]): Summary | undefined {
  const date = useToday();
  const { byId } = useLibrary();
  const { allergens: declared, level } = useSettings();
  const experienced = level === 'experienced';
  const picks = useKitchen((saved) => saved.picks);
  const waiting = useCatalogueState().state === 'first-sync';

  const stored = byId.get(picks[date]?.recipeId ?? '');
  const storedHolds = !!stored && judge(stored, declared) === 'clear';
  const pick = useMemo(() => {
    if (waiting) return undefined;
    if (storedHolds && eligible.includes(stored)) return stored;
    return byId.get(
      pickForDay(
        date,
        dishesForToday(eligible, experienced).map(({ id }) => id),
        Object.values(picks),
      ) ?? '',
    );
  }, [waiting, stored, storedHolds, byId, picks, date, eligible, experienced]);

  // Offline, a pick that is not on the device has a stand-in, and comes back with the connection.
  const recipeId = storedHolds ? undefined : pick?.id;
  useEffect(() => {
    const saved = useKitchen.getState().picks;
    if (!recipeId || saved[date]?.recipeId === recipeId) return;
    const recent = recentPicks(Object.values(saved), date).map((kept) => kept.date);
    void commit({
      picks: { ...deletions(Object.keys(saved).filter((day) => !recent.includes(day))), [date]: { date, recipeId } },
    });
  }, [recipeId, date]);
  return pick;
}
