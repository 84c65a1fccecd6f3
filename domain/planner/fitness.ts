// The fitness that plans are built on: measured from rides once there are enough, and until then carried from an estimate.
import { sortBy } from 'es-toolkit';

import { daysBetween, earliestOf, latestOf, type LocalDate, plusDays } from '../calendar';
import {
  afterRest,
  correctedFitness,
  DAYS_BEFORE_ADVICE,
  type Fitness,
  loadAfter,
  NO_FITNESS,
} from '../load/fitness';
import { type PlanState, rideOf } from './state';

/** Older rides have less than a thousandth of a say in today's fitness. */
export const LOAD_MEMORY_DAYS = 370;
// A few stray files, or rides from before a long silence, don't show how fit a rider is.
const FEWEST_RIDE_DAYS = 4;
const LONGEST_SILENCE_DAYS = 90;

/** The load before today, oldest first. A workout done with nothing to measure it counts as planned. */
function pastLoads(state: PlanState): { date: LocalDate; tss: number }[] {
  const unmeasured = state.workouts.flatMap((workout) => {
    const ride = rideOf(state, workout);
    return (ride ? ride.tss === 0 : workout.isDoneByHand)
      ? { date: workout.date, tss: workout.plannedTss }
      : [];
  });
  const loads = [...unmeasured, ...Array.from(state.ridden, ([date, { tss }]) => ({ date, tss }))];
  return sortBy(loads, ['date']).filter(({ date, tss }) => tss > 0 && date < state.today);
}

/** Takes the fitness of the morning of `from` to this morning. Each load adds to it, and all of it fades alike. */
function carried(state: PlanState, start: Fitness, from: LocalDate): Fitness {
  const yesterday = plusDays(state.today, -1);
  const fitness = afterRest(start, Math.max(0, daysBetween(from, state.today)));
  for (const { date, tss } of pastLoads(state)) {
    if (date < from) continue;
    const { ctl, atl } = afterRest(loadAfter(NO_FITNESS, date, tss), daysBetween(date, yesterday));
    fitness.ctl += ctl;
    fitness.atl += atl;
  }
  return fitness;
}

/** The day of the first ride that counts. Null while the rides are too few to tell. */
function historyStart(state: PlanState): LocalDate | null {
  let first = state.today;
  let rideDays = 0;
  for (const { date } of pastLoads(state).reverse()) {
    if (daysBetween(date, first) > LONGEST_SILENCE_DAYS) break;
    first = date;
    rideDays++;
  }
  return daysBetween(first, state.today) < DAYS_BEFORE_ADVICE || rideDays < FEWEST_RIDE_DAYS ? null : first;
}

function measuredOn(state: PlanState, first: LocalDate, morning: LocalDate): Fitness {
  const fitness = carried({ ...state, today: morning }, NO_FITNESS, first);
  return correctedFitness(fitness, daysBetween(first, morning));
}

export function measuredFitness(state: PlanState): Fitness | null {
  const first = historyStart(state);
  return first ? measuredOn(state, first, state.today) : null;
}

/**
 * This morning's fitness, and the first day whose load it rests on. A short history is corrected for once in a plan.
 * Corrected anew each day, fitness would drift from its own projection, and keep moving workouts for no reason.
 */
export function morningFitness(state: PlanState): Fitness & { knownFrom: LocalDate } {
  const [today, { assumed }] = [state.today, state.plan];
  const first = historyStart(state);
  if (!first) return { ...carried(state, assumed, assumed.date), knownFrom: assumed.date };
  const from = earliestOf(today, latestOf(assumed.date, plusDays(first, DAYS_BEFORE_ADVICE)));
  const knownFrom = plusDays(today, -DAYS_BEFORE_ADVICE);
  return { ...carried(state, measuredOn(state, first, from), from), knownFrom };
}
