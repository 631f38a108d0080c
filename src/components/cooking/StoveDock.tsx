import type { ReactElement } from 'react';

import { isInUse } from '@core/cooking/timer';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { CookingPotIcon } from '@/components/ui/icons';
import { useStove } from '@/hooks/useCooking';
import { t } from '@/i18n';

import { openCooking } from './StartCooking';
import { TimerStrip } from './TimerStrip';

/** Above the tab bar while anything is cooking: the timers, and the raised button that resumes the latest dish. */
export function StoveDock(): ReactElement | null {
  const sessions = useStove();
  const [latest] = sessions;
  if (!latest) return null;
  const untimed = sessions.filter(({ timers }) => !timers.some(isInUse));
  return (
    <Box className="flex-row items-end gap-3 px-4 py-2">
      <Box className="flex-1 self-center">
        <TimerStrip>
          {untimed.map(({ recipeId, recipe }) => (
            <Chip key={recipeId} label={recipe.title} onPress={() => openCooking(recipeId)} />
          ))}
        </TimerStrip>
      </Box>
      <IconButton
        large
        kind="primary"
        className="shadow-lg"
        icon={CookingPotIcon}
        label={t('resumeDish', { dish: latest.recipe.title })}
        onPress={() => openCooking(latest.recipeId)}
      />
    </Box>
  );
}
