import { slotId, weekDates, type PlanSlot, type SlotKey } from '@core/plan/week';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';
import { commit, useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';

/** The slots of every week, by `slotId`. */
export function usePlan(): Record<string, PlanSlot> {
  return useKitchen((saved) => saved.plan);
}

export function slotName({ weekStart, day, meal }: SlotKey): string {
  return t('slotName', { meal: t(`meal.${meal}`), day: dateText(weekDates(weekStart)[day] ?? weekStart, 'weekday') });
}

export function putSlot(slot: PlanSlot): void {
  void commit({ plan: { [slotId(slot)]: slot } });
}

export function removeSlot(slot: PlanSlot): void {
  void commit({ plan: { [slotId(slot)]: null } });
  say({ text: t('removedFromPlan'), action: { label: t('undo'), run: () => putSlot(slot) } });
}
