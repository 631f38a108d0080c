import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow, Rows } from '@/components/ui/Card';
import { HeartIcon, HistoryIcon, InfoIcon, NotebookPenIcon, SettingsIcon } from '@/components/ui/icons';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { t } from '@/i18n';

export default function Me(): ReactElement {
  return (
    <Screen>
      <Head title={t('tab.me')} hint={t('meHint')} />
      <Scroll>
        <Rows>
          <LinkRow label={t('favorites')} icon={HeartIcon} tint="accent" onPress={() => router.push('/me/favorites')} />
          <LinkRow label={t('history')} icon={HistoryIcon} tint="info" onPress={() => router.push('/me/history')} />
          <LinkRow
            label={t('myRecipes')}
            icon={NotebookPenIcon}
            tint="expert"
            onPress={() => router.push('/me/recipes')}
          />
        </Rows>
        <Rows>
          <LinkRow label={t('settings')} icon={SettingsIcon} tint="muted" onPress={() => router.push('/me/settings')} />
          <LinkRow label={t('about')} icon={InfoIcon} tint="muted" onPress={() => router.push('/me/about')} />
        </Rows>
      </Scroll>
    </Screen>
  );
}
