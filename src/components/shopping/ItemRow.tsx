import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { itemAmountText, type ShoppingItem } from '@core/shopping/list';
import { IconButton } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { PencilIcon, Trash2Icon } from '@/components/ui/icons';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { deleteItems, toggleItem } from '@/hooks/useShopping';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

function Bin(): ReactElement {
  return (
    <View className="w-28 items-center justify-center rounded-2xl bg-danger-tint">
      <Icon of={Trash2Icon} tone="danger" />
    </View>
  );
}

export const ItemRow = memo(function ItemRow({
  item,
  onEdit,
}: {
  item: ShoppingItem;
  onEdit: (item: ShoppingItem) => void;
}): ReactElement {
  const library = useLibrary();
  const swipeable = useRef<SwipeableMethods>(null);
  const dragged = useRef(false);
  const { name, checked, sourceRecipeIds } = item;
  const tone = checked ? 'muted' : 'ink';
  const remove = (): void => deleteItems([item], t('itemDeleted', { name }));
  // The list reuses this row for the next item, which must not appear already swiped.
  const swiped = (): void => {
    swipeable.current?.reset();
    remove();
  };
  return (
    <View testID="shopping-item" className="mb-2">
      <Swipeable
        ref={swipeable}
        renderLeftActions={Bin}
        renderRightActions={Bin}
        leftThreshold={90}
        rightThreshold={90}
        onSwipeableOpenStartDrag={() => (dragged.current = true)}
        onSwipeableOpen={swiped}
      >
        <View className={`flex-row items-center pe-1 ${CARD}`}>
          {/* In a browser a drag ends in a click, which must not tick the item. */}
          <Checkbox
            checked={checked}
            className="flex-1 py-2 ps-3"
            onPressIn={() => (dragged.current = false)}
            onPress={() => !dragged.current && toggleItem(item)}
          >
            <View className="flex-1">
              <View className="flex-row flex-wrap gap-x-2">
                <Txt strong tone={tone} className={`shrink ${checked ? 'line-through' : ''}`}>
                  {name}
                </Txt>
                <Txt tone={tone}>{itemAmountText(item)}</Txt>
              </View>
              {sourceRecipeIds.length > 0 && (
                <Txt size="xs" tone="muted" numberOfLines={2}>
                  {listText(sourceRecipeIds.map((id) => titleIn(library, id)))}
                </Txt>
              )}
            </View>
          </Checkbox>
          <IconButton kind="quiet" icon={PencilIcon} label={t('editNamed', { name })} onPress={() => onEdit(item)} />
          <IconButton kind="quiet" icon={Trash2Icon} label={t('deleteNamed', { name })} onPress={remove} />
        </View>
      </Swipeable>
    </View>
  );
});
