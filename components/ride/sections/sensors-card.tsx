import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import type { Ride } from '@/contract/rides';
import { TARGET_BASES } from '@/domain/plan/workout';

import { TraceChart } from './trace-chart';

/** Power and heart rate, less the one that is already drawn over the plan. */
export function SensorsCard({ ride }: { ride: Ride }): ReactNode {
  const sensors = TARGET_BASES.filter((sensor) => ride.chart[sensor] && sensor !== ride.score?.basis);
  if (sensors.length === 0) return null;
  return (
    <Card className="gap-4">
      {sensors.map((sensor) => (
        <TraceChart key={sensor} ride={ride} sensor={sensor} />
      ))}
    </Card>
  );
}
