import { shiftDate } from '@/utils/dates';

import { computeStrength, computeStrengthHistory } from '../computeStrength';

function listConsecutiveDates(firstDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));
}

describe('computeStrength', () => {
  it('starts at zero', () => {
    expect(computeStrength([], '2027-01-08')).toEqual({
      value: 0,
      streakDays: 0,
      tombstoneStage: 1,
    });
  });

  it('adds 3 once for a day with several records', () => {
    expect(computeStrength(['2027-01-08', '2027-01-08'], '2027-01-08').value).toBe(3);
  });

  it('subtracts 1 for each missed day', () => {
    expect(computeStrength(['2027-01-08', '2027-01-05'], '2027-01-08').value).toBe(4);
  });

  it('does not count today as missed', () => {
    expect(computeStrength(['2027-01-07'], '2027-01-08')).toMatchObject({
      value: 3,
      streakDays: 1,
    });
  });

  it('ends the streak after a missed day', () => {
    expect(computeStrength(['2027-01-05', '2027-01-06'], '2027-01-08').streakDays).toBe(0);
  });

  it('applies the floor day by day', () => {
    expect(computeStrength(['2026-11-01', '2027-01-08'], '2027-01-08').value).toBe(3);
  });

  it('applies the cap day by day', () => {
    const activeDates = listConsecutiveDates('2026-11-01', 50);

    expect(computeStrength(activeDates, '2026-12-23').value).toBe(98);
  });

  it.each([
    ['starts', '2027-03-27'],
    ['ends', '2027-10-30'],
  ])('keeps the streak when European daylight saving %s', (_, firstDate) => {
    const activeDates = listConsecutiveDates(firstDate, 3);

    expect(computeStrength(activeDates, activeDates[2]!)).toMatchObject({
      value: 9,
      streakDays: 3,
    });
  });

  it('counts an Auckland date that is still tomorrow in Berlin', () => {
    const strength = computeStrength(['2027-01-08', '2027-01-09'], '2027-01-08');

    expect(strength).toMatchObject({ value: 6, streakDays: 2 });
  });

  it.each([
    [2, 1],
    [3, 2],
    [9, 2],
    [10, 3],
    [29, 3],
    [30, 4],
    [59, 4],
    [60, 5],
  ])('puts %i active days at stage %i', (dayCount, expectedStage) => {
    const activeDates = listConsecutiveDates('2026-01-01', dayCount);

    expect(computeStrength(activeDates, '2027-01-08').tombstoneStage).toBe(expectedStage);
  });
});

describe('computeStrengthHistory', () => {
  it('gives one value per day, with zeros before the first active day', () => {
    expect(computeStrengthHistory(['2027-01-06'], '2027-01-08', 5)).toEqual([0, 0, 3, 2, 2]);
  });
});
