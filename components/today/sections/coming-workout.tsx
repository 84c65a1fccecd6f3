import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalThumbnail } from '@/components/charts/interval-thumbnail';
import { openWorkout } from '@/components/training/links';
import { PENDING_LOOK } from '@/components/training/workout-status';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/icon';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { LocalDate } from '@/domain/calendar';
import { formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatWorkoutSize } from '@/lib/format/workouts';
import type { ShownWorkout } from '@/lib/offline/workout-action';

interface ComingWorkoutProps {
  lead: string;
  workout: ShownWorkout;
  date: LocalDate;
}

export function ComingHeading({
  lead,
  workout,
  date,
  children,
}: ComingWorkoutProps & { children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption">{joinFacts(lead, formatDay(workout.date, date))}</Text>
        <Text variant="rowTitle">{workout.title}</Text>
        {workout.isPending ? (
          <StatusMark {...PENDING_LOOK} />
        ) : (
          <Text variant="caption" tone="soft">
            {formatWorkoutSize(workout)}
          </Text>
        )}
      </View>
      {children}
      <Chevron />
    </View>
  );
}

export function ComingWorkout(props: ComingWorkoutProps): ReactNode {
  return (
    <Card onPress={() => openWorkout(props.workout.id)}>
      <ComingHeading {...props}>
        <IntervalThumbnail workout={props.workout} />
      </ComingHeading>
    </Card>
  );
}
