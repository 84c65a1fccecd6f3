import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAccount, useAccountQuery } from './use-account';
import { useDeviceDate } from './use-current-date';

/** Asks for the date and the subscription on each new screen and at midnight. A new day refreshes everything. */
export function useFreshAccount(): void {
  const client = useQueryClient();
  const { refetch } = useAccountQuery();
  const { today } = useAccount();
  const pathname = usePathname();
  const deviceDate = useDeviceDate();

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch, pathname, deviceDate]);

  useEffect(() => {
    void client.invalidateQueries({}, { cancelRefetch: false });
  }, [client, today]);
}
