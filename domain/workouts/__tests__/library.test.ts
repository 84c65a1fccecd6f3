import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { firstDifficulty, LEVEL_LIMITS } from '@/domain/plan/level-limits';
import { PERSONAS } from '@/domain/plan/personas';
import { prescribe } from '@/domain/plan/prescribe';
import { checkWorkouts } from '@/domain/plan/safety';
import { TRAINING_ZONES } from '@/domain/plan/workout';
import { LEVELS } from '@/domain/rider';
import { anEvent, aPlanRider, dayOf } from '@/test/builders/plan-rider';

import { build } from '../build';
import { alternativesTo, idOf, libraryWorkouts, recipeOf } from '../library';
import { renderNote, topicOf } from '../notes';
import { resized } from '../refit';

const calibration = { ftpW: 250, thresholdHr: 160, maxHr: 180, factor: 1 };

function riderAt(level) {
  return {
    level,
    calibration,
    next: mapValues(LEVEL_LIMITS[level].doses, (_, zone) => firstDifficulty(level, zone)),
  };
}

function brokenBy(workout, level) {
  const day = { date: dayOf(0), minutes: 480, timeOff: null, hasEvent: false, workouts: [workout] };
  return checkWorkouts([day], [0, 0], LEVEL_LIMITS[level]).map(({ rule }) => rule);
}

const minutes = fc.integer({ min: 20, max: 480 });

test('every workout on offer is as long as asked, sound, and found again by its id', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TRAINING_ZONES),
      minutes,
      fc.constantFrom(...LEVELS),
      (zone, length, level) => {
        for (const workout of libraryWorkouts(
          { zone, minutes: length, challenge: 'right' },
          riderAt(level),
        )) {
          expect(workout).toMatchObject({ zone, plannedSec: length * 60 });
          expect(brokenBy(workout, level)).toEqual([]);
          expect(build(recipeOf(idOf(workout.recipe))).structure).toEqual(workout.structure);
        }
      },
    ),
  );
});

test('easier and harder are just that', () => {
  const [easier, right, harder] = (['easier', 'right', 'harder'] as const).map(
    (challenge) =>
      libraryWorkouts({ zone: 'threshold', minutes: 75, challenge }, riderAt('intermediate'))[0].level,
  );
  expect(easier).toBeLessThan(right);
  expect(harder).toBeGreaterThan(right);
});

test.each([
  '',
  'threshold',
  'threshold:60:0:9:1200:300:100',
  'threshold:30:0:3:1200:300:98',
  'threshold:60:0:2:600:300:150',
  'endurance:9999:0',
  'constructor:60:0',
])('the id "%s" names no workout', (id) => expect(recipeOf(id)).toBeUndefined());

const planned = aPlanRider({
  level: 'advanced',
  events: [anEvent(dayOf(69), { climbsSec: [900] })],
}).coming();

test("any of the coach's workouts can be refitted to any length", () => {
  fc.assert(
    fc.property(fc.constantFrom(...planned), minutes, ({ recipe }, length) => {
      const workout = prescribe(build(resized(recipe, length)), calibration);
      expect(workout.plannedSec).toBe(length * 60);
      expect(brokenBy(workout, 'advanced')).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('a swap offers different workouts within 15% of the load, that fit the day', () => {
  for (const workout of planned) {
    const dayMinutes = workout.plannedSec / 60 + 15;
    const others = alternativesTo(workout, dayMinutes, riderAt('advanced'));
    expect(others.length).toSatisfy((count) => count >= 1 && count <= 3);
    expect(new Set([workout, ...others].map(({ title }) => title)).size).toBe(others.length + 1);
    for (const { plannedTss, plannedSec } of others) {
      expect(Math.abs(plannedTss / workout.plannedTss - 1)).toBeLessThanOrEqual(0.15 + 1e-9);
      expect(plannedSec).toBeLessThanOrEqual(dayMinutes * 60);
    }
  }
});

test('every note of every persona has all its figures filled in', () => {
  for (const { notes } of Object.values(PERSONAS)) {
    for (const workout of planned) {
      for (const note of notes[topicOf(workout)])
        expect(renderNote([note], workout)).not.toMatch(/[{}]|NaN|undefined/);
    }
  }
});

test("a raise adds to an endurance ride's load, and not to a group ride's", () => {
  const tssAt = (family, factor) =>
    prescribe(build({ family, minutes: 180 }), { ...calibration, factor }).plannedTss;
  expect(tssAt('endurance', 1.06)).toBeGreaterThan(tssAt('endurance', 1));
  expect(tssAt('group_ride', 1.06)).toBe(tssAt('group_ride', 1));
});
