// Each figure in the advice is read back out of its sentence, and checked against the samples by plain arithmetic.
import { mean, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { TARGET_BASES, type TargetBasis } from '@/domain/plan/workout';
import { PERSONA_IDS } from '@/domain/rider';
import {
  type Block,
  blocksOf,
  repeats,
  riddenAs,
  scored,
  step,
  THRESHOLDS,
  workoutOf,
} from '@/test/builders/scoring';

import type { ScoredWorkout } from '../bands';
import type { ExecutionScore } from '../execution-score';

const WORKOUTS = [
  repeats('sweet_spot', 3, step(480, 85, 95), 180),
  repeats('vo2_short', 6, step(30, 115, 125), 30),
  repeats('climbing', 2, [step(300, 90, 100), step(60, 105, 115)], 180),
  repeats('sprints', 3, step(30, 160, 200), 240),
  repeats('test', 1, step(1200, 100, 110), 0),
  workoutOf('endurance', [step(300, 50, 70, 'warm_up'), step(2100, 55, 75), step(300, 40, 60, 'cool_down')]),
];

const percent = (min: number, max: number) =>
  fc.oneof({ arbitrary: fc.constant(100), weight: 3 }, fc.integer({ min, max })).map((pct) => pct / 100);
const anyRiding = fc.record({
  strength: percent(70, 125),
  finish: percent(55, 110),
  warmUp: percent(0, 170),
  kept: percent(50, 100),
  odd: fc.tuple(fc.nat(12), percent(50, 135)),
  heart: percent(92, 110),
});
type Riding = typeof anyRiding extends fc.Arbitrary<infer Value> ? Value : never;

function rideOf(workout: ScoredWorkout, { strength, finish, warmUp, kept, odd, heart }: Riding) {
  const blocks = blocksOf(workout).flatMap(([sec, watts], index) =>
    Array<number>(Math.round((sec * (index === 0 ? warmUp : 1)) / 30)).fill(
      watts * (index === odd[0] ? odd[1] : 1),
    ),
  );
  return riddenAs(
    blocks.slice(0, Math.ceil(blocks.length * kept)).map((planned, index): Block => {
      const watts = Math.round(planned * strength * (1 + ((finish - 1) * index) / blocks.length));
      return [30, watts, Math.round(heart * Math.min(170, 80 + 0.4 * watts))];
    }),
  );
}

type Claim = [pattern: RegExp, holds: (figures: number[]) => boolean];

function claimsAbout(
  { steps }: ScoredWorkout,
  ride: ReturnType<typeof rideOf>,
  score: ExecutionScore,
  last: ExecutionScore,
): Claim[] {
  const { basis, intervals } = score;
  const near = (said: number, truth: number) => Math.abs(said - truth) <= 1;
  const isChange = (truth: number, said: number) => (said ? Math.abs(truth) === said : Math.abs(truth) <= 2);
  const minutes = (sec: number) => Math.round(sec / 60);
  const read = (sensor: TargetBasis, from: number, to: number) => [
    ...ride.samples[sensor]!.subarray(from, to),
  ];
  const during = (indexes: number[], sensor = basis) =>
    indexes.flatMap((index) =>
      read(sensor, intervals[index].startSec, intervals[index].startSec + intervals[index].sec),
    );
  const weighted = (indexes: number[], valueOf: (index: number) => number) => {
    const ridden = indexes.filter((index) => intervals[index].ridden !== null);
    return sumBy(ridden, (index) => valueOf(index) * during([index]).length) / during(ridden).length;
  };
  const held = (indexes: number[]) =>
    weighted(indexes, (index) =>
      mean(during([index]).slice(basis === 'hr' ? Math.min(90, intervals[index].sec / 2) : 0)),
    );

  const withRole = (...roles: string[]) =>
    range(steps.length).filter((index) => roles.includes(steps[index].role));
  const efforts = withRole('effort')
    .filter((index) => steps[index - 1].role !== 'effort')
    .map((index) => (steps[index + 1].role === 'effort' ? [index, index + 1] : [index]));
  const main = efforts.length > 0 ? efforts.flat() : withRole('steady');
  const tooHard = withRole('recovery', 'steady').filter((index) => intervals[index].verdict === 'over');
  const low = (indexes: number[]) => weighted(indexes, (index) => intervals[index].targetLow);
  const high = (indexes: number[]) => weighted(indexes, (index) => intervals[index].targetHigh);
  const plannedSec = (indexes: number[]) => sumBy(indexes, (index) => steps[index].sec);
  const shareRidden = (effort: number[]) => during(effort).length / plannedSec(effort);
  const surelyDone = efforts.filter(
    (effort) => shareRidden(effort) === 1 && effort.every((index) => held([index]) >= low([index])),
  );
  const maybeDone = efforts.filter(
    (effort) => shareRidden(effort) > 0.8 && (basis === 'hr' || held(effort) > 0.75 * low(effort)),
  );
  const isTally = (done: number, planned: number) =>
    planned === efforts.length && done >= surelyDone.length && done <= maybeDone.length;

  const quoted = (name: string, indexesOf: (nth: number) => number[][]): Claim => [
    new RegExp(
      `${name} (?:averaged|settled at) (\\d+) \\w+ (?:for a target of|against an expected) (\\d+)(?:–(\\d+))?`,
      'i',
    ),
    ([nth, value, from, to]) =>
      indexesOf(nth).some(
        (each) => near(value, held(each)) && near(from, low(each)) && (!to || near(to, high(each))),
      ),
  ];
  const [watts, hr] = TARGET_BASES.map((sensor) => mean(during(main, sensor)));
  const best20 = () =>
    Math.max(
      ...range(0, ride.durationSec, 30).map((from) => sumBy(read('power', from, from + 1200), Number) / 1200),
    );

  return [
    quoted('part of effort (\\d+)', (nth) => efforts[nth - 1].map((index) => [index])),
    quoted('effort (\\d+)', (nth) => [efforts[nth - 1]]),
    quoted('the first (\\d+) efforts', (count) =>
      during(efforts[count]).length > 90 ? [] : [efforts.slice(0, count).flat()],
    ),
    quoted('the first effort()', () => [efforts[0]]),
    quoted('the last effort()', () => efforts.slice(-1)),
    quoted('(?:your efforts|the effort|the steady riding)()', () => [main]),
    quoted('the easy riding()', () => (held(tooHard) > high(tooHard) ? [tooHard] : [])),
    [/the last managed only (\d+)/, ([value]) => near(value, held(efforts.at(-1)!))],
    [/completed (\d+) of (\d+) efforts/, ([done, planned]) => isTally(done, planned)],
    [/all (\d+) efforts/i, ([count]) => isTally(count, count)],
    [/both efforts|every effort completed/i, () => isTally(efforts.length, efforts.length)],
    [
      /effort (\d+) barely showed in your heart rate, at (\d+)/,
      ([nth, value]) => near(value, held(efforts[nth - 1])),
    ],
    [
      /lasted (\d+) min against (\d+)/,
      ([ridden, planned]) =>
        ridden === minutes(ride.durationSec) && planned === minutes(plannedSec(range(steps.length))),
    ],
    [
      /(?:the other (?=\d)|^(?=\d+ min (?:short|over)))(\d+)/,
      ([gap]) => gap === Math.abs(minutes(ride.durationSec) - minutes(plannedSec(range(steps.length)))),
    ],
    [
      /first (\d+) min averaged (\d+) \w+ against (\d+) \w+ planned, and the last (\d+) min fell to (\d+)/,
      ([first, early, planned, final, late]) =>
        near(early, mean(read(basis, 0, first * 60))) &&
        near(late, mean(read(basis, -final * 60, Infinity))) &&
        early > Math.max(planned, late),
    ],
    [/began it (\d+) min/, ([after]) => after === minutes(intervals[main[0]].startSec)],
    [
      /was (\d+) min of easy riding, cruising at (\d+)/,
      ([banked, value]) => banked === minutes(ride.durationSec) && near(value, held(main)),
    ],
    [/the full (\d+) min/, ([full]) => full === minutes(plannedSec(withRole('warm_up')))],
    [
      /(?:banked|ran to) (\d+) min(?: of work)?(?: at (\d+)|, (\d+) min more)/,
      ([banked, value, gain]) =>
        banked === minutes(during(main).length) &&
        (value ? near(value, held(main)) : banked - gain === minutes(last.effortSec!)),
    ],
    [
      /averaged (\d+) W at (\d+) bpm(?:, (\d+) bpm lower)?/,
      ([power, rate, fewer]) =>
        near(power, watts) && near(rate, hr) && (!fewer || rate + fewer === last.effortHr),
    ],
    [
      /averaged (\d+) W, (\d+) W more/,
      ([power, gain]) => near(power, watts) && power - gain === last.effortWatts,
    ],
    [
      /averaging (\d+)(?:, (\d+))?(?: and (\d+))? bpm over/,
      (rates) => rates.filter(Boolean).every((rate, nth) => near(rate, mean(during(efforts[nth], 'hr')))),
    ],
    [/(\d+) bpm in the first half and (\d+)/, ([first, second]) => near((first + second) / 2, hr)],
    [
      /within (\d+) W of each other/,
      ([spread]) => Math.max(...efforts.map(held)) - Math.min(...efforts.map(held)) <= spread + 1,
    ],
    [
      /burst came in effort (\d+), with (\d+)/,
      ([nth, value]) => near(value, held(efforts[nth - 1])) && near(value, Math.max(...efforts.map(held))),
    ],
    [
      /an FTP of (\d+) W(?:, (\d+))?/,
      ([value, change]) => near(value, 0.95 * best20()) && isChange(value - THRESHOLDS.ftpW, change),
    ],
    [
      /heart rate of (\d+) bpm(?:, (\d+))?/,
      ([value, change]) => near(value, held(main)) && isChange(value - THRESHOLDS.thresholdHr, change),
    ],
    [/tested at (\d+)/, ([value]) => score.feedback.includes(`of ${value} `)],
    [/threshold is (\d+)/, ([value]) => value === THRESHOLDS.thresholdHr],
    [
      /after (\d+) of (\d+)/,
      ([done, planned]) => done === last.effortsCompleted && planned === last.effortsPlanned,
    ],
    [/scored (\d+), up from (\d+)/, ([now, then]) => now === score.total && then === last.total],
    [/band for (\d+)%/, ([pct]) => pct === score.zones],
    [
      /only (\d+)% of/,
      ([pct]) => pct >= Math.min(...main.map((index) => intervals[index].inBandPct)) - 1 && pct < 70,
    ],
    [
      /(?:at least|open at|stay at|cap it at|keep it under|closer to|aim for) (\d+)/i,
      ([aim]) =>
        [main, tooHard, ...efforts, ...main.map((index) => [index])].some(
          (each) => aim >= low(each) - 1 && aim <= high(each) + 1,
        ),
    ],
    [/on (\d) March/i, ([day]) => day <= 2],
  ];
}

it('states no figure or count that the ride contradicts', () => {
  const anyCase = fc.record({
    workout: fc.constantFrom(...WORKOUTS),
    ridings: fc.tuple(anyRiding, anyRiding),
    basis: fc.constantFrom(...TARGET_BASES),
    personaId: fc.constantFrom(...PERSONA_IDS),
  });
  fc.assert(
    fc.property(anyCase, ({ workout, ridings, ...judging }) => {
      const [before, ride] = ridings.map((riding) => rideOf(workout, riding));
      const last = scored(workout, before, judging);
      const memory = {
        date: '2027-03-02',
        rides: [{ date: '2027-03-01', family: workout.family, score: last }],
      };
      const score = scored(workout, ride, { ...judging, memory });

      for (const text of [score.feedback, score.summary]) {
        const unproven = claimsAbout(workout, ride, score, last).reduce((rest, [pattern, holds]) => {
          const figures = pattern.exec(rest)?.slice(1).map(Number);
          if (figures) expect(holds(figures), `${pattern} in "${text}"`).toBe(true);
          return rest.replace(pattern, '');
        }, text);
        expect(unproven, text).not.toMatch(/\d|NaN|undefined|null|[{}]/);
      }
    }),
    { numRuns: 300 },
  );
});
