import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { weekdayOf } from '@/domain/calendar';
import { draftPlan } from '@/domain/plan/built-in/built-in-coach';
import { isHard, workSec } from '@/domain/plan/intensity';
import { prescribe } from '@/domain/plan/prescribe';
import { figureFaults } from '@/domain/plan/safety/figure-rules';
import { sessionFaults } from '@/domain/plan/safety/session-rules';
import { intervalSession } from '@/domain/plan/sessions/interval-session';
import type { PrescribedWorkout } from '@/domain/plan/workout';
import type { Level } from '@/domain/rider';
import { buildBrief, BY_HEART_RATE, BY_POWER, workoutOnDay } from '@/test/builders/plan-brief';
import { variedBriefs } from '@/test/builders/varied-briefs';

import { alternativesFor } from '../alternatives';
import { easierVersions } from '../easier-versions';
import { refit } from '../refit';
import { thresholdTest } from '../threshold-test';

const RIDER = buildBrief();
const session = intervalSession(
  { family: 'threshold', repeats: 3, effortSec: 720, restSec: 300, pct: 98 },
  90,
);
const THRESHOLD = workoutOnDay(1, session.steps, { ...session, isKey: true });

const GENERATED = fc.sample(variedBriefs, 30).flatMap((rider) =>
  draftPlan(rider)
    .workouts.filter((_, index) => index % 7 === 0)
    .map((workout) => {
      const [{ minutes }] = rider.availability.filter(({ weekday }) => weekday === weekdayOf(workout.date));
      return { rider, workout, dayMinutes: minutes };
    }),
);

function faultsOf(workout: PrescribedWorkout, level: Level) {
  return [...figureFaults(workout), ...sessionFaults(workout, level, workout.calibration)];
}

describe('alternativesFor', () => {
  it('offers the workouts nearest in purpose, and keeps them key', () => {
    expect(alternativesFor(THRESHOLD, RIDER, 90)).toMatchObject([
      { id: 'over_unders', isKey: true },
      { id: 'climbing', isKey: true },
      { id: 'sweet_spot', isKey: true },
    ]);
  });

  it('offers no sweet spot from the polarized coach', () => {
    const families = alternativesFor(THRESHOLD, { ...RIDER, personaId: 'polarized' }, 90).map(
      ({ family }) => family,
    );
    expect(families).toEqual(['over_unders', 'climbing', 'threshold']);
  });

  it('keeps its ids when targets change', () => {
    const idsAt = (factor: number) =>
      alternativesFor(prescribe(THRESHOLD, { ...BY_POWER, factor }), RIDER, 90).map(({ id }) => id);
    expect(idsAt(0.95)).toEqual(idsAt(1));
  });

  it.each([0, 30])('offers nothing when no similar load fits %i minutes', (minutes) => {
    expect(alternativesFor(THRESHOLD, RIDER, minutes)).toEqual([]);
  });

  it('offers different, safe workouts of similar load that fit the day and never harden an easy one', () => {
    const counts = GENERATED.map(({ rider, workout, dayMinutes }) => {
      const alternatives = alternativesFor(workout, rider, dayMinutes);
      expect(new Set([workout, ...alternatives].map(({ title }) => title)).size).toBe(
        alternatives.length + 1,
      );
      expect(new Set(alternatives.map(({ id }) => id)).size).toBe(alternatives.length);
      for (const alternative of alternatives) {
        expect(Math.abs(alternative.plannedTss / workout.plannedTss - 1)).toBeLessThan(0.1501);
        expect(alternative.plannedSec).toBeLessThanOrEqual(dayMinutes * 60);
        expect(isHard(alternative) && !isHard(workout)).toBe(false);
        expect(faultsOf(alternative, rider.level)).toEqual([]);
      }
      return alternatives.length;
    });
    expect(Math.max(...counts)).toBe(3);
    expect(counts.filter((count) => count < 2).length).toBeLessThan(0.02 * counts.length);
  });
});

describe('refit', () => {
  it('gives up easy riding before any of the efforts', () => {
    const shorter = refit(THRESHOLD, 65, RIDER);
    expect(shorter).toMatchObject({ title: 'Threshold 3 × 12', plannedSec: 65 * 60, isKey: true });
  });

  it('keeps the intensity, with a true title and note, when the efforts have to shrink', () => {
    const shorter = refit(THRESHOLD, 40, RIDER);
    expect(shorter).toMatchObject({ title: 'Threshold 3 × 7', note: expect.stringContaining('233–258 W') });
    expect(workSec(shorter.steps)).toBe(21 * 60);
  });

  it('never merges efforts into longer ones to save time', () => {
    const overUnders = intervalSession(
      { family: 'over_unders', repeats: 5, effortSec: 360, restSec: 180, pct: 95 },
      60,
    );
    expect(refit(workoutOnDay(1, overUnders.steps, overUnders), 50, RIDER).title).toBe('Over-unders 4 × 6');
  });

  it('fits any generated workout to any shorter time, safely and with no more work', () => {
    fc.assert(
      fc.property(fc.constantFrom(...GENERATED), fc.nat(), ({ rider, workout }, roll) => {
        const minutes = 20 + (roll % (workout.plannedSec / 60 - 19));
        const shorter = refit(workout, minutes, rider);

        expect(shorter.plannedSec).toBe(minutes * 60);
        expect(workSec(shorter.steps)).toBeLessThanOrEqual(workSec(workout.steps));
        expect(faultsOf(shorter, rider.level)).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('easierVersions', () => {
  it('goes from a shorter version, by way of endurance, to a recovery spin that is no longer key', () => {
    const versions = easierVersions(THRESHOLD, RIDER);

    expect(versions[0]).toMatchObject({ family: 'threshold', isKey: true });
    expect(versions.find((version) => !isHard(version))).toMatchObject({ family: 'endurance', isKey: false });
    expect(versions.at(-1)).toMatchObject({ family: 'recovery', plannedSec: 1200, isKey: false });
  });

  it('offers only safe workouts that are lighter and no longer', () => {
    for (const { rider, workout } of GENERATED.filter((_, index) => index % 3 === 0)) {
      for (const version of easierVersions(workout, rider)) {
        expect(version.plannedTss).toBeLessThan(workout.plannedTss);
        expect(version.plannedSec).toBeLessThanOrEqual(workout.plannedSec);
        expect(faultsOf(version, rider.level)).toEqual([]);
      }
    }
  });
});

describe('thresholdTest', () => {
  it.each([
    [45, BY_POWER, 'Threshold test', "you'll be offered the new figure"],
    [30, BY_POWER, 'Short threshold test', 'nine tenths of its average power'],
    [45, BY_HEART_RATE, 'Threshold test', 'average heart rate'],
  ])('says what to do with the result of a %i-minute test', (minutes, calibration, title, advice) => {
    expect(thresholdTest(minutes, RIDER, calibration)).toMatchObject({
      title,
      note: expect.stringContaining(advice),
    });
  });
});
