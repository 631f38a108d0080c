import type { ReactElement } from 'react';

import { RecordRow } from '@/components/recipe/RecordRow';
import { HistoryIcon } from '@/components/ui/icons';
import { List } from '@/components/ui/List';
import { Empty } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { useHistory } from '@/hooks/useHistory';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';

export default function History(): ReactElement {
  return (
    <Screen>
      <Head back title={t('history')} />
      <List
        items={useHistory()}
        row={({ recipeId, people, cookedAt }) => (
          <RecordRow
            recipeId={recipeId}
            people={people}
            line={`${dateText(cookedAt, 'full')} · ${t('people', { count: people })}`}
          />
        )}
        empty={<Empty icon={HistoryIcon} title={t('nothingCooked')} />}
      />
    </Screen>
  );
}
