import { describe, expect, test } from 'vitest';

import { inForce } from '@/domain/plan/changes';
import { isHard } from '@/domain/plan/intensity';
import { anEvent, aPlanRider, dayOf, type PlanRider } from '@/test/builders/plan-rider';

import { skip } from '../actions';
import { proposals } from '../offers';

const PERFECT = () => ({ score: 100 });
const POOR = () => ({ score: 50, workDelivered: 0.8 });
const factorOf = (rider: PlanRider) => rider.state.outlook.factor;
const heldBecause = (rider: PlanRider) =>
  inForce(rider.state.changes, 'raise_held').flatMap(({ cause, isSuperseded }) =>
    isSuperseded ? [] : cause.because,
  );
const offersOf = (rider: PlanRider) => rider.state.outlook.offers.map(({ kind }) => kind);
const accept = (rider: PlanRider) => rider.tell([proposals(rider.state)[0].cause]);

function sayLegs(rider: PlanRider, legs) {
  const { memory, today } = rider.state;
  rider.tell([], { memory: { ...memory, legs: { ...memory.legs, [today]: legs } } });
}

describe('the target factor', () => {
  test('three low scores cut it, and three high ones raise it straight afterwards', () => {
    const rider = aPlanRider();
    rider.train(4, POOR);
    expect(factorOf(rider)).toBe(0.95);
    rider.train(5, PERFECT);
    expect(factorOf(rider)).toBe(0.9785);
  });

  test("undoing a cut gives today's workout its watts back, and the cut stays away", () => {
    const rider = aPlanRider();
    rider.train(5, POOR);
    expect(rider.coming()[0]).toMatchObject({ date: rider.state.today, calibration: { factor: 0.95 } });
    rider.undo(rider.news().find(({ kind }) => kind === 'targets').id);
    expect(rider.coming()[0].calibration.factor).toBe(1);
    expect(rider.news().map(({ kind }) => kind)).not.toContain('targets');
  });

  test.each([
    ['missed', (workout) => (isHard(workout) ? null : PERFECT()), /but you missed/],
    ['faded', (workout) => ({ score: 95, workDelivered: isHard(workout) ? 0.9 : 1 }), /you fell short in/],
    ['given up at its end', () => ({ score: 99, gaveOut: true }), /you fell short in/],
    ['felt very hard', () => ({ score: 100, feel: 4 }), /close to your limit/],
  ])('a raise waits, and says why, while the latest hard workout was %s', (_, how, why) => {
    const rider = aPlanRider();
    rider.train(11, how);
    expect(factorOf(rider)).toBe(1);
    expect(rider.news().filter(({ kind }) => kind === 'raise_held')).toMatchObject([
      { cause: expect.stringMatching(why) },
    ]);

    rider.train(7, PERFECT);
    expect(factorOf(rider)).toBeGreaterThan(1);
  });

  test('with no test it stops at two raises, and a test comes sooner', () => {
    const rider = aPlanRider();
    const testDate = () => rider.coming().find(({ family }) => family === 'test').date;
    const usual = testDate();
    rider.train(14, PERFECT);
    expect(factorOf(rider)).toBe(1.0609);
    expect(rider.news()[0].cause).toContain('A test');
    expect(testDate() <= usual).toBe(true);
  });

  test('a test caps it at the result, and accepting the result resets it', () => {
    const rider = aPlanRider();
    rider.train(25, ({ family }) => (family === 'test' ? { testedFtpW: 255 } : {}));
    rider.train(21, PERFECT);
    expect(factorOf(rider) * 250).toBe(255);

    const [before, after] = [rider.state.thresholds, { ...rider.state.thresholds, ftpW: 255 }];
    rider.tell([{ kind: 'thresholds', before, after, source: 'test' }], { thresholds: after });
    expect(factorOf(rider)).toBe(1);
  });

  test.each([
    ['felt easy', { feel: 1 }, 1.0609],
    ['were ridden 3% over target', { workDelivered: 1.03 }, 1.0609],
    ['felt moderate', { feel: 2 }, 1],
    ['felt very hard', { feel: 4 }, 1],
  ])('after a test, hard workouts that %s decide whether raises pass it', (_, how, factor) => {
    const rider = aPlanRider();
    rider.train(2, () => ({ testedFtpW: 250 }));
    rider.train(7, (workout) => ({ score: 100, ...(!isHard(workout) && how) }));
    expect([factorOf(rider), heldBecause(rider)]).toEqual([1, ['tested']]);
    rider.train(7, () => ({ score: 100, ...how }));
    expect(factorOf(rider)).toBe(factor);
    expect(heldBecause(rider).includes('tested')).toBe(factor === 1);
  });

  test('a test that felt moderate caps nothing', () => {
    const rider = aPlanRider();
    rider.train(2, () => ({ testedFtpW: 250, feel: 2 }));
    rider.train(4, PERFECT);
    expect(factorOf(rider)).toBe(1.03);
  });

  test.each([
    ['a raise', 250, 1, PERFECT],
    ['a raise', 240, 1, PERFECT],
    ['a raise', 258, 1.03, PERFECT],
    ['a cut', 250, 1, POOR],
    ['a cut', 245, 0.95, POOR],
  ])(
    'after %s from 250 W, a test of %d W leaves it at %d with nothing accepted',
    (_, testedFtpW, factor, how) => {
      const rider = aPlanRider();
      rider.train(4, how);
      rider.train(2, () => ({ testedFtpW }));
      rider.train(2);
      expect(factorOf(rider)).toBe(factor);
      expect(rider.news().filter(({ kind }) => kind === 'thresholds')).toHaveLength(factor === 1 ? 1 : 0);
    },
  );

  test("a good workout in one zone doesn't release a raise that another zone holds back", () => {
    const rider = aPlanRider();
    rider.train(14, ({ zone }) => ({ score: 100, feel: zone === 'threshold' ? 5 : 3 }));
    expect(rider.state.workouts).toContainEqual(
      expect.objectContaining({ zone: 'sweet_spot', status: 'done' }),
    );
    expect([factorOf(rider), heldBecause(rider)]).toEqual([1, ['very_hard']]);
  });

  test("a rating of very hard takes back that day's raise, which a milder rating gives again", () => {
    const rider = aPlanRider();
    rider.train(3, PERFECT);
    rider.ride(rider.coming()[0], PERFECT());
    const rate = (feel) =>
      rider.tell([{ kind: 'rating', feel, rideName: 'Thursday' }], {
        rides: rider.state.rides.with(-1, { ...rider.state.rides.at(-1), feel }),
      });
    const raises = () =>
      rider
        .news()
        .map(({ kind }) => kind)
        .filter((kind) => ['targets', 'raise_held'].includes(kind));
    expect([factorOf(rider), raises()]).toEqual([1.03, ['targets']]);
    rate(4);
    expect([factorOf(rider), raises()]).toEqual([1, ['raise_held']]);
    rate(3);
    expect([factorOf(rider), raises()]).toEqual([1.03, ['targets']]);
  });

  test('scores alone never take it past a heart-rate test, or an FTP that rides have lowered', () => {
    const byHeartRate = aPlanRider({ thresholds: { ftpW: null, thresholdHr: 160, maxHr: 185 } });
    byHeartRate.train(28, ({ family }) => (family === 'test' ? { testedHr: 160 } : {}));
    byHeartRate.train(14, PERFECT);

    const lowered = aPlanRider();
    const [before, after] = [lowered.state.thresholds, { ...lowered.state.thresholds, ftpW: 240 }];
    lowered.tell([{ kind: 'thresholds', before, after, source: 'rides' }], { thresholds: after });
    lowered.train(14, PERFECT);
    expect([byHeartRate, lowered].map(factorOf)).toEqual([1, 1]);
  });

  test('it does not rise in the taper', () => {
    const rider = aPlanRider({ events: [anEvent(dayOf(34))] });
    rider.train(27);
    rider.train(5, PERFECT);
    expect(factorOf(rider)).toBe(1);
    expect(rider.news()[0].cause).toContain('tapering');
  });

  test('three hard workouts that fade bring the offer of a cut', () => {
    const rider = aPlanRider();
    rider.train(8, () => ({ workDelivered: 0.9 }));
    expect(offersOf(rider)).toEqual([]);
    rider.train(1, () => ({ workDelivered: 0.9 }));
    expect(offersOf(rider)).toEqual(['lower_targets']);
    accept(rider);
    expect([factorOf(rider), offersOf(rider)]).toEqual([0.95, []]);
  });
});

