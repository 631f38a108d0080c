import { memo, type ReactElement } from 'react';

import type { Level } from '@core/recipe/vocabulary';
import { Box } from '@/components/ui/elements';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

/** Red and amber are kept for allergens. */
export const LEVEL_LOOKS = {
  beginner: { tone: 'accent', dot: 'bg-accent' },
  intermediate: { tone: 'info', dot: 'bg-info' },
  advanced: { tone: 'expert', dot: 'bg-expert' },
} as const;

export const LevelMark = memo(function LevelMark({
  level,
  size = 'xs',
}: {
  level: Level;
  size?: 'xs' | 'sm';
}): ReactElement {
  const { tone, dot } = LEVEL_LOOKS[level];
  return (
    <Box className="flex-row items-center gap-1.5">
      <Box className={`h-2 w-2 rounded-full ${dot}`} />
      <Txt strong size={size} tone={tone}>
        {t(`level.${level}`)}
      </Txt>
    </Box>
  );
});
