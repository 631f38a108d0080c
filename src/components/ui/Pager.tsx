import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import PagerView, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';

export interface PagerProps {
  count: number;
  position: number;
  onSwipe: (position: number) => void;
  renderPage: (position: number) => ReactElement;
}

export function Pager({ count, position, onSwipe, renderPage }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const shown = useRef(position);
  // The pager also reports, a little late, its first page and each that it is sent to. Taken for swipes, two such
  // reports would send it back and forth for ever, so none counts until it has arrived or is dragged.
  const arriving = useRef(false);
  useEffect(() => {
    // Sending it to the page that it is sliding to would cut the slide short.
    if (position === shown.current) return;
    shown.current = position;
    arriving.current = true;
    pager.current?.setPageWithoutAnimation(position);
  }, [position]);
  const selected = ({ nativeEvent }: PagerViewOnPageSelectedEvent): void => {
    if (arriving.current) {
      arriving.current = nativeEvent.position !== shown.current;
      return;
    }
    shown.current = nativeEvent.position;
    onSwipe(nativeEvent.position);
  };
  return (
    <PagerView
      ref={pager}
      style={{ flex: 1 }}
      layoutDirection="rtl"
      initialPage={position}
      onPageSelected={selected}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') arriving.current = false;
      }}
    >
      {Array.from({ length: count }, (_, page) => (
        <View key={page} collapsable={false} aria-hidden={page !== position}>
          {Math.abs(page - position) <= 1 && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}
