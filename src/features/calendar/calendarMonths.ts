import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { type LocalDate, shiftDate, toLocalDate } from '@/utils/dates';

/** `YYYY-MM`. Such strings sort chronologically. */
export type Month = string;

const DAYS_PER_WEEK = 7;

export function toMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function getFirstDate(month: Month): LocalDate {
  return `${month}-01`;
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return toMonth(toLocalDate(addMonths(parseISO(getFirstDate(month)), monthCount)));
}

/**
 * The full weeks that cover `month`, so the first and last can hold dates of adjacent months.
 * `firstWeekdayIndex` is 0 for Sunday.
 */
export function listWeeks(month: Month, firstWeekdayIndex: number): LocalDate[][] {
  const firstDate = getFirstDate(month);
  const offset = (parseISO(firstDate).getDay() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks: LocalDate[][] = [];
  for (
    let weekStart = shiftDate(firstDate, -offset);
    toMonth(weekStart) <= month;
    weekStart = shiftDate(weekStart, DAYS_PER_WEEK)
  ) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(weekStart, index)));
  }
  return weeks;
}
