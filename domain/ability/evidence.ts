import type { LocalDate } from '../calendar';
import type { Calibration, TrainingZone } from '../plan/workout';
import type { ExecutionScore } from '../score/execution-score';

export interface RideEvidence {
  id: string;
  date: LocalDate;
  tss: number;
  /** Best power for as many of CURVE_DURATIONS_SEC as fit in the ride. Empty without power. */
  bestWatts: number[];
  /** Of its best 10 minutes. Null without both power and heart rate. */
  wattsPerBeat: number | null;
  /** It carried out a workout with targets, so it counts as that workout. */
  isWorkout: boolean;
}

export interface WorkoutResult extends Pick<
  ExecutionScore,
  'duration' | 'workDelivered' | 'effortsPlanned' | 'effortsCompleted'
> {
  /** The efforts' mean heart rate, and their mean target in % of FTP. */
  effortHr: number | null;
  effortTargetPct: number | null;
}

/** A workout that is done. Tests and group rides have no difficulty, and are left out. */
export interface WorkoutEvidence {
  date: LocalDate;
  zone: TrainingZone;
  difficulty: number;
  isKey: boolean;
  /** Made easier on purpose. */
  isEased: boolean;
  calibration: Calibration;
  /** Null when it was marked done by hand, as is `result` when no sensor could judge it. */
  rideId: string | null;
  result: WorkoutResult | null;
  /** From 1, easy, to 5, all out. */
  feel: number | null;
}
