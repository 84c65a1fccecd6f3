import { LEVEL_LIMITS } from '../level-limits';
import { INTERVAL_FAMILIES } from '../sessions/interval-families';
import { wishFor } from './doses';
import type { Stint } from './ledger';
import { familiesFor } from './menus';
import type { PlanDay } from './plan-days';
import { daysWithout, type Ride, rideOn } from './ride';

/** Of a beginner's first session, which is only just a hard day. */
const LIGHT_SHARE = 0.8;

/** Where group rides use up the hard days: the goal's session, kept too small to count as another. */
export function lightSession(stint: Stint, groupRides: Ride[]): Ride[] {
  const isClear = ({ daysToEnd }: PlanDay): boolean =>
    groupRides.every((ride) => Math.abs(ride.day.daysToEnd - daysToEnd) > 1);
  const day = daysWithout(groupRides, stint.days)
    .filter(({ isComeback, role }) => !isComeback && role !== 'spin')
    .sort((a, b) => Number(a.isLongDay) - Number(b.isLongDay) || Number(isClear(b)) - Number(isClear(a)))
    .at(0);
  if (!day) return [];
  const [family] = familiesFor(stint.brief, day.week, 1);
  const workMinutes = LIGHT_SHARE * INTERVAL_FAMILIES[family].dose(LEVEL_LIMITS.beginner).first;
  return [rideOn(day, { ...wishFor(stint, family, 0), workMinutes }, day.minutes, stint.brief)];
}
