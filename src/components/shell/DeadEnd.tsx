import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { TriangleAlertIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Notice';
import { Themed } from '@/components/ui/Themed';

interface DeadEndProps {
  title: string;
  hint?: string;
  way: string;
  onWay: () => void;
}

/** A whole screen that says what went wrong and offers one way on. It needs no navigator and no saved data. */
export function DeadEnd({ title, hint, way, onWay }: DeadEndProps): ReactElement {
  return (
    <Themed>
      <Box className="flex-1 justify-center bg-page">
        <Empty heading={1} icon={TriangleAlertIcon} title={title} hint={hint}>
          <Button large label={way} onPress={onWay} />
        </Empty>
      </Box>
    </Themed>
  );
}
