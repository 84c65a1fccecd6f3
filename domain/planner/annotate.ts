// Turns the filled days into the rider's workouts, each with its id, its note and its make-up.
import { HARD, MODERATE, VERY_HARD } from '../ability/outcome';
import { daysBetween } from '../calendar';
import type { Occasion } from '../plan/personas/persona';
import { isLost, type TrainingZone } from '../plan/workout';
import { BASICS, carbsOf, renderNote, topicOf, unheard } from '../workouts/notes';
import { newWorkout, unridden } from './choices';
import type { Day, Planning } from './days';
import { modelNoteOf } from './draft';
import { shareOf } from './progression';
import { type PlanWorkout, rideOf } from './state';

const FORTNIGHT = 14;
/** A note cites no workout older than this. */
const CITED_DAYS = 21;
const SAME_DIFFICULTY = { from: 0.88, to: 1.04 };

function coachsWorkout(planning: Planning, day: Day): PlanWorkout[] {
  const { session, slot, date, makesUp } = day;
  if (!session || !slot) return [];
  const { family, recipe } = session;
  const placed = {
    id: planning.idFor(date, family),
    date,
    recipe,
    purpose: slot.purpose,
    isKey: (slot.isKey || !!makesUp) && family !== 'endurance' && family !== 'recovery',
    isEased: makesUp?.isEased ?? (session.zone !== 'endurance' && shareOf(planning, day) < 1),
    makeUpFor: makesUp?.id ?? null,
    movedFrom: makesUp?.date ?? null,
  };
  return [newWorkout(planning.state, placed, session)];
}

function progressionFrom(
  last: PlanWorkout,
  { difficulty }: PlanWorkout,
): NonNullable<PlanWorkout['progression']> {
  if (difficulty > SAME_DIFFICULTY.to * last.difficulty) return 'up';
  return difficulty < SAME_DIFFICULTY.from * last.difficulty ? 'down' : 'same';
}

function comparison({ state }: Planning, last: PlanWorkout, workout: PlanWorkout): Occasion {
  const progression = progressionFrom(last, workout);
  const { feel, workDelivered } = rideOf(state, last) ?? {};
  if (progression === 'up') return (feel ?? HARD) <= MODERATE ? 'felt_easy' : 'up';
  return (feel ?? HARD) >= VERY_HARD || (workDelivered ?? 1) < 0.9 ? 'struggled' : progression;
}

function occasionOf({ stage, phase }: Day, { family }: PlanWorkout): Occasion | undefined {
  if (family === 'group_ride' || family === 'test') return undefined;
  if (stage === 'recovery' || stage === 'taper' || stage === 'comeback') return stage;
  return family === 'long_ride' && phase !== 'taper' ? phase : undefined;
}

/** In date order, and no sentence twice in a fortnight. Which is picked follows the date, so notes seldom move. */
export function annotate(planning: Planning): PlanWorkout[] {
  const { days, fixed, persona, state } = planning;
  const heardOn = new Map<string, number>();
  const lastIn: Partial<Record<TrainingZone, { workout: PlanWorkout; index: number }>> = {};
  const firstTurn = daysBetween('2000-01-01', days[0].date);

  function writeNote(workout: PlanWorkout, day: Day): void {
    const turn = firstTurn + day.index;
    const isHeard = (part: string): boolean => day.index - (heardOn.get(part) ?? -Infinity) <= FORTNIGHT;
    const any = (parts: string[]): string => unheard(parts, turn, isHeard) ?? parts[turn % parts.length];
    const before = workout.family === 'test' ? undefined : lastIn[workout.zone];
    const last = before && day.index - before.index <= CITED_DAYS ? before.workout : undefined;
    const occasion = workout.purpose && !workout.makeUpFor && occasionOf(day, workout);
    const aside =
      day.stage === 'basics'
        ? unheard(BASICS, 0, isHeard)
        : occasion && unheard(persona.occasions[occasion], turn, isHeard);

    const modelNote = !day.fixed.includes(workout) && modelNoteOf(day);
    const parts = modelNote
      ? [modelNote]
      : ([
          any(persona.notes[topicOf(workout)]),
          last && last.title !== workout.title && any(persona.occasions[comparison(planning, last, workout)]),
          aside,
        ].filter((part) => !!part) as string[]);
    for (const part of parts) heardOn.set(part, day.index);
    workout.progression = last && workout.isKey ? progressionFrom(last, workout) : null;
    workout.noteTemplate = parts.join('\n');
    workout.note = renderNote(parts, workout, last?.title);
    workout.carbsG = carbsOf(workout);
  }

  const workouts: PlanWorkout[] = [];
  for (const day of days) {
    for (const workout of [...day.fixed, ...coachsWorkout(planning, day)]) {
      if (!workout.note) writeNote(workout, day);
      else for (const part of workout.noteTemplate.split('\n')) heardOn.set(part, day.index);
      const isCitable = workout.zone !== 'endurance' && workout.family !== 'test' && !isLost(workout);
      if (isCitable) lastIn[workout.zone] = { workout, index: day.index };
      workouts.push(workout);
    }
  }

  const makeUps = workouts.filter(({ makeUpFor }) => makeUpFor);
  for (const workout of fixed) {
    const makeUp = makeUps.find(({ makeUpFor }) => makeUpFor === workout.id);
    const isInView = workout.date >= days[0].date || !isLost(workout);
    if (isInView) workout.madeUpOn = makeUp && isLost(workout) ? makeUp.date : null;
    // The rider has ridden both after all.
    if (makeUp && !unridden(workout) && rideOf(state, makeUp))
      Object.assign(makeUp, { makeUpFor: null, movedFrom: null });
  }
  return [...fixed.filter(({ date }) => date < days[0].date), ...workouts];
}
