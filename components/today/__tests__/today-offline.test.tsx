import { screen } from '@testing-library/react-native';

import { fillIn, press, see, skipToday } from '@/test/app/gestures';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { TODAY } from '@/test/builders/account';
import { idOf } from '@/test/builders/training';

const DAY_MS = 86_400_000;

async function loseSignal() {
  const app = await renderApp('/');
  await see('Threshold 3 × 12');
  await passTime(100);
  app.backend.goOffline();
  return app;
}

test('a skip shows at once, survives a restart, and is sent once on reconnect', async () => {
  const { backend } = await loseSignal();
  await skipToday();
  await see('Waiting to sync');

  await restartApp('/plan', { backend });
  await see('Offline', 'Skipped', 'Waiting to sync');

  backend.recover();
  await passTime(7000);
  expect(screen.queryByText('Waiting to sync')).toBeNull();
  await see('Skipped');
  expect(backend.calls('skipWorkout')).toMatchObject([
    { params: { id: idOf(1) }, body: { reason: 'Too tired' } },
  ]);
});

test('a workout that was never opened can be swapped and moved to today', async () => {
  await loseSignal();
  await press('Plan', 'tab');
  await press(/Steady hour/);
  await press('Swap');
  await press(/VO2 max 5 × 4/);
  await press('Reschedule');
  await press(/Already has Threshold/);
  await press('Back');
  await press('Today', 'tab');

  await see('Threshold 3 × 12', 'VO2 max 5 × 4', 'Waiting to sync');
});

test("two days later, Today shows that day's workout from the saved plan", async () => {
  const { backend } = await loseSignal();
  await restartApp('/', { backend });
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await passTime(60_000);

  await see('Saturday 15 May');
  await see('Steady hour');
  expect(screen.queryByText(/Threshold 3 × 12|Fresh enough/)).toBeNull();
});

test('an action that the server refuses is taken back with a notice', async () => {
  const { backend } = await loseSignal();
  await skipToday();
  backend.recover();
  backend.fail('skipWorkout', 'no_longer_applies', 'It is no longer in your plan.');

  await see("Threshold 3 × 12 wasn't skipped. It is no longer in your plan.");
  expect(screen.queryByText('Skipped')).toBeNull();
});

test('an action outlives a 401, and is sent when the same rider signs in again', async () => {
  const { backend } = await loseSignal();
  await skipToday();
  backend.recover();
  backend.fail('all', 'signed_out');
  await fillIn('Email', 'rider@example.com');
  await fillIn('Password', 'long enough');
  backend.recover();
  await press('Sign in');

  await see('Skipped');
  await passTime(1000);
  expect(screen.queryByText('Waiting to sync')).toBeNull();
});

test('an unsent skip can be taken back, and is then never sent', async () => {
  const { backend } = await loseSignal();
  await skipToday();
  await see('Offline');
  await press(/^Undo/);
  backend.recover();
  await passTime(7000);

  await see('Start');
  expect(backend.calls('skipWorkout')).toEqual([]);
});

test('an answer about the legs holds, can be changed, and is sent with the day it was given on', async () => {
  const { backend } = await loseSignal();
  await press('Tired', 'radio');
  await press('Sore', 'radio');
  await see('Waiting to sync', 'Until then, spin easily or rest.');
  expect(screen.getByRole('radio', { name: 'Sore' })).toBeChecked();

  backend.recover();
  await passTime(7000);
  expect(backend.calls('answerLegs').at(-1)).toMatchObject({ body: { legs: 'sore', madeOn: TODAY } });
});

test('a new length says that it needs a connection, and works once there is one', async () => {
  const { backend } = await loseSignal();
  await press('More');
  await press('Make it shorter or longer');
  await press('45m', 'radio');
  await see('This needs a connection.');

  backend.recover();
  await see('Workouts that week stay at 5h.');
  await press('Save');
  await see('Refitted to 45m.');
});
