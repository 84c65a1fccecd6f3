// A language model writes a few weeks at a time. The built-in coach's workouts fill the rest until then.
import { earliestOf, latestOf, type LocalDate, plusDays } from '../calendar';
import type { CoachKind, PlanBrief, PlanDraft } from '../plan/coach';
import { briefFrom } from './brief';
import { logChange } from './change-log';
import type { PlanState, Season } from './plan-state';
import { rewriteFrom } from './replan';
import { loadLine, spanName } from './wording';

/** A model is asked for more once fewer than this many of its days are left. */
const LEAD_DAYS = 7;

/** Null while the model's next weeks are still far off. */
export function modelWeeksBrief(state: PlanState): PlanBrief | null {
  const { modelWroteThrough, end } = state.season;
  if (modelWroteThrough === null || modelWroteThrough >= plusDays(state.today, LEAD_DAYS)) return null;
  const lastSettled = latestOf(modelWroteThrough, state.today);
  return lastSettled < end ? briefFrom(state, plusDays(lastSettled, 1)) : null;
}

export function adoptModelWeeks(state: PlanState, from: LocalDate, draft: PlanDraft): PlanState {
  const next = rewriteFrom(state, from, draft);
  const to = draft.modelWroteThrough ?? state.season.end;
  return logChange(next, 'coach', {
    title: 'Your next weeks are written',
    cause: `The language-model coach wrote the days ${spanName(from, to)} from your current fitness.`,
    before: loadLine(state, from, to),
    after: loadLine(next, from, to),
  });
}

/** Who wrote the workouts that the rider has reached. */
export function writerOf(
  { modelWroteThrough, end }: Pick<Season, 'modelWroteThrough' | 'end'>,
  today: LocalDate,
): CoachKind {
  return modelWroteThrough !== null && modelWroteThrough >= earliestOf(today, end) ? 'model' : 'built_in';
}
