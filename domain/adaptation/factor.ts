import { type LocalDate, plusDays } from '../calendar';
import { clamp } from '../numbers';
import { isHard, mainStep } from '../plan/intensity';
import { prescribe } from '../plan/prescribe';
import { absoluteTarget } from '../plan/targets';
import { closeUndos, logChange } from './change-log';
import { type Change, type PlanState, remember } from './plan-state';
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

/** The factor, with the next hard workout's main effort as an example. */
export function targetsLine(state: PlanState): string {
  const level = `Targets at ${Math.round(state.memory.factor * 100)}%`;
  const example = plannedFrom(state, plusDays(state.today, 1)).find(
    (workout) => isHard(workout) && !['test', 'group_ride'].includes(workout.family),
  );
  const { ftpW } = state.thresholds;
  if (!example || ftpW === null) return level;
  const { targetLowPct, targetHighPct } = example.intervals[example.steps.indexOf(mainStep(example.steps))];
  return `${level}: ${absoluteTarget(targetLowPct, ftpW)}–${absoluteTarget(targetHighPct, ftpW)} W in ${example.title}`;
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
