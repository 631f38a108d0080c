import type { ReactElement } from 'react';

import { judge } from '@core/allergens/verdict';
import type { Recipe, Summary } from '@core/recipe/schema';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { TriangleAlertIcon } from '@/components/ui/icons';
import { useIsAdapted, useStanding } from '@/hooks/useFit';
import { useCopyAtHand } from '@/hooks/useRecipe';
import { t } from '@/i18n';
import { allergensText } from '@/i18n/format';

import { AllergyBadge } from './AllergyBadge';
import { FitBadges } from './FitBadges';

/** A list never drops a dish's warning: once the cook has taken everything out, it warns of the original. */
function AfterChanges({ recipe }: { recipe: Recipe }): ReactElement {
  const fit = useStanding(recipe);
  const { left, mended, declared } = fit;
  return (
    <Box className="max-w-full gap-1">
      {mended.length > 0 && judge(left, declared) === 'clear' && (
        <Pill tint="danger" icon={TriangleAlertIcon} label={t('originalHas', { names: allergensText(mended) })} />
      )}
      <FitBadges fit={fit} />
    </Box>
  );
}

function Adapted({ dish }: { dish: Summary }): ReactElement {
  const recipe = useCopyAtHand(dish);
  return recipe ? <AfterChanges recipe={recipe} /> : <AllergyBadge facts={dish} />;
}

/** A dish's warning in a list, and what the cook's changes make of it. */
export function DishBadges({ dish }: { dish: Summary }): ReactElement {
  return useIsAdapted(dish.id) ? <Adapted dish={dish} /> : <AllergyBadge facts={dish} />;
}
