import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { CHECKLIST_PAGE, type Cooking } from '@core/cooking/session';
import { FitBadges } from '@/components/allergy/FitBadges';
import { Scaled } from '@/components/recipe/Scaling';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { BellRingIcon, TimerIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Confirm } from '@/components/ui/Sheet';
import { useAwakeInFront } from '@/hooks/useAwakeInFront';
import { useCookingFlow } from '@/hooks/useCookingFlow';
import { useFit } from '@/hooks/useFit';
import { operateTimer, useAlertHint } from '@/hooks/useTimers';
import { t } from '@/i18n';

import { CookingHead } from './CookingHead';
import { StepList } from './StepList';
import { PageButtons, StepPages } from './StepPages';
import { TimerStrip } from './TimerStrip';

function AlertHint(): ReactElement | null {
  const { hint, dismiss, openSettings } = useAlertHint();
  if (!hint) return null;
  return (
    <Notice
      icon={BellRingIcon}
      text={t(`hint.${hint}`)}
      action={hint === 'exact-alarms' ? { label: t('openSettings'), run: openSettings } : undefined}
      onClose={dismiss}
    />
  );
}

export function CookingMode({ session }: { session: Cooking }): ReactElement {
  const { recipeId, page } = session;
  const fit = useFit(session.recipe);
  const flow = useCookingFlow(session);
  const { forgottenStep } = flow;
  useAwakeInFront();
  const inList = session.view === 'list' && page !== CHECKLIST_PAGE;

  const listButtons = (
    <Box className="flex-row gap-2">
      <Button
        large
        kind="outline"
        className="shrink grow"
        label={t('ingredients')}
        onPress={() => flow.goTo(CHECKLIST_PAGE)}
      />
      <Button large className="shrink grow" label={t('finish')} onPress={flow.askToFinish} />
    </Box>
  );
  return (
    <Screen footer={inList ? listButtons : <PageButtons session={session} flow={flow} />}>
      <Box className="gap-2 px-4 pt-2">
        <CookingHead session={session} />
      </Box>
      {/* However many timers and notices there are, the step keeps most of the screen. */}
      <ScrollView className="max-h-[35%] shrink-0 grow-0">
        <Box className="gap-2 px-4 py-2">
          {page !== CHECKLIST_PAGE && <FitBadges fit={fit} />}
          <TimerStrip currentId={recipeId} />
          <AlertHint />
          {forgottenStep !== null && (
            <Notice
              icon={TimerIcon}
              text={t('forgottenTimer', { step: forgottenStep + 1 })}
              action={{ label: t('startIt'), run: () => operateTimer(recipeId, forgottenStep, 'start') }}
              onClose={flow.ignoreForgotten}
            />
          )}
        </Box>
      </ScrollView>
      <Scaled from={session.recipe.baseServings} to={session.people}>
        {inList ? (
          <StepList session={session} fit={fit} flow={flow} />
        ) : (
          <StepPages session={session} fit={fit} flow={flow} />
        )}
      </Scaled>
      {flow.confirmingFinish && (
        <Confirm
          title={t('timerStillRunning')}
          consequence={t('timerStillRunningHint')}
          action={t('finishAnyway')}
          onConfirm={flow.finish}
          onClose={flow.keepCooking}
        />
      )}
    </Screen>
  );
}
