import { getHopefulNote } from '@/data/hopefulNotes';
import type { LocalDataStore } from '@/features/sync/LocalDataStore';
import { getPreference, type Preference, setPreference } from '@/features/sync/preferences';
import type { Services } from '@/services/Services';
import { createSerialQueue } from '@/utils/createSerialQueue';
import type { LocalDate } from '@/utils/dates';

import { planReminders, type Reminder } from './planReminders';

export const DEFAULT_REMINDER_TIME = '20:30';
export const NEUTRAL_REMINDER_TEXT = 'A moment for yourself.';

export const HAS_NEUTRAL_WORDING: Preference<boolean> = {
  name: 'hasNeutralReminderWording',
  defaultValue: false,
};

/** The last delivered reminder, then the pending ones. The system keeps no record of deliveries. */
const REMINDER_LOG: Preference<readonly Reminder[]> = { name: 'reminderLog', defaultValue: [] };

// Two interleaved replacements would each schedule their own reminder for the same day.
const enqueueUpdate = createSerialQueue();

interface ScheduleOptions {
  /** `HH:mm`, or `null` to schedule nothing. */
  time: string | null;
  hasNeutralWording: boolean;
}

export function getReminderText(date: LocalDate, hasNeutralWording: boolean): string {
  return hasNeutralWording ? NEUTRAL_REMINDER_TEXT : getHopefulNote(date);
}

/** Replaces this phone's pending reminders. */
export function scheduleReminders(
  { clock, notifications }: Pick<Services, 'clock' | 'notifications'>,
  localData: LocalDataStore,
  { time, hasNeutralWording }: ScheduleOptions,
): Promise<void> {
  return enqueueUpdate(async () => {
    const nowMs = clock.getNow().getTime();
    const log = getPreference(localData, REMINDER_LOG);
    const delivered = log.filter(({ deliveryTimeMs }) => deliveryTimeMs <= nowMs).slice(-1);

    if (time === null) {
      await notifications.replaceSchedule([]);
      if (log.length > delivered.length) await setPreference(localData, REMINDER_LOG, delivered);
      return;
    }

    const timeZone = clock.getTimeZone();
    const pending = planReminders({ time, timeZone, nowMs, lastDelivered: delivered[0] });
    // Written first: after sign-out the store refuses the write, so nothing is scheduled.
    await setPreference(localData, REMINDER_LOG, [...delivered, ...pending]);
    await notifications.replaceSchedule(
      pending.map(({ date, deliveryTimeMs }) => ({
        body: getReminderText(date, hasNeutralWording),
        deliveryTimeMs,
      })),
    );
  });
}

/** Removes pending and delivered reminders, for sign-out and account deletion. */
export function cancelAllReminders({
  notifications,
}: Pick<Services, 'notifications'>): Promise<void> {
  return enqueueUpdate(async () => {
    await notifications.replaceSchedule([]);
    await notifications.dismissDelivered();
  });
}
