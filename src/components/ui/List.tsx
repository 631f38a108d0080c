import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';

const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 };
/** Otherwise the list follows its old first row when the results change. */
const FROM_THE_TOP = { disabled: true };
const DRAW_DISTANCE = 250;

export interface ListProps<Item> {
  items: readonly Item[];
  row: (item: Item) => ReactElement;
  /** An item's position, unless given. */
  keyOf?: (item: Item) => string;
  /** Only rows of a kind are reused for each other. */
  kindOf?: (item: Item) => string;
  header?: ReactElement;
  empty: ReactElement | null;
  /** What the items answer. Each new one starts at the top, and draws only the rows in sight until it is scrolled. */
  question?: object;
}

export function List<Item>({ items, row, keyOf, kindOf, header, empty, question }: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const [scrolledIn, setScrolledIn] = useState<object>();
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) => row(item)}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      drawDistance={scrolledIn === question ? DRAW_DISTANCE : 0}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledIn(question)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={FROM_THE_TOP}
    />
  );
}
