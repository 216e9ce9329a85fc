import { formatAge, formatCareSummary } from '../labels';

const NOW = new Date(2027, 0, 8, 21);

it.each([
  [-5, 'Just now'],
  [12, '12 min ago'],
  [70, '1 hour ago'],
  [25 * 60, 'Yesterday'],
  [6 * 24 * 60, '2 January'],
])('formats an age of %d minutes as "%s"', (ageMinutes, expected) => {
  const createdAt = new Date(NOW.getTime() - ageMinutes * 60_000).toISOString();

  expect(formatAge(createdAt, NOW)).toBe(expected);
});

it.each([
  [1, '“That took courage”'],
  [2, '“That took courage” and 1 more note of care'],
  [12, '“That took courage” and 11 more notes of care'],
])('summarizes %d care messages as %s', (careCount, expected) => {
  expect(formatCareSummary({ careCount, topCarePhraseId: 2 })).toBe(expected);
});
