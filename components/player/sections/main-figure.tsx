import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { Text } from '@/components/ui/text';
import type { Zone } from '@/domain/plan/zones';
import type { Band } from '@/domain/player/step-target';
import { useColors } from '@/hooks/use-colors';
import { BASES } from '@/lib/format/targets';

import type { RidingView } from '../use-riding-screen';

/** Watts or beats either side of the band. */
const GAUGE_MARGIN = 25;

interface GaugeProps {
  band: Band;
  zone: Zone;
  value: number | null;
}

function Gauge({ band: { low, high }, zone, value }: GaugeProps): ReactNode {
  const backgroundColor = useColors()[zoneColor(zone)];
  const across = (at: number): DimensionValue =>
    `${100 * clamp((at - low + GAUGE_MARGIN) / (high - low + 2 * GAUGE_MARGIN), 0.01, 0.99)}%`;
  return (
    <View className="h-3.5 justify-center rounded-full bg-well">
      <View
        className="absolute h-full rounded-bar"
        style={{ left: across(low), right: across(low), backgroundColor }}
      />
      {value !== null && (
        <View
          className="absolute -ml-[5px] h-8 w-2.5 rounded-full border-2 border-page bg-ink"
          style={{ left: across(value) }}
        />
      )}
    </View>
  );
}

/** What the rider steers by: live watts or beats against the band or, with neither, how hard it should feel. */
export function MainFigure({ view, size }: { view: RidingView; size: number }): ReactNode {
  const { step, basis, heard, sample } = view;
  const isMeasured = heard[basis];
  const [value, unit] = isMeasured ? [sample[basis], BASES[basis].unit] : [step.outOfTen, 'out of 10'];
  const fontSize = (size * 3) / Math.max(3, String(value ?? '').length);
  const freeWords = step.pacing === 'feel' && !isMeasured ? 'By feel' : step.target;
  const band = isMeasured ? step.band : null;
  return (
    <View>
      <View accessible className="flex-row items-baseline">
        <View className="flex-1" />
        <Text
          tabular
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: 1.1 * size, letterSpacing: -size / 32 }}
        >
          {value ?? '–'}
        </Text>
        <Text variant="stat" weight="semibold" tone="muted" allowFontScaling={false} className="flex-1 pl-2">
          {unit}
        </Text>
      </View>
      <View className="h-8 justify-center">
        {band && <Gauge band={band} zone={step.zone} value={value} />}
      </View>
      <View className="flex-row items-center gap-2">
        {band && (
          <Text aria-hidden variant="axis">
            {Math.max(0, band.low - GAUGE_MARGIN)}
          </Text>
        )}
        <Text variant="stat" className="flex-1 text-center">
          {step.band ? `Target ${step.target}` : freeWords}
        </Text>
        {band && (
          <Text aria-hidden variant="axis">
            {band.high + GAUGE_MARGIN}
          </Text>
        )}
      </View>
    </View>
  );
}
