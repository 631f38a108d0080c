import { useState, type ReactElement } from 'react';

import { MAX_QUERY_LENGTH } from '@core/search/parse';
import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { Input } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { CarrotIcon, SearchIcon, SlidersHorizontalIcon, XIcon } from '@/components/ui/icons';
import { Tap } from '@/components/ui/Tap';
import { t } from '@/i18n';

interface SearchBarProps {
  text: string;
  byIngredients: boolean;
  filtered: boolean;
  onText: (text: string) => void;
  onSubmit: () => void;
  onFilters: () => void;
}

export function SearchBar({
  text,
  byIngredients,
  filtered,
  onText,
  onSubmit,
  onFilters,
}: SearchBarProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Box className="flex-row gap-2">
      <Box
        className={`flex-1 flex-row items-center gap-1 rounded-2xl border bg-card ps-3 shadow-sm ${focused ? 'border-accent' : 'border-line'}`}
      >
        <Icon of={byIngredients ? CarrotIcon : SearchIcon} tone="muted" />
        <Input
          role="searchbox"
          aria-label={t(byIngredients ? 'pantryField' : 'searchField')}
          placeholder={t(byIngredients ? 'pantryExample' : 'searchExample')}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint={byIngredients ? 'done' : 'search'}
          blurOnSubmit={!byIngredients}
          style={{ flex: 1, paddingHorizontal: 6, outlineStyle: 'solid', outlineWidth: 0 }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChangeText={onText}
          onSubmitEditing={onSubmit}
        />
        {text !== '' && <IconButton kind="quiet" icon={XIcon} label={t('clearText')} onPress={() => onText('')} />}
      </Box>
      <Tap
        aria-label={t('filters')}
        className={`w-12 items-center justify-center rounded-2xl border shadow-sm ${filtered ? 'border-accent-fill bg-accent-fill' : 'border-line bg-card'}`}
        onPress={onFilters}
      >
        <Icon of={SlidersHorizontalIcon} tone={filtered ? 'on-accent' : 'ink'} />
      </Tap>
    </Box>
  );
}
