// The rides that are planned by duration.
import { clamp } from '@/domain/numbers';

import type { Step } from '../workout';
import {
  EASY_PCT,
  easyStep,
  recoveryStep,
  repeated,
  type Session,
  steadySteps,
  toFives,
  workStep,
} from './steps';

/** The faster stretches of a ride: how many minutes in all, and the steps for one stretch. */
interface Lift {
  minutes: number;
  steps(minutes: number): Step[];
}

interface Pattern {
  titles: { endurance: string; long: string; tempo: string };
  steps(minutes: number, pct: number, lift: Lift): Step[];
}

export interface SteadyStyle {
  /** Successive values go through the patterns. */
  turn: number;
  /** The cruising pace, in % of FTP. */
  pct?: number;
}

export const LONG_RIDE_MINUTES = 90;
const WARM_UP = { minutes: 10, briefMinutes: 5, briefUnderMinutes: 45 } as const;
const COOL_DOWN_MINUTES = 5;
const BRISK = { share: 0.25, addedPct: 5, mostPct: 74 } as const;
const ROLLS = { minutes: 10, fewest: 2, most: 5 } as const;
const TEMPO = { pct: 80, leastMinutes: 12, mostMinutes: 45 } as const;

function cruising(minutes: number, pct: number): Step[] {
  return steadySteps(minutes * 60, pct);
}

function rollingSteps(minutes: number, pct: number, lift: Lift): Step[] {
  const times = clamp(Math.round(lift.minutes / ROLLS.minutes), ROLLS.fewest, ROLLS.most);
  const each = Math.floor(lift.minutes / times);
  const gap = Math.floor((minutes - times * each) / times);
  return [
    ...cruising(minutes - times * each - (times - 1) * gap, pct),
    ...repeated(times, lift.steps(each), cruising(gap, pct)),
  ];
}

const PATTERNS: Pattern[] = [
  { titles: { endurance: 'Steady endurance', long: 'Long ride', tempo: 'Long ride' }, steps: cruising },
  {
    titles: { endurance: 'Rolling endurance', long: 'Rolling long ride', tempo: 'Long ride with tempo' },
    steps: rollingSteps,
  },
  {
    titles: {
      endurance: 'Rising endurance',
      long: 'Long ride, brisk finish',
      tempo: 'Long ride, tempo finish',
    },
    steps: (minutes, pct, lift) => [...cruising(minutes - lift.minutes, pct), ...lift.steps(lift.minutes)],
  },
];

export const PATTERN_COUNT = PATTERNS.length;

function withWarmUp(
  minutes: number,
  main: (minutes: number) => Step[],
  warmUp: number = minutes < WARM_UP.briefUnderMinutes ? WARM_UP.briefMinutes : WARM_UP.minutes,
): Step[] {
  return [
    easyStep(warmUp * 60, EASY_PCT.warmUp),
    ...main(minutes - warmUp - COOL_DOWN_MINUTES),
    recoveryStep(COOL_DOWN_MINUTES * 60),
  ];
}

function briskLift(rideMinutes: number, cruisingPct: number): Lift {
  const pct = Math.min(BRISK.mostPct, cruisingPct + BRISK.addedPct);
  return { minutes: toFives(BRISK.share * rideMinutes), steps: (minutes) => cruising(minutes, pct) };
}

export function recoverySpin(minutes: number): Session {
  return { title: 'Recovery spin', family: 'recovery', steps: steadySteps(minutes * 60, EASY_PCT.recovery) };
}

export function enduranceRide(minutes: number, { turn, pct = EASY_PCT.endurance }: SteadyStyle): Session {
  const { titles, steps } = PATTERNS[turn % PATTERN_COUNT];
  return {
    title: titles.endurance,
    family: 'endurance',
    steps: withWarmUp(minutes, (main) => steps(main, pct, briskLift(minutes, pct))),
  };
}

/** Its faster stretches are at tempo where `tempoMinutes` allows enough of it, and otherwise stay easy. */
export function longRide(
  minutes: number,
  { turn, pct = EASY_PCT.endurance }: SteadyStyle,
  tempoMinutes: number,
): Session {
  if (minutes < LONG_RIDE_MINUTES) return enduranceRide(minutes, { turn, pct });
  const { titles, steps } = PATTERNS[turn % PATTERN_COUNT];
  const brisk = briskLift(minutes, pct);
  const tempo: Lift = {
    minutes: Math.min(brisk.minutes, Math.floor(tempoMinutes), TEMPO.mostMinutes),
    steps: (stretch) => [workStep(stretch * 60, TEMPO.pct)],
  };
  const hasTempo = tempo.minutes >= TEMPO.leastMinutes;
  return {
    title: hasTempo ? titles.tempo : titles.long,
    family: 'long_ride',
    steps: withWarmUp(minutes, (main) => steps(main, pct, hasTempo ? tempo : brisk)),
  };
}

export function groupRide(minutes: number): Session {
  return {
    title: 'Group ride',
    family: 'group_ride',
    steps: withWarmUp(minutes, (main) => steadySteps(main * 60, EASY_PCT.group), WARM_UP.minutes),
  };
}

/** The `turn` that gives a ride of this title; 0 for any other workout. */
export function turnOf(title: string): number {
  return Math.max(
    0,
    PATTERNS.findIndex(({ titles }) => Object.values(titles).includes(title)),
  );
}
