import { datesThrough, daysBetween, type LocalDate, plusDays } from '../calendar';
import { correctedFitness, DAYS_BEFORE_ADVICE, type Fitness, loadSeries, NO_FITNESS } from '../load/fitness';
import type { PlanState } from './plan-state';
import { isPlanned } from './plan-workouts';

/** Older rides have less than a thousandth of a say in today's fitness. */
export const LOAD_MEMORY_DAYS = 370;
// A few stray files, or rides from before a long silence, don't show how fit a rider is.
const FEWEST_RIDE_DAYS = 4;
const LONGEST_SILENCE_DAYS = 90;

/** Each day's load: what was ridden, what was done with nothing to measure it, and what is still planned. */
export function expectedTss({ riddenTss, rides, workouts }: PlanState): Map<LocalDate, number> {
  const measured = new Set(rides.filter(({ tss }) => tss > 0).map(({ workoutId }) => workoutId));
  const load = new Map(riddenTss);
  for (const workout of workouts) {
    const counts = isPlanned(workout) || (workout.status === 'done' && !measured.has(workout.id));
    if (counts) load.set(workout.date, (load.get(workout.date) ?? 0) + workout.plannedTss);
  }
  return load;
}

/** Takes the fitness of the morning of `from` to the morning of `to`. */
export function carryFitness(state: PlanState, fitness: Fitness, from: LocalDate, to: LocalDate): Fitness {
  const load = expectedTss(state);
  const days = loadSeries(fitness, datesThrough(from, plusDays(to, -1)), (date) => load.get(date) ?? 0);
  const { ctl, atl } = days.at(-1) ?? fitness;
  return { ctl, atl };
}

/** This morning's fitness if the plan's starting point was right. */
export function assumedFitness(state: PlanState): Fitness {
  const { assumed } = state.season;
  return carryFitness(state, assumed, assumed.date, state.today);
}

/** This morning's corrected fitness, or null while the rides are too few to tell. */
export function measuredFitness(state: PlanState): Fitness | null {
  const { riddenTss, today } = state;
  const rideDates = [...riddenTss].flatMap(([date, tss]) => (tss > 0 && date < today ? date : []));
  let first = today;
  let rideDays = 0;
  for (const date of rideDates.sort().reverse()) {
    if (daysBetween(date, first) > LONGEST_SILENCE_DAYS) break;
    first = date;
    rideDays++;
  }
  const days = daysBetween(first, today);
  if (days < DAYS_BEFORE_ADVICE || rideDays < FEWEST_RIDE_DAYS) return null;
  return correctedFitness(carryFitness(state, NO_FITNESS, first, today), days);
}

export function isFarFrom(ctl: number, otherCtl: number): boolean {
  return Math.abs(ctl - otherCtl) > Math.max(5, 0.15 * otherCtl);
}

export interface FitnessPicture {
  /** This morning's fitness, as the plan in force is judged by it. */
  fitness: Fitness;
  /** A very different CTL that rides from before the plan show. It waits for the rider to accept a rebuild. */
  importedCtl: number | null;
}

export function fitnessPicture(state: PlanState): FitnessPicture {
  const assumed = assumedFitness(state);
  const measured = measuredFitness(state);
  const hasEarlierRides = [...state.riddenTss.keys()].some((date) => date < state.season.assumed.date);
  return measured && hasEarlierRides && isFarFrom(measured.ctl, assumed.ctl)
    ? { fitness: assumed, importedCtl: measured.ctl }
    : { fitness: measured ?? assumed, importedCtl: null };
}
