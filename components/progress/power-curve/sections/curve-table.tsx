import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openRide } from '@/components/training/links';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Cell, Table, TableHead, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { CurvePeriod, CurvePoint } from '@/contract/fitness';
import { useIsCramped } from '@/hooks/use-room-for-text';
import { formatDate } from '@/lib/format/dates';
import { formatEffort } from '@/lib/format/durations';
import { formatWhole } from '@/lib/format/numbers';
import { formatWattsPerKg, RECORD_WINDOWS_SEC } from '@/lib/format/records';

import type { Curves } from '../curve-layout';
import { PERIODS } from './curve-card';

const WIDTHS = { duration: 'flex-1', watts: 'w-[24%]', perKg: 'w-[16%]', last: 'w-[35%]' };

const STACKED_WIDTHS = { duration: 'w-full', watts: 'grow', perKg: 'min-w-[24%]', last: 'min-w-[40%]' };

interface CurveRowProps {
  point: CurvePoint;
  /** Without one to compare with, the row ends in its date. */
  bestEver: CurvePoint | undefined;
  weightKg: number;
  widths: typeof WIDTHS;
}

function CurveRow({
  point: { sec, watts, date, rideId },
  bestEver,
  weightKg,
  widths,
}: CurveRowProps): ReactNode {
  const perKg = formatWattsPerKg(watts, weightKg);
  const isBestEver = bestEver?.watts === watts;
  const last = bestEver ? `${formatWhole(bestEver.watts)} W` : formatDate(date, 'withYear');
  return (
    <TableRow
      spoken={`${formatEffort(sec)}: ${watts} W, ${perKg} W/kg, ${bestEver ? 'all-time best' : 'on'} ${last}`}
      onPress={() => openRide(rideId)}
    >
      <Text variant="secondary" tone="ink" className={widths.duration}>
        {formatEffort(sec)}
      </Text>
      <Cell weight="bold" tone="ink" className={widths.watts}>{`${formatWhole(watts)} W`}</Cell>
      <Cell tone="ink" className={widths.perKg}>
        {perKg}
      </Cell>
      <View className={`flex-row items-center justify-end gap-1 ${widths.last}`}>
        {isBestEver && <Icon name="trophy" size={14} tone="accent" />}
        <Cell
          tabular={Boolean(bestEver)}
          weight={isBestEver ? 'bold' : 'medium'}
          tone={isBestEver ? 'accent' : 'muted'}
        >
          {last}
        </Cell>
      </View>
    </TableRow>
  );
}

export function CurveTable({
  points,
  allTime,
  period,
  weightKg,
}: Curves & { period: CurvePeriod; weightKg: number }): ReactNode {
  const widths = useIsCramped() ? STACKED_WIDTHS : WIDTHS;
  return (
    <Card>
      <Table>
        <TableHead
          columns={[
            ['Duration', widths.duration],
            [PERIODS[period], widths.watts],
            ['W/kg', widths.perKg],
            [allTime ? PERIODS.all : 'Date', widths.last],
          ]}
        />
        {points
          .filter(({ sec }) => RECORD_WINDOWS_SEC.includes(sec))
          .map((point) => (
            <CurveRow
              key={point.sec}
              point={point}
              bestEver={allTime?.find(({ sec }) => sec === point.sec)}
              weightKg={weightKg}
              widths={widths}
            />
          ))}
      </Table>
    </Card>
  );
}
