import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalChart } from '@/components/charts/interval-chart';
import { openWorkout } from '@/components/training/links';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LocalDate } from '@/domain/calendar';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { ComingHeading } from './coming-workout';

export function RestDay({ next, date }: { next: ShownWorkout | undefined; date: LocalDate }): ReactNode {
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="title">
            Rest day
          </Text>
          <Text variant="secondary">This is when the training sinks in.</Text>
        </View>
        <IconDisc name="moon-outline" />
      </View>
      {next && (
        <Touchable className="gap-1 border-t border-line pt-4" onPress={() => openWorkout(next.id)}>
          <ComingHeading lead="Next" workout={next} date={date} />
          <IntervalChart workout={next} />
        </Touchable>
      )}
    </Card>
  );
}
