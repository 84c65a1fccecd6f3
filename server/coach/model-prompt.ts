// Everything that the model is told. Each field is picked by name, so that nothing about the rider leaks in:
// no name, email or event name, no ride, and no FTP, heart rate or fitness figure.
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';

import { daysBetween, mondayOf, weekdayOf } from '@/domain/calendar';
import { type Aim, aimOf } from '@/domain/plan/built-in/aim';
import type { OutlineWeek, PlanBrief } from '@/domain/plan/coach';
import { LEVEL_LIMITS, type LevelLimits } from '@/domain/plan/level-limits';
import { PERSONAS } from '@/domain/plan/personas';
import { dayName } from '@/domain/plan/safety/timeline';
import { isIntervalFamily } from '@/domain/plan/sessions/interval-families';
import { setOf } from '@/domain/plan/sessions/interval-session';
import { basisFor } from '@/domain/plan/targets';
import type { DatedWorkout, TargetBasis, WorkoutFamily } from '@/domain/plan/workout';
import type { Level } from '@/domain/rider';

import type { ModelWorkout } from './model-answer';
import { NOTE_CHARS } from './model-note';

export interface AssignedDay {
  day: number;
  name: string;
  week: OutlineWeek | undefined;
  freeMinutes: number | undefined;
  isKey: boolean;
  outline: Pick<ModelWorkout, 'minutes' | 'set'> & { family: WorkoutFamily };
}

export interface Assignment {
  level: Level;
  goal: Aim;
  ridesBy: TargetBasis;
  limits: LevelLimits;
  days: AssignedDay[];
  /** Why the previous answer was refused. */
  objections: string[];
}

const MOST_OBJECTIONS = 20;

const RULES = `Write one workout for each entry of "days", and answer with JSON only:
{"workouts": [{"day", "family", "minutes", "set": {"repeats", "effortSec", "restSec", "pct"} or null, "note"}]}.

Workouts
- Each day's "outline" is safe and fits the season. Vary it as your philosophy suggests, but keep its load about the same and never higher, keep easy days easy, and stay within "freeMinutes" and "limits".
- "minutes" is the whole ride. At least 15 of them go to the warm-up and cool-down, which are added for you.
- "set" is null for recovery, endurance and long_ride. Otherwise "effortSec" is the work in one repeat, and "pct" its % of FTP: tempo 76-87, sweet_spot 88-94, threshold, climbing, race_simulation and openers 95-105, over_unders 95-100, vo2_long and vo2_short 106-120, anaerobic 121-150, sprints 180.
- Seconds are multiples of 30. An over_unders effort is a multiple of 180. A vo2_short effort is ridden 30 s on, 30 s off. A sprint lasts 30 s, with 240 s or more of rest.

Notes
- In your own voice and ${NOTE_CHARS.min} to ${NOTE_CHARS.max} characters, say why this workout, why now and how to ride it. No two notes are the same.
- Write no number, in digits or in words, and name no day, because workouts get moved and targets change.
- Write {main} where the main target belongs; every note needs it. You may also use {easy} for the easy pace and {load} for the TSS, and with a set, {peak} for the hardest target and {work} for the total time of the efforts.

If "objections" has entries, your last answer was refused for those reasons. Correct them all.`;

function assignedDay(brief: PlanBrief, outline: OutlineWeek[], workout: DatedWorkout): AssignedDay {
  const { date, family, plannedSec, isKey } = workout;
  return {
    day: daysBetween(brief.from, date),
    name: dayName(date),
    week: outline.find(({ monday }) => monday === mondayOf(date)),
    freeMinutes: brief.availability.find(({ weekday }) => weekday === weekdayOf(date))?.minutes,
    isKey,
    outline: { family, minutes: plannedSec / 60, set: isIntervalFamily(family) ? setOf(workout) : null },
  };
}

export function modelPrompt(
  brief: PlanBrief,
  outline: OutlineWeek[],
  workouts: DatedWorkout[],
  objections: string[],
): ChatCompletionMessageParam[] {
  const { name, style, philosophy } = PERSONAS[brief.personaId];
  const assignment: Assignment = {
    level: brief.level,
    goal: aimOf(brief.goal),
    ridesBy: basisFor(brief.calibration),
    limits: LEVEL_LIMITS[brief.level],
    days: workouts.map((workout) => assignedDay(brief, outline, workout)),
    objections: objections.slice(0, MOST_OBJECTIONS),
  };
  return [
    { role: 'system', content: `You are ${name}, a cycling coach. ${style}: ${philosophy}\n\n${RULES}` },
    { role: 'user', content: JSON.stringify(assignment) },
  ];
}
