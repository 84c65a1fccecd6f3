// Everything stored here is in the form that version 1.0 wrote.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { Backend } from '@/test/app/backend';
import { storedOnDevice } from '@/test/app/device-storage';
import { press, see } from '@/test/app/gestures';
import { renderApp, restartApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { aNewAccount, RIDER_ID } from '@/test/builders/account';
import { aToday, aWorkout, idOf } from '@/test/builders/training';

const ACCOUNT = {
  id: RIDER_ID,
  email: 'rider@example.com',
  today: '2027-05-13',
  profile: {
    weightKg: 68,
    level: 'advanced',
    timeZone: 'Europe/London',
    units: 'metric',
    ftpW: 250,
    thresholdHr: null,
    maxHr: null,
    personaId: 'data',
    notificationsOn: true,
  },
  availability: [{ weekday: 4, minutes: 75, isGroupRide: false }],
  goal: { kind: 'focus', focus: 'ftp' },
  subscription: { state: 'trial', trialEndsAt: '2027-05-23T12:00:00.000Z', renewsAt: null, daysLeft: 10 },
};
const PCTS = [
  [45, 65],
  [95, 100],
  [40, 55],
  [95, 100],
  [40, 55],
];
const WORKOUT = {
  id: idOf(1),
  date: '2027-05-13',
  title: 'Threshold 2 × 10',
  family: 'threshold',
  intervals: PCTS.map(([targetLowPct, targetHighPct]) => ({
    sec: 600,
    targetLowPct,
    targetHighPct,
    basis: 'power',
  })),
  steps: PCTS.map(([lowPct, highPct]) => ({ sec: 600, lowPct, highPct })),
  calibration: { ftpW: 250, thresholdHr: null, maxHr: null, factor: 1 },
  plannedTss: 52,
  plannedSec: 3000,
  note: 'Hold it steady.',
  isKey: true,
  isTest: false,
  status: 'planned',
  skipReason: null,
  movedFrom: null,
  madeUpOn: null,
  ride: null,
};
const HEAD = {
  status: 'active',
  failure: null,
  isInForce: true,
  start: '2027-05-10',
  end: '2027-05-16',
  version: 1,
  goal: ACCOUNT.goal,
  personaId: 'data',
};
const PLAN = {
  ...HEAD,
  writtenBy: 'built_in',
  assumedCtl: 40,
  completedTss: 0,
  plannedTss: 104,
  tradeOffs: [],
  timeOff: [],
  weeks: [{ monday: '2027-05-10', phase: 'base', isRecovery: false, plannedTss: 104, completedTss: 0 }],
  workouts: [WORKOUT, { ...WORKOUT, id: idOf(2), date: '2027-05-15', title: 'Endurance' }],
};
const TODAY = {
  date: '2027-05-13',
  plan: HEAD,
  planSummary: null,
  workouts: [WORKOUT],
  nextWorkout: PLAN.workouts[1],
  timeOff: null,
  latestChange: null,
  offers: [{ kind: 'rebuild', title: 'Rebuild your plan?', reason: 'You are behind it.' }],
  fitness: aToday().fitness,
  latestRide: null,
  detectedFtp: null,
  celebrations: [],
  reconnect: [],
  subscription: ACCOUNT.subscription,
};
const SKIP = {
  kind: 'skip',
  reason: 'Rain',
  actionId: idOf(70),
  place: 1,
  riderId: RIDER_ID,
  workoutId: idOf(2),
  workoutTitle: 'Endurance',
};

function cacheOf(...replies: [queryKey: unknown[], data: unknown][]) {
  const queries = replies.map(([queryKey, data]) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data, dataUpdatedAt: 1, status: 'success', fetchStatus: 'idle', error: null },
  }));
  return { buster: '1.0.0', timestamp: 1, clientState: { queries, mutations: [] } };
}

async function store(values: Record<string, unknown>) {
  await setItemAsync('device-credential', 'from 1.0');
  await AsyncStorage.setItem('rider-id', RIDER_ID);
  for (const [key, value] of Object.entries(values)) await AsyncStorage.setItem(key, JSON.stringify(value));
}

test('offline after the update, the rider still has their account, Today, plan, swaps and unsent skip', async () => {
  jest.useFakeTimers({ now: new Date('2027-05-13T12:00') });
  const marks = { [idOf(71)]: 'seen' };
  await store({
    [`action:${SKIP.actionId}`]: SKIP,
    [`cache:${RIDER_ID}`]: cacheOf(
      [['getAccount'], ACCOUNT],
      [['getToday'], TODAY],
      [['getPlan'], PLAN],
      [
        ['getUpcomingAlternatives'],
        {
          workouts: [
            { workoutId: WORKOUT.id, alternatives: [{ ...WORKOUT, id: 'tempo-0', title: 'Tempo 3 × 8' }] },
          ],
        },
      ],
      [['remembered', 'celebration-marks'], marks],
    ),
  });
  const backend = new Backend();
  backend.goOffline();
  await renderApp('/', { backend, signIn: false });
  await see('Offline', WORKOUT.title);
  await press('Swap');
  await see('Tempo 3 × 8');
  await restartApp('/plan', { backend });
  await see(WORKOUT.title, 'Waiting to sync');
  await restartApp(`/workouts/${WORKOUT.id}`, { backend });
  await see(WORKOUT.note, 'Warm-up');
  await restartApp('/settings', { backend });
  await see('68 kg · Advanced');
  expect(await storedOnDevice()).toContain(JSON.stringify(marks));
  expect(await AsyncStorage.getItem(`cache:${RIDER_ID}`)).toBeNull();

  backend.recover();
  await restartApp('/', { backend });
  await see(aWorkout().title);
  expect(backend.calls('renewSession')[0].body).toEqual({ deviceCredential: 'from 1.0' });
  expect(backend.calls('skipWorkout')).toMatchObject([{ body: { actionId: SKIP.actionId, reason: 'Rain' } }]);
});

test('onboarding carries on from its last step, and an estimate that had gone stale is put right', async () => {
  const { availability, goal, profile } = ACCOUNT;
  const estimated = {
    weightKg: '180',
    units: 'imperial',
    level: 'beginner',
    ftpW: '360',
    isFtpEstimated: true,
  };
  const answers = {
    profile: { ...estimated, timeZone: profile.timeZone },
    availability,
    goal,
    personaId: 'data',
  };
  await store({ [`onboarding:${RIDER_ID}`]: { step: 3, answers } });
  const backend = new Backend(accountReplies(aNewAccount()));
  await renderApp('/', { backend, signIn: false });
  await press('Build my plan');

  expect(backend.calls('onboard')[0].body).toMatchObject({ profile: { weightKg: 81.65, ftpW: 163 }, goal });
});
