import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining, type TrainingRider } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { TRIAL_DAYS: '120' } });
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

const tssOf = async (rider: TrainingRider) => (await rider.listRides()).map(({ tss }) => Math.round(tss));
const entriesOf = async (rider: TrainingRider) => (await rider.call('getThresholds')).entries;
const ftpOf = async (rider: TrainingRider) => (await rider.call('getAccount')).profile?.ftpW;
const powerRider = () => riderInTraining(server, { profile: { thresholdHr: null } });

describe('a threshold entry', () => {
  test('changes rides from its date on, and leaves earlier load alone', async () => {
    server.setNow('2027-02-01T12:00Z');
    const rider = await powerRider();
    server.setNow('2027-03-02T12:00Z');
    await rider.deliver(hourAt('2027-02-01T09:00Z', 250));
    await rider.deliver(hourAt('2027-03-02T09:00Z', 250));
    const february = async () => (await rider.call('getFitness')).days.filter(({ date }) => date < '2027-03');
    const before = await february();

    await rider.call('addThreshold', { body: { kind: 'ftp', value: '275 W', effectiveDate: '2027-03-01' } });
    expect(await tssOf(rider)).toEqual([83, 100]);
    expect(await february()).toEqual(before);
    expect((await rider.call('getFitness')).days.at(-1)?.tss).toBeCloseTo(82.6, 1);
    expect(await ftpOf(rider)).toBe(275);
  });

  test('made twice on the day of onboarding is added once, and imported history follows it', async () => {
    const rider = await powerRider();
    await rider.deliver(hourAt('2027-02-01T09:00Z', 250));
    await Promise.all([1, 2].map(() => rider.call('addThreshold', { body: { kind: 'ftp', value: 275 } })));
    expect(await entriesOf(rider)).toMatchObject([{ value: 275 }, { value: 250 }]);
    expect(await tssOf(rider)).toEqual([83]);
    expect((await rider.call('getFitness')).days.find(({ tss }) => tss > 0)?.ctl).toBeCloseTo(82.6 / 42, 2);
  });

  test('that corrects a mistake also corrects the fitness that the plan took from imported rides', async () => {
    const rider = await riderInTraining(server, { profile: { ftpW: 125 } });
    for (const day of ['01', '05', '09', '13', '17', '21', '25'])
      await rider.deliver(hourAt(`2027-02-${day}T09:00Z`, 200));
    const mistaken = (await rider.call('getPlan')).assumedCtl;
    await rider.call('addThreshold', { body: { kind: 'ftp', value: 250 } });
    expect((await rider.call('getPlan')).assumedCtl).toBeCloseTo(mistaken / 4);
  });

  test('recomputes the TSS of its rides when it is added, corrected or deleted, and never their score', async () => {
    const rider = await powerRider();
    await rider.plan('2027-03-01');
    const { id: rideId, score } = await rider.ride(hourAt('2027-03-01T06:00Z', 175));
    await rider.call('addThreshold', { body: { kind: 'ftp', value: 280 } });
    const [{ id }] = await entriesOf(rider);
    expect(await tssOf(rider)).toEqual([39]);

    await rider.call('correctThreshold', { params: { id }, body: { kind: 'ftp', value: 200 } });
    await rider.call('editRide', { params: { id: rideId }, body: { name: 'Worked out again' } });
    expect(await rider.readRide(rideId)).toMatchObject({
      tss: expect.closeTo(76.6, 1),
      score: { ...score, total: 100 },
    });
    await rider.call('deleteThreshold', { params: { id } });
    expect([await tssOf(rider), await ftpOf(rider)]).toEqual([[49], 250]);
  });

  test('reaches a workout that comes back when its ride is deleted, as shown and as scored', async () => {
    const rider = await powerRider();
    const id = await rider.plan('2027-03-01');
    const first = await rider.ride(hourAt('2027-03-01T04:00Z', 175));
    await rider.call('addThreshold', { body: { kind: 'ftp', value: 300 } });
    await rider.call('deleteRide', { params: { id: first.id } });

    expect(await rider.call('getWorkout', { params: { id } })).toMatchObject({ calibration: { ftpW: 300 } });
    expect((await rider.ride(hourAt('2027-03-01T06:00Z', 210))).score?.total).toBe(100);
  });

  test('scores the rides that lacked it: the last four weeks at once, and earlier ones in the background', async () => {
    const rider = await powerRider();
    for (const date of ['2026-11-01', '2027-02-01', '2027-02-02', '2027-03-01']) {
      await rider.plan(date);
      await rider.deliver(rideAt(`${date}T06:00Z`, [{ sec: 3600, hr: 136 }]));
    }
    const totals = async () => (await rider.listRides()).map(({ score }) => score?.total);

    await rider.call('addThreshold', { body: { kind: 'threshold_hr', value: 160 } });
    expect(await totals()).toEqual([100, 100, undefined, undefined]);
    await server.drain();
    expect(await totals()).toEqual([100, 100, 100, 100]);
  });

  test('gives load to earlier rides that had none when it is the first of its kind', async () => {
    const rider = await powerRider();
    expect(await rider.ride(rideAt('2027-01-10T09:00Z', [{ sec: 3600, hr: 144 }]))).toMatchObject({
      tss: 0,
      tssBasis: 'none',
    });
    await rider.call('addThreshold', { body: { kind: 'threshold_hr', value: 160 } });
    expect(await rider.listRides()).toMatchObject([{ tss: 81, tssBasis: 'hr' }]);
  });

  test("is left as it was by a change that is dated ahead, impossible, someone else's or would leave none", async () => {
    const [rider, other] = [await powerRider(), await powerRider()];
    const before = await entriesOf(rider);
    const params = { id: before[0].id };
    const replies = await Promise.all([
      rider.send('addThreshold', { body: { kind: 'ftp', value: 260, effectiveDate: '2027-03-02' } }),
      rider.send('addThreshold', { body: { kind: 'threshold_hr', value: 180 } }),
      rider.send('correctThreshold', { params, body: { kind: 'threshold_hr', value: 160 } }),
      other.send('correctThreshold', { params, body: { kind: 'ftp', value: 100 } }),
      rider.send('deleteThreshold', { params }),
    ]);
    const reasons = ['future', 'below your maximum', "can't change between", "doesn't exist", 'needs an FTP'];
    expect(replies.map((reply) => reply.json().message)).toEqual(
      reasons.map((reason) => expect.stringContaining(reason)),
    );
    expect(await entriesOf(rider)).toEqual(before);
  });
});

