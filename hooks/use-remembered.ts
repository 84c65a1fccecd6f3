import { skipToken, type Updater, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** State kept with the rider's cache, so that every screen shares it, it outlives a restart and it goes at sign-out. */
export function useRemembered<Value>(
  name: string,
): [Value | undefined, (value: Updater<Value | undefined, Value>) => void] {
  const client = useQueryClient();
  const { data } = useQuery<Value>({ queryKey: ['remembered', name], queryFn: skipToken });
  return [
    data,
    useCallback((value) => void client.setQueryData<Value>(['remembered', name], value), [client, name]),
  ];
}
