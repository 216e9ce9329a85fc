import { getNextStage } from '../stages';

test.each([
  [1, 0, 3],
  [1, 2, 1],
  [2, 3, 7],
  [3, 22, 8],
  [4, 41, 19],
] as const)('stage %i with %i active days needs %i more', (stage, dayCount, expectedCount) => {
  expect(getNextStage(stage, dayCount)?.remainingDayCount).toBe(expectedCount);
});

test('progress is measured from the start of the current stage', () => {
  expect(getNextStage(4, 45)?.progress).toBe(0.5);
});

test('the last stage has no next stage', () => {
  expect(getNextStage(5, 60)).toBeNull();
});
