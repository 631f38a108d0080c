import type { FittedIngredient } from '@core/allergens/fit';
import { judge, matchedAllergens, type AllergenFacts } from '@core/allergens/verdict';
import type { Allergen } from '@core/recipe/vocabulary';

import { allergensText } from './format';
import { t } from './index';

/** What a dish or a food means for this cook, in a few words. Empty for one that is clear. */
export function warningText(facts: AllergenFacts, declared: readonly Allergen[]): string {
  if (judge(facts, declared) === 'unchecked') return t('notChecked');
  const matched = matchedAllergens(facts.allergens, declared);
  const certain = matched.filter((allergen) => !facts.dependsOnBrand.includes(allergen));
  const byBrand = matched.filter((allergen) => facts.dependsOnBrand.includes(allergen));
  const parts = [
    certain.length > 0 && t('badgeContains', { names: allergensText(certain) }),
    byBrand.length > 0 && t('badgeMayContain', { names: allergensText(byBrand) }),
  ];
  return parts.filter(Boolean).join('، و');
}

export function changeText({ original: { name }, used }: FittedIngredient): string {
  return used ? t('swapped', { swap: used.name, name }) : t('omitted', { name });
}
