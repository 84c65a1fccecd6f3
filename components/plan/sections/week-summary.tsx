import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { Day } from '@/hooks/use-days';
import { useIsOneColumn } from '@/hooks/use-room-for-text';
import { formatDuration } from '@/lib/format/durations';
import { formatWhole } from '@/lib/format/numbers';

import { totalsOf } from '../week-totals';

const MEASURES = [
  { key: 'sec', format: (sec: number) => (sec === 0 ? '0h' : formatDuration(sec)), unit: '' },
  { key: 'tss', format: formatWhole, unit: 'TSS ' },
] as const;

/** Filled as far as was ridden, with a tick where the plan ends. */
function Meter({ ridden, planned }: { ridden: number; planned: number }): ReactNode {
  const full = Math.max(ridden, planned, 1);
  return (
    <View className="h-3.5 justify-center">
      <View className="h-1.5 overflow-hidden rounded-bar bg-line">
        <View className="h-full rounded-bar bg-ink" style={{ width: `${(100 * ridden) / full}%` }} />
      </View>
      {planned > 0 && (
        <View
          className="absolute -ml-1 h-full w-1.5 border-x-2 border-card bg-edge"
          style={{ left: `${(100 * planned) / full}%` }}
        />
      )}
    </View>
  );
}

/** Planned against ridden. Every ride counts, whether or not it was the one planned. */
export function WeekSummary({ days, hasBegun }: { days: Day[]; hasBegun: boolean }): ReactNode {
  const { planned, ridden } = totalsOf(days);
  const isOneColumn = useIsOneColumn();
  const share = isOneColumn ? '' : 'flex-1';
  return (
    <Card className={isOneColumn ? 'gap-3' : 'flex-row gap-6'}>
      {MEASURES.map(({ key, format, unit }) =>
        hasBegun ? (
          <View key={key} accessible className={`justify-end gap-1 ${share}`}>
            <Stat value={format(ridden[key])} unit={`${unit}ridden`} />
            <Meter ridden={ridden[key]} planned={planned[key]} />
            <Text variant="caption">{`${format(planned[key])} planned`}</Text>
          </View>
        ) : (
          <Stat key={key} className={share} value={format(planned[key])} unit={`${unit}planned`} />
        ),
      )}
    </Card>
  );
}
