import { Children, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { useRevealedField } from './reveal-field';
import { PAGE } from './tones';

export interface ScrollProps {
  /** The position of the child that is at the top when it opens. */
  startAt?: number;
  children: ReactNode;
}

export function Scroll({ startAt, children }: ScrollProps): ReactElement {
  const { scrollRef, contentRef, handlers } = useRevealedField();
  const started = useRef(false);
  const start = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!started.current) scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    started.current = true;
  };
  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" {...handlers}>
      <View ref={contentRef} className={PAGE}>
        {startAt
          ? Children.map(children, (child, at) => (at === startAt ? <View onLayout={start}>{child}</View> : child))
          : children}
      </View>
    </ScrollView>
  );
}
