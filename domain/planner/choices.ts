// The workouts that are not the coach's to change: past ones, ridden ones, and those that the rider has decided about.
// The last are replayed from the rider's choices each time, so that any choice can be taken back.
import { groupBy, unionBy } from 'es-toolkit';

import { latestOf, type LocalDate, mondayOf, plusDays } from '../calendar';
import {
  type Change,
  type Choice,
  inForce,
  isChoice,
  type OriginalWorkout,
  type SeenWorkout,
} from '../plan/changes';
import { isLost } from '../plan/workout';
import { timeOffOn } from '../rider';
import { workoutOf } from '../workouts/build';
import type { NotedWorkout } from '../workouts/notes';
import { lightened, recoverySpin, resized } from '../workouts/refit';
import { calibrationOn } from './factor';
import { type PlanState, type PlanWorkout, type Replanning, rideOf } from './state';
import { type BookedTimeOff, timeOffOf } from './time-off';

type ChoiceChange = Change<Choice['kind']>;
type Chosen = OriginalWorkout & Partial<Pick<PlanWorkout, 'isSkipped' | 'skipReason' | 'isDoneByHand'>>;

export const TIRED_SHARE = 0.75;

/** The first day that the planner looks at. Earlier workouts are only history. */
export function lookBackFrom(today: LocalDate): LocalDate {
  return mondayOf(plusDays(today, -28));
}

/** Its note is written last, once the workouts around it are known. */
export function newWorkout({ plan }: PlanState, placed: Chosen, prescribed: NotedWorkout): PlanWorkout {
  return {
    progression: null,
    noteTemplate: '',
    note: '',
    carbsG: 0,
    personaId: plan.personaId,
    status: 'planned',
    isSkipped: false,
    isDoneByHand: false,
    skipReason: null,
    madeUpOn: null,
    choices: [],
    original: null,
    ...placed,
    ...prescribed,
  };
}

function applied(workout: Chosen, choice: Choice): Chosen {
  switch (choice.kind) {
    case 'add':
      return workout;
    case 'complete':
      return { ...workout, isDoneByHand: true };
    case 'skip':
      return { ...workout, isSkipped: true, skipReason: choice.reason };
    case 'move': {
      const { date, movedFrom } = choice.original;
      const origin = movedFrom ?? (choice.to === date ? null : date);
      return { ...workout, date: choice.to, movedFrom: origin, isSkipped: false, skipReason: null };
    }
    case 'swap':
      return { ...workout, recipe: choice.recipe, isEased: true };
    case 'resize': {
      const isEased = workout.isEased || choice.minutes < workout.recipe.minutes;
      return { ...workout, recipe: resized(workout.recipe, choice.minutes), isEased };
    }
    case 'ease': {
      const recipe =
        choice.legs === 'sore' ? recoverySpin(workout.recipe) : lightened(workout.recipe, TIRED_SHARE);
      return { ...workout, recipe, isEased: true };
    }
  }
}

export function undoUntilOf(
  state: PlanState,
  { cause, madeOn }: ChoiceChange,
  workout: Pick<PlanWorkout, 'id' | 'date'>,
): LocalDate | null {
  return rideOf(state, workout) ? null : latestOf(cause.date, workout.date, madeOn);
}

/** A workout that is past or ridden keeps the targets and the note that the rider saw, also once a move is undone. */
function seenOf(state: PlanState, { id, date }: Chosen): SeenWorkout | undefined {
  if (date >= state.today && !rideOf(state, { id })) return undefined;
  const stored = state.workouts.find((workout) => workout.id === id);
  const left = state.changes.flatMap(({ cause, isUndone }) =>
    isUndone && cause.kind === 'move' && cause.original.id === id && cause.date === date
      ? (cause.seen ?? [])
      : [],
  );
  return stored?.date === date ? stored : (left.at(-1) ?? stored);
}

function chosenWorkout(state: PlanState, original: OriginalWorkout, changes: ChoiceChange[]): PlanWorkout {
  const chosen = changes.reduce<Chosen>((workout, { cause }) => applied(workout, cause), original);
  const { recipe, date } = chosen;
  const choices = changes.map((change) => ({
    changeId: change.id,
    kind: change.cause.kind,
    canUndo: (undoUntilOf(state, change, chosen) ?? '') >= state.today,
  }));
  const decided = {
    ...chosen,
    isKey: chosen.isKey && recipe.family !== 'endurance' && recipe.family !== 'recovery',
    choices,
    original: choices.length > 0 ? original : null,
  };

  const seen = seenOf(state, chosen);
  const workout = newWorkout(
    state,
    decided,
    workoutOf(recipe, seen?.calibration ?? calibrationOn(state, date)),
  );
  if (seen?.title !== workout.title || seen.plannedSec !== workout.plannedSec) return workout;
  const { isSkipped, skipReason, isDoneByHand } = workout;
  return { ...workout, ...seen, ...decided, isSkipped, skipReason, isDoneByHand };
}

