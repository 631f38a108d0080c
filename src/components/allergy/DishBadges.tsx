import type { ReactElement } from 'react';

import type { Recipe, Summary } from '@core/recipe/schema';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { TriangleAlertIcon } from '@/components/ui/icons';
import { useIsAdapted, useStanding } from '@/hooks/useFit';
import { useVersion } from '@/hooks/useRecipe';
import { t } from '@/i18n';
import { allergensText } from '@/i18n/format';

import { AllergyBadge } from './AllergyBadge';
import { FitBadges } from './FitBadges';

/** A list never drops or softens a dish's warning: where the cook's changes would, it also warns of the original. */
function AfterChanges({ recipe }: { recipe: Recipe }): ReactElement {
  const fit = useStanding(recipe);
  const inOriginal = fit.nothingLeft ? fit.mended : fit.lessened;
  return (
    <Box className="max-w-full gap-1">
      {inOriginal.length > 0 && (
        <Pill tint="danger" icon={TriangleAlertIcon} label={t('originalHas', { names: allergensText(inOriginal) })} />
      )}
      <FitBadges fit={fit} />
    </Box>
  );
}

function Adapted({ dish }: { dish: Summary }): ReactElement {
  const recipe = useVersion(dish);
  return recipe ? <AfterChanges recipe={recipe} /> : <AllergyBadge facts={dish} />;
}

/** A dish's warning in a list, and what the cook's changes make of it. */
export function DishBadges({ dish }: { dish: Summary }): ReactElement {
  return useIsAdapted(dish.id) ? <Adapted dish={dish} /> : <AllergyBadge facts={dish} />;
}
