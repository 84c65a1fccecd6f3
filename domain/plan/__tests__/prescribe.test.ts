import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { trainingStress } from '@/domain/load/tss';
import { normalizedPower } from '@/domain/ride/normalized-power';
import { BY_HEART_RATE, BY_POWER, effortSteps, workoutOnDay } from '@/test/builders/plan-brief';

import { prescribe } from '../prescribe';
import { easyStep, recoveryStep, sprintStep, workStep } from '../sessions/steps';
import { labelSteps } from '../step-groups';
import { absoluteTarget, intervalMidpoint } from '../targets';

describe('prescribe', () => {
  it('gives the TSS that riding every shown midpoint earns, second by second', () => {
    const step = fc.tuple(fc.integer({ min: 30, max: 900 }), fc.integer({ min: 45, max: 195 }));
    fc.assert(
      fc.property(fc.array(step, { minLength: 1 }), fc.integer({ min: 80, max: 110 }), (steps, factorPct) => {
        const calibration = { ...BY_POWER, factor: factorPct / 100 };
        const workout = workoutOnDay(
          0,
          steps.map(([sec, pct]) => workStep(sec, pct)),
          {},
          calibration,
        );
        const ridden = workout.intervals.flatMap((interval) =>
          Array(interval.sec).fill(intervalMidpoint(interval)),
        );
        const earned = trainingStress(ridden.length, normalizedPower(ridden) / 100);

        expect(workout.plannedSec).toBe(ridden.length);
        expect(Math.abs(workout.plannedTss - earned)).toBeLessThan(0.500001);
      }),
    );
  });

  it('gives 81 TSS for an hour at 90% of threshold heart rate', () => {
    expect(workoutOnDay(0, [workStep(3600, 80)], {}, BY_HEART_RATE).plannedTss).toBe(81);
  });

  it.each([
    ['as planned', BY_POWER, '30 min at 238–263 W, for 67 TSS.'],
    ['after a new FTP', { ...BY_POWER, ftpW: 300 }, '30 min at 285–315 W, for 67 TSS.'],
    ['after a 5% cut', { ...BY_POWER, factor: 0.95 }, '30 min at 225–250 W, for 60 TSS.'],
    ['after a switch to heart rate', BY_HEART_RATE, '30 min at 152–168 bpm, for 69 TSS.'],
  ])('keeps the note true %s', (_, calibration, note) => {
    const workout = workoutOnDay(0, effortSteps(2, 15, 100), {
      noteTemplate: '{work} at {main}, for {load}.',
    });
    expect(prescribe(workout, calibration)).toMatchObject({ note, date: workout.date });
  });

  it('asks for a sprint at full effort, with watts only as a floor', () => {
    const steps = [easyStep(600, 60), sprintStep(30), recoveryStep(300)];
    expect(workoutOnDay(0, steps).note).toBe('Hold full effort (never under 400 W).');
  });

  it('turns 65% and 120% of FTP into 132 bpm and an effort by feel that never shows more than 176', () => {
    const workout = workoutOnDay(0, [easyStep(600, 65), workStep(240, 120)], {}, BY_HEART_RATE);
    const [easy, hard] = labelSteps(workout);

    expect(absoluteTarget(intervalMidpoint(easy.interval), 160)).toBe(132);
    expect(easy.feel).toBeNull();
    expect(absoluteTarget(hard.interval.targetHighPct, 160)).toBe(176);
    expect(hard.feel).toBe('9 out of 10 by feel');
    expect(workout.note).toBe('Hold 9 out of 10 by feel.');
  });

  it('never asks for more than a maximum heart rate that is close to threshold', () => {
    const [interval] = workoutOnDay(0, [workStep(240, 120)], {}, { ...BY_HEART_RATE, maxHr: 168 }).intervals;
    expect(absoluteTarget(interval.targetHighPct, 160)).toBe(168);
  });
});
