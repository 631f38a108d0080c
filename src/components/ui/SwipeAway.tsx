import { useRef, type ReactElement } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SWIPE_AWAY_DISTANCE, SwipeBin } from './SwipeBin';

export interface SwipeAwayProps {
  onSwiped: () => void;
  children: ReactElement;
}

/** A row that is deleted by a swipe to either side. */
export function SwipeAway({ onSwiped, children }: SwipeAwayProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // The list reuses this row for the next item, which must not appear already swiped.
  const swiped = (): void => {
    swipeable.current?.reset();
    onSwiped();
  };
  return (
    <Swipeable
      ref={swipeable}
      renderLeftActions={SwipeBin}
      renderRightActions={SwipeBin}
      leftThreshold={SWIPE_AWAY_DISTANCE}
      rightThreshold={SWIPE_AWAY_DISTANCE}
      onSwipeableOpen={swiped}
    >
      {children}
    </Swipeable>
  );
}
