import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { SOURCE_PROVIDERS } from '@/domain/ride/recording';
import { allTimeCurves, records } from '@/server/db/schema/records';
import { rides } from '@/server/db/schema/rides';
import { dailyLoads } from '@/server/db/schema/training';
import type { RiderScope } from '@/server/riders/rider-scope';
import { recount } from '@/server/rides/recount';
import { removeCopies } from '@/server/rides/removal';
import { storeRide } from '@/server/rides/store-ride';
import { recordingOf } from '@/test/builders/recording';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { riderInTraining, type TrainingRider } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

// Few values, so that overlaps and ties are common.
const recordings = fc
  .record({
    day: fc.constantFrom(0, 1, 3),
    minute: fc.constantFrom(0, 4, 12, 60),
    minutes: fc.constantFrom(10, 12, 25),
    power: fc.constantFrom(null, 175, 280),
    hr: fc.constantFrom(null, 140),
    distanceM: fc.constantFrom(5000, 9000),
  })
  .map(({ day, minute, minutes, distanceM, ...sensors }) =>
    recordingOf([{ sec: minutes * 60, ...sensors }], {
      distanceM,
      start: Date.parse(TEST_START) / 1000 + day * 86_400 + minute * 60,
    }),
  );

const deliveries = fc
  .array(fc.record({ provider: fc.constantFrom(...SOURCE_PROVIDERS), recording: recordings }), {
    minLength: 5,
    maxLength: 8,
  })
  .map((copies) => copies.map((copy, index) => ({ ...copy, externalId: `${index}` })))
  .chain((copies) =>
    fc.record({
      copies: fc.constant(copies),
      twiceOver: fc.shuffledSubarray([...copies, ...copies], { minLength: copies.length * 2 }),
    }),
  );

async function riderWithWorkouts() {
  server.setNow(TEST_START);
  const rider = await riderInTraining(server);
  await rider.plan('2027-03-01', 20);
  await rider.plan('2027-03-02', 10);
  await rider.plan('2027-03-02', 24);
  server.setNow('2027-03-08T08:00Z');
  return rider;
}

/** Everything that follows from the rides, without the ids that differ between riders. */
async function figuresOf(rider: TrainingRider) {
  const figures = {
    rides: await Promise.all(
      (await rider.listRides()).map(async ({ id }) => ({
        ...(await rider.readRide(id)),
        linkableWorkouts: null,
      })),
    ),
    loads: (await rider.call('getFitness')).days,
    curve: await rider.call('getPowerCurve', { query: { period: 'all' } }),
    records: (await rider.call('getRecords')).records,
  };
  return JSON.parse(JSON.stringify(figures), (key, value) => (/^id$|Id$/.test(key) ? Boolean(value) : value));
}

async function forgetDerivedFigures(scope: RiderScope) {
  const { tx, riderId } = scope;
  for (const table of [dailyLoads, records, allTimeCurves])
    await tx.delete(table).where(eq(table.userId, riderId));
  const blanked = await tx
    .update(rides)
    .set({ tss: 0, plannedWorkoutId: null, score: null })
    .where(eq(rides.userId, riderId))
    .returning();
  for (const { id } of blanked) await recount(scope, [id]);
}

test('rides delivered twice in any order, with one withdrawn, give the figures of one batch and of a fresh recomputation', async () => {
  await fc.assert(
    fc.asyncProperty(deliveries, async ({ copies: [withdrawn, ...kept], twiceOver }) => {
      const [orderly, chaotic] = [await riderWithWorkouts(), await riderWithWorkouts()];
      await orderly.sync(async (scope) => {
        for (const copy of kept) await storeRide(scope, copy);
      });
      for (const copy of twiceOver) await chaotic.sync((scope) => storeRide(scope, copy));
      await chaotic.sync((scope) => removeCopies(scope, withdrawn.provider, [withdrawn.externalId]));

      const expected = await figuresOf(orderly);
      expect(await figuresOf(chaotic)).toEqual(expected);
      await chaotic.sync(forgetDerivedFigures);
      expect(await figuresOf(chaotic)).toEqual(expected);
    }),
    { numRuns: 4, endOnFailure: true },
  );
}, 120_000);
