import { memo, type ReactElement } from 'react';

import { itemAmountText, itemFacts, type ShoppingItem } from '@core/shopping/list';
import { AllergyBadge } from '@/components/allergy/AllergyBadge';
import { IconButton } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Box } from '@/components/ui/elements';
import { PencilIcon, Trash2Icon } from '@/components/ui/icons';
import { SwipeAway } from '@/components/ui/SwipeAway';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { deleteItem, toggleItem, useShoppingItem } from '@/hooks/useShopping';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

interface ItemRowProps {
  id: string;
  onEdit: (item: ShoppingItem) => void;
}

const Sources = memo(function Sources({ recipeIds }: { recipeIds: readonly string[] }): ReactElement {
  const library = useLibrary();
  return (
    <Txt size="xs" tone="muted" numberOfLines={2}>
      {listText(recipeIds.map((recipeId) => titleIn(library, recipeId)))}
    </Txt>
  );
});

const FoodWarning = memo(function FoodWarning(food: Pick<ShoppingItem, 'facts' | 'foodId'>): ReactElement {
  return <AllergyBadge facts={itemFacts(food)} />;
});

function ItemCard({ id, onEdit }: ItemRowProps): ReactElement | null {
  const item = useShoppingItem(id);
  if (!item) return null;
  const { name, checked, sourceRecipeIds } = item;
  const tone = checked ? 'muted' : 'ink';
  return (
    <Box className={`flex-row items-center pe-1 ${CARD}`}>
      <Checkbox checked={checked} className="flex-1 py-2 ps-3" onPress={() => toggleItem(item)}>
        <Box className="flex-1">
          <Box className="flex-row flex-wrap gap-x-2">
            <Txt strong tone={tone} className={`shrink ${checked ? 'line-through' : ''}`}>
              {name}
            </Txt>
            <Txt tone={tone}>{itemAmountText(item)}</Txt>
          </Box>
          <FoodWarning foodId={item.foodId} facts={item.facts} />
          {sourceRecipeIds.length > 0 && <Sources recipeIds={sourceRecipeIds} />}
        </Box>
      </Checkbox>
      <IconButton kind="quiet" icon={PencilIcon} label={t('editNamed', { name })} onPress={() => onEdit(item)} />
      <IconButton kind="quiet" icon={Trash2Icon} label={t('deleteNamed', { name })} onPress={() => deleteItem(id)} />
    </Box>
  );
}

export const ItemRow = memo(function ItemRow({ id, onEdit }: ItemRowProps): ReactElement {
  return (
    <Box testID="shopping-item" className="mb-2">
      <SwipeAway onSwiped={() => deleteItem(id)}>
        <ItemCard id={id} onEdit={onEdit} />
      </SwipeAway>
    </Box>
  );
});
