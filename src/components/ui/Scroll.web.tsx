import type { ReactElement, ReactNode } from 'react';

import { Box } from './elements';
import { PAGE } from './tones';

export function Scroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <div tabIndex={0} className="scroller">
      <Box className={PAGE}>{children}</Box>
    </div>
  );
}
