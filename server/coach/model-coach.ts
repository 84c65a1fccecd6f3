import { earliestOf, mondayOf, plusDays } from '@/domain/calendar';
import { advanceBrief } from '@/domain/plan/advance-brief';
import { draftPlan } from '@/domain/plan/built-in/built-in-coach';
import type { Coach, PlanBrief, PlanDraft } from '@/domain/plan/coach';

import { modelFamilySchema } from './model-answer';
import { type AskModel, createModelClient, type ModelSettings } from './model-client';
import { modelPrompt } from './model-prompt';
import { workoutsFrom } from './model-workouts';

/** Counting the week of the first workout, however little of it is left. */
const WEEKS_AT_A_TIME = 3;

async function draftWithModel(ask: AskModel, brief: PlanBrief, objections: string[]): Promise<PlanDraft> {
  const base = draftPlan(brief);
  const open = base.workouts.filter(({ family }) => modelFamilySchema.safeParse(family).success);
  if (open.length === 0) return base;

  const through = earliestOf(plusDays(mondayOf(open[0].date), 7 * WEEKS_AT_A_TIME - 1), brief.end);
  const outlined = open.filter(({ date }) => date <= through);
  const answer = await ask(modelPrompt(brief, base.outline, outlined, objections));
  const written = workoutsFrom(answer, brief, outlined);
  const coming = base.workouts
    .filter(({ date }) => date <= through)
    .map((workout) => written.find(({ date }) => date === workout.date) ?? workout);

  // The later weeks are planned again, to follow safely from what the model wrote.
  const later = draftPlan(advanceBrief(brief, coming, through)).workouts;
  return { ...base, workouts: [...coming, ...later], modelWroteThrough: through };
}

/** The built-in coach outlines the season, and a self-hosted language model writes the coming weeks. */
export function createModelCoach(settings: ModelSettings): Coach {
  const ask = createModelClient(settings);
  return { kind: 'model', draft: (brief, objections) => draftWithModel(ask, brief, objections) };
}
