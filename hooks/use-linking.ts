import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { LinkResult } from '@/contract/connections';
import type { ReplyOf } from '@/contract/routes';
import type { SourceProvider } from '@/domain/ride/recording';
import { askConsent } from '@/lib/ask-consent';
import { api } from '@/lib/backend/api';
import { apiQuery } from '@/lib/backend/api-query';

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
