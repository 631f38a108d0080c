import { useState, type ReactElement } from 'react';

import type { ShoppingItem } from '@core/shopping/list';
import { ItemList } from '@/components/shopping/ItemList';
import { ItemSheet } from '@/components/shopping/ItemSheet';
import { Button, IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { MessageCircleIcon, PlusIcon } from '@/components/ui/icons';
import { Head, Screen } from '@/components/ui/Screen';
import { clearChecked, shareList, useItemCount } from '@/hooks/useShopping';
import { t } from '@/i18n';

export default function Shopping(): ReactElement {
  const [editing, setEditing] = useState<ShoppingItem | 'new' | null>(null);
  const left = useItemCount(false);
  const checked = useItemCount(true);

  const footer = left + checked > 0 && (
    <Box className="flex-row gap-2">
      <Button
        className="shrink grow"
        icon={MessageCircleIcon}
        label={t('whatsApp')}
        disabled={left === 0}
        onPress={() => void shareList('whatsapp')}
      />
      <Button
        className="shrink grow"
        kind="outline"

        label={t('share')}
        disabled={left === 0}
        onPress={() => void shareList('sheet')}
      />
      <Button
        className="shrink grow"
        kind="outline"
        label={t('clearChecked')}
        disabled={checked === 0}
        onPress={clearChecked}
      />
    </Box>
  );
  return (
    <Screen footer={footer}>
      <Head title={t('shoppingTitle')} hint={t('itemsLeft', { count: left })}>
        <IconButton kind="primary" icon={PlusIcon} label={t('addItem')} onPress={() => setEditing('new')} />
      </Head>
      <ItemList onEdit={setEditing} />
      {editing && <ItemSheet item={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
