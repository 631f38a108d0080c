import { router, useNavigation } from 'expo-router';

import { sessionNow } from '@/store/cooking';

import { isUnderWay, stopCooking } from './useCooking';
import { recipePage, useGoBack } from './useGoBack';

/** Back the way the cook came, but not to the page of another dish, from whose steps they crossed over. */
export function useLeaveCooking(recipeId: string): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack(recipePage(recipeId));
  return () => {
    const { id = recipeId }: { id?: string } = navigation.getState()?.routes.at(-2)?.params ?? {};
    if (id !== recipeId && sessionNow(id)) router.dismissTo(recipePage(recipeId));
    else goBack();
    // A dish that was only glanced at does not stay on the stove.
    if (!isUnderWay(recipeId)) stopCooking(recipeId);
  };
}
