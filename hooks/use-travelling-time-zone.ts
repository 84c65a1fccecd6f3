import { focusManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { RETRY_MS } from '@/constants/timeouts';
import { api } from '@/lib/backend/api';
import { hasCode } from '@/lib/backend/api-error';
import { apiQuery } from '@/lib/backend/api-query';
import { deviceTimeZone } from '@/lib/device-time-zone';

/**
 * Moves the profile to the device's time zone, so that a rider's day ends where they are. It does so once for each
 * launch and each new zone, however many tries that takes. Any more, and two open devices would take turns for ever.
 */
export function useTravellingTimeZone(): void {
  const timeZone = useSyncExternalStore(focusManager.subscribe, deviceTimeZone);
  useQuery({
    queryKey: ['movedTo', timeZone],
    async queryFn({ client }) {
      const { profile } = await client.fetchQuery(apiQuery('getAccount'));
      if (timeZone === profile?.timeZone) return false;
      await api('changeProfile', { body: { timeZone } });
      void client.invalidateQueries();
      return true;
    },
    enabled: timeZone !== undefined,
    staleTime: 'static',
    gcTime: 0,
    retry: (_, error) => !hasCode(error, 'invalid_input'),
    retryDelay: RETRY_MS,
  });
}
