import { and, eq, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Alternative } from '@/contract/workouts';
import { swapChoices } from '@/domain/adaptation/actions';

import type { Queryable } from '../db/database';
import { plans, workouts } from '../db/schema/plans';
import { profiles } from '../db/schema/riders';
import { readAvailability } from '../riders/availability';
import { SESSION_FIELDS } from './shown-workouts';

interface WorkoutAlternatives {
  workoutId: string;
  alternatives: Alternative[];
}

/** A workout that is no longer planned has none. */
export async function readAlternatives(
  db: Queryable,
  riderId: string,
  filter: SQL,
): Promise<WorkoutAlternatives[]> {
  const availability = await readAvailability(db, riderId);
  const rows = await db
    .select({ workout: workouts, level: profiles.level, personaId: plans.personaId })
    .from(workouts)
    .innerJoin(profiles, eq(profiles.userId, workouts.userId))
    .innerJoin(plans, and(eq(plans.userId, workouts.userId), eq(plans.status, 'active')))
    .where(and(eq(workouts.userId, riderId), filter))
    .orderBy(workouts.date);

  return rows.map(({ workout, ...rider }) => {
    const choices = workout.status === 'planned' ? swapChoices(workout, rider, availability) : [];
    const alternatives = choices.map((choice) => ({
      ...pick(choice, SESSION_FIELDS),
      isTest: choice.family === 'test',
    }));
    return { workoutId: workout.id, alternatives };
  });
}
