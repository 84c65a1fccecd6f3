// A zone's level is replayed from the evidence each time, so a late, rated or deleted ride comes out right.
import { clamp, sortBy } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import { INTERVAL_ZONES, repeatsDifficulty } from '../plan/difficulty';
import type { Calibration, TrainingZone } from '../plan/workout';
import { CURVE_DURATIONS_SEC } from '../ride/best-power';
import type { TimeOff } from '../rider';
import type { RideEvidence, WorkoutEvidence } from './evidence';
import { outcomeOf, stepAfter } from './outcome';

export interface LevelEvidence {
  today: LocalDate;
  calibration: Calibration;
  /** Where the planner starts a zone that has no evidence. */
  firstDifficulty: (zone: TrainingZone) => number;
  /** Oldest first, as are `workouts`. */
  rides: RideEvidence[];
  workouts: WorkoutEvidence[];
  illnesses: Pick<TimeOff, 'from' | 'to'>[];
}

export interface ZoneAbility {
  /** Of the hardest workout completed lately, faded. */
  difficulty: number;
  /** Of the next key workout. */
  next: number;
}

function rescaled({ zone, difficulty, calibration: then }: WorkoutEvidence, now: Calibration): number {
  if (!then.ftpW || !now.ftpW || zone === 'sprint') return difficulty;
  const ratio = then.ftpW / now.ftpW;
  const shown = clamp((ratio * then.factor) / now.factor, Math.min(ratio, 1), Math.max(ratio, 1));
  return difficulty * shown ** (zone === 'endurance' ? 2 : 8);
}

function rideDifficulty(ride: RideEvidence, zone: TrainingZone, { ftpW, factor }: Calibration): number {
  if (zone === 'endurance') return ride.tss;
  if (zone === 'sprint' || !ftpW) return 0;
  const watts = (ftpW * factor * INTERVAL_ZONES[zone].referencePct) / 100;
  const sec = CURVE_DURATIONS_SEC[ride.bestWatts.findLastIndex((best) => best >= watts)];
  return sec ? repeatsDifficulty(zone, 1, sec) : 0;
}

export function zoneAbility(zone: TrainingZone, evidence: LevelEvidence): ZoneAbility | undefined {
  const { today, calibration } = evidence;
  const isRecent = ({ date }: { date: LocalDate }): boolean => daysBetween(date, today) < 42;
  const workouts = sortBy(
    evidence.workouts.filter((each) => each.zone === zone && isRecent(each)),
    ['date'],
  );
  const shown = evidence.rides
    .filter((ride) => !ride.isWorkout && isRecent(ride))
    .map((ride) => rideDifficulty(ride, zone, calibration))
    .filter((difficulty) => difficulty > evidence.firstDifficulty(zone));
  const last = workouts.findLast(({ isEased, isKey }) => isKey && !isEased);
  if (!last && shown.length === 0) return undefined;
  const next = Math.max(last ? rescaled(last, calibration) * stepAfter(last) : 0, ...shown);
  const completed = workouts.filter((each) => outcomeOf(each) === 'completed');
  const hardest = Math.max(0, ...shown, ...completed.map((each) => rescaled(each, calibration)));
  return { difficulty: hardest || next, next };
}
