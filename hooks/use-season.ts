import type { UseQueryResult } from '@tanstack/react-query';

import type { Season } from '@/contract/plans';
import { apiQuery } from '@/lib/backend/api-query';

import { useScreenQuery } from './use-api';

/** Any change that Today reveals refreshes the plan, so each screen and sheet needn't ask again. */
export const PLAN_FRESH_MS = 60_000;
export const seasonQuery = { ...apiQuery('getSeason'), staleTime: PLAN_FRESH_MS };

export function useSeason(): UseQueryResult<Season> {
  return useScreenQuery(seasonQuery);
}
