import { API_LIMITS } from '@/services/api';
import { clampValue } from '@/utils/numbers';

export const MAX_LEVEL = API_LIMITS.Media.waveform.items.maximum;

const SILENCE_DBFS = -50;
// Scaling to a percentile keeps one loud sound from flattening the rest of a note.
const PEAK_PERCENTILE = 0.8;
// A quieter note is scaled as if it reached this level, so that silence stays flat.
const MIN_PEAK_LEVEL = 40;

/** Maps a microphone reading in dBFS to a level from 0 to `MAX_LEVEL`. */
export function toLevel(dbfs = SILENCE_DBFS): number {
  return Math.round(clampValue(1 - dbfs / SILENCE_DBFS, 0, 1) * MAX_LEVEL);
}

/** Stretches or averages `levels` to `count` values. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(Math.floor(((index + 1) * levels.length) / count), start + 1);
    const sum = levels.slice(start, end).reduce((total, level) => total + level, 0);
    return Math.round(sum / (end - start));
  });
}

/** Reduces the `levels` of a whole recording to its stored waveform. */
export function buildWaveform(levels: readonly number[]): number[] {
  const waveform = resampleLevels(levels, API_LIMITS.Media.waveform.maxItems);
  const ascending = [...waveform].sort((left, right) => left - right);
  const peakLevel = ascending[Math.floor(waveform.length * PEAK_PERCENTILE)] ?? 0;
  const gain = MAX_LEVEL / Math.max(peakLevel, MIN_PEAK_LEVEL);
  return waveform.map((level) => Math.min(Math.round(level * gain), MAX_LEVEL));
}
