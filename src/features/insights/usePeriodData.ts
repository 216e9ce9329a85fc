import { useJournalEntries } from '@/features/journal/useJournalEntries';
import { useReflectionsByEntryId } from '@/features/reflections/useReflectionsByEntryId';
import { useRecords } from '@/features/sync/UserDataContext';
import { useToday } from '@/hooks/useClock';

import { type JournalData, selectPeriod } from './periodData';

/** The records of the last `dayCount` days. Buried entries are left out, as in the Journal. */
export function usePeriodData(dayCount: number): JournalData {
  const entries = useJournalEntries().map(({ data }) => data);
  const checkIns = Array.from(useRecords('checkIn').values(), ({ data }) => data);
  const reflectionsByEntryId = useReflectionsByEntryId();
  return selectPeriod({ entries, checkIns, reflectionsByEntryId }, useToday(), dayCount);
}
