import { useSyncExternalStore } from 'react';

import { daysBetween, type LocalDate, plusDays, toLocalDate } from '@/domain/calendar';

import { useAccount, useAccountQuery } from './use-account';
import { useIsOnline } from './use-is-online';

function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

export function useDeviceDate(): LocalDate {
  return useSyncExternalStore(everyMinute, () => toLocalDate(new Date()));
}

/** Today by the server's clock. Offline, the device counts the days since the server last said. */
export function useCurrentDate(): LocalDate {
  const { today } = useAccount();
  const heardOn = toLocalDate(new Date(useAccountQuery().dataUpdatedAt));
  const deviceDate = useDeviceDate();
  return useIsOnline() ? today : plusDays(today, Math.max(0, daysBetween(heardOn, deviceDate)));
}
