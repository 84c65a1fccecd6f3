import type { LocalDate } from '../calendar';

const CTL_DAYS = 42;
const ATL_DAYS = 7;

/** Chronic and acute training load, in TSS per day. */
export interface Fitness {
  ctl: number;
  atl: number;
}

export interface DailyLoad extends Fitness {
  date: LocalDate;
  tss: number;
  /** Form on the morning of `date`: the day before's CTL less its ATL. */
  tsb: number;
}

export const NO_FITNESS: Fitness = { ctl: 0, atl: 0 };

export function loadAfter(yesterday: Fitness, date: LocalDate, tss: number): DailyLoad {
  return {
    date,
    tss,
    ctl: yesterday.ctl + (tss - yesterday.ctl) / CTL_DAYS,
    atl: yesterday.atl + (tss - yesterday.atl) / ATL_DAYS,
    tsb: yesterday.ctl - yesterday.atl,
  };
}

/** Runs consecutive days forward from `before`. Ridden and planned load both go through here. */
export function loadSeries(
  before: Fitness,
  dates: LocalDate[],
  tssOn: (date: LocalDate) => number,
): DailyLoad[] {
  const series: DailyLoad[] = [];
  for (const date of dates) series.push(loadAfter(series.at(-1) ?? before, date, tssOn(date)));
  return series;
}

/** What `loadAfter` leaves after so many days without a ride, in one step. */
export function afterRest({ ctl, atl }: Fitness, days: number): Fitness {
  return { ctl: ctl * (1 - 1 / CTL_DAYS) ** days, atl: atl * (1 - 1 / ATL_DAYS) ** days };
}

/** CTL and ATL start at 0 and so read low at first. This undoes that for a history of `days` days. */
export function correctedFitness({ ctl, atl }: Fitness, days: number): Fitness {
  const unseen = afterRest({ ctl: 1, atl: 1 }, days);
  return { ctl: ctl / (1 - unseen.ctl), atl: atl / (1 - unseen.atl) };
}

/** Days of history before corrected values are trusted for planning and advice. */
export const DAYS_BEFORE_ADVICE = 21;
/** Days of history during which the shown values are labelled "still calibrating". */
export const DAYS_CALIBRATING = 90;
