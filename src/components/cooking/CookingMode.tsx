import type { ReactElement } from 'react';

import { CHECKLIST_PAGE, type Cooking } from '@core/cooking/session';
import { Scaled } from '@/components/recipe/Scaling';
import { Box } from '@/components/ui/elements';
import { Screen } from '@/components/ui/Screen';
import { Confirm } from '@/components/ui/Sheet';
import { useAwakeInFront } from '@/hooks/useAwakeInFront';
import { useCookingFlow } from '@/hooks/useCookingFlow';
import { useFit } from '@/hooks/useFit';
import { t } from '@/i18n';

import { CookingHead } from './CookingHead';
import { Reminders } from './Reminders';
import { ListButtons, StepList } from './StepList';
import { PageButtons, StepPages } from './StepPages';

export function CookingMode({ session }: { session: Cooking }): ReactElement {
  const { page } = session;
  const fit = useFit(session.recipe);
  const flow = useCookingFlow(session);
  useAwakeInFront();
  const inList = session.view === 'list' && page !== CHECKLIST_PAGE;

  const view = { session, fit, flow };
  return (
    <Scaled from={session.recipe.baseServings} to={session.people}>
      <Screen footer={inList ? <ListButtons {...view} /> : <PageButtons {...view} />}>
        <Box className="gap-2 px-4 pt-2">
          <CookingHead session={session} />
        </Box>
        <Reminders {...view} />
        {inList ? <StepList {...view} /> : <StepPages {...view} />}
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
    </Scaled>
  );
}
