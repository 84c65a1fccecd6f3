import { type LocalDate, plusDays } from '../calendar';
import { clamp } from '../numbers';
import { feelOf } from '../plan/feel';
import { isHard, mainStep } from '../plan/intensity';
import { renderNote } from '../plan/note-figures';
import { prescribe } from '../plan/prescribe';
import { basisFor } from '../plan/targets';
import { closeUndos, logChange } from './change-log';
import { type Change, type PlanState, type PlanWorkout, remember } from './plan-state';
import { applyEdit, calibrationOf, plannedFrom } from './plan-workouts';

export const FACTOR_RANGE = { min: 0.8, max: 1.1 } as const;

export function scaledFactor(factor: number, ratio: number): number {
  return clamp(Number((factor * ratio).toFixed(4)), FACTOR_RANGE.min, FACTOR_RANGE.max);
}

/** Reworks the targets of the planned workouts from `from` on, by default from tomorrow. */
export function withFactor(
  state: PlanState,
  factor: number,
  from: LocalDate = plusDays(state.today, 1),
): PlanState {
  const next =
    factor === state.memory.factor
      ? state
      : closeUndos(remember(state, { factor }), ({ kind }) => kind === 'factor');
  const before = plannedFrom(state, from);
  return applyEdit(next, { before, after: before.map((workout) => prescribe(workout, calibrationOf(next))) });
}

function hasHardTarget(workout: PlanWorkout): boolean {
  const isByFeel = feelOf(mainStep(workout.steps), basisFor(workout.calibration)) !== null;
  return isHard(workout) && !isByFeel && !['test', 'group_ride'].includes(workout.family);
}

/** The factor, with the next hard workout's main effort as an example. */
export function targetsLine(state: PlanState): string {
  const level = `Targets at ${Math.round(state.memory.factor * 100)}%`;
  const example = plannedFrom(state, plusDays(state.today, 1)).find(hasHardTarget);
  if (!example) return level;
  return `${level}: ${renderNote({ ...example, noteTemplate: '{main}' })} in ${example.title}`;
}

/** How far `factor` is from the one in force, such as "5%". */
export function factorStep({ memory }: PlanState, factor: number): string {
  return `${Math.max(1, Math.round(Math.abs(factor / memory.factor - 1) * 100))}%`;
}

export function changeFactor(
  state: PlanState,
  factor: number,
  madeBy: Change['madeBy'],
  cause: string,
): PlanState {
  const before = state.memory.factor;
  if (factor === before) return state;
  const next = remember(withFactor(state, factor), { factorChangedOn: state.today });

  const title = `Targets ${factor > before ? 'raised' : 'lowered'} by ${factorStep(state, factor)}`;
  return logChange(
    next,
    madeBy,
    { title, cause, before: targetsLine(state), after: targetsLine(next) },
    { kind: 'factor', before },
  );
}
