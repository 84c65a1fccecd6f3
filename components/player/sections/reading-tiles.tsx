import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Measure } from '@/domain/sensors/latest-readings';
import { BASES } from '@/lib/format/targets';

import type { RidingView } from '../use-riding-screen';

const MEASURES = {
  power: { ...BASES.power, icon: 'flash', tone: 'z4' },
  hr: { ...BASES.hr, icon: 'heart', tone: 'z6' },
  cadence: { name: 'Cadence', unit: 'rpm', icon: 'sync', tone: 'muted' },
} as const;

function Tile({ measure, value, aim }: { measure: Measure; value: number | null; aim?: string }): ReactNode {
  const { name, unit, icon, tone } = MEASURES[measure];
  return (
    <View accessible className="flex-1 rounded-card border border-line bg-card py-2 pl-4 pr-1">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} tone={aim ? 'accent' : tone} />
        <Text variant="secondary" tone={aim ? 'accent' : 'soft'} numberOfLines={1} className="flex-1">
          {aim ?? name}
        </Text>
      </View>
      <Text tabular variant="hero" numberOfLines={1} allowFontScaling={false}>
        {value ?? '–'}
        <Text variant="chip" tone="muted" allowFontScaling={false}>{` ${unit}`}</Text>
      </Text>
    </View>
  );
}

/** The readings that aren't the main figure. */
export function ReadingTiles({ view: { basis, heard, sample, step } }: { view: RidingView }): ReactNode {
  const other = basis === 'power' ? 'hr' : 'power';
  const aim = step.cadence && `Aim ${step.cadence.low}–${step.cadence.high}`;
  if (!heard.power && !heard[other]) {
    // The line keeps its room, so that nothing moves as steps change.
    return (
      <Text variant="stat" tone="accent" className="min-h-[26px] text-center">
        {aim && `${aim} rpm`}
      </Text>
    );
  }
  return (
    <View className="flex-row gap-3">
      <Tile measure={other} value={sample[other]} />
      <Tile measure="cadence" value={sample.cadence} aim={aim} />
    </View>
  );
}
