import { addLocalDays, slotId, type PlanSlot, type SlotKey } from '@core/plan/week';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';
import { commit, useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import { exchangeSlots } from '@/store/plan';
import type { Saved } from '@/store/saved';

export function useSlot(id = ''): PlanSlot | undefined {
  return useKitchen((saved) => saved.plan[id]);
}

export function useIsPlanned(id: string | undefined, recipeId: string): boolean {
  return useKitchen((saved) => saved.plan[id ?? '']?.recipeId === recipeId);
}

export function slotsOfWeek(weekStart: string, { plan }: Pick<Saved, 'plan'> = useKitchen.getState()): PlanSlot[] {
  return Object.values(plan).filter((slot) => slot.weekStart === weekStart);
}

export function useWeekIsPlanned(weekStart: string): boolean {
  return useKitchen((saved) => slotsOfWeek(weekStart, saved).length > 0);
}

export function slotName({ weekStart, day, meal }: SlotKey, dayAs: 'weekday' | 'day' = 'weekday'): string {
  return t('slotName', { meal: t(`meal.${meal}`), day: dateText(addLocalDays(weekStart, day), dayAs) });
}

export function putSlot(slot: PlanSlot): void {
  void commit({ plan: { [slotId(slot)]: slot } });
}

/** A meal that was in its new place takes its old one. */
export function moveSlot(from: SlotKey, to: SlotKey): void {
  const run = (): void => exchangeSlots(from, to);
  run();
  say({ text: t('mealMoved', { slot: slotName(to, 'day') }), action: { label: t('undo'), run } });
}

export function removeSlot(slot: PlanSlot): void {
  void commit({ plan: { [slotId(slot)]: null } });
  say({
    text: t(slot.shoppedFor ? 'removedButListed' : 'removedFromPlan'),
    action: { label: t('undo'), run: () => putSlot(slot) },
  });
}
