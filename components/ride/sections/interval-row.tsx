import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { Icon } from '@/components/ui/icon';
import { Swatch } from '@/components/ui/swatch';
import { Cell, TableHead, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/hooks/use-room-for-text';
import { formatEffort } from '@/lib/format/durations';

import type { RiddenInterval } from '../ridden-intervals';

const WIDTHS = { Interval: 'flex-1', Target: '', Ridden: 'min-w-[16%]', 'In band': 'min-w-[25%]' };
const STACKED_WIDTHS = {
  Interval: 'w-full',
  Target: 'grow',
  Ridden: 'min-w-[26%]',
  'In band': 'min-w-[32%]',
};

const LOOKS = {
  in: { icon: 'checkmark', tone: 'good', words: 'on target' },
  uneven: { icon: 'swap-vertical', tone: 'muted', words: 'right only on average' },
  under: { icon: 'arrow-down-circle', tone: 'caution', words: 'under target' },
  over: { icon: 'arrow-up-circle', tone: 'caution', words: 'over target' },
  unridden: { icon: null, tone: 'caution', words: 'Not ridden' },
  unrecorded: { icon: null, tone: 'caution', words: 'No data' },
} as const;

function useWidths(): typeof WIDTHS {
  return useIsCramped() ? STACKED_WIDTHS : WIDTHS;
}

export function IntervalHead(): ReactNode {
  return <TableHead columns={Object.entries(useWidths())} />;
}

export function IntervalRow({ interval, unit }: { interval: RiddenInterval; unit: string }): ReactNode {
  const { label, zone, isEffort, isByFeel, sec, targetLow, targetHigh, ridden, inBandPct } = interval;
  const widths = useWidths();
  const { icon, tone, words } = LOOKS[interval.outcome];
  const plan = isEffort ? ({ weight: 'bold', tone: 'ink' } as const) : {};
  const result = tone === 'caution' ? { ...plan, tone } : plan;
  const target = isByFeel ? 'by feel' : `at ${targetLow} to ${targetHigh} ${unit}`;
  const outcome = icon
    ? `Rode ${formatEffort(sec)} at ${ridden} ${unit}, ${words}, ${inBandPct}% in band`
    : words;

  return (
    <TableRow spoken={`${label}, ${target}. ${outcome}.`}>
      <View className={`flex-row items-center gap-1.5 ${widths.Interval}`}>
        <View className="hidden min-[360px]:flex">
          <Swatch color={zoneColor(zone)} />
        </View>
        <Text variant="secondary" className="shrink" {...plan}>
          {label}
        </Text>
      </View>
      <Cell className={widths.Target} {...plan}>
        {isByFeel ? 'By feel' : `${targetLow}–${targetHigh}`}
      </Cell>
      <Cell className={widths.Ridden} {...result}>
        {ridden}
      </Cell>
      <View className={`flex-row items-center justify-end gap-0.5 ${widths['In band']}`}>
        <Cell {...result}>{icon ? `${inBandPct}%` : words}</Cell>
        {icon && <Icon name={icon} size={15} tone={tone} />}
      </View>
    </TableRow>
  );
}
