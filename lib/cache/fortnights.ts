import { range } from 'es-toolkit';

import { daysBetween, type LocalDate, plusDays } from '@/domain/calendar';

const FORTNIGHT_DAYS = 14;
const A_MONDAY = '2001-01-01';

/** The calendar is read in fixed fortnights, so that what one screen has saved serves any other, on any later day. */
export function fortnightsOver(from: LocalDate, to: LocalDate): LocalDate[] {
  const [first, last] = [from, to].map((date) => Math.floor(daysBetween(A_MONDAY, date) / FORTNIGHT_DAYS));
  return range(first, last + 1).map((serial) => plusDays(A_MONDAY, serial * FORTNIGHT_DAYS));
}

export function fortnightFrom(from: LocalDate): { from: LocalDate; to: LocalDate } {
  return { from, to: plusDays(from, FORTNIGHT_DAYS - 1) };
}
