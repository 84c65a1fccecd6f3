import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { CurvePeriod, FitnessRange, FitnessReport } from '@/contract/fitness';
import type { ReplyOf } from '@/contract/routes';
import { apiQuery } from '@/lib/backend/api-query';

import { useScreenQuery } from './use-api';
import { useIsOnline } from './use-is-online';

/** The last chart stays up while the next one loads. Offline it would stay for good, under the wrong label. */
function useLastChart(): { placeholderData?: typeof keepPreviousData } {
  return useIsOnline() ? { placeholderData: keepPreviousData } : {};
}

export function useFitness(range: FitnessRange): UseQueryResult<FitnessReport> {
  return useScreenQuery({ ...apiQuery('getFitness', { query: { range } }), ...useLastChart() });
}

export function usePowerCurve(period: CurvePeriod): UseQueryResult<ReplyOf<'getPowerCurve'>> {
  return useScreenQuery({ ...apiQuery('getPowerCurve', { query: { period } }), ...useLastChart() });
}

export function useThresholds(): UseQueryResult<ReplyOf<'getThresholds'>> {
  return useScreenQuery(apiQuery('getThresholds'));
}

export function useRecords(): UseQueryResult<ReplyOf<'getRecords'>> {
  return useScreenQuery(apiQuery('getRecords'));
}
