// A change is a cause and its figures, and is put into words when shown. Some causes are facts, which shape the plan
// until they are undone. The others only explain why it moved.
import type { LocalDate } from '../calendar';
import type { Feel } from '../ride/feel';
import type { DayAvailability, Goal, Level, PersonaId, Thresholds, TimeOffKind } from '../rider';
import type { Violation } from './safety';
import type { Calibration, Recipe, TrainingZone, WorkoutFamily } from './workout';

export const CHANGE_AUTHORS = ['coach', 'rider'] as const;
export const CHOICE_KINDS = ['add', 'skip', 'move', 'swap', 'resize', 'ease', 'complete'] as const;
export const LEGS = ['fresh', 'ok', 'tired', 'sore'] as const;
export const OFFER_KINDS = [
  'easier_today',
  'easy_day',
  'recovery_week',
  'lower_targets',
  'check_in',
  'more_hours',
] as const;

export type Legs = (typeof LEGS)[number];
export type OfferKind = (typeof OFFER_KINDS)[number];

export interface Offer {
  kind: OfferKind;
  title: string;
  reason: string;
}

/** A workout as it was before the rider's first choice about it. */
export interface OriginalWorkout {
  id: string;
  date: LocalDate;
  recipe: Recipe;
  /** What the coach meant its day for, whatever it came to hold. Null for a workout of the rider's own. */
  purpose: WorkoutFamily | null;
  isKey: boolean;
  /** Made easier on purpose, so it says nothing of what the rider can do. */
  isEased: boolean;
  /** For a make-up, the workout that it stands in for. */
  makeUpFor: string | null;
  movedFrom: LocalDate | null;
}

export function ownWorkout(id: string, date: LocalDate, recipe: Recipe): OriginalWorkout {
  return { id, date, recipe, purpose: null, isKey: false, isEased: false, makeUpFor: null, movedFrom: null };
}

/** A workout's targets and note as the rider saw them. */
export interface SeenWorkout {
  title: string;
  plannedSec: number;
  calibration: Calibration;
  /** The note's parts, one to a line, with placeholders for its figures. */
  noteTemplate: string;
  note: string;
  carbsG: number;
  personaId: PersonaId;
  /** For a key workout, how it compares with the one before it in its zone. */
  progression: 'up' | 'same' | 'down' | null;
}

/** What the rider decided about one workout, whose `title` and `date` these were at the time. */
export type Choice = { original: OriginalWorkout; title: string; date: LocalDate } & (
  | { kind: 'add' | 'complete' }
  | { kind: 'skip'; reason: string | null; isTired: boolean }
  | { kind: 'move'; to: LocalDate; seen?: SeenWorkout }
  | { kind: 'swap'; recipe: Recipe }
  | { kind: 'resize'; minutes: number }
  | { kind: 'ease'; legs: 'tired' | 'sore' }
);

export type HeldBecause =
  'missed' | 'fell_short' | 'very_hard' | 'taper' | 'tested' | 'untested' | 'unrideable';

/** These set the target factor, each from the one before. */
export type TargetFact =
  | { kind: 'targets'; ratio: number; before: Calibration; scores: number[] }
  | { kind: 'thresholds'; before: Thresholds; after: Thresholds; source: 'entered' | 'rides' | 'test' };

export type TimeOffFact = {
  timeOffId: string;
  kind: 'time_off' | 'time_off_ended';
  reason: TimeOffKind;
  from: LocalDate;
  to: LocalDate;
};

type Fact =
  | Choice
  | TargetFact
  | TimeOffFact
  | { kind: 'day'; date: LocalDate; minutes: number; isGroupRide: boolean }
  | { kind: 'recovery_week' | 'restart'; from: LocalDate; to: LocalDate };

export type Cause =
  | Fact
  | { kind: 'availability'; before: DayAvailability[]; after: DayAvailability[] }
  | {
      kind: 'coaching';
      change: 'first' | 'goal' | 'persona' | 'rebuild' | 'next_plan';
      goal: Goal;
      personaId: PersonaId;
    }
  | { kind: 'profile'; level: Level; ridesBy: 'power' | 'heart rate' | 'feel' }
  | { kind: 'event'; action: 'added' | 'changed' | 'removed'; eventId: string; name: string; date: LocalDate }
  | { kind: 'rating'; feel: Feel; rideName: string }
  | { kind: 'rides'; from: LocalDate; to: LocalDate; isForSafety?: boolean; areGone?: boolean }
  | { kind: 'history'; ctl: number }
  | { kind: 'new_day'; isForSafety?: boolean }
  | { kind: 'missed'; workoutId: string; title: string; date: LocalDate }
  | { kind: 'raise_held'; because: HeldBecause; title: string | null }
  | { kind: 'model_weeks'; from: LocalDate; to: LocalDate }
  | { kind: 'undo'; changeId: string }
  | { kind: 'worded' };

export type CauseOf<Kind extends Cause['kind']> = Cause & { kind: Kind };

export interface DaySummary {
  title: string;
  sec: number;
  zone: TrainingZone;
  isHard: boolean;
}

/** How one day's workouts came to differ. Null is a day with none. */
export interface Effect {
  date: LocalDate;
  before: DaySummary | null;
  after: DaySummary | null;
  /** The event that has the day. */
  eventName?: string;
  /** A later change has altered the day again. */
  isOutdated: boolean;
}

export interface ChangeWords {
  madeBy: (typeof CHANGE_AUTHORS)[number];
  title: string;
  cause: string;
  before: string;
  after: string;
}

export interface Change<Kind extends Cause['kind'] = Cause['kind']> {
  id: string;
  madeOn: LocalDate;
  cause: CauseOf<Kind>;
  /** Only for a change that was stored already in words. */
  words: ChangeWords | null;
  /** On the 14 days from `madeOn`, and those around the day that it is about. */
  effects: Effect[];
  /** The safety rules that the rider's fact broke. */
  warnings: Violation[];
  /** For a key workout that was lost: the day of its make-up, or 'none'. */
  makeUp: LocalDate | 'none' | null;
  /** The last day that it bears on. Null where that has no end. */
  lastDay: LocalDate | null;
  undoUntil: LocalDate | null;
  isUndone: boolean;
  /** It is no longer true of the plan. */
  isSuperseded: boolean;
}

export function newChange(id: string, madeOn: LocalDate, cause: Cause): Change {
  const unexplained = {
    words: null,
    effects: [],
    warnings: [],
    makeUp: null,
    lastDay: null,
    undoUntil: null,
  };
  return { id, madeOn, cause, ...unexplained, isUndone: false, isSuperseded: false };
}

export function isChoice(cause: Cause): cause is Choice {
  return 'original' in cause;
}

/** The changes of these kinds that have not been undone, oldest first. */
export function inForce<Kind extends Cause['kind']>(changes: Change[], ...kinds: Kind[]): Change<Kind>[] {
  return changes.filter(
    (change): change is Change<Kind> => !change.isUndone && (kinds as string[]).includes(change.cause.kind),
  );
}
