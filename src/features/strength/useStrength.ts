import type { LocalRecord } from '@/features/sync/records';
import { useRecords } from '@/features/sync/UserDataContext';
import { useToday } from '@/hooks/useClock';
import type { LocalDate } from '@/utils/dates';

import { computeStrength, type Strength } from './computeStrength';

function listActiveDates(records: LocalRecord<'entry' | 'checkIn' | 'deletion'>[]): LocalDate[] {
  const activeRecords = records.filter(
    (record) => record.type !== 'deletion' || record.data.recordType === 'entry',
  );
  return [...new Set(activeRecords.map((record) => record.data.localDate))];
}

/** The distinct days with a check-in or an entry. A deleted entry keeps its day. */
export function useActiveDates(): LocalDate[] {
  const entries = useRecords('entry');
  const checkIns = useRecords('checkIn');
  const deletions = useRecords('deletion');
  return listActiveDates([...entries.values(), ...checkIns.values(), ...deletions.values()]);
}

export function useStrength(): Strength {
  return computeStrength(useActiveDates(), useToday());
}
