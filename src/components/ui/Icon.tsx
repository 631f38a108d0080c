import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useColors } from '@/hooks/useTheme';

import { Box } from './elements';
import { TINTS, type Tint, type Tone } from './tones';

export type Glyph = LucideIcon;

interface IconProps {
  of: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

/** Always decoration: the words or the label beside it carry the meaning. */
export const Icon = memo(function Icon({ of: Shape, tone = 'ink', size = 22, filled }: IconProps): ReactElement {
  const color = useColors()[tone];
  return (
    <Box aria-hidden>
      <Shape size={size} color={color} fill={filled ? color : 'none'} strokeWidth={size < 20 ? 2 : 1.5} />
    </Box>
  );
});

export function IconTile({ of, tint, round }: { of: Glyph; tint: Tint; round?: boolean }): ReactElement {
  return (
    <Box
      className={`h-10 w-10 items-center justify-center ${round ? 'rounded-full bg-card' : `rounded-xl ${TINTS[tint]}`}`}
    >
      <Icon of={of} tone={tint} />
    </Box>
  );
}
