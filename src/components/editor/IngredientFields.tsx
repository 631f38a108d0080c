import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { BLANK_INGREDIENT, OWN_LIMITS } from '@core/own/form';
import { NO_TAG_CHANGES } from '@core/own/schema';
import { UNITS, type Unit } from '@core/recipe/vocabulary';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { FieldError, FormField } from '@/components/ui/Field';
import { ChevronDownIcon, PlusIcon, Trash2Icon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import type { Editor } from '@/hooks/useEditor';
import { t } from '@/i18n';

import { TagField } from './TagField';

interface IngredientCardProps {
  form: Editor['form'];
  position: number;
  onRemove: () => void;
}

function IngredientCard({ form: { control, setValue }, position, onRemove }: IngredientCardProps): ReactElement {
  const path = `ingredients.${position}` as const;
  const ingredient = useWatch({ control, name: path }) ?? BLANK_INGREDIENT;
  const [choosingUnit, setChoosingUnit] = useState(false);
  const label = t('ingredientNumber', { number: position + 1 });
  const unitName = (unit: Unit): string => (unit === 'piece' && ingredient.countedAs) || t(`unit.${unit}`);
  // What the cook said of one food must not vouch for another.
  const forgetTags = (): void => setValue(`${path}.tags`, NO_TAG_CHANGES);
  const chooseUnit = (unit: Unit): void => {
    setValue(`${path}.unit`, unit);
    if (unit === 'to_taste') setValue(`${path}.amount`, '');
    setChoosingUnit(false);
  };
  const measure = (): void => {
    if (ingredient.unit === 'to_taste') setValue(`${path}.unit`, 'piece');
  };
  return (
    <Box role="group" aria-label={label}>
      <Card>
        <Box className="flex-row items-start gap-1">
          <FormField
            control={control}
            name={`${path}.name`}
            label={ingredient.group ? `${label} (${ingredient.group})` : label}
            className="flex-1"
            onChangeText={forgetTags}
          />
          <IconButton
            kind="quiet"
            icon={Trash2Icon}
            className="mt-7"
            label={t('deleteNamed', { name: label })}
            onPress={onRemove}
          />
        </Box>
        <Box className="flex-row items-start gap-2">
          <FormField
            control={control}
            name={`${path}.amount`}
            label={t('amount')}
            inputMode="decimal"
            className="flex-1"
            onChangeText={measure}
          />
          <Button
            kind="outline"
            icon={ChevronDownIcon}
            className="mt-7 min-h-12 flex-1"
            label={unitName(ingredient.unit)}
            aria-label={`${t('unit')}: ${unitName(ingredient.unit)}`}
            onPress={() => setChoosingUnit(true)}
          />
        </Box>
        <FormField
          control={control}
          name={`${path}.note`}
          label={t('ingredientNote')}
          onChangeText={() => setValue(`${path}.tags`, { ...ingredient.tags, removed: [], confirmed: false })}
        />
        {ingredient.name.trim() !== '' && (
          <TagField ingredient={ingredient} onChange={(tags) => setValue(`${path}.tags`, tags)} />
        )}
      </Card>
      {choosingUnit && (
        <Sheet title={t('unit')} onClose={() => setChoosingUnit(false)}>
          <Choices
            label={ingredient.name || label}
            options={UNITS}
            nameOf={unitName}
            value={ingredient.unit}
            onChange={chooseUnit}
          />
        </Sheet>
      )}
    </Box>
  );
}

export function IngredientFields({ form }: { form: Editor['form'] }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'ingredients' });
  const error = useFormState({ control: form.control, name: 'ingredients' }).errors.ingredients;
  return (
    <Section title={t('ingredients')}>
      {fields.map(({ id }, position) => (
        <IngredientCard key={id} form={form} position={position} onRemove={() => remove(position)} />
      ))}
      <FieldError message={error?.message ?? error?.root?.message} />
      <Button
        kind="tinted"
        icon={PlusIcon}
        label={t('addIngredient')}
        disabled={fields.length >= OWN_LIMITS.ingredients}
        onPress={() => append(BLANK_INGREDIENT)}
      />
    </Section>
  );
}
