import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { type Ability, abilityOf } from '@/domain/ability/ability';
import { type LocalDate, plusDays } from '@/domain/calendar';

import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';

/** `rideDates` are the days whose rides have changed, oldest first. */
export async function rebuildAbility(
  { tx, riderId, profile, today }: RiderScope,
  factor: number,
  _rideDates: LocalDate[],
): Promise<Ability> {
  const { id, localDate: date, tss, bestWatts } = rides;
  const recent = await tx
    .select({ id, date, tss, bestWatts, isWorkout: sql<boolean>`${isNotNull(rides.plannedWorkoutId)}` })
    .from(rides)
    .where(and(eq(rides.userId, riderId), gt(date, plusDays(today, -180))))
    .orderBy(date);
  return abilityOf({
    today,
    calibration: { ftpW: profile.ftpW, thresholdHr: profile.thresholdHr, maxHr: profile.maxHr, factor },
    firstDifficulty: () => Infinity,
    rides: recent.map((ride) => ({ ...ride, wattsPerBeat: null })),
    workouts: [],
    illnesses: [],
  });
}
