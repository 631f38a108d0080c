import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CUISINES, LEVELS } from '@core/recipe/vocabulary';
import { RecipeFinder } from '@/components/search/RecipeFinder';
import { Head, Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function Search(): ReactElement {
  const params = useLocalSearchParams<{ cuisine?: string; difficulty?: string; visit?: string }>();
  // Coming back by the tab bar drops the parameters, and must not drop the search.
  const [visit, setVisit] = useState(params.visit);
  if (params.visit && params.visit !== visit) setVisit(params.visit);
  const startWith = {
    cuisine: CUISINES.find((known) => known === params.cuisine),
    difficulty: LEVELS.find((known) => known === params.difficulty),
  };
  return (
    <Screen>
      <Head title={t('tab.search')} hint={t('searchHint')} />
      <RecipeFinder key={visit} startWith={startWith} />
    </Screen>
  );
}
