import { and, eq, inArray, ne } from 'drizzle-orm';
import { omit, uniq } from 'es-toolkit';

import type { LocalDate } from '@/domain/calendar';
import type { ScoredWorkout } from '@/domain/score/bands';
import type { ExecutionScore } from '@/domain/score/execution-score';
import { scoreRide } from '@/domain/score/score-ride';

import { workouts } from '../db/schema/plans';
import { type RideRow, rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { readSamples } from '../rides/streams';

/** Scores the matched rides of these days. A group ride has no targets to be held to. */
export async function scoreRides(scope: RiderScope, dates: LocalDate[]): Promise<void> {
  const { tx, riderId } = scope;
  const { family, steps, calibration } = workouts;
  const matches = await tx
    .select({ ride: rides, workout: { family, steps, calibration } })
    .from(rides)
    .innerJoin(workouts, eq(workouts.id, rides.plannedWorkoutId))
    .where(and(eq(rides.userId, riderId), inArray(rides.localDate, uniq(dates)), ne(family, 'group_ride')));

  for (const { ride, workout } of matches) {
    const score = await scoreOf(scope, ride, workout);
    await tx
      .update(rides)
      .set({ score: score && omit(score, ['intervals']), intervalResults: score?.intervals ?? [] })
      .where(eq(rides.id, ride.id));
  }
}

/** A ride is judged by the sensor and the threshold that gave its TSS. */
async function scoreOf(
  { tx, profile }: RiderScope,
  ride: RideRow,
  workout: ScoredWorkout,
): Promise<ExecutionScore | null> {
  const { tssBasis: basis, working, durationSec } = ride;
  if ((basis !== 'power' && basis !== 'hr') || !working) return null;
  const inForce = basis === 'power' ? { ftpW: working.threshold } : { thresholdHr: working.threshold };
  return scoreRide({
    workout,
    samples: await readSamples(tx, ride),
    durationSec,
    basis,
    thresholds: { ...workout.calibration, ...inForce },
    personaId: profile.personaId,
  });
}
