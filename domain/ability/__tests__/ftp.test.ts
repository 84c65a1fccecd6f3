import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aDoneWorkout, aRide, curveOf, day, evidenceOn } from '@/test/builders/ability';

import { estimateOn, weeklyEstimates } from '../ftp-estimate';
import { openOffer } from '../open-offer';
import { wattsPerBeatOf } from '../watts-per-beat';

/** An hour every third day. */
const riding = (from, to, watts, changes = {}) =>
  range(from, to, 3).map((days) => aRide(day(days), { bestWatts: curveOf(watts), ...changes }));
const imported = (from, to, watts) => riding(from, to, watts, { isHistory: true });
const aTest = (days, value, kind: 'ftp' | 'threshold_hr' = 'ftp') =>
  aRide(day(days), { workoutId: 'test', testResult: { kind, value } });
const failed = (days, changes = {}) => aDoneWorkout(day(days), { score: { workDelivered: 0.8 }, ...changes });

function modelOn(days, rides, changes = {}) {
  const evidence = evidenceOn(day(days), { rides, ...changes });
  const firstRideDate = rides[0]?.date ?? day(0);
  const weekly = weeklyEstimates({ from: firstRideDate, firstRideDate, today: day(days) }, [], evidence);
  const estimate = estimateOn(day(days), weekly, evidence);
  return { watts: estimate && Math.round(estimate.watts), offer: openOffer(evidence, estimate) };
}

test('watts per beat are the weighted geometric mean, as summing every ride gives it', () => {
  const reading = fc.record({
    days: fc.nat(170),
    watts: fc.integer({ min: 120, max: 400 }),
    hr: fc.integer({ min: 101, max: 200 }),
  });
  fc.assert(
    fc.property(fc.array(reading, { minLength: 5 }), fc.nat(179), (readings, on) => {
      readings.sort((a, b) => a.days - b.days);
      const sum = (term) =>
        readings.reduce((total, each) => total + term(each) * Math.exp(-Math.abs(each.days - on) / 21), 0);
      const rides = readings.map(({ days, watts, hr }) =>
        aRide(day(days), { bestWatts: curveOf(watts), hrAtBest10Min: hr }),
      );
      const expected = Math.exp(sum(({ watts, hr }) => Math.log(watts / (hr - 50))) / sum(() => 1));
      expect(wattsPerBeatOf(rides)?.(day(on))).toBeCloseTo(expected, 9);
    }),
  );
});

describe('the estimate', () => {
  test('needs five rides, and is 1.03 times the mean of their faded bests', () => {
    expect(modelOn(0, imported(-12, 0, 200)).watts).toBeNull();
    expect(modelOn(0, imported(-15, 0, 200)).watts).toBe(203);
  });

  test("doesn't sink for a rider who only follows the plan, and follows an FTP that they correct", () => {
    const rides = riding(0, 182, 210, { workoutId: 'planned', hrAtBest10Min: 150 });
    expect(modelOn(182, rides)).toEqual({ watts: 250, offer: null });

    const thresholdEntries = [
      ...evidenceOn(day(0)).thresholdEntries,
      { kind: 'ftp', value: 225, effectiveDate: day(60) },
    ];
    expect(modelOn(182, rides, { thresholdEntries, calibration: { ftpW: 225 } })).toEqual({
      watts: 225,
      offer: null,
    });
  });

  test('falls with watts per beat, and with a break, and says which', () => {
    const planned = (from, to, hrAtBest10Min) =>
      riding(from, to, 210, { workoutId: 'planned', hrAtBest10Min });
    const slower = modelOn(100, [...planned(0, 50, 150), ...planned(50, 100, 160)]);
    expect(slower.offer).toMatchObject({ value: slower.watts, cause: 'watts_per_beat' });
    expect(slower.watts).toBeGreaterThanOrEqual((250 * 100) / 110);

    const rested = modelOn(100, planned(0, 50, 150));
    expect(rested.offer).toMatchObject({ value: rested.watts, cause: 'break' });
    expect(rested.watts).toBeGreaterThanOrEqual(Math.round(250 * 0.9985 ** 52));
  });

  test("doesn't fall again for a loss that a test has measured", () => {
    const planned = (from, to, hrAtBest10Min) =>
      riding(from, to, 190, { workoutId: 'planned', hrAtBest10Min });
    expect(modelOn(100, [...planned(0, 42, 150), aTest(50, 235), ...planned(51, 100, 157)]).watts).toBe(235);
  });

  test('is replaced by a test, which older rides can no longer outvote', () => {
    expect(modelOn(16, [...imported(-60, 0, 255), aTest(3, 225)]).watts).toBe(225);
  });
});

