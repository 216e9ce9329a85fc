import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RecordsByType } from '@/features/sync/RecordStore';
import { useUserData } from '@/features/sync/UserDataContext';
import { useToday } from '@/hooks/useClock';
import type { LocalDate } from '@/utils/dates';

import { computeStrength } from './computeStrength';
import { StrengthContext } from './StrengthContext';

function selectActiveDates({ entry, checkIn, deletion }: RecordsByType): Set<LocalDate> {
  const dates = new Set<LocalDate>();
  for (const { data } of entry.values()) dates.add(data.localDate);
  for (const { data } of checkIn.values()) dates.add(data.localDate);
  for (const { data } of deletion.values()) {
    if (data.recordType === 'entry') dates.add(data.localDate);
  }
  return dates;
}

/** Derives the strength once for all screens, which render again only when a day is added. */
export function StrengthProvider({ children }: { children: ReactNode }): ReactNode {
  const today = useToday();
  const activeDateSet = useStore(useUserData().records.state, useShallow(selectActiveDates));
  const activeDates = [...activeDateSet];
  const strength = computeStrength(activeDates, today);
  return <StrengthContext value={{ activeDates, strength }}>{children}</StrengthContext>;
}
