// The one path of every ride, from a file or a source: clean, measure, store, then match, score, load, records,
// adapt, notify.
import type { LocalDate } from '@/domain/calendar';
import { cleanRide } from '@/domain/ride/clean-ride';
import { measureRide } from '@/domain/ride/measure-ride';
import { isRefusal } from '@/domain/ride/refusal';

import { rebuildLoads } from '../fitness/loads';
import { rebuildAllTimeCurve } from '../fitness/power-curve';
import { adaptPlan } from '../plans/adapt-plan';
import { queuePushes } from '../push/ride-pushes';
import { celebrateWeeks } from '../records/completed-weeks';
import { rebuildRecords } from '../records/rebuild-records';
import { celebrateRides } from '../records/ride-news';
import type { RiderScope } from '../riders/rider-scope';
import { addCopy } from '../rides/add-copy';
import { type ArrivingRide, copyOf, refused, type StoreResult } from '../rides/arrival';
import { queueCalendarSync } from '../sources/queue-calendar-sync';
import { matchRides } from './matching';
import { scoreRides } from './scoring';
import { takeUnsettledDays } from './unsettled-days';

/** Costs the same whatever the rider's history. Store any number of rides, then settle once. */
export async function storeRide(scope: RiderScope, arriving: ArrivingRide): Promise<StoreResult> {
  const cleaned = cleanRide(arriving.recording);
  if (isRefusal(cleaned)) return refused(cleaned.refusal);
  return addCopy(scope, copyOf(scope, arriving, cleaned, measureRide(cleaned)));
}

/**
 * Brings everything that follows from rides up to date, from the earliest changed day on. It is safe to repeat.
 * `workoutDates` are the days whose workouts the caller changed.
 */
export async function settle(scope: RiderScope, workoutDates: LocalDate[] = []): Promise<void> {
  const rideDates = await takeUnsettledDays(scope);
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
