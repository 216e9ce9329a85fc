import type { LocalRecord } from '@/features/sync/records';
import { type LocalDate, sortNewestFirst } from '@/utils/dates';
import { computeMean } from '@/utils/numbers';

export type CalendarRecord = LocalRecord<'entry' | 'checkIn'>;

export type RecordsByDate = ReadonlyMap<LocalDate, readonly CalendarRecord[]>;

/** Groups `records` by the day they were written on, each day newest first. */
export function groupRecordsByDate(records: readonly CalendarRecord[]): RecordsByDate {
  const recordsByDate = new Map<LocalDate, CalendarRecord[]>();
  for (const record of sortNewestFirst(records, ({ data }) => data.createdAt)) {
    const dayRecords = recordsByDate.get(record.data.localDate) ?? [];
    dayRecords.push(record);
    recordsByDate.set(record.data.localDate, dayRecords);
  }
  return recordsByDate;
}

/** The rounded mean mood of the check-ins among `records`, or `null` without one. */
export function computeMeanMood(records: readonly CalendarRecord[]): number | null {
  const moods = records.flatMap((record) => (record.type === 'checkIn' ? record.data.mood : []));
  if (moods.length === 0) return null;
  return Math.round(computeMean(moods));
}
