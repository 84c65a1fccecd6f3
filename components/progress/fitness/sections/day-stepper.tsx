import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatTss } from '@/lib/format/numbers';

import type { ChartDay } from '../fitness-layout';

interface DayStepperProps {
  days: ChartDay[];
  chosen: ChartDay;
  onChoose: (offset: number | null) => void;
}

/** A year has more days than a finger can tell apart. */
export function DayStepper({ days, chosen, onChoose }: DayStepperProps): ReactNode {
  const { offset, tss } = chosen;
  return (
    <View className="flex-row items-center gap-1.5">
      <Text variant="secondary" weight="bold" tone="ink" className="flex-1">
        {`${tss > 0 ? formatTss(tss) : 'No load'} ${offset > 0 ? 'planned' : 'recorded'}`}
      </Text>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        disabled={chosen === days[0]}
        onPress={() => onChoose(offset - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={chosen === days.at(-1)}
        onPress={() => onChoose(offset + 1)}
      />
      <Button variant="quiet" label="Today" spokenLabel="Back to today" onPress={() => onChoose(null)} />
    </View>
  );
}
