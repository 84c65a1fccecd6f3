import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createURL, parse } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { JOB_POLL_MS } from '@/constants/timeouts';
import type { Connection } from '@/contract/connections';
import type { SourceProvider } from '@/domain/ride/recording';
import { askConsent } from '@/lib/ask-consent';
import { api } from '@/lib/backend/api';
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

/** However the rider comes back from the consent page, the result arrives as the parameters of /connect. */
export function useLinking(): UseMutationResult<void, Error, SourceProvider> {
  const client = useQueryClient();
  return useMutation({
    async mutationFn(provider: SourceProvider) {
      const returnUrl = createURL('connect');
      const { url } = await api('startLink', { params: { provider }, body: { returnUrl } });
      const link = await askConsent(url, returnUrl);
      if (link) router.setParams({ ...parse(link).queryParams });
    },
    onSuccess: () => void client.invalidateQueries(),
  });
}
