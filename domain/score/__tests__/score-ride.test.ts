import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { rideWorkout } from '@/dev/rides/workout-ride';
import { TARGET_BASES } from '@/domain/plan/workout';
import { NO_POWER } from '@/domain/ride/samples';
import { PERSONA_IDS, RANGES } from '@/domain/rider';
import {
  type Block,
  blocksOf,
  cleaned,
  HARD_WORKOUTS,
  outing,
  riddenAs,
  scored,
  scoreInput,
  step,
  THRESHOLDS,
  workoutOf,
} from '@/test/builders/scoring';

import { scoreRide } from '../score-ride';

const { threshold, sprints } = HARD_WORKOUTS;

const anyStep = fc
  .tuple(fc.integer({ min: 30, max: 600 }), fc.integer({ min: 40, max: 200 }), fc.nat(40))
  .map(([sec, low, width]) => step(sec, low, Math.min(200, low + width)));
const anySteps = fc.array(anyStep, { minLength: 1, maxLength: 12 });
const anyCalibration = fc
  .record({
    ftpW: fc.integer(RANGES.ftpW),
    thresholdHr: fc.integer(RANGES.thresholdHr),
    factor: fc.integer({ min: 800, max: 1100 }).map((thousandths) => thousandths / 1000),
  })
  .map((calibration) => ({ ...calibration, maxHr: calibration.thresholdHr + 10 }));

describe('scoreRide', () => {
  it('gives 100 for riding any workout exactly, in whole watts or beats', () => {
    fc.assert(
      fc.property(anySteps, anyCalibration, fc.constantFrom(...TARGET_BASES), (steps, calibration, basis) => {
        const workout = { ...workoutOf('threshold', steps), calibration };
        const { points } = rideWorkout(workout, 'exact', { ...outing(1), ...calibration });
        const samples = {
          power: Int16Array.from(points, ({ power }) => Number(power)),
          hr: Uint8Array.from(points, ({ hr }) => Number(hr)),
        };
        const score = scored(
          workout,
          { samples, durationSec: points.length },
          { basis, thresholds: calibration },
        );
        expect(score).toMatchObject({ total: 100, power: 100, duration: 100, zones: 100, didTheWork: true });
      }),
      { numRuns: 300 },
    );
  });

  it('gives any ride sub-scores that add up, intervals laid end to end, and advice with a figure', () => {
    const anyBlock = fc.tuple(fc.integer({ min: 1, max: 900 }), fc.nat(600));
    const anyRide = fc.array(anyBlock, { minLength: 1 }).map(riddenAs);
    fc.assert(
      fc.property(anySteps, anyRide, fc.constantFrom(...PERSONA_IDS), (steps, ride, personaId) => {
        const { total, power, duration, zones, intervals, feedback } = scored(
          workoutOf('tempo', steps),
          ride,
          { personaId },
        );
        const ends = intervals.map(({ startSec, sec }) => startSec + sec);
        expect([power, duration, zones].every((points) => points >= 0 && points <= 100)).toBe(true);
        expect(total).toBe(Math.round(power / 2 + duration / 4 + zones / 4));
        expect(intervals.slice(1).map(({ startSec }) => startSec)).toEqual(ends.slice(0, -1));
        expect(feedback).toMatch(/\d/);
        expect(feedback).not.toMatch(/NaN|undefined|null/);
      }),
      { numRuns: 300 },
    );
  });

  it('takes 10 power points and every zone point for riding 10% over', () => {
    const score = scored(workoutOf('tempo', [step(3600, 75, 85)]), riddenAs([[3600, 176]]));
    expect(score).toMatchObject({ power: 90, duration: 100, zones: 0, total: 70 });
    expect(score.intervals).toEqual([
      { startSec: 0, sec: 3600, targetLow: 150, targetHigh: 170, ridden: 176, inBandPct: 0, verdict: 'over' },
    ]);
  });

  it('marks down an effort ridden 20% over and then 20% under', () => {
    const score = scored(
      workoutOf('threshold', [step(1200, 95, 105)]),
      riddenAs([
        [600, 240],
        [600, 160],
      ]),
    );
    expect(score).toMatchObject({ power: 81, zones: 3, workDelivered: 1 });
  });

  it('finds an effort that has no planned warm-up inside a longer ride', () => {
    const score = scored(
      workoutOf('threshold', [step(1200, 95, 105)]),
      riddenAs([
        [300, 110],
        [1200, 200],
        [100, 90],
      ]),
    );
    expect(score).toMatchObject({ power: 100, zones: 100, duration: 75, intervals: [{ startSec: 300 }] });
  });

  it('takes nothing off for sprinting above an open band or coasting in recoveries', () => {
    const blocks = blocksOf(sprints).map(([sec, watts]): Block => [sec, { 30: 800, 270: 0 }[sec] ?? watts]);
    expect(scored(sprints, riddenAs(blocks)).total).toBe(100);
  });

  it('gives no credit for coasting through a recovery ride', () => {
    const score = scored(workoutOf('recovery', [step(1800, 40, 60)]), riddenAs([[1800, 10]]));
    expect(score).toMatchObject({ power: 10, zones: 0 });
  });

  it('judges by the targets that the rider saw, whatever their FTP has since become', () => {
    const eased = { ...threshold, calibration: { ...THRESHOLDS, ftpW: 250, factor: 0.8 } };
    const score = scored(eased, riddenAs(blocksOf(threshold)), { thresholds: { ...THRESHOLDS, ftpW: 280 } });
    expect(score.intervals[1]).toMatchObject({ targetLow: 190, targetHigh: 210, verdict: 'in' });
  });

  it('finds a workout at the start of a two-day ride', () => {
    const score = scored(threshold, riddenAs([...blocksOf(threshold), [48 * 3600, 100]]));
    expect(score).toMatchObject({ effortsCompleted: 5, power: 100, duration: 3 });
  });

  it('counts heart rate 10% under target as 20% less work', () => {
    const workout = workoutOf('threshold', [step(1200, 95, 105)]);
    const ride = cleaned(rideWorkout(workout, 'exact', { ...outing(1), thresholdHr: 144 }));
    expect(scored(workout, ride, { basis: 'hr' }).workDelivered).toBeCloseTo(0.8);
  });

  it('gives no score without the stream or the threshold for the basis', () => {
    const input = scoreInput(threshold, riddenAs(blocksOf(threshold)));
    expect(scoreRide({ ...input, basis: 'hr' })).toBeNull();
    const calibration = { ...threshold.calibration, ftpW: null };
    expect(
      scoreRide({ ...input, workout: { ...threshold, calibration }, thresholds: calibration }),
    ).toBeNull();
  });
});

