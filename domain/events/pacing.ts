import { absoluteTarget, heartRateCeilingPct, heartRatePct } from '../plan/targets';
import { assumedFtp, climbIntensity, type EventRider, settledSec } from './effort';
import type { Climb, EventFacts } from './event';
import { overallIntensity } from './expectation';
import { climbSec } from './physics';

/** Each with the climbing from which an event is likely to hold one. */
const ANY_CLIMBS = [
  { sec: 300, fromClimbM: 150 },
  { sec: 2400, fromClimbM: 1500 },
];

export interface PaceTarget {
  /** Of FTP. */
  pct: number;
  watts: number | null;
  bpm: number | null;
}

interface PacedClimb extends Climb {
  sec: number;
  target: PaceTarget;
}

export interface Pacing {
  /** Its watts are NP. */
  overall: PaceTarget;
  climbs: PacedClimb[];
  /** A short and a long one, for a hilly event whose own climbs are unknown. */
  anyClimbs: Pick<PacedClimb, 'sec' | 'target'>[];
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
  const unknownClimbM =
    event.climbs.length > 0 || event.raceFormat === 'hill_climb' ? 0 : (event.climbM ?? 0);
  return {
    anyClimbs: ANY_CLIMBS.filter(({ fromClimbM }) => unknownClimbM >= fromClimbM).map(({ sec }) => ({
      sec,
      target: paceTarget(intensityFor(sec), rider),
    })),
    overall: paceTarget(overall, rider),
    climbs: event.climbs.map((climb) => {
      const sec = settledSec((guess) =>
        climbSec(climb, assumedFtp(rider) * intensityFor(guess), rider.weightKg),
      );
      return { ...climb, sec: Math.round(sec), target: paceTarget(intensityFor(sec), rider) };
    }),
  };
}
