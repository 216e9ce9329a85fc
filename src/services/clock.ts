import { getCalendars } from 'expo-localization';

export interface Clock {
  getNow(): Date;
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
