import type { LocalDate } from '@/domain/calendar';

import type { QueuedAction } from './action';
import { reschedule, skip, swap } from './workout-action';

/** What version 1.0 queued. A device can hold these for as long as it stays offline. */
type FirstFormat = Pick<QueuedAction, 'actionId' | 'place' | 'riderId'> & {
  workoutId: string;
  workoutTitle: string;
} & (
    | { kind: 'skip'; reason: string | null }
    | { kind: 'swap'; alternative: { id: string; title: string } }
    | { kind: 'reschedule'; date: LocalDate }
  );

function upgrade(old: FirstFormat): QueuedAction {
  const stamp = { actionId: old.actionId, place: old.place, riderId: old.riderId };
  const workout = { id: old.workoutId, title: old.workoutTitle };
  switch (old.kind) {
    case 'skip':
      return { ...skip(workout, old.reason), ...stamp };
    case 'swap':
      // Its steps were stored without their roles, so only the title is shown until it is sent.
      return { ...swap(workout, { id: old.alternative.id, title: old.alternative.title }), ...stamp };
    case 'reschedule':
      return { ...reschedule(workout, old.date), ...stamp };
  }
}

export function readStoredAction(json: string): QueuedAction {
  const stored: QueuedAction | FirstFormat = JSON.parse(json);
  return 'route' in stored ? stored : upgrade(stored);
}
