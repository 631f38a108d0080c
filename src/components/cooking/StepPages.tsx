import type { ReactElement } from 'react';

import type { Standing } from '@core/allergens/standing';
import { CHECKLIST_PAGE, timerOf, type Cooking } from '@core/cooking/session';
import { Button, IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { ChevronRightIcon } from '@/components/ui/icons';
import { Pager } from '@/components/ui/Pager';
import { Scroll } from '@/components/ui/Scroll';
import type { CookingFlow } from '@/hooks/useCookingFlow';
import { t } from '@/i18n';

import { Checklist } from './Checklist';
import { DoneMark } from './DoneMark';
import { StepBody } from './StepBody';

export interface CookingViewProps {
  session: Cooking;
  fit: Standing;
  flow: CookingFlow;
}

export function StepPages({ session, fit, flow }: CookingViewProps): ReactElement {
  const { recipe, page } = session;
  const renderPage = (position: number): ReactElement => {
    const step = recipe.steps[position + CHECKLIST_PAGE];
    return (
      <Scroll>
        {step ? (
          <StepBody recipe={recipe} step={step} ingredients={fit.ingredients} timer={timerOf(session, step.index)} />
        ) : (
          <Checklist session={session} fit={fit} />
        )}
      </Scroll>
    );
  };
  return (
    <Pager
      count={recipe.steps.length + 1}
      position={page - CHECKLIST_PAGE}
      onSwipe={(position) => flow.goTo(position + CHECKLIST_PAGE)}
      renderPage={renderPage}
    />
  );
}

export function PageButtons({ session: { recipe, page }, flow }: CookingViewProps): ReactElement {
  const onChecklist = page === CHECKLIST_PAGE;
  const isLast = page === recipe.steps.length - 1;
  // The forward button is the same element on every page, so the keyboard's focus stays on it.
  return (
    <Box className="flex-row items-center gap-2">
      {!onChecklist && (
        <IconButton large repeats icon={ChevronRightIcon} label={t('previous')} onPress={() => flow.goTo(page - 1)} />
      )}
      {!onChecklist && (
        <DoneMark
          recipeId={recipe.id}
          stepIndex={page}
          label={t('done')}
          size="bar"
          className="min-h-14 grow justify-center rounded-2xl border border-line bg-card px-2"
          onToggle={flow.toggleDone}
        />
      )}
      <Button
        large
        className="shrink grow"
        label={t(onChecklist ? 'firstStep' : isLast ? 'finish' : 'next')}
        onPress={isLast ? flow.askToFinish : () => flow.goTo(page + 1)}
      />
    </Box>
  );
}
