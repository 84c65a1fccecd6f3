// Everything that the model is told. Each field is picked by name, so that nothing about the rider leaks in:
// no name, email or event name, no ride, and no FTP, heart rate or fitness figure.
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';

import { daysBetween, mondayOf } from '@/domain/calendar';
import { goalTable } from '@/domain/plan/goals';
import { LEVEL_LIMITS, type LevelLimits } from '@/domain/plan/level-limits';
import { PERSONAS } from '@/domain/plan/personas';
import type { Phase } from '@/domain/plan/season';
import { basisFor } from '@/domain/plan/targets';
import type { TargetBasis, WorkoutFamily } from '@/domain/plan/workout';
import type { PlanState } from '@/domain/planner/state';
import { type Level, trainingDayOn } from '@/domain/rider';
import { isIntervalFamily } from '@/domain/workouts/interval-families';

import type { ModelWorkout, OutlinedDay } from './model-answer';
import { MOST_PROMPT_CHARS } from './model-client';
import { NOTE_CHARS } from './model-note';

export interface AssignedDay {
  day: number;
  week: Phase | 'recovery' | undefined;
  freeMinutes: number;
  outline: Pick<ModelWorkout, 'minutes' | 'set'> & { family: WorkoutFamily };
}

export interface Assignment {
  level: Level;
  goal: string;
  ridesBy: TargetBasis;
  limits: LevelLimits;
  days: AssignedDay[];
  /** Why the previous answer was refused. */
  objections: string[];
}

const RULES = `Write one workout for each entry of "days", and answer with JSON only:
{"workouts": [{"day", "family", "minutes", "set": {"repeats", "effortSec", "restSec", "pct"} or null, "note"}]}.

Workouts
- Each day's "outline" is safe and fits the season. Vary it as your philosophy suggests, but keep its load about the same and never higher, keep easy days easy, and stay within "freeMinutes" and "limits".
- "minutes" is the whole ride. At least 15 of them go to the warm-up and cool-down, which are added for you.
- "set" is null for recovery, endurance and long_ride. Otherwise "effortSec" is the work in one repeat, and "pct" its % of FTP: tempo 76-87, sweet_spot and big_gear 88-94, threshold, climbing, race_simulation and openers 95-105, over_unders 95-100, vo2_long, vo2_short and hill_repeats 106-120, anaerobic 121-150, sprints 180.
- Seconds are multiples of 15. A vo2_short effort is a multiple of 30, ridden 30 s on, 30 s off. A sprint lasts 30 s, with 240 s or more of rest.

Notes
- In your own voice and ${NOTE_CHARS.min} to ${NOTE_CHARS.max} characters, say why this workout, why now and how to ride it. No two notes are the same.
- Write no number, in digits or in words, and name no day, because workouts get moved and targets change.
- Write {main} where the main target belongs; every note needs it. You may also use {easy} for the easy pace and {load} for the TSS, and with a set, {peak} for the hardest target and {work} for the total time of the efforts.

If "objections" has entries, your last answer was refused for those reasons. Correct them all.`;

function assignedDay({ today, plan, availability }: PlanState, { date, recipe }: OutlinedDay): AssignedDay {
  const { family, minutes, set } = recipe;
  const week = plan.outline.find(({ monday }) => monday === mondayOf(date));
  return {
    day: daysBetween(today, date),
    week: week?.isRecovery ? 'recovery' : week?.phase,
    freeMinutes: Math.max(minutes, trainingDayOn(availability, date)?.minutes ?? 0),
    outline: { family, minutes, set: (isIntervalFamily(family) && set) || null },
  };
}

export function modelPrompt(
  state: PlanState,
  outlined: OutlinedDay[],
  objections: string[],
): ChatCompletionMessageParam[] {
  const { level, plan, thresholds } = state;
  const { name, style, philosophy } = PERSONAS[plan.personaId];
  const assignment: Assignment = {
    level,
    goal: goalTable(plan.goal).name,
    ridesBy: basisFor(thresholds),
    limits: LEVEL_LIMITS[level],
    days: outlined.map((day) => assignedDay(state, day)),
    objections,
  };
  const [system, user] = [
    `You are ${name}, a cycling coach. ${style}: ${philosophy}\n\n${RULES}`,
    JSON.stringify(assignment),
  ];
  if (system.length + user.length > MOST_PROMPT_CHARS && objections.length > 0)
    return modelPrompt(state, outlined, objections.slice(0, -1));
  return [
    { role: 'system', content: system },
    { role: 'user', content: user },
  ];
}