describe("the rider's level", () => {
  test.each([
    [1, 1.1, Infinity, /plenty left/],
    [5, 0, 0.9, /near your limit/],
  ])(
    'a workout that felt %d changes the next in its zone at once, and its note says so',
    (feel, least, most, note) => {
      const rider = aPlanRider();
      const next = () => rider.coming().find(({ zone }) => zone === 'threshold');
      rider.train(2);
      const before = next();
      rider.tell([{ kind: 'rating', feel, rideName: 'Tuesday' }], {
        rides: [{ ...rider.state.rides[0], feel }],
      });
      expect(next().difficulty / before.difficulty).toSatisfy((ratio) => ratio > least && ratio < most);
      expect(next()).toMatchObject({ id: before.id, note: expect.stringMatching(note) });
      expect(rider.news()).toMatchObject([{ kind: 'rating' }]);
    },
  );

  test('the next plan opens where the last one left off', () => {
    const rider = aPlanRider();
    const [first] = rider.coming();
    rider.train(84);
    rider.recoach({ goal: { kind: 'focus', focus: 'ftp' } });
    expect(rider.coming()[0].difficulty).toBeGreaterThan(1.5 * first.difficulty);
  });
});

describe('legs and silence', () => {
  test('tired legs are offered a quarter less, which does not lower the next', () => {
    const rider = aPlanRider({ today: dayOf(1) });
    const [before] = rider.coming();
    sayLegs(rider, 'tired');
    accept(rider);
    expect(rider.coming()[0].difficulty / before.difficulty).toBeCloseTo(0.75, 1);
    rider.train(1);
    expect(rider.coming().find(({ zone }) => zone === before.zone).difficulty).toBeGreaterThan(
      0.9 * before.difficulty,
    );
  });

  test('sore legs are offered a spin, and the key workout moves', () => {
    const rider = aPlanRider({ today: dayOf(1) });
    const [before] = rider.coming();
    sayLegs(rider, 'sore');
    accept(rider);
    expect(rider.coming()[0].family).toBe('recovery');
    expect(rider.coming().find(({ makeUpFor }) => makeUpFor)).toMatchObject({
      title: before.title,
      movedFrom: dayOf(1),
    });
  });

  test('three tired days, a skip among them, are offered a recovery week', () => {
    const rider = aPlanRider();
    for (let day = 0; day < 2; day++) {
      sayLegs(rider, 'tired');
      rider.train(1);
    }
    rider.tell([skip(rider.coming()[0], rider.state, 'Too tired', true)]);
    expect(offersOf(rider)).toEqual(['recovery_week']);
    accept(rider);
    expect(rider.coming().find(isHard).date > dayOf(8)).toBe(true);
  });

  test('a silent week brings a check-in, and after twelve the plan is gentle', () => {
    const rider = aPlanRider({ events: [anEvent(dayOf(200))] });
    rider.train(21);
    rider.tell([], { today: dayOf(28) });
    expect(offersOf(rider)).toEqual(['check_in']);

    rider.tell([], { today: dayOf(105) });
    expect(rider.coming().find(isHard).date >= dayOf(112)).toBe(true);
    expect(rider.coming().find(isHard).level).toBeLessThanOrEqual(aPlanRider().coming()[0].level);
    expect(rider.news()[0].kind).toBe('restart');
  });

  test.for([0, 2])('the plan is gentle too if the first that it hears is a ride, %i days old', (age) => {
    const rider = aPlanRider();
    const date = dayOf(29 - age);
    const ridden = new Map([[date, { tss: 40, isHard: false }]]);
    rider.tell([{ kind: 'rides', from: date, to: date }], { today: dayOf(29), ridden });
    expect(rider.news()).toMatchObject([{ kind: 'restart' }]);
    expect(rider.coming().find(isHard).date >= dayOf(36 - age)).toBe(true);
  });
});

test("hours that can't hold the rider's fitness are named, with what one more would give", () => {
  const rider = aPlanRider({ fitness: { ctl: 80, atl: 80 } });
  expect(rider.state.outlook.offers).toMatchObject([
    {
      kind: 'more_hours',
      reason: expect.stringMatching(
        /^8h a week holds a fitness of about \d+, and yours is 80. One more hour would add about 5/,
      ),
    },
  ]);
});
