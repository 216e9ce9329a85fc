import { type Month, toMonth } from '@/features/calendar/calendarMonths';
import type { LocalRecord } from '@/features/sync/records';
import { formatDate, type LocalDate, sortNewestFirst } from '@/utils/dates';

import type { Draft } from './drafts';

export type JournalRow = { key: string } & (
  | { type: 'draft'; draft: Draft }
  | { type: 'month'; title: string }
  | { type: 'entry'; entry: LocalRecord<'entry'> }
);

/** Drafts, then entries newest first with a heading where the month changes. */
export function buildJournalRows(
  entries: Iterable<LocalRecord<'entry'>>,
  drafts: Iterable<Draft>,
  today: LocalDate,
): JournalRow[] {
  const rows: JournalRow[] = sortNewestFirst(drafts, (draft) => draft.updatedAt).map((draft) => ({
    type: 'draft',
    key: `draft:${draft.entryId}`,
    draft,
  }));

  let previousMonth: Month | null = null;
  for (const entry of sortNewestFirst(entries, ({ data }) => data.createdAt)) {
    const { id, localDate } = entry.data;
    const month = toMonth(localDate);
    if (month !== previousMonth) {
      const pattern = localDate.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : 'MMMM yyyy';
      rows.push({ type: 'month', key: `month:${id}`, title: formatDate(localDate, pattern) });
      previousMonth = month;
    }
    rows.push({ type: 'entry', key: id, entry });
  }
  return rows;
}
