// Only days with a ride are worked out and kept. Any other day follows from the ridden day before it.
import { groupBy, sumBy } from 'es-toolkit';

import { datesThrough, daysBetween, type LocalDate } from '../calendar';
import { afterRest, type DailyLoad, loadAfter, loadSeries, NO_FITNESS } from './fitness';

type DatedTss = Pick<DailyLoad, 'date' | 'tss'>;

function loadSince(ridden: DailyLoad | undefined, date: LocalDate, tss: number): DailyLoad {
  return loadAfter(ridden ? afterRest(ridden, daysBetween(ridden.date, date) - 1) : NO_FITNESS, date, tss);
}

/** The load of each ridden day, oldest first, carrying on from the ridden day `before` them. */
export function riddenLoads(before: DailyLoad | undefined, days: readonly DatedTss[]): DailyLoad[] {
  const loads: DailyLoad[] = [];
  for (const { date, tss } of days) loads.push(loadSince(loads.at(-1) ?? before, date, tss));
  return loads;
}

/** `ridden` is oldest first, and holds the ridden days of the span and the last one before it. */
export function everyDayOf(ridden: readonly DailyLoad[], from: LocalDate, to: LocalDate): DailyLoad[] {
  let next = 0;
  return datesThrough(from, to).map((date) => {
    while (next < ridden.length && ridden[next].date < date) next++;
    return ridden[next]?.date === date ? ridden[next] : loadSince(ridden[next - 1], date, 0);
  });
}

/**
 * From tomorrow to `end`, where `days` ends with yesterday and today. It sets out from yesterday, so that a workout
 * still to be ridden today counts here and never in today's own values. `efforts` are both ridden and planned.
 */
export function forecastOf(
  days: readonly DailyLoad[],
  efforts: readonly DatedTss[],
  end: LocalDate,
): DailyLoad[] {
  const [yesterday, today] = days.slice(-2);
  const byDate = groupBy(efforts, ({ date }) => date);
  const tssOn = (date: LocalDate): number => sumBy(byDate[date] ?? [], ({ tss }) => tss);
  return loadSeries(yesterday, datesThrough(today.date, end), tssOn).slice(1);
}
