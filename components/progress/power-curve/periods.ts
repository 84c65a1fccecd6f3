import type { CurvePeriod } from '@/contract/fitness';

export const PERIODS: Record<CurvePeriod, string> = {
  '28d': '28 days',
  '90d': '90 days',
  '1y': '1 year',
  all: 'All time',
};
