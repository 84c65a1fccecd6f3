// The two weeks before an event at their fullest: less work, at the usual intensity.
import type { Recipe } from '../sessions/recipe';
import { wishFor } from './doses';
import { appointments, openHardDays } from './hard-days';
import { lastWeekOf, type Stint } from './ledger';
import { longestRideMinutes } from './long-ride';
import { familiesFor } from './menus';
import type { PlanDay } from './plan-days';
import { personaHardMinutes } from './polarized';
import { daysWithout, type Ride, rideOn } from './ride';
import { usableMinutes } from './routine';
import { draftWeek, easyRecipe } from './week-draft';

const WORK_SHARE = { easing: 0.72, final: 0.5 } as const;
const MOST_FINAL_EFFORT_SEC = 9 * 60;
/** Nothing is hard, and rides are the first to be cut, on this many days before the event. */
const QUIET_DAYS = 2;
const QUIET_CORE_MINUTES = 30;

export function draftEasingWeek(stint: Stint): Ride[] {
  const { brief, days } = stint;
  return draftWeek(stint, {
    hardMinutes: personaHardMinutes(brief.personaId, WORK_SHARE.easing * usableMinutes(brief)),
    workShare: WORK_SHARE.easing,
    longestMinutes: longestRideMinutes(stint, days[0]),
  });
}

/** One last short session of the goal's own work, or the rider's group ride, where a hard day is left. */
function sharpener(stint: Stint): Ride[] {
  const { brief } = stint;
  const day = openHardDays(stint).findLast(({ daysToEnd }) => daysToEnd > QUIET_DAYS);
  if (!day) return [];
  if (day.role === 'group') return appointments(stint, [day]);
  const [family] = familiesFor(brief, lastWeekOf(stint), 1);
  const wish = { ...wishFor(stint, family, 1, WORK_SHARE.final), mostEffortSec: MOST_FINAL_EFFORT_SEC };
  const ride = rideOn(day, wish, day.minutes, brief);
  return ride.session.family === family ? [ride] : [];
}

export function draftFinalWeek(stint: Stint): Ride[] {
  const hard = sharpener(stint);
  const easyDays = daysWithout(hard, stint.days);
  const openersDay = easyDays.findLast(
    (day) => !day.isComeback && hard.every((ride) => ride.day.date < day.date),
  );
  const rideFor = (day: PlanDay): Ride => {
    const recipe: Recipe = day === openersDay ? wishFor(stint, 'openers', 1) : easyRecipe(day);
    const ride = rideOn(day, recipe, day.minutes, stint.brief);
    return day.daysToEnd > QUIET_DAYS ? ride : { ...ride, coreMinutes: QUIET_CORE_MINUTES };
  };
  return [...easyDays.map(rideFor), ...hard];
}
