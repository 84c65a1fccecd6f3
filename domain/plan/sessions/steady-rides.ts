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
  steps(minutes: number, lift: Lift): Step[];
}

export const LONG_RIDE_MINUTES = 75;
const COOL_DOWN_MINUTES = 5;
const TEMPO = { pct: 80, leastMinutes: 12, mostMinutes: 45 } as const;

function cruising(minutes: number): Step[] {
  return steadySteps(minutes * 60, EASY_PCT.endurance);
}

function rollingSteps(minutes: number, lift: Lift): Step[] {
  const times = clamp(Math.round(lift.minutes / 10), 2, 5);
  const each = Math.floor(lift.minutes / times);
  const gap = Math.floor((minutes - times * each) / times);
  return [
    ...cruising(minutes - times * each - (times - 1) * gap),
    ...repeated(times, lift.steps(each), cruising(gap)),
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
    steps: (minutes, lift) => [...cruising(minutes - lift.minutes), ...lift.steps(lift.minutes)],
  },
];

export const PATTERN_COUNT = PATTERNS.length;

function withWarmUp(minutes: number, warmUp: number, main: (minutes: number) => Step[]): Step[] {
  return [
    easyStep(warmUp * 60, EASY_PCT.warmUp),
    ...main(minutes - warmUp - COOL_DOWN_MINUTES),
    recoveryStep(COOL_DOWN_MINUTES * 60),
  ];
}

function briskLift(rideMinutes: number): Lift {
  return { minutes: toFives(rideMinutes / 4), steps: (minutes) => steadySteps(minutes * 60, EASY_PCT.brisk) };
}

export function recoverySpin(minutes: number): Session {
  return { title: 'Recovery spin', family: 'recovery', steps: steadySteps(minutes * 60, EASY_PCT.recovery) };
}

/** Successive values of `turn` go through the patterns. */
export function enduranceRide(minutes: number, turn: number): Session {
  const { titles, steps } = PATTERNS[turn % PATTERN_COUNT];
  return {
    title: titles.endurance,
    family: 'endurance',
    steps: withWarmUp(minutes, minutes < 45 ? 5 : 10, (main) => steps(main, briskLift(minutes))),
  };
}

/** Its faster stretches are at tempo where `tempoMinutes` allows enough of it, and otherwise stay easy. */
export function longRide(minutes: number, turn: number, tempoMinutes: number): Session {
  if (minutes < LONG_RIDE_MINUTES) return enduranceRide(minutes, turn);
  const { titles, steps } = PATTERNS[turn % PATTERN_COUNT];
  const brisk = briskLift(minutes);
  const tempo: Lift = {
    minutes: Math.min(brisk.minutes, Math.floor(tempoMinutes), TEMPO.mostMinutes),
    steps: (stretch) => [workStep(stretch * 60, TEMPO.pct)],
  };
  const hasTempo = tempo.minutes >= TEMPO.leastMinutes;
  return {
    title: hasTempo ? titles.tempo : titles.long,
    family: 'long_ride',
    steps: withWarmUp(minutes, 10, (main) => steps(main, hasTempo ? tempo : brisk)),
  };
}

export function groupRide(minutes: number): Session {
  return {
    title: 'Group ride',
    family: 'group_ride',
    steps: withWarmUp(minutes, 10, (main) => steadySteps(main * 60, EASY_PCT.group)),
  };
}

/** The `turn` that gives a ride of this title; 0 for any other workout. */
export function turnOf(title: string): number {
  return Math.max(
    0,
    PATTERNS.findIndex(({ titles }) => Object.values(titles).includes(title)),
  );
}
