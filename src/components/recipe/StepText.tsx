import { Fragment, useMemo, type ReactElement } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import { markStep } from '@core/allergens/step-changes';
import type { Step } from '@core/recipe/schema';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { ReplaceIcon } from '@/components/ui/icons';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';
import { changeText } from '@/i18n/warning';

interface StepTextProps {
  step: Step;
  ingredients: readonly FittedIngredient[];
  size?: 'base' | '2xl';
}

/** A step's words, with each swapped or omitted ingredient struck out and what to do instead beside it. */
export function StepText({ step, ingredients, size = 'base' }: StepTextProps): ReactElement {
  const { runs, changes } = useMemo(() => markStep(step, ingredients), [step, ingredients]);
  const unplaced = changes.filter((change) => !runs.some((run) => run.change === change));
  return (
    <Box className="gap-1">
      <Txt size={size}>
        {runs.map(({ text, change }, position) =>
          change ? (
            <Fragment key={position}>
              <Txt size={size} tone="muted" className="line-through">
                {text}
              </Txt>
              <Txt strong size={size} tone="info">
                {change.used ? t('swapInText', { swap: change.used.name }) : t('omitInText')}
              </Txt>
            </Fragment>
          ) : (
            text
          ),
        )}
      </Txt>
      {unplaced.map((change) => (
        <Pill key={change.original.id} tint="info" icon={ReplaceIcon} label={changeText(change)} />
      ))}
    </Box>
  );
}
