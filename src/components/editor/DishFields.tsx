import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { CUISINES, LEVELS } from '@core/recipe/vocabulary';
import { Choices } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { FormField } from '@/components/ui/Field';
import type { Editor } from '@/hooks/useEditor';
import { t } from '@/i18n';

export function DishFields({ form: { control } }: { form: Editor['form'] }): ReactElement {
  const cuisine = useController({ control, name: 'cuisine' }).field;
  const level = useController({ control, name: 'difficulty' }).field;
  const [source, servings] = useWatch({ control, name: ['source', 'baseServings'] });
  return (
    <>
      <FormField control={control} name="title" label={t('title')} />
      <FormField
        control={control}
        name="baseServings"
        label={t('baseServings')}
        inputMode="numeric"
        error={source === 'external' && servings === '' ? t('servingsUnknown') : undefined}
      />
      <Choices
        label={t('cuisine')}
        options={CUISINES}
        nameOf={(option) => t(`cuisine.${option}`)}
        value={cuisine.value}
        onChange={cuisine.onChange}
      />
      <Choices
        label={t('level')}
        options={LEVELS}
        nameOf={(option) => t(`level.${option}`)}
        value={level.value}
        onChange={level.onChange}
      />
      <Box className="flex-row gap-2">
        <FormField
          control={control}
          name="prepMinutes"
          label={t('prepMinutes')}
          inputMode="numeric"
          className="flex-1"
        />
        <FormField
          control={control}
          name="cookMinutes"
          label={t('cookMinutes')}
          inputMode="numeric"
          className="flex-1"
        />
      </Box>
      <FormField multiline control={control} name="about" label={t('notes')} />
    </>
  );
}
