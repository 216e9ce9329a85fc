import { getCalendars } from 'expo-localization';

import type { LocalDate } from '@/utils/dates';
import { TimeZoneConverter } from '@/utils/timeZones';

export interface Clock {
  /** Use it as an instant only: its local fields are stale after a flight. See `getToday`. */
  getNow(): Date;
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
}

// `getCalendars` is a synchronous native call, and components read the date on every render.
const TIME_ZONE_MAX_AGE_MS = 1000;

let timeZoneReading = { name: 'UTC', readAtMs: -Infinity };

function readTimeZone(): string {
  const nowMs = Date.now();
  if (Math.abs(nowMs - timeZoneReading.readAtMs) > TIME_ZONE_MAX_AGE_MS) {
    timeZoneReading = { name: getCalendars()[0].timeZone ?? 'UTC', readAtMs: nowMs };
  }
  return timeZoneReading.name;
}

export const deviceClock: Clock = { getNow: () => new Date(), getTimeZone: readTimeZone };

// A converter is slow to create.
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
