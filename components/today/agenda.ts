import type { EventSummary } from '@/contract/events';
import type { SetDay, TimeOffEntry } from '@/contract/plans';
import type { RideSummary } from '@/contract/rides';
import type { LocalDate } from '@/domain/calendar';
import type { ShownWorkout } from '@/lib/offline/workout-action';

/** What the rider's current day holds. Offline, that can be a later day than the server last spoke of. */
export interface Agenda {
  date: LocalDate;
  event: EventSummary | undefined;
  timeOff: TimeOffEntry | undefined;
  setDay: SetDay | undefined;
  rides: RideSummary[];
  workouts: ShownWorkout[];
  /** The next one to ride, once nothing is left for today. */
  next: ShownWorkout | undefined;
  /** Moved off today by an action that is still to be sent. */
  movedAway: ShownWorkout[];
}

export function workoutsFor(
  date: LocalDate,
  known: ShownWorkout[],
): Pick<Agenda, 'workouts' | 'next' | 'movedAway'> {
  const [first] = known
    .filter((workout) => workout.status === 'planned' && workout.date >= date)
    .sort((a, b) => a.date.localeCompare(b.date));
  return {
    workouts: known.filter((workout) => workout.date === date),
    next: first?.date === date ? undefined : first,
    movedAway: known.filter(
      (workout) =>
        workout !== first && workout.isPending && workout.movedFrom === date && workout.date > date,
    ),
  };
}
