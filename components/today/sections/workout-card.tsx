import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalChart } from '@/components/charts/interval-chart';
import { ActionRow, type WorkoutActionProps } from '@/components/training/actions/action-row';
import { BeforeRiding } from '@/components/training/actions/before-riding';
import { openRide, openWorkout } from '@/components/training/links';
import { StartButton } from '@/components/training/player/start-button';
import { PENDING_LOOK, statusLook } from '@/components/training/workout-status';
import { WorkoutTitle } from '@/components/training/workout-title';
import { Button } from '@/components/ui/button';
import { Chevron } from '@/components/ui/icon';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { joinFacts } from '@/lib/format/facts';
import { formatMove, formatWorkoutRole, formatWorkoutSize } from '@/lib/format/workouts';

import { ZoneChips } from './zone-chips';

export function WorkoutCard({ workout, onOpen }: WorkoutActionProps): ReactNode {
  const { status, isPending, ride } = workout;
  const isSkipped = status === 'skipped';
  return (
    <View
      className={`gap-3 rounded-card border bg-card p-4 ${isPending ? 'border-dashed border-caution' : 'border-line'}`}
    >
      <Touchable onPress={() => openWorkout(workout.id)}>
        <View className="flex-row items-center gap-2">
          <WorkoutTitle workout={workout} size="title" />
          <Chevron />
        </View>
        <Text variant="secondary">
          {joinFacts(formatWorkoutSize(workout), formatMove(workout) ?? formatWorkoutRole(workout))}
        </Text>
        {!isSkipped && <IntervalChart workout={workout} />}
      </Touchable>
      {(status !== 'planned' || isPending) && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {status !== 'planned' && <StatusMark {...statusLook(workout)} />}
          {isPending && <StatusMark {...PENDING_LOOK} />}
        </View>
      )}
      {status === 'planned' && (
        <>
          <ZoneChips workout={workout} />
          <StartButton workout={workout} />
          <View className="gap-1">
            <ActionRow workout={workout} onOpen={onOpen} />
            <BeforeRiding workout={workout} onOpen={onOpen} />
          </View>
        </>
      )}
      {ride && (
        <Button
          variant="quiet"
          icon="bicycle-outline"
          label="See the ride"
          onPress={() => openRide(ride.id)}
        />
      )}
    </View>
  );
}
