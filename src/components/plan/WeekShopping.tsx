import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ShoppingBasketIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { useWeekListing, useWeekShopping, weekChanges, type WeekChanges } from '@/hooks/useWeekShopping';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

interface WeekShoppingProps {
  weekStart: string;
  /** Shows nothing while the list is in line with the week. */
  onlyIfBehind?: boolean;
}

/** Adds a week's meals to the list. If it was added before, it offers to bring the list in line with it. */
export function WeekShopping({ weekStart, onlyIfBehind }: WeekShoppingProps): ReactElement | null {
  const library = useLibrary();
  const { shop, busy, leftOut, dismiss } = useWeekShopping(weekStart);
  const listing = useWeekListing(weekStart);
  const [changes, setChanges] = useState<WeekChanges>();
  const namesOf = (recipeIds: readonly string[]): string =>
    listText([...new Set(recipeIds.map((recipeId) => titleIn(library, recipeId)))]);
  const choose: typeof shop = (errand) => {
    setChanges(undefined);
    shop(errand);
  };
  const ask = (): void => {
    const found = weekChanges(weekStart);
    if (found) setChanges(found);
    else shop('all');
  };
  const lines = (['more', 'less', 'moved'] as const).flatMap((way) =>
    changes?.[way].length ? t(`weekChange.${way}`, { names: namesOf(changes[way]) }) : [],
  );

  if (onlyIfBehind && listing !== 'behind') return null;
  return (
    <>
      {leftOut.length > 0 && (
        <Notice
          text={t('weekIncomplete', { names: namesOf(leftOut) })}
          action={{ label: t('retry'), run: () => shop('changes') }}
          onClose={dismiss}
        />
      )}
      {listing === 'behind' && leftOut.length === 0 && (
        <Txt center size="sm" tone="caution">
          {t('listBehindPlan')}
        </Txt>
      )}
      <Button
        kind={listing === 'listed' ? 'outline' : 'primary'}
        icon={ShoppingBasketIcon}
        label={t(busy ? 'loading' : listing === 'unlisted' ? 'shopForWeek' : 'updateList')}
        disabled={busy}
        onPress={ask}
      />
      {changes && (
        <Sheet title={t('weekAddedBefore')} onClose={() => setChanges(undefined)}>
          <Txt tone="muted">{lines.join('\n') || t('nothingNewInWeek')}</Txt>
          {lines.length > 0 && <Button large label={t('shopForChanges')} onPress={() => choose('changes')} />}
          <Button large kind="outline" label={t('shopForWeekAgain')} onPress={() => choose('all')} />
        </Sheet>
      )}
    </>
  );
}
