import type { LocalDate } from '../calendar';
import type { Fitness } from '../load/fitness';
import type { DayAvailability, Goal, Level, PersonaId, TimeOff } from '../rider';
import type { Calibration, DatedWorkout } from './workout';

export const PHASES = ['base', 'build', 'peak', 'taper'] as const;
export const COACH_KINDS = ['built_in', 'model'] as const;

export type Phase = (typeof PHASES)[number];
export type CoachKind = (typeof COACH_KINDS)[number];

/** A day that is behind the rider and can no longer be planned. */
export interface RiddenDay {
  date: LocalDate;
  /** The load really ridden. */
  tss: number;
  /** The workouts completed that day. */
  workouts: DatedWorkout[];
}

/** Everything a coach needs to write a plan, and the validator to judge one. */
export interface PlanBrief {
  level: Level;
  personaId: PersonaId;
  goal: Goal;
  availability: DayAvailability[];
  timeOff: TimeOff[];
  calibration: Calibration;
  /** The season's first day. It is before `from` when a plan in progress is rewritten. */
  start: LocalDate;
  /** The season's last day: the event, or the end of a focus plan. */
  end: LocalDate;
  /** The first day still to plan. */
  from: LocalDate;
  /** Fitness for planning, on the evening before `from`. */
  fitness: Fitness;
  /** The last weeks before `from`, oldest first: weekly caps, hard-day spacing and progression count them. */
  recentDays: RiddenDay[];
}

export interface OutlineWeek {
  monday: LocalDate;
  phase: Phase;
  isRecovery: boolean;
}

export interface PlanDraft {
  /** Every week of the season. */
  outline: OutlineWeek[];
  /** From `brief.from` on, in date order. */
  workouts: DatedWorkout[];
  /** What the plan gave up to stay safe, in sentences for the rider. */
  tradeOffs: string[];
  /** The last day that a language model wrote. Later days, or all when null, are the built-in coach's. */
  modelWroteThrough: LocalDate | null;
}

/** One broken rule. */
export interface Violation {
  /** 'interval' for the limits on a single interval, or a safety rule such as 'S7'. */
  rule: string;
  date: LocalDate;
  /** Plain words, fit both for a rider's warning and for a coach's second try. */
  message: string;
}

/** Thrown by a coach that has no draft to offer. Its message is for the rider. */
export class DraftError extends Error {
  constructor(
    message: string,
    /** What the coach should do differently on a second try. */
    readonly objections: string[] = [],
  ) {
    super(message);
  }
}

export interface Coach {
  kind: CoachKind;
  /** `objections` says why the previous draft was refused, and is empty on the first try. */
  draft(brief: PlanBrief, objections: string[]): Promise<PlanDraft>;
}
