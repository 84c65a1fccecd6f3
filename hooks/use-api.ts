import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';

import type { ReplyOf, RouteName } from '@/contract/routes';
import { api, type InputArgs } from '@/lib/backend/api';

/**
 * A query's `enabled`. Screens stay mounted behind one another. Each loads once, so that it opens offline, and after
 * that is refreshed only while it is in front, or as it comes to the front.
 */
export function useWhileOnShow(): (query: { state: { data: unknown } }) => boolean {
  // `useIsFocused` would redraw the screen being left and the one being opened before either could show.
  const [isOnShow, setIsOnShow] = useState(useNavigation().isFocused());
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsOnShow(true));
      return () => startTransition(() => setIsOnShow(false));
    }, []),
  );
  return ({ state }) => isOnShow || state.data === undefined;
}

/** `useQuery` for what a screen shows. */
export function useScreenQuery<Reply, Data = Reply, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Reply, Error, Data, Key> & { enabled?: boolean },
): UseQueryResult<Data> {
  const whileOnShow = useWhileOnShow();
  return useQuery({ ...options, enabled: options.enabled !== false && whileOnShow });
}

export type ApiMutation<Name extends RouteName> = UseMutationResult<ReplyOf<Name>, Error, InputArgs<Name>[0]>;

/** Rides, plan and fitness all bear on each other, so any change refreshes everything on show. */
export function useApiMutation<Name extends RouteName>(name: Name): ApiMutation<Name> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input) => api(name, ...([input] as InputArgs<Name>)),
    onSuccess: () => void client.invalidateQueries(),
  });
}
