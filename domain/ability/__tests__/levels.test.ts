import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { repeatsDifficulty } from '@/domain/plan/difficulty';
import { firstDifficulty } from '@/domain/plan/level-limits';
import { aDoneWorkout, aRide, curveOf, day, evidenceOn } from '@/test/builders/ability';

import { abilityOf } from '../ability';
import { abilityReport } from '../report';
import { rideEffect } from '../ride-effect';

const sweetSpotOn = (days, changes) => abilityOf(evidenceOn(day(days), changes)).zones.sweet_spot!;
const after = (changes) => sweetSpotOn(1, { workouts: [aDoneWorkout(day(0), changes)] });

describe('the next workout', () => {
  test.each([
    ['every effort', { workDelivered: 0.96 }, [27, 25, 23, 20, 18]],
    ['one effort missed', { workDelivered: 0.97, effortsCompleted: 2 }, [20, 20, 20, 18, 16]],
    [
      'uneven efforts that made up for each other',
      { effortsPlanned: 24, effortsCompleted: 19 },
      [20, 20, 20, 18, 16],
    ],
    ['less', { workDelivered: 0.89 }, [20, 20, 17, 15, 14]],
  ])('follows the rating after %s, and no answer counts as hard', (_, score, expected) => {
    expect([1, 2, 3, 4, 5].map((feel) => after({ score, feel }).next)).toEqual(expected);
    expect(after({ score }).next).toBe(expected[2]);
  });

  test('holds when an unrated workout took the heart over threshold, unless the rider says otherwise', () => {
    expect(after({ score: { effortHr: 178 } }).next).toBe(20);
    expect(after({ score: { effortHr: 178 }, feel: 2 }).next).toBe(25);
    expect(after({ score: { effortHr: 178, effortTargetPct: 100 } }).next).toBe(23);
  });

  test('steps down when a workout gave out, and no less for more work lost', () => {
    const next = (workDelivered, feel?) => after({ score: { gaveOut: true, workDelivered }, feel }).next;
    expect([next(0.98), next(0.98, 5), next(0.95), next(0.85)]).toEqual([16, 16, 16, 14]);
    expect(next(0.98, 2), 'unless the rider says that there was more in them').toBe(25);
  });

  test('creeps up for six weeks after one that was all out, unless it felt moderate', () => {
    const next = (days, changes?, limit?) =>
      sweetSpotOn(days, {
        workouts: [aDoneWorkout(day(0), { feel: 5, ...limit }), aDoneWorkout(day(days), changes)],
      }).next;
    expect([next(7), next(41), next(42)]).toEqual([21, 21, 23]);
    expect([next(7, { feel: 2 }), next(7, {}, { zone: 'threshold' })]).toEqual([25, 23]);
  });

  test('is never lowered by a workout that was made easier on purpose', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 50, max: 100 }), (feel, pct) => {
        const eased = aDoneWorkout(day(2), {
          difficulty: 8,
          isEased: true,
          feel,
          score: { workDelivered: pct / 100 },
        });
        expect(sweetSpotOn(3, { workouts: [aDoneWorkout(day(0)), eased] })).toEqual({
          difficulty: 20,
          next: 23,
        });
      }),
    );
  });

  test('of a long ride follows its time, and a short endurance ride leaves it alone', () => {
    const next = (timeShare) => {
      const long = aDoneWorkout(day(0), { zone: 'endurance', difficulty: 200, timeShare });
      const short = aDoneWorkout(day(1), { zone: 'endurance', difficulty: 40, isKey: false, feel: 5 });
      return abilityOf(evidenceOn(day(2), { workouts: [long, short] })).zones.endurance?.next;
    };
    expect(next(1)).toBeCloseTo(230);
    expect(next(0.6)).toBe(170);
  });
});

