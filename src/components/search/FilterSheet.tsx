import type { ReactElement } from 'react';

import { COURSES, CUISINES, LEVELS } from '@core/recipe/vocabulary';
import type { Filters } from '@core/search/filters';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/i18n';

type FilterKey = keyof Filters;
type FilterValues = Required<Filters>;

const FILTERS: {
  [Key in FilterKey]: {
    label: string;
    options: readonly FilterValues[Key][];
    nameOf: (value: FilterValues[Key]) => string;
  };
} = {
  cuisine: { label: t('cuisine'), options: CUISINES, nameOf: (cuisine) => t(`cuisine.${cuisine}`) },
  difficulty: { label: t('level'), options: LEVELS, nameOf: (level) => t(`level.${level}`) },
  maxMinutes: { label: t('maxTime'), options: [15, 30, 45, 60, 120], nameOf: (minutes) => t('upTo', { minutes }) },
  course: { label: t('course'), options: COURSES, nameOf: (course) => t(`course.${course}`) },
};
const KEYS = Object.keys(FILTERS) as FilterKey[];

export function activeFilters(filters: Filters): { key: FilterKey; name: string }[] {
  const nameOf = <Key extends FilterKey>(key: Key): string => FILTERS[key].nameOf(filters[key] as FilterValues[Key]);
  return KEYS.filter((key) => filters[key] !== undefined).map((key) => ({ key, name: nameOf(key) }));
}

interface FilterSheetProps {
  filters: Filters;
  count: number;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, count, onChange, onClose }: FilterSheetProps): ReactElement {
  const group = <Key extends FilterKey>(key: Key): ReactElement => (
    <Choices<FilterValues[Key]>
      key={key}
      {...FILTERS[key]}
      value={filters[key] as FilterValues[Key]}
      onChange={(value) => onChange({ ...filters, [key]: value === filters[key] ? undefined : value })}
    />
  );
  return (
    <Sheet
      title={`${t('filters')} (${t('recipes', { count })})`}
      footer={<Button large label={t('showResults')} onPress={onClose} />}
      onClose={onClose}
    >
      {KEYS.map(group)}
    </Sheet>
  );
}
