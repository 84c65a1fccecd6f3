// Whether the training ridden and planned is enough for an event, and which days would make it so.
import { maxBy, sortBy } from 'es-toolkit';

import {
  datesThrough,
  daysBetween,
  earliestOf,
  latestOf,
  type LocalDate,
  mondayOf,
  plusDays,
  weekdayOf,
} from '../calendar';
import { type Fitness, loadAfter } from '../load/fitness';
import type { Outlook } from '../planner/state';
import type { DayAvailability, SeasonEvent, TimeOff } from '../rider';
import type { Expectation } from './expectation';
import { LONGEST_RIDE_DAYS_OUT, neededCtl, neededRideSec } from './readiness';
import { recoveryDays } from './recovery';

/** A long ride that is older than this on the day no longer counts. */
export const LONG_RIDE_KEEPS_DAYS = 56;
const OFFER_STEP_MIN = 15;
/** A ride this much longer than the longest so far wants another on the way to it. */
const BIG_STEP = 1.35;
const CLEAR_DAYS_BEFORE_EVENT = { A: 14, B: 4, C: 2 };
const BEST_DAYS_OUT = 21;

type BookedEvent = Pick<SeasonEvent, 'date' | 'priority' | 'tss'>;

export interface Outing {
  date: LocalDate;
  sec: number;
}

export interface LongerDay {
  date: LocalDate;
  minutes: number;
}

export interface Training {
  today: LocalDate;
  planEnd: LocalDate;
  projection: Outlook['projection'];
  /** Rides so far, then the workouts and events to come. */
  outings: Outing[];
  events: BookedEvent[];
  availability: DayAvailability[];
  /** Dates that the rider has given minutes of their own. */
  setDays: LongerDay[];
  timeOff: TimeOff[];
  recoveryMondays: LocalDate[];
}

export interface Preparation {
  longestRideSec: number;
  neededRideSec: number;
  ctl: number;
  neededCtl: number;
  isAfterPlan: boolean;
  longerDays: LongerDay[];
}

function morningCtl({ projection }: Training, morning: LocalDate): number {
  const loads = projection.tss.slice(0, daysBetween(projection.date, morning));
  return loads.reduce<Fitness>((before, tss) => loadAfter(before, morning, tss), projection).ctl;
}

function minutesOn({ availability, setDays }: Training, date: LocalDate): number {
  const day =
    setDays.find((set) => set.date === date) ??
    availability.find(({ weekday }) => weekday === weekdayOf(date));
  return day?.minutes ?? 0;
}

function canHoldLongRide(training: Training, date: LocalDate): boolean {
  const isNear = (event: BookedEvent): boolean =>
    daysBetween(date, event.date) < CLEAR_DAYS_BEFORE_EVENT[event.priority] &&
    daysBetween(event.date, date) <= recoveryDays(event);
  return (
    !training.recoveryMondays.includes(mondayOf(date)) &&
    !training.availability.some(({ weekday, isGroupRide }) => isGroupRide && weekday === weekdayOf(date)) &&
    !training.timeOff.some(({ from, to }) => from <= date && date <= to) &&
    !training.events.some(isNear)
  );
}

/** None where a day is long enough already, since then it is not time that holds the ride back. */
function longerDaysFor(
  eventDate: LocalDate,
  longestSec: number,
  neededSec: number,
  training: Training,
): LongerDay[] {
  const open = datesThrough(
    latestOf(plusDays(eventDate, -LONGEST_RIDE_DAYS_OUT.max), plusDays(training.today, 1)),
    earliestOf(plusDays(eventDate, -LONGEST_RIDE_DAYS_OUT.min), training.planEnd),
  ).filter((date) => minutesOn(training, date) > 0 && canHoldLongRide(training, date));
  const [best, ...others] = sortBy(
    open.map((date) => ({ date, minutes: minutesOn(training, date) })),
    [({ minutes }) => -minutes, ({ date }) => Math.abs(daysBetween(date, eventDate) - BEST_DAYS_OUT)],
  );
  if (!best || best.minutes * 60 >= neededSec) return [];

  const offer = (date: LocalDate, sec: number): LongerDay => ({
    date,
    minutes: Math.ceil(sec / 60 / OFFER_STEP_MIN) * OFFER_STEP_MIN,
  });
  const second = others.find(({ date }) => Math.abs(daysBetween(date, best.date)) >= 7);
  const stepSec = (Math.max(longestSec, best.minutes * 60) + neededSec) / 2;
  return second && neededSec > BIG_STEP * best.minutes * 60
    ? [offer(earliestOf(best.date, second.date), stepSec), offer(latestOf(best.date, second.date), neededSec)]
    : [offer(best.date, neededSec)];
}

export function preparationFor(eventDate: LocalDate, expected: Expectation, training: Training): Preparation {
  const isAfterPlan = eventDate > training.planEnd;
  const morning = isAfterPlan ? latestOf(plusDays(training.planEnd, 1), training.today) : eventDate;
  const since = plusDays(morning, -LONG_RIDE_KEEPS_DAYS);
  const recent = training.outings.filter(({ date }) => date >= since && date < morning);
  const longestRideSec = maxBy(recent, ({ sec }) => sec)?.sec ?? 0;
  const neededSec = Math.ceil(neededRideSec(expected.movingSec));
  return {
    longestRideSec,
    neededRideSec: neededSec,
    ctl: morningCtl(training, morning),
    neededCtl: neededCtl(expected.tss),
    isAfterPlan,
    longerDays:
      longestRideSec < neededSec ? longerDaysFor(eventDate, longestRideSec, neededSec, training) : [],
  };
}
