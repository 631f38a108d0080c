import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';

import { Pane } from './elements';

/** In a browser any scroll counts as a drag, even the one that brings a field into view. */
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';
const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 };
/** Otherwise the list follows its old first row when the results change. */
const FROM_THE_TOP = { disabled: true };

export type ListRef<Item> = FlashListRef<Item>;

export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> }): ReactElement {
  return (
    <Pane>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_KEYBOARD}
        contentContainerStyle={PADDING}
        maintainVisibleContentPosition={FROM_THE_TOP}
        {...props}
      />
    </Pane>
  );
}
