import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { trainingStress } from '@/domain/load/tss';
import { normalizedPower } from '@/domain/ride/normalized-power';
import { renderNote } from '@/domain/workouts/notes';
import { easyStep, effortStep, recoveryStep, sprintStep } from '@/domain/workouts/steps';

import { prescribe } from '../prescribe';
import { labelSteps } from '../step-groups';
import { absoluteTarget, intervalMidpoint } from '../targets';

const BY_POWER = { ftpW: 250, thresholdHr: 160, maxHr: 180, factor: 1 };
const BY_HEART_RATE = { ...BY_POWER, ftpW: null };

function workoutOf(structure, calibration = BY_POWER, template = 'Hold {main}.') {
  const workout = prescribe(
    { title: 'Steps', family: 'threshold', structure, recipe: { family: 'threshold', minutes: 60 } },
    calibration,
  );
  return { ...workout, note: renderNote([template], workout) };
}

describe('prescribe', () => {
  it('gives the TSS that riding every shown midpoint earns, second by second', () => {
    const step = fc.tuple(fc.integer({ min: 30, max: 900 }), fc.integer({ min: 45, max: 195 }));
    fc.assert(
      fc.property(fc.array(step, { minLength: 1 }), fc.integer({ min: 80, max: 110 }), (steps, factorPct) => {
        const calibration = { ...BY_POWER, factor: factorPct / 100 };
        const workout = workoutOf(
          steps.map(([sec, pct]) => effortStep(sec, pct)),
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
    expect(workoutOf([effortStep(3600, 80)], BY_HEART_RATE).plannedTss).toBe(81);
  });

  it.each([
    ['as planned', BY_POWER, '30 min at 238–263 W, for 67 TSS.'],
    ['after a new FTP', { ...BY_POWER, ftpW: 300 }, '30 min at 285–315 W, for 67 TSS.'],
    ['after a 5% cut', { ...BY_POWER, factor: 0.95 }, '30 min at 225–250 W, for 60 TSS.'],
    ['after a switch to heart rate', BY_HEART_RATE, '30 min at 152–168 bpm, for 69 TSS.'],
  ])('keeps the note true %s', (_, calibration, note) => {
    const steps = [
      easyStep('warm_up', 600, 60),
      effortStep(900, 100),
      recoveryStep(300),
      effortStep(900, 100),
      recoveryStep(300),
    ];
    expect(workoutOf(steps, calibration, '{work} at {main}, for {load}.').note).toBe(note);
  });

  it('asks for a sprint at full effort', () => {
    const steps = [easyStep('steady', 600, 60), sprintStep(30), recoveryStep(300)];
    expect(workoutOf(steps).note).toBe('Hold full effort.');
  });

  it('turns 65% and 120% of FTP into 132 bpm and an effort by feel that never shows more than 176', () => {
    const workout = workoutOf([easyStep('steady', 600, 65), effortStep(240, 120)], BY_HEART_RATE);
    const [easy, hard] = labelSteps(workout);

    expect(absoluteTarget(intervalMidpoint(easy.interval), 160)).toBe(132);
    expect(easy.feel).toBeNull();
    expect(absoluteTarget(hard.interval.targetHighPct, 160)).toBe(176);
    expect(hard.feel).toBe('9 out of 10 by feel');
    expect(workout.note).toBe('Hold 9 out of 10 by feel.');
  });

  it('never asks for more than a maximum heart rate that is close to threshold', () => {
    const [interval] = workoutOf([effortStep(240, 120)], { ...BY_HEART_RATE, maxHr: 168 }).intervals;
    expect(absoluteTarget(interval.targetHighPct, 160)).toBe(168);
  });
});
