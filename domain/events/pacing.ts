import { absoluteTarget, heartRateCeilingPct, heartRatePct } from '../plan/targets';
import { assumedFtp, climbIntensity, type EventRider, settledSec } from './effort';
import type { Climb, EventFacts } from './event';
import { overallIntensity } from './expectation';
import { climbSec } from './physics';

export interface PaceTarget {
  /** Of FTP. */
  pct: number;
  watts: number | null;
  bpm: number | null;
}

export interface PacedClimb extends Climb {
  sec: number;
  target: PaceTarget;
}

export interface Pacing {
  /** Its watts are NP. */
  overall: PaceTarget;
  climbs: PacedClimb[];
}

function paceTarget(intensity: number, rider: EventRider): PaceTarget {
  const { ftpW, thresholdHr } = rider;
  const pct = 100 * intensity;
  return {
    pct: Math.round(pct),
    watts: ftpW && absoluteTarget(pct, ftpW),
    bpm: thresholdHr && absoluteTarget(Math.min(heartRatePct(pct), heartRateCeilingPct(rider)), thresholdHr),
  };
}

export function pacingOf(event: EventFacts, rider: EventRider, movingSec: number): Pacing {
  const overall = overallIntensity(event, movingSec);
  const intensityFor = (sec: number): number =>
    event.raceFormat === 'hill_climb' ? overall : climbIntensity(overall, sec);
  return {
    overall: paceTarget(overall, rider),
    climbs: event.climbs.map((climb) => {
      const sec = settledSec((guess) =>
        climbSec(climb, assumedFtp(rider) * intensityFor(guess), rider.weightKg),
      );
      return { ...climb, sec: Math.round(sec), target: paceTarget(intensityFor(sec), rider) };
    }),
  };
}
