import { useState, type ReactElement } from 'react';

import { placeInWeek, weekDates } from '@core/plan/week';
import { DayCard } from '@/components/plan/DayCard';
import { WeekShopping } from '@/components/plan/WeekShopping';
import { WeekSwitcher } from '@/components/plan/WeekSwitcher';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { DownloadIcon } from '@/components/ui/icons';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useToday } from '@/hooks/useClock';
import { useWeekDownload } from '@/hooks/useDownloads';
import { useWeekIsPlanned } from '@/hooks/usePlan';
import { t } from '@/i18n';

export default function Plan(): ReactElement {
  const today = useToday();
  const [chosenWeek, setChosenWeek] = useState<string>();
  const now = placeInWeek(today);
  const weekStart = chosenWeek ?? now.weekStart;
  const isPlanned = useWeekIsPlanned(weekStart);
  const week = useWeekDownload(weekStart);
  return (
    <Screen footer={isPlanned && <WeekShopping key={weekStart} weekStart={weekStart} />}>
      <Head title={t('planTitle')} hint={t('planHint')}>
        {week && (
          <Button
            kind="outline"
            icon={DownloadIcon}
            label={t(week.busy ? 'downloading' : 'download')}
            aria-label={t(week.busy ? 'downloading' : 'downloadWeek')}
            disabled={week.busy}
            className="max-w-[40%]"
            onPress={week.download}
          />
        )}
      </Head>
      <Box className="px-4 pb-2">
        <WeekSwitcher weekStart={weekStart} onChange={setChosenWeek} />
      </Box>
      <Scroll key={weekStart} startAt={weekStart === now.weekStart ? now.day : 0}>
        {weekDates(weekStart).map((date, day) => (
          <DayCard key={date} weekStart={weekStart} day={day} date={date} isToday={date === today} />
        ))}
      </Scroll>
    </Screen>
  );
}