/** Time off, a day off, a group ride or a plan that ends sooner hides what the rider had put on a day, without destroying it. */
function isHidden(state: PlanState, timeOff: BookedTimeOff[], workout: PlanWorkout, last: Change): boolean {
  const { id, date } = workout;
  const wasLived = state.workouts.some((stored) => stored.id === id && stored.date < state.today);
  if (rideOf(state, workout) || (wasLived && date < state.today)) return false;
  if (date > state.plan.end) return true;
  const later = state.changes.slice(state.changes.indexOf(last) + 1);
  const day = inForce(later, 'day').findLast(({ cause }) => cause.date === date)?.cause;
  const isBookedLater = inForce(later, 'time_off').some(
    ({ cause }) => cause.from <= date && date <= cause.to,
  );
  return day?.minutes === 0 || !!day?.isGroupRide || (isBookedLater && !!timeOffOn(timeOff, date));
}

/** Statuses are derived afresh each time, so a late ride, a deleted one and a clock set back all come out right. */
function withStatus(state: PlanState, timeOff: BookedTimeOff[], workout: PlanWorkout): PlanWorkout {
  const { isSkipped, isDoneByHand, date } = workout;
  const isDone = isDoneByHand || !!rideOf(state, workout);
  const isPassed = !isDone && !isSkipped && date < state.today;
  const absence = isPassed && timeOffOn(timeOff, date);
  const status = isDone ? 'done' : isSkipped || absence ? 'skipped' : isPassed ? 'missed' : 'planned';
  const skipReason = absence ? `You were ${absence.kind}.` : isSkipped ? workout.skipReason : null;
  return status === workout.status && skipReason === workout.skipReason
    ? workout
    : { ...workout, status, skipReason };
}

/** The key workout that this one leaves unridden, if any. */
export function unridden(workout: PlanWorkout): OriginalWorkout | undefined {
  const { original, choices, family, date } = workout;
  const isRested = family === 'recovery' && choices.some(({ kind }) => kind === 'ease');
  if (isRested) return original?.isKey ? { ...original, date } : undefined;
  return workout.isKey && isLost(workout) ? workout : undefined;
}

/** What the coach would never have planned, had a ride or an offline action not arrived late. */
function isOvertaken({ news }: Replanning, workouts: PlanWorkout[], workout: PlanWorkout): boolean {
  if (workout.original || workout.family === 'group_ride') return false;
  const moves = inForce(news, 'move');
  if (moves.some(({ cause, madeOn }) => cause.to === workout.date && cause.to < madeOn)) return true;
  const day = inForce(news, 'day').find(({ cause }) => cause.date === workout.date)?.cause;
  if (workout.status === 'missed' && (day?.minutes === 0 || day?.isGroupRide)) return true;
  const madeUp = workouts.find(({ id }) => id === workout.makeUpFor);
  return !!madeUp && workout.status !== 'done' && unridden(madeUp)?.date !== workout.movedFrom;
}

export interface FixedWorkouts {
  workouts: PlanWorkout[];
  /** The days whose workout the rider skipped, moved or took over. The coach puts nothing in its place. */
  closedDates: Set<LocalDate>;
}

export function fixedWorkouts(state: Replanning): FixedWorkouts {
  const { today } = state;
  const timeOff = timeOffOf(state.changes);
  const choices = state.changes.filter((change): change is ChoiceChange => isChoice(change.cause));
  const byWorkout = groupBy(choices, ({ cause }) => cause.original.id);

  const closedDates = new Set<LocalDate>();
  const settled = new Map(
    state.workouts.filter((each) => each.date < today || rideOf(state, each)).map((each) => [each.id, each]),
  );
  for (const [id, all] of Object.entries(byWorkout)) {
    const standing = all.filter(({ isUndone }) => !isUndone);
    const last = standing.at(-1);
    const wasChosen = state.workouts.some((stored) => stored.id === id && stored.original);
    if (!last && !wasChosen) continue;

    const { original } = (last ?? all[all.length - 1]).cause;
    const workout = chosenWorkout(state, original, standing);
    if (workout.date < lookBackFrom(today)) continue;
    settled.delete(id);
    const isAdded = all[0].cause.kind === 'add';
    if (last && !isAdded) closedDates.add(original.date);
    const isGone = last ? isHidden(state, timeOff, workout, last) : workout.date >= today;
    if (!isGone && !(isAdded && all[0].isUndone)) settled.set(id, workout);
  }

  const workouts = [...settled.values()].map((workout) => withStatus(state, timeOff, workout));
  return { workouts: workouts.filter((workout) => !isOvertaken(state, workouts, workout)), closedDates };
}

/** The state as the rider model must see it: with what is done by now, before the coach fills in the rest. */
export function withCurrentStatuses(state: Replanning): PlanState {
  const open = state.workouts.map((workout): PlanWorkout =>
    workout.status === 'planned' ? workout : { ...workout, status: 'planned', isDoneByHand: false },
  );
  return { ...state, workouts: unionBy(fixedWorkouts(state).workouts, open, ({ id }) => id) };
}
