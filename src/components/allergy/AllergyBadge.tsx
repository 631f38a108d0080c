import { memo, type ReactElement } from 'react';

import { judge, matchedAllergens, type AllergenFacts } from '@core/allergens/verdict';
import { Pill } from '@/components/ui/Chip';
import { CircleQuestionMarkIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { useDeclaredAllergens } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { allergensText } from '@/i18n/format';

/** Nothing for what is clear: the app never stamps a dish as safe. */
export const AllergyBadge = memo(function AllergyBadge({ facts }: { facts: AllergenFacts }): ReactElement | null {
  const declared = useDeclaredAllergens();
  const verdict = judge(facts, declared);
  if (verdict === 'clear') return null;
  if (verdict === 'unchecked') return <Pill tint="caution" icon={CircleQuestionMarkIcon} label={t('notChecked')} />;

  const matched = matchedAllergens(facts.allergens, declared);
  const certain = matched.filter((allergen) => !facts.dependsOnBrand.includes(allergen));
  const byBrand = matched.filter((allergen) => facts.dependsOnBrand.includes(allergen));
  const parts = [
    certain.length > 0 && t('badgeContains', { names: allergensText(certain) }),
    byBrand.length > 0 && t('badgeMayContain', { names: allergensText(byBrand) }),
  ];
  return <Pill tint="danger" icon={TriangleAlertIcon} label={parts.filter(Boolean).join('، و')} />;
});
