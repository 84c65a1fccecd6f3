import type { TargetBasis } from '../plan/workout';
import type { PersonaId } from '../rider';

/** How one planned interval went. Values are watts or bpm, by the score's basis. */
export interface IntervalResult {
  /** Where it was found, in riding seconds. It may lie past the end of a ride that was cut short. */
  startSec: number;
  sec: number;
  targetLow: number;
  targetHigh: number;
  /** The mean of the seconds ridden; null when none were. */
  ridden: number | null;
  inBandPct: number;
  /** 'unridden' also covers an interval in which the sensor recorded nothing. */
  verdict: 'in' | 'under' | 'over' | 'unridden';
}

/** Every score is a whole number from 0 to 100. */
export interface ExecutionScore {
  total: number;
  power: number;
  duration: number;
  zones: number;
  basis: TargetBasis;
  /** Ridden over planned power in the work intervals, 1 being as planned; null when there are none. */
  workDelivered: number | null;
  effortsPlanned: number;
  effortsCompleted: number;
  /**
   * The mean target of the efforts that were ridden, in % of FTP. Here and in the next two, a workout with no efforts
   * gives its steady riding.
   */
  effortTargetPct: number | null;
  effortWatts: number | null;
  effortHr: number | null;
  /** False when the ride left out work that mattered, so that no total may present it as a good one. */
  didTheWork: boolean;
  /** A few lower-case words for a list row, such as "faded in the last effort". */
  summary: string;
  /** The persona's one piece of advice. Never empty. */
  feedback: string;
  /** The coach who gave it. */
  personaId: PersonaId;
  /** One for each step of the workout, in order. */
  intervals: IntervalResult[];
}
