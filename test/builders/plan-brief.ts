import { plusDays } from '@/domain/calendar';
import type { PlanBrief } from '@/domain/plan/coach';
import { estimateFitness } from '@/domain/plan/estimates';
import { prescribe } from '@/domain/plan/prescribe';
import { planEnd } from '@/domain/plan/season';
import { easyStep, recoveryStep, repeated, workStep } from '@/domain/plan/sessions/steps';
import { basisFor } from '@/domain/plan/targets';
import type { Calibration, DatedWorkout, Step, WorkoutDesign } from '@/domain/plan/workout';
import type { DayAvailability, EventType, Goal } from '@/domain/rider';

/** A Monday. */
const SEASON_START = '2027-03-01';
export const BY_POWER: Calibration = { ftpW: 250, thresholdHr: 160, maxHr: 180, factor: 1 };
export const BY_HEART_RATE: Calibration = { ...BY_POWER, ftpW: null };

export function seasonDay(index: number): string {
  return plusDays(SEASON_START, index);
}

/** Minutes from Monday to Sunday; 0 is a day off. */
export function weekOf(...minutes: number[]): DayAvailability[] {
  return minutes
    .map((dayMinutes, index) => ({ weekday: (index + 1) % 7, minutes: dayMinutes, isGroupRide: false }))
    .filter((day) => day.minutes > 0);
}

export function eventOnDay(index: number, eventType: EventType = 'gran_fondo'): Goal {
  return { kind: 'event', eventName: 'Three Valleys', eventDate: seasonDay(index), eventType };
}

/** A new 12-week plan for an intermediate rider with six hours a week. */
export function buildBrief(overrides: Partial<PlanBrief> = {}): PlanBrief {
  const {
    level = 'intermediate',
    goal = { kind: 'focus', focus: 'ftp' },
    availability = weekOf(0, 60, 0, 60, 0, 60, 180),
    calibration = BY_POWER,
    start = SEASON_START,
  } = overrides;
  return {
    level,
    goal,
    availability,
    calibration,
    start,
    personaId: 'data',
    timeOff: [],
    from: start,
    end: planEnd(goal, start),
    fitness: estimateFitness(level, availability, basisFor(calibration)),
    recentDays: [],
    ...overrides,
  };
}

/** Efforts of `minutes` at `pct`, between a 10-minute warm-up and a 5-minute cool-down. */
export function effortSteps(times: number, minutes: number, pct: number, restMinutes = 5): Step[] {
  const set = repeated(times, [workStep(minutes * 60, pct)], [recoveryStep(restMinutes * 60)]);
  return [easyStep(600, 60), ...set, recoveryStep(300)];
}

export function workoutOnDay(
  index: number,
  steps: Step[],
  design: Partial<WorkoutDesign> = {},
  calibration = BY_POWER,
): DatedWorkout {
  const defaults = {
    title: 'Workout',
    family: 'threshold',
    noteTemplate: 'Hold {main}.',
    isKey: false,
  } as const;
  return prescribe({ ...defaults, steps, ...design, date: seasonDay(index) }, calibration);
}
