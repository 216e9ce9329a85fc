import { getCalendars } from 'expo-localization';

import type { LocalDate } from '@/utils/dates';
import { TimeZoneConverter } from '@/utils/timeZones';

export interface Clock {
  /** Use it as an instant only: its local fields are stale after a flight. See `getToday`. */
  getNow(): Date;
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

// A converter is slow to create, and components read the date on every render.
const convertersByTimeZone = new Map<string, TimeZoneConverter>();

function getConverter(timeZone: string): TimeZoneConverter {
  const converter = convertersByTimeZone.get(timeZone) ?? new TimeZoneConverter(timeZone);
  convertersByTimeZone.set(timeZone, converter);
  return converter;
}

/** Today's date in the phone's current time zone. */
export function getToday(clock: Clock): LocalDate {
  return getConverter(clock.getTimeZone()).getLocalDate(clock.getNow().getTime());
}

/** The hour, from 0 to 23, in the phone's current time zone. */
export function getCurrentHour(clock: Clock): number {
  return getConverter(clock.getTimeZone()).getHour(clock.getNow().getTime());
}
