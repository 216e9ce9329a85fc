import { shiftDate } from '@/utils/dates';

import { getHopefulNote } from '../hopefulNotes';

it('gives a different note on each of 60 consecutive days', () => {
  const notes = Array.from({ length: 60 }, (_, index) =>
    getHopefulNote(shiftDate('2026-12-01', index)),
  );

  expect(new Set(notes).size).toBe(60);
});
