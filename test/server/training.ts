import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { encodeFitActivity } from '@/dev/rides/fit-activity';
import { totalSec } from '@/domain/plan/intensity';
import { prescribe } from '@/domain/plan/prescribe';
import type { Recipe, Step, WorkoutFamily } from '@/domain/plan/workout';
import { add } from '@/domain/planner/actions';
import type { Recording, RideProvider } from '@/domain/ride/recording';
import { build } from '@/domain/workouts/build';
import { plans, workouts } from '@/server/db/schema/plans';
import { availability } from '@/server/db/schema/riders';
import { thresholdsOf } from '@/server/plans/load-plan';
import { changeRider, type RiderScope } from '@/server/riders/rider-scope';
import { storeRide } from '@/server/rides/store-ride';

import type { AnswerChanges } from '../builders/onboarding';
import { recordingOf, type Spell } from '../builders/recording';
import { type NamedFiles, uploadForm } from '../builders/ride-files';
import type { TestServer } from './test-server';

const MONDAY_TO_WEDNESDAY = [1, 2, 3].map((weekday) => ({ weekday, minutes: 120 }));

export function rideAt(start: string, spells: Spell[], changes: Partial<Recording> = {}) {
  return recordingOf(spells, { start: Date.parse(start) / 1000, ...changes });
}

export function hourAt(start: string, power: number, changes?: Partial<Recording>) {
  return rideAt(start, [{ sec: 3600, power }], changes);
}

/** Riding at 70% of FTP. */
function steadyRecipe(minutes: number, family: WorkoutFamily): Recipe {
  const half = { role: 'steady' as const, sec: minutes * 30, lowPct: 60, highPct: 80 };
  return { family, minutes, written: { title: 'Steady', structure: [half, half] } };
}

/** A row for the workouts table. The planner leaves it alone if its day has passed. */
export async function steadyWorkout(
  { tx, riderId, profile }: RiderScope,
  date: string,
  minutes: number,
  recipe = steadyRecipe(minutes, 'endurance'),
) {
  const [plan] = await tx.select().from(plans).where(eq(plans.userId, riderId));
  return {
    ...prescribe({ ...build(recipe), recipe }, { ...thresholdsOf(profile), factor: 1 }),
    ...{ userId: riderId, planId: plan.id, personaId: plan.personaId, date, status: 'missed' as const },
    ...{ noteTemplate: 'Hold it.', note: 'Hold it.', carbsG: 0, choices: [], fingerprint: '' },
    ...{ isKey: false, isEased: false, isDoneByHand: false, isSkipped: false },
  };
}

/** Puts a workout on any day, and gives its id. Recompute afterwards. */
export async function planWorkout(scope: RiderScope, date: string, recipe: Recipe) {
  const id = randomUUID();
  if (date >= scope.today)
    scope.causes.push(add({ today: scope.today, plan: { start: date, end: date } }, { id, date, recipe }));
  else {
    await scope.tx
      .insert(workouts)
      .values({ ...(await steadyWorkout(scope, date, recipe.minutes, recipe)), id });
    scope.workoutDates.push(date);
  }
  return id;
}

export function planSteady(
  scope: RiderScope,
  date: string,
  minutes: number,
  family: WorkoutFamily = 'endurance',
) {
  return planWorkout(scope, date, steadyRecipe(minutes, family));
}

/** A rider with a phone that takes pushes, and an empty calendar on which a test plans just what it needs. */
export async function riderInTraining(server: TestServer, answers?: AnswerChanges) {
  const { ctx } = server;
  const rider = await server.onboard({ availability: MONDAY_TO_WEDNESDAY, ...answers });
  await rider.call('savePushToken', { body: { token: rider.id, platform: 'ios' } });
  await changeRider(ctx, rider.id, ({ tx }) =>
    tx.delete(availability).where(eq(availability.userId, rider.id)),
  );

  /** Does `work` as a source would, then recomputes and runs the jobs that follow. */
  async function sync<Result>(work: (scope: RiderScope) => Promise<Result>) {
    const result = await changeRider(ctx, rider.id, work);
    await server.drain();
    return result;
  }

  function deliver(
    recording: Recording,
    provider: RideProvider = 'garmin',
    externalId = `${recording.points.at(0)?.time}`,
  ) {
    return sync((scope) => storeRide(scope, { provider, externalId, recording }));
  }

  const readRide = (id: string) => rider.call('getRide', { params: { id } });

  return {
    ...rider,
    sync,
    deliver,
    readRide,
    listRides: async () => (await rider.call('getRides')).rides,
    pushes: () => server.pushes.filter(({ token }) => token === rider.id),

    /** Delivers a recording and reads back the ride that it became. */
    async ride(...given: Parameters<typeof deliver>) {
      const stored = await deliver(...given);
      if (stored.outcome === 'refused') throw new Error(stored.reason);
      return readRide(stored.rideId);
    },

    async upload(files: NamedFiles) {
      const params = await rider.call('importRides', { body: uploadForm(files) });
      await server.drain();
      return (await rider.call('getRideImport', { params })).files;
    },

    async recordValues() {
      const { records } = await rider.call('getRecords');
      return Object.fromEntries(records.map(({ metric, value }) => [metric, value]));
    },

    /** Plans a steady workout, and returns its id. */
    plan(date: string, minutes = 60, family: WorkoutFamily = 'endurance') {
      return changeRider(ctx, rider.id, (scope) => planSteady(scope, date, minutes, family));
    },

    /** Plans a workout of these very steps, and returns its id. */
    planSteps(
      date: string,
      { title = 'Intervals', family, steps }: { title?: string; family: WorkoutFamily; steps: Step[] },
    ) {
      const recipe = {
        family,
        minutes: Math.ceil(totalSec(steps) / 60),
        written: { title, structure: steps },
      };
      return changeRider(ctx, rider.id, (scope) => planWorkout(scope, date, recipe));
    },
  };
}

export type TrainingRider = Awaited<ReturnType<typeof riderInTraining>>;

/** Uploads one file, which must become a new ride, and gives that ride. */
export async function added(rider: TrainingRider, ride: Recording | Buffer) {
  const [file] = await rider.upload({ 'ride.fit': Buffer.isBuffer(ride) ? ride : encodeFitActivity(ride) });
  if (file.outcome !== 'added') throw new Error(`The file's outcome was "${file.outcome}".`);
  return rider.readRide(file.rideId!);
}
