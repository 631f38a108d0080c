import { memo, type ReactElement } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import type { Step } from '@core/recipe/schema';
import { Rows } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { TimerIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';
import { timerText } from '@/i18n/format';

import { StepText } from './StepText';

interface StepsPreviewProps {
  steps: readonly Step[];
  ingredients: readonly FittedIngredient[];
}

export const StepsPreview = memo(function StepsPreview({ steps, ingredients }: StepsPreviewProps): ReactElement {
  return (
    <Section title={t('steps')}>
      <Rows>
        {steps.map((step) => (
          <Box key={step.index} className="flex-row gap-3 p-3">
            <Box className="min-h-7 min-w-7 justify-center self-start rounded-full bg-accent-tint">
              <Txt strong center size="sm" tone="accent">
                {step.index + 1}
              </Txt>
            </Box>
            <Box className="flex-1 gap-1">
              <StepText step={step} ingredients={ingredients} />
              {step.timerSeconds !== null && (
                <Pill tint="muted" icon={TimerIcon} label={timerText(step.timerSeconds)} />
              )}
            </Box>
          </Box>
        ))}
      </Rows>
    </Section>
  );
});
