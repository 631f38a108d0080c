import { useMemo } from 'react';

import type { Recipe, Summary } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import { similarDishes } from '@core/search/similar';

import { useAdmitted, useLibrary } from './useLibrary';

const MOST = 8;

export function useSimilarDishes(recipe: Recipe): Summary[] {
  const candidates = useAdmitted(useLibrary().reachable, 'recommend');
  return useMemo(() => similarDishes(summarise(recipe), candidates, MOST), [recipe, candidates]);
}
