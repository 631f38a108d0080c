import { memo, type ReactElement } from 'react';

import { judgePortion, type FittedIngredient } from '@core/allergens/fit';
import { AllergyBadge } from '@/components/allergy/AllergyBadge';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { ReplaceIcon } from '@/components/ui/icons';
import { Txt } from '@/components/ui/Txt';
import { useDeclaredAllergens } from '@/hooks/useSettings';
import { t } from '@/i18n';

import { Amount } from './Scaling';

interface IngredientLineProps {
  item: FittedIngredient;
  size?: 'sm' | 'base' | 'lg';
  className?: string;
}

/** An ingredient as it goes in the pot: scaled, swapped, and marked if it brings one of the cook's allergens. */
export const IngredientLine = memo(function IngredientLine({
  item: { original, used, changed },
  size = 'base',
  className = '',
}: IngredientLineProps): ReactElement {
  const declared = useDeclaredAllergens();
  const remarks = [!changed && original.note, used && original.optional && t('optional')].filter(Boolean).join('، ');
  const flagged = used && judgePortion(used, declared) !== 'clear';
  return (
    <Box
      testID="ingredient"
      className={`shrink grow flex-row flex-wrap items-center justify-between gap-x-3 ${className}`}
    >
      <Txt size={size} tone={used ? 'ink' : 'muted'} className={`shrink ${used ? '' : 'line-through'}`}>
        {(used ?? original).name}
        {remarks !== '' && <Txt size="sm" tone="muted">{` (${remarks})`}</Txt>}
      </Txt>
      {used && (
        <Txt strong size={size} className="shrink">
          <Amount of={used} />
        </Txt>
      )}
      {(changed || flagged) && (
        <Box className="w-full gap-0.5 pt-0.5">
          {changed && (
            <Pill
              tint="info"
              icon={ReplaceIcon}
              label={used ? t('insteadOf', { name: original.name }) : t('leftOut')}
            />
          )}
          {flagged && <AllergyBadge facts={{ ...used, allergens: used.allergenTags }} />}
        </Box>
      )}
    </Box>
  );
});
