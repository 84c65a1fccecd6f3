import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LegendKey } from '@/components/charts/legend-key';
import { Card } from '@/components/ui/card';
import { Deferred } from '@/components/ui/deferred';
import { FoldedRows, Table } from '@/components/ui/table';
import type { Ride } from '@/contract/rides';
import type { TargetBasis } from '@/domain/plan/workout';

import { riddenIntervals } from '../ridden-intervals';
import { SENSORS } from '../sensors';
import { IntervalHead, IntervalRow } from './interval-row';
import { TraceChart } from './trace-chart';

const LEGEND = (
  <View className="flex-row gap-2.5">
    <LegendKey label="Target" mark="h-2.5 border border-edge bg-edge/25" />
    <LegendKey label="Ridden" mark="h-0.5 bg-ink" />
  </View>
);

export function PlanAndRide({ ride, basis }: { ride: Ride; basis: TargetBasis }): ReactNode {
  const intervals = riddenIntervals(ride);
  return (
    <Card className="gap-3">
      <TraceChart ride={ride} sensor={basis} bands={intervals} legend={LEGEND} />
      <Deferred>
        <Table>
          <IntervalHead />
          <FoldedRows limit={12} noun="intervals">
            {intervals.map((interval, index) => (
              <IntervalRow key={index} interval={interval} unit={SENSORS[basis].unit} />
            ))}
          </FoldedRows>
        </Table>
      </Deferred>
    </Card>
  );
}
