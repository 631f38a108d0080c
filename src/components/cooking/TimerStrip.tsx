import type { ReactElement, ReactNode } from 'react';

import { isInUse } from '@core/cooking/timer';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { CookingPotIcon, PauseIcon } from '@/components/ui/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { openForTimer, openStep } from '@/hooks/useAlarms';
import { showStep, useStove } from '@/hooks/useCooking';
import { t } from '@/i18n';

import { Countdown } from './StepTimer';

interface TimerStripProps {
  /** The dish whose screen this is. Its timers need no dish name, and open without leaving it. */
  currentId?: string;
  /** Shares their lines. */
  children?: ReactNode;
}

/** Every running or paused timer of every dish, and the way to each other dish that has none. */
export function TimerStrip({ currentId, children }: TimerStripProps): ReactElement | null {
  const stove = useStove();
  const untimed = stove.filter(({ recipeId, timers }) => recipeId !== currentId && !timers.some(isInUse));
  const way = currentId ? 'replace' : 'navigate';
  const timers = stove.flatMap(({ recipeId, recipe, timers }) =>
    timers.filter(isInUse).map((timer) => ({ recipeId, dish: recipe.title, timer })),
  );
  if (timers.length + untimed.length === 0 && !children) return null;
  return (
    <Box role="group" aria-label={t('timers')} className="flex-row flex-wrap gap-1.5">
      {timers.map(({ recipeId, dish, timer }) => {
        const { stepIndex } = timer;
        const here = recipeId === currentId;
        const step = t('step', { step: stepIndex + 1 });
        const paused = timer.state === 'paused';
        const tone = paused ? 'muted' : 'accent';
        return (
          <Tap
            key={`${recipeId}/${stepIndex}`}
            className={`${currentId ? 'max-w-32' : 'w-[48%]'} flex-row items-center gap-1.5 rounded-2xl px-2.5 ${paused ? 'bg-sunken' : 'bg-accent-tint'}`}
            onPress={() => (here ? showStep(recipeId, stepIndex) : openForTimer(recipeId, timer, way))}
          >
            {paused && <Icon of={PauseIcon} tone={tone} size={18} />}
            <Box className="shrink">
              <Txt size="fixed" tone={tone} numberOfLines={1}>
                {here ? step : t('stepOfDish', { step: stepIndex + 1, dish })}
              </Txt>
              <Countdown timer={timer} size="bar" tone={tone} />
            </Box>
          </Tap>
        );
      })}
      {children}
      {untimed.map(({ recipeId, recipe }) => (
        <Chip key={recipeId} icon={CookingPotIcon} label={recipe.title} onPress={() => openStep({ recipeId }, way)} />
      ))}
    </Box>
  );
}
