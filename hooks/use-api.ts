import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

import type { ReplyOf, RouteName } from '@/contract/routes';
import { api, type InputArgs } from '@/lib/backend/api';

/**
 * A query's `enabled`. Screens stay mounted behind one another. Each loads once, so that it opens offline, and after
 * that is refreshed only while it is in front, or as it comes to the front.
 */
export function useWhileOnShow(): (query: { state: { data: unknown } }) => boolean {
  const navigation = useNavigation();
  const [isOnShow, setIsOnShow] = useState(navigation.isFocused());
  // `useIsFocused` and `useFocusEffect` would each draw a screen again before it could show.
  useEffect(() => {
    const follow = (): void => startTransition(() => setIsOnShow(navigation.isFocused()));
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    follow();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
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
