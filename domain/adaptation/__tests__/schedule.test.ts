import fc from 'fast-check';
import { expect, test } from 'vitest';

import { seasonDay, weekOf } from '@/test/builders/plan-brief';
import { breaches, freshPlan, onDay, planWithRoom, rideUntil } from '@/test/builders/plan-state';
import { variedBriefs } from '@/test/builders/varied-briefs';

import { daysBetween, plusDays } from '../../calendar';
import { sumOf } from '../../numbers';
import { isHard } from '../../plan/intensity';
import { TIME_OFF_KINDS, type TimeOffKind } from '../../rider';
import { rescheduleWorkout } from '../actions';
import { adapt } from '../adapt';
import type { PlanState } from '../plan-state';
import { plannedFrom } from '../plan-workouts';
import { addTimeOff, changeAvailability, endTimeOff } from '../schedule';
import { undoChange } from '../undo';

const plan = rideUntil(freshPlan(), 7);

function off(state: PlanState, kind: TimeOffKind, first: number, last: number) {
  return adapt(addTimeOff(state, { kind, from: seasonDay(first), to: seasonDay(last) }).state);
}

function between({ workouts }: PlanState, first: number, last: number) {
  return workouts.filter(({ date }) => date >= seasonDay(first) && date <= seasonDay(last));
}

test('five days ill are cleared, and followed by five easy days and a light week', () => {
  const state = off(plan, 'ill', 7, 11);
  const tssOf = (first: number, last: number) =>
    sumOf(between(state, first, last), ({ plannedTss }) => plannedTss);
  expect(between(state, 0, 6)).toEqual(between(plan, 0, 6));
  expect(between(state, 7, 11)).toEqual([]);
  expect(between(state, 12, 16).filter(isHard)).toEqual([]);
  expect(tssOf(12, 18)).toBeGreaterThan(0);
  expect(tssOf(12, 18)).toBeLessThanOrEqual(0.6 * tssOf(0, 6));
});

test('a trip weeks ahead leaves the days before it alone', () => {
  const state = off(plan, 'away', 30, 36);
  expect(between(state, 0, 36)).toEqual(between(plan, 0, 29));
});

test('illness reported late excuses the missed workout and removes its make-up', () => {
  const state = off(onDay(planWithRoom(), 2), 'ill', 0, 1);
  expect(state.workouts[0]).toMatchObject({ status: 'skipped', skipReason: 'You were ill.', madeUpOn: null });
  expect(between(state, 2, 4).filter(isHard)).toEqual([]);
});

test('overlapping time off merges, and a repeat changes nothing', () => {
  const merged = off(off(plan, 'ill', 7, 9), 'ill', 9, 12);
  expect(merged.timeOff).toMatchObject([{ from: seasonDay(7), to: seasonDay(12) }]);
  expect(off(merged, 'ill', 7, 9)).toEqual(merged);
});

test('an illness ended early is planned again, with care for the days really ill', () => {
  const ill = onDay(off(plan, 'ill', 7, 27), 10);
  const back = adapt(endTimeOff(ill, ill.timeOff[0]));
  expect(back.timeOff).toMatchObject([{ to: seasonDay(9) }]);
  expect(between(back, 10, 12).map(isHard)).toEqual([false, false]);
});

test('replanning works around a workout that the rider moved', () => {
  const [tuesday] = plannedFrom(plan, seasonDay(14));
  const state = off(rescheduleWorkout(plan, tuesday, seasonDay(14)).state, 'away', 8, 8);
  expect(between(state, 14, 15)).toMatchObject([
    { id: tuesday.id, date: seasonDay(14), title: tuesday.title },
  ]);
});

test('undoing an availability edit brings the old week back', () => {
  const edited = changeAvailability(plan, weekOf(45, 0, 45, 0, 45, 0, 0));
  const undone = undoChange(edited, edited.changes[0].id);
  expect(undone.availability).toEqual(plan.availability);
  expect(between(undone, 7, 20).map(({ date }) => date)).toEqual(
    between(plan, 7, 20).map(({ date }) => date),
  );
});

test('time off of over a year is refused', () => {
  expect(() => off(plan, 'away', 7, 400)).toThrow('at most 365 days');
});

const lifeEvent = fc.oneof(
  fc.record({
    kind: fc.constantFrom(...TIME_OFF_KINDS),
    inDays: fc.integer({ min: -10, max: 20 }),
    days: fc.nat(15),
  }),
  fc.record({ availability: variedBriefs.map(({ availability }) => availability) }),
  fc.record({ rideDays: fc.integer({ min: 1, max: 9 }) }),
  fc.constant({ isBackEarly: true }),
);
type LifeEvent = typeof lifeEvent extends fc.Arbitrary<infer Event> ? Event : never;

function live(state: PlanState, event: LifeEvent) {
  if ('availability' in event) return changeAvailability(state, event.availability);
  if ('rideDays' in event) return rideUntil(state, daysBetween(seasonDay(0), state.today) + event.rideDays);
  if ('isBackEarly' in event) return state.timeOff.reduce(endTimeOff, state);
  const from = plusDays(state.today, event.inDays);
  return addTimeOff(state, { kind: event.kind, from, to: plusDays(from, event.days) }).state;
}

test('after random illness, travel and availability edits, the plan meets every safety rule', () => {
  fc.assert(
    fc.property(variedBriefs, fc.array(lifeEvent, { minLength: 3, maxLength: 7 }), (brief, events) => {
      let state = freshPlan(brief);
      for (const event of events) {
        state = adapt(live(state, event));
        expect(breaches(state)).toEqual([]);
      }
    }),
    { numRuns: 12 },
  );
});
