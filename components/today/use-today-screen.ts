import type { UseQueryResult } from '@tanstack/react-query';

import type { Today } from '@/contract/today';
import type { LocalDate } from '@/domain/calendar';
import { useAccount } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { usePlan } from '@/hooks/use-plan';
import { useToday } from '@/hooks/use-today';
import { useQueuedActions } from '@/lib/offline/action-queue';
import { withQueuedActions } from '@/lib/offline/workout-action';

import { type Agenda, agendaFor } from './agenda';

export function useTodayScreen(): { query: UseQueryResult<Today>; date: LocalDate; agenda: Agenda } {
  const query = useToday();
  const date = useCurrentDate();
  const queue = useQueuedActions(useAccount().id);
  const plan = usePlan().data;
  const today = query.data;

  // The reply knows nothing of a workout moved here offline, nor of a day that has begun since. The plan does.
  if (plan && (queue.length > 0 || today?.date !== date))
    return { query, date, agenda: agendaFor(date, plan.workouts) };

  const listed = today?.workouts.concat(today.nextWorkout ?? []) ?? [];
  const known = listed.map((workout) => withQueuedActions(workout, queue));
  return { query, date, agenda: agendaFor(date, known) };
}
