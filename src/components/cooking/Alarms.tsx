import type { ReactElement } from 'react';

import type { TimerAlert } from '@core/cooking/alerts';
import { useAnnouncement } from '@/components/ui/announce';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { BellRingIcon } from '@/components/ui/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { openStep, useAlarms, useRingingAlerts } from '@/hooks/useAlarms';
import { useClock } from '@/hooks/useClock';
import { operateTimer } from '@/hooks/useTimers';
import { t } from '@/i18n';
import { durationText } from '@/i18n/format';

function EndedAgo({ at }: { at: number }): ReactElement {
  const minutes = useClock((now) => Math.max(0, Math.floor((now - at) / 60_000)), 1000);
  return (
    <Txt size="sm" tone="caution">
      {minutes < 180 ? t('endedAgo', { count: minutes }) : t('endedLongAgo', { time: durationText(minutes) })}
    </Txt>
  );
}

const titleOf = ({ stepIndex, dish }: TimerAlert): string => t('timerEnded', { step: stepIndex + 1, dish });

interface AlarmProps {
  alert: TimerAlert;
  others: number;
  onOpen: (alert: TimerAlert) => void;
}

function Alarm({ alert, others, onOpen }: AlarmProps): ReactElement {
  const { recipeId, stepIndex, at } = alert;
  return (
    <Box role="alert" className="mx-4 mt-2 gap-2 rounded-2xl border border-caution bg-caution-tint p-3">
      <Tap className="flex-row items-center gap-3" onPress={() => onOpen(alert)}>
        <Icon of={BellRingIcon} tone="caution" size={30} />
        <Box className="flex-1">
          <Txt strong size="bar" numberOfLines={2}>
            {titleOf(alert)}
          </Txt>
          <EndedAgo at={at} />
          {others > 0 && (
            <Txt strong size="sm" tone="caution">
              {t('moreRinging', { number: others })}
            </Txt>
          )}
        </Box>
      </Tap>
      <Box className="flex-row flex-wrap gap-2">
        <Button
          label={t('stopRinging')}
          className="min-h-12 grow"
          onPress={() => operateTimer(recipeId, stepIndex, 'dismiss')}
        />
        <Button
          kind="outline"
          label={t('addMinute')}
          className="grow"
          onPress={() => operateTimer(recipeId, stepIndex, 'add-minute')}
        />
      </Box>
    </Box>
  );
}

/** Rings over any screen. The earliest shows first, and dismissing it brings the next. */
export function Alarms(): ReactElement | null {
  const [first, ...others] = useAlarms();
  useAnnouncement(first && titleOf(first));
  return first ? <Alarm key={first.id} alert={first} others={others.length} onOpen={openStep} /> : null;
}

/** The same again, for a sheet, which lies over everything else. */
export function AlarmsOverSheet({ closeSheet }: { closeSheet: () => void }): ReactElement | null {
  const [first, ...others] = useRingingAlerts();
  const open = (alert: TimerAlert): void => {
    closeSheet();
    openStep(alert);
  };
  return first ? <Alarm key={first.id} alert={first} others={others.length} onOpen={open} /> : null;
}
