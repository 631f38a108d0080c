import { useState, type ReactElement } from 'react';

import { placeInWeek, weekDates } from '@core/plan/week';
import { DayCard } from '@/components/plan/DayCard';
import { WeekSwitcher } from '@/components/plan/WeekSwitcher';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { ShoppingBasketIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useToday } from '@/hooks/useClock';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { slotsOfWeek, useWeekIsPlanned } from '@/hooks/usePlan';
import { useWeekShopping } from '@/hooks/useWeekShopping';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

export default function Plan(): ReactElement {
  const today = useToday();
  const library = useLibrary();
  const [chosenWeek, setChosenWeek] = useState<string>();
  const now = placeInWeek(today);
  const weekStart = chosenWeek ?? now.weekStart;
  const isPlanned = useWeekIsPlanned(weekStart);
  const { shop, busy, leftOut, dismiss } = useWeekShopping();
  const leftOutNames = listText([...new Set(leftOut.map(({ recipeId }) => titleIn(library, recipeId)))]);

  const footer = isPlanned && (
    <>
      {leftOut.length > 0 && (
        <Notice
          text={t('weekIncomplete', { names: leftOutNames })}
          action={{ label: t('retry'), run: () => shop(leftOut) }}
          onClose={dismiss}
        />
      )}
      <Button
        icon={ShoppingBasketIcon}
        label={t(busy ? 'loading' : 'shopForWeek')}
        disabled={busy}
        onPress={() => shop(slotsOfWeek(weekStart))}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Head title={t('planTitle')} hint={t('planHint')} />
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
