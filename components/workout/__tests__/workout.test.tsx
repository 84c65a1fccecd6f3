import { screen } from '@testing-library/react-native';

import type { Calendar, Plan } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { handOverFile } from '@/lib/backend/hand-over-file';
import { Backend } from '@/test/app/backend';
import { fillIn, pickDate, press, see } from '@/test/app/gestures';
import { passTime, renderApp } from '@/test/app/render-app';
import { trainingReplies } from '@/test/app/replies/training';
import { step } from '@/test/builders/scoring';
import { anActionResult, anEffect, aPlan, aWorkout, idOf } from '@/test/builders/training';

const open = (path: string, plan: Partial<Plan> = {}, calendar: Partial<Calendar> = {}) =>
  renderApp(path, { backend: new Backend(trainingReplies(aPlan(plan), calendar)) });

describe('a workout', () => {
  const PATH = `/workouts/${idOf(1)}`;
  const openWorkout = (workout: Partial<Workout>) => open(PATH, { workouts: [aWorkout(workout)] });

  test('lists its repeats in percent and watts, and goes to the bike as a file', async () => {
    await open(PATH);
    await see('Repeat 3 times', '95–105% FTP', '238–263 W', 'The Analyst');

    await press('More');
    await press(/^Send to bike/);
    await press(/^ZWO/);
    await passTime(100);
    expect(handOverFile).toHaveBeenCalledWith('2027-05-13-threshold.zwo', expect.anything());
  });

  test('by heart rate gives beats, leaves hard efforts to feel, and offers only FIT', async () => {
    await openWorkout({
      family: 'vo2_long',
      structure: [step(900, 50, 70, 'warm_up'), { times: 5, parts: [step(240, 110, 120)] }],
      calibration: { ftpW: null, thresholdHr: 160, maxHr: 180, factor: 1 },
    });
    await see('72–88% threshold', '115–141 bpm', '9 out of 10 by feel');

    await press('More');
    await press(/^Send to bike/);
    expect(screen.getAllByText(/ file$/)).toHaveLength(1);
  });

  test('by feel gives no beats and no watts', async () => {
    await openWorkout({
      calibration: { ftpW: null, thresholdHr: 160, maxHr: null, factor: 1, isByFeel: true },
    });

    await see('8 out of 10 by feel');
    expect(screen.queryByText(/bpm|heart rate|% threshold/)).toBeNull();
    expect(screen.queryByLabelText(/bpm/)).toBeNull();
  });

  test('gives its level, cadence, cues and food, and the name of the coach who wrote it', async () => {
    const climb = { ...step(1200, 88, 94), cadence: { low: 60, high: 70 }, cue: 'Stay seated.' };
    await openWorkout({
      family: 'sweet_spot',
      structure: [step(3600, 56, 75), { times: 3, parts: [climb] }],
      progression: 'up',
      carbsG: 60,
      personaId: 'polarized',
    });

    await see(/^Sweet spot \d\.\d · a step up$/, '20 min · Z4 · 60–70 rpm', 'Stay seated.', 'The Purist');
    await see('60 g of carbohydrate an hour', /about 120 g/);
  });

  test('can be lengthened, showing what that changes first', async () => {
    const { backend } = await open(PATH);
    const effects = [anEffect({ headline: 'Thursday 1h 15m → 2h' })];
    backend.answer(
      'resizeWorkout',
      anActionResult({ effects, week: { beforeSec: 18_000, afterSec: 20_700 } }),
    );
    await press('More');
    await press('Make it shorter or longer');
    await press('2h', 'radio');
    await see('Thursday 1h 15m → 2h', 'Workouts that week go from 5h to 5h 45m.');
    await press('Save');

    await see('Refitted to 2h.');
    expect(backend.calls('resizeWorkout')).toMatchObject([
      { body: { minutes: 120, isPreview: true } },
      { body: { minutes: 120, isPreview: false } },
    ]);
  });

  test('can be swapped for any workout, starting from its own zone and length', async () => {
    const { backend, getPathname } = await open(PATH);
    await press('Swap');
    await press('Choose any workout');
    await see('Nothing fits');
    await press('VO2 max', 'radio');
    await see('No other day changes.');
    await press('Swap it in');

    await see('You swapped this in');
    expect(getPathname()).toBe(PATH);
    expect(backend.calls('getLibrary')[0]).toEqual({
      query: { zone: 'threshold', minutes: 75, challenge: 'right' },
    });
  });

  test("is warned off a day by the planner's own rules, offline too", async () => {
    const { backend } = await open(
      PATH,
      { workouts: [aWorkout(), aWorkout({ id: idOf(2), date: '2027-05-19' })] },
      { setDays: [{ changeId: idOf(90), date: '2027-05-15', minutes: 30, isGroupRide: false }] },
    );
    await passTime(100);
    backend.goOffline();
    await press('Reschedule');

    expect(screen.getByRole('button', { name: /^Tue 18 May/ })).toHaveTextContent(/hard days/);
    expect(screen.getByRole('button', { name: /^Sat 15 May/ })).toHaveTextContent(/30/);
    expect(screen.getByRole('button', { name: /^Sat 15 May/ })).not.toHaveTextContent(/Free/);
  });

  test('names what each day holds before it is moved, and passes on the warning after', async () => {
    const { backend } = await open(PATH);
    backend.answer('rescheduleWorkout', anActionResult({ warnings: ['That makes two hard days in a row.'] }));
    await press('Reschedule');

    expect(screen.getByRole('button', { name: /^Tomorrow/ })).toHaveTextContent(/Usually a rest day/);
    expect(screen.getByRole('button', { name: /^Sat 15 May/ })).toHaveTextContent(/Already has Steady hour/);
    expect(screen.getByRole('button', { name: /^Tue 18 May/ })).toHaveTextContent(/Free/);
    await press(/^Sat 15 May/);
    await see('That makes two hard days in a row.');
  });

  test("can be moved to any day up to the plan's end, and no further", async () => {
    const { backend } = await open(PATH);
    await press('Reschedule');
    await pickDate('Any date in the plan', '2027-06-21');
    await see(/Choose a day from today to 20 Jun 2027/);
    expect(screen.queryByRole('button', { name: /^Move to/ })).toBeNull();

    await pickDate('Any date in the plan', '2027-06-01');
    await press('Move to Tue 1 Jun');
    await see('Tue 1 Jun · Key workout');
    expect(backend.calls('rescheduleWorkout')).toMatchObject([{ body: { date: '2027-06-01' } }]);
  });

  test('is not skipped with a reason that is too long', async () => {
    const { backend } = await open(PATH);
    await press('Skip');
    await fillIn('Reason (optional)', 'x'.repeat(501));
    await press('Skip workout');

    await see('The reason can be at most 500 characters.');
    expect(backend.calls('skipWorkout')).toEqual([]);
  });

  test('that was missed shows as done once it is logged, offline too', async () => {
    const { backend } = await openWorkout({ date: '2027-05-11', status: 'missed' });
    await press(/^I did this/);
    backend.goOffline();
    await press('Hard', 'radio');
    await press('Log ride');

    await see('Done', 'Waiting to sync');
  });

  test('from an earlier plan is fetched, and one that is gone says so', async () => {
    const { backend } = await open(PATH, { workouts: [] });
    await see('No longer here');
    screen.unmount();

    backend.answer(
      'getWorkout',
      aWorkout({ status: 'done', ride: { id: idOf(50), tss: 88, score: 94, didTheWork: true } }),
    );
    await renderApp(PATH, { backend });
    await see('88 TSS ridden · Execution Score 94');
  });
});
