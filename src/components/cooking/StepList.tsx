import type { ReactElement } from 'react';

import { timerOf } from '@core/cooking/session';
import { Rows } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Box } from '@/components/ui/elements';
import { Scroll } from '@/components/ui/Scroll';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

import { StepBody } from './StepBody';
import type { CookingViewProps } from './StepPages';

/** Every step at once, with the same marks and timers as the pages. */
export function StepList({ session, fit, flow }: CookingViewProps): ReactElement {
  const { recipe, doneSteps } = session;
  return (
    <Scroll>
      <Rows>
        {recipe.steps.map((step) => {
          const done = doneSteps.includes(step.index);
          return (
            <Box key={step.index} className="px-3 pb-3 pt-1">
              <Checkbox checked={done} onPress={() => flow.toggleDone(step.index)}>
                <Txt strong tone={done ? 'accent' : 'ink'}>
                  {t('step', { step: step.index + 1 })}
                </Txt>
              </Checkbox>
              <StepBody
                compact
                recipe={recipe}
                step={step}
                ingredients={fit.ingredients}
                timer={timerOf(session, step.index)}
              />
            </Box>
          );
        })}
      </Rows>
    </Scroll>
  );
}
