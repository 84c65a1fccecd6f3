import { between, eq } from 'drizzle-orm';

import { fileFormatsFor } from '@/contract/workout-files';
import type { workoutRoutes } from '@/contract/workouts';
import {
  completeWorkout,
  rescheduleWorkout,
  shortenWorkout,
  skipWorkout,
  swapWorkout,
} from '@/domain/adaptation/actions';
import { plusDays } from '@/domain/calendar';

import { workouts } from '../db/schema/plans';
import { ApiError, found } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { workoutFile } from '../workout-files/workout-file';
import { actOnce } from './act-once';
import { readAlternatives } from './alternatives';
import { readWorkout } from './shown-workouts';

const OFFLINE_DAYS = 14;

export const workoutHandlers: Handlers<typeof workoutRoutes> = {
  getWorkout: ({ ctx, rider, params }) => readWorkout(ctx.db, rider.id, params.id),

  async getAlternatives({ ctx, rider, params }) {
    const [workout] = await readAlternatives(ctx.db, rider.id, eq(workouts.id, params.id));
    return { alternatives: found(workout, 'workout').alternatives };
  },

  async getUpcomingAlternatives({ ctx, rider }) {
    const isUpcoming = between(workouts.date, rider.today, plusDays(rider.today, OFFLINE_DAYS));
    return { workouts: await readAlternatives(ctx.db, rider.id, isUpcoming) };
  },

  skipWorkout: (call) =>
    actOnce(call, (state, workout) => skipWorkout(state, workout, call.body.reason || null)),
  swapWorkout: (call) =>
    actOnce(call, (state, workout) => swapWorkout(state, workout, call.body.alternativeId)),
  rescheduleWorkout: (call) =>
    actOnce(call, (state, workout) => rescheduleWorkout(state, workout, call.body.date)),
  shortenWorkout: (call) =>
    actOnce(call, (state, workout) => shortenWorkout(state, workout, call.body.minutes)),
  completeWorkout: (call) => actOnce(call, completeWorkout),

  async getWorkoutFile({ ctx, rider, params, query: { format } }) {
    const workout = await readWorkout(ctx.db, rider.id, params.id);
    if (!fileFormatsFor(workout.intervals).includes(format)) {
      throw new ApiError('invalid_input', 'Only a FIT file can hold heart-rate targets.');
    }
    return workoutFile(workout, format);
  },
};
