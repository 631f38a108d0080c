import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { slotKeySchema } from '@core/plan/week';
import type { Summary } from '@core/recipe/schema';
import { RecipeFinder } from '@/components/search/RecipeFinder';
import { Head, Screen } from '@/components/ui/Screen';
import { backToPlan } from '@/hooks/useGoBack';
import { putSlot, slotName } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';

const MEAL_SHELVES = { breakfast: 'breakfast', lunch: 'main', dinner: 'supper' } as const;

/** Search, for an empty slot of the plan. */
export default function Choose(): ReactElement {
  const params = useLocalSearchParams();
  const { defaultPeople } = useSettings();
  const slot = slotKeySchema.safeParse({ ...params, day: Number(params.day) }).data;
  if (!slot) return <Redirect href="/plan" />;
  const choose = ({ id }: Summary): void => {
    putSlot({ ...slot, recipeId: id, people: defaultPeople });
    backToPlan();
  };
  return (
    <Screen>
      <Head back={backToPlan} title={t('chooseRecipe')} hint={slotName(slot)} />
      <RecipeFinder leadWith={MEAL_SHELVES[slot.meal]} onOpen={choose} />
    </Screen>
  );
}
