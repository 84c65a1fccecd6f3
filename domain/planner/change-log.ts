// Keeps "What changed and why" true of the plan as it now stands: one entry for each cause, and none that has lapsed.
import { groupBy, isEqual, sumBy, uniqBy } from 'es-toolkit';

import { datesThrough, daysBetween, latestOf, type LocalDate, mondayOf, plusDays } from '../calendar';
import {
  type Cause,
  type CauseOf,
  type Change,
  type DaySummary,
  type Effect,
  inForce,
  isChoice,
  newChange,
  type OriginalWorkout,
} from '../plan/changes';
import { isHardDay } from '../plan/intensity';
import type { Violation } from '../plan/safety';
import { basisFor } from '../plan/targets';
import { minutesText } from '../plan/warnings';
import { undoUntilOf } from './choices';
import { MAKE_UP_DAYS } from './make-ups';
import type { PlanWorkout, Replanning } from './state';

const EFFECT_DAYS = 14;
const UNDO_TARGETS_DAYS = 28;
const MOST_WARNINGS = 3;

/** These are worth an entry only where they changed something. The first has the best claim to have done so. */
const QUIET: Cause['kind'][] = ['rating', 'rides', 'new_day'];

interface Result {
  workouts: PlanWorkout[];
  owed: OriginalWorkout[];
  warnings: Violation[];
  /** Whether a safety rule has just eased a workout that the rider had seen. */
  isForSafety: boolean;
}

/** The days that a cause is about. */
function datesOf(cause: Cause): LocalDate[] {
  if (cause.kind === 'move') return [cause.date, cause.to];
  if ('date' in cause) return [cause.date];
  return 'from' in cause ? [cause.from, cause.to] : [];
}

/** The spans whose changes are named: the next 14 days, and those from the week that a cause is about. */
export function spansAtStake(today: LocalDate, causes: Cause[]): [LocalDate, LocalDate][] {
  const mondays = causes.flatMap(datesOf).map(mondayOf);
  const starts = [today, ...mondays.filter((monday) => monday > today)];
  return starts.map((start) => [start, plusDays(start, EFFECT_DAYS - 1)]);
}

function summariser(workouts: PlanWorkout[]): (date: LocalDate) => DaySummary | null {
  const standing = workouts.filter(({ isSkipped, status }) => !isSkipped || status === 'done');
  const byDate = groupBy(standing, ({ date }) => date);
  return (date) => {
    const day = byDate[date]?.toSorted((a, b) => a.title.localeCompare(b.title));
    if (!day) return null;
    return {
      // One of a day's workouts may take the time that another gives up.
      title: day
        .map(({ title, plannedSec }) =>
          day.length > 1 ? `${title} (${minutesText(plannedSec / 60)})` : title,
        )
        .join(' and '),
      sec: sumBy(day, ({ plannedSec }) => plannedSec),
      zone: day[0].zone,
      isHard: isHardDay(day),
    };
  };
}

function effectsOf({ today, news, events, workouts: stored }: Replanning, workouts: PlanWorkout[]): Effect[] {
  const causes = news.map(({ cause }) => cause);
  const dates = [...new Set(spansAtStake(today, causes).flatMap((span) => datesThrough(...span)))].sort();
  const [before, after] = [stored, workouts].map(summariser);
  return dates
    .map((date) => ({ date, before: before(date), after: after(date), isOutdated: false }))
    .filter((effect) => !isEqual(effect.before, effect.after))
    .map((effect) => {
      const event = events.find(({ date }) => date === effect.date);
      return event ? { ...effect, eventName: event.name } : effect;
    });
}

function missedCauses({ changes, today }: Replanning, { workouts, owed }: Result): Cause[] {
  const isLogged = ({ id, date }: PlanWorkout): boolean =>
    changes.some(({ cause }) => cause.kind === 'missed' && cause.workoutId === id && cause.date === date);
  return workouts
    .filter(({ status, date }) => status === 'missed' && daysBetween(date, today) <= MAKE_UP_DAYS)
    .filter((workout) => owed.some(({ id }) => id === workout.id) && !isLogged(workout))
    .map(({ id, title, date }) => ({ kind: 'missed', workoutId: id, title, date }));
}

/** Whether `later` says the same thing anew, or takes it back. */
function replaces(later: Cause, cause: Cause): boolean {
  if (isChoice(later) && isChoice(cause)) {
    const isSameMatter =
      later.kind === cause.kind ||
      (later.kind === 'move' && cause.kind === 'skip') ||
      (later.kind === 'swap' && ['resize', 'ease'].includes(cause.kind));
    return later.original.id === cause.original.id && isSameMatter;
  }
  if (later.kind === 'day' && cause.kind === 'day') return later.date === cause.date;
  if (later.kind === 'event' && cause.kind === 'event') return later.eventId === cause.eventId;
  if (later.kind === 'rides' && cause.kind === 'rides')
    return later.from === cause.from && later.to === cause.to;
  if (later.kind === 'coaching' && cause.kind === 'coaching')
    return cause.change === 'persona'
      ? later.personaId !== cause.personaId
      : !isEqual(later.goal, cause.goal);
  if (later.kind === 'rating' && cause.kind === 'rating') return later.rideName === cause.rideName;
  if ('timeOffId' in later && 'timeOffId' in cause && later.kind !== cause.kind)
    return later.reason === cause.reason && later.from <= cause.to && cause.from <= later.to;
  return (
    later.kind === cause.kind &&
    ['availability', 'profile', 'history', 'restart', 'new_day'].includes(cause.kind)
  );
}

function hasNoRide({ ridden }: Replanning, { from, to }: CauseOf<'rides'>): boolean {
  return ![...ridden.keys()].some((date) => from <= date && date <= to);
}

