import { beforeAll, expect, it } from 'vitest';

import { users } from '@/server/db/schema/users';
import { apiClient } from '@/test/server/api-client';
import { type SourceServer, startSourceServer } from '@/test/server/sources';

import { DEMO_LOGIN } from '../demo-login';
import { seedDemoRider } from '../demo-rider';

let server: SourceServer;
let demo: ReturnType<typeof apiClient>;
beforeAll(async () => {
  server = await startSourceServer();
  await seedDemoRider(server);
  await server.drain();
  demo = apiClient(server.api, (await server.stranger.call('logIn', { body: DEMO_LOGIN })).token);
  return server.close;
});

it('is weeks into an event plan, with scores and a key workout that was missed and made up', async () => {
  const { goal, workouts } = await demo.call('getPlan');

  expect(goal).toMatchObject({ kind: 'event' });
  expect(workouts.filter(({ status }) => status === 'done').length).toBeGreaterThan(15);
  expect(workouts).toContainEqual(
    expect.objectContaining({ isKey: true, status: 'missed', madeUpOn: expect.any(String) }),
  );
});

it('has settled fitness, an FTP history, a fresh record and a working link', async () => {
  const today = await demo.call('getToday');

  expect(today).toMatchObject({ fitness: { isCalibrating: false }, subscription: { state: 'active' } });
  expect(today.celebrations).toContainEqual(expect.objectContaining({ kind: 'records' }));
  expect((await demo.call('getThresholds')).entries.filter(({ kind }) => kind === 'ftp')).toHaveLength(4);
  expect((await demo.call('getConnections')).connections[0]).toMatchObject({
    status: 'linked',
    history: { status: 'done' },
  });
});

it('has an FTP estimate, a course with its climbs, and a B race', async () => {
  expect((await demo.call('getAbility')).estimatedFtpW).toBeGreaterThan(200);
  expect((await demo.call('getEvents')).events).toMatchObject([
    { priority: 'B' },
    { priority: 'A', pacing: { climbs: [{}, {}, {}] } },
  ]);
});

it('has earned a level in most zones', async () => {
  const { levels } = await demo.call('getAbility');

  expect(levels.filter(({ isAssumed }) => !isAssumed).length).toBeGreaterThan(3);
});

it('is forecast to reach the event fitter than today', async () => {
  const { days, forecast } = await demo.call('getFitness', { query: { range: '3m' } });

  expect(forecast[forecast.length - 1].ctl).toBeGreaterThan(days[days.length - 1].ctl);
});

it('is seeded only once', async () => {
  await seedDemoRider(server);

  expect(await server.ctx.db.$count(users)).toBe(1);
});
