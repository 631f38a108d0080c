import type { ReactElement } from 'react';

import { MEALS, weekDates, type SlotKey } from '@core/plan/week';
import { Choices } from '@/components/ui/Chip';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';

import { WeekSwitcher } from './WeekSwitcher';

/** A week, a day of it and a meal. */
export function SlotFields({ value, onChange }: { value: SlotKey; onChange: (key: SlotKey) => void }): ReactElement {
  const dates = weekDates(value.weekStart);
  return (
    <>
      <WeekSwitcher weekStart={value.weekStart} onChange={(weekStart) => onChange({ ...value, weekStart })} />
      <Choices
        label={t('day')}
        options={dates}
        nameOf={(date) => dateText(date, 'weekday')}
        value={dates[value.day]}
        onChange={(date) => onChange({ ...value, day: dates.indexOf(date) })}
      />
      <Choices
        label={t('meal')}
        options={MEALS}
        nameOf={(meal) => t(`meal.${meal}`)}
        value={value.meal}
        onChange={(meal) => onChange({ ...value, meal })}
      />
    </>
  );
}
