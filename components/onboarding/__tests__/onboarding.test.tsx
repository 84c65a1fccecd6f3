import { screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import { Backend } from '@/test/app/backend';
import { fillIn, pickDate, press, see } from '@/test/app/gestures';
import { renderApp, restartApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { aNewAccount } from '@/test/builders/account';
import { aPlan } from '@/test/builders/training';

function launch() {
  const getPlan = aPlan({ status: 'generating', isInForce: false });
  return renderApp('/', { backend: new Backend({ ...accountReplies(aNewAccount()), getPlan }) });
}

async function giveWeightAndLevel(weight = '72,5') {
  await fillIn('Weight', weight);
  await press(/Intermediate/, 'radio');
}

async function answerUpToGoal(weight?: string) {
  await giveWeightAndLevel(weight);
  await fillIn('FTP', '250');
  await press('Continue');
  await press('Continue');
}

async function finishWithFocus() {
  await press(/Climbing/, 'radio');
  await press('Continue');
  await press(/The Purist/, 'radio');
  await press('Build my plan');
}

test('four steps lead to a plan for an event, and then to Connect rides', async () => {
  const { backend, getPathname } = await launch();
  await answerUpToGoal();
  await press('Event', 'radio');
  await fillIn('Event name', ' Hill Sportive ');
  await press('Sportive', 'radio');
  await pickDate('Event date', '2027-07-22');
  await press('Continue');
  await press(/The Spark/, 'radio');
  await press('Build my plan');

  await see('Building your plan');
  expect(backend.calls('onboard')[0].body).toMatchObject({
    profile: {
      weightKg: 72.5,
      level: 'intermediate',
      ftpW: 250,
      thresholdHr: null,
      timeZone: 'Europe/London',
    },
    goal: { kind: 'event', eventName: 'Hill Sportive', eventDate: '2027-07-22', eventType: 'sportive' },
    personaId: 'motivational',
  });

  backend.answer('getPlan', aPlan());
  await press('Connect rides');
  expect(getPathname()).toBe('/connect');
  await press('Back');
  expect(getPathname()).toBe('/');
});

test('each step holds the rider until its answers are right, and says why', async () => {
  await launch();
  await press('Continue');
  await see('Weight must be from 30 to 250 kg.', 'Choose your level.');

  await giveWeightAndLevel();
  await press('Continue');
  await see('Enter your FTP or your threshold heart rate.');

  await fillIn('Threshold heart rate', '170');
  await fillIn('Maximum heart rate', '165');
  await press('Continue');
  await see('Threshold heart rate must be below your maximum of 165 bpm.');

  await fillIn('Maximum heart rate', '');
  await press('Continue');
  for (const day of ['Tuesday', 'Thursday', 'Saturday']) await press(day, 'switch');
  await press('Continue');
  await see('Choose at least one training day.');

  await press('Sunday', 'switch');
  await press('Continue');
  await press('Event', 'radio');
  await fillIn('Event name', 'Next week');
  await press('Race', 'radio');
  await pickDate('Event date', '2027-05-20');
  await press('Continue');
  await see('The event must be from 4 to 52 weeks ahead.');
});

test('a rider who leaves half way returns to the same step with their answers', async () => {
  const { backend } = await launch();
  await press('lb', 'radio');
  await answerUpToGoal('160');
  await restartApp('/', { backend });
  await see('3 of 4');
  await finishWithFocus();

  expect(backend.calls('onboard')[0].body).toMatchObject({
    profile: { weightKg: 72.57, units: 'imperial', ftpW: 250 },
  });
});

test('a rider with no power meter gets a threshold heart rate marked as an estimate', async () => {
  const { backend } = await launch();
  await giveWeightAndLevel();
  await press("I don't know");
  await press(/heart rate only/, 'radio');
  await fillIn('Age', '40');
  await press('Use this estimate');
  await see(/An estimate to start from/);
  await press('Continue');
  await press('Continue');
  await finishWithFocus();

  expect(backend.calls('onboard')[0].body).toMatchObject({
    profile: { ftpW: null, thresholdHr: 160, isThresholdHrEstimated: true, maxHr: null },
  });
});

test('an estimated FTP stops being one when the rider types their own', async () => {
  await launch();
  await giveWeightAndLevel('70');
  await press("I don't know");
  await press(/I have power/, 'radio');
  await press('Use this estimate');
  expect(screen.getByLabelText('FTP')).toHaveDisplayValue('189');

  await fillIn('FTP', '210');
  expect(screen.queryByText(/An estimate to start from/)).toBeNull();
});

test('an estimated FTP follows the units, and goes when the rider has heart rate only', async () => {
  await launch();
  await fillIn('Weight', '180');
  await press(/Beginner/, 'radio');
  await press("I don't know");
  await press(/I have power/, 'radio');
  await press('Use this estimate');
  await press('lb', 'radio');
  expect(screen.getByLabelText('FTP')).toHaveDisplayValue('163');

  await press("I don't know");
  await press(/heart rate only/, 'radio');
  await fillIn('Age', '40');
  await press('Use this estimate');
  expect(screen.getByLabelText('FTP')).toHaveDisplayValue('');
  await fillIn('Maximum heart rate', '150');
  expect(screen.getByLabelText('Threshold heart rate')).toHaveDisplayValue('134');
});

test('a rider with no sensors trains by feel, sees no beats, and sends no age', async () => {
  const { backend } = await launch();
  await giveWeightAndLevel();
  await press("I don't know");
  await press(/by feel/, 'radio');
  await fillIn('Age', '40');
  await press('Train by feel');
  expect(screen.queryByText(/bpm/)).toBeNull();
  await press('Continue');
  await press('Continue');
  const sent = jest.spyOn(globalThis, 'fetch');
  await finishWithFocus();

  expect(backend.calls('onboard')[0].body).toMatchObject({
    profile: { ftpW: null, thresholdHr: 160, isThresholdHrEstimated: true, isByFeel: true },
  });
  expect(sent.mock.calls.map(([, request]) => request?.body).join()).not.toContain('"age"');
});

test.each([
  [{ regionCode: 'US', measurementSystem: null }, 'lb'],
  [{ regionCode: 'US', measurementSystem: 'metric' }, 'kg'],
])('a device set to %j starts in %s', async (locale, unit) => {
  jest.mocked(getLocales).mockReturnValueOnce([locale as Locale]);
  await launch();
  expect(await screen.findByRole('radio', { name: unit })).toBeChecked();
});

test("an event 4 weeks ahead of the rider's own evening is taken, though UTC is a day on", async () => {
  const evening = { ...aNewAccount(), today: '2027-05-14', now: new Date('2027-05-13T18:00').toISOString() };
  await renderApp('/', { backend: new Backend(accountReplies(evening)) });
  await answerUpToGoal();
  await press('Event', 'radio');
  await fillIn('Event name', 'Canyon Century');
  await press('Sportive', 'radio');
  await pickDate('Event date', '2027-06-10');
  await press('Continue');
  await see('Choose your coach');
});

test('neither a lost connection nor a failed plan costs the rider their answers', async () => {
  const { backend } = await launch();
  await answerUpToGoal();
  backend.goOffline();
  await finishWithFocus();
  await see(/This needs a connection/);

  backend.recover();
  backend.answer(
    'getPlan',
    aPlan({ status: 'failed', isInForce: false, failure: 'The coach gave no answer.' }),
  );
  await press('Build my plan');
  await see(/The coach gave no answer/);

  backend.answer('getPlan', aPlan());
  await press('Retry');
  await see('Your plan is ready');
  expect(backend.calls('changeCoaching')).toEqual([{ body: {} }]);
});

test('a rider who waits for a language model is told so, and can have the built-in coach instead', async () => {
  const getPlan = aPlan({ status: 'generating', isInForce: false, coach: 'model' });
  const { backend } = await renderApp('/onboarding', { backend: new Backend({ getPlan }) });
  await see(/A language model has been writing it since/);

  backend.answer('getPlan', aPlan());
  await press('Use the built-in coach');
  await see('Your plan is ready');
  expect(backend.calls('changeCoaching')).toEqual([{ body: { coach: 'built_in' } }]);
});
