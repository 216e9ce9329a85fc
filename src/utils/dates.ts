import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

const UTC_DAY_MS = 86_400_000;

/** The calendar date of `instant` in the time zone at launch. For today's date, use `getToday`. */
export function toLocalDate(instant: Date): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Days since 1970-01-01. A date-only string parses as UTC, where every day has 24 hours. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / UTC_DAY_MS;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date((toDayNumber(date) + dayCount) * UTC_DAY_MS).toISOString().slice(0, 10);
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "Today", "Yesterday", or `date` in `pattern`, which defaults to "2 January" and adds other years. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, pattern?: string): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, pattern ?? (isSameYear ? 'd MMMM' : 'd MMMM yyyy'));
}

/** "1:52 am", in the time zone at launch. */
export function formatTime(instant: Date | string): string {
  return format(instant, 'h:mm aaa');
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export function toDayPeriod(hour: number): DayPeriod {
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns `items` newest first. Timestamps are parsed, since their ISO precision varies. */
export function sortNewestFirst<Item>(
  items: Iterable<Item>,
  getTimestamp: (item: Item) => string,
): Item[] {
  return Array.from(items, (item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((left, right) => right.timeMs - left.timeMs)
    .map(({ item }) => item);
}

/** Items with equal timestamps keep their order. */
export function sortOldestFirst<Item>(
  items: Iterable<Item>,
  getTimestamp: (item: Item) => string,
): Item[] {
  return sortNewestFirst([...items].reverse(), getTimestamp).reverse();
}
