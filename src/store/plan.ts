import { slotId, type PlanSlot, type SlotKey } from '@core/plan/week';

import { commit, useKitchen } from './kitchen';
import { byId } from './shopping';

/** Exchanges what two slots hold, if anything. What was listed for each, or is being cooked for it, goes along. */
export function exchangeSlots(one: SlotKey, other: SlotKey): void {
  const { plan, shopping, sessions } = useKitchen.getState();
  const [oneId, otherId] = [slotId(one), slotId(other)];
  const isMoved = ({ slot }: { slot?: string }): boolean => slot === oneId || slot === otherId;
  const moved = <Tied extends { slot?: string }>(tied: Tied): Tied =>
    isMoved(tied) ? { ...tied, slot: tied.slot === oneId ? otherId : oneId } : tied;
  const placed = (id: string, { weekStart, day, meal }: SlotKey): PlanSlot | null =>
    plan[id] ? { ...plan[id], weekStart, day, meal } : null;
  const items = Object.values(shopping).filter(({ shares }) => shares?.some(isMoved));
  const cooking = Object.values(sessions).filter(isMoved);
  void commit({
    plan: { [oneId]: placed(otherId, one), [otherId]: placed(oneId, other) },
    shopping: byId(items.map((item) => ({ ...item, shares: item.shares?.map(moved) }))),
    sessions: Object.fromEntries(cooking.map((session) => [session.recipeId, moved(session)])),
  });
}
