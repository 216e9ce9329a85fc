import { type LocalDate, shiftDate } from '@/utils/dates';
import { TimeZoneConverter } from '@/utils/timeZones';

/** iOS keeps at most 64 pending notifications. */
const SCHEDULE_LENGTH_DAYS = 60;
/** iOS rejects a notification whose time passes while the schedule is being written. */
const MIN_LEAD_TIME_MS = 5000;

export interface Reminder {
  date: LocalDate;
  deliveryTimeMs: number;
}

interface PlanOptions {
  /** `HH:mm` in `timeZone`. */
  time: string;
  timeZone: string;
  nowMs: number;
  lastDelivered?: Reminder;
}

/** One future reminder a day, starting after the day of `lastDelivered`. */
export function planReminders({ time, timeZone, nowMs, lastDelivered }: PlanOptions): Reminder[] {
  const converter = new TimeZoneConverter(timeZone);
  // After a flight, the last reminder can belong to one date in the old zone and another in the new.
  const deliveredDates = lastDelivered
    ? [lastDelivered.date, converter.getLocalDate(lastDelivered.deliveryTimeMs)]
    : [];

  function isAvailable(date: LocalDate): boolean {
    return (
      deliveredDates.every((deliveredDate) => date > deliveredDate) &&
      converter.getInstantMs(date, time) >= nowMs + MIN_LEAD_TIME_MS
    );
  }

  let firstDate = converter.getLocalDate(nowMs);
  while (!isAvailable(firstDate)) firstDate = shiftDate(firstDate, 1);

  return Array.from({ length: SCHEDULE_LENGTH_DAYS }, (_, dayIndex) => {
    const date = shiftDate(firstDate, dayIndex);
    return { date, deliveryTimeMs: converter.getInstantMs(date, time) };
  });
}
