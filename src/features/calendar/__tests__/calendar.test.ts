import { buildCheckIn, buildEntry, toLocalRecord } from '@test/records';

import { computeMeanMood, groupRecordsByDate } from '../calendarDays';
import { listWeeks, shiftMonth } from '../calendarMonths';

it.each([
  ['Sunday', 0, '2026-12-27'],
  ['Monday', 1, '2026-12-28'],
  ['Saturday', 6, '2026-12-26'],
])('starts weeks on %s', (_name, weekdayIndex, expected) => {
  expect(listWeeks('2027-01', weekdayIndex)[0]?.[0]).toBe(expected);
});

it('adds no empty week to a month of exactly four weeks', () => {
  expect(listWeeks('2027-02', 1)).toHaveLength(4);
});

it('includes a leap day', () => {
  expect(listWeeks('2028-02', 1).flat()).toContain('2028-02-29');
});

it('shifts a month across the end of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('groups a record by its local date and not by its timestamp', () => {
  const entry = buildEntry({ localDate: '2027-01-07', createdAt: '2027-01-08T06:00:00Z' });

  expect([...groupRecordsByDate([toLocalRecord(entry)]).keys()]).toEqual(['2027-01-07']);
});

it('rounds the mean mood of a day’s check-ins', () => {
  const checkIns = [1, 2, 5].map((mood) => toLocalRecord(buildCheckIn({ mood })));

  expect(computeMeanMood(checkIns)).toBe(3);
});

it('gives a day with only entries no mood', () => {
  expect(computeMeanMood([toLocalRecord(buildEntry())])).toBeNull();
});
