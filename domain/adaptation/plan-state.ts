// Every rule in this folder takes one PlanState and returns the next. The server stores it between calls.
import type { LocalDate } from '../calendar';
import type { Fitness } from '../load/fitness';
import type { OutlineWeek, Violation } from '../plan/coach';
import type { DatedWorkout, WorkoutStatus } from '../plan/workout';
import type { DayAvailability, Goal, Level, PersonaId, Thresholds, TimeOff } from '../rider';

export const CHANGE_AUTHORS = ['coach', 'rider'] as const;
export const OFFER_KINDS = ['lower_targets', 'rebuild'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export interface PlanWorkout extends DatedWorkout {
  id: string;
  /** Follows from the matched ride, the two marks below and the date. */
  status: WorkoutStatus;
  isDoneByHand: boolean;
  isSkipped: boolean;
  skipReason: string | null;
  /** The rider moved, swapped or shortened it, so replanning works around it. */
  isRidersChoice: boolean;
  movedFrom: LocalDate | null;
  /** For a make-up, the workout that it stands in for. */
  makeUpFor: string | null;
  madeUpOn: LocalDate | null;
  /** A make-up has been placed or ruled out, and isn't looked for again. */
  isMakeUpDecided: boolean;
}

export interface MatchedRide {
  workoutId: string;
  date: LocalDate;
  /** Unix milliseconds. */
  startMs: number;
  durationSec: number;
  tss: number;
  isHistory: boolean;
  score: number | null;
  workDelivered: number | null;
  didTheWork: boolean | null;
  /** The FTP that its best 20 minutes suggest. */
  impliedFtpW: number | null;
}

export interface Season {
  goal: Goal;
  personaId: PersonaId;
  /** Progress counts from here, across changes of goal. */
  start: LocalDate;
  /** The day on which training for this goal began. */
  goalStart: LocalDate;
  end: LocalDate;
  outline: OutlineWeek[];
  tradeOffs: string[];
  /** The fitness that the coach started from, on the evening before `date`. */
  assumed: Fitness & { date: LocalDate };
  modelWroteThrough: LocalDate | null;
}

/** What adaptation remembers of a rider. It outlives each version of the plan. */
export interface Memory {
  factor: number;
  factorChangedOn: LocalDate | null;
  cutOn: LocalDate | null;
  /** The scores of rides that began before this instant have moved the factor already. */
  spentUntilMs: number;
  /** Likewise for the rides behind an offered cut that the rider turned down. */
  declinedUntilMs: number;
  /** The CTL at which the rider turned down a rebuild. */
  declinedCtl: number | null;
  /** The breaches of safety rules that the rider chose knowingly. */
  waivers: Violation[];
  /** Eased workouts as the coach wrote them, to put back if the reason goes away. */
  uneased: PlanWorkout[];
}

/** The workouts in `before` give way to those in `after`. */
export interface WorkoutEdit {
  before: PlanWorkout[];
  after: PlanWorkout[];
}

export type Reversal =
  | ({ kind: 'workouts' } & WorkoutEdit)
  | { kind: 'factor'; before: number }
  | { kind: 'schedule'; from: LocalDate; before: Schedule };

export interface ChangeWords {
  title: string;
  cause: string;
  before: string;
  after: string;
}

export interface Change extends ChangeWords {
  id: string;
  madeOn: LocalDate;
  madeBy: (typeof CHANGE_AUTHORS)[number];
  /** Null, as is `undoUntil`, once the change can't be undone. */
  reversal: Reversal | null;
  undoUntil: LocalDate | null;
  isUndone: boolean;
}

export interface Offer {
  kind: OfferKind;
  title: string;
  reason: string;
}

export interface BookedTimeOff extends TimeOff {
  id: string;
}

/** When the rider can train. */
export interface Schedule {
  availability: DayAvailability[];
  timeOff: BookedTimeOff[];
}

export interface PlanState extends Schedule {
  today: LocalDate;
  level: Level;
  thresholds: Thresholds;
  season: Season;
  /** False while the rider's first plan is still to be written. */
  isInForce: boolean;
  workouts: PlanWorkout[];
  rides: MatchedRide[];
  /** The TSS of each day with a ride, matched or not. */
  riddenTss: ReadonlyMap<LocalDate, number>;
  memory: Memory;
  /** Oldest first. Those that can no longer be undone may be left out. */
  changes: Change[];
  newId(): string;
}

export const FRESH_MEMORY: Memory = {
  factor: 1,
  factorChangedOn: null,
  cutOn: null,
  spentUntilMs: 0,
  declinedUntilMs: 0,
  declinedCtl: null,
  waivers: [],
  uneased: [],
};

export function remember(state: PlanState, facts: Partial<Memory>): PlanState {
  return { ...state, memory: { ...state.memory, ...facts } };
}

export function isRunning({ isInForce, season, today }: PlanState): boolean {
  return isInForce && today <= season.end;
}
