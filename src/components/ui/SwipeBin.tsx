import type { ReactElement } from 'react';

import { Box } from './elements';
import { Icon } from './Icon';
import { Trash2Icon } from './icons';

export const SWIPE_AWAY_DISTANCE = 90;

/** What a swiped row uncovers. */
export function SwipeBin(): ReactElement {
  return (
    <Box className="w-28 items-center justify-center rounded-2xl bg-danger-tint">
      <Icon of={Trash2Icon} tone="danger" />
    </Box>
  );
}
