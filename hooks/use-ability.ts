import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ReplyOf } from '@/contract/routes';
import { api } from '@/lib/backend/api';
import { apiQuery } from '@/lib/backend/api-query';
import { showFailure } from '@/lib/toast';

import { useScreenQuery } from './use-api';

export function useAbility(): UseQueryResult<ReplyOf<'getAbility'>> {
  return useScreenQuery(apiQuery('getAbility'));
}

export function useRideEffect(id: string): UseQueryResult<ReplyOf<'getRideEffect'>> {
  return useScreenQuery(apiQuery('getRideEffect', { params: { id } }));
}

export function useReview(): UseQueryResult<ReplyOf<'getReview'>> {
  return useScreenQuery(apiQuery('getReview'));
}

/** The hour is null when the reminder is off, and undefined until it is known. A change shows at once. */
export function useReminder(): [hour: number | null | undefined, setHour: (hour: number | null) => void] {
  const client = useQueryClient();
  const query = apiQuery('getReminder');
  const saved = useScreenQuery(query).data;
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (hour: number | null) => api('setReminder', { body: { hour } }),
    // Quick taps are sent one after another, so the last one stands.
    scope: { id: 'reminder' },
    onSuccess: (_, hour) => client.setQueryData(query.queryKey, { hour }),
    onError: showFailure,
  });
  return [isPending ? variables : saved?.hour, mutate];
}
