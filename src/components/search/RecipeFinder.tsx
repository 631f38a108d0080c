import { useMemo, useState, type ReactElement } from 'react';

import type { Summary } from '@core/recipe/schema';
import type { Filters } from '@core/search/filters';
import type { PantryItem } from '@core/search/pantry';
import type { Shelf as CatalogueShelf } from '@core/search/shelves';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { CarrotIcon, PlusIcon, XIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Shelf } from '@/components/ui/Screen';
import { useCatalogueState, type CatalogueState } from '@/hooks/useCatalogueSync';
import { useLibrary } from '@/hooks/useLibrary';
import { useSearch } from '@/hooks/useSearch';
import { useStable } from '@/hooks/useStable';
import { t } from '@/i18n';

import { activeFilters, FilterSheet } from './FilterSheet';
import { Results } from './Results';
import { SearchBar } from './SearchBar';

interface RecipeFinderProps {
  startWith?: Filters;
  /** The dishes that come first until something is typed. */
  leadWith?: CatalogueShelf;
  onOpen?: (dish: Summary) => void;
}

/** Search, as the Search tab and the plan's picker both show it. The catalogue is read here, and not at every key. */
export function RecipeFinder(props: RecipeFinderProps): ReactElement {
  return <Finder {...props} dishes={useLibrary().reachable} catalogue={useCatalogueState().state} />;
}

interface FinderProps extends RecipeFinderProps {
  dishes: readonly Summary[];
  catalogue: CatalogueState;
}

function Finder({ dishes, catalogue, startWith = {}, leadWith, onOpen }: FinderProps): ReactElement {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(startWith);
  const [pantry, setPantry] = useState<readonly PantryItem[] | null>(null);
  const [filtering, setFiltering] = useState(false);
  const request = useMemo(() => ({ text, filters, pantry }), [text, filters, pantry]);
  const { found, suggestions, typedItems } = useSearch(dishes, request, leadWith);
  const { results, notExcluded } = found;
  const active = activeFilters(filters);

  const addToPantry = (items: PantryItem[]): void => {
    setPantry(
      (had) => had && [...new Map([...had, ...items].map((item) => [item.foodId ?? item.name, item])).values()],
    );
    setText('');
  };
  const submit = (): void => {
    if (pantry) addToPantry(typedItems());
  };
  const switchMode = (): void => {
    setPantry(pantry ? null : []);
    setText('');
  };
  // The words go only when there is no filter left to blame.
  const clear = useStable(() => {
    if (active.length > 0) return setFilters({});
    setText('');
    setPantry(pantry && []);
  });
  const clearLabel = active.length > 0 ? 'clearFilters' : text !== '' || pantry ? 'clearSearch' : undefined;

  return (
    <>
      <Box className="gap-2 px-4 pb-1">
        <SearchBar
          text={text}
          byIngredients={!!pantry}
          filtered={active.length > 0}
          onText={setText}
          onSubmit={submit}
          onFilters={() => setFiltering(true)}
        />
        {notExcluded.length > 0 && <Notice text={t('notExcluded', { words: notExcluded.join(' ') })} />}
        {suggestions.length > 0 && (
          <Shelf>
            {suggestions.map((item) => (
              <Chip
                key={item.foodId}
                icon={PlusIcon}
                label={item.name}
                aria-label={t('addNamed', { name: item.name })}
                onPress={() => addToPantry([item])}
              />
            ))}
          </Shelf>
        )}
        <Box className="flex-row flex-wrap gap-2">
          <Chip role="switch" on={!!pantry} icon={CarrotIcon} label={t('byIngredients')} onPress={switchMode} />
          {active.map(({ key, name }) => (
            <Chip
              key={key}
              on
              icon={XIcon}
              label={name}
              aria-label={t('removeNamed', { name })}
              onPress={() => setFilters({ ...filters, [key]: undefined })}
            />
          ))}
          {pantry?.map((item) => (
            <Chip
              key={item.name}
              on
              tint={item.unknown ? 'caution' : 'info'}
              icon={XIcon}
              label={item.unknown ? t('unknownInPantry', { name: item.name }) : item.name}
              aria-label={t('removeNamed', { name: item.name })}
              onPress={() => setPantry(pantry.filter((other) => other !== item))}
            />
          ))}
        </Box>
      </Box>
      <Results
        request={request}
        found={found}
        catalogue={catalogue}
        onOpen={onOpen}
        clearLabel={clearLabel}
        onClear={clear}
      />
      {filtering && (
        <FilterSheet
          filters={filters}
          count={results.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
