import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining, type TrainingRider } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

const LAST_MONTH = '2027-02-01T09:00Z';
const YESTERDAY = '2027-02-28T09:00Z';
const THIS_MORNING = '2027-03-01T06:00Z';

const effort = (start: string, power: number) => rideAt(start, [{ sec: 1200, power }]);
const bannersOf = async (rider: TrainingRider) => (await rider.call('getRecords')).celebrations;

async function riderWithRecord() {
  const rider = await riderInTraining(server);
  await rider.deliver(
    rideAt(LAST_MONTH, [
      { sec: 300, power: 400 },
      { sec: 900, power: 240 },
    ]),
  );
  return rider;
}

describe('a record', () => {
  test('waits for its celebration on Today until the rider is well', async () => {
    const rider = await riderWithRecord();
    await rider.ride(effort(THIS_MORNING, 300));
    await rider.call('addTimeOff', { body: { kind: 'ill', from: '2027-03-01', to: '2027-03-02' } });
    expect((await rider.call('getToday')).celebrations).toEqual([]);
    server.setNow('2027-03-03T12:00:00Z');
    expect((await rider.call('getToday')).celebrations).toContainEqual(
      expect.objectContaining({ kind: 'records' }),
    );
  });

  test('is saved with its gain and pushed once, however often its ride is delivered', async () => {
    const rider = await riderWithRecord();
    const ride = await rider.ride(effort(THIS_MORNING, 300));
    await rider.deliver(effort(THIS_MORNING, 300));
    await server.hurry();

    const record = {
      metric: 'p20m',
      value: 300,
      previousValue: 280,
      rideId: ride.id,
      setAt: '2027-03-01',
      isNew: true,
    };
    expect((await rider.call('getRecords')).records).toContainEqual(expect.objectContaining(record));
    expect(ride.records).toMatchObject([record]);
    expect(await rider.listRides()).toMatchObject([{ hasRecord: true }, { hasRecord: false }]);
    expect(rider.pushes()).toMatchObject([{ body: '20 min power: 300 W', data: { rideId: ride.id } }]);
  });

  test('shows its banner and sends no push when notifications are off', async () => {
    const rider = await riderWithRecord();
    await rider.call('changeProfile', { body: { notificationsOn: false } });
    const ride = await rider.ride(effort(THIS_MORNING, 300));
    expect(ride.celebration).toMatchObject({ kind: 'records', isSeen: false, records: [{ value: 300 }] });
    expect(rider.pushes()).toEqual([]);
  });

  test('is quiet as a baseline, even once weaker history arrives', async () => {
    const rider = await riderInTraining(server);
    expect(await rider.ride(effort(THIS_MORNING, 300))).toMatchObject({ records: [], celebration: null });
    await rider.deliver(effort(LAST_MONTH, 200));
    expect([rider.pushes(), await bannersOf(rider)]).toEqual([[], []]);
  });

  test('is news when its ride arrives after a later, weaker first ride, until that one is deleted', async () => {
    const rider = await riderInTraining(server);
    const weaker = await rider.ride(effort(THIS_MORNING, 280));
    const { id } = await rider.ride(effort(YESTERDAY, 300));
    await rider.deliver(effort('2027-02-28T15:00Z', 200));
    expect((await rider.readRide(id)).records.at(-1)).toMatchObject({ value: 300, previousValue: 280 });
    expect(rider.pushes()).toMatchObject([{ data: { rideId: id } }]);

    await rider.call('deleteRide', { params: { id: weaker.id } });
    expect((await rider.readRide(id)).records).toEqual([]);
  });

  test('is quiet when its ride is over 48 hours old', async () => {
    const rider = await riderWithRecord();
    expect(await rider.ride(effort('2027-02-27T07:59Z', 300))).toMatchObject({
      hasRecord: true,
      celebration: null,
    });
    expect(rider.pushes()).toEqual([]);
  });

  test('is quiet when a later ride has beaten it before it arrives, and keeps its badge', async () => {
    const rider = await riderWithRecord();
    const later = await rider.ride(effort(THIS_MORNING, 300));
    const earlier = await rider.ride(effort(YESTERDAY, 290));
    expect(earlier.records).toMatchObject([{ value: 290, previousValue: 280 }]);
    expect((await rider.readRide(later.id)).records).toEqual([{ ...later.records[0], previousValue: 290 }]);
    expect(rider.pushes()).toHaveLength(1);
  });

  test("is pushed when only the ride's second copy has power", async () => {
    const rider = await riderWithRecord();
    await rider.deliver(rideAt(THIS_MORNING, [{ sec: 1200, hr: 170 }]), 'strava');
    await rider.deliver(effort(THIS_MORNING, 300));
    expect(rider.pushes()).toHaveLength(1);
  });
});

