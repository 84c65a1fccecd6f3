import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { JOB_POLL_MS } from '@/constants/timeouts';
import type { RideImport } from '@/contract/imports';
import { api } from '@/lib/backend/api';
import { allBut } from '@/lib/backend/api-query';

import { useRemembered } from './use-remembered';

export function useLatestImportId(): ReturnType<typeof useRemembered<string | null>> {
  return useRemembered('latest-import');
}

/** Follows the latest import until it is done. `query` is null when there is none, or it was dismissed. */
export function useRideImport(): { query: UseQueryResult<RideImport> | null; dismiss: () => void } {
  const client = useQueryClient();
  const [importId, rememberImport] = useLatestImportId();

  async function check(id: string): Promise<RideImport> {
    const reply = await api('getRideImport', { params: { id } });
    if (reply.status === 'done') {
      void client.invalidateQueries(allBut('getRideImport'));
    }
    return reply;
  }

  const query = useQuery<RideImport>({
    queryKey: ['getRideImport', importId],
    queryFn: importId ? () => check(importId) : skipToken,
    enabled: ({ state }) => state.data?.status !== 'done',
    refetchInterval: ({ state }) => !state.error && JOB_POLL_MS,
  });

  return {
    query: importId ? query : null,
    dismiss() {
      rememberImport(null);
      client.removeQueries({ queryKey: ['getRideImport'] });
    },
  };
}
