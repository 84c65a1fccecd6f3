import { expect, test } from 'vitest';

import { eventOnDay, seasonDay, weekOf } from '@/test/builders/plan-brief';
import {
  breaches,
  freshPlan,
  onDay,
  planWithRoom,
  titlesOf,
  withLoad,
  withRide,
} from '@/test/builders/plan-state';

import { skipWorkout } from '../actions';
import { adapt } from '../adapt';
import type { PlanState } from '../plan-state';
import { applyEdit } from '../plan-workouts';
import { planProgress } from '../progress';
import { undoChange } from '../undo';

const plan = planWithRoom();
const [key] = plan.workouts;
const makeUpsOf = ({ workouts }: PlanState) => workouts.filter(({ makeUpFor }) => makeUpFor !== null);

test('a missed key workout stays where it was, and its make-up takes the next free day', () => {
  const state = onDay(plan, 2);
  expect(state.workouts).toMatchObject([
    { id: key.id, date: seasonDay(1), status: 'missed', madeUpOn: seasonDay(2) },
    { title: key.title, date: seasonDay(2), status: 'planned', movedFrom: seasonDay(1) },
  ]);
  expect(state.changes).toMatchObject([
    {
      title: `${key.title} moved to Wednesday`,
      cause: 'You missed this key workout on Tuesday. Wednesday is your next free riding day.',
    },
  ]);
  expect(planProgress(state).plannedTss).toBe(key.plannedTss);
});

test('done beats skipped, and skipped beats missed', () => {
  const skipped = onDay(skipWorkout(plan, key, 'Rain').state, 2);
  const ridden = adapt(withRide(skipped, key));
  const rideDeleted = adapt({ ...ridden, rides: [], riddenTss: new Map() });
  expect([skipped, ridden, rideDeleted].map(({ workouts }) => workouts[0].status)).toEqual([
    'skipped',
    'done',
    'skipped',
  ]);
  expect([skipped, ridden, rideDeleted].map((state) => makeUpsOf(state).length)).toEqual([1, 0, 1]);
  expect(rideDeleted.workouts[0].skipReason).toBe('Rain');
});

test.each<[string, PlanState]>([
  ['is too short', { ...plan, availability: weekOf(60, 60, 30, 60, 60, 60, 60) }],
  ['has a ride already', withLoad(plan, seasonDay(2), 10)],
  [
    'is spent away',
    { ...plan, timeOff: [{ id: 'off', kind: 'away', from: seasonDay(2), to: seasonDay(2) }] },
  ],
])('a make-up passes over a day that %s', (_, state) => {
  expect(makeUpsOf(onDay(state, 2))).toMatchObject([{ date: seasonDay(3) }]);
});

test('a make-up keeps clear of another hard day', () => {
  const state = onDay(
    applyEdit(plan, { before: [], after: [{ ...key, id: 'thursday', date: seasonDay(3) }] }),
    2,
  );
  expect(makeUpsOf(state)).toMatchObject([{ date: seasonDay(5) }]);
  expect(breaches(state)).toEqual([]);
});

test('with no free day the workout is dropped, and the rider is told once', () => {
  const full = freshPlan();
  const state = onDay(onDay(full, 2), 3);
  expect(makeUpsOf(state)).toEqual([]);
  expect(titlesOf(state)).toEqual([`${full.workouts[0].title} won't be made up`]);
});

test.each<[string, PlanState]>([
  [
    'across an illness',
    { ...plan, timeOff: [{ id: 'off', kind: 'ill', from: seasonDay(2), to: seasonDay(2) }] },
  ],
  [
    'in the two days before the event',
    { ...plan, season: { ...plan.season, goal: eventOnDay(4), end: seasonDay(4) } },
  ],
  ['for a workout that is not key', { ...plan, workouts: [{ ...key, isKey: false }] }],
])('nothing is made up %s', (_, state) => {
  expect(makeUpsOf(onDay(state, 2))).toEqual([]);
});

test('a missed make-up is not moved again', () => {
  expect(makeUpsOf(onDay(onDay(plan, 2), 3))).toMatchObject([{ date: seasonDay(2), status: 'missed' }]);
});

test('an undone make-up does not come back', () => {
  const state = onDay(plan, 2);
  const undone = onDay(undoChange(state, state.changes[0].id), 3);
  expect(undone.workouts).toMatchObject([{ status: 'missed', madeUpOn: null }]);
});
