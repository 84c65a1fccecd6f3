// Only days with a ride are worked out and kept. Any other day follows from the ridden day before it.
import { datesThrough, daysBetween, type LocalDate, plusDays } from '../calendar';
import { afterRest, type DailyLoad, type Fitness, loadAfter, loadSeries, NO_FITNESS } from './fitness';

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

/** The event's day as the rider starts it. Its own load would otherwise count as fitness gained for it. */
export function forecastToEventMorning(report: {
  days: DailyLoad[];
  forecast: DailyLoad[];
  event: { date: LocalDate } | null;
}): DailyLoad[] {
  const eves = [...report.days.slice(-1), ...report.forecast];
  return report.forecast.map((day, index) => {
    const { ctl, atl } = day.date === report.event?.date ? eves[index] : day;
    return { ...day, ctl, atl };
  });
}

/** The days after `today`, from the morning's fitness on `date` and each day's load from then on. */
export function forecastOf(
  projection: Fitness & { date: LocalDate; tss: number[] },
  today: LocalDate,
): DailyLoad[] {
  const { date: first, tss } = projection;
  const dates = datesThrough(first, plusDays(first, tss.length - 1));
  return loadSeries(projection, dates, (date) => tss[daysBetween(first, date)]).filter(
    ({ date }) => date > today,
  );
}
