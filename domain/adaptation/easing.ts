import { type LocalDate, plusDays } from '../calendar';
import type { Violation } from '../plan/coach';
import { firstUnriddenDay } from './brief';
import { changeWorkouts } from './change-log';
import { departureOf } from './departure';
import { easeUntilSafe } from './ease-until-safe';
import { type PlanState, type PlanWorkout, remember } from './plan-state';
import { applyEdit, editBetween, findWorkout, isPlanned, withCurrentTargets } from './plan-workouts';
import { safetyCheck } from './safety-check';
import { restLine, workoutLine, workoutsName } from './wording';

/** Twice CTL's time constant, by when little is left of any departure. */
const HORIZON_DAYS = 84;
const PRESSING_DAYS = 7;
/** Any ride nudges the projections behind these two. */
const PROJECTED_RULES = ['S4', 'S5'];
const MOST_LINES = 6;

/** A breach that is mended even when the riding has been close to the plan. */
function isPressing({ rule, date }: Violation, today: LocalDate): boolean {
  return !PROJECTED_RULES.includes(rule) && date <= plusDays(today, PRESSING_DAYS);
}

function linesFor(state: PlanState, workouts: PlanWorkout[]): string {
  const lines = workouts.slice(0, MOST_LINES).map(({ id, date }) => {
    const workout = findWorkout(state, id);
    return workout ? workoutLine(workout) : restLine(date);
  });
  const unlisted = workouts.length - lines.length;
  return [...lines, ...(unlisted > 0 ? [`and ${unlisted} more`] : [])].join('\n');
}

export function forgetUneased(state: PlanState, isForgotten: (original: PlanWorkout) => boolean): PlanState {
  return remember(state, { uneased: state.memory.uneased.filter((original) => !isForgotten(original)) });
}

/** Puts eased workouts back once all of them are safe again, as when a late ride fills the gap. */
export function restoreEased(stale: PlanState): PlanState {
  const state = forgetUneased(stale, ({ id, date }) => {
    const workout = findWorkout(stale, id);
    return date < firstUnriddenDay(stale) || (workout !== undefined && !isPlanned(workout));
  });
  const originals = state.memory.uneased.map((original) => withCurrentTargets(state, original));
  if (originals.length === 0) return state;

  const restored = applyEdit(state, { before: [], after: originals });
  if (safetyCheck(state, plusDays(state.today, HORIZON_DAYS))(restored).length > 0) return state;
  const edit = editBetween(state, restored);
  const words = {
    title: `${workoutsName(edit.after)} back as first planned`,
    cause: 'With your rides and plan as they stand now, the full load is safe again.',
    before: linesFor(state, edit.after),
    after: linesFor(restored, edit.after),
  };
  return changeWorkouts(remember(state, { uneased: [] }), 'coach', words, edit);
}

/** Eases the coming weeks until every safety rule holds. Give a `reason` when something other than riding upset them. */
export function keepSafe(state: PlanState, reason?: string): PlanState {
  const check = safetyCheck(state, plusDays(state.today, HORIZON_DAYS));
  const violations = check(state);
  if (violations.length === 0) return state;
  const departure = reason ?? departureOf(state);
  const breach = violations.find((violation) => departure !== null || isPressing(violation, state.today));
  if (!breach) return state;

  const eased = easeUntilSafe(state, check);
  const edit = editBetween(state, eased);
  const words = {
    title: `${workoutsName(edit.before)} ${edit.after.length > 0 ? 'eased' : 'dropped'}`,
    cause: `${departure ?? 'Your latest riding differs a little from the plan.'} Without a change: ${breach.message}`,
    before: linesFor(state, edit.before),
    after: linesFor(eased, edit.before),
  };
  const { uneased } = state.memory;
  const firstEased = edit.before.filter(({ id }) => !uneased.some((original) => original.id === id));
  return changeWorkouts(remember(state, { uneased: [...uneased, ...firstEased] }), 'coach', words, edit);
}
