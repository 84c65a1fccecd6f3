// The catalogue of workouts that are built around a set of efforts.
import { clamp } from '@/domain/numbers';

import type { Dose, LevelLimits } from '../level-limits';
import { FULL_TEST_SEC } from '../note-figures';
import { SPRINT_SEC } from '../safety/session-rules';
import type { Step, WorkoutFamily } from '../workout';
import { recoveryStep, repeated, sprintStep, workStep } from './steps';

export type IntervalFamily = Exclude<WorkoutFamily, 'recovery' | 'endurance' | 'long_ride' | 'group_ride'>;

export interface SetShape {
  repeats: number;
  /** The work in one repeat. */
  effortSec: number;
  restSec: number;
}

export interface FamilySpec {
  title(shape: SetShape): string;
  /** The main effort's % of FTP, from the gentlest to the hardest that a season reaches. */
  pcts: readonly number[];
  /** Minutes of work in one session. */
  dose(limits: LevelLimits): Dose;
  /** For each number of repeats, the minutes of work that one repeat may hold. */
  ladder: Record<number, number[]>;
  /** Rests in minutes, the usual one first. */
  rests(effortMinutes: number): number[];
  effort(sec: number, pct: number): Step[];
}

export const SHORT_TEST_MINUTES = 8;
const SHORT_TEST_PCT = 111;
/** The minute above the main effort, in % of FTP. */
const SURGE_PCT = { over: 105, summit: 110, attack: 120 } as const;

function titled(name: string): FamilySpec['title'] {
  return ({ repeats, effortSec }) =>
    `${name} ${repeats} × ${effortSec < 120 ? `${effortSec} s` : effortSec / 60}`;
}

function scaled({ first, most }: Dose, share: number): Dose {
  return { first: first * share, most: most * share };
}

function restsOf(shares: number[], least: number, most: number): FamilySpec['rests'] {
  return (minutes) => shares.map((share) => clamp(Math.round(minutes * share), least, most));
}

function sameEffort(fewest: number, most: number, minutes: number[]): FamilySpec['ladder'] {
  return Object.fromEntries(Array.from({ length: most - fewest + 1 }, (_, nth) => [fewest + nth, minutes]));
}

const evenEffort: FamilySpec['effort'] = (sec, pct) => [workStep(sec, pct)];
const thresholdDose: FamilySpec['dose'] = (limits) => limits.thresholdMinutes;
const vo2Dose: FamilySpec['dose'] = (limits) => limits.vo2Minutes;
const thresholdRests = restsOf([0.45, 0.3], 2, 6);

