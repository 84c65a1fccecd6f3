import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { Icon } from '@/components/ui/icon';
import { Swatch } from '@/components/ui/swatch';
import { Cell, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import { formatEffort } from '@/lib/format/durations';

import type { RiddenInterval } from '../ridden-intervals';

const WIDTHS = { Interval: 'flex-1', Target: '', Ridden: 'min-w-[16%]', 'In band': 'min-w-[25%]' };
export const INTERVAL_COLUMNS = Object.entries(WIDTHS);

const VERDICT_LOOKS = {
  in: { icon: 'checkmark', tone: 'good', words: 'on target' },
  under: { icon: 'arrow-down-circle', tone: 'caution', words: 'under target' },
  over: { icon: 'arrow-up-circle', tone: 'caution', words: 'over target' },
} as const;

export function IntervalRow({ interval, unit }: { interval: RiddenInterval; unit: string }): ReactNode {
  const { label, zone, isEffort, sec, targetLow, targetHigh, ridden, inBandPct, verdict } = interval;
  const look = verdict === 'unridden' ? null : VERDICT_LOOKS[verdict];
  const plan = isEffort ? ({ weight: 'bold', tone: 'ink' } as const) : {};
  const result = verdict === 'in' ? plan : ({ ...plan, tone: 'caution' } as const);
  const outcome = look ? `Rode ${ridden} ${unit}, ${look.words}, ${inBandPct}% in band` : 'No data';

  return (
    <TableRow spoken={`${label}, ${formatEffort(sec)} at ${targetLow} to ${targetHigh} ${unit}. ${outcome}.`}>
      <View className={`flex-row items-center gap-1.5 ${WIDTHS.Interval}`}>
        <View className="hidden min-[360px]:flex">
          <Swatch color={zoneColor(zone)} />
        </View>
        <Text variant="secondary" className="shrink" {...plan}>
          {label}
        </Text>
      </View>
      <Cell {...plan}>{`${targetLow}–${targetHigh}`}</Cell>
      <Cell className={WIDTHS.Ridden} {...result}>
        {ridden ?? '–'}
      </Cell>
      <View className={`flex-row items-center justify-end gap-0.5 ${WIDTHS['In band']}`}>
        <Cell {...result}>{look ? `${inBandPct}%` : 'No data'}</Cell>
        {look && <Icon name={look.icon} size={15} tone={look.tone} />}
      </View>
    </TableRow>
  );
}
