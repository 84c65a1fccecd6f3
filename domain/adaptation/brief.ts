import { isEqual, omit } from 'es-toolkit';

import { datesThrough, type LocalDate, plusDays } from '../calendar';
import type { PlanBrief, RiddenDay } from '../plan/coach';
import { illnesses } from '../plan/safety/illness';
import type { PlanState } from './plan-state';
import { calibrationOf, isPlanned, workoutsOn } from './plan-workouts';
import { carryFitness, expectedTss, fitnessPicture } from './planning-fitness';

const RECENT_DAYS = 28;

/** Today, until the rider has trained. */
export function firstUnriddenDay(state: PlanState): LocalDate {
  const { today, riddenTss } = state;
  const hasTrained = riddenTss.has(today) || workoutsOn(state, today).some(({ status }) => status === 'done');
  return hasTrained ? plusDays(today, 1) : today;
}

/** A rewritten plan takes in today only if today's workout is still planned, or the day is still empty. */
export function firstDayToRewrite(state: PlanState): LocalDate {
  const todays = workoutsOn(state, state.today);
  if (todays.length === 0) return firstUnriddenDay(state);
  return todays.every(isPlanned) ? state.today : plusDays(state.today, 1);
}

function recentDays(state: PlanState, from: LocalDate): RiddenDay[] {
  // The way back from an illness is measured against the weeks before it.
  const illness = illnesses(state.timeOff).find(
    (ill) => ill.from < from && (ill.lightThrough ?? ill.to) >= from,
  );
  const load = expectedTss(state);
  return datesThrough(plusDays(illness?.from ?? from, -RECENT_DAYS), plusDays(from, -1))
    .filter((date) => load.has(date))
    .map((date) => ({
      date,
      tss: load.get(date) ?? 0,
      workouts: workoutsOn(state, date).filter((workout) => isPlanned(workout) || workout.status === 'done'),
    }));
}

/** What a coach or the validator needs for the days from `from` on. Workouts planned before it count as ridden. */
export function briefFrom(state: PlanState, from: LocalDate): PlanBrief {
  const { level, availability, timeOff, season, today } = state;
  return {
    level,
    personaId: season.personaId,
    goal: season.goal,
    availability,
    timeOff,
    calibration: calibrationOf(state),
    start: season.goalStart,
    end: season.end,
    from,
    fitness: carryFitness(state, fitnessPicture(state).fitness, today, from),
    recentDays: recentDays(state, from),
  };
}

/** True where only riding separates two briefs. A draft for one can then be eased to fit the other. */
export function isSameRequest(brief: PlanBrief, other: PlanBrief): boolean {
  const riding = ['fitness', 'recentDays'] as const;
  return isEqual(omit(brief, riding), omit(other, riding));
}
