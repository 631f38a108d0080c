import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useRevealedField } from './reveal-field';
import { PAGE } from './tones';

export function Scroll({ children }: { children: ReactNode }): ReactElement {
  const { scrollRef, contentRef, handlers } = useRevealedField();
  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" {...handlers}>
      <View ref={contentRef} className={PAGE}>
        {children}
      </View>
    </ScrollView>
  );
}
