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

export type TargetBasis = (typeof TARGET_BASES)[number];
export type WorkoutStatus = (typeof WORKOUT_STATUSES)[number];
export type WorkoutFamily = (typeof WORKOUT_FAMILIES)[number];

/** A base target: always in % of FTP and before adaptation, for heart-rate riders too. */
export interface Step {
  sec: number;
  lowPct: number;
  highPct: number;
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
