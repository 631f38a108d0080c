import type { ReactElement } from 'react';

import { addLocalDays } from '@core/plan/week';
import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { ChevronLeftIcon, ChevronRightIcon } from '@/components/ui/icons';
import { LiveTxt } from '@/components/ui/Txt';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';

export function WeekSwitcher({
  weekStart,
  onChange,
}: {
  weekStart: string;
  onChange: (weekStart: string) => void;
}): ReactElement {
  return (
    <Box className="flex-row items-center gap-2">
      <IconButton
        repeats
        icon={ChevronRightIcon}
        label={t('previousWeek')}
        onPress={() => onChange(addLocalDays(weekStart, -7))}
      />
      <LiveTxt strong center className="flex-1">
        {t('weekRange', {
          from: dateText(weekStart, 'dayMonth'),
          to: dateText(addLocalDays(weekStart, 6), 'dayMonth'),
        })}
      </LiveTxt>
      <IconButton
        repeats
        icon={ChevronLeftIcon}
        label={t('nextWeek')}
        onPress={() => onChange(addLocalDays(weekStart, 7))}
      />
    </Box>
  );
}