describe('a level', () => {
  const workouts = [aDoneWorkout(day(0))];

  test('is the hardest workout completed in six weeks', () => {
    const weekly = [7, 14, 21, 28, 35, 42].map((days) => aDoneWorkout(day(days), { difficulty: 15 }));
    expect(sweetSpotOn(41, { workouts: [...workouts, ...weekly] }).difficulty).toBe(20);
    expect(sweetSpotOn(42, { workouts: [...workouts, ...weekly] }).difficulty).toBe(15);
  });

  test('falls by 10% a week after three weeks without its work, whatever easy rides touch it', () => {
    const rides = [aRide(day(20), { bestWatts: curveOf(230, 120) })];
    expect([21, 28, 35].map((days) => sweetSpotOn(days, { workouts, rides }).difficulty)).toEqual([
      20,
      18,
      expect.closeTo(16.2),
    ]);
  });

  test('loses 20% to four days of illness, once that has begun', () => {
    const ill = (from, to) =>
      sweetSpotOn(12, { workouts, illnesses: [{ from: day(from), to: day(to) }] }).difficulty;
    expect([ill(2, 4), ill(2, 5), ill(13, 20)]).toEqual([20, 16, 20]);
  });

  test('follows a new FTP, but not a raise, a cut or an FTP that only replaces a raise', () => {
    const at = (calibration, factor = 1) =>
      sweetSpotOn(1, { calibration, workouts: [aDoneWorkout(day(0), { calibration: { factor } })] })
        .difficulty;
    expect(at({ ftpW: 260 })).toBeCloseTo(20 * (250 / 260) ** 8);
    expect(at({ ftpW: 280, factor: 1.03 }, 1.06)).toBe(at({ ftpW: 280 }, 1.06));
    expect(at({ ftpW: 240 })).toBeCloseTo(20 * (250 / 240) ** 8);
    expect([at({ factor: 1.03 }), at({ factor: 0.95 }), at({ ftpW: 260 }, 1.06)]).toEqual([20, 20, 20]);
  });

  test('gains nothing from an FTP that was lowered for lost fitness', () => {
    const lowered = (cause) => {
      const offer = { kind: 'ftp', value: 240, current: 250, cause, date: day(2) };
      const answers = [{ offer, isAccepted: true, date: day(2) }];
      return sweetSpotOn(2, { calibration: { ftpW: 240 }, workouts, answers }).difficulty;
    };
    expect(['watts_per_beat', 'break'].map(lowered)).toEqual([20, 20]);
    expect(lowered('test')).toBeCloseTo(20 * (250 / 240) ** 8);
  });

  test('gains nothing from a workout failed at a mistyped FTP', () => {
    expect(after({ calibration: { ftpW: 520 }, score: { workDelivered: 0.45 } }).next).toBe(17);
  });

  test('keeps the whole of a long ride that is counted as a shorter workout', () => {
    const counted = aDoneWorkout(day(0), { zone: 'endurance', difficulty: 120, timeShare: 2.2 });
    const rides = [aRide(day(0), { tss: 280, workoutId: counted.id })];
    expect(abilityOf(evidenceOn(day(1), { rides, workouts: [counted] })).zones.endurance?.difficulty).toBe(
      280,
    );
  });

  test('comes from a race that was counted as an easy workout of its length', () => {
    const workouts = [aDoneWorkout(day(0), { zone: 'endurance', plannedTss: 100 })];
    const levelAt = (tss) => {
      const rides = [aRide(day(0), { tss, bestWatts: curveOf(255, 2400), workoutId: workouts[0].id })];
      return abilityOf(evidenceOn(day(1), { rides, workouts })).zones.threshold?.difficulty;
    };
    expect([levelAt(110), levelAt(160)]).toEqual([undefined, repeatsDifficulty('threshold', 1, 2400)]);
  });

  test('gains no endurance from the load of rating a sensorless workout all out', () => {
    const rides = [aRide(day(0), { tss: 120, bestWatts: [], workoutId: workouts[0].id })];
    expect(abilityOf(evidenceOn(day(1), { rides, workouts })).zones.endurance).toBeUndefined();
  });

  test('comes from any ride that shows more than the first dose, and is left out otherwise', () => {
    const { zones } = abilityOf(
      evidenceOn(day(1), { rides: [aRide(day(0), { tss: 180, bestWatts: curveOf(230, 2400) })] }),
    );
    const effort = repeatsDifficulty('sweet_spot', 1, 2400);
    expect(zones).toEqual({
      endurance: { difficulty: 180, next: 180 },
      sweet_spot: { difficulty: effort, next: effort },
    });
  });
});

test("short efforts are predicted from the rider's own hard rides alone", () => {
  const bestPct = (changes) =>
    abilityOf(evidenceOn(day(30), { rides: [1, 2, 3, 4, 5].map(() => aRide(day(0), changes)) })).bestPct;
  expect(bestPct({ bestWatts: curveOf(300, 300) })).toEqual({ oneMinute: 136, fiveMinutes: 131 });
  expect(bestPct({ bestWatts: curveOf(300, 300), workoutId: 'planned' }).fiveMinutes).toBeNull();
  expect(bestPct({ bestWatts: curveOf(200, 300) }).fiveMinutes).toBeNull();
});

test('a predicted best is never shown below what the rider has just ridden', () => {
  const rides = [260, 260, 260, 260, 318].map((watts, days) =>
    aRide(day(days), { bestWatts: curveOf(watts, 300) }),
  );
  const evidence = evidenceOn(day(5), { rides });
  expect(abilityReport(abilityOf(evidence), [], evidence).predictedBests).toEqual([{ sec: 300, watts: 318 }]);
});

test("a ride's effect is the level that it raised, and its rating counts until the next in its zone", () => {
  const workouts = [aDoneWorkout(day(0), { difficulty: 12.4 }), aDoneWorkout(day(7), { difficulty: 20.9 })];
  const evidence = evidenceOn(day(8), {
    workouts,
    rides: workouts.map(({ id, date }) => aRide(date, { workoutId: id })),
  });
  expect(rideEffect(day(7), evidence)).toMatchObject({
    role: 'sets_next',
    levels: [{ zone: 'sweet_spot', before: 4.8, after: 6.2 }],
    steps: [1.35, 1.25, 1.15, 1, 0.9],
  });
  workouts[0].timeShare = 0.5;
  workouts[0].score = null;
  expect(
    rideEffect(day(0), evidence).levels.map(({ zone }) => zone),
    'a failed workout',
  ).toEqual(['endurance']);
  expect(rideEffect(day(0), evidence)).toMatchObject({ role: 'superseded', steps: [] });
});

test("a beginner's gentle first workout leaves the starting level as it was", () => {
  const levels = (workouts) => {
    const evidence = evidenceOn(day(1), { level: 'beginner', workouts });
    return abilityReport(abilityOf(evidence), [], evidence).levels;
  };
  expect(levels([aDoneWorkout(day(0), { difficulty: 2, isEased: true })])).toEqual(levels([]));
});

test('a swapped-in workout of nearly the expected difficulty sets a first level', () => {
  const difficulty = 0.9 * firstDifficulty('intermediate', 'threshold');
  const workouts = [aDoneWorkout(day(0), { zone: 'threshold', difficulty, isEased: true })];
  const { zones } = abilityOf(evidenceOn(day(1), { level: 'intermediate', workouts }));
  expect(zones.threshold.difficulty).toBeCloseTo(difficulty);
});
