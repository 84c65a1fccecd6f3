import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { daysBetween, plusDays, weekdayOf } from '@/domain/calendar';
import { isHard } from '@/domain/plan/intensity';
import { anEvent, aPlanRider, dayOf, type PlanRider, week } from '@/test/builders/plan-rider';

import { add, move } from '../actions';

const BY_HEART_RATE = { ftpW: null, thresholdHr: 160, maxHr: 180 };
const kindsOf = (rider: PlanRider) => rider.news().map(({ kind }) => kind);

test('days in bed change nothing, also for a rider with a short history', () => {
  const rider = aPlanRider({ level: 'beginner', thresholds: BY_HEART_RATE });
  rider.train(23);
  rider.takeOff('ill', dayOf(23), dayOf(27));
  const [kinds, sec] = [kindsOf(rider), rider.coming()[1].plannedSec];
  rider.sleep(5);
  expect([kindsOf(rider), rider.coming()[1].plannedSec]).toEqual([kinds, sec]);
});

test("moving one Monday's workout leaves the Mondays after it alone", () => {
  const rider = aPlanRider({ availability: week(75, 0, 60, 75, 0, 180, 90) });
  rider.tell([move(rider.coming()[0], rider.state, dayOf(2))]);
  expect([7, 14].map((day) => isHard(rider.plannedOn(dayOf(day))[0]))).toEqual([true, true]);
});

test('a ride that arrives in two halves leaves the plan that it would have left whole', () => {
  const [halves, whole] = range(2).map(() => aPlanRider({ today: dayOf(1) }));
  const [workout] = whole.coming();
  whole.ride(workout);
  halves.ride(workout, { tss: workout.plannedTss / 2, workDelivered: 0.5 });
  const { rides, ridden } = whole.state;
  halves.tell([{ kind: 'rides', from: dayOf(1), to: dayOf(1) }], { rides, ridden });
  expect(halves.coming()).toEqual(whole.coming());
  expect(kindsOf(halves)).toEqual(['rides']);
});

test('what a ride changed is no longer announced once it is deleted', () => {
  const rider = aPlanRider();
  rider.rideFreely(dayOf(0), 350);
  rider.sleep();
  rider.tell([{ kind: 'rides', from: dayOf(0), to: dayOf(0) }], { ridden: new Map() });
  expect(rider.news()).toMatchObject([{ cause: 'You no longer have a ride on Monday 1 March.' }]);
});

test('only the latest coach and the latest goal are announced', () => {
  const rider = aPlanRider();
  rider.recoach({ personaId: 'polarized' });
  rider.recoach({ goal: { kind: 'focus', focus: 'sprint' } });
  rider.recoach({ goal: { kind: 'focus', focus: 'climbing' } });
  rider.recoach({ personaId: 'data' });
  expect(rider.news().map(({ title }) => title)).toEqual([
    'New coach: The Analyst',
    'New goal: Climbing focus',
  ]);
});

test('a restart holds nothing hard, also in a taper', () => {
  const rider = aPlanRider({ level: 'advanced', events: [anEvent(dayOf(34))] });
  rider.tell([], { today: dayOf(21) });
  expect(kindsOf(rider)).toContain('restart');
  expect(rider.coming().filter((each) => isHard(each) && each.date < dayOf(28))).toEqual([]);
});

test('a Tuesday racer is tested on a Saturday, as far as can be from a race', () => {
  const events = range(1, 80, 7).map((day) => anEvent(dayOf(day), { priority: 'C', type: 'race', tss: 85 }));
  const tests = aPlanRider({ level: 'competitive', events })
    .coming()
    .filter(({ family }) => family === 'test');
  expect(weekdayOf(tests[0].date)).toBe(6);
});

test('a long day that safety cuts back says so', () => {
  const rider = aPlanRider({ thresholds: BY_HEART_RATE });
  rider.tell([{ kind: 'day', date: dayOf(12), minutes: 360, isGroupRide: false }]);
  expect(rider.state.outlook.tradeOffs).toContainEqual(
    expect.stringMatching(/^The long ride on Saturday 13 March takes .+ of your 6h/),
  );
});

test('a week that has begun keeps its kind, whenever a later trip is', () => {
  const rider = aPlanRider();
  rider.train(19);
  const { state } = rider;
  for (const from of range(28, 70, 7)) {
    rider.state = state;
    rider.takeOff('away', dayOf(from), dayOf(from + 5));
    expect(rider.state.plan.outline[2].isRecovery).toBe(false);
  }
});

test('an FTP that is mistyped, corrected and deleted leaves a raise as it was', () => {
  const rider = aPlanRider();
  rider.train(4, () => ({ score: 95 }));
  for (const ftpW of [520, 230, 250]) {
    const before = rider.state.thresholds;
    const after = { ...before, ftpW };
    rider.tell([{ kind: 'thresholds', before, after, source: 'entered' }], { thresholds: after });
  }
  expect(rider.state.outlook.factor).toBe(1.03);
  expect(kindsOf(rider)).toEqual(['targets']);
});

