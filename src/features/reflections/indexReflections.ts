import type { LocalRecord, RecordData } from '@/features/sync/records';

/** Each entry's newest reflection. A replaced one stays on the phone until the next pull. */
export function indexReflections(
  records: Iterable<LocalRecord<'reflection'>>,
): ReadonlyMap<string, RecordData<'reflection'>> {
  const oldestFirst = [...records].sort(
    (left, right) => (left.revision ?? 0) - (right.revision ?? 0),
  );
  return new Map(oldestFirst.map(({ data }) => [data.entryId, data]));
}
