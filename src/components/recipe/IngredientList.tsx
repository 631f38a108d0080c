import { Fragment, memo, type ReactElement } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import { Rows } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

import { IngredientLine } from './IngredientLine';
import { AmountsAhead, ScalingNote } from './Scaling';

interface IngredientListProps {
  items: readonly FittedIngredient[];
  /** Wraps each line, as the checklist does in a checkbox. */
  wrap?: (line: ReactElement, item: FittedIngredient) => ReactElement;
}

export const IngredientList = memo(function IngredientList({ items, wrap }: IngredientListProps): ReactElement {
  return (
    <Box className="gap-2">
      <ScalingNote />
      <AmountsAhead of={items.flatMap(({ used }) => used ?? [])} />
      <Rows>
        {items.map((item, position) => {
          const { id, group } = item.original;
          return (
            <Fragment key={id}>
              {group && group !== items[position - 1]?.original.group && (
                <Txt strong size="sm" tone="muted" className="bg-sunken px-4 py-1">
                  {group}
                </Txt>
              )}
              {wrap ? wrap(<IngredientLine item={item} />, item) : <IngredientLine item={item} className="px-4 py-2" />}
            </Fragment>
          );
        })}
      </Rows>
      <Txt size="xs" tone="muted">
        {t('measures')}
      </Txt>
    </Box>
  );
});
