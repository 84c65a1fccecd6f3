import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  BY_HEART_RATE,
  BY_POWER,
  effortSteps,
  eventOnDay,
  seasonDay,
  workoutOnDay,
} from '@/test/builders/plan-brief';
import { breaches, freshPlan, rideNext, rideUntil, titlesOf, withRide } from '@/test/builders/plan-state';
import { variedBriefs } from '@/test/builders/varied-briefs';

import { isHard } from '../../plan/intensity';
import { adapt } from '../adapt';
import { answerOffer, offersFor } from '../offers';
import type { PlanWorkout } from '../plan-state';
import { applyEdit, plannedFrom, redesigned } from '../plan-workouts';
import { changeProfile, factorAfterFtpChange } from '../profile-change';
import { undoChange } from '../undo';

const plan = freshPlan({ goal: eventOnDay(140) });
const scoring = (...scores: number[]) => scores.map((score) => ({ score }));

test('on any fresh plan, three scores over 90 give +3% and three under 60 give −5%, safely', () => {
  const ridesTwiceAWeek = variedBriefs.filter(({ availability }) => availability.length > 1);
  fc.assert(
    fc.property(ridesTwiceAWeek, (brief) => {
      const fresh = freshPlan(brief);
      const outcomes = [scoring(91, 95, 100), scoring(59, 30, 0)].map((rides) => rideNext(fresh, ...rides));
      expect(outcomes.map(({ memory }) => memory.factor)).toEqual([1.03, 0.95]);
      expect(outcomes.flatMap(breaches)).toEqual([]);
    }),
    { numRuns: 8 },
  );
});

test('a heart-rate rider is told what a cut means in beats', () => {
  const { changes } = rideNext(freshPlan({ calibration: BY_HEART_RATE }), ...scoring(50, 50, 50));
  const [{ before, after }] = changes.filter(({ title }) => title === 'Targets lowered by 5%');
  const [was, is] = [before, after].map((line) => Number(/(\d+)–\d+ bpm/.exec(line)?.[1]));
  expect(is).toBeLessThan(was);
});

test('only planned workouts after today change', () => {
  const state = rideNext(plan, ...scoring(95, 95, 95));
  expect(state.workouts.map(({ calibration }) => calibration.factor)).toEqual(
    plan.workouts.map((_, index) => (index < 3 ? 1 : 1.03)),
  );
  expect(state.changes).toMatchObject([
    { title: 'Targets raised by 3%', cause: expect.stringContaining('95, 95 and 95') },
  ]);
});

test.each([
  ['scores of exactly 90', scoring(90, 95, 95)],
  ['scores of exactly 60', scoring(60, 50, 50)],
  ['high scores beside one under 60', scoring(50, 95, 95, 95)],
  ['easy rides beside a failed hard one', [{ score: 85, workDelivered: 0.97 }, ...scoring(95, 95, 95)]],
  [
    'a high score that left efforts out',
    [{ score: 93, workDelivered: 0.85, didTheWork: false }, ...scoring(95, 95)],
  ],
  ['low scores more than 14 days apart', scoring(50, 50, 80, 80, 80, 80, 80, 80, 80, 50)],
  ['history', scoring(40, 40, 40).map((ride) => ({ ...ride, isHistory: true }))],
])('the factor is not moved by %s', (_, rides) => {
  expect(rideNext(plan, ...rides).memory.factor).toBe(1);
});

test('a cut beats a raise', () => {
  const scores = [95, 95, 95, 50, 50, 50];
  const atOnce = scores.reduce(
    (state, score, index) => withRide(state, plan.workouts[index], { score }),
    plan,
  );
  expect(adapt({ ...atOnce, today: plan.workouts[5].date }).memory.factor).toBe(0.95);
});

test('spent scores fire nothing when they are deleted and come back as other copies, in another order', () => {
  const cut = rideNext(plan, ...scoring(50, 50, 50));
  const deleted = adapt({ ...cut, rides: [] });
  const copies = cut.rides.map((ride) => ({ ...ride, startMs: ride.startMs + 180_000, score: 45 })).reverse();
  expect(rideNext(adapt({ ...deleted, rides: copies }), ...scoring(50, 50)).memory.factor).toBe(0.95);
  expect(rideNext(cut, ...scoring(50, 50, 50)).memory.factor).toBe(0.9025);
});

test('no raise comes within 14 days of a change, or within 42 of a cut', () => {
  const factorOn = (day: number, first: number) =>
    rideUntil(rideNext(plan, ...scoring(first, first, first)), day, () => ({ score: 99 })).memory.factor;
  expect([factorOn(19, 99), factorOn(20, 99)]).toEqual([1.03, 1.0609]);
  expect([factorOn(47, 40), factorOn(48, 40)]).toEqual([0.95, 0.9785]);
});