describe('offers', () => {
  const answered = (offer, isAccepted, days) => ({ answers: [{ offer, isAccepted, date: day(days) }] });

  test('the best 20 minutes come first, and the estimate once it is 3% over', () => {
    expect(modelOn(0, imported(-15, 0, 280)).offer).toMatchObject({ value: 266, cause: 'best_20_minutes' });
    expect(modelOn(0, imported(-15, 0, 260)).offer).toMatchObject({ value: 264, cause: 'rides' });
    expect(modelOn(0, imported(-15, 0, 250))).toEqual({ watts: 254, offer: null });
  });

  test('a refused estimate returns only when it has moved on', () => {
    const rides = imported(-15, 0, 260);
    const refusal = { ...answered(modelOn(0, rides).offer, false, 0), declinedFtpW: 300 };
    expect(modelOn(5, rides, refusal).offer).toBeNull();
    expect(modelOn(20, [...rides, ...riding(3, 18, 280)], refusal).offer).toMatchObject({ cause: 'rides' });
  });

  test('a lower estimate waits for a cause, such as two failed workouts', () => {
    const rides = imported(-30, 0, 220);
    expect(modelOn(9, rides, { workouts: [failed(2)] }).offer).toBeNull();
    expect(modelOn(9, rides, { workouts: [failed(2), failed(8)] }).offer).toMatchObject({
      value: 224,
      cause: 'failed_workouts',
    });
  });

  test('a weak test is offered, and accepting it brings back no older best', () => {
    const rides = [...imported(-30, 0, 255), aTest(3, 225)];
    const { offer } = modelOn(3, rides);
    expect(offer).toEqual({ kind: 'ftp', value: 225, current: 250, cause: 'test', date: day(3) });
    expect(modelOn(4, rides, { ...answered(offer, true, 3), calibration: { ftpW: 225 } }).offer).toBeNull();
    expect(modelOn(16, rides, answered(offer, false, 3)).offer).toBeNull();
  });

  test('threshold heart rate rises with hard rides, and falls only for a cause', () => {
    const calibration = { ftpW: null };
    const offerAt = (best20MinHr, changes = {}) =>
      modelOn(
        30,
        range(10).map((days) => aRide(day(days), { best20MinHr })),
        { calibration, ...changes },
      ).offer;
    expect(offerAt(172)).toMatchObject({ kind: 'threshold_hr', value: 172 });
    expect([offerAt(168), offerAt(140), offerAt(190)]).toEqual([null, null, null]);
    expect(
      offerAt(140, { workouts: [failed(20, { calibration }), failed(27, { calibration })] }),
    ).toMatchObject({ value: 158 });
    expect(modelOn(4, [aTest(3, 151, 'threshold_hr')], { calibration }).offer).toMatchObject({ value: 151 });
  });

  test("the next level is offered after three workouts at the cap that weren't very hard", () => {
    const offerAfter = (changes) =>
      modelOn(9, [], { workouts: [0, 3, 7].map((days) => aDoneWorkout(day(days), changes)) }).offer;
    expect(offerAfter({ effortSec: 3600 })).toEqual({
      kind: 'level',
      value: 'advanced',
      current: 'intermediate',
    });
    expect([offerAfter({ effortSec: 3600, feel: 4 }), offerAfter({ effortSec: 2400 })]).toEqual([null, null]);
  });
});

test('a test that confirms a threshold offers no new one, unless it is a gain in FTP', () => {
  const offered = (ride) => modelOn(1, [ride], { calibration: { thresholdHr: 160 } }).offer?.value;
  const tests = [aTest(0, 249), aTest(0, 251), aTest(0, 246), aTest(0, 159, 'threshold_hr')];
  expect(tests.map(offered)).toEqual([undefined, 251, 246, undefined]);
});
