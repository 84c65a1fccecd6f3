import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasCode } from '@/lib/backend/api-error';
import { apiQuery } from '@/lib/backend/api-query';

const RECONNECT_TRIES = 3;

export function createQueryClient(): QueryClient {
  // The account holds the subscription, and the navigator opens the Paywall once that has expired.
  const onError = (error: Error): void => {
    if (hasCode(error, 'subscription_required')) void client.invalidateQueries(apiQuery('getAccount'));
  };

  const client = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // This retry waits for the connection to return. Any other failure is shown with a Retry button.
        retry: (failures, error) => hasCode(error, 'unreachable') && failures < RECONNECT_TRIES,
        retryDelay: 0,
      },
      // A change that needs a connection says so at once instead of waiting for one.
      mutations: { networkMode: 'always' },
    },
  });
  return client;
}
