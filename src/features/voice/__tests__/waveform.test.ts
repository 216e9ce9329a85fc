import { array, assert, double, property } from 'fast-check';

import { buildWaveform, MAX_LEVEL, toLevel } from '../waveform';

it('builds only levels that the API accepts, from any microphone readings', () => {
  const readings = array(double({ noNaN: true }), { size: 'large' });

  assert(
    property(readings, (dbfsValues) =>
      buildWaveform(dbfsValues.map(toLevel)).every(
        (level) => Number.isInteger(level) && level >= 0 && level <= MAX_LEVEL,
      ),
    ),
  );
});

it('does not let one loud sound flatten the rest of a note', () => {
  const levels = [MAX_LEVEL, ...Array(39).fill(50)];

  expect(buildWaveform(levels).at(-1)).toBe(MAX_LEVEL);
});
