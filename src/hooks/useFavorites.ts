import { useMemo } from 'react';

import { commit, useKitchen } from '@/store/kitchen';

/** Newest first. */
export function useFavoriteIds(): string[] {
  const favorites = useKitchen((saved) => saved.favorites);
  return useMemo(
    () =>
      Object.values(favorites)
        .sort((a, b) => (a.addedAt < b.addedAt ? 1 : -1))
        .map(({ recipeId }) => recipeId),
    [favorites],
  );
}

export function useIsFavorite(recipeId: string): boolean {
  return useKitchen((saved) => recipeId in saved.favorites);
}

export function setFavorite(recipeId: string, favorite: boolean): void {
  void commit({ favorites: { [recipeId]: favorite ? { recipeId, addedAt: new Date().toISOString() } : null } });
}
