import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { admit, type Place } from '@core/allergens/verdict';
import { isOwnId } from '@core/own/schema';
import type { Summary } from '@core/recipe/schema';
import { t } from '@/i18n';
import { useConnection } from '@/services/connection';
import { catalogueQuery } from '@/store/catalogue';
import { useKitchen } from '@/store/kitchen';
import { libraryOf, type Library } from '@/store/library';

import { useSettings } from './useSettings';

export interface LibraryView extends Library {
  /** What can be opened now: everything, or with no connection what is on the device. */
  reachable: readonly Summary[];
  /** Whether a dish of `byId` is among them. */
  isReachable: (dish: Summary) => boolean;
  hasCatalogue: boolean;
}

export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}

export function useLibrary(): LibraryView {
  const online = useOnline();
  // The root layout runs the sync; this only reads.
  const { data } = useQuery({ ...catalogueQuery, enabled: false });
  const library = libraryOf(
    data,
    useKitchen((saved) => saved.recipes),
    useKitchen((saved) => saved.downloads),
  );
  return useMemo(
    () => ({
      ...library,
      reachable: online ? library.all : library.onDevice,
      isReachable: (dish) => online || library.onDevice.includes(dish),
      hasCatalogue: !!data,
    }),
    [library, online, data],
  );
}

/** A list under the allergen rule. Every list on screen passes through here. */
export function useAdmitted(summaries: readonly Summary[], place: Place): readonly Summary[] {
  const { allergens, allergyMode } = useSettings();
  return useMemo(() => admit(summaries, { allergens, allergyMode }, place), [summaries, allergens, allergyMode, place]);
}

/** A recipe's title, or why it has none. */
export function titleIn({ byId, hasCatalogue }: LibraryView, recipeId: string): string {
  return byId.get(recipeId)?.title ?? t(hasCatalogue || isOwnId(recipeId) ? 'deletedRecipe' : 'notAvailableOffline');
}

/** For a dish in the cook's own lists: that it will not open now. One on the stove has its own copy. */
export function useOutOfReachNote(recipeId: string): string | undefined {
  const { byId, isReachable } = useLibrary();
  const onStove = useKitchen((saved) => recipeId in saved.sessions);
  const dish = byId.get(recipeId);
  return dish && !onStove && !isReachable(dish) ? t('notAvailableOffline') : undefined;
}
