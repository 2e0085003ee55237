/**
 * Dates are `YYYY-MM-DD` strings and months are `YYYY-MM` strings. A calendar day has no time zone,
 * and a stored `Date` would shift by a day when read in another one.
 */
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the local midnight that starts a date or a month. */
export function toLocalDate(dateOrMonth: string): Date {
  return parseISO(dateOrMonth);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(addDaysToDate(toLocalDate(date), dayCount));
}

export function addMonths(month: string, monthCount: number): string {
  return getMonth(toCalendarDate(addMonthsToDate(toLocalDate(month), monthCount)));
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: toCalendarDate(lastDayOfMonth(toLocalDate(month))) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Lists every month that has a day in the range. */
export function listMonths({ startDate, endDate }: DateRange): string[] {
  const months = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

const DATE_PATTERNS = {
  shortMonth: 'MMM',
  month: 'MMMM',
  monthAndYear: 'MMMM yyyy',
  day: 'MMM d',
  dayAndYear: 'MMM d, yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(dateOrMonth: string, style: DateStyle): string {
  return format(toLocalDate(dateOrMonth), DATE_PATTERNS[style]);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate, 'dayAndYear')} to ${formatDate(endDate, 'dayAndYear')}`;
}

export function formatRelativeDate(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return formatDate(date, getYear(date) === getYear(today) ? 'day' : 'dayAndYear');
}

/** Formats an ISO instant in the device's time zone: "Today at 3:04 PM". */
export function formatInstant(instant: string, today: string): string {
  const time = new Date(instant);
  return `${formatRelativeDate(toCalendarDate(time), today)} at ${format(time, 'h:mm a')}`;
}
