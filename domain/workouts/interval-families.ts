// Each family of interval workouts: the sets that it may hold, and what one effort looks like.
import { clamp, range, uniq } from 'es-toolkit';

import type { IntervalSet, Part, Step, WorkoutFamily } from '../plan/workout';
import { CADENCE, cued, effortStep, recoveryStep, repeat, sprintStep } from './steps';

export type IntervalFamily = Exclude<
  WorkoutFamily,
  'recovery' | 'endurance' | 'long_ride' | 'group_ride' | 'test'
>;

interface Family {
  title(set: IntervalSet, variant: number): string;
  repeats: [fewest: number, most: number];
  effortSecs: number[];
  /** In % of FTP, the usual one first. */
  pcts(effortSec: number): number[];
  /** The usual one first. A shorter one fits more work into a short day. */
  restSecs(effortSec: number): number[];
  effort(sec: number, pct: number, variant: number): Part[];
}

/** Every whole minute from 4 to `most`, and any longer ones given. */
function minutes(most: number, ...longer: number[]): number[] {
  return [...range(4, most + 1), ...longer].map((each) => each * 60);
}

function named(name: string): Family['title'] {
  return ({ repeats, effortSec }) => {
    const length = effortSec < 120 ? `${effortSec} s` : `${effortSec / 60}`.replace('.5', '½');
    return `${name} ${repeats} × ${length}`;
  };
}

/** A share of the effort, in whole minutes from 1 to 5. */
function restOf(share: number): Family['restSecs'] {
  return (sec) => {
    const usual = clamp(Math.floor((share * sec) / 60), 1, 5);
    return uniq([60 * usual, 60 * Math.ceil(0.6 * usual)]);
  };
}

/** An effort at one pace throughout. */
function even(cadence: Step['cadence'], cue: string): Family['effort'] {
  return (sec, pct) => [effortStep(sec, pct, { cadence, cue })];
}

const JUMP = cued('Jump', 'Out of the saddle, all out for 10 s, then soft-pedal.', { low: 100, high: 120 });
const START = cued('Standing start', 'From walking pace in a big gear, all out for 15 s.', CADENCE.fromRest);
const KICK = cued('Sprint', 'Kick, and hold it for 15 s to the line.', { low: 105, high: 125 });
const LEAD_OUT = effortStep(30, 115, cued('Lead-out', 'Wind it up, as if on a wheel.'));
const SPRINT_DRILLS = [
  { name: 'Jumps', parts: [sprintStep(10, JUMP)] },
  { name: 'Standing starts', parts: [sprintStep(15, START)] },
  { name: 'Lead-outs', parts: [LEAD_OUT, sprintStep(15, KICK)] },
];

const drill = (variant: number): (typeof SPRINT_DRILLS)[0] => SPRINT_DRILLS[variant % SPRINT_DRILLS.length];
const vo2Pct = (sec: number): number => Math.min(116, Math.round(119.5 - sec / 40));

