import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import { BLANK_STEP, OWN_LIMITS } from '@core/own/form';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { FieldError, FormField } from '@/components/ui/Field';
import { PlusIcon, Trash2Icon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Screen';
import type { Editor } from '@/hooks/useEditor';
import { t } from '@/i18n';

export function StepFields({ form: { control } }: { form: Editor['form'] }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const error = useFormState({ control, name: 'steps' }).errors.steps;
  return (
    <Section title={t('steps')}>
      {fields.map(({ id }, position) => {
        const label = t('step', { step: position + 1 });
        return (
          <Card key={id}>
            <FormField multiline control={control} name={`steps.${position}.text`} label={label} />
            <Box className="flex-row items-start gap-1">
              <FormField
                control={control}
                name={`steps.${position}.minutes`}
                label={t('stepTimer')}
                inputMode="numeric"
                className="flex-1"
              />
              <IconButton
                kind="quiet"
                icon={Trash2Icon}
                className="mt-7"
                label={t('deleteNamed', { name: label })}
                onPress={() => remove(position)}
              />
            </Box>
          </Card>
        );
      })}
      <FieldError message={error?.message ?? error?.root?.message} />
      <Button
        kind="tinted"
        icon={PlusIcon}
        label={t('addStep')}
        disabled={fields.length >= OWN_LIMITS.steps}
        onPress={() => append(BLANK_STEP)}
      />
    </Section>
  );
}
