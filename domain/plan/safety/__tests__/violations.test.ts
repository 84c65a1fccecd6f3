import { describe, expect, it } from 'vitest';

import type { PlanBrief } from '@/domain/plan/coach';
import {
  easyStep,
  recoveryStep,
  repeated,
  sprintStep,
  steadySteps,
  workStep,
} from '@/domain/plan/sessions/steps';
import type { DatedWorkout } from '@/domain/plan/workout';
import {
  buildBrief,
  BY_HEART_RATE,
  BY_POWER,
  effortSteps,
  eventOnDay,
  seasonDay,
  weekOf,
  workoutOnDay,
} from '@/test/builders/plan-brief';

import { findDraftViolations, findViolations } from '../violations';
import { lowestWPrimeBalance } from '../w-prime';

const ALWAYS_FREE = { availability: weekOf(...Array(7).fill(360)), fitness: { ctl: 50, atl: 50 } };
const VERY_FIT = { fitness: { ctl: 120, atl: 120 } };

const easy = (day: number, minutes = 60) =>
  workoutOnDay(day, steadySteps(minutes * 60, 65), { family: 'endurance' });
const hard = (day: number) => workoutOnDay(day, effortSteps(2, 10, 96), { isKey: true });
const ill = (from: number, to: number) => ({
  kind: 'ill' as const,
  from: seasonDay(from),
  to: seasonDay(to),
});

function violationsOf(workouts: DatedWorkout[], brief: Partial<PlanBrief> = {}) {
  return findViolations(buildBrief({ ...ALWAYS_FREE, ...brief }), workouts);
}

function rulesBrokenBy(workouts: DatedWorkout[], brief?: Partial<PlanBrief>) {
  return [...new Set(violationsOf(workouts, brief).map(({ rule }) => rule))];
}

