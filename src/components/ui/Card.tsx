import { Children, type ReactElement, type ReactNode } from 'react';

import { Box } from './elements';
import { Icon, IconTile, type Glyph } from './Icon';
import { ChevronLeftIcon } from './icons';
import { Tap } from './Tap';
import { CARD, type Tint } from './tones';
import { Txt } from './Txt';

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <Box className={`gap-3 p-4 ${CARD}`}>{children}</Box>;
}

/** A card of rows with hairlines between them. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box className={`overflow-hidden ${CARD}`}>
      {Children.toArray(children).map((child, position) => (
        <Box key={(child as ReactElement).key} className={position > 0 ? 'border-t border-line' : ''}>
          {child}
        </Box>
      ))}
    </Box>
  );
}

interface LinkRowProps {
  label: string;
  icon: Glyph;
  tint: Tint;
  value?: string;
  onPress: () => void;
}

export function LinkRow({ label, icon, tint, value, onPress }: LinkRowProps): ReactElement {
  return (
    <Tap className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <IconTile of={icon} tint={tint} />
      <Txt className="flex-1">{label}</Txt>
      {value && <Txt tone="muted">{value}</Txt>}
      <Icon of={ChevronLeftIcon} tone="muted" size={20} />
    </Tap>
  );
}
