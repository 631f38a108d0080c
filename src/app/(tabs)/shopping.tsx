import { useState, type ReactElement } from 'react';

import type { ItemForm } from '@core/shopping/form';
import type { ShoppingItem } from '@core/shopping/list';
import { ItemList } from '@/components/shopping/ItemList';
import { ItemSheet } from '@/components/shopping/ItemSheet';
import { ListActions } from '@/components/shopping/ListActions';
import { PlanChanges } from '@/components/shopping/PlanChanges';
import { IconButton } from '@/components/ui/Button';
import { PlusIcon } from '@/components/ui/icons';
import { Head, Screen } from '@/components/ui/Screen';
import { useItemsLeft, useListIsEmpty } from '@/hooks/useShopping';
import { t } from '@/i18n';

function ShoppingHead({ onAdd }: { onAdd: () => void }): ReactElement {
  return (
    <Head title={t('shoppingTitle')} hint={t('itemsLeft', { count: useItemsLeft() })}>
      <IconButton kind="primary" icon={PlusIcon} label={t('addItem')} onPress={onAdd} />
    </Head>
  );
}

export default function Shopping(): ReactElement {
  const [editing, setEditing] = useState<ShoppingItem | 'new' | null>(null);
  const [unsaved, setUnsaved] = useState<ItemForm>();
  const closeNew = (typed?: ItemForm): void => {
    setUnsaved(typed);
    setEditing(null);
  };
  return (
    <Screen
      footer={
        !useListIsEmpty() && (
          <>
            <PlanChanges />
            <ListActions />
          </>
        )
      }
    >
      <ShoppingHead onAdd={() => setEditing('new')} />
      <ItemList onEdit={setEditing} />
      {editing === 'new' ? (
        <ItemSheet unsaved={unsaved} onClose={closeNew} />
      ) : (
        editing && <ItemSheet item={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
