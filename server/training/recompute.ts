import { rebuildLoads } from '../fitness/loads';
import { rebuildAllTimeCurve } from '../fitness/power-curve';
import { adaptPlan } from '../plans/adapt-plan';
import { followProfile } from '../plans/follow-profile';
import { queuePushes } from '../push/ride-pushes';
import { celebrateWeeks } from '../records/completed-weeks';
import { rebuildRecords } from '../records/rebuild-records';
import { celebrateRides } from '../records/ride-news';
import type { RiderScope } from '../riders/rider-scope';
import { takeChangedDays } from '../rides/changed-days';
import { matchRides } from '../scores/matching';
import { scoreRides } from '../scores/scoring';
import { queueCalendarSync } from '../sources/queue-calendar-sync';

/** Brings everything that follows from a rider's facts up to date, from the earliest changed day on. Safe to repeat. */
export async function recompute(scope: RiderScope): Promise<void> {
  await followProfile(scope, scope.profileBefore);
  const { workoutDates } = scope;
  const rideDates = await takeChangedDays(scope);
  const rematchedDates = await matchRides(scope, [...rideDates, ...workoutDates]);
  await scoreRides(scope, [...rideDates, ...rematchedDates]);

  const [earliest] = rideDates;
  if (earliest) {
    await rebuildLoads(scope, earliest);
    await rebuildAllTimeCurve(scope, earliest);
  }
  const newRecords = earliest ? await rebuildRecords(scope, earliest) : [];

  await adaptPlan(scope);
  await queueCalendarSync(scope);

  await celebrateWeeks(scope, [...rideDates, ...workoutDates]);
  await queuePushes(scope, await celebrateRides(scope, newRecords));
}
