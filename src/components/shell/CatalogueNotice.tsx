import { memo, type ReactElement } from 'react';

import { RefreshCwIcon, WifiOffIcon } from '@/components/ui/icons';
import { Loading, Notice } from '@/components/ui/Notice';
import { useCatalogueState } from '@/hooks/useCatalogueSync';
import { t } from '@/i18n';

export function RetryNotice({ text = t('fetchTrouble'), retry }: { text?: string; retry: () => void }): ReactElement {
  return <Notice icon={RefreshCwIcon} text={text} action={{ label: t('retry'), run: retry }} />;
}

/** Says why a list may be short or old. */
export const CatalogueNotice = memo(function CatalogueNotice({
  offlineText,
}: {
  offlineText: string;
}): ReactElement | null {
  const { state, retry } = useCatalogueState();
  if (state === 'fresh') return null;
  if (state === 'first-sync') return <Loading />;
  if (state === 'offline') return <Notice icon={WifiOffIcon} text={offlineText} />;
  return <RetryNotice text={t(state === 'stale' ? 'fetchTrouble' : 'fetchFailed')} retry={retry} />;
});
