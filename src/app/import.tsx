import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FileUpIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { goBackTo } from '@/hooks/useGoBack';
import { useImport } from '@/hooks/useImport';
import { t } from '@/i18n';

export default function Import(): ReactElement {
  const { text, setText, errors, importText, importFile } = useImport();
  const faults = errors.map(({ field, message }) => `${t(`field.${field}`)}: ${message}`);
  return (
    <Screen
      footer={<Button large label={t('readText')} disabled={text.trim() === ''} onPress={() => importText(text)} />}
    >
      <Head back={() => goBackTo('/me/recipes')} title={t('importTitle')} hint={t('importHint')} />
      <Scroll>
        {faults.length > 0 && (
          <Notice tint="danger" icon={TriangleAlertIcon} text={[t('importFailed'), ...faults].join('\n')} />
        )}
        <Field multiline label={t('importField')} value={text} style={{ height: 240 }} onChangeText={setText} />
        <Button kind="outline" icon={FileUpIcon} label={t('chooseFile')} onPress={() => void importFile()} />
      </Scroll>
    </Screen>
  );
}
