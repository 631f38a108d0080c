import { memo, type ReactElement } from 'react';

import { judge, type AllergenFacts } from '@core/allergens/verdict';
import { Pill } from '@/components/ui/Chip';
import { CircleQuestionMarkIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { useDeclaredAllergens } from '@/hooks/useSettings';
import { warningText } from '@/i18n/warning';

/** Nothing for what is clear: the app never stamps a dish as safe. */
export const AllergyBadge = memo(function AllergyBadge({ facts }: { facts: AllergenFacts }): ReactElement | null {
  const declared = useDeclaredAllergens();
  const label = warningText(facts, declared);
  if (!label) return null;
  return judge(facts, declared) === 'unchecked' ? (
    <Pill tint="caution" icon={CircleQuestionMarkIcon} label={label} />
  ) : (
    <Pill tint="danger" icon={TriangleAlertIcon} label={label} />
  );
});
