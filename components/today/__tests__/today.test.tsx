import { screen } from '@testing-library/react-native';

import { type RouteName, routes } from '@/contract/routes';
import type { Today } from '@/contract/today';
import { plusDays } from '@/domain/calendar';
import { Backend } from '@/test/app/backend';
import { fillIn, press, see } from '@/test/app/gestures';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { aSubscription, TODAY } from '@/test/builders/account';
import { anEvent } from '@/test/builders/events';
import { aRide } from '@/test/builders/ride';
import { anEasyRide, aPlanChange, aPlanHead, aToday, aWorkout, idOf } from '@/test/builders/training';

const DAY_MS = 86_400_000;
const FITNESS_HIGH = { id: idOf(60), kind: 'fitness_high', ctl: 52, isSeen: false } as const;
const LOWER_TARGETS = {
  kind: 'lower_targets',
  title: 'Lower your targets by 5%?',
  reason: 'Three fell short.',
} as const;
const ILLNESS = { id: idOf(70), kind: 'ill', from: TODAY, to: '2027-05-14' } as const;

const openToday = (today: Partial<Today>) =>
  renderApp('/', { backend: new Backend({ getToday: aToday(today) }) });

async function skipToday() {
  await press('Skip');
  await press('Too tired');
  await press('Skip workout');
}

