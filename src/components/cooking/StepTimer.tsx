import { useState, type ReactElement } from 'react';

import { clockText, type Timer, type TimerAction } from '@core/cooking/timer';
import { timerMinutesField } from '@core/own/form';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { Field } from '@/components/ui/Field';
import { PauseIcon, PlayIcon, PlusIcon, RotateCcwIcon, TimerIcon } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { CARD } from '@/components/ui/tones';
import { Txt, type TxtProps } from '@/components/ui/Txt';
import { operateTimer, startNewTimer, useIsOver, useSecondsLeft } from '@/hooks/useTimers';
import { t } from '@/i18n';
import { durationText } from '@/i18n/format';

import { TimerRing } from './TimerRing';

const USUAL_MINUTES = [1, 3, 5, 10, 15, 20, 30, 60];

export function Countdown({ timer, ...props }: TxtProps & { timer: Timer }): ReactElement {
  const left = useSecondsLeft(timer);
  return (
    <Txt strong {...props}>
      {left === 0 ? t('timerOver') : clockText(left)}
    </Txt>
  );
}

function NewTimer({ onStart }: { onStart: (minutes: number) => void }): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const result = timerMinutesField.safeParse(typed);
    if (result.success) onStart(result.data);
    else setError(result.error.issues[0]?.message);
  };
  return (
    <>
      <Button
        kind="plain"
        icon={TimerIcon}
        label={t('giveTimer')}
        className="self-start"
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Sheet title={t('giveTimer')} onClose={() => setTyped(null)}>
          <Box className="flex-row flex-wrap gap-2">
            {USUAL_MINUTES.map((minutes) => (
              <Chip key={minutes} label={durationText(minutes)} onPress={() => onStart(minutes)} />
            ))}
          </Box>
          <Field
            label={t('timerMinutes')}
            inputMode="numeric"
            value={typed}
            error={error}
            onChangeText={setTyped}
            onSubmitEditing={submit}
          />
          <Button large icon={PlayIcon} label={t('startTimer')} onPress={submit} />
        </Sheet>
      )}
    </>
  );
}

interface StepTimerProps {
  recipeId: string;
  stepIndex: number;
  timer: Timer | undefined;
  compact?: boolean;
}

function TimerCard({ recipeId, stepIndex, timer, compact }: StepTimerProps & { timer: Timer }): ReactElement {
  const over = useIsOver(timer);
  const act = (action: TimerAction) => (): void => operateTimer(recipeId, stepIndex, action);
  const whileRunning = over
    ? { icon: PauseIcon, label: t('stopRinging'), onPress: act('dismiss') }
    : { icon: PauseIcon, label: t('pauseTimer'), onPress: act('pause') };
  const main =
    timer.state === 'running' ? whileRunning : { icon: PlayIcon, label: t('startTimer'), onPress: act('start') };
  const addMinute = { icon: PlusIcon, label: t('addMinute'), repeats: true, onPress: act('add-minute') };
  const reset = { icon: RotateCcwIcon, label: t('resetTimer'), onPress: act('reset') };
  const group = { role: 'group', 'aria-label': t('timerOfStep', { step: stepIndex + 1 }) } as const;
  return compact ? (
    <Box {...group} className="flex-row flex-wrap items-center gap-2">
      <IconButton kind="primary" {...main} />
      <Countdown role="timer" timer={timer} size="lg" className="grow" />
      <IconButton {...addMinute} />
      <IconButton {...reset} />
    </Box>
  ) : (
    <Box {...group} className={`flex-row flex-wrap items-center justify-center gap-3 p-3 ${CARD}`}>
      <TimerRing timer={timer} />
      <Box className="max-w-full grow gap-2">
        <Button large {...main} />
        <Button kind="outline" {...addMinute} />
        <Button kind="outline" {...reset} />
      </Box>
    </Box>
  );
}

/** A step's timer, or the offer of one. */
export function StepTimer({ timer, ...props }: StepTimerProps): ReactElement {
  return timer ? (
    <TimerCard timer={timer} {...props} />
  ) : (
    <NewTimer onStart={(minutes) => startNewTimer(props.recipeId, props.stepIndex, minutes)} />
  );
}
