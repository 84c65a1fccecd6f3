import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { JOB_POLL_MS } from '@/constants/timeouts';
import type { Connection, LinkResult } from '@/contract/connections';
import type { ReplyOf } from '@/contract/routes';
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

/** However the rider comes back from the consent page, its ticket arrives in the parameters of /connect. */
export function useLinking(): UseMutationResult<void, Error, SourceProvider> {
  return useMutation({
    async mutationFn(provider: SourceProvider) {
      const returnUrl = createURL('connect');
      const { url } = await api('startLink', { params: { provider }, body: { returnUrl } });
      const link = await askConsent(url, returnUrl);
      if (link) router.setParams(Object.fromEntries(new URL(link).searchParams));
    },
  });
}

/** A ticket works once, so its result is cached: Android can deliver a link twice, and a web page can reload. */
export function useLinkResult(provider?: SourceProvider, ticket?: string): LinkResult | undefined {
  const client = useQueryClient();
  const { data, isError } = useQuery<ReplyOf<'finishLink'>>({
    queryKey: ['finishLink', provider, ticket],
    queryFn:
      provider && ticket ? () => api('finishLink', { params: { provider }, body: { ticket } }) : skipToken,
    enabled: ({ state }) => state.status === 'pending',
  });
  const result = isError ? 'failed' : data?.result;

  useEffect(() => {
    // A first load that is still under way would otherwise be kept, though it began before the link was made.
    if (result) void client.cancelQueries(apiQuery('getConnections')).then(() => client.invalidateQueries());
  }, [client, result]);
  return result;
}
