import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  count: number;
  position: number;
  onSwipe: (position: number) => void;
  renderPage: (position: number) => ReactElement;
}

export function Pager({ count, position, onSwipe, renderPage }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  useEffect(() => pager.current?.setPageWithoutAnimation(position), [position]);
  return (
    <PagerView
      ref={pager}
      style={{ flex: 1 }}
      layoutDirection="rtl"
      initialPage={position}
      onPageSelected={({ nativeEvent }) => onSwipe(nativeEvent.position)}
    >
      {Array.from({ length: count }, (_, page) => (
        <View key={page} collapsable={false} aria-hidden={page !== position}>
          {Math.abs(page - position) <= 1 && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}
