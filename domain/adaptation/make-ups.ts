import { datesThrough, type LocalDate, mondayOf, plusDays } from '../calendar';
import { timeOffOn } from '../plan/safety/day-rules';
import { firstUnriddenDay } from './brief';
import { changeWorkouts, logChange } from './change-log';
import type { PlanState, PlanWorkout } from './plan-state';
import { applyEdit, findWorkout, newWorkout, trainingDayOn, workoutsOn } from './plan-workouts';
import { safetyCheck } from './safety-check';
import { isLost } from './statuses';
import { nearDayName, restLine, workoutLine } from './wording';

const MAKE_UP_WITHIN_DAYS = 7;
const QUIET_DAYS_BEFORE_EVENT = 2;
/** How long the fatigue of one added workout can tip a later day over a limit. */
const FATIGUE_REACH_DAYS = 14;

function withdraw(state: PlanState, makeUp: PlanWorkout): PlanState {
  const original = findWorkout(state, makeUp.makeUpFor);
  if (!original || isLost(original) || makeUp.status === 'done') return state;
  const standing = original.status === 'done' ? 'was done after all' : 'is back in the plan';
  return logChange(applyEdit(state, { before: [makeUp], after: [] }), 'coach', {
    title: `Make-up for ${original.title} withdrawn`,
    cause: `The workout of ${nearDayName(original.date, state.today)} ${standing}, so there is nothing to make up.`,
    before: workoutLine(makeUp),
    after: restLine(makeUp.date),
  });
}

export function withdrawMakeUps(state: PlanState): PlanState {
  return state.workouts.filter(({ makeUpFor }) => makeUpFor !== null).reduce(withdraw, state);
}

function isFree(state: PlanState, lost: PlanWorkout, date: LocalDate): boolean {
  const { availability, season, memory, timeOff } = state;
  const day = trainingDayOn(availability, date);
  const lastDay =
    season.goal.kind === 'event' ? plusDays(season.end, -QUIET_DAYS_BEFORE_EVENT - 1) : season.end;
  return (
    date >= firstUnriddenDay(state) &&
    date <= lastDay &&
    day !== undefined &&
    day.minutes * 60 >= lost.plannedSec &&
    workoutsOn(state, date).length === 0 &&
    !memory.uneased.some((dropped) => dropped.date === date) &&
    !timeOff.some(({ kind, from, to }) => kind === 'ill' && from <= date && to >= lost.date)
  );
}

function findMakeUp(state: PlanState, lost: PlanWorkout): PlanWorkout | undefined {
  return datesThrough(plusDays(lost.date, 1), plusDays(lost.date, MAKE_UP_WITHIN_DAYS))
    .filter((date) => isFree(state, lost, date))
    .map((date) => ({ ...newWorkout(state, { ...lost, date }), makeUpFor: lost.id, movedFrom: lost.date }))
    .find((makeUp) => {
      const check = safetyCheck(state, plusDays(makeUp.date, FATIGUE_REACH_DAYS));
      return check(applyEdit(state, { before: [], after: [makeUp] })).every(
        ({ date }) => date < mondayOf(makeUp.date),
      );
    });
}

function decide(undecided: PlanState, lost: PlanWorkout): PlanState {
  const state = applyEdit(undecided, { before: [lost], after: [{ ...lost, isMakeUpDecided: true }] });
  const { today, timeOff } = state;
  if (plusDays(lost.date, MAKE_UP_WITHIN_DAYS) < today || timeOffOn(timeOff, lost.date)) return state;

  const loss =
    lost.status === 'missed'
      ? `You missed this key workout on ${nearDayName(lost.date, today)}.`
      : 'You skipped this key workout.';
  const makeUp = findMakeUp(state, lost);
  if (!makeUp) {
    const hint = lost.status === 'missed' ? ' You can still reschedule it yourself.' : '';
    return logChange(state, 'coach', {
      title: `${lost.title} won't be made up`,
      cause: `${loss} No free riding day in the next week can take it safely, so the plan carries on without it.${hint}`,
      before: workoutLine(lost),
      after: 'No make-up',
    });
  }
  const day = nearDayName(makeUp.date, today);
  const words = {
    title: `${lost.title} moved to ${day}`,
    cause: `${loss} ${day} is your next free riding day.`,
    before: workoutLine(lost),
    after: workoutLine(makeUp),
  };
  return changeWorkouts(state, 'coach', words, { before: [], after: [makeUp] });
}

function awaitsMakeUp(workout: PlanWorkout): boolean {
  const { isKey, isMakeUpDecided, makeUpFor, family } = workout;
  return isKey && isLost(workout) && !isMakeUpDecided && makeUpFor === null && family !== 'group_ride';
}

export function placeMakeUps(state: PlanState): PlanState {
  return state.workouts.filter(awaitsMakeUp).reduce(decide, state);
}

/** Points each lost workout at its make-up, wherever that has gone since. */
export function linkMakeUps(state: PlanState): PlanState {
  const makeUpDates = new Map(state.workouts.map(({ makeUpFor, date }) => [makeUpFor, date]));
  const workouts = state.workouts.map((workout) => {
    const madeUpOn = makeUpDates.get(workout.id) ?? null;
    return madeUpOn === workout.madeUpOn ? workout : { ...workout, madeUpOn };
  });
  return { ...state, workouts };
}
