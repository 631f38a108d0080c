import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { CHECKLIST_PAGE, timerOf } from '@core/cooking/session';
import { FitBadges } from '@/components/allergy/FitBadges';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { BellRingIcon, ChevronLeftIcon, PencilIcon, PlayIcon, TimerIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useRingingAlerts } from '@/hooks/useAlarms';
import { useDoneSteps, useEditedSince } from '@/hooks/useCooking';
import { operateTimer, useAlertHint } from '@/hooks/useTimers';
import { t } from '@/i18n';
import { timerText } from '@/i18n/format';

import type { CookingViewProps } from './StepPages';
import { TimerStrip } from './TimerStrip';

function AlertHint(): ReactElement | null {
  const { hint, dismiss, openSettings } = useAlertHint();
  // An alarm takes the room that it needs, so it waits.
  const ringing = useRingingAlerts().length > 0;
  if (!hint || ringing) return null;
  return (
    <Notice
      icon={BellRingIcon}
      text={t(`hint.${hint}`)}
      action={hint === 'exact-alarms' ? { label: t('openSettings'), run: openSettings } : undefined}
      onClose={dismiss}
    />
  );
}

interface ForgottenTimerProps {
  recipeId: string;
  step: number;
  onClose: () => void;
}

function ForgottenTimer({ recipeId, step, onClose }: ForgottenTimerProps): ReactElement {
  if (useDoneSteps(recipeId).some((done) => done >= step)) return <AlertHint />;
  return (
    <Notice
      icon={TimerIcon}
      text={t('forgottenTimer', { step: step + 1 })}
      action={{ label: t('startIt'), run: () => operateTimer(recipeId, step, 'start') }}
      onClose={onClose}
    />
  );
}

/** What stays in sight above every step. However much there is, the step keeps most of the screen. */
export function Reminders({ session, fit, flow }: CookingViewProps): ReactElement {
  const { recipeId, page, view, returnTo } = session;
  const { forgottenStep } = flow;
  // A long step pushes its own timer out of sight.
  const timer = view === 'pages' ? timerOf(session, page) : undefined;
  const start = timer?.state === 'idle' && (
    <Chip
      icon={PlayIcon}
      label={t('startTimerFor', { time: timerText(timer.totalSec) })}
      onPress={() => operateTimer(recipeId, page, 'start')}
    />
  );
  const back = returnTo !== undefined && view === 'pages' && (
    <Chip icon={ChevronLeftIcon} label={t('backToStep', { step: returnTo + 1 })} onPress={() => flow.goTo(returnTo)} />
  );
  const beginAgain = useEditedSince(session);
  return (
    <ScrollView className="max-h-[35%] shrink-0 grow-0">
      <Box className="gap-2 px-4 py-2">
        {page !== CHECKLIST_PAGE && <FitBadges fit={fit} />}
        <TimerStrip currentId={recipeId}>
          {(start || back) && (
            <>
              {back}
              {start}
            </>
          )}
        </TimerStrip>
        {beginAgain && (
          <Notice icon={PencilIcon} text={t('editedSince')} action={{ label: t('takeEdited'), run: beginAgain }} />
        )}
        {forgottenStep === null ? (
          <AlertHint />
        ) : (
          <ForgottenTimer recipeId={recipeId} step={forgottenStep} onClose={flow.ignoreForgotten} />
        )}
      </Box>
    </ScrollView>
  );
}
