import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { localDate, type PlanSlot } from '@core/plan/week';
import { isStillToBuy } from '@core/shopping/shares';
import { commit, useKitchen } from '@/store/kitchen';

import { changeSession, useCookingFor } from './useCooking';
import { putSlot, useSlot } from './usePlan';
import { listOf } from './useRecords';
import { useSettings } from './useSettings';

const COUNTS_ID = 'latest';
const KEEP_AFTER_MS = 200;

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

export function keepCount(recipeId: string, count: number): void {
  if (countsToday()[recipeId] === count) return;
  void commit({
    counts: { [COUNTS_ID]: { date: localDate(new Date()), people: { ...countsToday(), [recipeId]: count } } },
  });
}

export function changeCookingFor(recipeId: string, people: number): void {
  changeSession(recipeId, () => ({ people }));
  keepCount(recipeId, people);
}

/** Once its shopping is over, the list is not put behind the plan. */
function onTheStove(slot: PlanSlot, people: number): PlanSlot {
  const isBought = slot.shoppedFor === slot.people && !isStillToBuy(listOf(useKitchen.getState().shopping), slot);
  return { ...slot, people, shoppedFor: isBought ? people : slot.shoppedFor };
}

/** How many people a recipe's page is for. */
export function usePeople(recipeId: string, { openedFor, slotId }: Origin): [number, (count: number) => void] {
  const slot = useSlot(slotId);
  const cookingFor = useCookingFor(recipeId);
  const { defaultPeople } = useSettings();
  const [earlier] = useState(() => countsToday()[recipeId]);
  const [chosen, setChosen] = useState<number>();
  // The page stays open behind Cooking Mode, and follows a change made there.
  const [followed, setFollowed] = useState(cookingFor);
  if (cookingFor !== followed) {
    setFollowed(cookingFor);
    if (cookingFor !== undefined) setChosen(cookingFor);
  }
  // So does the slot that it is being cooked for, but not one that was planned for another count.
  const cookedFor = useRef(cookingFor);
  useEffect(() => {
    if (slot && cookingFor && cookedFor.current !== cookingFor && cookedFor.current === slot.people)
      putSlot(onTheStove(slot, cookingFor));
    cookedFor.current = cookingFor;
  }, [slot, cookingFor]);
  useEffect(() => {
    if (chosen === undefined) return;
    // Once the amounts are drawn, and even if the page is left by then.
    setTimeout(() => keepCount(recipeId, chosen), KEEP_AFTER_MS);
  }, [recipeId, chosen]);
  const navigation = useNavigation<{ setParams: (params: { people: number }) => void }>();
  useEffect(() => {
    if (openedFor === undefined || chosen === undefined || chosen === openedFor) return;
    // A count in the address is the one that a reload shows.
    const timeout = setTimeout(() => navigation.setParams({ people: chosen }), KEEP_AFTER_MS);
    return () => clearTimeout(timeout);
  }, [navigation, openedFor, chosen]);
  const change = (count: number): void => (slot ? putSlot({ ...slot, people: count }) : setChosen(count));
  return [slot?.people ?? chosen ?? openedFor ?? cookingFor ?? earlier ?? defaultPeople, change];
}
