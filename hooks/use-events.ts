import type { UseQueryResult } from '@tanstack/react-query';

import type { Debrief, RiderEvent } from '@/contract/events';
import type { LocalDate } from '@/domain/calendar';
import { apiQuery } from '@/lib/backend/api-query';

import { useScreenQuery } from './use-api';

/** One reply holds every event's page, so all of them open offline. */
export function useEvents(): UseQueryResult<RiderEvent[]> {
  return useScreenQuery({ ...apiQuery('getEvents'), select: ({ events }) => events });
}

export function useDebrief(date: LocalDate): UseQueryResult<Debrief> {
  return useScreenQuery(apiQuery('getDebrief', { params: { date } }));
}
