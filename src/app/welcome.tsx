import { useState, type ReactElement } from 'react';

import { DietFields } from '@/components/settings/DietFields';
import { Button } from '@/components/ui/Button';
import { FileUpIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useBackup } from '@/hooks/useBackup';
import { changeSettings, DEFAULT_SETTINGS, type Settings } from '@/hooks/useSettings';
import { useStorageTrouble } from '@/hooks/useStorageTrouble';
import { t } from '@/i18n';

export default function Welcome(): ReactElement {
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const { settingsLost } = useStorageTrouble();
  const { busy, restore } = useBackup();
  // Skipping and restoring save none of this form, so they are not offered once an allergy is ticked, or was lost.
  const canSkip = !settingsLost && settings.allergens.length === 0;
  const change = (changes: Partial<Settings>): void => {
    // An allergy ticked while a large file is read would be lost when the restore leaves this screen.
    if (!busy) setSettings({ ...settings, ...changes });
  };
  return (
    <Screen
      footer={<Button large label={t('continue')} onPress={() => changeSettings({ ...settings, onboarded: true })} />}
    >
      <Head title={t('welcome')}>
        {canSkip && <Button kind="quiet" label={t('skip')} onPress={() => changeSettings({ onboarded: true })} />}
      </Head>
      <Scroll>
        {settingsLost ? (
          <Notice tint="danger" text={t('settingsLost')} />
        ) : (
          <Notice tint="accent" text={t('welcomeHint')} />
        )}
        <DietFields settings={settings} onChange={change} />
        {canSkip && (
          <Button
            kind="outline"
            icon={FileUpIcon}
            label={t(busy ? 'loading' : 'welcomeRestore')}
            disabled={busy}
            onPress={restore}
          />
        )}
      </Scroll>
    </Screen>
  );
}
