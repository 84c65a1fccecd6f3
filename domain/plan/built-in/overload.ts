// The planner's own reading of the load rules. It is stricter than the validator's: fitness may not rise too fast
// over any seven days, and everything is judged with targets already raised once.
import type { LocalDate } from '@/domain/calendar';
import { afterRest } from '@/domain/load/fitness';
import { sumOf } from '@/domain/numbers';

import type { PlanBrief } from '../coach';
import { LEVEL_LIMITS } from '../level-limits';
import { isBigRide } from '../safety/day-rules';
import { weeklyLoadBefore } from '../safety/illness';
import { covers, type LightWeek } from './comebacks';
import { enterDay, type Ledger, type LedgerDay, rulesOutHardDayAfter, type Stint } from './ledger';
import type { PlanDay } from './plan-days';
import type { Ride } from './ride';
import { minutesOf, tssOf } from './totals';

/** Slack for the rides before a raise, which never earn exactly what was planned. */
const MARGIN = { ctl: 0.2, tsb: 1, tss: 2 } as const;
/** Fatigue on one morning is mostly the work of this many days. */
const FATIGUE_DAYS = 3;

/** A light week can run on into the next stint, whose training days need their part of its load. */
function shareReached(week: LightWeek, { brief, ledger, days }: Stint): number {
  const reached = [...ledger.days.slice(-7), ...days].filter(({ date }) => covers(week, date));
  const trainingDays = brief.availability.filter(({ weekday }) =>
    reached.some((day) => day.weekday === weekday),
  );
  return trainingDays.length / brief.availability.length;
}

function isTooHeavy(week: LightWeek, stint: Stint, days: LedgerDay[]): boolean {
  const tss = sumOf(days, (day) => (covers(week, day.date) ? day.raisedTss : 0)) / shareReached(week, stint);
  const lastWeek = days.filter(({ date }) => date < week.offSince).slice(-7);
  const rodeLastWeek = lastWeek.length === 7 && tssOf(lastWeek) > 0;
  return (
    tss > week.ofUsual * weeklyLoadBefore(week.offSince, days) ||
    (rodeLastWeek && tss > week.ofLastWeek * tssOf(lastWeek))
  );
}

/** The greater of the rise over the last seven days and that of the calendar week, were `day` its last ride. */
function weeklyRise({ start, from }: PlanBrief, { days, raised }: Ledger, day: PlanDay): number {
  const sunday = afterRest(raised, Math.min((7 - day.weekday) % 7, day.daysToEnd));
  const ctlOn = (first: LocalDate): number =>
    days.slice(-7).find(({ date }) => date >= first)?.raisedCtlBefore ?? raised.ctl;
  // A rewritten plan answers for its own seven days, not for a heavy ride that the rider added before them.
  const isAllPlanned = from === start || (days.at(-7)?.date ?? start) >= from;
  return Math.max(sunday.ctl - ctlOn(day.week.monday), isAllPlanned ? raised.ctl - ctlOn(from) : 0);
}

/** How many days, ending with that of `ride`, together break a limit; 0 if none do. `ledger` ends with the ride. */
function overloadedSpan(brief: PlanBrief, ledger: Ledger, ride: Ride): number {
  const { days, raised } = ledger;
  const limits = LEVEL_LIMITS[brief.level];
  const week = days.filter(({ date }) => date >= ride.day.week.monday);
  const today = days[days.length - 1];
  const events = Number(ride.day.week.hasEvent);

  const isAfterStrain = days.slice(-2, -1).some(rulesOutHardDayAfter);
  const hardDays = events + sumOf(week, (day) => Number(day.isHard));
  if (ride.isHard && (isAfterStrain || hardDays > limits.hardDaysPerWeek)) return 1;
  if (ride.hardSec > 0 && sumOf(week, (day) => day.hardSec) > limits.hardMinutesPerWeek * 60) return 1;
  if (ride.day.isBeforeHardDay && isBigRide(today.raisedTss + MARGIN.tss, today.ctlBefore)) return 1;
  if (events + sumOf(week, (day) => Number(day.tss + day.minutes > 0)) === 7) return week.length;
  if (minutesOf(week) > limits.hoursPerWeek * 60) return week.length;

  if (weeklyRise(brief, ledger, ride.day) > limits.ctlRisePerWeek - MARGIN.ctl) return 7;
  return raised.ctl - raised.atl < limits.lowestTsb + MARGIN.tsb ? FATIGUE_DAYS : 0;
}

/** The rides behind the first broken limit; shortening any of them helps. Empty when all is safe. */
export function overloadingRides(stint: Stint, rides: Ride[]): Ride[] {
  const { brief, ledger, days } = stint;
  const older = ledger.days.slice(0, -7);
  let recent = { ...ledger, days: ledger.days.slice(-7) };
  for (const day of days) {
    const ride = rides.find((candidate) => candidate.day === day);
    recent = enterDay(recent, day, ride);
    if (!ride) continue;
    const heavyWeek = day.lightWeeks.find((week) => isTooHeavy(week, stint, [...older, ...recent.days]));
    if (heavyWeek) return rides.filter((other) => covers(heavyWeek, other.day.date));
    const span = overloadedSpan(brief, recent, ride);
    if (span > 0) {
      return rides.filter(
        ({ day: { daysToEnd } }) => daysToEnd >= day.daysToEnd && daysToEnd < day.daysToEnd + span,
      );
    }
  }
  return [];
}
