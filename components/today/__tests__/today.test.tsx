import { screen } from '@testing-library/react-native';

import { type RouteName, routes } from '@/contract/routes';
import type { Today } from '@/contract/today';
import { plusDays } from '@/domain/calendar';
import { Backend } from '@/test/app/backend';
import { press, see, skipToday } from '@/test/app/gestures';
import { passTime, renderApp } from '@/test/app/render-app';
import { aSubscription, TODAY } from '@/test/builders/account';
import { anEvent } from '@/test/builders/events';
import { aRide } from '@/test/builders/ride';
import { anEasyRide, aPlanChange, aPlanHead, aToday, aWorkout, idOf } from '@/test/builders/training';

const FITNESS_HIGH = { id: idOf(60), kind: 'fitness_high', ctl: 52, isSeen: false } as const;
const LOWER_TARGETS = {
  kind: 'lower_targets',
  title: 'Lower your targets by 5%?',
  reason: 'Three fell short.',
} as const;
const ILLNESS = { id: idOf(70), kind: 'ill', from: TODAY, to: '2027-05-14' } as const;

const openToday = (today: Partial<Today>) =>
  renderApp('/', { backend: new Backend({ getToday: aToday(today) }) });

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
    await press('Hard', 'radio');
    await see('Rated club run', 'How did it feel?');
    expect(screen.getAllByText('Latest ride · Yesterday')).toHaveLength(1);
  });

  test('an unrated key workout is asked about before a later commute, also once it is rated', async () => {
    const keyRide = aRide({ id: idOf(81), name: 'Intervals', localDate: plusDays(TODAY, -1), feel: null });
    const latestRide = aRide({ id: idOf(82), name: 'Commute', localDate: TODAY, feel: null });
    const { backend } = await openToday({ keyRide, latestRide });
    await see('Key workout · Yesterday', 'Intervals', 'Latest ride · Today');

    backend.answer('getToday', aToday({ keyRide: { ...keyRide, name: 'Rated', feel: 3 }, latestRide }));
    await press('Hard', 'radio');
    await see('Rated');
    expect(screen.getByRole('radio', { name: 'Hard' })).toBeChecked();
    expect(backend.calls('rateRide')).toMatchObject([{ params: { id: keyRide.id }, body: { feel: 3 } }]);
  });

  test("a ride that was rated elsewhere, such as in the player, isn't asked about again", async () => {
    const ride = aRide({ localDate: plusDays(TODAY, -1), feel: null });
    const { backend } = await openToday({ latestRide: ride });
    await see('How did it feel?');

    backend.answer('getToday', aToday({ latestRide: { ...ride, feel: 3 } }));
    await passTime(11_000);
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
