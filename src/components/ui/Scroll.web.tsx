import type { ReactElement, ReactNode } from 'react';

import { Box, Pane } from './elements';
import { PAGE } from './tones';

export function Scroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <Pane>
      <div tabIndex={0} className="scroller">
        <Box className={PAGE}>{children}</Box>
      </div>
    </Pane>
  );
}
