import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import type { Profile } from '@/contract/account';
import { type Zone, ZONES } from '@/domain/plan/zones';
import { HR_ZONES } from '@/domain/ride/zone-time';
import { joinFacts } from '@/lib/format/facts';

const HOW_IT_FEELS: Record<Zone, string> = {
  1: 'Barely pressing on the pedals',
  2: 'You can chat for hours',
  3: 'Short sentences only',
  4: 'A few words at a time',
  5: 'Breathing hard, for a few minutes',
  6: 'Burning legs, for a minute or two',
  7: 'Everything, for seconds',
};

/** Null for a zone that this sensor can't tell apart. */
function rangeOf(
  zones: readonly { upToPct: number }[],
  index: number,
  threshold: number | null,
  unit: string,
): string | null {
  if (!threshold || index >= zones.length) return null;
  const top = (zone: number): number => Math.floor((zones[zone].upToPct * threshold) / 100);
  if (index === 0) return `Up to ${top(0)} ${unit}`;
  return index === zones.length - 1
    ? `Over ${top(index - 1)} ${unit}`
    : `${top(index - 1) + 1}–${top(index)} ${unit}`;
}

export function ZonesSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactNode {
  const { ftpW } = profile;
  const thresholdHr = profile.isByFeel ? null : profile.thresholdHr;
  const basis = joinFacts(
    ftpW !== null && `FTP ${ftpW} W`,
    thresholdHr !== null && `Threshold HR ${thresholdHr} bpm`,
  );
  return (
    <Sheet title="Your zones" subtitle={basis || 'By feel'} onClose={onClose}>
      <RowGroup>
        {ZONES.map(({ zone, name }, index) => {
          const ranges = joinFacts(
            rangeOf(ZONES, index, ftpW, 'W'),
            rangeOf(HR_ZONES, index, thresholdHr, 'bpm'),
          );
          return (
            <View key={zone} accessible className="gap-0.5 py-2.5">
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Swatch color={zoneColor(zone)} />
                <Text
                  variant="secondary"
                  weight="bold"
                  tone="ink"
                  className="grow"
                >{`Z${zone} ${name}`}</Text>
                <Text tabular variant="chip">
                  {ranges}
                </Text>
              </View>
              <Text variant="caption" className="pl-4">
                {HOW_IT_FEELS[zone]}
              </Text>
            </View>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
