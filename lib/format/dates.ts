import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { daysBetween, type LocalDate } from '@/domain/calendar';

const PATTERNS = {
  /** 13 */
  day: 'd',
  /** Thu */
  shortWeekday: 'EEE',
  /** Thursday */
  weekday: 'EEEE',
  /** 13 Sep */
  short: 'd MMM',
  /** 13 September */
  long: 'd MMMM',
  /** Thu 13 Sep */
  shortWithWeekday: 'EEE d MMM',
  /** Thursday 13 Sep */
  mediumWithWeekday: 'EEEE d MMM',
  /** Thursday 13 September */
  longWithWeekday: 'EEEE d MMMM',
  /** 13 Sep 2027 */
  withYear: 'd MMM yyyy',
  /** September 2027 */
  month: 'MMMM yyyy',
  /** 18:05 */
  time: 'HH:mm',
};

/** Takes a local date, or an ISO instant, which it shows in the device's time zone. */
export function formatDate(date: string, style: keyof typeof PATTERNS): string {
  return format(parseISO(date), PATTERNS[style]);
}

/** In the given style for a date in the same year as today, and with its year otherwise. */
export function formatDateFrom(today: LocalDate, date: LocalDate, style: keyof typeof PATTERNS): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'withYear');
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Yesterday", "Today", "Tomorrow", "Thu 13 Sep", or "13 Sep 2025" in another year. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return NEAR_DAYS[daysBetween(today, date)] ?? formatDateFrom(today, date, 'shortWithWeekday');
}

/** "13 May", "10–16 May" or "31 May – 6 Jun". */
export function formatDateRange(from: LocalDate, to: LocalDate): string {
  const end = formatDate(to, 'short');
  if (from === to) return end;
  return formatDate(from, 'month') === formatDate(to, 'month')
    ? `${formatDate(from, 'day')}–${end}`
    : `${formatDate(from, 'short')} – ${end}`;
}
