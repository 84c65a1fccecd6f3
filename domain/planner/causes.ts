// The first half of a replan: take in what has happened, and add what the coach notices by itself.
import { isEqual, uniq } from 'es-toolkit';

import {
  datesThrough,
  daysBetween,
  earliestOf,
  latestOf,
  type LocalDate,
  mondayOf,
  plusDays,
} from '../calendar';
import { DAYS_BEFORE_ADVICE } from '../load/fitness';
import { type Cause, type CauseOf, inForce, newChange } from '../plan/changes';
import { estimateFitness } from '../plan/estimates';
import { planEnd } from '../plan/season';
import { loadBasisFor } from '../plan/targets';
import { type Goal, RANGES } from '../rider';
import { followScores, hastyRaise, recentRides, SCORES_TO_ACT } from './adaptation';
import { fixedWorkouts, withCurrentStatuses } from './choices';
import { measuredFitness, morningFitness } from './fitness';
import { LONG_BREAK_DAYS } from './outline';
import type { Plan, PlanState, Replanning } from './state';
import { timeOffOf } from './time-off';

/** Older rides rebuild the plan when they move fitness by more than this. */
const NOTABLE_CTL = 2;

function withCause(state: Replanning, cause: Cause): Replanning {
  const change = newChange(state.newId(), state.today, cause);
  const earlier = state.changes.map((each) =>
    cause.kind === 'undo' && each.id === cause.changeId ? { ...each, isUndone: true } : each,
  );
  return { ...state, changes: [...earlier, change], news: [...state.news, change] };
}

export function lastRiddenOn(
  { ridden, workouts, plan, today }: PlanState,
  before: LocalDate = plusDays(today, 1),
): LocalDate {
  const byHand = workouts.filter(({ isDoneByHand }) => isDoneByHand).map(({ date }) => date);
  return latestOf(plan.start, ...[...ridden.keys(), ...byHand].filter((date) => date < before));
}

export function wasOffLately({ changes, today }: PlanState): boolean {
  return timeOffOf(changes).some(({ from, to }) => from <= today && daysBetween(to, today) <= 7);
}

/** After a long silence the plan restarts with a gentle week, and again each week until the rider is back. */
function noticeSilence(state: Replanning): Replanning {
  const { today } = state;
  const current = withCurrentStatuses(state);
  const wasSilentOn = (date: LocalDate): boolean =>
    daysBetween(lastRiddenOn(current, date), date) >= LONG_BREAK_DAYS;
  const last = inForce(state.changes, 'restart').at(-1);
  if (last && last.cause.to >= today)
    return wasSilentOn(last.cause.from) && last.madeOn <= today
      ? state
      : noticeSilence(withCause(state, { kind: 'undo', changeId: last.id }));
  // The ride that ended the silence may be the first that the plan hears of it.
  const from = datesThrough(plusDays(today, -6), today).findLast(wasSilentOn);
  if (!from || from <= (last?.cause.to ?? '')) return state;
  if (wasOffLately({ ...state, today: from }) || wasOffLately(state)) return state;
  return withCause(state, { kind: 'restart', from, to: plusDays(from, 6) });
}

/** Rides from before the plan replace its guess at the rider's fitness. */
function noticeHistory(state: Replanning): Replanning {
  const { plan, outlook, today } = state;
  const measured =
    inForce(state.news, 'rides').some(({ cause }) => cause.from < plan.start) && measuredFitness(state);
  if (!measured || Math.abs(measured.ctl - (outlook?.projection.ctl ?? 0)) <= NOTABLE_CTL) return state;
  const rebuilt = { ...state, plan: { ...plan, assumed: { ...measured, date: today } } };
  return withCause(rebuilt, { kind: 'history', ctl: Math.round(measured.ctl) });
}

/** An estimated fitness rests on the rider's level and on how their load is measured, so it follows them. */
function noticeProfile(state: Replanning): Replanning {
  const { plan, level, availability, thresholds, news, today } = state;
  const isEstimate = daysBetween(plan.start, today) < DAYS_BEFORE_ADVICE;
  if (inForce(news, 'profile').length === 0 || !isEstimate || measuredFitness(state)) return state;
  const assumed = { ...estimateFitness(level, availability, loadBasisFor(thresholds)), date: plan.start };
  return { ...state, plan: { ...plan, assumed } };
}

