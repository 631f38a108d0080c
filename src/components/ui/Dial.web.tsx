import type { ReactElement } from 'react';

import { ARC, CIRCUMFERENCE, DIAL_MOVE_MS, DIAL_SIZE, TRACK } from './dial-shape';

export function Dial({ share }: { share: number }): ReactElement {
  const style = { strokeDashoffset: CIRCUMFERENCE * (1 - share), transitionDuration: `${DIAL_MOVE_MS}ms` };
  return (
    <svg aria-hidden className="dial" width={DIAL_SIZE} height={DIAL_SIZE}>
      <circle {...TRACK} stroke="var(--line)" />
      <circle {...ARC} stroke="var(--accent)" style={style} />
    </svg>
  );
}
