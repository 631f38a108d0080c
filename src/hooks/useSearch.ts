import { useEffect, useMemo } from 'react';

import { onceEach } from '@core/once-each';
import type { Summary } from '@core/recipe/schema';
import { filterBy, type Filters } from '@core/search/filters';
import { buildIndex } from '@core/search/index';
import { searchPantry, type PantryItem } from '@core/search/pantry';
import { itemOfFood, pantryItems, suggestFoods } from '@core/search/pantry-words';
import { namesDish, searchText, type Found } from '@core/search/query';
import { shelfFirst, type Shelf } from '@core/search/shelves';

import { useAdmitted } from './useLibrary';

export interface SearchRequest {
  text: string;
  filters: Filters;
  /** What the cook has, when searching by ingredients; `text` is then the one being typed. */
  pantry: readonly PantryItem[] | null;
}

export interface Findings extends Omit<Found, 'dishes'> {
  results: readonly Summary[];
  hiddenCount: number;
  /** The best match, if hide mode leaves it out and it was asked for by name or little else is left. */
  hiddenBest?: Summary;
}

interface SearchAnswer {
  found: Findings;
  suggestions: PantryItem[];
  /** The foods in `text`. */
  typedItems: () => PantryItem[];
}

/** So few that the cook should be told what else there was. */
export const FEW_RESULTS = 3;
const SUGGESTIONS = 6;
/** A first key, then a food, a prefix and a typo, which between them need every table that search builds. */
const WARM_UP = ['د', 'دجاج م بندوزة'];
const NO_QUERY: Found = { dishes: [], notFound: [], notExcluded: [], excludedCount: 0 };
const indexOf = onceEach(buildIndex);

export function useSearch(
  reachable: readonly Summary[],
  { text, filters, pantry }: SearchRequest,
  leadWith?: Shelf,
): SearchAnswer {
  // Built once the list is on screen, while the cook reaches for the keyboard.
  useEffect(() => {
    const timeout = setTimeout(() => {
      for (const query of WARM_UP) searchText(indexOf(reachable), query);
    }, 50);
    return () => clearTimeout(timeout);
  }, [reachable]);

  const everything = useMemo(() => (leadWith ? shelfFirst(reachable, leadWith) : reachable), [reachable, leadWith]);
  const query = pantry ? '' : text.trim();
  const matches = useMemo(() => (query ? searchText(indexOf(reachable), query) : NO_QUERY), [reachable, query]);
  const stocked = useMemo(() => pantry && searchPantry(reachable, pantry), [reachable, pantry]);
  const dishes = stocked ?? (query ? matches.dishes : everything);
  const filtered = useMemo(() => filterBy(dishes, filters), [dishes, filters]);
  const results = useAdmitted(filtered, 'browse');
  const found = useMemo(() => {
    const [best] = filtered;
    const hiddenCount = filtered.length - results.length;
    const isThin = results.length <= FEW_RESULTS && hiddenCount > results.length;
    const isMissed = query && best && best !== results[0] && (isThin || namesDish(query, best));
    const hiddenBest = isMissed ? best : undefined;
    const { notFound, notExcluded, excludedCount } = matches;
    return { notFound, notExcluded, excludedCount, results, hiddenCount, hiddenBest };
  }, [matches, filtered, results, query]);

  const suggestions = useMemo(() => {
    if (!pantry) return [];
    return suggestFoods(text, indexOf(reachable))
      .filter(({ id }) => !pantry.some(({ foodId }) => foodId === id))
      .slice(0, SUGGESTIONS)
      .map(itemOfFood);
  }, [pantry, text, reachable]);

  return { found, suggestions, typedItems: () => pantryItems(text, indexOf(reachable)) };
}
