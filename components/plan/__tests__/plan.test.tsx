import { screen } from '@testing-library/react-native';

import type { Calendar, Plan } from '@/contract/plans';
import { Backend } from '@/test/app/backend';
import { pickDate, press, see } from '@/test/app/gestures';
import { passTime, renderApp } from '@/test/app/render-app';
import { trainingReplies } from '@/test/app/replies/training';
import { TODAY } from '@/test/builders/account';
import { aRide } from '@/test/builders/ride';
import {
  aGoalEvent,
  anActionResult,
  anEasyRide,
  anEffect,
  aPlan,
  aPlanChange,
  aWorkout,
  idOf,
} from '@/test/builders/training';

const BIG_DAY_OUT = aRide({
  name: 'Big day out',
  localDate: '2027-05-08',
  durationSec: 21_600,
  distanceM: 150_000,
  tss: 290,
  plannedWorkoutId: null,
  score: null,
});
const MISSED_SATURDAY = anEasyRide({ date: '2027-05-08', status: 'missed' });

function open(path: string, plan: Partial<Plan> = {}, calendar: Partial<Calendar> = {}) {
  const getEvents = { events: [aGoalEvent()] };
  return renderApp(path, { backend: new Backend({ ...trainingReplies(aPlan(plan), calendar), getEvents }) });
}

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

    await see('1,120 of 3,000 planned TSS done', 'Week 5 of 10', '10–16 May', '73% easy');
    expect(screen.getByLabelText('Monday')).toHaveTextContent(/Make-up on Sunday.*Missed/);
    expect(screen.getByLabelText('Tuesday')).toHaveTextContent(/Done · 94/);
    expect(screen.getByLabelText('Thursday')).toHaveTextContent(/Partly done · 91/);
    expect(screen.getByLabelText(/Base for 3 weeks, then Build for 3 weeks/)).toBeOnTheScreen();
  });

  test('ends on the event, and jumps back to today', async () => {
    await open('/plan');
    for (let week = 5; week < 10; week++) await press('Next week');

    expect(screen.getByLabelText('Sunday')).toHaveTextContent(/Three Valleys Sportive.*Priority A/);
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
    await press('Jump to today');
    await see('10–16 May');
  });

  test('shows what was really ridden first, and counts it as the workout in one tap', async () => {
    const { backend } = await open('/plan', { workouts: [MISSED_SATURDAY] }, { rides: [BIG_DAY_OUT] });
    await press('Previous week');

    await see('6h ridden', '1h planned', '290 TSS ridden');
    expect(screen.getByLabelText('Saturday')).toHaveTextContent(
      /^Big day out6h · 290 TSS · 150.0 km.*In place of Steady hour/,
    );
    expect(screen.queryByText(/Missed|% easy/)).toBeNull();
    await press(/^Count it/);
    expect(backend.calls('linkRide')).toEqual([
      { params: { id: BIG_DAY_OUT.id }, body: { workoutId: idOf(1) } },
    ]);
  });

  test("the month gives each day and each week's hours, and leads through a day to its workout", async () => {
    const workouts = [{ ...MISSED_SATURDAY, id: idOf(2) }, aWorkout()];
    const { getPathname } = await open('/plan', { workouts }, { rides: [BIG_DAY_OUT] });
    await press('Month', 'radio');

    await see('May 2027', 'Weeks 3–8 · Base, Build, Peak');
    expect(screen.getByLabelText(/^Saturday 8 May. You rode 6h/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6h ridden, 1h planned')).toBeOnTheScreen();
    await press(/^Today, Thursday 13 May/);
    await press(/^Threshold 3 × 12/);
    expect(getPathname()).toBe(`/workouts/${idOf(1)}`);
  });

  test("marks the rider's own choices and what they cost, and takes them back there", async () => {
    const moved = (date: string, changeId: string) =>
      aWorkout({
        id: changeId,
        date,
        movedFrom: '2027-05-12',
        choices: [{ changeId, kind: 'move', canUndo: date >= TODAY }],
      });
    const { backend } = await open(
      '/plan',
      { workouts: [moved('2027-05-11', idOf(90)), moved('2027-05-14', idOf(91))] },
      {
        setDays: [{ changeId: idOf(92), date: '2027-05-15', minutes: 0, isGroupRide: false }],
        warnings: [{ date: '2027-05-14', message: 'Two hard days in a row.' }],
      },
    );

    expect(await screen.findByLabelText('Friday')).toHaveTextContent(/Two hard days in a row/);
    expect(screen.getAllByText('You moved this from Wednesday')).toHaveLength(2);
    await press('Undo: You moved this from Wednesday');
    await press('Undo: You took this day off');
    expect(backend.calls('undoPlanChange')).toEqual([
      { params: { id: idOf(91) } },
      { params: { id: idOf(92) } },
    ]);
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

describe('a day', () => {
  test('shows what a longer group ride changes before it is saved, and can be undone after', async () => {
    const { backend } = await open('/plan');
    backend.answer('setDay', anActionResult({ effects: [anEffect()], warnings: ['That is a big week.'] }));
    await press('Saturday 15 May');
    await press('Increase time this day');
    await press('Increase time this day');
    await press('Group ride', 'switch');

    await see('Thursday becomes easy', 'That is a big week.', 'Workouts that week stay at 5h.');
    const asked = {
      params: { date: '2027-05-15' },
      body: { minutes: 180, isGroupRide: true, isPreview: true },
    };
    expect(backend.calls('setDay')).toMatchObject([asked]);
    await press('Save');
    expect(backend.calls('setDay')[1]).toMatchObject({ body: { ...asked.body, isPreview: false } });
    await press('Undo');
    expect(backend.calls('undoPlanChange')).toEqual([{ params: { id: idOf(101) } }]);
  });

  test('keeps the choice when saving fails, and sends it again under the same id', async () => {
    const { backend } = await open('/plan');
    await press('Saturday 15 May');
    await press('Day off', 'switch');
    await see('Workouts that week stay at 5h.');
    backend.fail('setDay');
    await press('Save');
    await see('The server had a fault.');
    backend.recover();
    await press('Save');

    await see('Saturday 15 May is changed.');
    const [, first, second] = backend.calls('setDay');
    expect(first).toMatchObject({ body: { minutes: 0 } });
    expect(second).toEqual(first);
  });

  test('takes any workout, by zone, length and difficulty', async () => {
    const { backend, getPathname } = await open('/plan');
    backend.answer('addWorkout', anActionResult({ effects: [anEffect()] }));
    await press('Friday 14 May');
    await press('Add a workout');
    await press('Sweet spot', 'radio');
    await press('1h 30m', 'radio');
    await press('Harder', 'radio');
    await see('Your sweet spot level is 4.2', /a step up$/, 'Thursday becomes easy.');
    await press('Add to Friday');

    expect(getPathname()).toBe('/plan');
    expect(backend.calls('getLibrary')).toContainEqual({
      query: { zone: 'sweet_spot', minutes: 90, challenge: 'harder' },
    });
    expect(backend.calls('addWorkout').at(-1)).toMatchObject({
      body: { date: '2027-05-14', alternativeId: 'sweet-spot', isPreview: false },
    });
  });

  test('that is past takes only a logged ride, which shows at once offline', async () => {
    const { backend } = await open('/plan');
    await passTime(100);
    backend.goOffline();
    await press('Tuesday 11 May');
    expect(screen.queryByText(/Time this day|Add a workout/)).toBeNull();
    await press('Log a ride');
    await press('Easy', 'radio');
    await press('Log ride');

    expect(screen.getByLabelText('Tuesday')).toHaveTextContent(/Logged ride1h.*Waiting to sync/);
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
      effects: [anEffect()],
      canUndo: false,
    });
    backend.answer('getPlanChanges', ({ query }) =>
      query.cursor
        ? { changes: [older], nextCursor: null }
        : { changes: [aPlanChange()], nextCursor: idOf(101) },
    );
    await press(/^What changed and why/);
    await press('Show older changes');

    await see('Tempo moved', 'Thursday becomes easy');
    await see('You scored over 90 three times.', 'Threshold at 250 W', 'Threshold at 258 W');
    await press(/^Undo/);
    expect(backend.calls('undoPlanChange')).toEqual([{ params: { id: idOf(101) } }]);
  });
});
