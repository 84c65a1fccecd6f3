import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';

import { isHard } from '@/domain/plan/intensity';
import { warningText } from '@/domain/plan/warnings';
import { anEvent, aPlanRider, dayOf, eventOnDay, type PlanRider, week } from '@/test/builders/plan-rider';

import { add, move, resize, skip, swap } from '../actions';
import { effectWords } from '../change-words';

const on = (rider: PlanRider, day: number) => rider.plannedOn(dayOf(day))[0];
const EASY_HOUR = { family: 'endurance', minutes: 60 } as const;

test('a group ride on Saturday, after today was shortened, stays a group ride and eases Thursday', () => {
  const rider = aPlanRider({ today: dayOf(1) });
  rider.tell([resize(on(rider, 1), rider.state, 40)]);
  rider.tell([{ kind: 'day', date: dayOf(5), minutes: 180, isGroupRide: true }]);

  expect(on(rider, 1)).toMatchObject({ family: 'threshold', plannedSec: 40 * 60 });
  expect(on(rider, 5)).toMatchObject({ title: 'Group ride', plannedSec: 180 * 60 });
  expect(on(rider, 3).zone).toBe('endurance');
  expect(rider.news()[0].effects.map(({ date }) => date)).toContain(dayOf(3));
});

test('time off hides a move and a swap, and undoing it brings both back, days later too', () => {
  const rider = aPlanRider();
  rider.tell([move(on(rider, 8), rider.state, dayOf(7))]);
  rider.tell([swap(on(rider, 10), rider.state, EASY_HOUR)]);
  const chosen = [on(rider, 7), on(rider, 10)];

  const trip = rider.takeOff('away', dayOf(7), dayOf(13));
  expect(rider.coming().filter(({ date }) => date >= dayOf(7) && date <= dayOf(13))).toEqual([]);
  expect(rider.news().map(({ kind }) => kind)).toEqual(['time_off']);

  rider.train(2);
  rider.undo(trip);
  expect([on(rider, 7), on(rider, 8), on(rider, 10)]).toEqual([chosen[0], undefined, chosen[1]]);
  expect(rider.news().map(({ kind }) => kind)).toEqual(['swap', 'move']);
});

test('a new coach keeps every choice, and past notes stay signed by the old one', () => {
  const rider = aPlanRider();
  rider.train(3);
  rider.tell([resize(on(rider, 3), rider.state, 45)]);
  rider.tell([skip(on(rider, 5), rider.state, null, false)]);
  rider.tell([move(on(rider, 8), rider.state, dayOf(7))]);
  const past = rider.state.workouts.filter(({ status }) => status === 'done');

  rider.recoach({ personaId: 'polarized' });
  expect(on(rider, 3).plannedSec).toBe(45 * 60);
  expect([on(rider, 5), on(rider, 8)]).toEqual([undefined, undefined]);
  expect(on(rider, 7)).toMatchObject({ movedFrom: dayOf(8), personaId: 'polarized' });
  expect(rider.state.workouts.slice(0, 2)).toEqual(past);
  expect(past[0].personaId).toBe('data');
});

test('a skip can still be undone after a trip has been booked', () => {
  const [rider, unskipped] = [aPlanRider(), aPlanRider()];
  const skipped = rider.tell([skip(on(rider, 1), rider.state, null, false)]);
  for (const each of [rider, unskipped]) each.takeOff('away', dayOf(30), dayOf(32));
  rider.undo(skipped);
  expect(rider.state.workouts).toEqual(unskipped.state.workouts);
});

test("a move made offline on Tuesday, and synced on Thursday, takes Wednesday's place and withdraws the make-up", () => {
  const rider = aPlanRider();
  const { id } = on(rider, 1);
  rider.sleep(3);
  expect(rider.news()).toMatchObject([{ kind: 'missed' }]);

  const missed = rider.state.workouts.find((workout) => workout.id === id);
  rider.tell([move(missed, { ...rider.state, madeOn: dayOf(1) }, dayOf(2))]);
  rider.ride(rider.state.workouts.find((workout) => workout.id === id));
  expect(rider.state.workouts.filter(({ date }) => date < dayOf(3))).toMatchObject([
    { id, date: dayOf(2), status: 'done' },
  ]);
  expect(rider.coming().filter(({ makeUpFor }) => makeUpFor)).toEqual([]);
  expect(rider.news().map(({ kind }) => kind)).not.toContain('missed');
});

test("a beginner's two group rides both stand, with a warning and no intervals", () => {
  const rider = aPlanRider({ level: 'beginner', availability: week(0, -60, 0, -60, 0, 90, 0) });
  expect(
    rider
      .coming()
      .filter(isHard)
      .map(({ family }) => family),
  ).toEqual(Array(24).fill('group_ride'));
  expect(rider.state.outlook.warnings.map(warningText)).toContain(
    'The week from Monday 1 March has 2 hard days. With your experience, 1 is enough.',
  );
});

