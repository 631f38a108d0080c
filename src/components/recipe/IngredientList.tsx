import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FittedIngredient } from '@core/allergens/fit';
import { isFarFromBase } from '@core/quantity/scale';
import { Rows } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

import { IngredientLine, type Scaling } from './IngredientLine';

interface IngredientListProps {
  items: readonly FittedIngredient[];
  scaling: Scaling;
  /** Wraps each line, as the checklist does in a checkbox. */
  wrap?: (line: ReactElement, item: FittedIngredient) => ReactElement;
}

const plain = (line: ReactElement): ReactElement => <View className="px-4 py-2">{line}</View>;

export function IngredientList({ items, scaling, wrap = plain }: IngredientListProps): ReactElement {
  return (
    <View className="gap-2">
      {isFarFromBase(scaling.from, scaling.to) && (
        <Notice tint="info" text={t('farFromBase', { forPeople: t('forPeople', { count: scaling.from }) })} />
      )}
      <Rows>
        {items.map((item, position) => {
          const { id, group } = item.original;
          return (
            <View key={id}>
              {group && group !== items[position - 1]?.original.group && (
                <Txt strong size="sm" tone="muted" className="bg-sunken px-4 py-1">
                  {group}
                </Txt>
              )}
              {wrap(<IngredientLine item={item} scaling={scaling} />, item)}
            </View>
          );
        })}
      </Rows>
      <Txt size="xs" tone="muted">
        {t('measures')}
      </Txt>
    </View>
  );
}
