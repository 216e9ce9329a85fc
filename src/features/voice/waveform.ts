import { API_LIMITS } from '@/services/api';

export const MAX_LEVEL = API_LIMITS.Media.waveform.items.maximum;

const SILENCE_DBFS = -50;

/** Maps a microphone reading in dBFS to a level from 0 to `MAX_LEVEL`. */
export function toLevel(dbfs = SILENCE_DBFS): number {
  return Math.round(Math.min(Math.max(1 - dbfs / SILENCE_DBFS, 0), 1) * MAX_LEVEL);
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

/** "0:42". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
