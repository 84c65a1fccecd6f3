import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aPlanRider, dayOf, week } from '@/test/builders/plan-rider';
import { variedRiders } from '@/test/builders/varied-riders';

import { add, skip } from '../actions';

test('for most riders, a skipped key workout moves, and the rest are told why not', () => {
  const outcomes = fc.sample(variedRiders, 60).flatMap((setup) => {
    const rider = aPlanRider(setup);
    const key = rider.coming().find(({ isKey }) => isKey);
    if (!key) return [];
    rider.tell([skip(key, rider.state, null, false)]);
    const makeUp = rider.coming().find(({ makeUpFor }) => makeUpFor === key.id);
    expect(rider.news()).toMatchObject([
      { cause: expect.stringMatching(makeUp ? /it moves to/ : /picks up where you left off/) },
    ]);
    return [!!makeUp];
  });
  expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThan(0.75);
});

test("a missed key workout takes an easy ride's place, and survives an edit of the week", () => {
  const rider = aPlanRider();
  const [missed] = rider.coming();
  rider.sleep(2);
  const makeUp = () => rider.coming().find(({ makeUpFor }) => makeUpFor === missed.id);
  expect(makeUp()).toMatchObject({ title: missed.title, movedFrom: missed.date, date: dayOf(6) });
  expect(rider.news()).toMatchObject([{ title: `${missed.title} moved to Sunday`, madeBy: 'coach' }]);

  const [before, after] = [rider.state.availability, week(0, 75, 45, 75, 0, 180, 120)];
  rider.tell([{ kind: 'availability', before, after }], { availability: after });
  expect(makeUp().date).toBe(dayOf(6));
});

test("a make-up never joins a hard workout of the rider's own, however long the day", () => {
  const rider = aPlanRider({ level: 'competitive', availability: week(0, 60, 0, 60, 0, 360, 300) });
  const [key] = rider.coming();
  rider.tell([add(rider.state, { id: 'own', date: dayOf(6), recipe: key.recipe })]);
  rider.tell([skip(rider.coming()[0], rider.state, null, false)]);
  expect(rider.plannedOn(dayOf(6)).filter(({ zone }) => zone !== 'endurance')).toMatchObject([{ id: 'own' }]);
});

test("yesterday's ride, added this morning, withdraws the make-up and its announcement", () => {
  const [late, punctual] = [aPlanRider(), aPlanRider()];
  const [workout] = late.coming();
  late.sleep(2);
  late.ride(workout);
  punctual.train(2);
  expect(late.state.workouts).toEqual(punctual.state.workouts);
  expect(late.news()).toMatchObject([
    { kind: 'rides', effects: [{ date: dayOf(6), after: { isHard: false } }] },
  ]);
});

test('undoing a make-up gives the easy ride back for good', () => {
  const rider = aPlanRider();
  rider.sleep(2);
  rider.undo(rider.news()[0].id);
  rider.train(2);
  expect(rider.plannedOn(dayOf(6))).toMatchObject([{ family: 'endurance', makeUpFor: null }]);
});

test('a day on which more than the planned load was ridden needs no make-up', () => {
  const rider = aPlanRider();
  rider.sleep();
  rider.rideFreely(dayOf(1), rider.coming()[0].plannedTss + 5);
  rider.sleep();
  expect(rider.coming().filter(({ makeUpFor }) => makeUpFor)).toEqual([]);
  expect(rider.news().map(({ kind }) => kind)).not.toContain('missed');
});

test('nothing is made up after an illness', () => {
  const rider = aPlanRider();
  rider.sleep(2);
  rider.takeOff('ill', dayOf(2), dayOf(2));
  expect(rider.coming().filter(({ makeUpFor }) => makeUpFor)).toEqual([]);
});

test('nor is a workout that was skipped in the days after one', () => {
  const rider = aPlanRider();
  rider.tell([skip(rider.coming()[0], rider.state, null, false)]);
  rider.takeOff('ill', dayOf(0), dayOf(0));
  expect(rider.coming().filter(({ makeUpFor }) => makeUpFor)).toEqual([]);
});

test('a make-up keeps the time of the longer ride that it replaces', () => {
  const rider = aPlanRider({ availability: week(0, 60, 0, 60, 0, 180, 150) });
  const [[key], [{ plannedSec }]] = [rider.coming(), rider.plannedOn(dayOf(6))];
  rider.tell([skip(key, rider.state, null, false)]);
  expect(plannedSec).toBeGreaterThan(key.plannedSec);
  expect(rider.plannedOn(dayOf(6))).toMatchObject([{ title: key.title, plannedSec }]);
});

test('a make-up that the rider has seen keeps its day when an earlier workout turns out to be missed', () => {
  const rider = aPlanRider();
  rider.train(4);
  const [skipped] = rider.plannedOn(dayOf(8));
  rider.tell([skip(skipped, rider.state, null, false)]);
  rider.tell([{ kind: 'day', date: dayOf(10), minutes: 0, isGroupRide: false }]);
  rider.train(1);
  const { rides, ridden } = rider.state;
  rider.tell([{ kind: 'rides', from: dayOf(3), to: dayOf(3) }], {
    rides: rides.filter(({ date }) => date !== dayOf(3)),
    ridden: new Map([...ridden].filter(([date]) => date !== dayOf(3))),
  });
  expect(rider.plannedOn(dayOf(9))).toMatchObject([{ makeUpFor: skipped.id }]);
});

test("riding a day's other workout doesn't stand in for the one that was skipped", () => {
  const rider = aPlanRider({
    today: dayOf(1),
    availability: week(0, 60, 0, 60, 60, 0, 0),
    level: 'advanced',
  });
  const [key] = rider.coming();
  rider.tell([
    add(rider.state, { id: 'own', date: dayOf(1), recipe: { family: 'endurance', minutes: 120 } }),
  ]);
  rider.tell([skip(key, rider.state, null, false)]);
  const makeUps = () => rider.coming().filter(({ makeUpFor }) => makeUpFor === key.id);
  expect(makeUps()).toHaveLength(1);
  rider.ride(rider.coming()[0]);
  expect(makeUps()).toHaveLength(1);
});
