import { getSourceText } from '@/features/reflections/reflectionSource';
import type { RecordData } from '@/features/sync/records';
import type { ReflectionQuote } from '@/services/api';
import { type LocalDate, shiftDate, sortNewestFirst } from '@/utils/dates';

/** With fewer records than this, a headline claims no pattern. */
export const MIN_PATTERN_RECORD_COUNT = 3;

export interface JournalData {
  entries: RecordData<'entry'>[];
  checkIns: RecordData<'checkIn'>[];
  reflectionsByEntryId: ReadonlyMap<string, RecordData<'reflection'>>;
}

export interface ReflectedEntry {
  entry: RecordData<'entry'>;
  /** The reflection's findings, without those whose words were edited out of the entry. */
  quotes: ReflectionQuote[];
}

/** The last `dayCount` days. A date after `today`, from westward travel, is included. */
export function selectPeriod(data: JournalData, today: LocalDate, dayCount: number): JournalData {
  const startDate = shiftDate(today, 1 - dayCount);
  return {
    ...data,
    entries: data.entries.filter(({ localDate }) => localDate >= startDate),
    checkIns: data.checkIns.filter(({ localDate }) => localDate >= startDate),
  };
}

/** The entries that have a reflection, newest first. */
export function listReflectedEntries(data: JournalData): ReflectedEntry[] {
  return sortNewestFirst(data.entries, (entry) => entry.createdAt).flatMap((entry) => {
    const reflection = data.reflectionsByEntryId.get(entry.id);
    if (!reflection) return [];
    const sourceText = getSourceText(entry);
    return { entry, quotes: reflection.quotes.filter(({ text }) => sourceText.includes(text)) };
  });
}
