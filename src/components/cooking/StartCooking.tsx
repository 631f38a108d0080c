import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Recipe } from '@core/recipe/schema';
import { Button, IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { CookingPotIcon, RotateCcwIcon } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { openStep } from '@/hooks/useAlarms';
import { beginCooking, stopCooking, useCookingFor, useIsUnderWay } from '@/hooks/useCooking';
import { t } from '@/i18n';

import { TimerStrip } from './TimerStrip';

interface StartCookingProps {
  recipe: Recipe;
  slotId?: string;
  peopleNow: () => number;
}

export function StartCooking({ recipe, slotId, peopleNow }: StartCookingProps): ReactElement {
  const cookingFor = useCookingFor(recipe.id);
  const underWay = useIsUnderWay(recipe.id);
  const focused = useIsFocused();
  const [asking, setAsking] = useState(false);
  const resume = (): void => {
    setAsking(false);
    openStep({ recipeId: recipe.id });
  };
  const begin = (): void => {
    beginCooking(recipe, peopleNow(), slotId);
    resume();
  };
  const abandon = (): void => {
    setAsking(false);
    stopCooking(recipe.id);
  };
  const resumeLabel = `${t('resume')} ${t('forPeople', { count: cookingFor ?? 0 })}`;
  return (
    <>
      {focused && <TimerStrip offeredId={recipe.id} />}
      {underWay ? (
        <Box className="flex-row items-center gap-2">
          <Button large label={resumeLabel} className="flex-1" onPress={resume} />
          <IconButton large icon={RotateCcwIcon} label={t('beginAgainOrStop')} onPress={() => setAsking(true)} />
        </Box>
      ) : (
        <Button large icon={CookingPotIcon} label={t('startCooking')} onPress={begin} />
      )}
      {asking && underWay && (
        <Sheet title={t('unfinished')} onClose={() => setAsking(false)}>
          <Txt tone="muted">{t('unfinishedHint')}</Txt>
          <Button large label={resumeLabel} onPress={resume} />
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