describe('a banner', () => {
  test('plays once, stays until dismissed, and belongs to its rider alone', async () => {
    const [rider, other] = [await riderWithRecord(), await riderInTraining(server)];
    const ride = await rider.ride(effort(THIS_MORNING, 300));
    const mark = (who: TrainingRider, state: 'seen' | 'dismissed') =>
      who.call('markCelebration', { params: { id: ride.celebration!.id }, body: { state } });

    await expect(mark(other, 'dismissed')).rejects.toMatchObject({ code: 'not_found' });
    await mark(rider, 'seen');
    expect(await bannersOf(rider)).toMatchObject([{ rideId: ride.id, isSeen: true }]);
    await mark(rider, 'dismissed');
    await mark(rider, 'seen');
    expect(await bannersOf(rider)).toEqual([]);
  });

  test('for a record comes before the others of its day', async () => {
    const rider = await riderInTraining(server);
    await rider.deliver(effort('2027-01-01T09:00Z', 200));
    await rider.deliver(effort(THIS_MORNING, 400));
    expect(await bannersOf(rider)).toMatchObject([{ kind: 'records' }, { kind: 'fitness_high' }]);
  });

  test('goes by itself after a week', async () => {
    const rider = await riderWithRecord();
    await rider.deliver(effort(THIS_MORNING, 300));
    server.setNow('2027-03-08T08:00Z');
    const { records, celebrations } = await rider.call('getRecords');
    expect([celebrations, records.filter(({ isNew }) => isNew)]).toEqual([[], []]);
  });

  test('marks a completed week once, and goes if the week comes undone', async () => {
    const rider = await riderInTraining(server);
    const [byHand] = [await rider.plan('2027-03-01', 20), await rider.plan('2027-03-01', 60)];
    await rider.call('completeWorkout', { params: { id: byHand }, body: { actionId: randomUUID() } });
    expect(await bannersOf(rider)).toEqual([]);

    const { id } = await rider.ride(hourAt(THIS_MORNING, 175));
    await rider.deliver(hourAt(THIS_MORNING, 175), 'strava');
    expect(await bannersOf(rider)).toMatchObject([
      { kind: 'week_completed', monday: '2027-03-01', workouts: 2 },
    ]);

    await rider.call('deleteRide', { params: { id } });
    expect(await bannersOf(rider)).toEqual([]);
  });

  test('marks no week in which a workout was barely begun', async () => {
    const rider = await riderInTraining(server);
    const workoutId = await rider.plan('2027-03-01', 60);
    const { id } = await rider.call('logRide', {
      body: { actionId: randomUUID(), date: '2027-03-01', minutes: 2, feel: 1, workoutId },
    });
    expect(await bannersOf(rider)).toEqual([]);
    await rider.call('editRide', { params: { id }, body: { minutes: 50 } });
    expect(await bannersOf(rider)).toMatchObject([{ kind: 'week_completed' }]);
  });

  test('marks a fitness high by heart rate, not again the next day, and goes with its ride', async () => {
    const rider = await riderInTraining(server);
    await rider.deliver(rideAt('2027-01-01T09:00Z', [{ sec: 1800, hr: 140 }]));
    const { id } = await rider.ride(rideAt(YESTERDAY, [{ sec: 3600, hr: 160 }]));
    await rider.deliver(rideAt(THIS_MORNING, [{ sec: 3600, hr: 160 }]));
    expect(await bannersOf(rider)).toMatchObject([{ kind: 'fitness_high', ctl: 3 }]);

    await rider.call('deleteRide', { params: { id } });
    expect(await bannersOf(rider)).toEqual([]);
  });
});