/** With what only the replan can tell. */
function explainedCause(state: Replanning, cause: Cause, { isForSafety }: Result): Cause {
  if (cause.kind === 'rides') return { ...cause, isForSafety, areGone: hasNoRide(state, cause) };
  return cause.kind === 'new_day' ? { ...cause, isForSafety } : cause;
}

type Standing = Partial<Pick<Change, 'makeUp' | 'lastDay' | 'undoUntil' | 'isSuperseded'>>;

function standingOf(state: Replanning, { workouts, owed }: Result, change: Change): Standing {
  const { cause, madeOn } = change;
  const makeUpOf = (id: string): Change['makeUp'] =>
    workouts.find(({ makeUpFor }) => makeUpFor === id)?.date ??
    (owed.some((lost) => lost.id === id) ? 'none' : null);

  if (isChoice(cause)) {
    const { id } = cause.original;
    const workout = workouts.find((each) => each.id === id);
    const related = state.changes.flatMap((other) =>
      isChoice(other.cause) && other.cause.original.id === id ? [other.madeOn, ...datesOf(other.cause)] : [],
    );
    const lastDay = latestOf(...related);
    return {
      lastDay,
      undoUntil: undoUntilOf(state, { ...change, cause }, workout ?? { id, date: cause.date }),
      makeUp: cause.kind === 'skip' || cause.kind === 'ease' ? makeUpOf(id) : null,
      isSuperseded: workout
        ? cause.kind === 'skip' && workout.status === 'done'
        : lastDay >= state.today || change.isSuperseded,
    };
  }
  switch (cause.kind) {
    case 'missed': {
      const workout = workouts.find(({ id }) => id === cause.workoutId);
      const makeUp = workouts.find(({ makeUpFor }) => makeUpFor === cause.workoutId);
      return {
        lastDay: cause.date,
        makeUp: makeUpOf(cause.workoutId),
        undoUntil: makeUp?.status === 'planned' && !makeUp.original ? makeUp.date : null,
        isSuperseded:
          workout?.status !== 'missed' || workout.date !== cause.date || !makeUpOf(cause.workoutId),
      };
    }
    case 'rides':
      return { isSuperseded: hasNoRide(state, cause) !== !!cause.areGone };
    case 'day':
      return { undoUntil: cause.date };
    case 'recovery_week':
      return { undoUntil: cause.to };
    case 'time_off':
    case 'time_off_ended':
      return { lastDay: null, undoUntil: latestOf(cause.to, madeOn) };
    case 'availability':
      return { undoUntil: plusDays(madeOn, EFFECT_DAYS) };
    case 'targets':
      return { lastDay: null, undoUntil: plusDays(madeOn, UNDO_TARGETS_DAYS) };
    case 'thresholds':
      // A change of sensor has an entry of its own.
      return { lastDay: null, isSuperseded: basisFor(cause.before) !== basisFor(cause.after) };
    case 'raise_held': {
      const isSuperseded = change.isSuperseded || state.today > state.plan.end;
      return { isSuperseded, ...(!isSuperseded && { lastDay: null }) };
    }
    default:
      return {};
  }
}

/** Each rule that the news has broken, once. */
function newWarnings({ outlook }: Replanning, warnings: Violation[]): Violation[] {
  const isOld = ({ rule, to }: Violation): boolean =>
    !!outlook?.warnings.some((old) => old.rule === rule && old.to === to);
  const fresh = warnings.filter((warning) => !isOld(warning));
  return uniqBy(fresh, ({ rule }) => rule).slice(0, MOST_WARNINGS);
}

function isWorthAnEntry({ cause, effects }: Change): boolean {
  if (cause.kind === 'undo' || (cause.kind === 'coaching' && cause.change === 'first')) return false;
  return effects.length > 0 || !QUIET.includes(cause.kind);
}

/** Gives the news its effects, and brings every entry up to date. */
export function logChanges(given: Replanning, result: Result): Change[] {
  const { news, today } = given;
  const missed = missedCauses(given, result).map((cause) => newChange(given.newId(), today, cause));
  const claim = ({ cause }: Change): number =>
    QUIET.indexOf(cause.kind) + (cause.kind === 'raise_held' && cause.because !== 'untested' ? 10 : 0);
  const [main] = [...news, ...missed].toSorted((a, b) => claim(a) - claim(b));
  const isFirstPlan = given.memory.plannedOn === null;
  const explained = main &&
    !isFirstPlan && {
      cause: explainedCause(given, main.cause, result),
      effects: effectsOf(given, result.workouts),
      warnings: newWarnings(given, result.warnings),
    };

  const changes = [...given.changes, ...missed]
    .map((change) => (change.id === main?.id ? { ...change, ...explained } : change))
    .filter(isWorthAnEntry);
  const state = { ...given, changes };
  const summaryOn = summariser(result.workouts);
  const firstKnown = plusDays(today, -MAKE_UP_DAYS);

  return changes.map((change, place) => {
    const { cause, madeOn } = change;
    const effects = change.effects.map((effect) =>
      effect.date < firstKnown
        ? effect
        : { ...effect, isOutdated: !isEqual(effect.after, summaryOn(effect.date)) },
    );
    const standing = standingOf(state, result, change);
    const isSuperseded =
      !!standing.isSuperseded ||
      changes.slice(place + 1).some((later) => !later.isUndone && replaces(later.cause, cause)) ||
      (QUIET.includes(cause.kind) && effects.every(({ isOutdated }) => isOutdated)) ||
      (cause.kind === 'time_off_ended' &&
        !inForce(changes, 'time_off').some((booked) => replaces(cause, booked.cause)));
    return { ...change, lastDay: latestOf(madeOn, ...datesOf(cause)), ...standing, effects, isSuperseded };
  });
}
