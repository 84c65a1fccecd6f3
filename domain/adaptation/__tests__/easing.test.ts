import fc from 'fast-check';
import { expect, test } from 'vitest';

import { seasonDay } from '@/test/builders/plan-brief';
import { breaches, freshPlan, onDay, rideUntil, titlesOf, withLoad } from '@/test/builders/plan-state';
import { variedBriefs } from '@/test/builders/varied-briefs';

import { isHard } from '../../plan/intensity';
import { rescheduleWorkout } from '../actions';
import { adapt } from '../adapt';
import { workoutsOn } from '../plan-workouts';
import { undoChange } from '../undo';

const plan = freshPlan();
const afterBigRide = adapt(withLoad(plan, seasonDay(0), 200));

test('a big unplanned ride eases the next days, and says why', () => {
  expect(workoutsOn(afterBigRide, seasonDay(1)).filter(isHard)).toEqual([]);
  expect(breaches(afterBigRide)).toEqual([]);
  expect(afterBigRide.changes).toMatchObject([
    {
      cause: expect.stringContaining('You rode 200 TSS more than planned on Monday.'),
      before: expect.stringContaining(plan.workouts[0].title),
    },
  ]);
});

test('deleting that ride puts the workouts back', () => {
  expect(adapt({ ...afterBigRide, riddenTss: new Map() }).workouts).toEqual(plan.workouts);
});

test('an undone easing does not come back the next morning', () => {
  const undone = adapt(undoChange(afterBigRide, afterBigRide.changes[0].id));
  expect(onDay(undone, 1).workouts).toEqual(plan.workouts);
});

test('an easing cannot be undone once its first workout has passed', () => {
  expect(() => undoChange(onDay(afterBigRide, 2), afterBigRide.changes[0].id)).toThrow("can't be undone");
});

test.each([0.92, 1.08])('riding at %d of the planned load all season changes nothing', (share) => {
  expect(titlesOf(rideUntil(plan, 84, ({ plannedTss }) => ({ tss: plannedTss * share })))).toEqual([]);
});

test('a move that the rider was warned about stands, and so does its neighbour', () => {
  const { state, warnings } = rescheduleWorkout(plan, plan.workouts[0], seasonDay(2));
  expect(warnings).toEqual([
    "Wed 3 Mar isn't one of your training days.",
    'Thu 4 Mar is a hard day straight after another.',
  ]);
  expect(rideUntil(adapt(state), 7).changes).toMatchObject([{ madeBy: 'rider' }]);
});

test('after missed days and a big ride, every safety rule holds and a second run changes nothing', () => {
  fc.assert(
    fc.property(
      variedBriefs,
      fc.integer({ min: 7, max: 20 }),
      fc.integer({ min: 250, max: 450 }),
      (brief, day, tss) => {
        const missed = onDay(freshPlan(brief), day);
        for (const state of [missed, adapt(withLoad(missed, seasonDay(day), tss))]) {
          expect(breaches(state)).toEqual([]);
          expect(adapt(state)).toEqual(state);
        }
      },
    ),
    { numRuns: 8 },
  );
});
