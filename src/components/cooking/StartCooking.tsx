import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { hasProgress } from '@core/cooking/session';
import type { Recipe } from '@core/recipe/schema';
import { Button } from '@/components/ui/Button';
import { CookingPotIcon } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { beginCooking, stopCooking, useSession } from '@/hooks/useCooking';
import { t } from '@/i18n';

export function openCooking(recipeId: string): void {
  router.navigate({ pathname: '/cook/[id]', params: { id: recipeId } });
}

export function StartCooking({ recipe, people }: { recipe: Recipe; people: number }): ReactElement {
  const session = useSession(recipe.id);
  const [asking, setAsking] = useState(false);
  const resume = (): void => {
    setAsking(false);
    openCooking(recipe.id);
  };
  const begin = (): void => {
    beginCooking(recipe, people);
    resume();
  };
  const abandon = (): void => {
    setAsking(false);
    if (session) stopCooking(session);
  };
  return (
    <>
      <Button
        large
        icon={CookingPotIcon}
        label={t('startCooking')}
        onPress={session && hasProgress(session) ? () => setAsking(true) : begin}
      />
      {asking && session && (
        <Sheet title={t('unfinished')} onClose={() => setAsking(false)}>
          <Txt tone="muted">{t('unfinishedHint')}</Txt>
          <Button large label={`${t('resume')} ${t('forPeople', { count: session.people })}`} onPress={resume} />
          <Button
            large
            kind="outline"
            label={`${t('beginAgain')} ${t('forPeople', { count: people })}`}
            onPress={begin}
          />
          <Button kind="danger" label={t('abandon')} onPress={abandon} />
        </Sheet>
      )}
    </>
  );
}
