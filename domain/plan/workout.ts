import type { Thresholds } from '../rider';

export const TARGET_BASES = ['power', 'hr'] as const;
export const WORKOUT_STATUSES = ['planned', 'done', 'skipped', 'missed'] as const;
export const STEP_ROLES = ['warm_up', 'effort', 'recovery', 'steady', 'cool_down'] as const;
/** The zones in which a rider has a level. Tempo counts as sweet spot. */
export const TRAINING_ZONES = [
  'endurance',
  'sweet_spot',
  'threshold',
  'vo2_max',
  'anaerobic',
  'sprint',
] as const;

/** Each family of workouts, with the zone that it trains. */
export const FAMILY_ZONES = {
  recovery: 'endurance',
  endurance: 'endurance',
  long_ride: 'endurance',
  group_ride: 'endurance',
  openers: 'endurance',
  tempo: 'sweet_spot',
  sweet_spot: 'sweet_spot',
  big_gear: 'sweet_spot',
  threshold: 'threshold',
  over_unders: 'threshold',
  climbing: 'threshold',
  race_simulation: 'threshold',
  test: 'threshold',
  vo2_long: 'vo2_max',
  vo2_short: 'vo2_max',
  hill_repeats: 'vo2_max',
  anaerobic: 'anaerobic',
  sprints: 'sprint',
} as const satisfies Record<string, TrainingZone>;
export const WORKOUT_FAMILIES = Object.keys(FAMILY_ZONES) as [WorkoutFamily, ...WorkoutFamily[]];

export type StepRole = (typeof STEP_ROLES)[number];
export type TrainingZone = (typeof TRAINING_ZONES)[number];
export type TargetBasis = (typeof TARGET_BASES)[number];
export type WorkoutStatus = (typeof WORKOUT_STATUSES)[number];
export type WorkoutFamily = keyof typeof FAMILY_ZONES;

/** A base target: always in % of FTP and before adaptation, for heart-rate riders too. */
export interface Step {
  /** Effort steps in a row make one effort, as a climb and the surge over its top do. */
  role: StepRole;
  sec: number;
  lowPct: number;
  highPct: number;
  /** The step's first so many seconds are all out. Its band is then a guide, which no trainer should hold. */
  allOutSec?: number;
  /** Revolutions a minute. */
  cadence?: { low: number; high: number };
  /** Where role and target don't say enough, such as "Over" or "Standing start". */
  label?: string;
  /** A few words from the coach, for when the step begins. */
  cue?: string;
}

/** `parts`, ridden `times` times, with `rest` after each time but the last. */
export interface Repeat {
  times: number;
  parts: Part[];
  rest?: Step;
}

export type Part = Step | Repeat;

/** A workout's structure, written out in riding order. */
export function stepsOf(structure: Part[]): Step[] {
  const steps: Step[] = [];
  for (const part of structure) {
    if (!('times' in part)) {
      steps.push(part);
      continue;
    }
    const once = stepsOf(part.parts);
    for (let time = 1; time <= part.times; time++) {
      steps.push(...once);
      if (part.rest && time < part.times) steps.push(part.rest);
    }
  }
  return steps;
}

/** A step as the rider sees it: adapted, and in % of FTP or of threshold heart rate. */
export interface Interval {
  sec: number;
  targetLowPct: number;
  targetHighPct: number;
  basis: TargetBasis;
}

/** What turns base targets into one rider's. A rider with no FTP gets heart-rate targets. */
export interface Calibration extends Thresholds {
  /** The adaptation factor; 1 leaves base targets as they are. */
  factor: number;
  /** The rider has no sensor, so every target is put as a feeling. */
  isByFeel?: boolean;
}

/** `repeats` efforts, each with `effortSec` of work at `pct` of FTP. */
export interface IntervalSet {
  repeats: number;
  effortSec: number;
  restSec: number;
  pct: number;
}

/** The few figures from which a workout is built. */
export interface Recipe {
  family: WorkoutFamily;
  minutes: number;
  set?: IntervalSet;
  /** Which of the family's patterns or drills. */
  variant?: number;
  /** Grams of carbohydrate an hour, where the workout practises an event's fuelling. */
  carbsG?: number;
  /** For a workout that no family's pattern gives. It is ridden as written. */
  written?: { title: string; structure: Part[] };
}

/** What a coach writes. It stays valid when the rider's FTP or factor changes. */
export interface WorkoutDesign {
  title: string;
  family: WorkoutFamily;
  structure: Part[];
}

/** A design worked out for one rider. `intervals[i]` is `steps[i]` as shown. */
export interface PrescribedWorkout extends WorkoutDesign {
  steps: Step[];
  calibration: Calibration;
  intervals: Interval[];
  plannedTss: number;
  plannedSec: number;
  zone: TrainingZone;
  difficulty: number;
  level: number;
}

export function isLost({ status }: { status: WorkoutStatus }): boolean {
  return status === 'missed' || status === 'skipped';
}
