import { memo, type ReactElement } from 'react';

import type { Standing } from '@core/allergens/standing';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { ReplaceIcon } from '@/components/ui/icons';
import { t } from '@/i18n';
import { allergensText } from '@/i18n/format';

import { AllergyBadge } from './AllergyBadge';

/** The banner in brief: what is still in the dish, and what the cook's changes take out. */
export const FitBadges = memo(function FitBadges({
  fit: { left, verdict, mended },
}: {
  fit: Standing;
}): ReactElement | null {
  if (verdict === 'clear') return null;
  return (
    <Box className="flex-row flex-wrap gap-1.5">
      <AllergyBadge facts={left} />
      {mended.length > 0 && (
        <Pill tint="info" icon={ReplaceIcon} label={t('mendedFor', { names: allergensText(mended) })} />
      )}
    </Box>
  );
});
