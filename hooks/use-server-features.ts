import { useQuery } from '@tanstack/react-query';

import { NO_FEATURES, type ServerFeatures } from '@/contract/features';
import { apiQuery } from '@/lib/backend/api-query';

/** What the server offers. Until it has said, no screen promises anything. */
export function useServerFeatures(): ServerFeatures {
  return useQuery({ ...apiQuery('getFeatures'), refetchOnMount: false }).data ?? NO_FEATURES;
}