describe('a detected FTP', () => {
  const effort = (date: string, power: number) => rideAt(`${date}T06:00Z`, [{ sec: 1200, power }]);
  const detectedOf = async (rider: TrainingRider) => (await rider.call('getFitness')).detectedFtp;

  test('needs 95% of a best 20 minutes in the last 90 days to beat the FTP', async () => {
    const rider = await powerRider();
    await rider.deliver(effort('2026-12-01', 400));
    await rider.deliver(effort('2027-02-20', 263));
    expect(await detectedOf(rider)).toBeNull();
    const ride = await rider.ride(effort('2026-12-02', 300));
    expect(await detectedOf(rider)).toEqual({ watts: 285, rideId: ride.id, date: '2026-12-02' });
  });

  test('becomes an entry when accepted, also for a rider who had no FTP, but only at the value offered', async () => {
    const rider = await riderInTraining(server, { profile: { ftpW: null } });
    await rider.deliver(effort('2027-02-20', 300));
    await expect(
      rider.call('answerDetectedFtp', { body: { watts: 400, accept: true } }),
    ).rejects.toMatchObject({ code: 'no_longer_applies' });
    await rider.call('answerDetectedFtp', { body: { watts: 285, accept: true } });

    expect((await entriesOf(rider))[0]).toMatchObject({
      value: 285,
      source: 'detected',
      effectiveDate: '2027-03-01',
    });
    expect([await ftpOf(rider), await detectedOf(rider)]).toEqual([285, null]);
  });

  test('stays declined until a higher value appears', async () => {
    const rider = await powerRider();
    await rider.deliver(effort('2026-12-05', 300));
    await rider.call('answerDetectedFtp', { body: { watts: 285, accept: false } });
    server.setNow('2027-04-01T08:00Z');
    await rider.deliver(effort('2027-03-20', 300));
    expect([await ftpOf(rider), await detectedOf(rider)]).toEqual([250, null]);
    await rider.deliver(effort('2027-03-21', 301));
    expect(await detectedOf(rider)).toMatchObject({ watts: 286 });
  });

  test("no longer hides lower values once the declined ride's power is excluded", async () => {
    const rider = await powerRider();
    await rider.deliver(effort('2027-02-20', 300));
    const { id } = await rider.ride(effort('2027-02-21', 600));
    await rider.call('answerDetectedFtp', { body: { watts: 570, accept: false } });
    await rider.call('excludeRidePower', { params: { id }, body: { isExcluded: true } });
    expect(await detectedOf(rider)).toMatchObject({ watts: 285 });
  });
});
