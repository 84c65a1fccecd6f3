import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A day on the rider's own calendar, as YYYY-MM-DD. Such strings sort and compare in date order. */
export type LocalDate = string;

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

const MOST_REMEMBERED = 5000;

/** A replan converts the same few hundred dates thousands of times. */
function remembered<Key, Value>(convert: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value !== undefined) return value;
    if (known.size >= MOST_REMEMBERED) known.clear();
    known.set(key, (value = convert(key)));
    return value;
  };
}

/** Days since 1970. `Date.parse` reads a LocalDate as UTC, where every day is equally long. */
const dayNumberOf = remembered((date: LocalDate) => Date.parse(date) / millisecondsInDay);
const dateOf = remembered(
  (day: number): LocalDate => new Date(day * millisecondsInDay).toISOString().split('T')[0],
);

export function localDateAt(instant: Date, timeZone: string): LocalDate {
  const ms = instant.getTime() + tzOffset(timeZone, instant) * millisecondsInMinute;
  return dateOf(Math.floor(ms / millisecondsInDay));
}

/** The instant at which `date` begins in `timeZone`. */
export function midnightOf(date: LocalDate, timeZone: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, timeZone).getTime());
}

export function plusDays(date: LocalDate, days: number): LocalDate {
  return dateOf(dayNumberOf(date) + days);
}

/** Positive when `to` is the later date. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

/** Both ends included; empty when `to` is before `from`. */
export function datesThrough(from: LocalDate, to: LocalDate): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => plusDays(from, days));
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(dayNumberOf(date) * millisecondsInDay).getUTCDay();
}

/** Training weeks run from Monday to Sunday. */
export function mondayOf(date: LocalDate): LocalDate {
  return plusDays(date, 1 - (weekdayOf(date) || 7));
}

export function earliestOf(...dates: LocalDate[]): LocalDate {
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest));
}

export function latestOf(...dates: LocalDate[]): LocalDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

/** "Tuesday 2 March", or just "Tuesday" where that is within the week from `today`. */
export function dayName(date: LocalDate, today?: LocalDate): string {
  const weekday = WEEKDAY_NAMES[weekdayOf(date)];
  const isNear = today !== undefined && date >= today && daysBetween(today, date) < 7;
  return isNear ? weekday : `${weekday} ${DAY_AND_MONTH.format(new Date(date))}`;
}
