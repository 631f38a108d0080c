import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { DeadEnd } from './DeadEnd';

export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  const goHome = (): void => void retry().then(() => router.dismissTo('/'));
  return <DeadEnd title={t('crashed')} hint={t('crashedHint')} way={t('goHome')} onWay={goHome} />;
}
