import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import type { PagerProps } from './Pager';

const SWIPE_DISTANCE = 60;

/** pager-view has no web build. The next page lies to the left, so a swipe to the right brings it. */
export function Pager({ position, onSwipe, renderPage }: PagerProps): ReactElement {
  const start = useRef({ pageX: 0, pageY: 0 });
  const pointOf = ({ nativeEvent }: GestureResponderEvent): { pageX: number; pageY: number } =>
    nativeEvent.changedTouches[0] ?? start.current;
  const end = (event: GestureResponderEvent): void => {
    const across = pointOf(event).pageX - start.current.pageX;
    const down = pointOf(event).pageY - start.current.pageY;
    if (Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(down) * 2)) onSwipe(position + Math.sign(across));
  };
  return (
    <View
      key={position}
      id="pager"
      className="flex-1"
      onTouchStart={(event) => (start.current = pointOf(event))}
      onTouchEnd={end}
    >
      {renderPage(position)}
    </View>
  );
}