export const INTERVAL_FAMILIES: Record<IntervalFamily, FamilySpec> = {
  tempo: {
    title: titled('Tempo'),
    pcts: [80, 82, 84],
    dose: (limits) => scaled(limits.sweetSpotMinutes, 0.9),
    ladder: {
      1: [8, 10, 12, 15],
      2: [6, 8, 10, 12, 15, 18, 20, 25, 30, 35, 40, 45],
      3: [8, 10, 12, 15, 18, 20, 25, 30, 35],
    },
    rests: restsOf([0.25, 0.15], 2, 5),
    effort: evenEffort,
  },
  sweet_spot: {
    title: titled('Sweet spot'),
    pcts: [88, 90, 92],
    dose: (limits) => limits.sweetSpotMinutes,
    ladder: {
      1: [5, 10, 15],
      2: [6, 8, 10, 12, 14, 15, 18, 20, 25, 30],
      3: [6, 7, 8, 9, 10, 11, 12, 14, 15, 18, 20, 22, 25, 28, 30, 35],
      4: [8, 10, 12, 15, 18, 20, 24, 28, 30],
    },
    rests: restsOf([0.35, 0.15], 2, 5),
    effort: evenEffort,
  },
  threshold: {
    title: titled('Threshold'),
    pcts: [96, 98, 100],
    dose: thresholdDose,
    ladder: {
      1: [5, 6, 8, 10, 15],
      2: [4, 5, 6, 7, 8, 10, 12, 15, 18, 20],
      3: [5, 6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20],
      4: [6, 7, 8, 10, 12, 14, 16],
    },
    rests: thresholdRests,
    effort: evenEffort,
  },
  over_unders: {
    title: titled('Over-unders'),
    pcts: [95, 95, 96],
    dose: thresholdDose,
    ladder: {
      1: [3, 6, 9, 12, 15],
      2: [6, 9, 12, 15],
      3: [3, 6, 9, 12, 15, 18],
      4: [6, 9, 12, 15],
      5: [6, 9, 12],
    },
    rests: thresholdRests,
    effort: (sec, pct) => repeated(sec / 180, [workStep(120, pct), workStep(60, SURGE_PCT.over)], []),
  },
  climbing: {
    title: titled('Climbs'),
    pcts: [95, 96, 98],
    dose: thresholdDose,
    ladder: {
      1: [5, 6, 7, 8, 9, 10, 15],
      2: [4, 5, 6, 8, 10, 12, 15, 20, 25],
      3: [5, 6, 7, 8, 9, 10, 12, 15, 18, 20],
      4: [6, 7, 8, 10, 12, 14],
    },
    rests: thresholdRests,
    effort: (sec, pct) => [workStep(sec - 60, pct), workStep(60, SURGE_PCT.summit)],
  },
  vo2_long: {
    title: titled('VO2 max'),
    pcts: [108, 110, 112],
    dose: vo2Dose,
    ladder: {
      1: [4],
      2: [2, 3, 4, 5],
      3: [2, 3, 4, 5],
      4: [2, 3, 4, 5],
      5: [2, 3, 4, 5],
      6: [3, 4, 5],
      7: [3, 4],
      8: [3],
    },
    rests: restsOf([1, 0.75], 2, 5),
    effort: evenEffort,
  },
  vo2_short: {
    title: ({ repeats, effortSec }) =>
      `30/30s, ${repeats} ${repeats === 1 ? 'set' : 'sets'} of ${effortSec / 30}`,
    pcts: [116, 118, 120],
    dose: vo2Dose,
    ladder: { 1: [2.5, 4, 5, 6, 7], 2: [3, 4, 5, 6, 7], 3: [3, 4, 5, 6, 7], 4: [4, 5, 6] },
    rests: () => [5, 3],
    effort: (sec, pct) => repeated(sec / 30, [workStep(30, pct)], [recoveryStep(30)]),
  },
  anaerobic: {
    title: titled('Anaerobic'),
    pcts: [125, 130, 135],
    dose: (limits) => scaled(limits.vo2Minutes, 0.42),
    ladder: sameEffort(2, 8, [1, 1.5]),
    rests: () => [4, 3],
    effort: evenEffort,
  },
  sprints: {
    title: ({ repeats, restSec }) => `${repeats} sprints, ${restSec / 60} min apart`,
    pcts: [180],
    dose: (limits) => scaled(limits.sprints, SPRINT_SEC / 60),
    ladder: sameEffort(2, 12, [SPRINT_SEC / 60]),
    rests: () => [5, 4, 6],
    effort: (sec) => [sprintStep(sec)],
  },
  race_simulation: {
    title: titled('Race moves'),
    pcts: [95, 95, 96],
    dose: thresholdDose,
    ladder: { 1: [5, 6, 8, 10, 15], 2: [6, 8, 10, 12, 15], 3: [6, 7, 8, 9, 10, 12, 15], 4: [8, 10, 12, 14] },
    rests: restsOf([0.6, 0.4], 3, 8),
    effort: (sec, pct) => [
      workStep(60, SURGE_PCT.attack),
      workStep(sec - 60 - SPRINT_SEC, pct),
      sprintStep(SPRINT_SEC),
    ],
  },
  openers: {
    title: titled('Openers'),
    pcts: [105],
    dose: () => ({ first: 3, most: 3 }),
    ladder: sameEffort(2, 3, [1]),
    rests: () => [3, 2],
    effort: evenEffort,
  },
  test: {
    title: ({ effortSec }) => (effortSec < FULL_TEST_SEC ? 'Short threshold test' : 'Threshold test'),
    pcts: [105],
    dose: () => ({ first: FULL_TEST_SEC / 60, most: FULL_TEST_SEC / 60 }),
    ladder: { 1: [SHORT_TEST_MINUTES, FULL_TEST_SEC / 60] },
    rests: () => [0],
    effort: (sec, pct) => [workStep(sec, sec < FULL_TEST_SEC ? SHORT_TEST_PCT : pct)],
  },
};

export function isIntervalFamily(family: WorkoutFamily): family is IntervalFamily {
  return family in INTERVAL_FAMILIES;
}

export function shareADose(family: WorkoutFamily, other: IntervalFamily): boolean {
  return isIntervalFamily(family) && INTERVAL_FAMILIES[family].dose === INTERVAL_FAMILIES[other].dose;
}
