import { getCalendars } from 'expo-localization';

import { deviceClock, getCurrentHour, getToday } from '../clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers({ now: new Date('2027-01-08T20:00:00Z') });

function setTimeZone(timeZone: string | null) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, uses24hourClock: null, firstWeekday: null }]);
  // The previous reading expires.
  jest.advanceTimersByTime(2000);
}

function createFixedClock(instant: string, timeZone: string) {
  return { getNow: () => new Date(instant), getTimeZone: () => timeZone };
}

it('follows a change of time zone without a restart', () => {
  setTimeZone('Pacific/Auckland');
  expect(getToday(deviceClock)).toBe('2027-01-09');

  setTimeZone('Europe/Berlin');

  expect(getToday(deviceClock)).toBe('2027-01-08');
});

it('makes one native call for the reads of one render', () => {
  setTimeZone('Europe/Berlin');
  jest.mocked(getCalendars).mockClear();

  getToday(deviceClock);
  getCurrentHour(deviceClock);

  expect(getCalendars).toHaveBeenCalledTimes(1);
});

it('reports UTC when the phone names no time zone', () => {
  setTimeZone(null);

  expect(deviceClock.getTimeZone()).toBe('UTC');
});

it("uses the system's time zone when Intl rejects the name", () => {
  setTimeZone('Unknown/Zone');

  expect(getCurrentHour(deviceClock)).toBe(20);
});

it.each([
  ['2027-03-27T23:00:00Z', '2027-03-28'],
  ['2027-03-28T21:59:59Z', '2027-03-28'],
  ['2027-03-28T22:00:00Z', '2027-03-29'],
  ['2027-10-30T22:00:00Z', '2027-10-31'],
  ['2027-10-31T22:59:59Z', '2027-10-31'],
])('dates %s as %s across a daylight saving change in Berlin', (instant, expectedDate) => {
  expect(getToday(createFixedClock(instant, 'Europe/Berlin'))).toBe(expectedDate);
});

it('reports midnight as hour 0', () => {
  expect(getCurrentHour(createFixedClock('2027-01-08T18:30:00Z', 'Asia/Kolkata'))).toBe(0);
});
