import { screen } from '@testing-library/react-native';

import type { RideSummary } from '@/contract/rides';
import type { Today } from '@/contract/today';
import { Backend } from '@/test/app/backend';
import { fillIn, press, see } from '@/test/app/gestures';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { aSubscription, TODAY } from '@/test/builders/account';
import { anEasyRide, aPlan, aPlanChange, aPlanHead, aToday, aWorkout, idOf } from '@/test/builders/training';

const DAY_MS = 86_400_000;
const RIDE: RideSummary = {
  id: idOf(50),
  name: 'Evening intervals',
  localDate: TODAY,
  provider: 'garmin',
  device: null,
  durationSec: 4500,
  distanceM: 38_000,
  tss: 88.4,
  tssBasis: 'power',
  plannedWorkoutId: idOf(1),
  score: { total: 94, didTheWork: true, summary: 'faded in the last effort' },
  hasRecord: false,
};

const openToday = (today: Partial<Today>) =>
  renderApp('/', { backend: new Backend({ getToday: aToday(today) }) });

describe('what Today shows', () => {
  test("the day's workout, the countdown, the latest change and the rider's form", async () => {
    await openToday({ latestChange: aPlanChange() });

    await see('Threshold 3 × 12', 'Z4 · 238–263 W', /^38 days/, 'Targets raised by 3%', '−4 TSB');
    expect(screen.getByLabelText(/3 times: Threshold 12 min at 238–263 W/)).toBeOnTheScreen();

    await press('What the numbers mean');
    await see(/average daily load over about six weeks/);
  });

  test('a rest day previews the next workout', async () => {
    await openToday({ workouts: [], nextWorkout: anEasyRide({ date: '2027-05-14' }) });

    await see('Rest day');
    await see('Next · Tomorrow');
  });

  test('event day names the event instead of a rest day', async () => {
    const goal = {
      kind: 'event',
      eventName: 'La Marmotte',
      eventDate: TODAY,
      eventType: 'gran_fondo',
    } as const;
    await openToday({ workouts: [], plan: aPlanHead({ goal, end: TODAY }) });

    await see('La Marmotte');
    expect(screen.queryByText('Rest day')).toBeNull();
  });

  test('an ended plan is summed up, and leads to a new one', async () => {
    const planSummary = { workoutsDone: 41, workoutsPlanned: 48, completedTss: 3410, plannedTss: 3986 };
    const { getPathname } = await openToday({ workouts: [], planSummary });

    await see('41 of 48');
    await press('Create a plan');
    expect(getPathname()).toBe('/settings/coaching');
  });

  test('a first plan that failed gives its reason and can be retried', async () => {
    const plan = aPlanHead({ status: 'failed', isInForce: false, failure: "The coach didn't answer." });
    const { backend } = await openToday({ workouts: [], plan });

    await see("The coach didn't answer.");
    await press(/^Retry/);
    expect(backend.calls('changeCoaching')).toEqual([{ body: {} }]);
  });

  test("a revoked link, the trial's last days and an offer each ask for an answer", async () => {
    const { backend } = await openToday({
      reconnect: ['strava'],
      subscription: aSubscription({ daysLeft: 3 }),
      offers: [
        { kind: 'lower_targets', title: 'Lower your targets by 5%?', reason: 'Three workouts fell short.' },
      ],
    });

    expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
    await see('3 days left of your trial');
    await press('Keep them');
    expect(backend.calls('answerOffer')).toEqual([
      { params: { kind: 'lower_targets' }, body: { accept: false } },
    ]);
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

  test('a synced ride appears by itself, here and in the plan', async () => {
    const { backend } = await renderApp('/');
    await see('No rides yet');

    const workouts = [
      aWorkout({ status: 'done', ride: { id: RIDE.id, tss: RIDE.tss, score: 94, didTheWork: true } }),
    ];
    backend.answer('getToday', aToday({ workouts, latestRide: RIDE }));
    backend.answer('getPlan', aPlan({ workouts }));
    await passTime(10_000);

    await see('88 TSS · faded in the last effort');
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

  async function skipToday() {
    await press('Skip');
    await press('Too tired');
    await press('Skip workout');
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
    expect(screen.queryByText('Threshold 3 × 12')).toBeNull();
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

  test('"Short on time" says that it needs a connection, and works once there is one', async () => {
    const { backend } = await loseSignal();
    await press('Short on time');
    await press('45m');
    await see('This needs a connection.');

    backend.recover();
    await passTime(4000);
    await press('45m');
    await see(/^45m · /);
  });
});
