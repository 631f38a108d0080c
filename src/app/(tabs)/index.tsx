import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CUISINES } from '@core/recipe/vocabulary';
import type { Filters } from '@core/search/filters';
import { DailyCard } from '@/components/home/DailyCard';
import { DishShelf } from '@/components/recipe/DishShelf';
import { CatalogueNotice } from '@/components/shell/CatalogueNotice';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { CookingPotIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Head, Screen, Section, Shelf } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useToday } from '@/hooks/useClock';
import { useDailyPick } from '@/hooks/useDailyPick';
import { useHistory } from '@/hooks/useHistory';
import { useLevelRows, useOfflineRow, useRecentlyCooked, useRecommendable } from '@/hooks/useHomeRows';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';

let visits = 0;

/** `visit` tells Search that these filters are new, even if they are the same as last time. */
function browse({ cuisine, difficulty }: Filters): void {
  router.navigate({
    pathname: '/search',
    params: { cuisine: cuisine ?? '', difficulty: difficulty ?? '', visit: ++visits },
  });
}

export default function Home(): ReactElement {
  const eligible = useRecommendable();
  const daily = useDailyPick(eligible);
  const history = useHistory();
  const recent = useRecentlyCooked(history);
  const neverCooked = history.length === 0;
  const atHand = useOfflineRow();
  const rows = useLevelRows(eligible);
  return (
    <Screen>
      <Head title={t('homeTitle')} hint={dateText(useToday(), 'day')} />
      <Scroll>
        <CatalogueNotice offlineText={t('offlineHome')} />
        {daily && <DailyCard dish={daily} />}
        <Shelf>
          {CUISINES.map((cuisine) => (
            <Chip key={cuisine} label={t(`cuisine.${cuisine}`)} onPress={() => browse({ cuisine })} />
          ))}
        </Shelf>
        {(recent.length > 0 || neverCooked) && (
          <Section title={t('recentlyCooked')}>
            {neverCooked ? (
              <Notice tint="muted" icon={CookingPotIcon} text={t('nothingCooked')} />
            ) : (
              <DishShelf dishes={recent} />
            )}
          </Section>
        )}
        {atHand.length > 0 && (
          <Section title={t('onDevice')}>
            <DishShelf dishes={atHand} />
          </Section>
        )}
        {rows.map(({ level, dishes }) => (
          <Section
            key={level}
            title={t(`row.${level}`)}
            action={
              <Button
                kind="plain"
                label={t('seeAll')}
                aria-label={t('seeAllOf', { name: t(`row.${level}`) })}
                onPress={() => browse({ difficulty: level })}
              />
            }
          >
            <DishShelf dishes={dishes} />
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
