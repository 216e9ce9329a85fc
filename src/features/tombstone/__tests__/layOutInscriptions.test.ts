import fc from 'fast-check';

import { INSCRIPTION_AREAS } from '../scene/geometry';
import {
  INSCRIPTION_GAP,
  INSCRIPTION_LINE_HEIGHT,
  layOutInscriptions,
} from '../scene/layOutInscriptions';

const LONGEST_LABEL = 'word '.repeat(56).trim();
const SMALLEST_AREA = INSCRIPTION_AREAS[1];

it('gives no inscription for no labels', () => {
  expect(layOutInscriptions([], SMALLEST_AREA)).toEqual([]);
});

it('gives a single long label every line', () => {
  expect(layOutInscriptions([LONGEST_LABEL], SMALLEST_AREA)).toMatchObject([{ lineCount: 4 }]);
});

it('leaves lines for older labels beside a long one', () => {
  expect(layOutInscriptions([LONGEST_LABEL, 'J'], SMALLEST_AREA)).toEqual([
    { text: LONGEST_LABEL, lineCount: 2 },
    { text: 'J', lineCount: 1 },
  ]);
});

it('replaces line breaks in a label with spaces', () => {
  expect(layOutInscriptions(['our\n\nsong'], SMALLEST_AREA)).toMatchObject([{ text: 'our song' }]);
});

it.each(['💔'.repeat(9), '最後の留守番電話の声', 'WHY NOT ME NOW'])(
  'wraps wide text: %s',
  (label) => {
    expect(layOutInscriptions([label, 'J'], SMALLEST_AREA)[0]?.lineCount).toBe(2);
  },
);

it.each(Object.entries(INSCRIPTION_AREAS))(
  'fits any labels on the stone at stage %s',
  (_, area) => {
    const labelLists = fc.array(fc.string({ unit: 'grapheme', minLength: 1, size: 'medium' }), {
      minLength: 1,
    });
    fc.assert(
      fc.property(labelLists, (labels) => {
        const height = layOutInscriptions(labels, area).reduce(
          (total, { lineCount }) => total + lineCount * INSCRIPTION_LINE_HEIGHT + INSCRIPTION_GAP,
          -INSCRIPTION_GAP,
        );

        expect(height).toBeGreaterThan(0);
        expect(height).toBeLessThanOrEqual(area.height);
      }),
    );
  },
);
