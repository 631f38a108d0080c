import { memo, useMemo, type ReactElement } from 'react';

import type { Summary } from '@core/recipe/schema';
import { pantryScorer } from '@core/search/pantry';
import { RecipeRow } from '@/components/recipe/RecipeRow';
import { CatalogueNotice } from '@/components/shell/CatalogueNotice';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { CarrotIcon, SearchXIcon } from '@/components/ui/icons';
import { List } from '@/components/ui/List';
import { Empty } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import type { CatalogueState } from '@/hooks/useCatalogueSync';
import { FEW_RESULTS, type Findings, type SearchRequest } from '@/hooks/useSearch';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';

import { WhyHidden } from './WhyHidden';

interface ResultsProps {
  request: SearchRequest;
  found: Findings;
  catalogue: CatalogueState;
  onOpen?: (dish: Summary) => void;
  /** Absent when there is nothing to clear. */
  clearLabel?: 'clearFilters' | 'clearSearch';
  onClear: () => void;
}

export const Results = memo(function Results({
  request,
  found: { results, hiddenCount, hiddenBest, excludedCount, notFound },
  catalogue,
  onOpen,
  clearLabel,
  onClear,
}: ResultsProps): ReactElement {
  const { pantry } = request;
  const score = useMemo(() => pantry && pantryScorer(pantry), [pantry]);
  const waiting = catalogue === 'first-sync';
  const offline = catalogue === 'offline';
  // Going offline shrinks the list, and the reason stands at its top.
  const question = useMemo(() => ({ request, offline }), [request, offline]);

  const row = (item: Summary): ReactElement => {
    if (!score) return <RecipeRow dish={item} onOpen={onOpen} />;
    const { matched, total, missing } = score(item);
    const note = missing.length > 0 ? t('missing', { names: listText(missing) }) : undefined;
    return <RecipeRow dish={item} line={t('available', { matched, total })} note={note} onOpen={onOpen} />;
  };
  const hidden = hiddenCount > 0 ? t('hidden', { count: hiddenCount }) : undefined;
  const guessed = notFound.length > 0 && t('nearestTo', { words: notFound.join(' ') });
  const others = results.length <= FEW_RESULTS && excludedCount > 0 && t('othersExcluded');
  const counts = results.length > 0 ? [guessed, t('recipes', { count: results.length }), hidden, others] : [];
  const empty =
    pantry?.length === 0 ? (
      <Empty icon={CarrotIcon} title={t('pantryEmpty')} hint={t('pantryEmptyHint')} />
    ) : (
      <Empty
        icon={SearchXIcon}
        title={t('noRecipes')}
        hint={hidden ?? (excludedCount > 0 ? t('allExcluded') : undefined)}
      >
        {clearLabel && <Button kind="tinted" label={t(clearLabel)} onPress={onClear} />}
      </Empty>
    );
  return (
    <List
      items={results}
      question={question}
      row={row}
      header={
        <Box className="gap-2 pb-2">
          <CatalogueNotice offlineText={t('offlineSearch')} />
          <Txt role="status" testID="result-count" size="sm" tone="muted">
            {counts.filter(Boolean).join(' · ')}
          </Txt>
          {hiddenBest && <WhyHidden dish={hiddenBest} />}
        </Box>
      }
      empty={waiting ? null : empty}
    />
  );
});
