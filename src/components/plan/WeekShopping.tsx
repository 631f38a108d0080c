import { useState, type ReactElement } from 'react';

import { peopleToShopFor, type PlanSlot } from '@core/plan/week';
import { Button } from '@/components/ui/Button';
import { ShoppingBasketIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { slotsOfWeek } from '@/hooks/usePlan';
import { useWeekShopping } from '@/hooks/useWeekShopping';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

/** Adds a week's meals to the list. If some were added before, it asks whether to add only the rest. */
export function WeekShopping({ weekStart }: { weekStart: string }): ReactElement {
  const library = useLibrary();
  const { shop, busy, leftOut, dismiss } = useWeekShopping();
  const [fresh, setFresh] = useState<PlanSlot[] | null>(null);
  const namesOf = (slots: readonly PlanSlot[]): string =>
    listText([...new Set(slots.map(({ recipeId }) => titleIn(library, recipeId)))]);
  const add = (slots: readonly PlanSlot[]): void => {
    setFresh(null);
    shop(slots);
  };
  const addAll = (): void => add(slotsOfWeek(weekStart).map((slot) => ({ ...slot, shoppedFor: undefined })));
  const ask = (): void => {
    const slots = slotsOfWeek(weekStart);
    if (slots.some(({ shoppedFor }) => shoppedFor)) setFresh(slots.filter((slot) => peopleToShopFor(slot) > 0));
    else addAll();
  };

  return (
    <>
      {leftOut.length > 0 && (
        <Notice
          text={t('weekIncomplete', { names: namesOf(leftOut) })}
          action={{ label: t('retry'), run: () => shop(leftOut) }}
          onClose={dismiss}
        />
      )}
      <Button icon={ShoppingBasketIcon} label={t(busy ? 'loading' : 'shopForWeek')} disabled={busy} onPress={ask} />
      {fresh && (
        <Sheet title={t('weekAddedBefore')} onClose={() => setFresh(null)}>
          <Txt tone="muted">{fresh.length > 0 ? t('newInWeek', { names: namesOf(fresh) }) : t('nothingNewInWeek')}</Txt>
          {fresh.length > 0 && <Button large label={t('shopForNew')} onPress={() => add(fresh)} />}
          <Button large kind="outline" label={t('shopForWeekAgain')} onPress={addAll} />
        </Sheet>
      )}
    </>
  );
}
