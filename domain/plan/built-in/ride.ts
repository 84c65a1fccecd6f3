import { clamp } from '@/domain/numbers';

import { cappedHardSec, isHard, totalSec } from '../intensity';
import { plannedStress } from '../planned-stress';
import { setStepsOf } from '../sessions/interval-session';
import { buildSession, hasSet, type Recipe } from '../sessions/recipe';
import type { Ability } from '../sessions/set-choice';
import type { Session } from '../sessions/steps';
import { shownInterval } from '../targets';
import type { PlanDay } from './plan-days';

interface RideWish {
  day: PlanDay;
  recipe: Recipe;
  /** The part worth protecting. Rides are trimmed in proportion to it. */
  coreMinutes: number;
  /** Shortened only for safety, or in a light week. */
  isFixed: boolean;
  isKey: boolean;
}

/** A ride while its week is being balanced. */
export interface Ride extends RideWish {
  minutes: number;
  session: Session;
  tss: number;
  hardSec: number;
  isHard: boolean;
}

const EASY_CORE = { least: 30, most: 100, share: 0.4 } as const;
const WARM_UP_AND_COOL_DOWN_MINUTES = 20;
/** A longer ride is work enough without a set of efforts. */
export const MOST_MINUTES_WITH_A_SET = 300;

export function buildRide(
  { day, recipe, coreMinutes, isFixed, isKey }: RideWish,
  minutes: number,
  ability: Ability,
): Ride {
  const session = buildSession(recipe, minutes, ability);
  return {
    day,
    recipe,
    coreMinutes,
    isFixed,
    isKey,
    minutes,
    session,
    tss: plannedStress(session.steps.map((step) => shownInterval(step, ability.calibration))),
    hardSec: cappedHardSec(session),
    isHard: isHard(session),
  };
}

/** A ride that may fill `minutes`. Its core is its efforts where it has any, and otherwise a share of its time. */
export function rideOn(day: PlanDay, recipe: Recipe, minutes: number, ability: Ability): Ride {
  // After time off, several short rides are better than one long one.
  const easyCore = day.isComeback
    ? EASY_CORE.least
    : clamp(EASY_CORE.share * minutes, EASY_CORE.least, EASY_CORE.most);
  const ride = buildRide(
    { day, recipe, coreMinutes: easyCore, isFixed: false, isKey: false },
    hasSet(recipe) ? Math.min(minutes, MOST_MINUTES_WITH_A_SET) : minutes,
    ability,
  );
  if (!hasSet(recipe)) return ride;

  const setMinutes = totalSec(setStepsOf(ride.session)) / 60;
  return {
    ...ride,
    coreMinutes: Math.max(easyCore, Math.min(minutes, setMinutes + WARM_UP_AND_COOL_DOWN_MINUTES)),
  };
}

/** The days that can still take a ride. */
export function daysWithout(rides: Ride[], days: PlanDay[]): PlanDay[] {
  return days.filter((day) => day.minutes > 0 && !rides.some((ride) => ride.day === day));
}
