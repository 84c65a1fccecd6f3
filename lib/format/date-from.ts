import type { LocalDate } from '@/domain/calendar';

import { formatDate } from './dates';

/** In the given style for a date in the same year as today, and with its year otherwise. */
export function formatDateFrom(
  today: LocalDate,
  date: LocalDate,
  style: 'short' | 'shortWithWeekday',
): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'withYear');
}
