import { xorBy } from 'es-toolkit';

import type { Ability } from '@/domain/ability/ability';
import { type LocalDate, plusDays } from '@/domain/calendar';
import type { Cause, Change } from '@/domain/plan/changes';
import { takeIn } from '@/domain/planner/causes';
import { withCurrentStatuses } from '@/domain/planner/choices';
import { replanInSteps, type Replanned } from '@/domain/planner/replan';
import type { PlanState, PlanWorkout } from '@/domain/planner/state';

import { runGivingWay } from '../db/polls';
import type { ProfileRow } from '../db/schema/riders';
import type { RiderScope } from '../riders/rider-scope';
import { readEntries } from '../thresholds/entries';
import { loadPlan, thresholdsOf } from './load-plan';
import { savePlan } from './save-plan';

export interface PlanUpdate {
  planId: string;
  state: Replanned;
  /** The entries that it added to "What changed and why". */
  logged: Change[];
  /** The days up to today whose workouts have changed, and whose rides must be matched again. */
  workoutDates: LocalDate[];
  /** Those days, and the ones where only a status has changed. */
  statusDates: LocalDate[];
}

function ridesBy({ ftpW, isByFeel }: ProfileRow): 'power' | 'heart rate' | 'feel' {
  if (ftpW !== null) return 'power';
  return isByFeel ? 'feel' : 'heart rate';
}

/** Only the figures that the rider's targets rest on count as a change. */
async function profileCauses({ tx, riderId, profile, profileBefore }: RiderScope): Promise<Cause[]> {
  const causes: Cause[] = [];
  const { level, ftpW } = profile;
  if (level !== profileBefore.level || ridesBy(profile) !== ridesBy(profileBefore))
    causes.push({ kind: 'profile', level, ridesBy: ridesBy(profile) });

  const [before, after] = [profileBefore, profile].map(thresholdsOf);
  const hasNewRates = before.thresholdHr !== after.thresholdHr || before.maxHr !== after.maxHr;
  if (ftpW !== before.ftpW || (ftpW === null && hasNewRates)) {
    const entry = (await readEntries(tx, riderId)).findLast(
      ({ kind }) => (kind === 'ftp') === (ftpW !== null),
    );
    const isNew = ftpW !== before.ftpW || before.thresholdHr !== after.thresholdHr;
    const source =
      isNew && entry?.source === 'test'
        ? 'test'
        : isNew && entry?.source === 'detected'
          ? 'rides'
          : 'entered';
    causes.push({ kind: 'thresholds', before, after, source });
  }
  return causes;
}

/** Loads the plan, replans it for the scope's causes, which it uses up, and saves it. */
export async function updatePlan(
  scope: RiderScope,
  abilityOf: (state: PlanState) => Promise<Ability>,
): Promise<PlanUpdate> {
  const { ctx, today } = scope;
  const causes = [...(await profileCauses(scope)), ...scope.causes.splice(0)];
  scope.profileBefore = scope.profile;
  const stored = await loadPlan(scope, causes);
  // Until the first plan is in force, facts are logged but no day is planned.
  const plan = stored.isInForce ? stored.state.plan : { ...stored.state.plan, end: plusDays(today, -1) };
  const noted = takeIn({ ...stored.state, plan }, causes);
  const ability = await abilityOf(withCurrentStatuses(noted));
  const state = await runGivingWay(ctx.pollDb, replanInSteps(noted, ability));
  await savePlan(scope, stored, state);

  const [before, after] = [stored.state, state].map(({ workouts }) =>
    workouts.filter(({ date }) => date <= today),
  );
  const identity = ({ id, date, title, plannedSec }: PlanWorkout): string =>
    [id, date, title, plannedSec].join();
  return {
    planId: stored.planId,
    state,
    logged: state.changes.filter(({ id }) => stored.state.changes.every((old) => old.id !== id)),
    workoutDates: xorBy(before, after, identity).map(({ date }) => date),
    statusDates: xorBy(before, after, (workout) => identity(workout) + workout.status).map(
      ({ date }) => date,
    ),
  };
}
