import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import type { Ride } from '@/contract/rides';

import { TraceChart } from './trace-chart';

/** A scored ride has its sensors drawn over the plan instead. */
export function SensorsCard({ ride }: { ride: Ride }): ReactNode {
  if (ride.score || !(ride.chart.power ?? ride.chart.hr)) return null;
  return (
    <Card>
      <TraceChart title="The ride" trace={ride} />
    </Card>
  );
}
