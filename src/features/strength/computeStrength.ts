import { type LocalDate, toDayNumber } from '@/utils/dates';

export const MAX_STRENGTH = 100;
export const ACTIVE_DAY_GAIN = 3;
const MISSED_DAY_LOSS = 1;

export const TOMBSTONE_STAGES = [1, 2, 3, 4, 5] as const;

export type TombstoneStage = (typeof TOMBSTONE_STAGES)[number];

/** The total number of active days at which each stage begins. */
export const STAGE_THRESHOLD_DAYS: Record<TombstoneStage, number> = {
  1: 0,
  2: 3,
  3: 10,
  4: 30,
  5: 60,
};

export interface Strength {
  value: number;
  streakDays: number;
  tombstoneStage: TombstoneStage;
}

/** Replays every day from the first active one to `today`, or to the last active day when that is later. */
function replayDays(
  activeDates: readonly LocalDate[],
  today: LocalDate,
  minimumDayCount: number,
): { values: number[]; streakDays: number } {
  const activeDays = new Set(activeDates.map(toDayNumber));
  const currentDay = toDayNumber(today);
  const firstDay = Math.min(currentDay - minimumDayCount + 1, ...activeDays);
  const lastDay = Math.max(currentDay, ...activeDays);

  const values: number[] = [];
  let value = 0;
  let streakDays = 0;
  for (let day = firstDay; day <= lastDay; day += 1) {
    if (activeDays.has(day)) {
      value = Math.min(value + ACTIVE_DAY_GAIN, MAX_STRENGTH);
      streakDays += 1;
    } else if (day < currentDay) {
      value = Math.max(value - MISSED_DAY_LOSS, 0);
      streakDays = 0;
    }
    values.push(value);
  }
  return { values, streakDays };
}

/**
 * `today` is not missed until it ends, and a date after it, which westward travel leaves behind,
 * counts as active. `activeDates` may be unordered and may repeat.
 */
export function computeStrength(activeDates: readonly LocalDate[], today: LocalDate): Strength {
  const { values, streakDays } = replayDays(activeDates, today, 1);
  const activeDayCount = new Set(activeDates).size;
  return {
    value: values.at(-1) ?? 0,
    streakDays,
    tombstoneStage:
      TOMBSTONE_STAGES.findLast((stage) => activeDayCount >= STAGE_THRESHOLD_DAYS[stage]) ?? 1,
  };
}

/** The strength on each of the last `dayCount` days, oldest first. */
export function computeStrengthHistory(
  activeDates: readonly LocalDate[],
  today: LocalDate,
  dayCount: number,
): number[] {
  return replayDays(activeDates, today, dayCount).values.slice(-dayCount);
}