test('six days ill stand in for a recovery week, and a whole block follows the week back', () => {
  const rider = aPlanRider();
  rider.train(14);
  rider.takeOff('ill', dayOf(14), dayOf(19));
  expect(rider.state.plan.outline.slice(2, 7).map(({ isRecovery }) => isRecovery)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
  expect(rider.coming().find(isHard).date > dayOf(25)).toBe(true);
});

test('a date with more time takes the long ride, and the days around it give way', () => {
  const rider = aPlanRider({
    availability: week(0, 60, 0, 60, 0, 120, 90),
    events: [anEvent(dayOf(55))],
    fitness: { ctl: 45, atl: 45 },
  });
  rider.tell([{ kind: 'day', date: dayOf(34), minutes: 240, isGroupRide: false }]);
  expect(on(rider, 34)).toMatchObject({ family: 'long_ride', plannedSec: 240 * 60 });
});

test('a workout can be lengthened without losing its efforts', () => {
  const rider = aPlanRider();
  const before = on(rider, 1);
  rider.tell([resize(before, rider.state, 120)]);
  expect(omit(on(rider, 1).recipe, ['minutes'])).toEqual(omit(before.recipe, ['minutes']));
  expect(rider.news()[0].warnings.map(({ rule }) => rule)).toEqual(['day_minutes']);
});

test.for([
  [5, 'Saturday 6 March is a hard day, and your event is the day after.'],
  [6, 'Sunday 7 March holds a workout as well as your event.'],
] as const)('intervals moved to day %i, beside an event, stand with a warning', ([day, warning]) => {
  const rider = aPlanRider({ events: [anEvent(dayOf(6), { priority: 'B' })] });
  rider.tell([move(on(rider, 1), rider.state, dayOf(day))]);
  expect(rider.news()[0].warnings.map(warningText)).toEqual([warning]);
});

test('a day off that waited offline leaves nothing missed or made up', () => {
  const rider = aPlanRider();
  rider.sleep(2);
  rider.tell([{ kind: 'day', date: dayOf(1), minutes: 0, isGroupRide: false }]);
  expect(rider.state.workouts.filter(({ status, makeUpFor }) => status === 'missed' || makeUpFor)).toEqual(
    [],
  );
  expect(rider.news()).toMatchObject([{ kind: 'day' }]);
});

test("a choice beyond a new plan's end is hidden until a plan reaches it again", () => {
  const rider = aPlanRider();
  const { id } = on(rider, 78);
  rider.tell([move(on(rider, 78), rider.state, dayOf(81))]);
  rider.recoach({ goal: eventOnDay(34) });
  expect(on(rider, 81)).toBeUndefined();
  rider.recoach({ goal: { kind: 'focus', focus: 'ftp' } });
  expect(on(rider, 81).id).toBe(id);
});

test('a missed workout whose move is undone has its old targets, note and coach again', () => {
  const rider = aPlanRider();
  rider.sleep(3);
  const missed = rider.state.workouts.find(({ date }) => date === dayOf(2));
  const before = rider.state.thresholds;
  const after = { ...before, ftpW: 280 };
  rider.tell([{ kind: 'thresholds', before, after, source: 'entered' }], { thresholds: after });
  rider.recoach({ personaId: 'motivational' });

  const moved = rider.tell([move(missed, rider.state, dayOf(4))]);
  expect(on(rider, 4)).toMatchObject({ id: missed.id, calibration: { ftpW: 280 } });
  rider.undo(moved);
  expect(rider.state.workouts.find(({ id }) => id === missed.id)).toEqual(missed);
});

test('a ride that keeps its name and length is not said to change its time', () => {
  const before = { title: 'Long ride, late efforts', sec: 9000, zone: 'endurance', isHard: true } as const;
  const effect = { date: dayOf(5), before, after: { ...before, isHard: false }, isOutdated: false };
  expect(effectWords(effect, dayOf(0))).toEqual({
    headline: 'Saturday becomes easy',
    detail: 'Long ride, late efforts, 2h 30m',
  });
});

test("the log names a day on which the coach's ride gives its time to the rider's own", () => {
  const rider = aPlanRider({ availability: week(0, 75, 0, 75, 0, 180, 90) });
  const recipe = { ...EASY_HOUR, minutes: 30 };
  rider.tell([add(rider.state, { id: 'own', date: dayOf(6), recipe })]);
  const own = rider.plannedOn(dayOf(6)).find(({ id }) => id === 'own');
  rider.tell([resize(own, rider.state, 45)]);
  expect(rider.plannedOn(dayOf(6)).map(({ plannedSec }) => plannedSec / 60)).toEqual([45, 45]);
  expect(rider.news()[0].effects.map(({ date }) => date)).toContain(dayOf(6));
});
