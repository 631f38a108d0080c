import { useRef, type RefObject } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, type View } from 'react-native';

import { focusedPageInput } from './Field';

/** Leaves room for a field's label above it, or its error below. */
const MARGIN = 32;

interface FieldRevealer {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  handlers: ScrollViewProps;
}

/** Scrolls to the focused field when the keyboard shrinks the page. Android and browsers do so by themselves. */
export function useRevealedField(): FieldRevealer {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrolled = useRef(0);
  const handlers: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) => {
      const reveal = (_left: number, top: number, _width: number, height: number): void => {
        const y = Math.min(top - MARGIN, top + height + MARGIN - layout.height);
        if (y > scrolled.current) scrollRef.current?.scrollTo({ y });
      };
      // Measuring fails for a field that is not in this page.
      if (contentRef.current) focusedPageInput()?.measureLayout(contentRef.current, reveal, () => undefined);
    },
  };
  return { scrollRef, contentRef, handlers: Platform.OS === 'ios' ? handlers : {} };
}
