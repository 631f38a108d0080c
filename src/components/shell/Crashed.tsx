import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { DeadEnd } from './DeadEnd';

/** Not `dismissTo`, which does nothing from one tab to another. */
function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <DeadEnd title={t('crashed')} hint={t('crashedHint')} way={t('goHome')} onWay={() => void retry().then(goHome)} />
  );
}
