// What a rider can do to one workout. A move that breaks a safety rule is made all the same, with a warning.
import type { LocalDate } from '../calendar';
import { alternativesFor } from '../plan/edits/alternatives';
import { refit } from '../plan/edits/refit';
import { dayName } from '../plan/safety/timeline';
import type { DatedWorkout, WorkoutStatus } from '../plan/workout';
import type { DayAvailability, Level, PersonaId } from '../rider';
import { changeWorkouts, earlierVersions } from './change-log';
import { forgetUneased } from './easing';
import { withdrawMakeUps } from './make-ups';
import type { ChangeWords, PlanState, PlanWorkout } from './plan-state';
import { redesigned, riderOf, trainingDayOn, withCurrentTargets, workoutsOn } from './plan-workouts';
import { PlanRefusal } from './refusal';
import { isAmong, safetyCheck, waive } from './safety-check';
import { isLost, markStatuses } from './statuses';
import { nearDayName, workoutLine } from './wording';

const MOST_WARNINGS = 3;

export interface ActionOutcome {
  state: PlanState;
  warnings: string[];
}

type Headline = Pick<ChangeWords, 'title' | 'cause'> & Partial<ChangeWords>;

function requireStatus({ title, status }: PlanWorkout, allowed: WorkoutStatus[]): void {
  if (!allowed.includes(status))
    throw new PlanRefusal('no_longer_applies', `${title} is already marked as ${status}.`);
}

function change(state: PlanState, workout: PlanWorkout, changed: PlanWorkout, headline: Headline): PlanState {
  const words = { before: workoutLine(workout), after: workoutLine(changed), ...headline };
  const chosen = forgetUneased(state, ({ id }) => id === workout.id);
  return withdrawMakeUps(
    markStatuses(changeWorkouts(chosen, 'rider', words, { before: [workout], after: [changed] })),
  );
}

/** Warns of each rule that the move breaks, and waives it so that the coach doesn't undo the move. */
function knowingly(state: PlanState, next: PlanState, notices: string[] = []): ActionOutcome {
  const standing = safetyCheck(state)(state);
  const broken = safetyCheck(next)(next).filter((violation) => !isAmong(violation, standing));
  const warnings = [...notices, ...broken.map(({ message }) => message)].slice(0, MOST_WARNINGS);
  return { state: waive(next, broken), warnings };
}

/** A missed workout can be skipped too, since a skip made offline may arrive after midnight. */
export function skipWorkout(state: PlanState, workout: PlanWorkout, reason: string | null): ActionOutcome {
  requireStatus(workout, ['planned', 'missed']);
  const next = change(
    state,
    workout,
    { ...workout, isSkipped: true, skipReason: reason },
    {
      title: `${workout.title} skipped`,
      cause: reason ? `You skipped it: ${reason}` : 'You skipped it.',
      after: `${dayName(workout.date)}: skipped`,
    },
  );
  return { state: next, warnings: [] };
}

export function completeWorkout(state: PlanState, workout: PlanWorkout): ActionOutcome {
  requireStatus(workout, ['planned', 'missed', 'skipped']);
  if (workout.date > state.today) {
    throw new PlanRefusal('no_longer_applies', `${workout.title} is still ahead. Move it to today first.`);
  }
  const next = change(
    state,
    workout,
    { ...workout, isDoneByHand: true },
    {
      title: `${workout.title} marked as done`,
      cause: 'You rode it without a recording, so the plan takes it as ridden to target.',
      after: `${dayName(workout.date)}: done`,
    },
  );
  return { state: next, warnings: [] };
}

export function rescheduleWorkout(state: PlanState, workout: PlanWorkout, date: LocalDate): ActionOutcome {
  const { today, season } = state;
  requireStatus(workout, ['planned', 'missed']);
  if (date < today || date > season.end) {
    const hasPassed = date < today && date >= season.start;
    throw new PlanRefusal(
      hasPassed ? 'no_longer_applies' : 'invalid_input',
      `Choose a day from today to the plan's end on ${dayName(season.end)}.`,
    );
  }
  if (date === workout.date) return { state, warnings: [] };

  const origin = workout.movedFrom ?? workout.date;
  const moved = withCurrentTargets(state, {
    ...workout,
    date,
    movedFrom: origin === date ? null : origin,
    isRidersChoice: true,
  });
  const next = change(state, workout, moved, {
    title: `${workout.title} moved to ${nearDayName(date, today)}`,
    cause: `You moved it from ${nearDayName(workout.date, today)}.`,
  });
  const occupants = workoutsOn(next, date).filter((other) => other.id !== workout.id && !isLost(other));
  return knowingly(
    state,
    next,
    occupants.map(({ title }) => `${dayName(date)} already has ${title}.`),
  );
}

export function swapChoices(
  workout: DatedWorkout,
  rider: { level: Level; personaId: PersonaId },
  availability: DayAvailability[],
): ReturnType<typeof alternativesFor> {
  // A workout that the rider moved to a shorter day shows that the time is there.
  const minutes = Math.max(
    trainingDayOn(availability, workout.date)?.minutes ?? 0,
    Math.ceil(workout.plannedSec / 60),
  );
  return alternativesFor(workout, rider, minutes);
}

/** A swap queued offline was chosen for the workout as it stood before the actions ahead of it in the queue. */
export function swapWorkout(state: PlanState, workout: PlanWorkout, alternativeId: string): ActionOutcome {
  requireStatus(workout, ['planned']);
  const alternative = [workout, ...earlierVersions(state, workout)]
    .flatMap((version) => swapChoices(version, riderOf(state), state.availability))
    .find(({ id }) => id === alternativeId);
  if (!alternative) {
    throw new PlanRefusal('no_longer_applies', `That swap is no longer on offer for ${workout.title}.`);
  }
  const next = change(
    state,
    workout,
    { ...redesigned(workout, alternative), isRidersChoice: true },
    {
      title: `${workout.title} swapped for ${alternative.title}`,
      cause: 'You chose another workout of similar load.',
    },
  );
  return knowingly(state, next);
}

export function shortenWorkout(state: PlanState, workout: PlanWorkout, minutes: number): ActionOutcome {
  requireStatus(workout, ['planned']);
  if (workout.plannedSec <= minutes * 60) {
    throw new PlanRefusal('no_longer_applies', `${workout.title} already fits in ${minutes} min.`);
  }
  const shortened = { ...redesigned(workout, refit(workout, minutes, riderOf(state))), isRidersChoice: true };
  const next = change(state, workout, shortened, {
    title: `${workout.title} refitted to ${minutes} min`,
    cause: 'You were short on time.',
  });
  return { state: next, warnings: [] };
}
