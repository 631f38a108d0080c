import { useRef } from 'react';

import { onceEach } from '@core/once-each';
import { useKitchen } from '@/store/kitchen';
import type { Collection, RecordOf } from '@/store/saved';

/** A collection's records, listed once for all the selectors that run at each change of the store. */
export const listOf = onceEach(<Item>(collection: Record<string, Item>): readonly Item[] => Object.values(collection));

/** A collection as a list that changes only when a record comes or goes, or one of `fields` changes in it. */
export function useRecords<Name extends Collection, Field extends keyof RecordOf<Name>>(
  name: Name,
  fields: readonly Field[],
): readonly Pick<RecordOf<Name>, Field>[] {
  const seen = useRef<{ latest?: readonly RecordOf<Name>[]; given: readonly RecordOf<Name>[] }>({ given: [] });
  return useKitchen((saved) => {
    const { latest, given } = seen.current;
    const now = listOf(saved[name] as Record<string, RecordOf<Name>>);
    if (now === latest) return given;
    const same =
      now.length === latest?.length &&
      now.every((record, at) => record === latest[at] || fields.every((field) => record[field] === latest[at]![field]));
    seen.current = { latest: now, given: same ? given : now };
    return seen.current.given;
  });
}
