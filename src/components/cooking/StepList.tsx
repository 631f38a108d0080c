import type { ReactElement } from 'react';

import { timerOf } from '@core/cooking/session';
import { Rows } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { Scroll } from '@/components/ui/Scroll';
import { t } from '@/i18n';

import { DoneMark } from './DoneMark';
import { StepBody } from './StepBody';
import type { CookingViewProps } from './StepPages';

/** Every step at once, with the same marks and timers as the pages. */
export function StepList({ session, fit, flow }: CookingViewProps): ReactElement {
  const { recipe } = session;
  return (
    <Scroll>
      <Rows>
        {recipe.steps.map((step) => (
          <Box key={step.index} className="px-3 pb-3 pt-1">
            <DoneMark
              recipeId={recipe.id}
              stepIndex={step.index}
              label={t('step', { step: step.index + 1 })}
              onToggle={flow.toggleDone}
            />
            <StepBody
              compact
              recipe={recipe}
              step={step}
              ingredients={fit.ingredients}
              timer={timerOf(session, step.index)}
            />
          </Box>
        ))}
      </Rows>
    </Scroll>
  );
}
