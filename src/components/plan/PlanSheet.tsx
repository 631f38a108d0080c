import { useState, type ReactElement } from 'react';

import { MEALS, placeInWeek, slotId, weekDates, type SlotKey } from '@core/plan/week';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { say } from '@/hooks/useMessage';
import { putSlot, slotName, useSlot } from '@/hooks/usePlan';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';

import { WeekSwitcher } from './WeekSwitcher';

interface PlanSheetProps {
  recipeId: string;
  people: number;
  onClose: () => void;
}

export function PlanSheet({ recipeId, people, onClose }: PlanSheetProps): ReactElement {
  const today = useToday();
  const library = useLibrary();
  const [key, setKey] = useState<SlotKey>({ ...placeInWeek(today), meal: 'lunch' });
  const dates = weekDates(key.weekStart);
  const taken = useSlot(slotId(key));
  const confirm = (): void => {
    putSlot({ ...key, recipeId, people });
    onClose();
    say({ text: t('planned', { slot: slotName(key) }) });
  };
  return (
    <Sheet title={t('planTitle')} onClose={onClose}>
      <WeekSwitcher weekStart={key.weekStart} onChange={(weekStart) => setKey({ ...key, weekStart })} />
      <Choices
        label={t('day')}
        options={dates}
        nameOf={(date) => dateText(date, 'weekday')}
        value={dates[key.day]}
        onChange={(date) => setKey({ ...key, day: dates.indexOf(date) })}
      />
      <Choices
        label={t('meal')}
        options={MEALS}
        nameOf={(meal) => t(`meal.${meal}`)}
        value={key.meal}
        onChange={(meal) => setKey({ ...key, meal })}
      />
      {taken && taken.recipeId !== recipeId && (
        <Notice text={t('slotTaken', { dish: titleIn(library, taken.recipeId) })} />
      )}
      <Button large label={`${t('confirmPlan')} ${t('forPeople', { count: people })}`} onPress={confirm} />
    </Sheet>
  );
}
