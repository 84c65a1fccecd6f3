import type { RideEvidence, WorkoutEvidence } from '@/domain/ability/evidence';
import type { OfferEvidence } from '@/domain/ability/open-offer';
import { plusDays } from '@/domain/calendar';
import { CURVE_DURATIONS_SEC } from '@/domain/ride/best-power';

type Changes<Whole, Deep extends keyof Whole> = Partial<Omit<Whole, Deep>> & {
  [Key in Deep]?: Partial<Whole[Key]>;
};

const CALIBRATION = { ftpW: 250, thresholdHr: 165, maxHr: 185, factor: 1 };

/** Day 0 is a Monday. */
export const day = (days: number) => plusDays('2027-01-04', days);

/** The curve of a ride that held `watts` for `sec`, in an hour that was otherwise easy. */
export function curveOf(watts: number, sec = 3600) {
  return CURVE_DURATIONS_SEC.filter((each) => each <= 3600).map((each) => (each <= sec ? watts : 100));
}

export function aRide(date: string, changes: Partial<RideEvidence> = {}): RideEvidence {
  return {
    id: date,
    date,
    tss: 50,
    bestWatts: [],
    hrAtBest10Min: null,
    best20MinHr: null,
    workoutId: null,
    isHistory: false,
    testResult: null,
    ...changes,
  };
}

/** Three sweet-spot efforts, all completed and not rated. */
export function aDoneWorkout(
  date: string,
  { score, calibration, ...changes }: Changes<WorkoutEvidence, 'score' | 'calibration'> = {},
): WorkoutEvidence {
  return {
    id: date,
    date,
    zone: 'sweet_spot',
    difficulty: 20,
    effortSec: 2400,
    plannedTss: 80,
    isKey: true,
    isEased: false,
    calibration: { ...CALIBRATION, ...calibration },
    timeShare: 1,
    score: {
      workDelivered: 1,
      effortsPlanned: 3,
      effortsCompleted: 3,
      effortHr: 155,
      effortTargetPct: 90,
      gaveOut: false,
      ...score,
    },
    feel: null,
    ...changes,
  };
}

export function evidenceOn(
  today: string,
  { calibration, ...changes }: Changes<OfferEvidence, 'calibration'> = {},
): OfferEvidence {
  return {
    today,
    level: 'intermediate',
    calibration: { ...CALIBRATION, ...calibration },
    thresholdEntries: [{ kind: 'ftp', value: 250, effectiveDate: day(0) }],
    rides: [],
    workouts: [],
    illnesses: [],
    answers: [],
    declinedFtpW: 0,
    ...changes,
  };
}