describe('what Today shows', () => {
  test("the day's workout, the countdown, the latest change and the rider's form", async () => {
    await openToday({ latestChange: aPlanChange() });

    await see('Threshold 3 × 12', /Z4 at 238–263 W/, /^38 days/, 'Targets raised by 3%', '−4 TSB');
    expect(screen.getByLabelText(/3 times: Threshold 12 min \(238–263 W\)/)).toBeOnTheScreen();

    await press('What the numbers mean');
    await see(/average daily load over about six weeks/);
  });

  test('a rest day previews the next workout', async () => {
    await openToday({ workouts: [], nextWorkout: anEasyRide({ date: '2027-05-14' }) });

    await see('Rest day');
    await see('Next · Tomorrow');
  });

  test('event day names the event instead of a rest day', async () => {
    await openToday({ workouts: [], events: [anEvent({ date: TODAY })] });

    await see('Club criterium', 'Event day');
    expect(screen.queryByText('Rest day')).toBeNull();
  });

  test('someone who is ill is told to rest, with no confetti, offer or advice on racing', async () => {
    await openToday({
      workouts: [],
      timeOff: ILLNESS,
      events: [anEvent({ date: TODAY })],
      celebrations: [FITNESS_HIGH],
      offers: [LOWER_TARGETS],
    });

    await see('Unwell until Fri 14 May', /^Club criterium is today/);
    expect(screen.queryByText(/fitness high|Lower your targets|your legs|Warm up well/)).toBeNull();
    expect(screen.queryByTestId('confetti')).toBeNull();
  });

  test('an ended plan leads to a new one', async () => {
    const planSummary = { workoutsDone: 41, workoutsPlanned: 48, completedTss: 3410, plannedTss: 3986 };
    const { getPathname } = await openToday({
      workouts: [],
      planSummary,
      nextBlock: { focus: 'ftp', reason: 'Build on it.' },
    });

    await press(/^Create a plan/);
    expect(getPathname()).toBe('/settings/coaching');
  });

  test('a first plan that failed gives its reason and can be retried', async () => {
    const plan = aPlanHead({ status: 'failed', isInForce: false, failure: "The coach didn't answer." });
    const { backend } = await openToday({ workouts: [], plan });

    await see(/^The coach didn't answer/);
    await press(/^Retry/);
    expect(backend.calls('changeCoaching')).toEqual([{ body: {} }]);
  });

  test('only a broken link goes above the workout, and two slim rows at most beneath it', async () => {
    const { backend } = await openToday({
      reconnect: ['strava'],
      subscription: aSubscription({ daysLeft: 3 }),
      offers: [LOWER_TARGETS],
      celebrations: [FITNESS_HIGH],
      reviewWeek: '2027-05-03',
    });
    const inOrder = [
      /^Rides aren't arriving/,
      /^Threshold 3 × 12$/,
      /^Lower your/,
      /^New fitness high/,
      /^3 days left/,
    ];
    await see('Reconnect');
    const shown = screen.getAllByText(
      new RegExp([...inOrder, /^Your week in review/].map(({ source }) => source).join('|')),
    );
    expect(shown).toHaveLength(inOrder.length);
    shown.forEach((line, place) => expect(line).toHaveTextContent(inOrder[place]));

    await press(/^Lower your targets/);
    backend.delay('answerOffer', 1000);
    await press('Keep them');
    await see(/^Your week in review/);
    expect(backend.calls('answerOffer')).toMatchObject([
      { params: { kind: 'lower_targets' }, body: { accept: false } },
    ]);
  });

  test('rides that a source holds back lead to the list of them', async () => {
    const { getPathname } = await openToday({ missingFrom: ['garmin'] });
    await see('Rides are missing from Garmin');
    await press('See which');

    expect(getPathname()).toBe('/connect');
  });

  test('tired legs bring the offer of an easier workout, in the same card', async () => {
    const { backend } = await renderApp('/');
    await see('How are your legs?');
    const offers = [
      { kind: 'easier_today', title: 'Ride 3 × 10 instead?', reason: 'You are tired.' } as const,
    ];
    backend.answer('getToday', aToday({ legs: 'tired', offers }));
    await press('Tired', 'radio');
    await see('Ride 3 × 10 instead?');
    await press('Make it easier');

    expect(backend.calls('answerLegs')).toMatchObject([{ params: { date: TODAY }, body: { legs: 'tired' } }]);
    expect(backend.calls('answerOffer')).toMatchObject([
      { params: { kind: 'easier_today' }, body: { accept: true } },
    ]);
  });

  test('after a silent week, the rider can say that they were ill', async () => {
    const { backend } = await openToday({
      offers: [{ kind: 'check_in', title: 'What happened?', reason: 'No ride for a week.' }],
    });
    backend.answer('addTimeOff', ILLNESS);
    await press('What happened?');
    await press('I was ill');
    await press('Clear 7 days');

    expect(backend.calls('addTimeOff')).toEqual([
      { body: { kind: 'ill', from: '2027-05-06', to: '2027-05-12' } },
    ]);
  });

  test('a skip is taken back where it is shown', async () => {
    await renderApp('/');
    await skipToday();
    await press('Undo: You skipped this: Too tired');

    await see('Start');
    expect(screen.queryByText(/kipped/)).toBeNull();
  });

  test('a skip fetches again only Today and what the device keeps of the coming days, once each', async () => {
    const { backend } = await renderApp('/');
    await passTime(2000);
    const reads = (Object.keys(routes) as RouteName[]).filter((name) => routes[name].method === 'GET');
    const before = reads.map((name) => backend.calls(name).length);
    await skipToday();
    await passTime(2000);

    const fetched = reads.flatMap((name, place) =>
      backend
        .calls(name)
        .slice(before[place])
        .map(() => name),
    );
    expect(fetched).toEqual(['getAccount', 'getToday', 'getSeason', 'getCalendar', 'getCalendar']);
  });

  test('a slow reply shows a spinner, times out after 15 s, and can be retried', async () => {
    const backend = new Backend();
    backend.delay('getToday', 60_000);
    await renderApp('/', { backend });
    expect(await screen.findByLabelText('Still loading')).toBeOnTheScreen();

    await passTime(15_000);
    await see(/took too long/);
    backend.recover();
    await press('Retry');
    await see('Threshold 3 × 12');
  });

  test("yesterday's unrated ride is named once, and its question outlasts the answer", async () => {
    const ride = aRide({ name: 'Club run', localDate: plusDays(TODAY, -1), feel: null });
    const { backend } = await openToday({ latestRide: ride });
    await see('How did it feel?');

    backend.answer('getToday', aToday({ latestRide: { ...ride, name: 'Rated club run', feel: 3 } }));
    await passTime(10_000);
    await see('Rated club run', 'How did it feel?');
    expect(screen.getAllByText('Latest ride · Yesterday')).toHaveLength(1);
  });

  test("yesterday's rated ride isn't asked about", async () => {
    await openToday({ latestRide: aRide({ localDate: plusDays(TODAY, -1), feel: 3 }) });
    await see('Latest ride · Yesterday');
    expect(screen.queryByText('How did it feel?')).toBeNull();
  });

  test('a synced ride appears by itself, here and in the plan', async () => {
    const { backend } = await renderApp('/');
    await see('No rides yet');

    const ride = aRide({ name: 'Evening intervals', localDate: TODAY });
    const workouts = [
      aWorkout({ status: 'done', ride: { id: ride.id, tss: ride.tss, score: 94, didTheWork: true } }),
    ];
    backend.answer('getToday', aToday({ workouts, latestRide: ride }));
    backend.answer('getCalendar', { workouts, rides: [], setDays: [], warnings: [] });
    await passTime(10_000);

    await see('Evening intervals', 'How did it feel?');
    await press('Plan', 'tab');
    await see('Done · 94');
  });
});

describe('offline', () => {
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
});
