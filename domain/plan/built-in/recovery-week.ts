import { timeOffOn } from '../safety/day-rules';
import type { Recipe } from '../sessions/recipe';
import { wishFor } from './doses';
import { appointments, openHardDays } from './hard-days';
import type { Stint } from './ledger';
import type { PlanDay } from './plan-days';
import { daysWithout, type Ride, rideOn } from './ride';
import { hasShortWeeks, shareOfWeek } from './routine';
import { tssOf } from './totals';
import { trimToFit } from './trim';
import { easyRecipe } from './week-draft';

/** A week is tight when it is short anyway, or has to hold a test or a group ride. */
const SHARE_OF_LOADING_WEEK = { usual: 0.6, tight: 0.68 } as const;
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
  const share = SHARE_OF_LOADING_WEEK[fixed.length > 0 || hasShortWeeks(brief) ? 'tight' : 'usual'];
  const mostTss = share * shareOfWeek(brief, days) * loadingTss(stint);
  // The few days that close a focus plan exist for its test, which is therefore not counted.
  const counts = ({ day }: Ride): boolean => day.week.isRecovery || day.role !== 'test';
  const isTooMuch = (rides: Ride[]): boolean => tssOf(rides.filter(counts)) > mostTss;
  return trimToFit(stint, [...fixed, ...easyDays.map(rideFor)], isTooMuch);
}
