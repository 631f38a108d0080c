import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Category } from '@core/recipe/vocabulary';
import { groupByCategory, type ShoppingItem } from '@core/shopping/list';
import { ItemRow } from '@/components/shopping/ItemRow';
import { ItemSheet } from '@/components/shopping/ItemSheet';
import { Button, IconButton } from '@/components/ui/Button';
import { MessageCircleIcon, PlusIcon, Share2Icon, ShoppingBasketIcon } from '@/components/ui/icons';
import { List } from '@/components/ui/List';
import { Empty } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { deleteItems, shareList, useShoppingItems } from '@/hooks/useShopping';
import { t } from '@/i18n';

type Row = Category | ShoppingItem;

const keyOf = (row: Row): string => (typeof row === 'string' ? row : row.id);
const typeOf = (row: Row): string => typeof row;

export default function Shopping(): ReactElement {
  const items = useShoppingItems();
  const [editing, setEditing] = useState<ShoppingItem | 'new' | null>(null);
  const rows = useMemo(
    () => groupByCategory(items).flatMap((group): Row[] => [group.category, ...group.items]),
    [items],
  );
  const checked = items.filter((item) => item.checked);
  const left = items.length - checked.length;

  const footer = items.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon={MessageCircleIcon}
        label={t('whatsApp')}
        disabled={left === 0}
        onPress={() => void shareList(items, 'whatsapp')}
      />
      <Button
        className="grow"
        kind="outline"
        icon={Share2Icon}
        label={t('share')}
        disabled={left === 0}
        onPress={() => void shareList(items, 'sheet')}
      />
      <Button
        className="grow"
        kind="outline"
        label={t('clearChecked')}
        disabled={checked.length === 0}
        onPress={() => deleteItems(checked, t('checkedCleared'))}
      />
    </View>
  );
  const renderRow = ({ item }: { item: Row }): ReactElement =>
    typeof item === 'string' ? (
      <Txt heading={2} size="sm" tone="muted" className="pb-1 pt-2">
        {t(`category.${item}`)}
      </Txt>
    ) : (
      <ItemRow item={item} onEdit={setEditing} />
    );
  return (
    <Screen footer={footer}>
      <Head title={t('shoppingTitle')} hint={t('itemsLeft', { count: left })}>
        <IconButton kind="primary" icon={PlusIcon} label={t('addItem')} onPress={() => setEditing('new')} />
      </Head>
      <List
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        ListEmptyComponent={<Empty icon={ShoppingBasketIcon} title={t('listEmpty')} hint={t('listEmptyHint')} />}
      />
      {editing && <ItemSheet item={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
