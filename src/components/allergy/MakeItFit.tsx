import { memo, type ReactElement } from 'react';

import { judgePortion, waysRound } from '@core/allergens/fit';
import type { Standing } from '@core/allergens/standing';
import type { Ingredient, Portion, Recipe } from '@core/recipe/schema';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { chooseWay } from '@/hooks/useFit';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

interface MakeItFitProps {
  recipe: Recipe;
  fit: Standing;
}

export const MakeItFit = memo(function MakeItFit({
  recipe,
  fit: { ingredients, declared },
}: MakeItFitProps): ReactElement | null {
  const blocked = ingredients
    .filter(({ original }) => judgePortion(original, declared) === 'blocked')
    .map((item) => ({ ...item, ways: waysRound(item.original, declared) }));
  const mendable = blocked.filter(({ ways }) => ways.length > 0);
  const stuck = [...new Set(blocked.filter(({ ways }) => ways.length === 0).map(({ original }) => original.name))];
  // A food may be listed twice, with other ways round in each place.
  const stepOf = ({ id }: Ingredient): number =>
    recipe.steps.findIndex(({ ingredientIds }) => ingredientIds.includes(id));
  const noWay = stuck.length > 0 && (
    <Txt strong size="sm" tone="danger">
      {t('noWayRound', { names: listText(stuck) })}
    </Txt>
  );
  if (mendable.length === 0) return noWay || null;
  return (
    <Section title={t('makeItFit')}>
      <Card>
        {mendable.map(({ original, used, changed, ways }) => (
          <Choices<Portion | null>
            key={original.id}
            label={`${original.name} (${t('step', { step: stepOf(original) + 1 })})`}
            options={[original, ...ways]}
            nameOf={(way) => (way === original ? t('keepOriginal') : (way?.name ?? t('leaveOut')))}
            value={used}
            onChange={(way) => chooseWay(recipe, { original, used, changed }, way)}
          />
        ))}
        {noWay}
      </Card>
    </Section>
  );
});
