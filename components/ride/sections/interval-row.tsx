import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { Icon } from '@/components/ui/icon';
import { Swatch } from '@/components/ui/swatch';
import { Cell, TableHead, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { formatEffort } from '@/lib/format/durations';

import type { RiddenInterval } from '../ridden-intervals';

const WIDTHS = { Interval: 'flex-1', Target: '', Ridden: 'min-w-[16%]', 'In band': 'min-w-[25%]' };
const STACKED_WIDTHS = {
  Interval: 'w-full',
  Target: 'grow',
  Ridden: 'min-w-[26%]',
  'In band': 'min-w-[32%]',
};

const VERDICT_LOOKS = {
  in: { icon: 'checkmark', tone: 'good', words: 'on target' },
  under: { icon: 'arrow-down-circle', tone: 'caution', words: 'under target' },
  over: { icon: 'arrow-up-circle', tone: 'caution', words: 'over target' },
} as const;

function useWidths(): typeof WIDTHS {
  return useIsCramped() ? STACKED_WIDTHS : WIDTHS;
}

export function IntervalHead(): ReactNode {
  return <TableHead columns={Object.entries(useWidths())} />;
}

export function IntervalRow({ interval, unit }: { interval: RiddenInterval; unit: string }): ReactNode {
  const { label, zone, isEffort, sec, targetLow, targetHigh, ridden, inBandPct, verdict } = interval;
  const widths = useWidths();
  const look = verdict === 'unridden' ? null : VERDICT_LOOKS[verdict];
  const plan = isEffort ? ({ weight: 'bold', tone: 'ink' } as const) : {};
  const result = verdict === 'in' ? plan : ({ ...plan, tone: 'caution' } as const);
  const outcome = look ? `Rode ${ridden} ${unit}, ${look.words}, ${inBandPct}% in band` : 'No data';

  return (
    <TableRow spoken={`${label}, ${formatEffort(sec)} at ${targetLow} to ${targetHigh} ${unit}. ${outcome}.`}>
      <View className={`flex-row items-center gap-1.5 ${widths.Interval}`}>
        <View className="hidden min-[360px]:flex">
          <Swatch color={zoneColor(zone)} />
        </View>
        <Text variant="secondary" className="shrink" {...plan}>
          {label}
        </Text>
      </View>
      <Cell className={widths.Target} {...plan}>{`${targetLow}–${targetHigh}`}</Cell>
      <Cell className={widths.Ridden} {...result}>
        {ridden ?? '–'}
      </Cell>
      <View className={`flex-row items-center justify-end gap-0.5 ${widths['In band']}`}>
        <Cell {...result}>{look ? `${inBandPct}%` : 'No data'}</Cell>
        {look && <Icon name={look.icon} size={15} tone={look.tone} />}
      </View>
    </TableRow>
  );
}
