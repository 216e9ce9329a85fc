import type { UserData } from '@/features/sync/openUserData';
import type { RecordData } from '@/features/sync/records';
import { type LocalDate, toDayNumber } from '@/utils/dates';
import { cleanText } from '@/utils/text';

export type NoContactPlan = Omit<RecordData<'noContactPlan'>, 'id' | 'localDate'>;

export type PlanChanges = Partial<NoContactPlan>;

export type PlanUpdater = (plan: NoContactPlan) => PlanChanges;

/** The counter is off by default, because some people must stay in contact. */
export const DEFAULT_PLAN: NoContactPlan = { reasons: [], startDate: null, longestStreakDays: 0 };

/** Calendar days since `startDate`. It is 0 while the counter is off, and never negative. */
export function countStreakDays({ startDate }: NoContactPlan, today: LocalDate): number {
  return Math.max(toDayNumber(today) - toDayNumber(startDate ?? today), 0);
}

export function countLongestStreakDays(plan: NoContactPlan, today: LocalDate): number {
  return Math.max(plan.longestStreakDays, countStreakDays(plan, today));
}

export function restartCounter(plan: NoContactPlan, today: LocalDate): PlanChanges {
  return { startDate: today, longestStreakDays: countLongestStreakDays(plan, today) };
}

export function stopCounter(plan: NoContactPlan, today: LocalDate): PlanChanges {
  return { ...restartCounter(plan, today), startDate: null };
}

/** Replaces `previousReason` with `text`, or appends `text` when the plan has no such reason. */
export function upsertReason(
  { reasons }: NoContactPlan,
  text: string,
  previousReason?: string,
): PlanChanges {
  const newReason = cleanText(text);
  const editedReasons = reasons.map((reason) => (reason === previousReason ? newReason : reason));
  return { reasons: [...new Set([...editedReasons, newReason])] };
}

export function removeReason({ reasons }: NoContactPlan, removedReason: string): PlanChanges {
  return { reasons: reasons.filter((reason) => reason !== removedReason) };
}

/** Drops no reason, even beyond the API's limit: the plan then syncs once the user removes some. */
export function mergePlans(first: NoContactPlan, second: NoContactPlan): PlanChanges {
  return {
    reasons: [...new Set([...first.reasons, ...second.reasons])],
    longestStreakDays: Math.max(first.longestStreakDays, second.longestStreakDays),
  };
}

/**
 * Applies `getChanges` to the user's only plan. It creates none before this device's first download
 * ends: `startDate` is last-write-wins, so a new plan would replace the account's.
 */
export async function savePlan(
  { records, syncEngine }: UserData,
  userId: string,
  today: LocalDate,
  getChanges: PlanUpdater,
): Promise<void> {
  if (records.getRecord('noContactPlan', userId)) {
    return records.updateRecord('noContactPlan', userId, getChanges);
  }
  if (syncEngine.status.getState().restoreProgress < 1) {
    throw new Error('A noContactPlan cannot be created while restoreProgress is below 1.');
  }
  const data = { ...DEFAULT_PLAN, ...getChanges(DEFAULT_PLAN), id: userId, localDate: today };
  return records.saveRecord({ type: 'noContactPlan', data });
}
