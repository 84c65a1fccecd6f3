import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LegendKey } from '@/components/charts/legend-key';
import { openRide } from '@/components/training/links';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_DISPLAY_SCALE } from '@/constants/typography';
import type { CurvePeriod } from '@/contract/fitness';
import type { LocalDate } from '@/domain/calendar';
import { formatDateFrom } from '@/lib/format/dates';
import { formatEffort } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatWhole } from '@/lib/format/numbers';
import { formatWattsPerKg } from '@/lib/format/records';

import { type Curves, nearestIndex } from '../curve-layout';
import { CurveChart } from './curve-chart';

export const PERIODS: Record<CurvePeriod, string> = {
  '28d': '28 days',
  '90d': '90 days',
  '1y': '1 year',
  all: 'All time',
};

const FIRST_CHOSEN_SEC = 300;

interface CurveCardProps extends Curves {
  period: CurvePeriod;
  weightKg: number;
  today: LocalDate;
}

export function CurveCard({ period, weightKg, today, ...curves }: CurveCardProps): ReactNode {
  const [chosenSec, setChosenSec] = useState(FIRST_CHOSEN_SEC);
  const chosen = curves.points[nearestIndex(curves.points, chosenSec)];
  const { sec, watts, date, rideId } = chosen;

  return (
    <Card className="gap-2">
      <Touchable onPress={() => openRide(rideId)}>
        <View className="flex-row items-center gap-0.5">
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
            className="flex-1"
          >
            {joinFacts(`Best ${formatEffort(sec)}`, formatDateFrom(today, date, 'short'))}
          </Text>
          <Text variant="chip" weight="bold" tone="ink" maxFontSizeMultiplier={MAX_DISPLAY_SCALE}>
            Open ride
          </Text>
          <Icon name="chevron-forward" size={16} />
        </View>
        <Stat
          size="hero"
          value={formatWhole(watts)}
          unit={joinFacts('W', `${formatWattsPerKg(watts, weightKg)} W/kg`)}
        />
      </Touchable>
      <CurveChart {...curves} chosen={chosen} onChoose={setChosenSec} />
      <View className="flex-row justify-center gap-4">
        <LegendKey label={PERIODS[period]} mark="h-[3px] bg-accent" />
        {curves.allTime && <LegendKey label={PERIODS.all} mark="h-0.5 bg-edge" />}
      </View>
    </Card>
  );
}
