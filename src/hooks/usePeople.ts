import { useState } from 'react';

import { localDate } from '@core/plan/week';
import { commit, useKitchen } from '@/store/kitchen';

import { useCookingFor } from './useCooking';
import { putSlot, useSlot } from './usePlan';
import { useSettings } from './useSettings';

const COUNTS_ID = 'latest';

/** Where a recipe was opened from. */
export interface Origin {
  /** That place's people count. */
  openedFor?: number;
  /** The id of a plan slot, whose count the stepper then changes. */
  slotId?: string;
}

/** Only today's count: a party's must not become the recipe's. */
function countsToday(): Record<string, number> {
  const counts = useKitchen.getState().counts[COUNTS_ID];
  return counts?.date === localDate(new Date()) ? counts.people : {};
}

/** How many people a recipe's page is for. */
export function usePeople(recipeId: string, { openedFor, slotId }: Origin): [number, (count: number) => void] {
  const slot = useSlot(slotId);
  const cookingFor = useCookingFor(recipeId);
  const { defaultPeople } = useSettings();
  const [earlier] = useState(() => countsToday()[recipeId]);
  const [chosen, setChosen] = useState<number>();
  const change = (count: number): void => {
    if (slot) return putSlot({ ...slot, people: count });
    setChosen(count);
    const people = { ...countsToday(), [recipeId]: count };
    void commit({ counts: { [COUNTS_ID]: { date: localDate(new Date()), people } } });
  };
  return [slot?.people ?? chosen ?? openedFor ?? cookingFor ?? earlier ?? defaultPeople, change];
}
