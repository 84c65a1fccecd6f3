import { randomUUID } from 'node:crypto';

import type { Workout } from '@/contract/workouts';
import { encodeFitActivity } from '@/dev/rides/fit-activity';
import { type RideStyle, rideWorkout } from '@/dev/rides/workout-ride';

import type { AnswerChanges } from '../builders/onboarding';
import { uploadForm } from '../builders/ride-files';
import type { TestServer } from './test-server';

/** The input of one action on `workout`. */
export function actionOn<Body extends object = object>({ id }: { id: string }, body: Body = {} as Body) {
  return { params: { id }, body: { actionId: randomUUID(), ...body } };
}

/** A rider with the coach's own plan, who uses only the API. */
export async function riderWithPlan(server: TestServer, answers?: AnswerChanges) {
  const rider = await server.onboard(answers);
  const readPlan = () => rider.call('getPlan');

  return {
    ...rider,
    firstPlan: await readPlan(),
    readPlan,
    readWorkout: ({ id }: Workout) => rider.call('getWorkout', { params: { id } }),
    readChanges: async () => (await rider.call('getPlanChanges', { query: {} })).changes,

    /** Uploads a ride of each workout, ridden early on its own day. */
    async uploadRides(workouts: Workout[], style: RideStyle = 'exact') {
      const files = workouts.map((workout) => {
        const outing = { start: new Date(`${workout.date}T04:00:00Z`), seed: 1, ftpW: 250, thresholdHr: 160 };
        return [`${workout.id}.fit`, encodeFitActivity(rideWorkout(workout, style, outing))];
      });
      await rider.call('importRides', { body: uploadForm(Object.fromEntries(files)) });
      await server.drain();
    },
  };
}
