import type { ReactElement } from 'react';

import { RecordRow } from '@/components/recipe/RecordRow';
import { Button } from '@/components/ui/Button';
import { HeartIcon } from '@/components/ui/icons';
import { List } from '@/components/ui/List';
import { Empty } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { setFavorite, useFavoriteIds } from '@/hooks/useFavorites';
import { t } from '@/i18n';

export default function Favorites(): ReactElement {
  return (
    <Screen>
      <Head back title={t('favorites')} />
      <List
        items={useFavoriteIds()}
        row={(item) => (
          <RecordRow
            recipeId={item}
            whenGone={<Button kind="quiet" label={t('delete')} onPress={() => setFavorite(item, false)} />}
          />
        )}
        empty={<Empty icon={HeartIcon} title={t('noFavorites')} hint={t('noFavoritesHint')} />}
      />
    </Screen>
  );
}
