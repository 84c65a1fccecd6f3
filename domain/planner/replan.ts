// The only way that the coach's workouts come to exist or change. The rider states facts, and this fills in the days
// around them. Call `takeIn` first, since the rider model needs the factor that it settles.
import { groupBy, pick, pickBy } from 'es-toolkit';

import type { Ability } from '../ability/ability';
import { daysBetween, type LocalDate } from '../calendar';
import { findViolations, type Violation } from '../plan/safety';
import { isIntervalFamily } from '../workouts/interval-families';
import { leastMinutes } from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { annotate } from './annotate';
import { logChanges } from './change-log';
import { type Day, layFacts, type Planning, project, setSession } from './days';
import { type Draft, draftedFor, readDraft, writeDraft } from './draft';
import { makeSafe } from './ease';
import { layOutWeeks } from './layout';
import { owedWorkouts, placeMakeUps, unplacedMakeUps } from './make-ups';
import { proposals } from './offers';
import { outlineSeason, TAPER_DAYS } from './outline';
import { advance, askedOf, copyOf, freshRecipe, type Progression, startingProgression } from './progression';
import type { Outlook, PlanState, Replanning } from './state';
import { placeTests } from './test-days';
import { hoursAdvice, tradeOffsOf } from './trade-offs';
import { fitVolume } from './volume';

export interface Replanned extends PlanState {
  outlook: Outlook;
  /** By date, the rules for which a drafted workout had to be eased. */
  eased: Map<LocalDate, Violation[]>;
}

/** The stretches that are sized together: each week from today on, and an event's last fortnight as one. */
function windowsOf({ days, todayIndex, state }: Planning): Day[][] {
  const { goal, end } = state.plan;
  const endIndex = daysBetween(days[0].date, end);
  const isNearEvent = (index: number): boolean => goal.kind === 'event' && index >= endIndex - 2 * TAPER_DAYS;
  const coming = days.slice(todayIndex, Math.max(0, endIndex + 1));
  return Object.values(
    groupBy(coming, ({ index }) => (isNearEvent(index) ? days.length : Math.floor(index / 7))),
  );
}

/** Takes what was written for the day, or else writes it. A new level changes a workout's efforts, not its length. */
function fillSlot(planning: Planning, draft: Draft, day: Day, progression: Progression): void {
  if (!day.slot) return;
  day.asked = askedOf(planning, day, progression);
  const { entry, suits } = draftedFor(planning, draft, day) ?? {};
  day.drafted = entry;
  if (entry && suits) return setSession(planning, day, entry.recipe);

  const recipe = freshRecipe(planning, day, day.slot, progression);
  const least = isIntervalFamily(recipe.family) ? roundMinutes(leastMinutes(recipe), Math.ceil) : 0;
  const minutes = Math.min(recipe.minutes, Math.max(entry?.recipe?.minutes ?? Infinity, least));
  setSession(planning, day, { ...recipe, minutes });
}

/** A replan that can be paused between its weeks, so that a server can answer others meanwhile. */
export function* replanInSteps(state: Replanning, ability: Ability): Generator<void, Replanned> {
  const { today, plan, memory } = state;
  const planning = layFacts(state);
  const { days, todayIndex, limits } = planning;
  const outline = outlineSeason(planning);
  layOutWeeks(planning);
  const draft = readDraft(state);
  placeTests(planning, draft);

  const owed = owedWorkouts(planning);
  const first = startingProgression(planning, ability);
  const progression = copyOf(first);
  // Until a day is written, the rules take it to be as hard as it is meant to be.
  for (const day of days) day.isHard ||= day.slot?.mayBeHard && day.stage !== 'basics';

  for (const window of windowsOf(planning)) {
    yield;
    const unfitted = copyOf(progression);
    for (const day of window) {
      day.isHard = state.ridden.get(day.date)?.isHard;
      fillSlot(planning, draft, day, unfitted);
      advance(unfitted, day);
      // The long ride grows from week to week, not within one.
      unfitted.reachMinutes = progression.reachMinutes;
    }
    fitVolume(planning, window);
    placeMakeUps(planning, window, owed, draft);
    const editable = window.filter(({ isLocked, makesUp }) => !isLocked && !makesUp);
    makeSafe(planning, window, editable);
    // Easing the key workouts may have made room.
    placeMakeUps(planning, window, owed, draft);
    for (const day of window) {
      day.asked = askedOf(planning, day, progression);
      advance(progression, day);
    }
  }

  const span: [number, number] = [todayIndex, days.length - 1];
  project(days, span);
  const own = days.filter(({ fixed }) => fixed.some(({ status }) => status === 'planned'));
  const isRiders = ({ from, to }: Violation): boolean => own.some(({ date }) => from <= date && date <= to);
  const warnings = own.length === 0 ? [] : findViolations(days, span, limits).filter(isRiders);
  yield;
  const workouts = annotate(planning);
  yield;
  const easedDays = days.filter(({ drafted, easedFor }) => drafted && easedFor.length > 0);
  const eased = new Map(easedDays.map(({ date, easedFor }) => [date, easedFor]));
  const { news, ...unchanged } = state;
  const next: PlanState = {
    ...unchanged,
    plan: { ...plan, outline },
    workouts,
    changes: logChanges(state, { workouts, owed, warnings, isForSafety: eased.size > 0 }),
    memory: {
      ...memory,
      ...writeDraft(planning, draft, unplacedMakeUps(planning, owed)),
      plannedOn: today,
      legs: pickBy(memory.legs, (_, date) => daysBetween(date, today) < 7) as typeof memory.legs,
    },
  };

  const { ctl, atl } = days[todayIndex - 1];
  const coming = days.slice(todayIndex).filter(({ date }) => date <= plan.end);
  return {
    ...next,
    outlook: {
      projection: { ctl, atl, date: today, tss: coming.map(({ tss }) => Math.round(tss)) },
      factor: planning.calibration.factor,
      next: first.next,
      warnings,
      tradeOffs: tradeOffsOf(planning),
      offers: proposals(next, hoursAdvice(planning)).map((offer) => pick(offer, ['kind', 'title', 'reason'])),
    },
    eased,
  };
}

export function replan(state: Replanning, ability: Ability): Replanned {
  const steps = replanInSteps(state, ability);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
