import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { readName } from '@core/lines/read-name';
import { isMeasured } from '@core/quantity/scale';
import { amountForField } from '@core/quantity/typed';
import { CATEGORIES, UNITS } from '@core/recipe/vocabulary';
import { itemFormSchema, type ItemForm, type ItemValues } from '@core/shopping/form';
import { shownAmount, type ShoppingItem } from '@core/shopping/list';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { FormField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { saveItem } from '@/hooks/useShopping';
import { t } from '@/i18n';

const BLANK: ItemForm = { name: '', amount: '', unit: 'piece', category: 'other' };

function formOf(item: ShoppingItem): ItemForm {
  const { amount, unit } = shownAmount(item);
  return { name: item.name, amount: amountForField(amount), unit, category: item.category };
}

interface ItemSheetProps {
  item?: ShoppingItem;
  /** What was typed for a new item when the sheet was last closed. */
  unsaved?: ItemForm;
  onClose: (unsaved?: ItemForm) => void;
}

/** Adds an item, or edits the one given. */
export function ItemSheet({ item, unsaved = BLANK, onClose }: ItemSheetProps): ReactElement {
  const start = item ? formOf(item) : unsaved;
  const { control, handleSubmit, setValue, getValues } = useForm<ItemForm, unknown, ItemValues>({
    defaultValues: start,
    resolver: zodResolver(itemFormSchema),
  });
  const unit = useController({ control, name: 'unit' });
  const category = useController({ control, name: 'category' });
  const guessCategory = (name: string): void => {
    if (!item && !category.fieldState.isTouched) setValue('category', readName(name).category);
  };
  const chooseCategory = (value: ItemForm['category']): void => setValue('category', value, { shouldTouch: true });
  const save = (): void =>
    void handleSubmit((values) => {
      saveItem(
        values,
        item && { item, amountChanged: getValues('amount') !== start.amount || values.unit !== start.unit },
      );
      onClose();
    })();
  return (
    <Sheet
      title={t(item ? 'editItem' : 'addItem')}
      footer={<Button large label={t('save')} onPress={save} />}
      onClose={() => onClose(getValues())}
    >
      <Box className="flex-row gap-2">
        <FormField
          control={control}
          name="name"
          label={t('itemName')}
          className="flex-[3]"
          onChangeText={guessCategory}
          onSubmitEditing={save}
        />
        <FormField
          control={control}
          name="amount"
          label={t('amountOptional')}
          className="flex-[2]"
          inputMode="decimal"
          onSubmitEditing={save}
        />
      </Box>
      <Choices
        label={t('unit')}
        options={UNITS.filter(isMeasured)}
        nameOf={(option) => (option === 'piece' && item?.countedAs) || t(`unit.${option}`)}
        value={unit.field.value}
        onChange={unit.field.onChange}
      />
      <Choices
        label={t('category')}
        options={CATEGORIES}
        nameOf={(option) => t(`category.${option}`)}
        value={category.field.value}
        onChange={chooseCategory}
      />
    </Sheet>
  );
}
