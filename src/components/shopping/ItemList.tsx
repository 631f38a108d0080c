import { memo, type ReactElement } from 'react';

import { CATEGORIES, type Category } from '@core/recipe/vocabulary';
import type { ShoppingItem } from '@core/shopping/list';
import { ShoppingBasketIcon } from '@/components/ui/icons';
import { List } from '@/components/ui/List';
import { Empty } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useShoppingRows } from '@/hooks/useShopping';
import { t } from '@/i18n';

import { ItemRow } from './ItemRow';

const isCategory = (row: string): row is Category => CATEGORIES.some((category) => category === row);

export const ItemList = memo(function ItemList({ onEdit }: { onEdit: (item: ShoppingItem) => void }): ReactElement {
  const renderRow = (row: string): ReactElement =>
    isCategory(row) ? (
      <Txt heading={2} size="sm" tone="muted" className="pb-1 pt-2">
        {t(`category.${row}`)}
      </Txt>
    ) : (
      <ItemRow id={row} onEdit={onEdit} />
    );
  return (
    <List
      items={useShoppingRows()}
      keyOf={String}
      kindOf={(row) => String(isCategory(row))}
      row={renderRow}
      empty={<Empty icon={ShoppingBasketIcon} title={t('listEmpty')} hint={t('listEmptyHint')} />}
    />
  );
});
