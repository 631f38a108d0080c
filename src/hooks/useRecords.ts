import { useRef } from 'react';

import { useKitchen } from '@/store/kitchen';
import type { Collection, RecordOf } from '@/store/saved';

/** A collection as a list that changes only when a record comes or goes, or one of `fields` changes in it. */
export function useRecords<Name extends Collection, Field extends keyof RecordOf<Name>>(
  name: Name,
  fields: readonly Field[],
): readonly Pick<RecordOf<Name>, Field>[] {
  const last = useRef<{ source?: object; records: RecordOf<Name>[] }>({ records: [] });
  return useKitchen((saved) => {
    const { source, records } = last.current;
    if (source === saved[name]) return records;
    const now = Object.values(saved[name]) as RecordOf<Name>[];
    const same =
      now.length === records.length &&
      now.every(
        (record, at) => record === records[at] || fields.every((field) => record[field] === records[at]![field]),
      );
    last.current = { source: saved[name], records: same ? records : now };
    return last.current.records;
  });
}
