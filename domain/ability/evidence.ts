import type { LocalDate } from '../calendar';
import type { DatedThreshold, ThresholdKind } from '../load/thresholds';
import type { Calibration, TrainingZone, WorkoutFamily } from '../plan/workout';
import type { Level, Thresholds, TimeOff } from '../rider';
import type { ExecutionScore } from '../score/execution-score';
import type { OfferAnswer } from './offer';

/** How far back the model looks, which keeps its cost the same after any number of years. */
export const EVIDENCE_DAYS = 180;

export interface RideEvidence {
  id: string;
  date: LocalDate;
  /** 0 on an e-bike, where it says nothing of how far the rider could go unaided. */
  tss: number;
  /** Best power for as many of CURVE_DURATIONS_SEC as fit in the ride. Empty without power. */
  bestWatts: number[];
  hrAtBest10Min: number | null;
  best20MinHr: number | null;
  /** The workout whose targets it followed. A group ride has none. */
  workoutId: string | null;
  isHistory: boolean;
  testResult: { kind: ThresholdKind; value: number } | null;
}

export const SCORE_FIGURES = [
  'workDelivered',
  'effortsPlanned',
  'effortsCompleted',
  'effortHr',
  'effortTargetPct',
  'gaveOut',
] as const;
export const WITHOUT_DIFFICULTY: WorkoutFamily[] = ['test', 'group_ride'];

/** A workout that is done, and has a difficulty. */
export interface WorkoutEvidence {
  id: string;
  date: LocalDate;
  zone: TrainingZone;
  difficulty: number;
  /** As planned. */
  effortSec: number;
  plannedTss: number;
  isKey: boolean;
  /** Made easier on purpose. */
  isEased: boolean;
  calibration: Calibration;
  /** Ridden over planned time. */
  timeShare: number;
  /** Null when no sensor could judge it. */
  score: Pick<ExecutionScore, (typeof SCORE_FIGURES)[number]> | null;
  /** From 1, easy, to 5, all out. */
  feel: number | null;
}

/** Every list is oldest first. */
export interface Evidence {
  today: LocalDate;
  level: Level;
  calibration: Thresholds;
  thresholdEntries: DatedThreshold[];
  rides: RideEvidence[];
  workouts: WorkoutEvidence[];
  illnesses: Pick<TimeOff, 'from' | 'to'>[];
  answers?: OfferAnswer[];
}
