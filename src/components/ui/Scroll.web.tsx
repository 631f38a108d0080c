import { useLayoutEffect, useRef, type ReactElement } from 'react';

import { Box, Pane } from './elements';
import type { ScrollProps } from './Scroll';
import { PAGE } from './tones';

export function Scroll({ startAt, children }: ScrollProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (startAt) scroller.current?.firstElementChild?.children[startAt]?.scrollIntoView();
  }, [startAt]);
  return (
    <Pane>
      <div ref={scroller} tabIndex={0} className="scroller">
        <Box className={PAGE}>{children}</Box>
      </div>
    </Pane>
  );
}