test('no raise comes in the taper', () => {
  const lastDays = rideUntil(freshPlan({ goal: eventOnDay(34) }), 25);
  expect(rideNext(lastDays, ...scoring(99, 99, 99)).memory.factor).toBe(1);
});

test('cuts stop at 0.80', () => {
  expect(rideUntil(plan, 42, () => ({ score: 30 })).memory.factor).toBe(0.8);
});

test('a raise goes only as far as every workout can still be finished', () => {
  const racer = freshPlan({ level: 'competitive' });
  const [hard] = plannedFrom(racer, seasonDay(14)).filter(isHard);
  const nearLimit = redesigned(hard, workoutOnDay(0, effortSteps(5, 5, 120)));
  const state = rideNext(applyEdit(racer, { before: [hard], after: [nearLimit] }), ...scoring(99, 99, 99));
  expect(state.memory.factor).toBe(1.01);
  expect(breaches(state)).toEqual([]);
});

test('reaching 1.10 schedules a test', () => {
  const state = rideNext(freshPlan({ calibration: { ...BY_POWER, factor: 1.09 } }), ...scoring(99, 99, 99));
  expect(state.memory.factor).toBe(1.1);
  expect(plannedFrom(state, state.today).find(isHard)?.family).toBe('test');
  expect(breaches(state)).toEqual([]);
});

test('an undone raise does not come straight back', () => {
  const raised = rideNext(plan, ...scoring(99, 99, 99));
  const undone = rideNext(adapt(undoChange(raised, raised.changes[0].id)), ...scoring(99, 99, 99));
  expect(undone.workouts.at(-1)).toEqual(plan.workouts.at(-1));
  expect(undone.changes).toMatchObject([{ isUndone: true }]);
});

describe('the offered cut', () => {
  const short = rideUntil(plan, 11, () => ({ score: 70, workDelivered: 0.9 }));

  test('follows three hard workouts under 96%, and applies only when accepted', () => {
    expect(offersFor(short)).toMatchObject([{ kind: 'lower_targets', title: 'Lower your targets by 5%?' }]);
    const answers = [true, false].map((isAccepted) => adapt(answerOffer(short, 'lower_targets', isAccepted)));
    expect(answers.map(({ memory }) => memory.factor)).toEqual([0.95, 1]);
    expect(answers.flatMap(offersFor)).toEqual([]);
  });

  test('is refused when it was never made', () => {
    expect(() => answerOffer(plan, 'lower_targets', true)).toThrow('no longer open');
  });
});

describe('a test result', () => {
  const testing = (impliedFtpW: number) => (workout: PlanWorkout) =>
    workout.family === 'test' ? { impliedFtpW } : {};

  test('holds raises to 5% above it, even when the next test is missed', () => {
    const tested = rideUntil(plan, 35, testing(250));
    const { factor } = rideUntil(tested, 125, ({ family }) =>
      family === 'test' ? null : { score: 99 },
    ).memory;
    expect(factor).toBeGreaterThanOrEqual(1.03);
    expect(factor).toBeLessThanOrEqual(1.05);
  });

  test('well under the targets brings an offer to match it', () => {
    expect(answerOffer(rideUntil(plan, 35, testing(225)), 'lower_targets', true).memory.factor).toBe(0.9);
  });

  test('is ignored where the rider gave the test up', () => {
    expect(offersFor(rideUntil(plan, 35, testing(140)))).toEqual([]);
  });
});

describe('a new FTP', () => {
  test.each([
    [1.06, 265, 1],
    [1.1, 255, 1.0784],
    [1.06, 300, 1],
    [1.06, 230, 1.06],
    [0.9, 240, 0.9375],
    [0.9, 200, 1],
    [0.9, 270, 0.9],
  ])('takes a factor of %d at 250 W, at %d W, to %d', (factor, ftpW, expected) => {
    expect(factorAfterFtpChange(factor, 250, ftpW)).toBe(expected);
  });

  test('rewrites the watts of coming workouts only', () => {
    const raised = rideNext(plan, ...scoring(99, 99, 99));
    const state = changeProfile(raised, { ...raised, thresholds: { ...raised.thresholds, ftpW: 275 } });
    expect(state.workouts.slice(0, 3)).toEqual(raised.workouts.slice(0, 3));
    expect(state.workouts[3].calibration).toMatchObject({ ftpW: 275, factor: 1 });
    expect(titlesOf(state).at(-1)).toBe('Targets follow your new FTP');
    expect(() => undoChange(state, raised.changes[0].id)).toThrow("can't be undone");
  });
});
