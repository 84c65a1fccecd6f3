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

/** Gives `dates`, and the days beside them whose rides have gained or lost a workout. */
async function matchAndScore(scope: RiderScope, dates: LocalDate[]): Promise<LocalDate[]> {
  const changed = [...dates, ...(await matchRides(scope, dates))];
  await scoreRides(scope, changed);
  return changed;
}

/** Brings everything that follows from a rider's facts up to date, from the earliest changed day on. Safe to repeat. */
export async function recompute(scope: RiderScope): Promise<PlanUpdate> {
  const rideDates = await takeChangedDays(scope);
  const changedDates = await matchAndScore(scope, [...rideDates, ...scope.workoutDates]);
  const [earliest] = rideDates;
  if (earliest) {
    await rebuildLoads(scope, earliest);
    await rebuildAllTimeCurve(scope, earliest);
    scope.causes.push({ kind: 'rides', from: earliest, to: rideDates[rideDates.length - 1] });
  }

  const update = await updatePlan(scope, (state) => rebuildAbility(scope, state, changedDates));
  // A workout that lands on a day already ridden may take that ride, which the plan must then hear of.
  const riddenDates = update.workoutDates.filter((date) => update.state.ridden.has(date));
  if (riddenDates.length > 0) {
    const rematched = await matchAndScore(scope, riddenDates);
    update.state = (await updatePlan(scope, (state) => rebuildAbility(scope, state, rematched))).state;
  }
  await queueCalendarSync(scope);

  await celebrateWeeks(scope, [...rideDates, ...update.statusDates]);
  if (earliest) await queuePushes(scope, await celebrateRides(scope, await rebuildRecords(scope, earliest)));
  return update;
}
