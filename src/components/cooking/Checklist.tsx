import type { ReactElement } from 'react';

import type { Standing } from '@core/allergens/standing';
import { CHECKLIST_PAGE, type Cooking } from '@core/cooking/session';
import { toggled } from '@core/toggled';
import { AllergyBanner } from '@/components/allergy/AllergyBanner';
import { IngredientList } from '@/components/recipe/IngredientList';
import { Rows } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { HourglassIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { changeSession, useIsGathered } from '@/hooks/useCooking';
import { t } from '@/i18n';
import { durationText } from '@/i18n/format';

import { PreheatNotice } from './PreheatNotice';

const LONG_WAIT_MINUTES = 30;

function Gathered({
  recipeId,
  name,
  children,
}: {
  recipeId: string;
  name: string;
  children: ReactElement;
}): ReactElement {
  return (
    <Checkbox
      checked={useIsGathered(recipeId, name)}
      className="px-3 py-2.5"
      onPress={() => changeSession(recipeId, ({ gathered }) => ({ gathered: toggled(gathered, name) }))}
    >
      {children}
    </Checkbox>
  );
}

/** What to know and to gather before the first step. */
export function Checklist({ session: { recipeId, recipe }, fit }: { session: Cooking; fit: Standing }): ReactElement {
  const box = (name: string, label: ReactElement): ReactElement => (
    <Gathered key={name} recipeId={recipeId} name={name}>
      {label}
    </Gathered>
  );
  return (
    <>
      <AllergyBanner fit={fit} />
      {recipe.waitMinutes >= LONG_WAIT_MINUTES && (
        <Notice icon={HourglassIcon} text={t('longWait', { time: durationText(recipe.waitMinutes) })} />
      )}
      <PreheatNotice recipe={recipe} page={CHECKLIST_PAGE} />
      <Section title={t('ingredients')}>
        <IngredientList items={fit.ingredients} wrap={(line, { original }) => box(original.id, line)} />
      </Section>
      {recipe.equipment.length > 0 && (
        <Section title={t('equipment', { forPeople: t('forPeople', { count: recipe.baseServings }) })}>
          <Rows>{recipe.equipment.map((tool) => box(tool, <Txt className="flex-1">{tool}</Txt>))}</Rows>
        </Section>
      )}
    </>
  );
}
