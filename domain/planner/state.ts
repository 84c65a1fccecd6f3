// Everything that `replan` reads and writes. The server stores it between calls.
import type { LocalDate } from '../calendar';
import type { Fitness } from '../load/fitness';
import type {
  Change,
  CHOICE_KINDS,
  Legs,
  Offer,
  OfferKind,
  OriginalWorkout,
  SeenWorkout,
} from '../plan/changes';
import type { Violation } from '../plan/safety';
import type { OutlineWeek } from '../plan/season';
import type { PrescribedWorkout, Recipe, TrainingZone, WorkoutStatus } from '../plan/workout';
import type { DayAvailability, Goal, Level, PersonaId, SeasonEvent, Thresholds } from '../rider';

export interface PlanWorkout extends PrescribedWorkout, OriginalWorkout, SeenWorkout {
  /** Follows from its ride, the two marks below and the date. */
  status: WorkoutStatus;
  isSkipped: boolean;
  isDoneByHand: boolean;
  skipReason: string | null;
  madeUpOn: LocalDate | null;
  choices: { changeId: string; kind: (typeof CHOICE_KINDS)[number]; canUndo: boolean }[];
  /** Null while it has no choices. */
  original: OriginalWorkout | null;
}

export interface MatchedRide {
  workoutId: string;
  date: LocalDate;
  /** Unix milliseconds. */
  startMs: number;
  tss: number;
  isHistory: boolean;
  score: number | null;
  workDelivered: number | null;
  /** At the end of a late effort. */
  gaveOut: boolean | null;
  /** From 1, easy, to 5, all out. */
  feel: number | null;
  /** What it showed, if it was a test ridden through. */
  testedFtpW: number | null;
  testedHr: number | null;
}

export interface Plan {
  goal: Goal;
  personaId: PersonaId;
  /** Progress counts from here, across changes of goal. */
  start: LocalDate;
  /** The day on which training for this goal began. */
  goalStart: LocalDate;
  end: LocalDate;
  outline: OutlineWeek[];
  /** The fitness that the coach started from, on the morning of `date`. */
  assumed: Fitness & { date: LocalDate };
  /** A language model's workouts, and the last day that it has covered. */
  modelDraft: DraftDay[];
  modelWroteThrough: LocalDate | null;
}

/** What the coach put in one day's slot. */
export interface DraftDay {
  date: LocalDate;
  /** Null fits whatever slot the day has. */
  slot: string | null;
  /** Null where safety left the day empty, or where no day up to `date` could take the make-up that `slot` names. */
  recipe: Recipe | null;
  /** The difficulty that the rider's level called for. */
  asked?: number;
  /** A language model's own note. */
  note?: string;
}

/** What the planner remembers of a rider. It outlives each plan. */
export interface Memory {
  firstDay: LocalDate;
  plannedOn: LocalDate | null;
  /** The coming weeks in three versions, which keep the plan calm. See draft.ts. */
  draft: DraftDay[];
  kept: DraftDay[];
  shown: DraftDay[];
  /** The ids of the changes and events that came after `kept`. */
  statedSinceKept: string[];
  /** The target factor before the first change that sets it. */
  baseFactor: number;
  /** When each ride began whose score has moved the factor already. */
  spentMs: number[];
  legs: Record<LocalDate, Legs>;
  answeredOn: Partial<Record<OfferKind, LocalDate>>;
}

/** Worked out at each replan, so that screens only read it. */
export interface Outlook {
  /** The morning's fitness on `date`, and the load of each day from then to the plan's end. */
  projection: Fitness & { date: LocalDate; tss: number[] };
  /** From tomorrow on. */
  factor: number;
  /** The difficulty of the rider's next workout in each zone. */
  next: Record<TrainingZone, number>;
  /** The rules that the rider's own facts break. */
  warnings: Violation[];
  tradeOffs: string[];
  offers: Offer[];
}

export interface PlanState {
  today: LocalDate;
  level: Level;
  thresholds: Thresholds & { isByFeel?: boolean };
  availability: DayAvailability[];
  events: SeasonEvent[];
  /** Oldest first. Those whose `lastDay` is before `lookBackFrom` may be left out. */
  changes: Change[];
  plan: Plan;
  /** At least those from `lookBackFrom` to three weeks ahead. */
  workouts: PlanWorkout[];
  rides: MatchedRide[];
  /**
   * Each day of the last year with a ride. It also holds the planned load of each workout that was done with nothing to
   * measure it, if that is left out of `workouts`. `isHard` speaks only of rides that followed no workout.
   */
  ridden: ReadonlyMap<LocalDate, { tss: number; isHard: boolean }>;
  memory: Memory;
  outlook: Outlook | null;
  /** A random id or, given a name, one that is always the same for this rider. */
  newId(name?: string): string;
}

/** A state with the causes that have just arrived, which are also the last of its `changes`. */
export interface Replanning extends PlanState {
  news: Change[];
}

export function freshMemory(firstDay: LocalDate): Memory {
  return {
    firstDay,
    plannedOn: null,
    draft: [],
    kept: [],
    shown: [],
    statedSinceKept: [],
    baseFactor: 1,
    spentMs: [],
    legs: {},
    answeredOn: {},
  };
}

export function rideOf({ rides }: PlanState, { id }: { id: string }): MatchedRide | undefined {
  return rides.find(({ workoutId }) => workoutId === id);
}
