// Turns what a rider asks for into a fact, or refuses it. An action that waited offline is judged as of when it was made.
import { pick } from 'es-toolkit';

import { dayName, earliestOf, latestOf, type LocalDate, plusDays } from '../calendar';
import { type Cause, type Choice, ownWorkout } from '../plan/changes';
import type { Recipe } from '../plan/workout';
import { build } from '../workouts/build';
import type { Plan, PlanWorkout } from './state';

/** Its message is for the rider. */
export class PlanRefusal extends Error {
  constructor(
    readonly code: 'invalid_input' | 'no_longer_applies',
    message: string,
  ) {
    super(message);
  }
}

export interface Moment {
  today: LocalDate;
  /** Set where the action may have waited on the device. */
  madeOn?: LocalDate;
  plan: Pick<Plan, 'start' | 'end'>;
}

/** An action older than this is judged as if it were made this long ago. */
const LONGEST_OFFLINE_DAYS = 21;
const SEEN_FIELDS = [
  'title',
  'plannedSec',
  'calibration',
  'noteTemplate',
  'note',
  'carbsG',
  'personaId',
  'progression',
] as const;

function actedOn({ today, madeOn = today }: Moment): LocalDate {
  return latestOf(earliestOf(madeOn, today), plusDays(today, -LONGEST_OFFLINE_DAYS));
}

export function about(workout: PlanWorkout): Pick<Choice, 'original' | 'title' | 'date'> {
  const { title, date } = workout;
  const original =
    workout.original ??
    pick(workout, ['id', 'date', 'recipe', 'purpose', 'isKey', 'isEased', 'makeUpFor', 'movedFrom']);
  return { original, title, date };
}

function refuse({ title, status }: PlanWorkout): never {
  throw new PlanRefusal('no_longer_applies', `${title} is already marked as ${status}.`);
}

/** Whether it was still to be ridden when the rider acted. A ride that has arrived since doesn't change that. */
function wasPlanned(workout: PlanWorkout, moment: Moment): boolean {
  const { status, isSkipped, isDoneByHand, date } = workout;
  return status === 'planned' || (!!moment.madeOn && !isSkipped && !isDoneByHand && date >= actedOn(moment));
}

function isRecent({ date }: PlanWorkout, { today }: Moment): boolean {
  return date >= plusDays(today, -LONGEST_OFFLINE_DAYS);
}

export function requireDayAhead(date: LocalDate, moment: Moment): void {
  const { start, end } = moment.plan;
  if (date >= latestOf(start, actedOn(moment)) && date <= end) return;
  const code = date >= start && date <= end ? 'no_longer_applies' : 'invalid_input';
  throw new PlanRefusal(code, `Choose a day from today to the plan's end on ${dayName(end)}.`);
}

export function skip(workout: PlanWorkout, moment: Moment, reason: string | null, isTired: boolean): Cause {
  if (!['planned', 'missed'].includes(workout.status) || !isRecent(workout, moment)) refuse(workout);
  return { ...about(workout), kind: 'skip', reason, isTired };
}

export function complete(workout: PlanWorkout, moment: Moment): Cause {
  if (workout.status === 'done' || !isRecent(workout, moment)) refuse(workout);
  if (workout.date > moment.today)
    throw new PlanRefusal('no_longer_applies', `${workout.title} is still ahead. Move it to today first.`);
  return { ...about(workout), kind: 'complete' };
}

/** Null where it is on that day already. */
export function move(workout: PlanWorkout, moment: Moment, to: LocalDate): Cause | null {
  if (!wasPlanned(workout, moment) && (workout.status !== 'missed' || !isRecent(workout, moment)))
    refuse(workout);
  requireDayAhead(to, moment);
  // A workout that has been ridden can only follow its ride.
  if (workout.status === 'done' && to > moment.today) refuse(workout);
  return to === workout.date
    ? null
    : { ...about(workout), kind: 'move', to, seen: pick(workout, SEEN_FIELDS) };
}

export function swap(workout: PlanWorkout, moment: Moment, recipe: Recipe | undefined): Cause {
  if (!wasPlanned(workout, moment)) refuse(workout);
  if (!recipe)
    throw new PlanRefusal('no_longer_applies', `That swap is no longer on offer for ${workout.title}.`);
  return { ...about(workout), kind: 'swap', recipe };
}

export function resize(workout: PlanWorkout, moment: Moment, minutes: number): Cause | null {
  if (!wasPlanned(workout, moment)) refuse(workout);
  return minutes * 60 === workout.plannedSec ? null : { ...about(workout), kind: 'resize', minutes };
}

export function add(
  moment: Moment,
  { id, date, recipe }: { id: string; date: LocalDate; recipe: Recipe | undefined },
): Cause {
  if (!recipe) throw new PlanRefusal('invalid_input', 'Choose a workout from the library.');
  requireDayAhead(date, moment);
  const original = ownWorkout(id, date, recipe);
  return { kind: 'add', original, title: build(recipe).title, date };
}
