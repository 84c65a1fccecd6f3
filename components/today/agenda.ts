import type { LocalDate } from '@/domain/calendar';
import type { ShownWorkout } from '@/lib/offline/workout-action';

export interface Agenda {
  workouts: ShownWorkout[];
  /** The next one to ride, once nothing is left for today. */
  next: ShownWorkout | undefined;
  /** Moved off today by an action that is still to be sent. */
  movedAway: ShownWorkout[];
}

export function agendaFor(date: LocalDate, known: ShownWorkout[]): Agenda {
  const [first] = known
    .filter((workout) => workout.status === 'planned' && workout.date >= date)
    .sort((a, b) => a.date.localeCompare(b.date));
  return {
    workouts: known.filter((workout) => workout.date === date),
    next: first?.date === date ? undefined : first,
    movedAway: known.filter(
      (workout) => workout !== first && workout.isPending && workout.movedFrom === date,
    ),
  };
}
