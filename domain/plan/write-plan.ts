import { type Coach, DraftError, type PlanBrief, type PlanDraft } from './coach';
import { findDraftViolations } from './safety/violations';

/** `reason` is written for the rider. */
export type PlanOutcome = { ok: true; draft: PlanDraft } | { ok: false; reason: string };

async function safeDraft(
  coach: Coach,
  brief: PlanBrief,
  objections: string[],
): Promise<PlanDraft | DraftError> {
  try {
    const draft = await coach.draft(brief, objections);
    const faults = findDraftViolations(brief, draft.workouts).map(({ message }) => message);
    if (faults.length === 0) return draft;
    return new DraftError(`The coach's plan didn't pass our safety checks. ${faults[0]}`, faults);
  } catch (error) {
    if (error instanceof DraftError) return error;
    throw error;
  }
}

/** Whichever coach writes it, a plan is validated, and a refused one gets one more try. */
export async function writePlan(coach: Coach, brief: PlanBrief): Promise<PlanOutcome> {
  const first = await safeDraft(coach, brief, []);
  const last = first instanceof DraftError ? await safeDraft(coach, brief, first.objections) : first;
  return last instanceof DraftError ? { ok: false, reason: last.message } : { ok: true, draft: last };
}
