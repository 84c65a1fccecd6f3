import { type ReactNode, useState } from 'react';

import { Deferred } from '@/components/ui/deferred';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { CurvePeriod } from '@/contract/fitness';
import { useProfile } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { usePowerCurve } from '@/hooks/use-progress';

import { CurveCard, PERIODS } from './sections/curve-card';
import { CurveTable } from './sections/curve-table';
import { NoPower } from './sections/no-power';

export function PowerCurveTab(): ReactNode {
  const [period, setPeriod] = useState<CurvePeriod>('90d');
  const query = usePowerCurve(period);
  const allTimeQuery = usePowerCurve('all');
  const allTime = allTimeQuery.data?.points;
  const { weightKg, ftpW } = useProfile();
  const today = useCurrentDate();
  const hasPower = Boolean(allTime?.length);
  const shared = { period, weightKg, allTime: period === 'all' ? undefined : allTime };

  return (
    <>
      {(ftpW !== null || hasPower) && (
        <SegmentedControl label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      )}
      <QueryView query={query} isWaiting={allTimeQuery.isLoading} skeleton={[328, 264]}>
        {({ points }) =>
          points.length > 0 ? (
            <>
              <CurveCard {...shared} points={points} today={today} />
              <Deferred>
                <CurveTable {...shared} points={points} />
              </Deferred>
            </>
          ) : (
            <NoPower hasOlderPower={hasPower} hasFtp={ftpW !== null} onShowAllTime={() => setPeriod('all')} />
          )
        }
      </QueryView>
    </>
  );
}
