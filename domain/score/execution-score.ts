import type { ThresholdKind } from '../load/thresholds';
import type { TargetBasis } from '../plan/workout';
import type { PersonaId } from '../rider';
import type { LessonKind } from './advice/lesson';

/** Riding that is right on average is on target only with this much of it in the band. */
export const STEADY_FROM_PCT = 70;
/** The work delivered from which a workout's work is all there. */
export const FULL_WORK = 0.96;

/** How one planned interval went. Values are watts or bpm, by the score's basis. */
export interface IntervalResult {
  /** Where it was found, in riding seconds. It may lie past the end of a ride that was cut short. */
  startSec: number;
  /** 0 for a step of the warm-up or cool-down that was left out. */
  sec: number;
  targetLow: number;
  targetHigh: number;
  /** The mean of the seconds judged; null when none were ridden. */
  ridden: number | null;
  inBandPct: number;
  /** Of that mean. 'unridden' also covers an interval in which the sensor recorded nothing. */
  verdict: 'in' | 'under' | 'over' | 'unridden';
}

export interface TestResult {
  kind: ThresholdKind;
  value: number;
}

/** Every score is a whole number from 0 to 100. */
export interface ScoreFigures {
  total: number;
  power: number;
  duration: number;
  zones: number;
  basis: TargetBasis;
  /** Ridden over planned power in the efforts, 1 being as planned; null when there are none. */
  workDelivered: number | null;
  effortsPlanned: number;
  effortsCompleted: number;
  /**
   * The time ridden in efforts, and their mean target in % of FTP, power and heart rate. A workout with no efforts
   * gives its steady riding.
   */
  effortSec: number | null;
  effortTargetPct: number | null;
  effortWatts: number | null;
  effortHr: number | null;
  /** Much of a hard workout is easy riding, so a ride that left out the work can still total well. This is then false. */
  didTheWork: boolean;
  /** Power fell away at the end of a late effort, which its average can hide. */
  gaveOut: boolean;
  /** Of a threshold test that was ridden through. */
  testResult: TestResult | null;
  /** One for each step of the workout, in order. */
  intervals: IntervalResult[];
}

export interface Advice {
  /** The coach who gave it. */
  personaId: PersonaId;
  lesson: LessonKind | null;
  /** A few lower-case words for a list row, such as "faded in the last effort". */
  summary: string;
  /** Never empty. */
  feedback: string;
}

export type ExecutionScore = ScoreFigures & Advice;
