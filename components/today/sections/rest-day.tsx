import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IntervalChart } from '@/components/charts/interval-chart';
import { DayChoice } from '@/components/training/choices';
import { DaySheet } from '@/components/training/day/day-sheet';
import { openWorkout } from '@/components/training/links';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import type { Agenda } from '../agenda';
import { ComingHeading } from './coming-workout';

export function RestDay({ agenda: { date, next, rides, setDay } }: { agenda: Agenda }): ReactNode {
  const [isChanging, setIsChanging] = useState(false);
  const hasRidden = rides.length > 0;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="title">
            {hasRidden ? 'You rode today' : 'Rest day'}
          </Text>
          <Text variant="secondary">
            {hasRidden ? 'Nothing was planned, and it still counts.' : 'This is when the training sinks in.'}
          </Text>
        </View>
        <IconButton icon="add" label="Add to this day" onPress={() => setIsChanging(true)} />
      </View>
      {setDay && <DayChoice setDay={setDay} />}
      {next && (
        <Touchable className="gap-1 border-t border-line pt-4" onPress={() => openWorkout(next.id)}>
          <ComingHeading lead="Next" workout={next} date={date} />
          <IntervalChart workout={next} />
        </Touchable>
      )}
      {isChanging && <DaySheet date={date} onClose={() => setIsChanging(false)} />}
    </Card>
  );
}
