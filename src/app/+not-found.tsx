import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { t } from '@/i18n';

export default function NotFound(): ReactElement {
  return <DeadEnd title={t('noSuchPage')} way={t('goHome')} onWay={() => router.replace('/')} />;
}
