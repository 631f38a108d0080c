import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { foodFacts } from '@core/allergens/verdict';
import { foodById } from '@core/foods/dictionary';
import { itemAmountText, type ShoppingItem } from '@core/shopping/list';
import { AllergyBadge } from '@/components/allergy/AllergyBadge';
import { IconButton } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { PencilIcon, Trash2Icon } from '@/components/ui/icons';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { deleteItem, toggleItem, useShoppingItem } from '@/hooks/useShopping';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

const DRAG_DISTANCE = 16;

function Bin(): ReactElement {
  return (
    <Box className="w-28 items-center justify-center rounded-2xl bg-danger-tint">
      <Icon of={Trash2Icon} tone="danger" />
    </Box>
  );
}

interface ItemRowProps {
  id: string;
  onEdit: (item: ShoppingItem) => void;
}

function ItemCard({ id, onEdit }: ItemRowProps): ReactElement | null {
  const pointer = useRef({ downAt: 0, dragged: false });
  const library = useLibrary();
  const item = useShoppingItem(id);
  if (!item) return null;
  const { name, checked, sourceRecipeIds } = item;
  const food = foodById(item.foodId ?? null);
  const tone = checked ? 'muted' : 'ink';
  // In a browser a drag ends in a click, which must not tick the item.
  const toggle = (): void => {
    if (!pointer.current.dragged) toggleItem(item);
    pointer.current.dragged = false;
  };
  return (
    <View
      className={`flex-row items-center pe-1 ${CARD}`}
      onPointerDown={({ nativeEvent }) => (pointer.current = { downAt: nativeEvent.pageX, dragged: false })}
      onPointerUp={({ nativeEvent }) =>
        (pointer.current.dragged = Math.abs(nativeEvent.pageX - pointer.current.downAt) > DRAG_DISTANCE)
      }
    >
      <Checkbox checked={checked} className="flex-1 py-2 ps-3" onPress={toggle}>
        <Box className="flex-1">
          <Box className="flex-row flex-wrap gap-x-2">
            <Txt strong tone={tone} className={`shrink ${checked ? 'line-through' : ''}`}>
              {name}
            </Txt>
            <Txt tone={tone}>{itemAmountText(item)}</Txt>
          </Box>
          {food && <AllergyBadge facts={foodFacts(food)} />}
          {sourceRecipeIds.length > 0 && (
            <Txt size="xs" tone="muted" numberOfLines={2}>
              {listText(sourceRecipeIds.map((recipeId) => titleIn(library, recipeId)))}
            </Txt>
          )}
        </Box>
      </Checkbox>
      <IconButton kind="quiet" icon={PencilIcon} label={t('editNamed', { name })} onPress={() => onEdit(item)} />
      <IconButton kind="quiet" icon={Trash2Icon} label={t('deleteNamed', { name })} onPress={() => deleteItem(id)} />
    </View>
  );
}

export const ItemRow = memo(function ItemRow({ id, onEdit }: ItemRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // The list reuses this row for the next item, which must not appear already swiped.
  const swiped = (): void => {
    swipeable.current?.reset();
    deleteItem(id);
  };
  return (
    <Box testID="shopping-item" className="mb-2">
      <Swipeable
        ref={swipeable}
        renderLeftActions={Bin}
        renderRightActions={Bin}
        leftThreshold={90}
        rightThreshold={90}
        onSwipeableOpen={swiped}
      >
        <ItemCard id={id} onEdit={onEdit} />
      </Swipeable>
    </Box>
  );
});
