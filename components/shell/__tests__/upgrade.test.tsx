// Everything stored here is in the form that version 1.0 wrote.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { Backend } from '@/test/app/backend';
import { storedOnDevice } from '@/test/app/device-storage';
import { press, see } from '@/test/app/gestures';
import { renderApp, restartApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { aNewAccount, RIDER_ID } from '@/test/builders/account';
import { aWorkout, idOf } from '@/test/builders/training';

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

test('the rider is still signed in with their account and unsent skip, and an outdated Today is fetched again', async () => {
  const marks = { [idOf(71)]: 'seen' };
  await store({
    [`action:${SKIP.actionId}`]: SKIP,
    [`cache:${RIDER_ID}`]: cacheOf(
      [['getAccount'], ACCOUNT],
      [['getToday'], { date: '2027-05-13', workouts: [{ id: idOf(1), steps: [{ sec: 600 }] }] }],
      [['remembered', 'celebration-marks'], marks],
    ),
  });
  const backend = new Backend();
  backend.goOffline();
  await renderApp('/', { backend, signIn: false });
  await see('This needs a connection');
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
