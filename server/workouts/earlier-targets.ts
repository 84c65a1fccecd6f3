// A ride is scored against the targets that the rider saw, even if its file arrives after a new FTP has moved them.
import { eq, sql } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';

import type { PlanWorkout } from '@/domain/planner/state';

import { type EarlierTargets, TARGET_FIELDS, type WorkoutRow, workouts } from '../db/schema/plans';
import type { RiderScope } from '../riders/rider-scope';

/** More changes than this in one day are typing, not riding. */
const MOST_KEPT = 10;

/** Notes what today's workouts were, where a replan has changed their calibration. */
export async function keepEarlierTargets(
  { tx, now, today }: RiderScope,
  before: PlanWorkout[],
  after: PlanWorkout[],
): Promise<void> {
  const { earlierTargets } = workouts;
  for (const shown of before.filter(({ date, status }) => date === today && status === 'planned')) {
    const next = after.find(({ id }) => id === shown.id);
    if (!next || isEqual(next.calibration, shown.calibration)) continue;
    const kept: EarlierTargets[] = [{ untilMs: now.getTime(), shown: pick(shown, TARGET_FIELDS) }];
    await tx
      .update(workouts)
      .set({
        earlierTargets: sql`coalesce(${earlierTargets}, '[]') - ${MOST_KEPT - 1}::int || ${JSON.stringify(kept)}::jsonb`,
      })
      .where(eq(workouts.id, shown.id));
  }
}

/** Puts a workout that has just been matched back to what it was when its ride began. */
export async function restoreTargets(
  { tx }: RiderScope,
  { id, earlierTargets }: Pick<WorkoutRow, 'id' | 'earlierTargets'>,
  startAt: Date,
): Promise<void> {
  const seen = earlierTargets?.find(({ untilMs }) => startAt.getTime() < untilMs);
  if (seen)
    await tx
      .update(workouts)
      .set({ ...seen.shown, fingerprint: '' })
      .where(eq(workouts.id, id));
}
