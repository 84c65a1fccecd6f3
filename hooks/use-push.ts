import { skipToken, useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { use, useEffect } from 'react';

import { api } from '@/lib/backend/api';
import type { PushToken } from '@/lib/push/push';
import { ServicesContext } from '@/lib/services';

import { useProfile } from './use-account';
import { useServerFeatures } from './use-server-features';

/** Its data is null while the device withholds permission. */
function usePushToken(): UseQueryResult<PushToken | null> {
  const { push } = use(ServicesContext);
  return useQuery({ queryKey: ['pushToken'], queryFn: push ? () => push.getToken() : skipToken });
}

/** `off` is a server with no gateway, `unsupported` a browser, and `failed` a phone that could get no token. */
export type PushState = 'off' | 'unsupported' | 'failed' | 'blocked' | 'allowed';

export function usePushState(): PushState {
  const { push } = use(ServicesContext);
  const { data, isError } = usePushToken();
  if (!useServerFeatures().hasPush) return 'off';
  if (!push) return 'unsupported';
  if (isError) return 'failed';
  return data === null ? 'blocked' : 'allowed';
}

/** Asks for permission once notifications are wanted, and tells the server this device's token. */
export function usePushRegistration(): void {
  const { push } = use(ServicesContext);
  const { notificationsOn } = useProfile();
  const { hasPush } = useServerFeatures();
  const shouldAsk = usePathname() !== '/onboarding' && hasPush && notificationsOn;
  const { data: token, refetch } = usePushToken();
  const { mutate: saveToken } = useMutation({
    mutationFn: (body: PushToken) => api('savePushToken', { body }),
    networkMode: 'online',
    retry: 3,
  });

  useEffect(() => {
    if (push && shouldAsk) void Promise.allSettled([push.requestPermission()]).then(() => refetch());
  }, [push, shouldAsk, refetch]);

  useEffect(() => {
    if (token) saveToken(token);
  }, [token, saveToken]);
}

/** A push means that a ride has arrived, and tapping it opens that ride. */
export function usePushEvents(openRide: (id: string) => void): void {
  const { push } = use(ServicesContext);
  const client = useQueryClient();
  useEffect(
    () =>
      push?.onReceive(({ rideId, wasTapped }) => {
        void client.invalidateQueries();
        if (wasTapped && rideId) openRide(rideId);
      }),
    [push, client, openRide],
  );
}
