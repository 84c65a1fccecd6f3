// A week of training at its fullest, before any trimming.
import { workSec } from '../intensity';
import type { Recipe } from '../sessions/recipe';
import { EASY_PCT } from '../sessions/steps';
import { isLongRideKey } from './aim';
import { appointments, openHardDays } from './hard-days';
import { type Allowance, keySessions } from './key-sessions';
import { accustomedMinutes, type Stint, weekSoFar } from './ledger';
import { lightSession } from './light-session';
import { isPeakLongDay, longRideRecipe } from './long-ride';
import type { PlanDay } from './plan-days';
import { daysWithout, type Ride, rideOn } from './ride';
import { usableMinutes } from './routine';

const MOST_KEY_SESSIONS = 2;
const SPIN = { fromRidingDays: 5, mostMinutes: 75 } as const;
const LONG_CORE = { share: 0.6, mostMinutes: 180, atPeak: 1.65 } as const;
/** Once fitness stands for this share of the rider's time, more load has to come from pace. The fuller the week, the sooner. */
const TIME_BOUND = { share: 0.84, lessWhenFull: 0.12 } as const;

export function easyRecipe({ role, daysToEnd }: PlanDay, pct?: number): Recipe {
  return role === 'spin' ? { family: 'recovery' } : { family: 'endurance', turn: daysToEnd, pct };
}

/** In a busy week, the shortest easy day after a hard one is a recovery spin. */
function spinDay(easyDays: PlanDay[], hardRides: Ride[]): PlanDay | undefined {
  if (easyDays.length + hardRides.length < SPIN.fromRidingDays) return undefined;
  return easyDays
    .filter((day) => !day.isLongDay && day.minutes <= SPIN.mostMinutes)
    .filter((day) => hardRides.some((ride) => ride.day.daysToEnd === day.daysToEnd + 1))
    .sort((a, b) => a.minutes - b.minutes)
    .at(0);
}

/** Whatever is ridden on the long day is the week's long ride, except after time off or for a routine test. */
function withLongDayStanding({ brief }: Stint, ride: Ride): Ride {
  const { day, minutes } = ride;
  const isPeak = isPeakLongDay(brief, day);
  if (!day.isLongDay || day.isComeback || (day.role === 'test' && !isPeak)) return ride;
  const core = Math.min(LONG_CORE.share * minutes, LONG_CORE.mostMinutes);
  return {
    ...ride,
    coreMinutes: Math.max(ride.coreMinutes, isPeak ? LONG_CORE.atPeak * core : core),
    isFixed: ride.isFixed || isLongRideKey(brief.goal),
    isKey: ride.isKey || (isLongRideKey(brief.goal) && day.role !== 'group'),
  };
}

/** The week's test, group rides and intervals. */
function hardRidesFor(stint: Stint, allowance: Allowance): Ride[] {
  const hardDays = openHardDays(stint);
  const fixed = appointments(stint, hardDays, allowance);
  const isAllGroupRides =
    stint.days.length === 7 && fixed.length > 0 && hardDays.every(({ role }) => role === 'group');
  if (isAllGroupRides) return [...fixed, ...lightSession(stint, fixed)];

  const testMinutes = workSec(fixed.flatMap(({ session }) => session.steps)) / 60;
  const intervalDays = hardDays.filter(({ role }) => role === 'intervals');
  const intervals = keySessions(stint, intervalDays, {
    ...allowance,
    hardMinutes: allowance.hardMinutes - testMinutes,
  });
  const keysTaken = Number(testMinutes > 0) + weekSoFar(stint).filter(({ isHard }) => isHard).length;
  const keys = intervals.filter((ride) => ride.isHard).slice(0, Math.max(0, MOST_KEY_SESSIONS - keysTaken));
  return [...fixed, ...intervals.map((ride) => ({ ...ride, isKey: keys.includes(ride) }))];
}

export function draftWeek(stint: Stint, allowance: Allowance): Ride[] {
  const { brief, days } = stint;
  const hardRides = hardRidesFor(stint, allowance);
  const easyDays = daysWithout(hardRides, days);
  const boundShare = TIME_BOUND.share - TIME_BOUND.lessWhenFull * days[0].week.fullness;
  const isTimeBound = accustomedMinutes(stint) >= boundShare * usableMinutes(brief);
  const pct = isTimeBound ? EASY_PCT.firm : EASY_PCT.endurance;
  const spin =
    isTimeBound && hardRides.length <= MOST_KEY_SESSIONS ? undefined : spinDay(easyDays, hardRides);
  const recipeFor = (day: PlanDay): Recipe => {
    if (day === spin) return { family: 'recovery' };
    return day.isLongDay ? longRideRecipe(stint, day, hardRides, pct) : easyRecipe(day, pct);
  };
  const easyRides = easyDays.map((day) =>
    rideOn(day, recipeFor(day), Math.min(day.minutes, allowance.longestMinutes), brief),
  );
  return [...hardRides, ...easyRides].map((ride) => withLongDayStanding(stint, ride));
}
