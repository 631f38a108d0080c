import { useEffect, useMemo } from 'react';

import { onceEach } from '@core/once-each';
import type { Summary } from '@core/recipe/schema';
import { filterBy, type Filters } from '@core/search/filters';
import { buildIndex } from '@core/search/index';
import { searchPantry, type PantryItem } from '@core/search/pantry';
import { itemOfFood, pantryItems, suggestFoods } from '@core/search/pantry-words';
import { parseQuery } from '@core/search/parse';
import { searchText } from '@core/search/query';
import { shelfFirst, type Shelf } from '@core/search/shelves';

import { useAdmitted } from './useLibrary';

export interface SearchRequest {
  text: string;
  filters: Filters;
  /** What the cook has, when searching by ingredients; `text` is then the one being typed. */
  pantry: readonly PantryItem[] | null;
}

export interface SearchAnswer {
  results: readonly Summary[];
  hiddenCount: number;
  notExcluded: string[];
  suggestions: PantryItem[];
  /** The foods in `text`. */
  typedItems: () => PantryItem[];
}

const SUGGESTIONS = 6;
/** A first key, then a food, a prefix and a typo, which between them need every table that search builds. */
const WARM_UP = ['د', 'دجاج م بندوزة'];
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
  const found = useMemo(() => {
    if (pantry) return searchPantry(reachable, pantry);
    return query ? searchText(indexOf(reachable), query) : everything;
  }, [reachable, everything, query, pantry]);
  const filtered = useMemo(() => filterBy(found, filters), [found, filters]);
  const results = useAdmitted(filtered, 'browse');

  const notExcluded = useMemo(
    () => (query ? parseQuery(query, indexOf(reachable)).notExcluded : []),
    [reachable, query],
  );

  const suggestions = useMemo(() => {
    if (!pantry) return [];
    return suggestFoods(text, indexOf(reachable))
      .filter(({ id }) => !pantry.some(({ foodId }) => foodId === id))
      .slice(0, SUGGESTIONS)
      .map(itemOfFood);
  }, [pantry, text, reachable]);

  const typedItems = (): PantryItem[] => pantryItems(text, indexOf(reachable));
  return { results, hiddenCount: filtered.length - results.length, notExcluded, suggestions, typedItems };
}
