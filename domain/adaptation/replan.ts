// Rewrites the rest of the plan in force, around what the rider has already decided.
import { earliestOf, latestOf, type LocalDate, mondayOf, plusDays } from '../calendar';
import { draftPlan } from '../plan/built-in/built-in-coach';
import type { PlanDraft } from '../plan/coach';
import { briefFrom, firstDayToRewrite } from './brief';
import { closeUndos } from './change-log';
import { easeUntilSafe } from './ease-until-safe';
import { forgetUneased } from './easing';
import type { PlanState, PlanWorkout, Season } from './plan-state';
import { applyEdit, isPlanned, newWorkout } from './plan-workouts';
import { safetyCheck } from './safety-check';

/** Weeks that are over keep the phase in which they were ridden. */
export function seasonWithDraft(season: Season, from: LocalDate, draft: PlanDraft): Season {
  const over = season.outline.filter(({ monday }) => monday < mondayOf(from));
  const weeks = new Map([...draft.outline, ...over].map((week) => [week.monday, week]));
  const outline = [...weeks.values()].sort((a, b) => a.monday.localeCompare(b.monday));
  return { ...season, outline, tradeOffs: draft.tradeOffs, modelWroteThrough: draft.modelWroteThrough };
}

/** Nothing may bring back workouts that a rewrite has replaced. */
function forgetEditsFrom(state: PlanState, from: LocalDate): PlanState {
  const isRewritten = ({ date }: PlanWorkout): boolean => date >= from;
  return closeUndos(
    forgetUneased(state, isRewritten),
    (reversal) => reversal.kind === 'workouts' && [...reversal.before, ...reversal.after].some(isRewritten),
  );
}

export function rewriteFrom(state: PlanState, from: LocalDate, draft: PlanDraft): PlanState {
  const isReplaced = (workout: PlanWorkout): boolean =>
    workout.date >= from && isPlanned(workout) && !workout.isRidersChoice;
  const before = state.workouts.filter(isReplaced);
  const kept = state.workouts.filter((workout) => !isReplaced(workout));
  const settledDays = new Set(kept.flatMap(({ date, movedFrom }) => [date, movedFrom]));

  // A session that keeps its day and kind keeps its id, so an action queued offline still finds it.
  const ids = new Map(before.map(({ date, family, id }) => [`${date} ${family}`, id]));
  const after = draft.workouts
    .filter(({ date }) => !settledDays.has(date))
    .map((drafted) => {
      const workout = newWorkout(state, drafted);
      const place = `${workout.date} ${workout.family}`;
      const id = ids.get(place) ?? workout.id;
      ids.delete(place);
      return { ...workout, id };
    });

  const season = seasonWithDraft(state.season, from, draft);
  const next = applyEdit({ ...forgetEditsFrom(state, from), season }, { before, after });
  const check = safetyCheck(next);
  return easeUntilSafe(next, (variant) => check(variant).filter(({ date }) => date >= from));
}

/** The built-in coach does this whoever wrote the plan, so that the rider sees the result at once. */
export function replan(state: PlanState, earliest: LocalDate = state.today): PlanState {
  const from = latestOf(earliest, firstDayToRewrite(state));
  const { end, modelWroteThrough: written } = state.season;
  if (!state.isInForce || from > end) return state;
  const modelWroteThrough = written && earliestOf(written, plusDays(from, -1));
  return rewriteFrom(state, from, { ...draftPlan(briefFrom(state, from)), modelWroteThrough });
}
