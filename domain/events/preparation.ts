// Whether the training ridden and planned is enough for an event, and which days would make it so.
import { sortBy } from 'es-toolkit';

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
import { type Fitness, loadAfter, NO_FITNESS } from '../load/fitness';
import type { Outlook } from '../planner/state';
import type { DayAvailability, SeasonEvent, TimeOff } from '../rider';
import type { Expectation } from './expectation';
import { LONGEST_RIDE_DAYS_OUT, neededCtl, neededRideSec } from './readiness';
import { recoveryDays } from './recovery';

/** A long ride that is older than this on the day no longer counts. */
export const LONG_RIDE_KEEPS_DAYS = 56;
const OFFER_STEP_MIN = 15;
/** Multiples of the longest ride so far. Beyond an easy step, a ride wants another on the way to it. */
const STEP = { easy: 1.35, most: 1.5 };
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
  replacesGroupRide: boolean;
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
  setDays: { date: LocalDate; minutes: number; isGroupRide: boolean }[];
  timeOff: TimeOff[];
  recoveryMondays: LocalDate[];
  lowestTsb: number;
  /** Of the longest planned workout. */
  tssPerHour: number;
}

export interface Preparation {
  longestRideSec: number;
  neededRideSec: number;
  ctl: number;
  neededCtl: number;
  isAfterPlan: boolean;
  longerDays: LongerDay[];
}

function fitnessOn({ projection }: Training, morning: LocalDate): Fitness {
  const loads = projection.tss.slice(0, daysBetween(projection.date, morning));
  return loads.reduce<Fitness>((before, tss) => loadAfter(before, morning, tss), projection);
}

function longestBefore({ outings }: Training, morning: LocalDate): number {
  const since = plusDays(morning, -LONG_RIDE_KEEPS_DAYS);
  return Math.max(0, ...outings.filter(({ date }) => date >= since && date < morning).map(({ sec }) => sec));
}

function dayOn(
  { setDays, availability }: Training,
  date: LocalDate,
): Omit<DayAvailability, 'weekday'> | undefined {
  return (
    setDays.find((day) => day.date === date) ??
    availability.find(({ weekday }) => weekday === weekdayOf(date))
  );
}

function canHoldLongRide(training: Training, date: LocalDate): boolean {
  const isNear = (event: BookedEvent): boolean =>
    daysBetween(date, event.date) < CLEAR_DAYS_BEFORE_EVENT[event.priority] &&
    daysBetween(event.date, date) <= recoveryDays(event);
  return (
    !training.recoveryMondays.includes(mondayOf(date)) &&
    !training.timeOff.some(({ from, to }) => from <= date && date <= to) &&
    !training.events.some(isNear)
  );
}

/** The best date for the longest ride, and then the best one a week or more from it. */
function bestDates(eventDate: LocalDate, training: Training): LocalDate[] {
  const open = datesThrough(
    latestOf(plusDays(eventDate, -LONGEST_RIDE_DAYS_OUT.max), plusDays(training.today, 1)),
    earliestOf(plusDays(eventDate, -LONGEST_RIDE_DAYS_OUT.min), training.planEnd),
  )
    .map((date) => ({
      date,
      minutes: dayOn(training, date)?.minutes ?? 0,
      daysOut: daysBetween(date, eventDate),
    }))
    .filter(({ date, minutes }) => minutes > 0 && canHoldLongRide(training, date));
  const ranked = sortBy(open, [
    ({ minutes }) => -minutes,
    ({ daysOut }) => Math.abs(daysOut - BEST_DAYS_OUT),
  ]);
  return ranked
    .filter((day, rank) => rank === 0 || Math.abs(day.daysOut - ranked[0].daysOut) >= 7)
    .slice(0, 2)
    .map(({ date }) => date);
}

/** Each is a safe step from the longest ride before it, so together they may still fall short of the need. */
function longerDaysFor(eventDate: LocalDate, wantedSec: number, training: Training): LongerDay[] {
  const [best, second] = bestDates(eventDate, training);
  if (!best) return [];
  const neededSec = Math.min(wantedSec, safeRideSec(training, best));
  if (neededSec <= longestBefore(training, eventDate)) return [];
  const takesTwo = second && neededSec > STEP.easy * longestBefore(training, best);
  const dates = takesTwo ? [best, second].sort() : [best];

  const days: LongerDay[] = [];
  for (const date of dates) {
    const fromSec = Math.max(longestBefore(training, date), 60 * (days.at(-1)?.minutes ?? 0));
    const sec = Math.min(
      STEP.most * fromSec,
      date === dates.at(-1) ? neededSec : Math.sqrt(fromSec * neededSec),
    );
    days.push({
      date,
      minutes: Math.ceil(sec / 60 / OFFER_STEP_MIN) * OFFER_STEP_MIN,
      replacesGroupRide: dayOn(training, date)?.isGroupRide ?? false,
    });
  }
  // A day that the rider has given already, and that safety has cut back, is not asked for again.
  const isNew = ({ date, minutes }: LongerDay): boolean =>
    !training.setDays.some((day) => day.date === date && day.minutes >= minutes) &&
    !training.outings.some((outing) => outing.date === date && outing.sec >= minutes * 60);
  const last = days[days.length - 1];
  return isNew(last) && last.minutes * 60 > longestBefore(training, eventDate) ? days.filter(isNew) : [];
}

/** The ride that would take form to its floor. The planner would cut a longer one back, but rests the rider for it. */
function safeRideSec(training: Training, date: LocalDate): number {
  const { ctl, atl } = fitnessOn(training, date);
  const rested = loadAfter({ ctl, atl: Math.min(ctl, atl) }, date, 0);
  const perTss = loadAfter(NO_FITNESS, date, 1);
  return (
    (3600 * (rested.ctl - rested.atl - training.lowestTsb)) / (perTss.atl - perTss.ctl) / training.tssPerHour
  );
}

export function preparationFor(eventDate: LocalDate, expected: Expectation, training: Training): Preparation {
  const isAfterPlan = eventDate > training.planEnd;
  const morning = isAfterPlan ? latestOf(plusDays(training.planEnd, 1), training.today) : eventDate;
  const longestRideSec = longestBefore(training, morning);
  const neededSec = Math.ceil(neededRideSec(expected.movingSec));
  const { ctl } = fitnessOn(training, morning);
  return {
    longestRideSec,
    neededRideSec: neededSec,
    ctl,
    neededCtl: neededCtl(expected.tss),
    isAfterPlan,
    longerDays: longestRideSec < neededSec ? longerDaysFor(eventDate, neededSec, training) : [],
  };
}
