import { and, desc, eq, lt } from 'drizzle-orm';
import { asyncNoop, pick } from 'es-toolkit';

import { measureHr } from '@/domain/ride/measure-ride';
import { settingOf } from '@/domain/ride/setting';

import { rideCopies, type RideRow, rides } from '../db/schema/rides';
import { enqueue, type Job, job, type JobKind, PRIORITY } from '../jobs/job';
import { changeRider, type RiderScope, withRider } from '../riders/rider-scope';
import { readCopies } from './copies';
import { countedRide } from './counted-ride';
import { unpackSamples } from './streams';

/** A migration queues this for each rider, to work out from stored samples the figures that it has added. */
const REMEASURE: JobKind<{ riderId: string; before?: string }> = {
  name: 'remeasure',
  priority: PRIORITY.bulk,
};
const RIDES_AT_ONCE = 50;

/** The ride's load and score are left as the rider knows them. */
async function remeasure({ tx }: RiderScope, ride: RideRow): Promise<void> {
  const copies = await readCopies(tx, [ride.id]);
  for (const copy of copies.filter(({ arrivedAt }) => arrivedAt === null)) {
    const figures = { ...measureHr(unpackSamples(copy)), ...settingOf(copy) };
    await tx.update(rideCopies).set(figures).where(eq(rideCopies.id, copy.id));
    Object.assign(copy, figures);
  }
  const counted = countedRide(copies, [], ride);
  await tx
    .update(rides)
    .set({
      ...pick(counted, ['avgHr', 'hrSec', 'hrAtBest10Min', 'best20MinHr']),
      ...pick(counted, ['distanceM', 'elevationM', 'isIndoor', 'isVirtual']),
    })
    .where(eq(rides.id, ride.id));
}

export const rideJobs: Job[] = [
  job(REMEASURE, async (ctx, { riderId, before }) => {
    const isDone = await withRider(ctx, riderId, async (scope) => {
      const page = await scope.tx
        .select()
        .from(rides)
        .where(and(eq(rides.userId, riderId), before ? lt(rides.id, before) : undefined))
        .orderBy(desc(rides.id))
        .limit(RIDES_AT_ONCE);
      for (const ride of page) await remeasure(scope, ride);
      const last = page.at(RIDES_AT_ONCE - 1);
      if (last) await enqueue(scope.tx, REMEASURE, { riderId, before: last.id });
      return !last;
    });
    if (isDone) await changeRider(ctx, riderId, asyncNoop);
  }),
];
