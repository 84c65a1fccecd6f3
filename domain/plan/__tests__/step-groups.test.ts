import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { workoutOnDay } from '@/test/builders/plan-brief';
import { variedBriefs } from '@/test/builders/varied-briefs';

import { draftPlan } from '../built-in/built-in-coach';
import { totalSec } from '../intensity';
import { intervalSession } from '../sessions/interval-session';
import { longRide, recoverySpin } from '../sessions/steady-rides';
import type { Session } from '../sessions/steps';
import { groupStepsForReading } from '../step-groups';
import { isWork } from '../targets';

function outlineOf(session: Session) {
  return groupStepsForReading(workoutOnDay(0, session.steps, session)).map(({ times, steps, between }) => {
    const labels = [...steps, ...(between ? [between] : [])].map(({ label }) => label).join(', ');
    return times > 1 ? `${times} × ${labels}` : labels;
  });
}

describe('groupStepsForReading', () => {
  it('folds equal efforts into one repeat, with the recovery between them', () => {
    const set = { family: 'threshold', repeats: 3, effortSec: 720, restSec: 360, pct: 100 } as const;
    expect(outlineOf(intervalSession(set, 75))).toEqual([
      'Warm-up',
      '3 × Threshold, Recover between',
      'Cool-down',
    ]);
  });

  it("keeps an effort of several parts together, in its family's own words", () => {
    const set = { family: 'race_simulation', repeats: 2, effortSec: 480, restSec: 300, pct: 95 } as const;
    expect(outlineOf(intervalSession(set, 60))).toEqual([
      'Warm-up',
      '2 × Attack, Hold the gap, Sprint, Recover between',
      'Endurance',
      'Cool-down',
    ]);
  });

  it('shows each set of 30/30s as a repeat of its own', () => {
    const set = { family: 'vo2_short', repeats: 2, effortSec: 240, restSec: 300, pct: 118 } as const;
    const bursts = '8 × VO2 max, Recover between';
    expect(outlineOf(intervalSession(set, 40))).toEqual(['Warm-up', bursts, 'Recover', bursts, 'Cool-down']);
  });

  it('does not call endurance riding a recovery, or a lone step a warm-up', () => {
    expect(outlineOf(longRide(120, { turn: 1 }, 30))).toContain('3 × Tempo, Endurance between');
    expect(outlineOf(recoverySpin(30))).toEqual(['Easy spin']);
  });

  it('shows hours of steady riding as one step for reading, though no interval is that long', () => {
    const workout = workoutOnDay(0, longRide(180, { turn: 0 }, 0).steps);

    expect(workout.intervals).toHaveLength(5);
    expect(groupStepsForReading(workout).map(({ steps }) => steps[0].interval.sec / 60)).toEqual([
      10, 165, 5,
    ]);
  });

  it('unfolds to the efforts and the length of any generated workout', () => {
    for (const workout of fc.sample(variedBriefs, 8).flatMap((brief) => draftPlan(brief).workouts)) {
      const unfolded = groupStepsForReading(workout).flatMap(({ times, steps, between }) =>
        Array.from({ length: times }, (_, nth) => (nth > 0 && between ? [between, ...steps] : steps)).flat(),
      );
      const steps = unfolded.map(({ step }) => step);
      expect(steps.filter(isWork)).toEqual(workout.steps.filter(isWork));
      expect(totalSec(steps)).toBe(workout.plannedSec);
    }
  });
});
