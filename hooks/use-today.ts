import type { UseQueryResult } from '@tanstack/react-query';

import type { Today } from '@/contract/today';
import { apiQuery } from '@/lib/backend/api-query';

import { useScreenQuery } from './use-api';

export function useToday(): UseQueryResult<Today> {
  return useScreenQuery(apiQuery('getToday'));
}
