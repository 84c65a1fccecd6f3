import fc from 'fast-check';
import { expect, it } from 'vitest';

import { rideWorkout } from '@/dev/rides/workout-ride';
import { draftPlan } from '@/domain/plan/built-in/built-in-coach';
import { TARGET_BASES } from '@/domain/plan/workout';
import { EVENT_TYPES, FOCUSES, type Goal, LEVELS, PERSONA_IDS, RANGES } from '@/domain/rider';
import { buildBrief, BY_POWER, eventOnDay } from '@/test/builders/plan-brief';
import { cleaned, outing, scored } from '@/test/builders/scoring';

const GOALS = [
  ...FOCUSES.map((focus): Goal => ({ kind: 'focus', focus })),
  ...EVENT_TYPES.map((type) => eventOnDay(69, type)),
];
const anyBrief = fc
  .record({
    level: fc.constantFrom(...LEVELS),
    personaId: fc.constantFrom(...PERSONA_IDS),
    goal: fc.constantFrom(...GOALS),
    calibration: fc
      .record({ ftpW: fc.integer(RANGES.ftpW), factor: fc.constantFrom(0.8, 0.95, 1, 1.03, 1.1) })
      .map((changes) => ({ ...BY_POWER, ...changes })),
  })
  .map(buildBrief);

it('gives 100 for riding exactly any workout that the built-in coach writes', () => {
  fc.assert(
    fc.property(anyBrief, fc.constantFrom(...TARGET_BASES), (brief, basis) => {
      const oneOfEachFamily = new Map(draftPlan(brief).workouts.map((workout) => [workout.family, workout]));
      for (const workout of oneOfEachFamily.values()) {
        const ride = cleaned(
          rideWorkout(workout, 'exact', { ...outing(1), ftpW: Number(brief.calibration.ftpW) }),
        );
        const score = scored(workout, ride, { basis, thresholds: brief.calibration });
        expect(score).toMatchObject({ total: 100, didTheWork: true });
      }
    }),
    { numRuns: 25 },
  );
});
