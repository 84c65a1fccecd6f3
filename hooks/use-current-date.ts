import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { type LocalDate, toLocalDate } from '@/domain/calendar';
import { apiQuery } from '@/lib/backend/api-query';

import { useAccount } from './use-account';
import { useIsOnline } from './use-is-online';

function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

/** The date where the device is, by the server's clock as last heard and the time that has passed since. */
export function useDeviceDate(): LocalDate {
  const client = useQueryClient();
  return useSyncExternalStore(everyMinute, () => {
    const heard = client.getQueryState(apiQuery('getAccount').queryKey);
    const aheadMs = heard?.data?.now ? Date.parse(heard.data.now) - heard.dataUpdatedAt : 0;
    return toLocalDate(new Date(Date.now() + aheadMs));
  });
}

/** Today as the server has it, or as the device does while the server is out of reach or has yet to learn the zone. */
export function useCurrentDate(): LocalDate {
  const { today, profile } = useAccount();
  const deviceDate = useDeviceDate();
  return useIsOnline() && profile ? today : deviceDate;
}
