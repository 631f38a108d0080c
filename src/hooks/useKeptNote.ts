import { foodFacts, judge } from '@core/allergens/verdict';
import { foodById } from '@core/foods/dictionary';
import { t } from '@/i18n';
import { changeText } from '@/i18n/warning';
import { useKitchen } from '@/store/kitchen';

import { useLibrary } from './useLibrary';
import { useDeclaredAllergens } from './useSettings';

/** For a dish in the cook's own lists: that it will not open now, or else how they have adapted it. */
export function useKeptNote(recipeId: string): string | undefined {
  const { byId, isReachable } = useLibrary();
  const declared = useDeclaredAllergens();
  // One on the stove has its own copy.
  const onStove = useKitchen((saved) => recipeId in saved.sessions);
  const choices = useKitchen((saved) => saved.choices[recipeId]);
  const dish = byId.get(recipeId);
  if (!dish) return undefined;
  if (!onStove && !isReachable(dish)) return t('notAvailableOffline');
  const changes = (choices ?? []).flatMap(({ foodId, swapFoodId }) => {
    const [original, swap] = [foodById(foodId), foodById(swapFoodId)];
    // A swap that a new allergy has made unfit is dropped only when its recipe is next opened.
    const holds = swapFoodId === null || (swap && judge(foodFacts(swap), declared) === 'clear');
    return original && holds ? changeText(original.name, swap?.name) : [];
  });
  return changes.length > 0 && judge(dish, declared) === 'blocked'
    ? t('adapted', { changes: [...new Set(changes)].join('؛ ') })
    : undefined;
}
