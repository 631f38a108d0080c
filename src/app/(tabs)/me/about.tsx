import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Head, Screen, Section } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

export default function About(): ReactElement {
  return (
    <Screen>
      <Head back title={t('appName')} hint={t('version', { version: Constants.expoConfig?.version ?? '' })} />
      <Scroll>
        {(['recipes', 'allergens', 'privacy'] as const).map((topic) => (
          <Section key={topic} title={t(`about.${topic}`)}>
            <Card>
              <Txt>{t(`about.${topic}.text`)}</Txt>
            </Card>
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
