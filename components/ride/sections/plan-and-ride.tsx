import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EffortTally } from '@/components/training/score-card';
import { Card } from '@/components/ui/card';
import { FoldedRows, Table } from '@/components/ui/table';
import type { Ride } from '@/contract/rides';
import type { TargetBasis } from '@/domain/plan/workout';
import { BASES } from '@/lib/format/targets';

import { riddenIntervals, withWarmUpAsOne } from '../ridden-intervals';
import { IntervalHead, IntervalRow } from './interval-row';
import { TraceChart } from './trace-chart';

export function PlanAndRide({ ride, basis }: { ride: Ride; basis: TargetBasis }): ReactNode {
  const { score, joined } = ride;
  const { chart } = joined ?? ride;
  const durationSec = sumBy(joined?.rides ?? [ride], (part) => part.durationSec);
  const intervals = riddenIntervals(ride, durationSec);
  return (
    <Card className="gap-3">
      <TraceChart title="Plan and ride" trace={{ chart, durationSec, plan: { basis, intervals } }} />
      {score?.didTheWork && score.effortsPlanned > 0 && (
        <View className="border-t border-line pt-3">
          <EffortTally score={score} />
        </View>
      )}
      <Table>
        <IntervalHead />
        <FoldedRows limit={12} noun="intervals">
          {withWarmUpAsOne(intervals).map((interval, index) => (
            <IntervalRow key={index} interval={interval} unit={BASES[basis].unit} />
          ))}
        </FoldedRows>
      </Table>
    </Card>
  );
}
