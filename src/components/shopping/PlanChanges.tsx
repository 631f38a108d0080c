import { memo, type ReactElement } from 'react';

import { addLocalDays, placeInWeek } from '@core/plan/week';
import { WeekShopping } from '@/components/plan/WeekShopping';
import { useToday } from '@/hooks/useClock';
import { useWeekIsPlanned } from '@/hooks/usePlan';

function Week({ weekStart }: { weekStart: string }): ReactElement | null {
  return useWeekIsPlanned(weekStart) ? <WeekShopping onlyIfBehind weekStart={weekStart} /> : null;
}

/** Says so when this week's plan or the next has changed since it was listed, and offers the update. */
export const PlanChanges = memo(function PlanChanges(): ReactElement[] {
  const { weekStart } = placeInWeek(useToday());
  return [weekStart, addLocalDays(weekStart, 7)].map((week) => <Week key={week} weekStart={week} />);
});
