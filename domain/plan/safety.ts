// Every safety rule, once. The planner, the check on a language model's workouts and the app's warnings all call these.
import { clamp, sumBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { afterRest, type Fitness, loadAfter, NO_FITNESS } from '../load/fitness';
import type { Level, TimeOffKind } from '../rider';
import { cappedHardSec, effortOf, isHard, isHardDay, secondsByEffort, SPRINT_SEC } from './intensity';
import { LEVEL_LIMITS, type LevelLimits } from './level-limits';
import { INTERVAL_SEC, stepMidpoint, TARGET_PCT } from './targets';
import type { PrescribedWorkout, Step } from './workout';

export type Rule = keyof typeof WORKOUT_RULES | keyof typeof CALENDAR_RULES | keyof typeof LOAD_RULES;

/** A broken rule: the days that share in it, what they come to, and what is allowed. */
export interface Violation {
  rule: Rule;
  from: LocalDate;
  to: LocalDate;
  value: number;
  limit: number;
}

type RuledWorkout = Pick<PrescribedWorkout, 'family' | 'steps' | 'plannedSec' | 'calibration'>;

/** Days come in whole weeks, Monday first. */
export interface RuledDay {
  date: LocalDate;
  minutes: number;
  timeOff: TimeOffKind | null;
  hasEvent: boolean;
  /** Planned or done, never missed or skipped. */
  workouts: RuledWorkout[];
  /** Hard for a reason that its workouts don't show. */
  isHard?: boolean;
}

/** Fitness is the evening's. */
export interface LoadedDay extends RuledDay, Fitness {
  tss: number;
  /** An event's day, or one of the easy days after it. */
  isAroundEvent: boolean;
}

/** `days` counts back from the day judged, itself included. */
type Breach = { value: number; limit: number; days?: number } | false;
type DayRule<Day> = (days: Day[], index: number, limits: LevelLimits) => Breach;

export const LEAST_WARM_UP_SEC = 600;
export const LEAST_COOL_DOWN_SEC = 300;
export const LEAST_W_PRIME = 0.1;
const CRITICAL_POWER_PCT = 103;
/** 70 J for each watt of FTP, in seconds × % of FTP. */
const W_PRIME = 7000;
const BIG_RIDE = { tss: 150, perCtl: 3 };
/** Towards the rise in fitness, an event counts only as much as an ordinary hard day. */
const COUNTED_EVENT = { tss: 100, perCtl: 2 };
/** A ride lowers form for this long, though after a week only enough to matter in a slight breach. */
export const FATIGUE_DAYS = 14;
const SLIGHT_TSB = 2;
export const AFTER_ILLNESS = { fewestEasyDays: 3, mostEasyDays: 7, lightFromDays: 4, lightShare: 0.6 };

function over(value: number, limit: number, days = 1): Breach {
  return value > limit && { value, limit, days };
}

function under(value: number, limit: number, days = 1): Breach {
  return value < limit && { value, limit, days };
}

/** The least that is left of the rider's work capacity above critical power, from 1 down. Sprints are exempt. */
export function lowestWPrime(steps: Step[], factor: number): number {
  let spent = 0;
  let mostSpent = 0;
  for (const step of steps) {
    if (effortOf(step) === 'sprint') continue;
    const excess = Math.ceil(stepMidpoint(step) * factor) - CRITICAL_POWER_PCT;
    if (excess > 0) spent += excess * step.sec;
    else if (spent > 0) spent *= (1 + excess / W_PRIME) ** step.sec;
    mostSpent = Math.max(mostSpent, spent);
  }
  return 1 - mostSpent / W_PRIME;
}

/** The largest share of any zone's limit for one workout that these steps use. */
export function doseShare(steps: Step[], { doses }: LevelLimits): number {
  const { sweet_spot, threshold, vo2, anaerobic, sprint } = secondsByEffort(steps);
  return Math.max(
    sweet_spot / 60 / doses.sweet_spot[1],
    threshold / 60 / doses.threshold[1],
    vo2 / 60 / doses.vo2_max[1],
    anaerobic / 60 / doses.anaerobic[1],
    sprint / SPRINT_SEC / doses.sprint[1],
  );
}

function isOutOfRange({ sec, lowPct, highPct }: Step): boolean {
  return (
    sec < INTERVAL_SEC.min || sec > INTERVAL_SEC.max || lowPct < TARGET_PCT.min || highPct > TARGET_PCT.max
  );
}

function roleSec({ steps }: RuledWorkout, role: Step['role']): number {
  return sumBy(steps, (step) => (step.role === role ? step.sec : 0));
}

const WORKOUT_RULES = {
  step_range: ({ steps }) => over(steps.filter(isOutOfRange).length, 0),
  warm_up: (workout) => isHard(workout) && under(roleSec(workout, 'warm_up'), LEAST_WARM_UP_SEC),
  cool_down: (workout) => isHard(workout) && under(roleSec(workout, 'cool_down'), LEAST_COOL_DOWN_SEC),
  dose: ({ family, steps }, limits) => family !== 'test' && over(doseShare(steps, limits), 1),
  w_prime: ({ family, steps, calibration }) =>
    family !== 'test' && under(lowestWPrime(steps, calibration.factor), LEAST_W_PRIME),
} satisfies Record<string, (workout: RuledWorkout, limits: LevelLimits) => Breach>;

function countsAsHard(day: RuledDay): boolean {
  return day.hasEvent || day.isHard || isHardDay(day.workouts);
}

/** The illness that ended in the week before a day: how long it lasted, and which day back this is. */
export function illnessBefore(days: RuledDay[], index: number): { length: number; dayBack: number } | null {
  for (let last = index - 1; last >= Math.max(0, index - 7); last--) {
    if (days[last].timeOff !== 'ill') continue;
    let length = 1;
    while (days[last - length]?.timeOff === 'ill') length++;
    return { length, dayBack: index - last };
  }
  return null;
}

export function easyDaysAfter(illDays: number): number {
  return clamp(illDays, AFTER_ILLNESS.fewestEasyDays, AFTER_ILLNESS.mostEasyDays);
}

function lastDays<Day>(days: Day[], index: number, count: number): Day[] {
  return days.slice(Math.max(0, index + 1 - count), index + 1);
}

/** Judged on Sundays. */
function weekly(
  valueOf: (day: RuledDay) => number,
  limitOf: (limits: LevelLimits) => number,
): DayRule<RuledDay> {
  return (days, index, limits) =>
    index % 7 === 6 && over(sumBy(lastDays(days, index, 7), valueOf), limitOf(limits), 7);
}

function plannedMinutes({ workouts }: RuledDay): number {
  return sumBy(workouts, ({ plannedSec }) => plannedSec) / 60;
}

/** Events have easy days of their own around them, so the spacing rules pass them by. */
function isHardTraining(day: RuledDay | undefined): boolean {
  return !!day && !day.hasEvent && countsAsHard(day);
}

const CALENDAR_RULES = {
  day_minutes: (days, index) =>
    over(plannedMinutes(days[index]), days[index].timeOff ? 0 : days[index].minutes),
  back_to_back: (days, index) =>
    isHardTraining(days[index]) && isHardTraining(days[index - 1]) && over(2, 1, 2),
  event_day: (days, index) => days[index].hasEvent && over(days[index].workouts.length, 0),
  hard_before_event: (days, index) =>
    !!days[index + 1]?.hasEvent && isHardDay(days[index].workouts) && over(1, 0),
  hard_after_illness(days, index) {
    const illness = isHardDay(days[index].workouts) && illnessBefore(days, index);
    return !!illness && under(illness.dayBack - 1, easyDaysAfter(illness.length));
  },
  hard_days: weekly(
    (day) => Number(countsAsHard(day)),
    (limits) => limits.hardDaysPerWeek,
  ),
  day_off: weekly(
    (day) => Number(day.hasEvent || day.workouts.length > 0),
    () => 6,
  ),
  hard_minutes: weekly(
    ({ workouts }) => sumBy(workouts, cappedHardSec) / 60,
    (limits) => limits.hardMinutesPerWeek,
  ),
  week_minutes: weekly(plannedMinutes, (limits) => limits.hoursPerWeek * 60),
} satisfies Record<string, DayRule<RuledDay>>;

/** What is left of an event's excess at the end of the seven days in which it has this place. */
function exemptRise({ hasEvent, date, tss, ctl }: LoadedDay, place: number): number {
  const excess = hasEvent ? tss - Math.max(COUNTED_EVENT.tss, COUNTED_EVENT.perCtl * ctl) : 0;
  return excess > 0 ? afterRest(loadAfter(NO_FITNESS, date, excess), 6 - place).ctl : 0;
}

const LOAD_RULES = {
  hard_after_big_ride(days, index) {
    if (!isHardTraining(days[index]) || days[index - 1].hasEvent) return false;
    return over(days[index - 1].tss, Math.max(BIG_RIDE.tss, BIG_RIDE.perCtl * days[index - 2].ctl), 2);
  },
  load_after_illness(days, index) {
    const illness = illnessBefore(days, index);
    if (!illness || illness.length < AFTER_ILLNESS.lightFromDays) return false;
    const earlierLoad = 7 * days[Math.max(0, index - illness.dayBack - illness.length)].ctl;
    const load = sumBy(lastDays(days, index, illness.dayBack), ({ tss }) => tss);
    return over(load, AFTER_ILLNESS.lightShare * earlierLoad, illness.dayBack);
  },
  form(days, index, { lowestTsb }) {
    const tsb = days[index].ctl - days[index].atl;
    return (
      !days[index].isAroundEvent && under(tsb, lowestTsb, tsb > lowestTsb - SLIGHT_TSB ? FATIGUE_DAYS : 7)
    );
  },
  ramp(days, index, { ctlRisePerWeek }) {
    const rise = days[index].ctl - days[index - 7].ctl;
    if (rise <= ctlRisePerWeek || days[index].isAroundEvent) return false;
    return over(rise - sumBy(lastDays(days, index, 7), exemptRise), ctlRisePerWeek, 7);
  },
} satisfies Record<string, DayRule<LoadedDay>>;

type Span = [first: number, last: number];
type Check<Day> = (days: Day[], span: Span, limits: LevelLimits) => Violation[];

function checkOf<Day extends RuledDay>(rules: Partial<Record<Rule, DayRule<Day>>>): Check<Day> {
  const named = Object.entries(rules) as [Rule, DayRule<Day>][];
  return (days, [first, last], limits) => {
    const found: Violation[] = [];
    for (const [rule, judge] of named) {
      for (let index = first; index <= last && index < days.length; index++) {
        const breach = judge(days, index, limits);
        if (!breach) continue;
        const { value, limit, days: count = 1 } = breach;
        found.push({ rule, from: days[index + 1 - count].date, to: days[index].date, value, limit });
      }
    }
    return found;
  };
}

/** What is wrong with single workouts, with how they lie in the week, and with the load that they add up to. */
export const checkWorkouts = checkOf<RuledDay>(
  Object.fromEntries(
    Object.entries(WORKOUT_RULES).map(([rule, judge]): [string, DayRule<RuledDay>] => [
      rule,
      (days, index, limits) =>
        days[index].workouts.reduce<Breach>((found, each) => found || judge(each, limits), false),
    ]),
  ),
);
export const checkCalendar = checkOf<RuledDay>(CALENDAR_RULES);
export const checkLoad = checkOf<LoadedDay>(LOAD_RULES);

/** `span` must begin a week or more into `days`. */
export function findViolations(days: LoadedDay[], span: Span, limits: LevelLimits): Violation[] {
  return [checkWorkouts, checkCalendar, checkLoad].flatMap((check) => check(days, span, limits));
}

/** The rules that can be judged without knowing the rider's fitness. */
export function calendarWarnings(days: RuledDay[], level: Level): Violation[] {
  return checkCalendar(days, [0, days.length - 1], LEVEL_LIMITS[level]);
}
