import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { wholeField } from '@core/quantity/typed';
import { MAX_PEOPLE } from '@core/recipe/vocabulary';
import { AllergyBadge } from '@/components/allergy/AllergyBadge';
import { TimerStrip } from '@/components/cooking/TimerStrip';
import { RecipeDetail } from '@/components/recipe/RecipeDetail';
import { Button } from '@/components/ui/Button';
import { RefreshCwIcon, Trash2Icon, WifiOffIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useStove } from '@/hooks/useCooking';
import { useLibrary } from '@/hooks/useLibrary';
import { useIsPlanned } from '@/hooks/usePlan';
import { useRecipe } from '@/hooks/useRecipe';
import { t } from '@/i18n';

const peopleParam = wholeField(1, MAX_PEOPLE, '');

export default function RecipeScreen(): ReactElement {
  const { id, people, slot } = useLocalSearchParams<{ id: string; people?: string; slot?: string }>();
  const state = useRecipe(id);
  const listed = useLibrary().byId.get(id);
  const isCooking = useStove().length > 0;
  const isPlanned = useIsPlanned(slot, id);

  if (state.status === 'ready') {
    return (
      <RecipeDetail
        key={`${id}/${people === undefined}`}
        recipe={state.recipe}
        openedFor={peopleParam.safeParse(people).data}
        slotId={isPlanned ? slot : undefined}
        retry={state.stale ? state.retry : undefined}
      />
    );
  }
  return (
    <Screen footer={isCooking && <TimerStrip />}>
      <Head back title={listed?.title ?? t('appName')} />
      <Scroll>
        {listed && <AllergyBadge facts={listed} />}
        {state.status === 'loading' && <Loading />}
        {state.status === 'deleted' && <Empty icon={Trash2Icon} title={t('deletedRecipe')} />}
        {state.status === 'not-available' && (
          <Empty icon={WifiOffIcon} title={t('notAvailableOffline')} hint={t('notAvailableHint')} />
        )}
        {state.status === 'failed' && (
          <Empty icon={RefreshCwIcon} title={t('recipeFailed')} hint={t('recipeFailedHint')}>
            <Button kind="tinted" label={t('retry')} onPress={state.retry} />
          </Empty>
        )}
      </Scroll>
    </Screen>
  );
}