describe('scoreRide, when the power meter drops out', () => {
  const [warmUp, , ...rest] = blocksOf(threshold);

  it('takes nothing off for a gap inside an effort', () => {
    const score = scored(threshold, riddenAs([warmUp, [100, 200], [280, NO_POWER], [100, 200], ...rest]));
    expect(score).toMatchObject({ total: 100, effortsCompleted: 5, workDelivered: 1 });
  });

  it('leaves out an effort with no readings, and says so', () => {
    const score = scored(threshold, riddenAs([warmUp, [480, NO_POWER], ...rest]));
    expect(score).toMatchObject({ total: 100, effortsCompleted: 4, didTheWork: true });
    expect(score.feedback).toContain('recorded nothing in effort 1');
  });

  it('gives no score when it died after the warm-up', () => {
    expect(scoreRide(scoreInput(threshold, riddenAs([warmUp, [3960, NO_POWER]])))).toBeNull();
  });
});

describe('scoreRide, by heart rate', () => {
  const calibration = { ...THRESHOLDS, ftpW: null, factor: 1 };
  const steps = [
    step(600, 50, 70, 'warm_up'),
    step(1500, 55, 75),
    step(1200, 60, 80),
    step(300, 40, 60, 'cool_down'),
  ];
  const endurance = { ...workoutOf('endurance', steps), calibration };
  const hourAt = (watts: number, bpm: number) => riddenAs([[3600, watts, bpm]]);

  it('gives every zone point to a ride that never left its bands', () => {
    const { zones, intervals } = scored(endurance, hourAt(0, 130), { basis: 'hr' });
    expect(intervals.map(({ targetLow, targetHigh }) => `${targetLow}–${targetHigh}`).join()).toBe(
      '115–141,120–144,123–149,107–133',
    );
    expect(zones).toBe(100);
  });

  it.each([
    [60, 104],
    [190, 156],
  ])('scores a ride far out of band at %i W and %i bpm much as by power, and under 60', (watts, bpm) => {
    const [byPower, byHr] = TARGET_BASES.map(
      (basis) => scored(endurance, hourAt(watts, bpm), { basis }).total,
    );
    expect(Math.abs(byHr - byPower)).toBeLessThanOrEqual(3);
    expect(byHr).toBeLessThan(60);
  });

  it('stays with the beats that the rider was given, after they add an FTP', () => {
    expect(scored(endurance, hourAt(130, 130), { basis: undefined }).basis).toBe('hr');
  });
});
