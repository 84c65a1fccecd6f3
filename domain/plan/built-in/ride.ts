import { clamp } from '@/domain/numbers';

import { cappedHardSec, isHard, totalSec } from '../intensity';
import { plannedStress } from '../planned-stress';
import { setStepsOf } from '../sessions/interval-session';
import { buildSession, type Recipe } from '../sessions/recipe';
import type { Ability } from '../sessions/set-choice';
import type { Session } from '../sessions/steps';
import { shownInterval } from '../targets';
import type { PlanDay } from './plan-days';

export interface RideWish {
  day: PlanDay;
  recipe: Recipe;
  minutes: number;
  /** The part worth protecting. Rides are trimmed in proportion to it. */
  coreMinutes: number;
  /** Shortened only for safety, or in a light week. */
  isFixed: boolean;
  isKey: boolean;
}

/** A ride while its week is being balanced. */
export interface Ride extends RideWish {
  session: Session;
  tss: number;
  hardSec: number;
  isHard: boolean;
}

const EASY_CORE = { least: 30, most: 100, share: 0.4 } as const;
const WARM_UP_AND_COOL_DOWN_MINUTES = 20;

export function buildRide(wish: RideWish, ability: Ability): Ride {
  const session = buildSession(wish.recipe, wish.minutes, ability);
  const tss = plannedStress(session.steps.map((step) => shownInterval(step, ability.calibration)));
  return { ...wish, session, tss, hardSec: cappedHardSec(session), isHard: isHard(session) };
}

/** A ride that may fill `minutes`. Its core is its efforts where it has any, and otherwise a share of its time. */
export function rideOn(day: PlanDay, recipe: Recipe, minutes: number, ability: Ability): Ride {
  const easyCore = clamp(EASY_CORE.share * minutes, EASY_CORE.least, EASY_CORE.most);
  const ride = buildRide(
    { day, recipe, minutes, coreMinutes: easyCore, isFixed: false, isKey: false },
    ability,
  );
  if (!('workMinutes' in recipe)) return ride;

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
