import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { CookingPotIcon } from '@/components/ui/icons';
import { openStep } from '@/hooks/useAlarms';
import { useStove } from '@/hooks/useCooking';
import { t } from '@/i18n';

import { TimerStrip } from './TimerStrip';

/** Above the tab bar while anything is cooking: the timers, and the raised button that resumes the latest dish. */
export function StoveDock(): ReactElement | null {
  const [latest] = useStove();
  if (!latest) return null;
  return (
    <Box className="flex-row items-end gap-3 px-4 py-2">
      <Box className="flex-1 self-center">
        <TimerStrip />
      </Box>
      <IconButton
        large
        kind="primary"
        className="shadow-lg"
        icon={CookingPotIcon}
        label={t('resumeDish', { dish: latest.recipe.title })}
        onPress={() => openStep(latest)}
      />
    </Box>
  );
}
