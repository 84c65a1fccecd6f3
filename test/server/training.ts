import { eq } from 'drizzle-orm';

import { prescribe } from '@/domain/plan/prescribe';
import type { WorkoutDesign, WorkoutFamily } from '@/domain/plan/workout';
import type { Recording, RideProvider } from '@/domain/ride/recording';
import { plans, workouts } from '@/server/db/schema/plans';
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

/** A row for the workouts table: riding at 70% of FTP. */
export async function steadyWorkout({ tx, riderId, profile }: RiderScope, date: string, minutes: number) {
  const { ftpW, thresholdHr, maxHr } = profile;
  const [plan] = await tx.select().from(plans).where(eq(plans.userId, riderId));
  const half = { role: 'steady' as const, sec: minutes * 30, lowPct: 60, highPct: 80 };
  const design: WorkoutDesign = {
    title: 'Steady',
    family: 'endurance',
    steps: [half, half],
    noteTemplate: 'Hold it.',
    isKey: false,
  };
  return {
    ...prescribe(design, { ftpW, thresholdHr, maxHr, factor: 1 }),
    userId: riderId,
    planId: plan.id,
    date,
    status: 'planned' as const,
    isRidersChoice: true,
    isDoneByHand: false,
    isSkipped: false,
    isMakeUpDecided: false,
  };
}

/** A rider with a phone that takes pushes, and an empty calendar on which a test plans just what it needs. */
export async function riderInTraining(server: TestServer, answers?: AnswerChanges) {
  const { ctx } = server;
  const rider = await server.onboard({ availability: MONDAY_TO_WEDNESDAY, ...answers });
  await rider.call('savePushToken', { body: { token: rider.id, platform: 'ios' } });
  await ctx.db.delete(workouts).where(eq(workouts.userId, rider.id));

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
      return changeRider(ctx, rider.id, async (scope) => {
        const workout = { ...(await steadyWorkout(scope, date, minutes)), family };
        const [{ id }] = await scope.tx.insert(workouts).values(workout).returning();
        scope.workoutDates.push(date);
        return id;
      });
    },
  };
}

export type TrainingRider = Awaited<ReturnType<typeof riderInTraining>>;
