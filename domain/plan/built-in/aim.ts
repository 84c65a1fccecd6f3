import type { EventType, Focus, Goal } from '@/domain/rider';

/** What a goal asks of training, without its name or date. */
export type Aim = Focus | EventType;

export function aimOf(goal: Goal): Aim {
  return goal.kind === 'focus' ? goal.focus : goal.eventType;
}

export function isLongRideKey(goal: Goal): boolean {
  return goal.kind === 'event' || goal.focus === 'endurance';
}

export function buildsToDistance(goal: Goal): boolean {
  return aimOf(goal) === 'gran_fondo' || aimOf(goal) === 'sportive';
}
