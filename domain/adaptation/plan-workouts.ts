import { type LocalDate, weekdayOf } from '../calendar';
import { prescribe } from '../plan/prescribe';
import type { Calibration, DatedWorkout, WorkoutDesign } from '../plan/workout';
import type { DayAvailability, Level, PersonaId } from '../rider';
import type { PlanState, PlanWorkout, WorkoutEdit } from './plan-state';

export function isPlanned({ status }: PlanWorkout): boolean {
  return status === 'planned';
}

export function plannedFrom({ workouts }: PlanState, from: LocalDate): PlanWorkout[] {
  return workouts.filter((workout) => isPlanned(workout) && workout.date >= from);
}

export function workoutsOn({ workouts }: PlanState, date: LocalDate): PlanWorkout[] {
  return workouts.filter((workout) => workout.date === date);
}

export function findWorkout({ workouts }: PlanState, id: string | null): PlanWorkout | undefined {
  return workouts.find((workout) => workout.id === id);
}

export function trainingDayOn(availability: DayAvailability[], date: LocalDate): DayAvailability | undefined {
  return availability.find(({ weekday }) => weekday === weekdayOf(date));
}

export function calibrationOf({ thresholds, memory }: PlanState): Calibration {
  return { ...thresholds, factor: memory.factor };
}

export function riderOf({ level, season }: PlanState): { level: Level; personaId: PersonaId } {
  return { level, personaId: season.personaId };
}

function designOf({ title, family, steps, noteTemplate, isKey }: WorkoutDesign): WorkoutDesign {
  return { title, family, steps, noteTemplate, isKey };
}

export function newWorkout(state: PlanState, workout: DatedWorkout): PlanWorkout {
  return {
    ...prescribe(designOf(workout), calibrationOf(state)),
    id: state.newId(),
    date: workout.date,
    status: 'planned',
    isDoneByHand: false,
    isSkipped: false,
    skipReason: null,
    isRidersChoice: false,
    movedFrom: null,
    makeUpFor: null,
    madeUpOn: null,
    isMakeUpDecided: false,
  };
}

/** The same place in the plan, with another session in it. */
export function redesigned(workout: PlanWorkout, design: WorkoutDesign): PlanWorkout {
  return prescribe({ ...workout, ...designOf(design) }, workout.calibration);
}

/** A workout from an earlier state of the plan, with the targets that it would have by now. */
export function withCurrentTargets(state: PlanState, workout: PlanWorkout): PlanWorkout {
  if (workout.date < state.today) return workout;
  const { factor } = workout.date === state.today ? workout.calibration : state.memory;
  return prescribe(workout, { ...state.thresholds, factor });
}

/** Keeps the workouts in date order. */
export function applyEdit(state: PlanState, { before, after }: WorkoutEdit): PlanState {
  const replaced = new Set([...before, ...after].map(({ id }) => id));
  const workouts = [...state.workouts.filter(({ id }) => !replaced.has(id)), ...after];
  return { ...state, workouts: workouts.sort((a, b) => a.date.localeCompare(b.date)) };
}

/** Workouts are never changed in place, so identity tells which ones differ. */
export function editBetween(earlier: PlanState, later: PlanState): WorkoutEdit {
  const [old, current] = [new Set(earlier.workouts), new Set(later.workouts)];
  return {
    before: earlier.workouts.filter((workout) => !current.has(workout)),
    after: later.workouts.filter((workout) => !old.has(workout)),
  };
}
