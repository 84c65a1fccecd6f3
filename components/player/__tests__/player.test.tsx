import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Workout } from '@/contract/workouts';
import type { Switches } from '@/dev/device/switches';
import { createFastClock } from '@/dev/sensors/fast-clock';
import { createSimulatedBluetooth } from '@/dev/sensors/simulated-bluetooth';
import { addAction } from '@/lib/offline/action-queue';
import { closePlayer } from '@/lib/player/open-player';
import { type Bluetooth, BluetoothError } from '@/lib/sensors/bluetooth';
import { Backend } from '@/test/app/backend';
import { storedOnDevice } from '@/test/app/device-storage';
import { fillIn, press, see } from '@/test/app/gestures';
import { passTime, renderApp } from '@/test/app/render-app';
import { anAccount, aSession, aSubscription } from '@/test/builders/account';
import { stepAt } from '@/test/builders/player';
import { anActionResult, aToday, aWorkout } from '@/test/builders/training';

jest.mock('expo-audio', () => ({
  useAudioPlayer: () => ({ isLoaded: true, seekTo: async () => {}, play() {} }),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const EFFORT = stepAt('effort', 600, 100, { cue: 'Settle in.' });
const STEPS = [
  stepAt('warm_up', 120, 60),
  EFFORT,
  stepAt('recovery', 300, 50),
  EFFORT,
  stepAt('cool_down', 180, 50),
];
const WORKOUT = aWorkout({ title: 'Threshold 2 × 10', steps: STEPS });

function simulated(trainer: Switches['trainer'] = 'steady') {
  return createSimulatedBluetooth(createFastClock({ speed: 1 }), { trainer });
}

async function openSensors(bluetooth: Bluetooth | null = null, workout: Workout = WORKOUT) {
  const backend = new Backend({ getToday: aToday({ workouts: [workout] }) });
  await renderApp('/', { backend, bluetooth });
  await press(`Start ${workout.title}`);
  return backend;
}

async function startTimer() {
  const backend = await openSensors();
  await press('Start without sensors');
  return backend;
}

async function pair(kind: string, device: string) {
  await press(`Pair a ${kind}`);
  await press(device);
  await passTime(2000);
}

/** As in a pocket: the clock moves on, and no timer fires meanwhile. */
async function sleepFor(sec: number) {
  jest.setSystemTime(Date.now() + 1000 * (sec - 1));
  await passTime(1000);
}

async function finishEarly() {
  await press('End the ride');
  await press('Finish and save');
  await passTime(500);
}

it('guides a rider with no sensors by the clock, and holds the ride until there is a connection', async () => {
  const backend = await startTimer();
  backend.goOffline();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await sleepFor(116);
  for (let sec = 0; sec < 5; sec++) await passTime(1000);
  await see('Effort 1 of 2', '8', 'Target 238–263 W', 'Settle in.');
  expect(jest.mocked(impactAsync).mock.calls.flat()).toEqual(['light', 'light', 'light', 'heavy']);

  await sleepFor(5 * 3600);
  await see('Workout complete', '30:00 ridden');
  await press('Finish');
  await see('Your ride is safe on this device');
  await press('Hard', 'radio');
  expect(deactivateKeepAwake).toHaveBeenCalled();

  backend.recover();
  await passTime(20_000);
  await see('Your ride');
  expect(backend.calls('saveRide')).toMatchObject([{ query: { workoutId: WORKOUT.id, feel: 3 } }]);
  expect(await storedOnDevice()).not.toMatch(/^ride:/m);
});

it('pauses, extends, skips and trims, and takes a clock set back in its stride', async () => {
  await startTimer();
  await sleepFor(30);
  await press('Pause');
  await sleepFor(600);
  await press('Resume');
  await sleepFor(-3600);
  await passTime(500);
  await press('+1 min to this step');
  await see('2:29 left');
  await press('Skip step');
  await press('Easier');
  await see('10:00 left', 'Target 233–258 W', '0:31 ridden');
});

it('offers a killed ride at the next launch, at most 5 s short', async () => {
  const backend = await startTimer();
  await sleepFor(400);
  await passTime(4000);
  screen.unmount();
  closePlayer();

  await renderApp('/', { backend, signIn: false });
  await see('Resume your ride?', 'Threshold 2 × 10 · 6:40 ridden');
  await press('Save or discard it');
  await press('Finish and save');
  await see('Your ride');
  expect(backend.calls('saveRide')).toHaveLength(1);
});

it('rides on through a 401, and sends the ride when its rider is back', async () => {
  const backend = await startTimer();
  backend.fail('all', 'signed_out');
  await sleepFor(90);
  await passTime(11_000);
  await finishEarly();
  await see('Your ride is safe on this device. Sign in to send it.');

  backend.recover();
  await fillIn('Email', 'rider@example.com');
  await fillIn('Password', 'a long password');
  await press('Sign in');
  await passTime(1000);
  expect(backend.calls('saveRide')).toHaveLength(1);
});

it("rides on through a replan and the trial's end", async () => {
  const backend = await startTimer();
  backend.answer('getToday', aToday({ workouts: [] }));
  await passTime(11_000);
  backend.answer('getAccount', anAccount({ subscription: aSubscription({ state: 'expired' }) }));
  backend.fail('getToday', 'subscription_required');
  await sleepFor(60);
  await passTime(11_000);
  await finishEarly();
  await see('Your ride is saved');
  expect(backend.calls('saveRide')).toMatchObject([{ query: { workoutId: WORKOUT.id } }]);
});

it('sends a swap that was made offline before the ride', async () => {
  const backend = await startTimer();
  backend.goOffline();
  const input = { params: { id: WORKOUT.id }, body: { alternativeId: 'endurance:60:0' } };
  await act(() => addAction({ route: 'swapWorkout', input, refusal: '' }, { riderId: aSession().riderId }));
  await sleepFor(90);
  await finishEarly();

  backend.recover();
  backend.delay('swapWorkout', 2000);
  let ridesBeforeSwap;
  backend.answer('swapWorkout', () => {
    ridesBeforeSwap = backend.calls('saveRide').length;
    return anActionResult();
  });
  await passTime(20_000);
  expect([ridesBeforeSwap, backend.calls('saveRide').length]).toEqual([0, 1]);
});

it('says when storage is full, and still sends the ride', async () => {
  const backend = await startTimer();
  const write = jest.mocked(AsyncStorage.setItem);
  const working = write.getMockImplementation();
  write.mockImplementation(async (key, value) =>
    key.startsWith('ride:') ? Promise.reject(new Error('Full')) : working?.(key, value),
  );
  await sleepFor(90);
  await see(/storage is full/);
  await finishEarly();
  write.mockImplementation(working);
  expect(backend.calls('saveRide')).toHaveLength(1);
});

it('keeps a ride that the server refuses, and says why', async () => {
  const backend = await startTimer();
  backend.fail('saveRide', 'invalid_input', 'This ride is dated in the future.');
  await sleepFor(90);
  await finishEarly();
  await see("This ride wasn't added", 'This ride is dated in the future.');
  backend.recover();
  await press('Try again');
  await see('Your ride');
});

it('leaves nothing behind after a false start', async () => {
  await startTimer();
  await sleepFor(20);
  await press('End the ride');
  await press('Leave');
  await see('Start');
  expect(await storedOnDevice()).not.toMatch(/^ride:/m);
});

it('takes a trainer that joins mid-ride, says when it refuses control, and pauses if the device sleeps', async () => {
  await openSensors(simulated('refuse'));
  await press('Start without sensors');
  await press('Add sensors');
  await pair('trainer', 'Simulated trainer');
  await press('Close');
  await passTime(2000);
  await see('Trainer · free', /Close any other app/, 'W');

  await sleepFor(3600);
  await see('Paused', '0:04 ridden');
});

it('shows beats to a rider with only a strap', async () => {
  await openSensors(simulated());
  await pair('heart-rate strap', 'Simulated strap');
  fireEvent.press(within(screen.getByLabelText('Your sensors')).getByText('Start'));
  await see('bpm', 'Target 115–141 bpm');
});

it('says what to do when Bluetooth is denied, is off or finds nothing', async () => {
  const search = jest.fn();
  await openSensors({ ...simulated(), search });
  for (const [problem, advice] of [
    ['denied', /Allow it in Settings/],
    ['off', /Bluetooth is off. Turn it on/],
    ['not_found', /None found. Plug the trainer in/],
  ] as const) {
    search.mockRejectedValue(new BluetoothError(problem));
    await press('Pair a trainer');
    await see(advice);
  }
});
