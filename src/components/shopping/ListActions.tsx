import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { MessageCircleIcon } from '@/components/ui/icons';
import { shareList } from '@/hooks/useListSharing';
import { clearChecked, useHasItems } from '@/hooks/useShopping';
import { t } from '@/i18n';

export function ListActions(): ReactElement {
  const anyLeft = useHasItems(false);
  const anyChecked = useHasItems(true);
  return (
    <Box className="flex-row gap-2">
      <Button
        className="shrink grow"
        icon={MessageCircleIcon}
        label={t('whatsApp')}
        disabled={!anyLeft}
        onPress={() => void shareList('whatsapp')}
      />
      <Button
        className="shrink grow"
        kind="outline"
        label={t('share')}
        disabled={!anyLeft}
        onPress={() => void shareList('sheet')}
      />
      <Button
        className="shrink grow"
        kind="outline"
        label={t('clearChecked')}
        disabled={!anyChecked}
        onPress={clearChecked}
      />
    </Box>
  );
}
