import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { StatusMark } from '@/components/ui/status-mark';
import { Cell, Table, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { Ride } from '@/contract/rides';
import { METRIC_DETAILS } from '@/domain/records/metrics';
import { formatEffort } from '@/lib/format/durations';
import { formatWhole } from '@/lib/format/numbers';
import { formatWattsPerKg, RECORD_WINDOWS_SEC } from '@/lib/format/records';

export function BestPowerCard({ ride, weightKg }: { ride: Ride; weightKg: number }): ReactNode {
  const bests = ride.bestPower.filter(({ sec }) => RECORD_WINDOWS_SEC.includes(sec));
  if (bests.length === 0) return null;
  return (
    <Card className="gap-2">
      <CardTitle title="Best power" />
      <Table>
        {bests.map(({ sec, watts }) => (
          <TableRow key={sec}>
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text variant="secondary" tone="ink">
                {formatEffort(sec)}
              </Text>
              {ride.records.some(({ metric }) => METRIC_DETAILS[metric].sec === sec) && (
                <StatusMark icon="trophy" tone="accent" label="Record" />
              )}
            </View>
            <Cell weight="bold" tone="ink">{`${formatWhole(watts)} W`}</Cell>
            <Cell
              tone="muted"
              className="min-w-[76px] pl-2"
            >{`${formatWattsPerKg(watts, weightKg)} W/kg`}</Cell>
          </TableRow>
        ))}
      </Table>
    </Card>
  );
}
