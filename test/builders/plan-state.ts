import { adapt } from '@/domain/adaptation/adapt';
import { briefFrom, firstUnriddenDay } from '@/domain/adaptation/brief';
import { adoptPlan, type Coaching, newPlanBrief } from '@/domain/adaptation/new-plan';
import {
  FRESH_MEMORY,
  type MatchedRide,
  type PlanState,
  type PlanWorkout,
} from '@/domain/adaptation/plan-state';
import { isPlanned, newWorkout, plannedFrom, workoutsOn } from '@/domain/adaptation/plan-workouts';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { draftPlan } from '@/domain/plan/built-in/built-in-coach';
import type { PlanBrief } from '@/domain/plan/coach';
import { findViolations } from '@/domain/plan/safety/violations';

import { buildBrief, effortSteps, seasonDay, weekOf, workoutOnDay } from './plan-brief';

export function regenerated(state: PlanState, changes: Partial<Coaching> = {}) {
  const coaching = { ...state.season, ...changes };
  return adapt(adoptPlan(state, coaching, draftPlan(newPlanBrief(state, coaching))));
}

/** A new rider's plan from the built-in coach, on its first morning. */
export function freshPlan(changes: Partial<PlanBrief> = {}) {
  const { level, goal, personaId, availability, calibration, start, end, fitness } = buildBrief(changes);
  const { factor, ...thresholds } = calibration;
  let serial = 0;
  return regenerated({
    today: start,
    level,
    thresholds,
    availability,
    timeOff: [],
    season: {
      goal,
      personaId,
      start,
      goalStart: start,
      end,
      outline: [],
      tradeOffs: [],
      assumed: { ...fitness, date: start },
      modelWroteThrough: null,
    },
    isInForce: false,
    workouts: [],
    rides: [],
    riddenTss: new Map(),
    memory: { ...FRESH_MEMORY, factor },
    changes: [],
    newId: () => `id-${++serial}`,
  });
}

/** Adds load that matches no workout. Like `withRide`, it leaves adapting to the caller. */
export function withLoad(state: PlanState, date: LocalDate, tss: number): PlanState {
  return { ...state, riddenTss: new Map(state.riddenTss).set(date, (state.riddenTss.get(date) ?? 0) + tss) };
}

export function withRide(
  state: PlanState,
  workout: PlanWorkout,
  changes: Partial<MatchedRide> = {},
): PlanState {
  const ride = {
    workoutId: workout.id,
    date: workout.date,
    startMs: Date.parse(`${workout.date}T10:00:00Z`),
    durationSec: workout.plannedSec,
    tss: workout.plannedTss,
    isHistory: false,
    score: 80,
    workDelivered: 1,
    didTheWork: true,
    impliedFtpW: null,
    ...changes,
  };
  return withLoad({ ...state, rides: [...state.rides, ride] }, ride.date, ride.tss);
}

/** Every safety rule that the rest of the plan breaks, waived or not. */
export function breaches(state: PlanState) {
  const from = firstUnriddenDay(state);
  return findViolations(briefFrom(state, from), plannedFrom(state, from));
}

export function onDay(state: PlanState, index: number) {
  return adapt({ ...state, today: seasonDay(index) });
}

/** Lives each day until the morning of day `index`. `rideOf` says how a workout goes, and null misses it. */
export function rideUntil(
  state: PlanState,
  index: number,
  rideOf: (workout: PlanWorkout) => Partial<MatchedRide> | null = () => ({}),
): PlanState {
  if (state.today >= seasonDay(index)) return state;
  const evening = workoutsOn(state, state.today)
    .filter(isPlanned)
    .reduce((day, workout) => {
      const ride = rideOf(workout);
      return ride ? adapt(withRide(day, workout, ride)) : day;
    }, state);
  return rideUntil(adapt({ ...evening, today: plusDays(state.today, 1) }), index, rideOf);
}

/** Rides the next workouts, each on its own day, and ends on the evening of the last. */
export function rideNext(state: PlanState, ...rides: Partial<MatchedRide>[]) {
  return rides.reduce((before: PlanState, ride) => {
    const [workout] = plannedFrom(before, before.today);
    return adapt(withRide({ ...before, today: workout.date }, workout, ride));
  }, state);
}

export function titlesOf({ changes }: PlanState) {
  return changes.map(({ title }) => title);
}

/** A rider who is free for an hour every day, with nothing planned but a key workout on the first Tuesday. */
export function planWithRoom(): PlanState {
  const plan = freshPlan({ availability: weekOf(60, 60, 60, 60, 60, 60, 60) });
  return { ...plan, workouts: [newWorkout(plan, workoutOnDay(1, effortSteps(3, 8, 100), { isKey: true }))] };
}
