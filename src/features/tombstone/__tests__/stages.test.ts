import { getNextStage } from '../stages';

it.each([
  [1, 0, 3],
  [1, 2, 1],
  [2, 3, 7],
  [3, 22, 8],
  [4, 41, 19],
] as const)(
  'counts the remaining days at stage %i with %i active days as %i',
  (stage, dayCount, expectedCount) => {
    expect(getNextStage(stage, dayCount)?.remainingDayCount).toBe(expectedCount);
  },
);

it('measures progress from the start of the current stage', () => {
  expect(getNextStage(4, 45)?.progress).toBe(0.5);
});

it('has no stage after the last', () => {
  expect(getNextStage(5, 60)).toBeNull();
});
