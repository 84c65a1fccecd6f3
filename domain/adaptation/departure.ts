import { datesThrough, type LocalDate, plusDays } from '../calendar';
import { loadSeries, NO_FITNESS } from '../load/fitness';
import { sumOf } from '../numbers';
import type { PlanState } from './plan-state';
import { workoutsOn } from './plan-workouts';
import { assumedFitness, expectedTss } from './planning-fitness';
import { plannedOnce } from './progress';
import { counted, nearDayName } from './wording';

const COMPARED_DAYS = 42;
// As shares of CTL. Ordinary riding, a little over here and under there, stays inside both.
const FATIGUE_LEEWAY = 0.15;
const FITNESS_LEEWAY = 0.06;

interface ComparedDay {
  date: LocalDate;
  ridden: number;
  planned: number;
}

function comparedDays(state: PlanState): ComparedDay[] {
  const load = expectedTss(state);
  return datesThrough(plusDays(state.today, 1 - COMPARED_DAYS), state.today)
    .filter((date) => date >= state.season.assumed.date)
    .map((date) => ({
      date,
      ridden: Math.round(load.get(date) ?? 0),
      planned: sumOf(plannedOnce(workoutsOn(state, date)), ({ plannedTss }) => plannedTss),
    }));
}

function totalsSentence(days: ComparedDay[]): string {
  const gap = sumOf(days, ({ ridden, planned }) => ridden - planned);
  return `Over the last ${counted(days.length, 'day')} you rode ${Math.abs(gap)} TSS ${gap > 0 ? 'more' : 'less'} than planned.`;
}

function excessSentence(week: ComparedDay[], today: LocalDate): string {
  const excess = ({ ridden, planned }: ComparedDay): number => ridden - planned;
  const biggest = week.reduce((most, day) => (excess(day) > excess(most) ? day : most));
  return excess(biggest) > sumOf(week, excess) / 2
    ? `You rode ${excess(biggest)} TSS more than planned on ${nearDayName(biggest.date, today)}.`
    : totalsSentence(week);
}

/** Says how the real load has departed from the plan. Null while the difference is too small to act on. */
export function departureOf(state: PlanState): string | null {
  const days = comparedDays(state);
  const gaps = new Map(days.map(({ date, ridden, planned }) => [date, ridden - planned]));
  const drift = loadSeries(NO_FITNESS, [...gaps.keys()], (date) => gaps.get(date) ?? 0).at(-1) ?? NO_FITNESS;
  const { ctl } = assumedFitness(state);
  if (drift.atl > FATIGUE_LEEWAY * ctl) return excessSentence(days.slice(-7), state.today);
  return drift.ctl < -FITNESS_LEEWAY * ctl ? totalsSentence(days) : null;
}
