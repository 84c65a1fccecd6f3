import type { LocalDate } from '@/domain/calendar';

import { rebuildAbility } from '../ability/rebuild-ability';
import { rebuildLoads } from '../fitness/loads';
import { rebuildAllTimeCurve } from '../fitness/power-curve';
import { type PlanUpdate, updatePlan } from '../plans/update-plan';
import { queuePushes } from '../push/ride-pushes';
import { celebrateWeeks } from '../records/completed-weeks';
import { rebuildRecords } from '../records/rebuild-records';
import { celebrateRides } from '../records/ride-news';
import type { RiderScope } from '../riders/rider-scope';
import { takeChangedDays } from '../rides/changed-days';
import { matchRides } from '../scores/matching';
import { scoreRides } from '../scores/scoring';
import { queueCalendarSync } from '../sources/queue-calendar-sync';

async function matchAndScore(scope: RiderScope, dates: LocalDate[]): Promise<void> {
  if (dates.length > 0) await scoreRides(scope, [...dates, ...(await matchRides(scope, dates))]);
}

/** Brings everything that follows from a rider's facts up to date, from the earliest changed day on. Safe to repeat. */
export async function recompute(scope: RiderScope): Promise<PlanUpdate> {
  const rideDates = await takeChangedDays(scope);
  await matchAndScore(scope, [...rideDates, ...scope.workoutDates]);
  const [earliest] = rideDates;
  if (earliest) {
    await rebuildLoads(scope, earliest);
    await rebuildAllTimeCurve(scope, earliest);
    scope.causes.push({ kind: 'rides', from: earliest, to: rideDates[rideDates.length - 1] });
  }

  const update = await updatePlan(scope, (state) => rebuildAbility(scope, state, rideDates));
  // A workout that lands on a day already ridden may take that ride, which the plan must then hear of.
  const riddenDates = update.workoutDates.filter((date) => update.state.ridden.has(date));
  if (riddenDates.length > 0) {
    await matchAndScore(scope, riddenDates);
    update.state = (
      await updatePlan(scope, (state) => rebuildAbility(scope, state, riddenDates.sort()))
    ).state;
  }
  await queueCalendarSync(scope);

  await celebrateWeeks(scope, [...rideDates, ...update.statusDates]);
  if (earliest) await queuePushes(scope, await celebrateRides(scope, await rebuildRecords(scope, earliest)));
  return update;
}