/** The raise gives its scores back, so that it waits like any other. */
function noticeRating(state: Replanning): Replanning {
  const raise = inForce(state.news, 'rating').length > 0 && hastyRaise(state, fixedWorkouts(state).workouts);
  if (!raise) return state;
  const memory = { ...state.memory, spentMs: state.memory.spentMs.slice(0, -SCORES_TO_ACT) };
  return withCause({ ...state, memory }, { kind: 'undo', changeId: raise.id });
}

function noticeScores(given: Replanning): Replanning {
  const recent = recentRides(given).map(({ startMs }) => startMs);
  // Scores earned against the old targets say nothing about the new ones.
  const isRetargeted = inForce(given.news, 'thresholds', 'targets').length > 0;
  const spend = (state: Replanning, spentMs: number[]): Replanning => ({
    ...state,
    memory: { ...state.memory, spentMs: uniq([...state.memory.spentMs, ...spentMs]).slice(-60) },
  });
  const state = isRetargeted ? spend(given, recent) : given;
  const { cause, spent = [] } = followScores(state, fixedWorkouts(state).workouts) ?? {};

  const isStillSo = (held: CauseOf<'raise_held'>): boolean =>
    cause?.kind === 'raise_held' && cause.because === held.because && cause.title === held.title;
  const changes = state.changes.map((change) =>
    change.cause.kind === 'raise_held' && !isStillSo(change.cause)
      ? { ...change, isSuperseded: true }
      : change,
  );
  const next = spend(
    { ...state, changes },
    spent.map(({ startMs }) => startMs),
  );
  const isToldAlready = inForce(changes, 'raise_held').some(({ isSuperseded }) => !isSuperseded);
  return cause && !isToldAlready ? withCause(next, cause) : next;
}

/** A threshold that is corrected that day, or taken back within a week, leaves no mark on the factor or the log. */
function asCorrection({ changes, today }: PlanState, cause: Cause): Cause[] {
  const last = inForce(changes, 'targets', 'thresholds').at(-1);
  if (cause.kind !== 'thresholds' || last?.cause.kind !== 'thresholds') return [cause];
  const undo: Cause = { kind: 'undo', changeId: last.id };
  const { before } = last.cause;
  if (isEqual(cause.after, before) && daysBetween(last.madeOn, today) < 7) return [undo];
  return last.madeOn === today ? [{ ...cause, before }, undo] : [cause];
}

export function takeIn(before: PlanState, given: Cause[]): Replanning {
  const { today, memory, plan } = before;
  const causes = given.flatMap((cause) => asCorrection(before, cause));
  const all: Cause[] = memory.plannedOn === today ? causes : [...causes, { kind: 'new_day' }];
  const state = all.reduce<Replanning>(withCause, { ...before, news: [] });
  return today > plan.end
    ? state
    : noticeScores(noticeRating(noticeSilence(noticeHistory(noticeProfile(state)))));
}

function targetOf(goal: Goal): string {
  return goal.kind === 'event' ? goal.eventDate : goal.focus;
}

/** The plan for a new goal or persona, still without its weeks. `isRunning` is false for a first plan, or after one has ended. */
export function nextPlan(
  state: PlanState,
  { goal, personaId }: Pick<Plan, 'goal' | 'personaId'>,
  isRunning: boolean,
): Plan {
  const { plan, today, level, availability, thresholds } = state;
  const goalStart =
    isRunning && targetOf(goal) === targetOf(plan.goal) ? earliestOf(plan.goalStart, today) : today;
  const earliestKept = latestOf(plan.start, plusDays(today, -RANGES.eventDaysAhead.max));
  const start = isRunning ? earliestOf(earliestKept, goalStart) : today;
  const { ctl, atl } = isRunning
    ? morningFitness(state)
    : (measuredFitness(state) ?? estimateFitness(level, availability, loadBasisFor(thresholds)));
  return {
    goal,
    personaId,
    start,
    goalStart,
    end: planEnd(goal, goalStart),
    outline: isRunning ? plan.outline.filter(({ monday }) => monday >= mondayOf(start)) : [],
    assumed: { ctl, atl, date: today },
    modelDraft: [],
    modelWroteThrough: null,
  };
}
