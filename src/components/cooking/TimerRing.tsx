import type { ReactElement } from 'react';

import { clockText, type Timer } from '@core/cooking/timer';
import { Dial } from '@/components/ui/Dial';
import { DIAL_SIZE } from '@/components/ui/dial-shape';
import { Box } from '@/components/ui/elements';
import { Txt } from '@/components/ui/Txt';
import { useSecondsLeft } from '@/hooks/useTimers';
import { t } from '@/i18n';

/** The only part of a timer's card that redraws as it ticks. */
export function TimerRing({ timer }: { timer: Timer }): ReactElement {
  const left = useSecondsLeft(timer);
  const state = left === 0 ? t('timerOver') : timer.state === 'paused' && t('timerPaused');
  return (
    <Box role="timer" className="relative items-center justify-center" style={{ width: DIAL_SIZE, height: DIAL_SIZE }}>
      <Dial share={Math.min(1, left / timer.totalSec)} />
      <Txt strong center size="dial">
        {clockText(left)}
      </Txt>
      {state && (
        <Txt center size="fixed" tone="muted">
          {state}
        </Txt>
      )}
    </Box>
  );
}
