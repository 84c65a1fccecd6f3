import { afterAll, beforeAll, expect, test } from 'vitest';

import { onboardingAnswers } from '@/test/builders/onboarding';
import { startTestServer, type TestServer } from '@/test/server/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('onboarding saves the answers as typed, and starts the trial and the plan', async () => {
  const rider = await server.onboard({
    profile: { weightKg: '72,5', thresholdHr: '', timeZone: 'Pacific/Honolulu' },
  });
  expect(await rider.call('getAccount')).toMatchObject({
    today: '2027-02-28',
    profile: { weightKg: 72.5, ftpW: 250, thresholdHr: null },
    goal: { kind: 'focus', focus: 'ftp' },
    subscription: { state: 'trial', daysLeft: 14 },
  });
  expect(await rider.call('getToday')).toMatchObject({
    date: '2027-02-28',
    plan: { status: 'active' },
    latestRide: null,
  });
});

test('an event too near is refused whole, so that the rider can answer again', async () => {
  const rider = await server.signUp();
  const goal = { kind: 'event', eventName: 'Hill climb', eventDate: '2027-03-28', eventType: 'race' };
  await expect(rider.call('onboard', { body: onboardingAnswers({ goal }) })).rejects.toMatchObject({
    status: 400,
    message: 'The event must be from 4 to 52 weeks ahead.',
  });
  expect(await rider.call('getAccount')).toMatchObject({
    profile: null,
    subscription: null,
    availability: [],
  });

  const later = { ...goal, eventDate: '2027-03-29' };
  expect(await rider.call('onboard', { body: onboardingAnswers({ goal: later }) })).toMatchObject({
    goal: later,
  });
});

test('a profile change touches only the fields given, and keeps threshold under maximum', async () => {
  const rider = await server.onboard();
  const { profile } = await rider.call('getAccount');
  expect((await rider.call('changeProfile', { body: { units: 'imperial' } })).profile).toEqual({
    ...profile,
    units: 'imperial',
  });
  await expect(rider.call('changeProfile', { body: { maxHr: 155 } })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('155 bpm'),
  });
});

test('estimates follow the answers behind them, until the rider gives a figure of their own', async () => {
  const rider = await server.onboard({
    profile: {
      weightKg: 180,
      level: 'beginner',
      ftpW: 360,
      isFtpEstimated: true,
      isThresholdHrEstimated: true,
    },
  });
  const change = (body) => rider.call('changeProfile', { body });
  expect(await change({ weightKg: 81.65, maxHr: 150 })).toMatchObject({
    profile: { ftpW: 163, thresholdHr: 134 },
    estimated: ['ftp', 'threshold_hr'],
  });
  expect((await rider.call('getPlan')).workouts[0].calibration.ftpW).toBe(163);

  await rider.call('addThreshold', { body: { kind: 'ftp', value: 200 } });
  expect(await change({ level: 'advanced' })).toMatchObject({
    profile: { ftpW: 200 },
    estimated: ['threshold_hr'],
  });
});

test('training by feel ends with a first FTP', async () => {
  const rider = await server.onboard({
    profile: { ftpW: null, isThresholdHrEstimated: true, isByFeel: true },
  });
  expect((await rider.call('getAccount')).profile.isByFeel).toBe(true);

  await rider.call('addThreshold', { body: { kind: 'ftp', value: 200 } });
  expect((await rider.call('getAccount')).profile.isByFeel).toBe(false);
  await expect(rider.call('changeProfile', { body: { isByFeel: true } })).rejects.toMatchObject({
    status: 400,
  });
});
