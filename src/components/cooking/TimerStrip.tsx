import type { ReactElement, ReactNode } from 'react';

import { isInUse, type Timer } from '@core/cooking/timer';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { CookingPotIcon, PauseIcon } from '@/components/ui/icons';
import { Tap } from '@/components/ui/Tap';
import { TINTS } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { openStep, type Way } from '@/hooks/useAlarms';
import { showStep, useStove } from '@/hooks/useCooking';
import { useIsOver } from '@/hooks/useTimers';
import { t } from '@/i18n';

import { Countdown } from './StepTimer';

interface TimerStripProps {
  /** The dish whose screen this is. Its timers need no dish name, and open without leaving it. */
  currentId?: string;
  /** A dish that the screen has its own way to. */
  offeredId?: string;
  /** Shares their lines. */
  children?: ReactNode;
}

interface TimerChipProps extends Pick<TimerStripProps, 'currentId'> {
  recipeId: string;
  dish: string;
  timer: Timer;
}

const wayFrom = (currentId?: string): Way => (currentId ? 'replace' : 'navigate');

function TimerChip({ recipeId, dish, timer, currentId }: TimerChipProps): ReactElement {
  const { stepIndex } = timer;
  const here = recipeId === currentId;
  const step = t('step', { step: stepIndex + 1 });
  const paused = timer.state === 'paused';
  const tone = useIsOver(timer) ? 'caution' : paused ? 'muted' : 'accent';
  return (
    <Tap
      className={`${currentId ? 'max-w-[48%]' : 'w-[48%] grow'} flex-row items-center gap-1.5 rounded-2xl px-2.5 ${TINTS[tone]}`}
      onPress={() => (here ? showStep(recipeId, stepIndex) : openStep({ recipeId, stepIndex }, wayFrom(currentId)))}
    >
      {paused && <Icon of={PauseIcon} tone={tone} size={18} />}
      <Box className="shrink">
        <Txt size="fixed" tone={tone} numberOfLines={1}>
          {here ? step : dish}
        </Txt>
        <Box className="flex-row items-center gap-1.5">
          <Countdown timer={timer} size="bar" tone={tone} />
          {!here && (
            <Txt size="fixed" tone={tone} numberOfLines={1} className="shrink">
              {step}
            </Txt>
          )}
        </Box>
      </Box>
    </Tap>
  );
}

/** Every running or paused timer of every dish, and the way to each other dish that has none. */
export function TimerStrip({ currentId, offeredId = currentId, children }: TimerStripProps): ReactElement | null {
  const stove = useStove();
  const untimed = stove.filter(({ recipeId, timers }) => recipeId !== offeredId && !timers.some(isInUse));
  const timers = stove.flatMap(({ recipeId, recipe, timers }) =>
    timers.filter(isInUse).map((timer) => ({ recipeId, dish: recipe.title, timer })),
  );
  if (timers.length + untimed.length === 0 && !children) return null;
  return (
    <Box role="group" aria-label={t('timers')} className="flex-row flex-wrap gap-1.5">
      {timers.map((each) => (
        <TimerChip key={`${each.recipeId}/${each.timer.stepIndex}`} {...each} currentId={currentId} />
      ))}
      {children}
      {untimed.map(({ recipeId, recipe }) => (
        <Chip
          key={recipeId}
          icon={CookingPotIcon}
          label={recipe.title}
          onPress={() => openStep({ recipeId }, wayFrom(currentId))}
        />
      ))}
    </Box>
  );
}
