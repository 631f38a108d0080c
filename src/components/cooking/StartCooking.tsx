import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Recipe } from '@core/recipe/schema';
import { Button } from '@/components/ui/Button';
import { CookingPotIcon } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { beginCooking, isUnderWay, stopCooking, useCookingFor } from '@/hooks/useCooking';
import { t } from '@/i18n';

export function openCooking(recipeId: string): void {
  router.navigate({ pathname: '/cook/[id]', params: { id: recipeId } });
}

export function StartCooking({ recipe, peopleNow }: { recipe: Recipe; peopleNow: () => number }): ReactElement {
  const cookingFor = useCookingFor(recipe.id);
  const [asking, setAsking] = useState(false);
  const resume = (): void => {
    setAsking(false);
    openCooking(recipe.id);
  };
  const begin = (): void => {
    beginCooking(recipe, peopleNow());
    resume();
  };
  const abandon = (): void => {
    setAsking(false);
    stopCooking(recipe.id);
  };
  return (
    <>
      <Button
        large
        icon={CookingPotIcon}
        label={t('startCooking')}
        onPress={() => (isUnderWay(recipe.id) ? setAsking(true) : begin())}
      />
      {asking && cookingFor !== undefined && (
        <Sheet title={t('unfinished')} onClose={() => setAsking(false)}>
          <Txt tone="muted">{t('unfinishedHint')}</Txt>
          <Button large label={`${t('resume')} ${t('forPeople', { count: cookingFor })}`} onPress={resume} />
          <Button
            large
            kind="outline"
            label={`${t('beginAgain')} ${t('forPeople', { count: peopleNow() })}`}
            onPress={begin}
          />
          <Button kind="danger" label={t('abandon')} onPress={abandon} />
        </Sheet>
      )}
    </>
  );
}
