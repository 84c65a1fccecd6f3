import { and, between, eq, isNull, ne } from 'drizzle-orm';

import { type ActionResult, TIRED_REASON, type workoutRoutes } from '@/contract/workouts';
import { plusDays } from '@/domain/calendar';
import type { Cause } from '@/domain/plan/changes';
import { add, complete, type Moment, move, resize, skip, swap } from '@/domain/planner/actions';
import type { PlanWorkout } from '@/domain/planner/state';
import { libraryWorkouts, recipeOf } from '@/domain/workouts/library';

import { readAbility } from '../ability/read-ability';
import { retiredWorkouts, workouts } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import { ApiError, found } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { workoutFields } from '../plans/load-plan';
import { type ActionCall, stateFact } from '../plans/state-fact';
import type { RiderScope } from '../riders/rider-scope';
import { workoutFile } from '../workout-files/workout-file';
import { chosenRecipe, offered, readAlternatives, readLibraryRider } from './alternatives';
import { readWorkout } from './shown-workouts';

const OFFLINE_DAYS = 14;

/** An action that waited offline follows its workout to whatever the coach has put on that day since. */
async function workoutActedOn(
  { tx, riderId }: RiderScope,
  id: string,
  { madeOn }: Moment,
): Promise<PlanWorkout> {
  const own = eq(workouts.userId, riderId);
  const [workout] = await tx
    .select(workoutFields)
    .from(workouts)
    .where(and(own, eq(workouts.id, id)));
  if (workout) return workout;

  const [retired] = await tx
    .select({ successor: workoutFields })
    .from(retiredWorkouts)
    .leftJoin(
      workouts,
      and(
        own,
        eq(workouts.date, retiredWorkouts.date),
        isNull(workouts.original),
        isNull(workouts.makeUpFor),
        ne(workouts.family, 'group_ride'),
      ),
    )
    .where(and(eq(retiredWorkouts.userId, riderId), eq(retiredWorkouts.workoutId, id)));
  const { successor } = found(retired, 'workout');
  if (!successor || !madeOn)
    throw new ApiError('no_longer_applies', 'Your plan has changed, and that workout is no longer in it.');
  return successor;
}

function actOn(
  call: ActionCall & { params: { id: string } },
  choose: (workout: PlanWorkout, moment: Moment, scope: RiderScope) => Cause | null | Promise<Cause | null>,
): Promise<ActionResult> {
  return stateFact(call, async (scope, moment) => {
    const workout = await workoutActedOn(scope, call.params.id, moment);
    const cause = await choose(workout, moment, scope);
    return { cause, date: cause?.kind === 'move' ? cause.to : workout.date };
  });
}

export const workoutHandlers: Handlers<typeof workoutRoutes> = {
  getWorkout: ({ ctx, rider, params }) => readWorkout(ctx.db, rider.id, params.id),

  async getAlternatives({ ctx, rider, params }) {
    const [workout] = await readAlternatives(ctx.db, rider, eq(workouts.id, params.id));
    return { alternatives: found(workout, 'workout').alternatives };
  },

  async getUpcomingAlternatives({ ctx, rider }) {
    const isUpcoming = between(workouts.date, rider.today, plusDays(rider.today, OFFLINE_DAYS));
    return { workouts: await readAlternatives(ctx.db, rider, isUpcoming) };
  },

  async getLibrary({ ctx, rider: { id, today }, query }) {
    const rider = await readLibraryRider(ctx.db, id, today);
    const { levels } = await readAbility(ctx, id);
    return {
      level: found(
        levels.find(({ zone }) => zone === query.zone),
        'level',
      ).level,
      workouts: libraryWorkouts(query, rider).map((workout) => offered(workout, rider)),
    };
  },

  addWorkout: (call) =>
    stateFact(call, async ({ tx }, moment) => {
      const { actionId, date, alternativeId } = call.body;
      if (await tx.$count(workouts, eq(workouts.id, actionId)))
        throw new ApiError('invalid_input', 'That action id is in use.');
      return {
        cause: add(moment, { id: actionId.toLowerCase(), date, recipe: recipeOf(alternativeId) }),
        date,
      };
    }),

  skipWorkout(call) {
    const reason = call.body.reason || null;
    const isTired = reason?.toLowerCase().startsWith(TIRED_REASON.toLowerCase()) ?? false;
    return actOn(call, (workout, moment) => skip(workout, moment, reason, isTired));
  },
  swapWorkout: (call) =>
    actOn(call, async (workout, moment, { tx, riderId, today }) =>
      swap(
        workout,
        moment,
        chosenRecipe(call.body.alternativeId, workout, await readLibraryRider(tx, riderId, today)),
      ),
    ),
  rescheduleWorkout: (call) =>
    actOn(call, async (workout, moment, { tx, riderId, today }) => {
      const { date } = call.body;
      // A move that doesn't say when it was made has plainly waited if its workout is past, or its new day was ridden.
      const isRidden = and(eq(rides.userId, riderId), eq(rides.localDate, date));
      const hasWaited =
        date < today && (workout.status === 'missed' || (await tx.$count(rides, isRidden)) > 0);
      return move(
        workout,
        hasWaited && workout.status !== 'done' ? { ...moment, madeOn: moment.madeOn ?? date } : moment,
        date,
      );
    }),
  resizeWorkout: (call) => actOn(call, (workout, moment) => resize(workout, moment, call.body.minutes)),
  shortenWorkout: (call) =>
    actOn(call, (workout, moment) => {
      const { minutes } = call.body;
      if (workout.plannedSec <= minutes * 60)
        throw new ApiError('no_longer_applies', `${workout.title} already fits in ${minutes} min.`);
      return resize(workout, moment, minutes);
    }),
  completeWorkout: (call) => actOn(call, complete),

  getWorkoutFile: async ({ ctx, rider, params, query }) =>
    workoutFile(await readWorkout(ctx.db, rider.id, params.id), query.format),
};
