import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { mondayOf, weekdayOf } from '@/domain/calendar';
import { isHard, workSec } from '@/domain/plan/intensity';
import { anEvent, aPlanRider, dayOf, week } from '@/test/builders/plan-rider';

import type { PlanWorkout } from '../state';

const BY_HEART_RATE = { ftpW: null, thresholdHr: 160, maxHr: 180 };
const between = (workouts: PlanWorkout[], from: number, to: number) =>
  workouts.filter(({ date }) => date >= dayOf(from) && date <= dayOf(to));
const longRides = (workouts: PlanWorkout[]) => workouts.filter(({ family }) => family === 'long_ride');
const minutesOf = ({ plannedSec }: PlanWorkout) => plannedSec / 60;

test('an event that falls in an illness makes the week back no bigger', () => {
  const rider = aPlanRider({ events: [anEvent(dayOf(22), { priority: 'B', tss: 600 })] });
  rider.train(20);
  const { ctl } = rider.state.outlook.projection;
  rider.takeOff('ill', dayOf(20), dayOf(29));
  expect(sumBy(between(rider.coming(), 30, 36), ({ plannedTss }) => plannedTss)).toBeLessThan(0.6 * 7 * ctl);
});

test("a criterium rider's threshold work keeps the longer day, and the long ride isn't key", () => {
  const events = [anEvent(dayOf(139), { type: 'race', raceFormat: 'criterium' })];
  const workouts = between(
    aPlanRider({ events, availability: week(0, 45, 0, 90, 0, 180, 0) }).coming(),
    0,
    118,
  );
  const threshold = workouts.filter(({ zone, family }) => zone === 'threshold' && family !== 'test');
  expect(new Set(threshold.map(({ date }) => weekdayOf(date)))).toEqual(new Set([4]));
  expect(new Set(longRides(workouts).map(({ isKey }) => isKey))).toEqual(new Set([false]));
});

test("late efforts early in the week leave a beginner's intervals their time", () => {
  const rider = aPlanRider({
    level: 'beginner',
    personaId: 'polarized',
    availability: week(75, 30, 60, 60, 0, 0, 0),
    events: [anEvent(dayOf(139))],
  });
  const sessions = between(rider.coming(), 0, 118).filter(({ family }) => family === 'threshold');
  const hardest = Math.max(...sessions.map(({ difficulty }) => difficulty));
  expect(sessions.at(-1).difficulty).toBeGreaterThan(0.85 * hardest);
});

test("a beginner's long ride grows each loading week, before the other rides do", () => {
  const rider = aPlanRider({
    level: 'beginner',
    thresholds: BY_HEART_RATE,
    availability: week(40, 120, 60, 0, 50, 180, 60),
    goal: { kind: 'focus', focus: 'endurance' },
  });
  expect(longRides(rider.coming()).slice(0, 4).map(minutesOf)).toEqual([90, 105, 120, 135]);
});

test("a weekend rider's long ride isn't cut short for Sunday's intervals", () => {
  const events = [anEvent(dayOf(139), { movingSec: 8 * 3600 })];
  const rider = aPlanRider({
    level: 'advanced',
    thresholds: BY_HEART_RATE,
    availability: week(0, 0, 0, 0, 0, 480, 240),
    events,
  });
  expect(Math.max(...longRides(rider.coming()).map(minutesOf))).toBeGreaterThanOrEqual(240);
});

test('a small week holds no intervals beside its test', () => {
  const workouts = aPlanRider({ availability: week(60, 0, 45, 0, 30, 0, 0) }).coming();
  const testWeek = workouts.filter(({ date }) => mondayOf(date) === dayOf(28));
  expect(testWeek.filter(isHard).map(({ family }) => family)).toEqual(['test']);
});

test.each([
  [week(0, 0, 0, 0, 0, 240, 0), [120]],
  [week(0, 0, 30, 0, 0, 0, 0), [20]],
  [week(0, 0, -120, 45, 0, 0, 0), [120]],
])('a rider with one or two days still tapers', (availability, minutes) => {
  const rider = aPlanRider({ availability, events: [anEvent(dayOf(112))] });
  expect(between(rider.coming(), 105, 111).map(minutesOf)).toEqual(minutes);
});

test('a rider whose group rides take every hard day gets threshold work late in the long ride', () => {
  const events = [anEvent(dayOf(83), { type: 'race', raceFormat: 'road' })];
  const rider = aPlanRider({ events, availability: week(0, -60, 0, -60, 0, 180, 0) });
  const late = longRides(rider.coming()).filter(({ steps }) => workSec(steps) > 0);
  expect(new Set(late.map(({ recipe }) => recipe.set.pct))).toEqual(new Set([105]));
});

test('openers come before a weekly race where the only later day is for recovery', () => {
  const races = range(4, 40, 7).map((day) => anEvent(dayOf(day), { priority: 'C', type: 'race', tss: 65 }));
  const events = [...races, anEvent(dayOf(41), { priority: 'B' })];
  expect(aPlanRider({ events }).plannedOn(dayOf(38))[0].family).toBe('openers');
});
