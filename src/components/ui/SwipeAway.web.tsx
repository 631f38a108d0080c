import { useRef, useState, type PointerEvent, type ReactElement } from 'react';

import { Box } from './elements';
import type { SwipeAwayProps } from './SwipeAway';
import { SWIPE_AWAY_DISTANCE, SwipeBin } from './SwipeBin';

const DRAG_DISTANCE = 16;

/** In a browser, gesture-handler measures the page at every touch of a row and keeps a layer for each. */
export function SwipeAway({ onSwiped, children }: SwipeAwayProps): ReactElement {
  const downAt = useRef<number | null>(null);
  const [shift, setShift] = useState<number | null>(null);
  const rest = (): void => {
    downAt.current = null;
    setShift(null);
  };
  const move = ({ clientX, buttons, currentTarget, pointerId }: PointerEvent): void => {
    if (downAt.current === null || buttons === 0) return rest();
    const travel = clientX - downAt.current;
    if (shift === null && Math.abs(travel) < DRAG_DISTANCE) return;
    // The click that ends a drag then comes here, and not to a button in the row.
    currentTarget.setPointerCapture(pointerId);
    setShift(travel);
  };
  const release = ({ clientX }: PointerEvent): void => {
    if (downAt.current !== null && Math.abs(clientX - downAt.current) >= SWIPE_AWAY_DISTANCE) onSwiped();
    rest();
  };
  return (
    <div
      className="swipeable"
      onPointerDown={({ clientX }) => (downAt.current = clientX)}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={rest}
    >
      {shift !== null && (
        <Box className="absolute inset-0 flex-row justify-between">
          <SwipeBin />
          <SwipeBin />
        </Box>
      )}
      <div style={shift === null ? undefined : { transform: `translateX(${shift}px)` }}>{children}</div>
    </div>
  );
}
