import { memo, type ReactElement } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import { isEmptied } from '@core/allergens/step-changes';
import type { Timer } from '@core/cooking/timer';
import { techniquesOf } from '@core/grading/techniques';
import type { Recipe, Step } from '@core/recipe/schema';
import { IngredientLine } from '@/components/recipe/IngredientLine';
import { ScalingNote } from '@/components/recipe/Scaling';
import { StepText } from '@/components/recipe/StepText';
import { TechniqueChips } from '@/components/recipe/TechniqueChips';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { EyeIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

import { PreheatNotice } from './PreheatNotice';
import { StepTimer } from './StepTimer';

interface StepBodyProps {
  recipe: Recipe;
  step: Step;
  ingredients: readonly FittedIngredient[];
  timer: Timer | undefined;
  compact?: boolean;
}

/** A step with its own ingredients, its sign of doneness and its timer: large for a page, or compact for the list. */
export const StepBody = memo(function StepBody({
  recipe,
  step,
  ingredients,
  timer,
  compact,
}: StepBodyProps): ReactElement {
  const own = ingredients.filter(({ original }) => step.ingredientIds.includes(original.id));
  const emptied = isEmptied(step, ingredients);
  return (
    <Box className={compact ? 'gap-2' : 'gap-4'}>
      <StepText step={step} ingredients={ingredients} size={compact ? 'base' : '2xl'} />
      {own.length > 0 && (
        <Box className={`gap-1 rounded-2xl bg-sunken ${compact ? 'px-3 py-1.5' : 'px-4 py-3'}`}>
          {own.map((item) => (
            <IngredientLine key={item.original.id} item={item} size={compact ? 'sm' : 'lg'} />
          ))}
        </Box>
      )}
      {step.timerSeconds !== null && emptied && <Notice tint="info" text={t('nothingLeftInStep')} />}
      {step.cue && !emptied && (
        <Box className="flex-row items-center gap-2">
          <Icon of={EyeIcon} tone="accent" size={compact ? 18 : 26} />
          <Txt size={compact ? 'sm' : 'lg'} tone="accent" className="flex-1">
            {`${t('doneWhen')}: ${step.cue}`}
          </Txt>
        </Box>
      )}
      {step.techniques.includes('bake') && <ScalingNote />}
      <PreheatNotice recipe={recipe} page={step.index} />
      <StepTimer recipeId={recipe.id} stepIndex={step.index} timer={timer} compact={compact} />
      {!compact && <TechniqueChips techniques={techniquesOf(step.techniques)} />}
    </Box>
  );
});
