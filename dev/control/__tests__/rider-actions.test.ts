import { beforeAll, expect, it } from 'vitest';

import { type SourceServer, startSourceServer } from '@/test/server/sources';

import { actAsRider, type RiderAction } from '../rider-actions';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer();
  return server.close;
});

it("links a rider, rides the day's workout, sets a record, deletes it and revokes the link", async () => {
  const rider = await server.onboard();
  const [workout] = (await rider.call('getPlan')).workouts;
  await server.travelTo(`${workout.date}T12:00:00Z`);
  async function todayAfter(action: RiderAction['action']) {
    await actAsRider(server, { action, email: rider.email, provider: 'wahoo', style: 'exact' });
    await server.drain();
    return rider.call('getToday');
  }

  expect((await todayAfter('ride')).latestRide).toMatchObject({ score: { total: 100 } });
  expect((await todayAfter('record')).celebrations).toMatchObject([{ kind: 'records' }]);
  expect((await todayAfter('delete-ride')).celebrations).toEqual([]);
  expect((await todayAfter('revoke')).reconnect).toEqual(['wahoo']);
});

it('refuses an unknown rider', async () => {
  await expect(
    actAsRider(server, { action: 'link', email: 'nobody@example.com', style: 'exact' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
