import { memo, type ReactElement } from 'react';

import { isMended } from '@core/allergens/findings';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { ReplaceIcon } from '@/components/ui/icons';
import type { Fit } from '@/hooks/useFit';
import { t } from '@/i18n';
import { allergensText } from '@/i18n/format';

import { AllergyBadge } from './AllergyBadge';

/** The banner in brief, for every step: what is still in the dish, and what the cook's changes take out. */
export const FitBadges = memo(function FitBadges({
  fit: { facts, findings, verdict },
}: {
  fit: Fit;
}): ReactElement | null {
  if (verdict === 'clear') return null;
  const mended = findings.filter(isMended).map(({ allergen }) => allergen);
  const allergens = facts.allergens.filter((tag) => !mended.some((allergen) => allergen === tag));
  const byBrandNow = findings
    .filter(({ changed, contains, mentioned }) => changed.length > 0 && contains.length + mentioned.length === 0)
    .map(({ allergen }) => allergen);
  return (
    <Box className="flex-row flex-wrap gap-1.5">
      <AllergyBadge facts={{ ...facts, allergens, dependsOnBrand: [...facts.dependsOnBrand, ...byBrandNow] }} />
      {mended.length > 0 && (
        <Pill tint="info" icon={ReplaceIcon} label={t('mendedFor', { names: allergensText(mended) })} />
      )}
    </Box>
  );
});
