import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { JOB_POLL_MS } from '@/constants/timeouts';
import type { Connection } from '@/contract/connections';
import { apiQuery } from '@/lib/backend/api-query';

import { useScreenQuery } from './use-api';

/** A source's rate limit can hold an import up for hours. */
const WAITING_POLL_MS = 15_000;

function hasHistory(connections: Connection[] | undefined, state: 'running' | 'waiting'): boolean {
  return Boolean(
    connections?.some(({ status, history }) => status === 'linked' && history?.status === state),
  );
}

/** Follows any history import, and refreshes everything when it stops. */
export function useConnections(): UseQueryResult<Connection[]> {
  const client = useQueryClient();
  const query = useScreenQuery({
    ...apiQuery('getConnections'),
    select: ({ connections }) => connections,
    refetchInterval: ({ state: { data } }) =>
      hasHistory(data?.connections, 'running')
        ? JOB_POLL_MS
        : hasHistory(data?.connections, 'waiting') && WAITING_POLL_MS,
  });

  const isImporting = hasHistory(query.data, 'running');
  useEffect(() => (isImporting ? () => void client.invalidateQueries() : undefined), [client, isImporting]);
  return query;
}
