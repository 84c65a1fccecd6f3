import type { ModelWorkout } from '@/server/coach/model-answer';
import { modelFamilySchema } from '@/server/coach/model-answer';
import type { AssignedDay, Assignment } from '@/server/coach/model-prompt';

const REASONS = [
  'moves you towards your goal',
  'is the next step',
  'earns its place',
  'keeps you on course',
  'fits well',
];
const CUES = [
  'Settle at {main}.',
  'Keep it smooth at {main}.',
  'Aim for {main}, for {load} in all.',
  'Stay relaxed at {main}.',
];

export const PROSE =
  'What a great goal! I suggest riding a little more each week, and resting when you feel tired.';

function followOutline({ day, week, outline }: AssignedDay, index: number): ModelWorkout {
  const reason = `${REASONS[index % REASONS.length]} in this ${week} week`;
  const note = `The stand-in model says that this ride ${reason}. ${CUES[index % CUES.length]}`;
  return { ...outline, day, family: modelFamilySchema.parse(outline.family), note };
}

export function soundReply({ days }: Assignment): string {
  return JSON.stringify({ workouts: days.map(followOutline) });
}

/** Well-formed, but nobody could ride it, so it is the safety rules that have to refuse it. */
export function recklessReply({ days }: Assignment): string {
  const set = { repeats: 2, effortSec: 420, restSec: 30, pct: 120 };
  const workouts = days
    .map(followOutline)
    .map((workout): ModelWorkout => ({ ...workout, family: 'vo2_long', set }));
  return JSON.stringify({ workouts });
}
