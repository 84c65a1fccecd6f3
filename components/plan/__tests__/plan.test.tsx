import { screen } from '@testing-library/react-native';

import type { Plan } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { handOverFile } from '@/lib/backend/hand-over-file';
import { Backend } from '@/test/app/backend';
import { fillIn, pickDate, press, see } from '@/test/app/gestures';
import { passTime, renderApp } from '@/test/app/render-app';
import { trainingReplies } from '@/test/app/replies/training';
import { TODAY } from '@/test/builders/account';
import { HARD_WORKOUTS } from '@/test/builders/scoring';
import { anEasyRide, aPlan, aPlanChange, aWorkout, idOf } from '@/test/builders/training';

const open = (path: string, plan: Partial<Plan> = {}) =>
  renderApp(path, { backend: new Backend(trainingReplies(aPlan(plan))) });

describe('the calendar', () => {
  test("opens on this week, with progress, each workout's status and the week's mix", async () => {
    await open('/plan', {
      workouts: [
        aWorkout({ date: '2027-05-10', status: 'missed', madeUpOn: '2027-05-16' }),
        anEasyRide({
          id: idOf(2),
          date: '2027-05-11',
          status: 'done',
          ride: { id: idOf(50), tss: 44, score: 94, didTheWork: true },
        }),
        aWorkout({
          id: idOf(3),
          status: 'done',
          ride: { id: idOf(51), tss: 60, score: 91, didTheWork: false },
        }),
      ],
    });

    await see('1,120 of 3,000 TSS ridden', 'Week 5 of 10', '10–16 May', '80% easy');
    expect(screen.getByLabelText('Monday')).toHaveTextContent(/Moved to Sunday.*Missed/);
    expect(screen.getByLabelText('Tuesday')).toHaveTextContent(/Done · 94/);
    expect(screen.getByLabelText('Thursday')).toHaveTextContent(/Partly done · 91/);
    expect(screen.getByLabelText(/Base for 3 weeks, then Build for 3 weeks/)).toBeOnTheScreen();
  });

  test('ends on the event, and jumps back to today', async () => {
    await open('/plan');
    for (let week = 5; week < 10; week++) await press('Next week');

    expect(screen.getByLabelText('Sunday')).toHaveTextContent(/20.*Three Valleys Sportive/);
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
    await press('Jump to today');
    await see('10–16 May');
  });

  test('says which coach wrote the plan and what it gave up', async () => {
    await open('/plan', { writtenBy: 'model', tradeOffs: ['Your long ride stops at 2h 30m.'] });

    await see(/written by a language model/);
    await see('Your long ride stops at 2h 30m.');
  });

  test('time off is refused when it ends before it begins, and saved once corrected', async () => {
    const { backend } = await open('/plan');
    backend.answer('addTimeOff', ({ body }) => ({ id: idOf(70), ...body }));
    await press("I'm away");
    await pickDate('First day', '2027-05-20');
    await see('Clear 7 days');
    await pickDate('Last day', '2027-05-18');
    await press(/^Clear/);
    await see("The last day can't be before the first.");

    await pickDate('Last day', '2027-05-23');
    await press('Clear 4 days');
    await see(/Cleared 20–23 May/);
    expect(backend.calls('addTimeOff')).toEqual([
      { body: { kind: 'away', from: '2027-05-20', to: '2027-05-23' } },
    ]);
  });

  test('an illness shows on its days, and can be lengthened or ended early', async () => {
    const { backend } = await open('/plan', {
      workouts: [],
      timeOff: [{ id: idOf(70), kind: 'ill', from: TODAY, to: '2027-05-15' }],
    });

    expect(await screen.findByLabelText('Friday')).toHaveTextContent(/Unwell/);
    backend.answer('addTimeOff', ({ body }) => ({ id: idOf(70), ...body }));
    await press('Add days');
    await press('Clear 3 days');
    expect(backend.calls('addTimeOff')).toEqual([
      { body: { kind: 'ill', from: '2027-05-16', to: '2027-05-18' } },
    ]);

    await press("I'm better");
    expect(backend.calls('endTimeOff')).toEqual([{ params: { id: idOf(70) } }]);
  });
});

describe('what changed and why', () => {
  test('gives cause, before and after, pages back, and offers Undo only while it applies', async () => {
    const { backend } = await open('/plan');
    const older = aPlanChange({
      id: idOf(100),
      title: 'Tempo moved',
      cause: '',
      before: '',
      after: '',
      canUndo: false,
    });
    backend.answer('getPlanChanges', ({ query }) =>
      query.cursor
        ? { changes: [older], nextCursor: null }
        : { changes: [aPlanChange()], nextCursor: idOf(101) },
    );
    await press(/^What changed and why/);
    await press('Show older changes');

    await see('Tempo moved', 'You scored over 90 three times.', 'Threshold at 250 W', 'Threshold at 258 W');
    await press(/^Undo/);
    expect(backend.calls('undoPlanChange')).toEqual([{ params: { id: idOf(101) } }]);
  });
});

describe('a workout', () => {
  const PATH = `/workouts/${idOf(1)}`;
  const openWorkout = (workout: Partial<Workout>) => open(PATH, { workouts: [aWorkout(workout)] });

  test('lists its repeats in percent and watts, and goes to the bike as a file', async () => {
    await open(PATH);
    await see('Repeat 3 times', '95–105% FTP', '238–263 W', 'The Analyst');

    await press(/^Send to bike/);
    await press(/^ZWO/);
    await passTime(100);
    expect(handOverFile).toHaveBeenCalledWith('2027-05-13-threshold.zwo', expect.anything());
  });

  test('by heart rate gives beats, leaves hard efforts to feel, and offers only FIT', async () => {
    await openWorkout({
      ...HARD_WORKOUTS['VO2 max'],
      calibration: { ftpW: null, thresholdHr: 160, maxHr: 180, factor: 1 },
    });
    await see('72–88% threshold', '115–141 bpm', '9 out of 10 by feel');

    await press(/^Send to bike/);
    expect(screen.getAllByText(/ file$/)).toHaveLength(1);
  });

  test('names what each day holds before it is moved, and passes on the warning after', async () => {
    const { backend } = await open(PATH);
    backend.answer('rescheduleWorkout', { warnings: ['That makes two hard days in a row.'] });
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

  test('that was missed can be marked as done', async () => {
    await openWorkout({ date: '2027-05-11', status: 'missed' });
    await press(/^I did this/);
    await press('Mark as done');

    await see('Marked as done by you');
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
