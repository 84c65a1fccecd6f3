import { timeOffOn } from '../safety/day-rules';
import type { Recipe } from '../sessions/recipe';
import { SHORTEST_RIDE_MINUTES } from '../sessions/steps';
import { wishFor } from './doses';
import { appointments, openHardDays } from './hard-days';
import type { Stint } from './ledger';
import { longestRideMinutes } from './long-ride';
import type { PlanDay } from './plan-days';
import { daysWithout, type Ride, rideOn } from './ride';
import { hasShortWeeks, shareOfWeek } from './routine';
import { minutesOf, tssOf } from './totals';
import { trimToFit } from './trim';
import { easyRecipe } from './week-draft';

const SHARE_OF_LOADING_WEEK = { aim: 0.58, most: 0.69, mostOfShortWeek: 0.79 } as const;
/** Trimming ends up to one step under its limit, which matters in a very small week. */
const ONE_STEP_TSS = 6;
/** A loading week under this multiple of CTL does little more than hold fitness. */
const MILD_LOADING_RATIO = 1.15;
const SHORTEST_TEST_MINUTES = 25;
const SPIN = { fromRidingDays: 4, mostDayMinutes: 90, mostMinutes: 60 } as const;

/** The load of the week before, unless that was itself cut short or light; then what the rider is used to. */
function loadingTss({ brief, ledger, days }: Stint): number {
  const lastWeek = ledger.days.filter(({ date }) => date < days[0].week.monday).slice(-7);
  const wasAsPlanned =
    days[0].week.isRecovery &&
    lastWeek.length === 7 &&
    lastWeek.every(({ date }) => date >= brief.from && !timeOffOn(brief.timeOff, date));
  return wasAsPlanned ? tssOf(lastWeek) : Math.max(tssOf(lastWeek), 7 * ledger.fitness.ctl);
}

/** The week takes all the load that it may where it holds a test or a group ride, or where there is little fatigue to shed. */
function tssLimit(stint: Stint, hasHardDay: boolean): number {
  const loading = shareOfWeek(stint.brief, stint.days) * loadingTss(stint);
  const { aim, most, mostOfShortWeek } = SHARE_OF_LOADING_WEEK;
  if (hasHardDay) return (hasShortWeeks(stint.brief) ? mostOfShortWeek : most) * loading;
  const wasMild = loadingTss(stint) < MILD_LOADING_RATIO * 7 * stint.ledger.fitness.ctl;
  if (wasMild) return most * loading;
  return Math.min(most * loading, aim * loading + ONE_STEP_TSS);
}

/** Easy riding, with one set of openers to keep the legs awake. The last days of a focus plan are the same. */
export function planRecoveryWeek(stint: Stint): Ride[] {
  const { brief, days } = stint;
  const fixed = appointments(stint, openHardDays(stint));
  const easyDays = daysWithout(fixed, days);
  const openersDay = easyDays.slice(1).find(({ role }) => role === 'intervals');
  const rideFor = (day: PlanDay): Ride => {
    if (
      day === easyDays[0] &&
      easyDays.length >= SPIN.fromRidingDays &&
      !day.isLongDay &&
      day.minutes <= SPIN.mostDayMinutes
    ) {
      return rideOn(day, { family: 'recovery' }, Math.min(day.minutes, SPIN.mostMinutes), brief);
    }
    const recipe: Recipe = day === openersDay ? wishFor(stint, 'openers', 1) : easyRecipe(day);
    return rideOn(day, recipe, Math.min(day.minutes, longestRideMinutes(stint, day)), brief);
  };
  const mostTss = tssLimit(stint, fixed.length > 0);
  const leastMinutes = fixed.length > 0 ? SHORTEST_TEST_MINUTES : SHORTEST_RIDE_MINUTES;
  // The few days that close a focus plan exist for its test, which is therefore not counted.
  const counts = ({ day }: Ride): boolean => day.week.isRecovery || day.role !== 'test';
  const isTooMuch = (rides: Ride[]): boolean =>
    tssOf(rides.filter(counts)) > mostTss && minutesOf(rides) > leastMinutes;
  return trimToFit(stint, [...fixed, ...easyDays.map(rideFor)], isTooMuch);
}
