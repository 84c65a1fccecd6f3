import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { RETRY_MS } from '@/constants/timeouts';
import { NO_FEATURES, type ServerFeatures } from '@/contract/features';
import { apiQuery } from '@/lib/backend/api-query';

/** Nothing that a rider does changes the answer, so it is left out of the refresh that follows each change. */
export const featuresQuery = { ...apiQuery('getFeatures'), enabled: false };

/** What the server offers. Until it has said, no screen promises anything. */
export function useServerFeatures(): ServerFeatures {
  return useQuery(featuresQuery).data ?? NO_FEATURES;
}

/** Asks at launch and on each return to the app, until there is an answer. */
export function useFreshFeatures(): void {
  const client = useQueryClient();
  useEffect(() => {
    const ask = (): void =>
      void client.prefetchQuery({ ...featuresQuery, retry: true, retryDelay: RETRY_MS });
    ask();
    return focusManager.subscribe((isFocused) => isFocused && ask());
  }, [client]);
}
