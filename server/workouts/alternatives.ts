import { and, eq, type SQL } from 'drizzle-orm';
import { mapValues, omit } from 'es-toolkit';

import type { Alternative } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import { firstDifficulty, LEVEL_LIMITS } from '@/domain/plan/level-limits';
import { type Persona, PERSONAS } from '@/domain/plan/personas';
import type { Recipe } from '@/domain/plan/workout';
import type { PlanWorkout } from '@/domain/planner/state';
import { trainingDayOn } from '@/domain/rider';
import {
  alternativesTo,
  idOf,
  type LibraryRider,
  recipeOf,
  similarWorkouts,
} from '@/domain/workouts/library';
import { carbsOf, type NotedWorkout, plainNote } from '@/domain/workouts/notes';

import type { Queryable } from '../db/database';
import { adaptations, workouts } from '../db/schema/plans';
import { profiles } from '../db/schema/riders';
import { setDaysBetween } from '../plans/changes';
import { thresholdsOf } from '../plans/load-plan';
import { readAvailability } from '../riders/availability';

interface Browser extends LibraryRider {
  persona: Persona;
  minutesOn(date: LocalDate): number;
}

/** The rider as the library needs to know them. */
export async function readLibraryRider(db: Queryable, riderId: string, today: LocalDate): Promise<Browser> {
  const availability = await readAvailability(db, riderId);
  const [{ profile, outlook, setDays }] = await db
    .select({
      profile: profiles,
      outlook: adaptations.outlook,
      setDays: setDaysBetween(riderId, today, 'infinity'),
    })
    .from(profiles)
    .innerJoin(adaptations, eq(adaptations.userId, profiles.userId))
    .where(eq(profiles.userId, riderId));
  const { level, personaId } = profile;
  return {
    level,
    calibration: { ...thresholdsOf(profile), factor: outlook?.factor ?? 1 },
    next: outlook?.next ?? mapValues(LEVEL_LIMITS[level].doses, (_, zone) => firstDifficulty(level, zone)),
    persona: PERSONAS[personaId],
    minutesOn: (date) =>
      (setDays.find((day) => day.date === date) ?? trainingDayOn(availability, date))?.minutes ?? 0,
  };
}

export function offered(workout: NotedWorkout, { persona }: Browser): Alternative {
  return {
    ...omit(workout, ['recipe', 'difficulty']),
    id: idOf(workout.recipe),
    note: plainNote(workout, persona),
    carbsG: carbsOf(workout),
    isTest: false,
  };
}

/** A workout that is no longer planned has none. */
export async function readAlternatives(
  db: Queryable,
  { id, today }: { id: string; today: LocalDate },
  filter: SQL,
): Promise<{ workoutId: string; alternatives: Alternative[] }[]> {
  const rider = await readLibraryRider(db, id, today);
  const rows = await db
    .select()
    .from(workouts)
    .where(and(eq(workouts.userId, id), filter))
    .orderBy(workouts.date);
  return rows.map((workout) => {
    const { status, date, calibration } = workout;
    const others =
      status === 'planned' ? alternativesTo(workout, rider.minutesOn(date), { ...rider, calibration }) : [];
    return { workoutId: workout.id, alternatives: others.map((other) => offered(other, rider)) };
  });
}

/** An id may also name just a family, or a family and a pattern such as "endurance-1", and leave the rest to the coach. */
export function chosenRecipe(
  alternativeId: string,
  workout: PlanWorkout,
  rider: Browser,
): Recipe | undefined {
  const [family, variant] = alternativeId.split('-');
  const ofFamily = (): Recipe[] =>
    similarWorkouts(workout, rider.minutesOn(workout.date), rider).flatMap(({ recipe }) =>
      recipe.family === family ? recipe : [],
    );
  return (
    recipeOf(alternativeId) ??
    ofFamily().find((recipe) => String(recipe.variant) === variant) ??
    ofFamily().at(0)
  );
}
