import { API_ENUMS } from '@/services/api';
import { type LocalDate, toDayNumber } from '@/utils/dates';
import { computeMean } from '@/utils/numbers';

import { type JournalData, listReflectedEntries } from './periodData';

export const MIN_TREND_DAY_COUNT = 3;
const MAX_POINT_COUNT = 10;
// A smaller difference between two averages counts as no change.
const MIN_CHANGE = 0.3;

export interface Sample {
  date: LocalDate;
  value: number;
}

export type TrendDirection = 'rising' | 'falling' | 'level';

interface TrendPoint {
  /** From 0 at `startDate` to 1 at `endDate`. */
  position: number;
  value: number;
}

export interface Trend {
  /** The first and last dates that have a sample. */
  startDate: LocalDate;
  endDate: LocalDate;
  points: TrendPoint[];
  /** The first date of the later half of the dates that have a sample. */
  splitDate: LocalDate;
  earlierAverage: number;
  laterAverage: number;
  direction: TrendDirection;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function computeAverage(samples: Sample[]): number {
  return roundToTenth(computeMean(samples.map(({ value }) => value)));
}

/** Averages each sample into the nearest of the evenly spaced points. An empty point is skipped. */
function computePoints(samples: Sample[], startDate: LocalDate, endDate: LocalDate): TrendPoint[] {
  const spanDays = toDayNumber(endDate) - toDayNumber(startDate);
  const lastIndex = Math.min(spanDays, MAX_POINT_COUNT - 1);
  const buckets = Array.from({ length: lastIndex + 1 }, (): Sample[] => []);
  for (const sample of samples) {
    const offsetDays = toDayNumber(sample.date) - toDayNumber(startDate);
    buckets[Math.round((offsetDays / spanDays) * lastIndex)]?.push(sample);
  }
  return buckets.flatMap((bucket, index) =>
    bucket.length > 0 ? { position: index / lastIndex, value: computeAverage(bucket) } : [],
  );
}

function getDirection(change: number): TrendDirection {
  if (Math.abs(change) < MIN_CHANGE) return 'level';
  return change > 0 ? 'rising' : 'falling';
}

/** Returns `null` when `samples` cover fewer than `MIN_TREND_DAY_COUNT` dates. */
export function computeTrend(samples: Sample[]): Trend | null {
  const dates = [...new Set(samples.map(({ date }) => date))].sort();
  const startDate = dates[0];
  const splitDate = dates[Math.floor(dates.length / 2)];
  const endDate = dates.at(-1);
  if (dates.length < MIN_TREND_DAY_COUNT || !startDate || !splitDate || !endDate) return null;

  const earlierAverage = computeAverage(samples.filter(({ date }) => date < splitDate));
  const laterAverage = computeAverage(samples.filter(({ date }) => date >= splitDate));
  return {
    startDate,
    endDate,
    points: computePoints(samples, startDate, endDate),
    splitDate,
    earlierAverage,
    laterAverage,
    direction: getDirection(roundToTenth(laterAverage - earlierAverage)),
  };
}

/** One sample per reflection, so that writing more often does not read as more anxiety. */
export function listAnxietySamples(data: JournalData): Sample[] {
  const signals = new Set<string>(API_ENUMS.AnxietySignal);
  return listReflectedEntries(data).map(({ entry, quotes }) => ({
    date: entry.localDate,
    value: quotes.filter(({ label }) => signals.has(label)).length,
  }));
}

export function listMoodSamples({ checkIns }: JournalData): Sample[] {
  return checkIns.map(({ localDate, mood }) => ({ date: localDate, value: mood }));
}
