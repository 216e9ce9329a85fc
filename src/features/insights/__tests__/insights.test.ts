import { array, assert, integer, property, record } from 'fast-check';

import type { RecordData } from '@/features/sync/records';
import type { Emotion } from '@/services/api';
import { shiftDate } from '@/utils/dates';
import { buildCheckIn, buildEntry } from '@test/records';
import { buildReflection } from '@test/reflections';

import { listOccurrences, rankDefenses, rankEmotions } from '../frequencies';
import { type JournalData, listReflectedEntries, selectPeriod } from '../periodData';
import { computeTrend, listAnxietySamples } from '../trends';

const TODAY = '2027-01-08';

function buildCheckInData(checkIns: Partial<RecordData<'checkIn'>>[]): JournalData {
  return {
    entries: [],
    checkIns: checkIns.map((fields) => buildCheckIn(fields).data),
    reflectionsByEntryId: new Map(),
  };
}

function buildReflectedData(
  entryFields: Partial<RecordData<'entry'>>[],
  reflectionFields: Partial<RecordData<'reflection'>> = {},
): JournalData {
  const entries = entryFields.map((fields) => buildEntry(fields).data);
  const reflectionsByEntryId = new Map(
    entries.map((entry) => [entry.id, buildReflection(entry, reflectionFields).data]),
  );
  return { entries, checkIns: [], reflectionsByEntryId };
}

function buildDailySamples(values: number[]) {
  return values.map((value, index) => ({ date: shiftDate(TODAY, index), value }));
}

describe('selectPeriod', () => {
  it.each([7, 30, 90])('keeps exactly %i days, today included', (dayCount) => {
    const checkIns = Array.from({ length: 100 }, (_, index) => ({
      localDate: shiftDate(TODAY, -index),
    }));

    const period = selectPeriod(buildCheckInData(checkIns), TODAY, dayCount);

    expect(period.checkIns).toHaveLength(dayCount);
  });
});

describe('rankEmotions', () => {
  it('counts an emotion once when both the tags and the reflection have it', () => {
    const data = buildReflectedData([{ tags: ['anger'] }], { emotions: ['anger', 'longing'] });

    expect(rankEmotions(data).frequencies).toEqual([
      { label: 'anger', count: 1 },
      { label: 'longing', count: 1 },
    ]);
  });

  it.each<[string, Emotion[][]]>([
    ['Too early to see a pattern.', [['anger'], ['anger']]],
    ['Longing came up most.', [['anger'], ['longing'], ['longing']]],
    ['Anger and longing came up most.', [['anger'], ['longing'], ['anger', 'longing', 'guilt']]],
    ['Several came up equally often.', [['anger'], ['longing'], ['guilt']]],
  ])('has the headline "%s"', (expectedHeadline, tagLists) => {
    const data = buildCheckInData(tagLists.map((tags) => ({ tags })));

    expect(rankEmotions(data).headline).toBe(expectedHeadline);
  });
});

describe('defenses', () => {
  it('lists the occurrences newest first', () => {
    const data = buildReflectedData([
      { text: 'Older.', localDate: '2027-01-02' },
      { text: 'Newer.', localDate: '2027-01-05' },
    ]);

    const occurrences = listOccurrences(listReflectedEntries(data), 'overthinking');

    expect(occurrences.map(({ quoteText }) => quoteText)).toEqual(['Newer', 'Older']);
  });

  it('omits a finding whose words were edited out of the entry', () => {
    const data = buildReflectedData([{}, {}, {}], {
      quotes: [{ label: 'overthinking', text: 'deleted words' }],
    });

    expect(rankDefenses(listReflectedEntries(data))).toEqual({
      headline: 'None came up.',
      frequencies: [],
    });
  });
});

describe('trends', () => {
  it('counts only anxiety signals in an anxiety sample', () => {
    const data = buildReflectedData([{ text: 'Awake.' }], {
      quotes: [
        { label: 'overthinking', text: 'Awake' },
        { label: 'trouble sleeping', text: 'Awake' },
      ],
    });

    expect(listAnxietySamples(data)).toEqual([{ date: TODAY, value: 1 }]);
  });

  it('has no trend for many samples on two dates', () => {
    expect(computeTrend([...buildDailySamples([1, 5]), ...buildDailySamples([1, 5])])).toBeNull();
  });

  it.each([
    ['rising', [1, 2, 4, 4]],
    ['falling', [3, 1, 0]],
    ['level', [3, 3, 3, 3, 3, 3, 3, 3, 3, 4]],
  ])('is %s for %j', (expectedDirection, values) => {
    expect(computeTrend(buildDailySamples(values))?.direction).toBe(expectedDirection);
  });

  it('draws no point for a date without a sample', () => {
    const samples = [0, 1, 4].map((offset) => ({ date: shiftDate(TODAY, offset), value: 2 }));

    expect(computeTrend(samples)?.points.map(({ position }) => position)).toEqual([0, 0.25, 1]);
  });

  it('spans the whole chart with values in the range of the samples', () => {
    const sampleArbitrary = record({
      date: integer({ min: -89, max: 0 }).map((offset) => shiftDate(TODAY, offset)),
      value: integer({ min: 1, max: 5 }),
    });

    assert(
      property(array(sampleArbitrary), (samples) => {
        const points = computeTrend([...buildDailySamples([1, 2, 3]), ...samples])?.points ?? [];

        expect([points[0]?.position, points.at(-1)?.position]).toEqual([0, 1]);
        expect(points.filter(({ value }) => !(value >= 1 && value <= 5))).toEqual([]);
      }),
    );
  });
});