describe('findViolations', () => {
  it('finds nothing wrong with a sensible week', () => {
    expect(violationsOf([hard(1), easy(2), hard(3), easy(5, 180)])).toEqual([]);
  });

  const sprints = (restSec: number) => [
    easyStep(600, 60),
    ...repeated(4, [sprintStep(30)], [recoveryStep(restSec)]),
    recoveryStep(300),
  ];
  const byHeartRate = workoutOnDay(0, [easyStep(3600, 65)], {}, BY_HEART_RATE);
  const racing = {
    ...byHeartRate,
    intervals: [{ ...byHeartRate.intervals[0], targetLowPct: 50, targetHighPct: 115 }],
  };

  it.each<[string, string, DatedWorkout[], Partial<PlanBrief>?]>([
    ['interval', 'an interval under 30 s', [workoutOnDay(0, [easyStep(600, 60), easyStep(29, 60)])]],
    ['interval', 'an interval over an hour', [workoutOnDay(0, [easyStep(3601, 60)])]],
    ['interval', 'a band that is upside down', [workoutOnDay(0, [{ sec: 600, lowPct: 70, highPct: 50 }])]],
    ['S1', 'more than the day holds', [easy(0, 40), easy(0, 25)], { availability: weekOf(60) }],
    ['S1', 'a day away', [easy(1)], { timeOff: [{ ...ill(1, 1), kind: 'away' }] }],
    ['S1', "the event's day", [easy(30)], { goal: eventOnDay(30) }],
    ['S1', 'a day after the end', [easy(84)]],
    ['S2', 'a wrong TSS', [{ ...easy(0), plannedTss: 10 }]],
    [
      'S2',
      'watts written into a note',
      [workoutOnDay(0, effortSteps(2, 10, 96), { noteTemplate: 'Hold 300 W.' })],
    ],
    [
      'S2',
      'an unknown placeholder',
      [workoutOnDay(0, effortSteps(2, 10, 96), { noteTemplate: 'Hold {watts}.' })],
    ],
    ['S3', 'a week with no day off', [0, 1, 2, 3, 4, 5, 6].map((day) => easy(day))],
    [
      'S4',
      'a jump in load',
      [0, 1, 2, 3, 4, 6].map((day) => easy(day, 115)),
      { fitness: { ctl: 30, atl: 0 } },
    ],
    ['S5', 'two huge days running', [easy(0, 270), easy(1, 270)]],
    ['S6', 'a third hard day', [hard(0), hard(2), hard(4)]],
    ['S6', 'too many hours', [easy(0, 250), easy(2, 250), easy(4, 250)], VERY_FIT],
    ['S6', 'too many hard minutes in a week', [0, 2].map((day) => workoutOnDay(day, effortSteps(2, 18, 96)))],
    ['S6', 'too many minutes in a session', [workoutOnDay(0, effortSteps(3, 14, 96))]],
    ['S6', 'sprints too close together', [workoutOnDay(0, sprints(210))]],
    ['S7', 'a hard day after a hard day', [hard(6), hard(7)]],
    ['S7', 'a hard day after a very big ride', [easy(0, 225), hard(1)]],
    ['S7', 'a hard day before the event', [hard(29)], { goal: eventOnDay(30) }],
    ['S8', 'no warm-up', [workoutOnDay(0, [easyStep(540, 60), workStep(1200, 96), recoveryStep(300)])]],
    ['S9', 'efforts that nobody could finish', [workoutOnDay(0, effortSteps(3, 6, 120, 1))]],
    ['S10', 'a heart rate over the ceiling', [{ ...racing, note: 'Hold 80–184 bpm.' }]],
    ['S11', 'a hard day soon after a short illness', [hard(3)], { timeOff: [ill(0, 0)] }],
    [
      'S11',
      'a hard day soon after an illness entered in two parts',
      [hard(11)],
      { timeOff: [ill(3, 5), ill(0, 2)] },
    ],
    ['S11', 'a full week after a long illness', [easy(5, 150), easy(8, 160)], { timeOff: [ill(0, 3)] }],
  ])('reports %s for %s', (rule, _, workouts, brief) => {
    expect(rulesBrokenBy(workouts, brief)).toContain(rule);
  });

  it('allows what sits just inside the limits', () => {
    expect(rulesBrokenBy([workoutOnDay(0, sprints(240)), workoutOnDay(2, effortSteps(2, 20, 96))])).toEqual(
      [],
    );
    expect(rulesBrokenBy([hard(4)], { timeOff: [ill(0, 0)] })).toEqual([]);
    expect(rulesBrokenBy([easy(0, 225), hard(1)], VERY_FIT)).toEqual([]);
  });

  it('exempts a test from the limits on minutes and on W′', () => {
    const steps = effortSteps(1, 20, 115);
    expect(rulesBrokenBy([workoutOnDay(0, steps)])).toEqual(['S6', 'S9']);
    expect(rulesBrokenBy([workoutOnDay(0, steps, { family: 'test' })])).toEqual([]);
  });

  describe('on a plan in progress', () => {
    const ridden = (day: number, tss: number, workouts: DatedWorkout[] = []) => ({
      date: seasonDay(day),
      tss,
      workouts,
    });

    it("counts yesterday's hard workout against today's", () => {
      const brief = { from: seasonDay(2), recentDays: [ridden(1, 45, [hard(1)])] };
      expect(violationsOf([hard(2)], brief)).toMatchObject([{ rule: 'S7', date: seasonDay(2) }]);
    });

    it('blames the heaviest workout that is not key when unplanned rides overload the week', () => {
      const brief = { from: seasonDay(3), recentDays: [ridden(0, 230), ridden(1, 200)] };
      expect(violationsOf([hard(3), easy(4, 40), easy(6, 80)], brief)).toMatchObject([
        { rule: 'S4', date: seasonDay(6) },
      ]);
    });

    it('says nothing of a week in which no workout can change any more', () => {
      const recentDays = [0, 1, 2, 3].map((day) => ridden(day, 200, [hard(day)]));
      expect(violationsOf([easy(8)], { from: seasonDay(4), recentDays })).toEqual([]);
    });
  });
});

describe('findDraftViolations', () => {
  it('refuses a workout that is only rideable until the first raise', () => {
    const brief = buildBrief({ ...ALWAYS_FREE, level: 'competitive' });
    const workouts = [workoutOnDay(0, effortSteps(5, 5, 120))];

    expect(findViolations(brief, workouts)).toEqual([]);
    expect(findDraftViolations(brief, workouts)).toMatchObject([{ rule: 'S9' }]);
  });
});

describe('lowestWPrimeBalance', () => {
  it.each([
    [51, effortSteps(5, 4, 115, 4)],
    [19, effortSteps(5, 5, 120, 5)],
    [-7, effortSteps(5, 5, 120, 2.5)],
  ])('bottoms out at %i in a hundred for a known session', (pct, steps) => {
    expect(Math.round(100 * lowestWPrimeBalance(steps, BY_POWER))).toBe(pct);
  });
});