export const INTERVAL_FAMILIES: Record<IntervalFamily, Family> = {
  openers: {
    title: () => 'Openers',
    repeats: [2, 4],
    effortSecs: [60],
    pcts: () => [105],
    restSecs: () => [120],
    effort: (sec, pct) => [effortStep(sec, pct, cued('Opener', 'Lively, never a strain.', CADENCE.quick))],
  },
  tempo: {
    title: named('Tempo'),
    repeats: [1, 4],
    effortSecs: minutes(10, 12, 15, 20, 25, 30),
    pcts: () => [80],
    restSecs: restOf(0.5),
    effort: even(CADENCE.steady, 'Firm, but you can still speak in sentences.'),
  },
  sweet_spot: {
    title: named('Sweet spot'),
    repeats: [1, 6],
    effortSecs: minutes(16, 18, 20, 22, 25, 27, 30, 35, 40, 45, 50, 60),
    pcts: () => [90, 89, 91],
    restSecs: restOf(0.35),
    effort: even(CADENCE.steady, 'Settle in, and keep the pressure even.'),
  },
  big_gear: {
    title: named('Big-gear climbs'),
    repeats: [1, 6],
    effortSecs: minutes(16, 18, 20, 22, 25),
    pcts: () => [89, 88],
    restSecs: restOf(0.35),
    effort: (sec, pct) => [
      effortStep(
        sec - 60,
        pct,
        cued('Climb', 'Seated, in a big gear. Shift down if your knees complain.', CADENCE.bigGear),
      ),
      effortStep(60, 102, cued('Over the top', 'Shift down, and lift the pace over the top.')),
    ],
  },
  threshold: {
    title: named('Threshold'),
    repeats: [1, 6],
    effortSecs: minutes(21),
    pcts: (sec) => (sec <= 600 ? [100, 99, 98] : [98, 97, 99]),
    restSecs: restOf(0.5),
    effort: even(CADENCE.steady, 'Ease into it: the first minute should feel too easy.'),
  },
  over_unders: {
    title: named('Over-unders'),
    repeats: [1, 6],
    effortSecs: minutes(20),
    pcts: () => [95, 96],
    restSecs: restOf(0.5),
    effort(sec, pct) {
      const round = (roundSec: number): Part[] => [
        effortStep(roundSec - 60, pct, cued('Under', 'Back to just under threshold, and no easier.')),
        effortStep(60, 105, cued('Over', 'Lift it by pedalling faster.', CADENCE.quick)),
      ];
      // Where no round divides the effort, the first is the longer.
      const roundSec = [180, 240, 300].find((each) => sec % each === 0) ?? 180;
      const [rounds, spareSec] = [Math.floor(sec / roundSec), sec % roundSec];
      if (spareSec === 0) return repeat(rounds, round(roundSec));
      return [...round(roundSec + spareSec), ...repeat(rounds - 1, round(roundSec))];
    },
  },
  climbing: {
    title: named('Climbs'),
    repeats: [1, 6],
    effortSecs: minutes(20, 22, 25, 30),
    pcts: () => [96, 97, 95],
    restSecs: restOf(0.5),
    effort(sec, pct) {
      const seated = cued('Climb', 'Seated, with a still upper body.', CADENCE.climbing);
      const climb = (part: number): Part => effortStep(part, pct, seated);
      const surge = effortStep(30, 112, cued('Surge', 'Stand for a steep corner.'));
      const top = effortStep(30, 112, cued('Over the top', 'Push over the top.'));
      return sec < 480 ? [climb(sec - 30), top] : [climb(sec / 2 - 30), surge, climb(sec / 2 - 30), top];
    },
  },
  race_simulation: {
    title: named('Breakaways'),
    repeats: [1, 6],
    effortSecs: minutes(20),
    pcts: () => [96, 95, 97],
    restSecs: (sec) => uniq([...restOf(0.75)(sec), ...restOf(0.5)(sec)]),
    effort: (sec, pct) => [
      effortStep(30, 125, cued('Attack', 'Jump clear.')),
      effortStep(sec - 30, pct, cued('Hold the gap', 'Get low, and settle without slowing.')),
    ],
  },
  vo2_long: {
    title: named('VO2 max'),
    repeats: [2, 10],
    effortSecs: [90, 120, 150, 180, 210, 240, 270, 300],
    pcts: (sec) => [vo2Pct(sec), vo2Pct(sec) - 1],
    restSecs: (sec) => [Math.min(sec, 240)],
    effort: even(CADENCE.quick, 'Quick legs and deep breaths. Hold it level to the end.'),
  },
  vo2_short: {
    title: ({ repeats, effortSec }) => `30/30s ${repeats} × ${effortSec / 30}`,
    repeats: [1, 5],
    effortSecs: range(180, 541, 30),
    pcts: () => [120],
    restSecs: () => [240, 180],
    effort: (sec, pct) =>
      repeat(sec / 30, [effortStep(30, pct, { label: 'On', cadence: CADENCE.quick })], recoveryStep(30)),
  },
  hill_repeats: {
    title: named('Hill repeats'),
    repeats: [2, 10],
    effortSecs: [90, 120, 150, 180, 210, 240, 270, 300],
    pcts: (sec) => [vo2Pct(sec) - 2, vo2Pct(sec) - 3],
    restSecs: (sec) => [Math.min(sec, 240)],
    effort: (sec, pct) => [
      effortStep(sec - 30, pct, cued('Climb', 'Seated, pressing a firm gear.', CADENCE.climbing)),
      effortStep(30, 120, cued('Over the top', 'Stand, and drive over the top.')),
    ],
  },
  anaerobic: {
    title: named('Anaerobic'),
    repeats: [3, 12],
    effortSecs: [45, 60, 75, 90],
    pcts: (sec) => [Math.round(142 - sec / 5), Math.round(140 - sec / 5)],
    restSecs: () => [180],
    effort: even(CADENCE.spinning, 'Start out of the saddle, then sit and hang on.'),
  },
  sprints: {
    title: ({ repeats }, variant) => `${drill(variant).name} × ${repeats}`,
    repeats: [2, 12],
    effortSecs: [30],
    pcts: () => [180],
    restSecs: () => [240],
    effort: (_sec, _pct, variant) => drill(variant).parts,
  },
};

export function isIntervalFamily(family: WorkoutFamily): family is IntervalFamily {
  return family in INTERVAL_FAMILIES;
}

/** From the first effort to the last. */
export function setParts(family: IntervalFamily, set: IntervalSet, variant = 0): Part[] {
  const effort = INTERVAL_FAMILIES[family].effort(set.effortSec, set.pct, variant);
  return repeat(set.repeats, effort, recoveryStep(set.restSec));
}

export function variantsOf(family: IntervalFamily): number {
  return family === 'sprints' ? SPRINT_DRILLS.length : 1;
}
