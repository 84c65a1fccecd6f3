// The built-in coach outlines the season, and a self-hosted language model writes the coming weeks.
import { mapValues } from 'es-toolkit';

import { NO_ABILITY } from '@/domain/ability/ability';
import { earliestOf, type LocalDate } from '@/domain/calendar';
import { warningText } from '@/domain/plan/warnings';
import { takeIn } from '@/domain/planner/causes';
import { draftedThrough } from '@/domain/planner/draft';
import { replan, type Replanned } from '@/domain/planner/replan';
import type { DraftDay } from '@/domain/planner/state';

import { DraftError, modelFamilySchema, type OutlinedDay } from './model-answer';
import type { AskModel } from './model-client';
import { modelPrompt } from './model-prompt';
import { draftFrom } from './model-workouts';

export interface ModelWeeks {
  modelDraft: DraftDay[];
  modelWroteThrough: LocalDate;
}

/** With their notes, no more fit in one answer. */
const MOST_WORKOUTS = 12;

/** A draft is safe if the planner finds nothing in it to ease. */
function requireSafe(state: Replanned, modelDraft: DraftDay[]): void {
  const { plan, memory, outlook } = state;
  const trial = { ...state, plan: { ...plan, modelDraft }, memory: { ...memory, plannedOn: null } };
  const ability = { ...NO_ABILITY, zones: mapValues(outlook.next, (next) => ({ difficulty: next, next })) };
  const { eased } = replan(
    takeIn(trial, [{ kind: 'model_weeks', from: modelDraft[0].date, to: plan.end }]),
    ability,
  );
  const faults = modelDraft.flatMap(({ date }) => eased.get(date)?.slice(0, 1) ?? []).map(warningText);
  if (faults.length > 0)
    throw new DraftError("The language model's plan asked more of you than is safe.", [...new Set(faults)]);
}

/** Rejects with a DraftError. An answer that is refused gets one more try, where that can help. */
export async function writeWeeks(ask: AskModel, state: Replanned, from: LocalDate): Promise<ModelWeeks> {
  const isMakeUp = (date: LocalDate): boolean =>
    state.workouts.some((workout) => workout.date === date && workout.makeUpFor);
  const open = state.memory.shown.filter(
    (day): day is OutlinedDay =>
      day.date >= from && modelFamilySchema.safeParse(day.recipe?.family).success && !isMakeUp(day.date),
  );
  const outlined = open.slice(0, MOST_WORKOUTS);
  const modelWroteThrough =
    open.length > MOST_WORKOUTS
      ? outlined[MOST_WORKOUTS - 1].date
      : earliestOf(draftedThrough(state.today), state.plan.end);

  async function attempt(objections: string[]): Promise<ModelWeeks> {
    const modelDraft = draftFrom(await ask(modelPrompt(state, outlined, objections)), state, outlined);
    requireSafe(state, modelDraft);
    return { modelDraft, modelWroteThrough };
  }
  if (outlined.length === 0) return { modelDraft: [], modelWroteThrough };
  return attempt([]).catch((error) => {
    if (error instanceof DraftError && error.objections.length > 0) return attempt(error.objections);
    throw error;
  });
}
