import type { DataTag, QueryFilters, QueryKey } from '@tanstack/react-query';

import type { ReplyOf, RouteName } from '@/contract/routes';

import { api, type InputArgs } from './api';

interface ApiQuery<Reply> {
  queryKey: DataTag<QueryKey, Reply, Error>;
  queryFn: () => Promise<Reply>;
}

/** Query options for a route. The key is the route's name, then its input if it takes any. */
export function apiQuery<Name extends RouteName>(
  name: Name,
  ...input: InputArgs<Name>
): ApiQuery<ReplyOf<Name>> {
  const queryKey: QueryKey = [name, ...input];
  return { queryKey: queryKey as ApiQuery<ReplyOf<Name>>['queryKey'], queryFn: () => api(name, ...input) };
}

export function allBut(name: RouteName): QueryFilters {
  return { predicate: ({ queryKey }) => queryKey[0] !== name };
}
