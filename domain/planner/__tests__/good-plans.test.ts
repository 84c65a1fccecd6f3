import { range, sumBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { daysBetween, mondayOf, weekdayOf } from '@/domain/calendar';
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

const hardDays = (workouts: PlanWorkout[]) =>
  workouts.filter((each) => each.isKey && isHard(each)).map(({ date }) => daysBetween(dayOf(0), date));
const expectRising = (workouts: PlanWorkout[]) => {
  const difficulties = workouts.map(({ difficulty }) => difficulty);
  expect(difficulties.length).toBeGreaterThan(5);
  expect(difficulties).toEqual(uniq(difficulties).sort((a, b) => a - b));
};

test('a small polarized week builds up to the hardest set that its share holds', () => {
  const rider = aPlanRider({ level: 'competitive', personaId: 'polarized', availability: week(0, 0, 75) });
  expectRising(rider.coming().filter(({ zone, family }) => zone === 'threshold' && family !== 'test'));
});

test("a criterium rider's anaerobic work still grows after months", () => {
  const events = [anEvent(dayOf(209), { type: 'race', raceFormat: 'criterium' })];
  const workouts = between(aPlanRider({ events }).coming(), 0, 195);
  expectRising(workouts.filter(({ family }) => family === 'anaerobic'));
});

test('a rider who is free every day, and starts on a Saturday, keeps Monday for intervals', () => {
  const rider = aPlanRider({ today: dayOf(5), availability: week(90, 30, 60, 90, 60, 180, 60) });
  expect(hardDays(between(rider.coming(), 0, 13))).toEqual([7, 10]);
});

test("a plan's first Monday is easy after the usual Sunday group ride", () => {
  expect(
    hardDays(between(aPlanRider({ availability: week(90, 60, 0, 0, 0, 180, -90) }).coming(), 0, 6)),
  ).toEqual([1]);
});

test("the week before a B event doesn't cut Sunday's long ride short for Monday's intervals", () => {
  const events = [anEvent(dayOf(48), { priority: 'B' }), anEvent(dayOf(139))];
  const rider = aPlanRider({ level: 'advanced', availability: week(60, 0, 60, 30, 0, 45, 300), events });
  expect(hardDays(between(rider.coming(), 42, 44))).toEqual([44]);
});

test("a beginner's long ride keeps its length in the week that the first fortnight ends", () => {
  const rider = aPlanRider({
    today: dayOf(5),
    level: 'beginner',
    personaId: 'polarized',
    availability: week(90, 30, 75, 60, 90, 100, 0),
    goal: { kind: 'focus', focus: 'endurance' },
  });
  expect(longRides(rider.coming()).slice(0, 3).map(minutesOf)).toEqual([90, 100, 100]);
});

test("a beginner's first openers stay at tempo", () => {
  const rider = aPlanRider({ level: 'beginner', events: [anEvent(dayOf(12), { priority: 'B' })] });
  expect(rider.plannedOn(dayOf(10))).toMatchObject([{ family: 'openers', recipe: { set: { pct: 85 } } }]);
});

test("a weekend rider's taper before a Monday event keeps two fifths of the biggest week", () => {
  const rider = aPlanRider({
    level: 'advanced',
    availability: week(0, 0, 0, 30, 0, 360, 360),
    events: [anEvent(dayOf(140))],
  });
  const weeks = range(0, 140, 7).map((day) => sumBy(between(rider.coming(), day, day + 6), minutesOf));
  expect(weeks.at(-1)).toBeGreaterThanOrEqual(0.4 * Math.max(...weeks));
});

test('a taper that follows a huge B event gives up its intervals', () => {
  const events = [
    anEvent(dayOf(58), { priority: 'B', tss: 570 }),
    anEvent(dayOf(67), { type: 'race', tss: 50 }),
  ];
  const rider = aPlanRider({
    level: 'advanced',
    thresholds: BY_HEART_RATE,
    availability: week(60, 150, 75),
    events,
  });
  expect(between(rider.coming(), 60, 66).filter(isHard)).toEqual([]);
});