test('a make-up that had no day gets none from riding as planned', () => {
  const rider = aPlanRider({
    today: dayOf(4),
    level: 'advanced',
    personaId: 'polarized',
    availability: week(75, 120, 0, 75, 40, 180, 0),
    events: [anEvent(dayOf(92), { movingSec: 15_300 })],
    fitness: { ctl: 19.8, atl: 21.2 },
  });
  rider.sleep();
  rider.tell([{ kind: 'day', date: dayOf(11), minutes: 240, isGroupRide: true }]);
  const tuesday = rider.plannedOn(dayOf(8));
  rider.ride(rider.coming()[0]);
  expect(rider.plannedOn(dayOf(8))).toEqual(tuesday);
  expect(rider.news()).toContainEqual(expect.objectContaining({ kind: 'missed', makeUp: 'none' }));
});

function addEasyRide(rider: PlanRider, day: number, minutes: number) {
  const recipe = { family: 'endurance', minutes } as const;
  rider.tell([add(rider.state, { id: `own ${day}`, date: dayOf(day), recipe })]);
}

function expectCalmMidnight(rider: PlanRider) {
  const dates = range(1, 8).map((days) => plusDays(rider.state.today, days));
  const titles = () => dates.map((date) => rider.plannedOn(date).map(({ title }) => title));
  const before = titles();
  rider.train(1);
  expect(titles()).toEqual(before);
}

test('the day off stays where it is when a day that safety left empty has passed', () => {
  const rider = aPlanRider({
    today: dayOf(-1),
    availability: week(90, 0, 60, 60, 60, 90, 30),
    fitness: { ctl: 40, atl: 40 },
  });
  addEasyRide(rider, 1, 480);
  expect(rider.plannedOn(dayOf(0))).toEqual([]);
  rider.train(2);
  expect(rider.state.memory.shown.map(({ date }) => date)).not.toContain(dayOf(6));
});

test('Sunday keeps the long ride once a Saturday that the rider partly filled has passed', () => {
  const rider = aPlanRider({
    today: dayOf(5),
    level: 'competitive',
    availability: week(60, 60, 0, 0, 0, 210, 180),
  });
  addEasyRide(rider, 5, 60);
  expect(rider.plannedOn(dayOf(6))[0].family).toBe('long_ride');
  expectCalmMidnight(rider);
});

test("a test that safety has taken from today doesn't come back within the week unannounced", () => {
  const rider = aPlanRider();
  const day = daysBetween(dayOf(0), rider.coming().find(({ family }) => family === 'test').date);
  rider.train(day - 1);
  addEasyRide(rider, day + 1, 480);
  rider.train(1);
  expect(rider.plannedOn(dayOf(day)).filter(isHard)).toEqual([]);
  expectCalmMidnight(rider);
  expect(rider.state.memory.shown.find(({ slot }) => slot.startsWith('test')).date > dayOf(day + 7)).toBe(
    true,
  );
});

test("riding last week's gentle make-up leaves this week's tempo alone", () => {
  const rider = aPlanRider({
    today: dayOf(5),
    level: 'beginner',
    availability: week(50, 45, 50, 90, 60, 45, 75),
  });
  rider.tell([{ kind: 'day', date: dayOf(8), minutes: 240, isGroupRide: false }]);
  rider.sleep(2);
  expect(rider.plannedOn(dayOf(7))).toMatchObject([{ family: 'tempo', movedFrom: dayOf(6) }]);
  expectCalmMidnight(rider);
});

test('the small steps after an all-out workout are planned for, so riding them changes nothing', () => {
  const rider = aPlanRider({ level: 'advanced', availability: week(0, 120, 0, 120, 0, 180, 0) });
  rider.train(4, () => ({ feel: 5 }));
  for (let day = 0; day < 45; day++) expectCalmMidnight(rider);
});

test("a plan that begins on a Tuesday doesn't take a hard Sunday that would cost every later Monday", () => {
  const rider = aPlanRider({ today: dayOf(1), availability: week(90, 0, 0, 90, 0, 180, 45) });
  const hard = rider.coming().filter((each) => isHard(each) && each.date < dayOf(21));
  expect(hard.map(({ date }) => daysBetween(dayOf(0), date))).toEqual([3, 7, 10, 14, 17]);
});

test("intervals that safety has taken from today don't land on tomorrow once it has passed", () => {
  const rider = aPlanRider({ availability: week(0, 90, 60, 0, 60, 0, 120) });
  addEasyRide(rider, 0, 480);
  rider.ride(rider.plannedOn(dayOf(0))[0]);
  rider.sleep();
  expect(rider.plannedOn(dayOf(1))).toEqual([]);
  rider.sleep();
  expect(rider.state.memory.shown[0].slot).toMatch(/^endurance/);
});
