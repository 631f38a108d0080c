import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BackupCard, DownloadsCard } from '@/components/settings/DataCards';
import { DietFields } from '@/components/settings/DietFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chip';
import { BellRingIcon } from '@/components/ui/icons';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useRing } from '@/hooks/useAlarms';
import { changeSettings, useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';

function TestRing(): ReactElement {
  const [ringing, setRinging] = useState(false);
  if (!useIsFocused() && ringing) setRinging(false);
  useRing(ringing);
  return (
    <Button
      kind={ringing ? 'primary' : 'outline'}
      icon={BellRingIcon}
      label={t(ringing ? 'stopRinging' : 'testRing')}
      onPress={() => setRinging(!ringing)}
    />
  );
}

export default function SettingsScreen(): ReactElement {
  const settings = useSettings();
  return (
    <Screen>
      <Head back title={t('settings')} />
      <Scroll>
        <DietFields settings={settings} onChange={changeSettings} />
        <Card>
          <Choices
            label={t('myLevel')}
            options={[null, 'beginner', 'experienced'] as const}
            nameOf={(level) => t(`myLevel.${level ?? 'none'}`)}
            value={settings.level}
            onChange={(level) => changeSettings({ level })}
          />
          <Choices
            label={t('theme')}
            options={['system', 'light', 'dark'] as const}
            nameOf={(theme) => t(`theme.${theme}`)}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
          <TestRing />
        </Card>
        <DownloadsCard />
        <BackupCard />
      </Scroll>
    </Screen>
  );
}
