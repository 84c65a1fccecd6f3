import { timeOffOn } from '../safety/day-rules';
import type { Recipe } from '../sessions/recipe';
import { wishFor } from './doses';
import { appointments, openHardDays } from './hard-days';
import type { Stint } from './ledger';
import type { PlanDay } from './plan-days';
import { daysWithout, type Ride, rideOn } from './ride';
import { shareOfWeek } from './routine';
import { tssOf } from './totals';
import { trimToFit } from './trim';
import { easyRecipe } from './week-draft';

const SHARE_OF_LOADING_WEEK = { aim: 0.58, most: 0.69 } as const;
/** Trimming ends up to one step under its limit, which matters in a very small week. */
const ONE_STEP_TSS = 6;
const SPIN_FROM_RIDING_DAYS = 4;
const MOST_SPIN_MINUTES = 60;

/** The load of the week before, unless that was itself cut short or light; then what the rider is used to. */
function loadingTss({ brief, ledger, days }: Stint): number {
  const lastWeek = ledger.days.filter(({ date }) => date < days[0].week.monday).slice(-7);
  const wasAsPlanned =
    days[0].week.isRecovery &&
    lastWeek.length === 7 &&
    lastWeek.every(({ date }) => date >= brief.from && !timeOffOn(brief.timeOff, date));
  return wasAsPlanned ? tssOf(lastWeek) : Math.max(tssOf(lastWeek), 7 * ledger.fitness.ctl);
}

/** A test or a group ride takes up so much that the week needs all the load it may have. */
function tssLimit(stint: Stint, hasHardDay: boolean): number {
  const loading = shareOfWeek(stint.brief, stint.days) * loadingTss(stint);
  const { aim, most } = SHARE_OF_LOADING_WEEK;
  return Math.min(most * loading, hasHardDay ? Infinity : aim * loading + ONE_STEP_TSS);
}

/** Easy riding, with one set of openers to keep the legs awake. The last days of a focus plan are the same. */
export function planRecoveryWeek(stint: Stint): Ride[] {
  const { brief, days } = stint;
  const fixed = appointments(stint, openHardDays(stint));
  const easyDays = daysWithout(fixed, days);
  const openersDay = easyDays.slice(1).find(({ role }) => role === 'intervals');
  const rideFor = (day: PlanDay): Ride => {
    if (day === easyDays[0] && easyDays.length >= SPIN_FROM_RIDING_DAYS && !day.isLongDay) {
      return rideOn(day, { family: 'recovery' }, Math.min(day.minutes, MOST_SPIN_MINUTES), brief);
    }
    const recipe: Recipe = day === openersDay ? wishFor(stint, 'openers', 1) : easyRecipe(day);
    return rideOn(day, recipe, day.minutes, brief);
  };
  const mostTss = tssLimit(stint, fixed.length > 0);
  // The few days that close a focus plan exist for its test, which is therefore not counted.
  const counts = ({ day }: Ride): boolean => day.week.isRecovery || day.role !== 'test';
  const isTooMuch = (rides: Ride[]): boolean => tssOf(rides.filter(counts)) > mostTss;
  return trimToFit(stint, [...fixed, ...easyDays.map(rideFor)], isTooMuch);
}
