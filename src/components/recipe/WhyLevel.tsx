import { memo, type ReactElement } from 'react';

import { grade } from '@core/grading/rubric';
import type { Recipe } from '@core/recipe/schema';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

import { TechniqueChips } from './TechniqueChips';

export const WhyLevel = memo(function WhyLevel({ recipe }: { recipe: Recipe }): ReactElement {
  const { level, reason, skills } = grade(recipe);
  return (
    <Section title={t('whyLevel', { level: t(`level.${recipe.difficulty}`) })}>
      <Card>
        {/* A newer catalogue may grade by techniques that this version lacks. */}
        {level === recipe.difficulty && <Txt>{t(`reason.${reason}`)}</Txt>}
        <TechniqueChips techniques={skills} />
        {recipe.equipment.length > 0 && (
          <Txt tone="muted">
            {t('equipmentNeeded', {
              forPeople: t('forPeople', { count: recipe.baseServings }),
              names: listText(recipe.equipment),
            })}
          </Txt>
        )}
      </Card>
    </Section>
  );
});
