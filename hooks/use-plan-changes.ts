import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { PlanChange } from '@/contract/plans';
import { api } from '@/lib/backend/api';

export function usePlanChanges(): UseInfiniteQueryResult<PlanChange[]> {
  return useInfiniteQuery({
    queryKey: ['getPlanChanges'],
    queryFn: ({ pageParam }) => api('getPlanChanges', { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ changes }) => changes),
  });
}
