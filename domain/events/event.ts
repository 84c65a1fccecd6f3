import type { LocalDate } from '../calendar';
import type { EventType, Goal, RaceFormat } from '../rider';

export const EVENT_PRIORITIES = ['A', 'B', 'C'] as const;
type EventPriority = (typeof EVENT_PRIORITIES)[number];
export type EventGoal = Extract<Goal, { kind: 'event' }>;

/** What a rider may enter. Both ends are allowed. */
export const EVENT_RANGES = {
  distanceM: { min: 200, max: 2_000_000 },
  climbM: { min: 0, max: 50_000 },
  minutes: { min: 1, max: 1440 },
} as const;

export interface Climb {
  startM: number;
  lengthM: number;
  gainM: number;
}

/** What the rider has told us of an event. */
export interface EventFacts {
  name: string;
  date: LocalDate;
  priority: EventPriority;
  type: EventType;
  raceFormat: RaceFormat | null;
  distanceM: number | null;
  climbM: number | null;
  /** The rider's own figure for its length, which outranks ours. */
  minutes: number | null;
  /** Empty without a course. */
  climbs: Climb[];
}

export function eventOfGoal(goal: EventGoal): Omit<EventFacts, 'minutes' | 'climbs'> {
  const { eventName, eventDate, eventType, raceFormat = null, distanceM = null, climbM = null } = goal;
  return { name: eventName, date: eventDate, priority: 'A', type: eventType, raceFormat, distanceM, climbM };
}

export function goalOfEvent({ name, date, type, raceFormat, distanceM, climbM }: EventFacts): EventGoal {
  return { kind: 'event', eventName: name, eventDate: date, eventType: type, raceFormat, distanceM, climbM };
}

/** Others set its pace, and give shelter. */
export function isBunchRace({ type, raceFormat }: Pick<EventFacts, 'type' | 'raceFormat'>): boolean {
  return type === 'race' && raceFormat !== 'time_trial' && raceFormat !== 'hill_climb';
}

export const IMPOSSIBLE_CLIMBING =
  'No road has that much climbing in that distance. Check both figures and their units.';

/** The steepest roads average under 30%, and no long course averages much over 10%. */
export function isClimbingPossible({
  distanceM,
  climbM,
}: Partial<Pick<EventFacts, 'distanceM' | 'climbM'>>): boolean {
  return (
    !distanceM ||
    !climbM ||
    climbM <= Math.min(0.3 * distanceM, 1000 + 0.1 * distanceM, EVENT_RANGES.climbM.max)
  );
}
