import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { getCurrentHour, getToday } from '@/services/clock';
import { type DayPeriod, type LocalDate, toDayPeriod } from '@/utils/dates';

const TICK_INTERVAL_MS = 30_000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** A value derived from the current time. The component renders again only when it changes. */
export function useClockValue<Value extends string | number>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}

export function useToday(): LocalDate {
  const { clock } = useServices();
  return useClockValue(() => getToday(clock));
}

export function useDayPeriod(): DayPeriod {
  const { clock } = useServices();
  return useClockValue(() => toDayPeriod(getCurrentHour(clock)));
}
