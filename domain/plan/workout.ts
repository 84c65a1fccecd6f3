import type { LocalDate } from '../calendar';
import type { Thresholds } from '../rider';

export const TARGET_BASES = ['power', 'hr'] as const;
export const WORKOUT_STATUSES = ['planned', 'done', 'skipped', 'missed'] as const;
export const WORKOUT_FAMILIES = [
  'recovery',
  'endurance',
  'long_ride',
  'tempo',
  'sweet_spot',
  'threshold',
  'over_unders',
  'climbing',
  'vo2_long',
  'vo2_short',
  'anaerobic',
  'sprints',
  'race_simulation',
  'openers',
  'test',
  'group_ride',
] as const;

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

export type StepRole = (typeof STEP_ROLES)[number];
export type TrainingZone = (typeof TRAINING_ZONES)[number];
export type TargetBasis = (typeof TARGET_BASES)[number];
export type WorkoutStatus = (typeof WORKOUT_STATUSES)[number];
export type WorkoutFamily = (typeof WORKOUT_FAMILIES)[number];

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
  return structure.flatMap((part) => {
    if (!('times' in part)) return part;
    const once = stepsOf(part.parts);
    const again = part.rest ? [part.rest, ...once] : once;
    return once.concat(...Array<Step[]>(part.times - 1).fill(again));
  });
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
}

/** What a coach writes. It stays valid when the rider's FTP or factor changes. */
export interface WorkoutDesign {
  title: string;
  family: WorkoutFamily;
  steps: Step[];
  /** The note, with placeholders for each figure that depends on the calibration. */
  noteTemplate: string;
  isKey: boolean;
}

/** A design worked out for one rider. `intervals[i]` is `steps[i]` as shown. */
export interface PrescribedWorkout extends WorkoutDesign {
  calibration: Calibration;
  intervals: Interval[];
  plannedTss: number;
  plannedSec: number;
  note: string;
}

export interface DatedWorkout extends PrescribedWorkout {
  date: LocalDate;
}
