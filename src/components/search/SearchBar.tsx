import { memo, useLayoutEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { MAX_QUERY_LENGTH } from '@core/search/query-terms';
import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { Input } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { CarrotIcon, SearchIcon, SlidersHorizontalIcon, XIcon } from '@/components/ui/icons';
import { Tap } from '@/components/ui/Tap';
import { useStable } from '@/hooks/useStable';
import { t } from '@/i18n';

interface SearchBarProps {
  /** What was typed. From outside it can only be emptied. */
  text: string;
  byIngredients: boolean;
  filtered: boolean;
  onText: (text: string) => void;
  onSubmit: () => void;
  onFilters: () => void;
}

interface QueryInputProps extends Pick<SearchBarProps, 'byIngredients' | 'onText' | 'onSubmit'> {
  ref: Ref<TextInput>;
  onFocused: (focused: boolean) => void;
}

/** It keeps its own text, so a key does not redraw it, and slow results cannot hold back or undo what is typed. */
const QueryInput = memo(function QueryInput({
  ref,
  byIngredients,
  onText,
  onSubmit,
  onFocused,
}: QueryInputProps): ReactElement {
  return (
    <Input
      ref={ref}
      role="searchbox"
      aria-label={t(byIngredients ? 'pantryField' : 'searchField')}
      placeholder={t(byIngredients ? 'pantryExample' : 'searchExample')}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint={byIngredients ? 'done' : 'search'}
      blurOnSubmit={!byIngredients}
      style={{ flex: 1, paddingHorizontal: 6, outlineStyle: 'solid', outlineWidth: 0 }}
      onFocus={() => onFocused(true)}
      onBlur={() => onFocused(false)}
      onChangeText={onText}
      onSubmitEditing={onSubmit}
    />
  );
});

export function SearchBar({
  text,
  byIngredients,
  filtered,
  onText,
  onSubmit,
  onFilters,
}: SearchBarProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const isEmpty = text === '';
  useLayoutEffect(() => {
    if (isEmpty) input.current?.clear();
  }, [isEmpty]);
  const submit = useStable(onSubmit);
  return (
    <Box className="flex-row gap-2">
      <Box
        className={`flex-1 flex-row items-center gap-1 rounded-2xl border bg-card ps-3 shadow-sm ${focused ? 'border-accent' : 'border-line'}`}
      >
        <Icon of={byIngredients ? CarrotIcon : SearchIcon} tone="muted" />
        <QueryInput
          ref={input}
          byIngredients={byIngredients}
          onText={onText}
          onSubmit={submit}
          onFocused={setFocused}
        />
        {!isEmpty && <IconButton kind="quiet" icon={XIcon} label={t('clearText')} onPress={() => onText('')} />}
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
